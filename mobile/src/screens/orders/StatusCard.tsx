import type { Order } from '@giftshop/contract/orders/schemas';
import { radius, space } from '@giftshop/contract/tokens/scale';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OrderStatusPill } from '../../components/orders/OrderStatusPill';
import { stepOf, useOrderHeadline } from '../../components/orders/progress';
import { Card } from '../../components/primitives/Card';
import { IconButton } from '../../components/primitives/IconButton';
import { Text } from '../../components/primitives/Text';
import { useFormat } from '../../hooks/format';
import { toast } from '../../store/overlays';
import { makeStyles } from '../../theme/theme';

function Tracking({ carrier, trackingNo }: { carrier: string | null; trackingNo: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const copy = async () => void ((await setStringAsync(trackingNo)) && toast(t('orders.copied')));
  return (
    <View style={styles.tracking}>
      <View style={styles.words}>
        <Text variant="caption" color="mutedOnGrey">
          {t('orders.tracking', { carrier })}
        </Text>
        <Text selectable variant="lead" weight="semibold">
          {trackingNo}
        </Text>
      </View>
      <IconButton icon={Copy} size={20} label={t('orders.copyTracking')} onPress={copy} />
    </View>
  );
}

/** The conclusion first, then what comes next. */
export function StatusCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { money, dateWindow } = useFormat();
  const headline = useOrderHeadline()(order);
  const { status, promisedFrom, promisedTo, trackingNo, refunded } = order;
  const revised = stepOf(status) >= 0 && (order.etaFrom !== promisedFrom || order.etaTo !== promisedTo);
  const sentBack = status === 'delivered' && refunded > 0;
  return (
    <Card>
      <OrderStatusPill status={status} />
      <View>
        <Text role="heading" variant="heading">
          {headline}
        </Text>
        {revised && (
          <Text color="muted">
            {t('orders.firstPromise', { dates: dateWindow(promisedFrom, promisedTo) })}
          </Text>
        )}
      </View>
      {!sentBack && (
        <Text color="muted">
          {t(`orders.next.${status === 'cancelled' ? (order.cancelReason ?? 'cancel') : status}`)}
        </Text>
      )}
      {refunded > 0 && (
        <Text weight="medium">{t('orders.refunded', { amount: money(refunded, order.currency) })}</Text>
      )}
      {!!trackingNo && <Tracking carrier={order.carrier} trackingNo={trackingNo} />}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  tracking: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.xs,
    paddingLeft: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.inset,
  },
  words: { flex: 1 },
}));
