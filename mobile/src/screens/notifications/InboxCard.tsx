import { hasEnded } from '@giftshop/contract/notifications/restraint';
import type { InboxItem } from '@giftshop/contract/notifications/schemas';
import { radius, space, touchTarget } from '@giftshop/contract/tokens/scale';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Illustrated } from '../../components/layout/Illustrated';
import { kindIcons } from '../../components/notifications/kindIcons';
import { Button } from '../../components/primitives/Button';
import { Card, Divider } from '../../components/primitives/Card';
import { Icon } from '../../components/primitives/Icon';
import { Picture } from '../../components/primitives/Picture';
import { StatusPill } from '../../components/primitives/StatusPill';
import { Tappable } from '../../components/primitives/Tappable';
import { Text } from '../../components/primitives/Text';
import { useNow } from '../../hooks/clock';
import { useFormat } from '../../hooks/format';
import { openNotification, useMuteOccasion, useNotificationSettings } from '../../hooks/notifications';
import { useNotifyPrefs } from '../../hooks/push';
import { shopNow } from '../../store/clock';
import { toast } from '../../store/overlays';
import { makeStyles } from '../../theme/theme';

/** Why it came, and one tap to get no more like it. */
function Reason({ item: { kind, reason, occasion } }: { item: InboxItem }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { prefs, change } = useNotifyPrefs();
  const muted = useNotificationSettings().data?.mutedOccasions;
  const muting = useMuteOccasion();
  const words = {
    kind: t(`notifications.kinds.${kind}.label`),
    occasion: occasion && t(`vocabulary.occasions.${occasion}`),
  };

  async function stop() {
    if (!(await change(kind, false))) return;
    const action = { label: t('notifications.undo'), onPress: () => void change(kind, true) };
    toast(kind === 'offers' ? t('notifications.stoppedOffers') : t('notifications.stopped', words), {
      action,
    });
  }

  return (
    <View style={styles.reason}>
      <Text variant="caption" color="muted" style={styles.why}>
        {t('notifications.why')}: {t(`notifications.reasons.${reason}`, words)}
      </Text>
      {prefs?.[kind] && (
        <View style={styles.actions}>
          {occasion && muted?.includes(occasion) === false && (
            <Button
              variant="quiet"
              size="small"
              label={t('notifications.mute', words)}
              onPress={() =>
                muting.mutate(
                  { occasion, muted: true },
                  { onSuccess: () => toast(t('notifications.muted', words)) },
                )
              }
            />
          )}
          <Button
            variant="quiet"
            size="small"
            label={t('notifications.stop')}
            aria-label={t('notifications.stopKind', words)}
            onPress={stop}
          />
        </View>
      )}
    </View>
  );
}

export const InboxCard = memo(function InboxCard({ item }: { item: InboxItem }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { title, body, imageUrl, read, endsAt } = item;
  // Redrawn every minute, but an offer that staff have just ended shows as ended at once.
  useNow();
  const ended = hasEnded(item, shopNow());
  const term = ended
    ? t('notifications.ended')
    : endsAt && t('notifications.until', { day: format.lastDay(endsAt) });
  const time = format.dateTime(item.sentAt);
  return (
    <Card style={styles.card}>
      <Tappable
        label={[!read && t('notifications.unread'), title, body, term, time].filter(Boolean).join(', ')}
        // An ended offer's page would be empty, so it leads to what is reduced now.
        onPress={() =>
          openNotification(ended && item.link.includes('promotionId=') ? { ...item, link: '/deals' } : item)
        }
        style={styles.message}
      >
        <Illustrated
          picture={
            imageUrl ? (
              <Picture url={imageUrl} style={[styles.picture, ended && styles.faded]} />
            ) : (
              <View style={[styles.picture, styles.symbol]}>
                <Icon icon={kindIcons[item.kind]} size={26} color={read ? 'mutedOnGrey' : 'goldText'} />
              </View>
            )
          }
        >
          <View style={styles.heading}>
            <Text
              variant="lead"
              weight={read ? 'medium' : 'semibold'}
              color={ended ? 'muted' : 'ink'}
              style={styles.title}
            >
              {title}
            </Text>
            {!read && <View style={styles.dot} />}
          </View>
          <Text color={read || ended ? 'muted' : 'mutedOnGrey'}>{body}</Text>
          <View style={styles.facts}>
            {!!term && <StatusPill label={term} tone={ended ? 'neutral' : 'gold'} />}
            <Text variant="caption" color="muted">
              {time}
            </Text>
          </View>
        </Illustrated>
      </Tappable>
      <Divider />
      <Reason item={item} />
    </Card>
  );
});

const useStyles = makeStyles((colors) => ({
  card: { gap: 0, paddingVertical: 0, paddingHorizontal: space.sm },
  message: { paddingVertical: space.sm },
  picture: { width: 76, height: 76, borderRadius: radius.md },
  faded: { opacity: 0.5 },
  symbol: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.inset },
  heading: { flexDirection: 'row', gap: space.xs },
  title: { flex: 1, minWidth: 0 },
  dot: { width: 8, height: 8, marginTop: 7, borderRadius: radius.pill, backgroundColor: colors.saleBadge },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
    marginTop: space.xxs,
  },
  reason: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: touchTarget,
  },
  why: { flexGrow: 1, flexShrink: 1, flexBasis: 120, paddingVertical: space.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', maxWidth: '100%' },
}));
