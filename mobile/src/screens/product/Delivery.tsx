import type { Variant } from '@giftshop/contract/catalog/schemas';
import { christmasPhase } from '@giftshop/contract/delivery/season';
import { space } from '@giftshop/contract/tokens/scale';
import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Gift from 'lucide-react-native/icons/gift';
import Truck from 'lucide-react-native/icons/truck';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/primitives/Icon';
import { Row } from '../../components/primitives/Rows';
import { Text } from '../../components/primitives/Text';
import { useNow, useToday } from '../../hooks/clock';
import { useFormat } from '../../hooks/format';
import { useDelivery } from '../../hooks/product';
import { useSite } from '../../store/site';
import type { Colour } from '../../theme/theme';

function Line({ icon, color = 'ink', children }: { icon: LucideIcon; color?: Colour; children: string }) {
  return (
    <View style={styles.line}>
      <Icon icon={icon} size={18} color={color} />
      <Text weight="medium" color={color} style={styles.words}>
        {children}
      </Text>
    </View>
  );
}

function ChristmasLine({ variant }: { variant: Variant }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { cutOffHour } = useSite();
  const methods = useDelivery(variant);
  const method = methods.find(({ arrivesByChristmas }) => arrivesByChristmas);
  if (!method)
    return (
      <Line icon={CalendarX} color="warning">
        {t('product.delivery.tooLate')}
      </Line>
    );

  const day =
    method.christmasOrderBy === today ? t('product.delivery.today') : format.date(method.christmasOrderBy);
  const date = cutOffHour === null ? day : t('product.delivery.beforeHour', { day, hour: cutOffHour });
  return method === methods[0] ? (
    <Line icon={Gift} color="success">
      {t('product.delivery.orderBy', { date })}
    </Line>
  ) : (
    <Line icon={Zap} color="warning">
      {t('product.delivery.orderByWith', { date, method: method.name })}
    </Line>
  );
}

interface Props {
  variant: Variant;
  isChristmasGift: boolean;
  /** False for a page from the offline cache, which promises nothing. */
  live: boolean;
}

/** When this style would arrive by the default method, and whether it makes Christmas. */
export function DeliveryPromise({ variant, isChristmasGift, live }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const phase = christmasPhase(useSite(), useNow());
  const [method] = useDelivery(variant);
  if (!live || !method)
    return (
      <Line icon={Truck} color="muted">
        {t('product.delivery.unknown')}
      </Line>
    );
  return (
    <View style={styles.lines}>
      <Line icon={Truck}>
        {t('product.delivery.arrives', { window: format.dateWindow(method.etaFrom, method.etaTo) })}
      </Line>
      {phase !== 'over' && (phase !== 'earlyBird' || isChristmasGift) && <ChristmasLine variant={variant} />}
    </View>
  );
}

/** Each method with its fee, and with its dates if they can be promised. */
export function ShippingRows({ variant, live }: Omit<Props, 'isChristmasGift'>) {
  const { t } = useTranslation();
  const format = useFormat();
  return useDelivery(variant).map(({ id, name, fee, freeAbove, etaFrom, etaTo }, index) => {
    const hint = [
      live && format.dateWindow(etaFrom, etaTo),
      fee > 0 &&
        freeAbove !== null &&
        t('product.delivery.freeAbove', { amount: format.roundMoney(freeAbove) }),
    ];
    return (
      <Row
        key={id}
        icon={index === 0 ? Truck : Zap}
        label={name}
        hint={hint.filter(Boolean).join(' · ')}
        value={fee > 0 ? format.money(fee) : t('product.delivery.free')}
      />
    );
  });
}

const styles = StyleSheet.create({
  lines: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flex: 1 },
});
