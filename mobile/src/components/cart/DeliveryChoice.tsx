import { radius, space } from '@giftshop/contract/tokens/scale';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { chooseMethod, type CartTerms } from '../../hooks/cartTerms';
import { useFormat } from '../../hooks/format';
import { useOnline } from '../../hooks/network';
import { makeStyles } from '../../theme/theme';
import { Card } from '../primitives/Card';
import { Choice } from '../primitives/Choice';
import { StatusPill } from '../primitives/StatusPill';
import { Text } from '../primitives/Text';

function FreeShipping({ method: { name, freeAbove, totals } }: { method: CartTerms['chosen'] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { money } = useFormat();
  const goods = totals.subtotal - totals.discount;
  if (!freeAbove || goods >= freeAbove) return null;
  return (
    <View style={styles.progress}>
      <Text color="muted">
        {t('cart.toFreeShipping', { amount: money(freeAbove - goods), method: name })}
      </Text>
      <View style={styles.track}>
        <View style={[styles.reached, { width: `${(100 * goods) / freeAbove}%` }]} />
      </View>
    </View>
  );
}

/** Each shipping method with its fee and the dates for the whole cart. */
export function DeliveryChoice({ terms: { methods, chosen, christmasMatters } }: { terms: CartTerms }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { money, dateWindow } = useFormat();
  const online = useOnline();
  return (
    <Card title={t('cart.delivery')}>
      <View role="radiogroup" aria-label={t('cart.delivery')} style={styles.methods}>
        {methods.map(({ id, name, totals: { shipping }, dates }) => {
          const fee = shipping > 0 ? money(shipping) : t('cart.free');
          const arrives = dates && t('cart.arrives', { window: dateWindow(dates.etaFrom, dates.etaTo) });
          const christmas =
            christmasMatters && dates && t(dates.arrivesByChristmas ? 'cart.inTime' : 'cart.afterChristmas');
          return (
            <Choice
              key={id}
              label={[name, fee, arrives, christmas].filter(Boolean).join(', ')}
              selected={id === chosen.id}
              onPress={() => chooseMethod(id)}
            >
              <View style={styles.heading}>
                <Text weight="semibold">{name}</Text>
                <Text weight="semibold">{fee}</Text>
              </View>
              {!!arrives && <Text color="muted">{arrives}</Text>}
              {!!christmas && (
                <StatusPill label={christmas} tone={dates.arrivesByChristmas ? 'success' : 'warning'} />
              )}
            </Choice>
          );
        })}
      </View>
      {!online && <Text color="muted">{t('cart.datesOffline')}</Text>}
      <FreeShipping method={chosen} />
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  methods: { gap: space.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.xs },
  progress: { gap: 6 },
  track: { height: 6, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.inset },
  reached: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.gold },
}));
