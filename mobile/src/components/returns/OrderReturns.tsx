import type { OrderSummary } from '@giftshop/contract/orders/schemas';
import { isInReturnWindow, lastReturnDay, returnableLines } from '@giftshop/contract/returns/rules';
import type { ReturnRequest } from '@giftshop/contract/returns/schemas';
import { radius, space } from '@giftshop/contract/tokens/scale';
import { useNavigation } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../hooks/clock';
import { useFormat } from '../../hooks/format';
import { useReturns } from '../../hooks/returns';
import { makeStyles } from '../../theme/theme';
import { Button } from '../primitives/Button';
import { Card } from '../primitives/Card';
import { RetryNotice } from '../primitives/QueryState';
import { StatusPill } from '../primitives/StatusPill';
import { Text } from '../primitives/Text';

const statusTones = {
  requested: 'gold',
  approved: 'success',
  rejected: 'danger',
  received: 'gold',
  refunded: 'success',
  exchangeShipped: 'success',
} as const;

function RequestCard({ request, order }: { request: ReturnRequest; order: OrderSummary }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { money, dayOf } = useFormat();
  const { status, kind, reply, carrier, trackingNo } = request;
  const titles = order.lines.filter(({ id }) => request.lineIds.includes(id)).map(({ title }) => title);
  return (
    <Card>
      <View style={styles.heading}>
        <Text role="heading" variant="lead" weight="semibold" style={styles.title}>
          {kind === 'exchange'
            ? t('returns.exchangeFor', { style: request.exchangeStyleName })
            : t('returns.kinds.return')}
        </Text>
        <StatusPill label={t(`returns.statuses.${status}`)} tone={statusTones[status]} />
      </View>
      <Text selectable>
        {t(`returns.next.${status}`, { amount: money(request.amount, order.currency), carrier, trackingNo })}
      </Text>
      {!!reply && (status === 'approved' || status === 'rejected') && (
        <View style={styles.reply}>
          <Text variant="caption" color="mutedOnGrey">
            {t('returns.reply')}
          </Text>
          <Text selectable>{reply}</Text>
        </View>
      )}
      <Text variant="caption" color="muted">
        {`${dayOf(request.createdAt)} · ${titles.join(', ')}`}
      </Text>
    </Card>
  );
}

function Requests({ order, lastDay }: { order: OrderSummary; lastDay: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { date } = useFormat();
  const query = useReturns(order.id);
  const requests = query.data ?? [];
  const eligible = isInReturnWindow(order, useNow()) && returnableLines(order.lines, requests).length > 0;
  return (
    <>
      {query.error && !query.data && <RetryNotice error={query.error} onRetry={() => query.refetch()} />}
      {requests.map((request) => (
        <RequestCard key={request.id} request={request} order={order} />
      ))}
      {eligible && !query.isLoading && (
        <View style={styles.offer}>
          <Button
            label={t('returns.title')}
            icon={Undo2}
            variant="secondary"
            onPress={() => navigation.navigate('ReturnRequest', { orderId: order.id })}
          />
          <Text variant="caption" color="mutedOnGrey" center>
            {t('returns.until', { date: date(lastDay, 'full') })}
          </Text>
        </View>
      )}
    </>
  );
}

/** On Order detail: where each request stands, and the button while the order is eligible. */
export function OrderReturns({ order }: { order: OrderSummary }) {
  const lastDay = lastReturnDay(order);
  return lastDay ? <Requests order={order} lastDay={lastDay} /> : null;
}

const useStyles = makeStyles((colors) => ({
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.xs },
  title: { flexShrink: 1 },
  reply: { gap: space.xxs, padding: space.sm, borderRadius: radius.sm, backgroundColor: colors.inset },
  offer: { gap: space.xs },
}));
