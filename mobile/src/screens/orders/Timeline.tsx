import type { Order } from '@giftshop/contract/orders/schemas';
import { radius, space } from '@giftshop/contract/tokens/scale';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { orderSteps, stepOf } from '../../components/orders/progress';
import { Card } from '../../components/primitives/Card';
import { Text } from '../../components/primitives/Text';
import { useFormat } from '../../hooks/format';
import { makeStyles } from '../../theme/theme';

/** What has happened, oldest first, and then the steps that are still to come. */
export function Timeline({ order }: { order: Order }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { money, dateTime } = useFormat();
  const past = order.timeline.map(({ kind, at, note, amount }) => ({
    title: t(`orders.timeline.${kind}`, { amount: money(amount ?? 0, order.currency) }),
    note,
    when: dateTime(at),
  }));
  const step = stepOf(order.status);
  const coming = (step < 0 ? [] : orderSteps.slice(step + 1)).map((kind) => ({
    title: t(`orders.statuses.${kind}`),
    note: null,
    when: t('orders.stillToCome'),
  }));
  const entries = [...past, ...coming];
  return (
    <Card title={t('orders.progress')}>
      <View role="list">
        {entries.map(({ title, note, when }, index) => {
          const done = index < past.length;
          const last = index === entries.length - 1;
          return (
            <View key={index} accessible role="listitem" style={styles.entry}>
              <View style={styles.rail}>
                <View style={[styles.dot, done && styles.done, index === past.length - 1 && styles.latest]} />
                {!last && <View style={styles.stem} />}
              </View>
              <View style={[styles.words, !last && styles.spaced]}>
                <Text weight={done ? 'semibold' : 'regular'} color={done ? 'ink' : 'muted'}>
                  {title}
                </Text>
                {!!note && <Text selectable>{note}</Text>}
                <Text variant="caption" color="muted">
                  {when}
                </Text>
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  entry: { flexDirection: 'row', gap: space.sm },
  rail: { alignItems: 'center', gap: space.xxs, paddingTop: space.xxs },
  dot: { width: 12, height: 12, borderRadius: radius.pill, borderWidth: 2, borderColor: colors.border },
  done: { borderColor: colors.ink, backgroundColor: colors.ink },
  latest: { borderColor: colors.gold, backgroundColor: colors.gold },
  stem: { flex: 1, width: 2, backgroundColor: colors.border },
  words: { flex: 1 },
  spaced: { paddingBottom: space.sm },
}));
