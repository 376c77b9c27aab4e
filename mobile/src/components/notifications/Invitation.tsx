import { radius, space } from '@giftshop/contract/tokens/scale';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { useNotificationSettings } from '../../hooks/notifications';
import { useNotifyPrefs } from '../../hooks/push';
import { openSignIn } from '../../navigation/root';
import { usePushMemory } from '../../store/notifications';
import { toast } from '../../store/overlays';
import { useSignedIn } from '../../store/session';
import { useCramped } from '../../theme/textRoom';
import { hairline, makeStyles } from '../../theme/theme';
import { Button } from '../primitives/Button';
import { Icon } from '../primitives/Icon';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { kindIcons } from './kindIcons';

/** Never shown again once dismissed, nor to someone who has ever set that switch themselves. */
export function Invitation({ kind, style }: { kind: 'offers' | 'promos'; style?: ViewStyle }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const cramped = useCramped();
  const signedIn = useSignedIn();
  const dismissed = usePushMemory((memory) => memory.invitationDismissed);
  const { prefs, change } = useNotifyPrefs();
  const undecided = useNotificationSettings().data?.consents.every((consent) => consent.kind !== kind);
  if (dismissed || (signedIn && (!undecided || prefs?.[kind] !== false))) return null;

  const words = { kind: t(`notifications.kinds.${kind}.label`) };
  async function accept() {
    if (!signedIn) openSignIn();
    else if (await change(kind, true)) toast(t('notifications.invitation.accepted', words));
  }

  return (
    <View style={[styles.card, style]}>
      {!cramped && <Icon icon={kindIcons[kind]} size={20} color="goldText" />}
      <View style={styles.pitch}>
        <Text weight="semibold">{t(`notifications.invitation.title.${kind}`)}</Text>
        <Text variant="caption" color="muted">
          {t(`notifications.kinds.${kind}.hint`)} {t('notifications.invitation.limit')}
        </Text>
        <Button
          variant="secondary"
          size="small"
          label={
            signedIn ? t('notifications.invitation.accept', words) : t('notifications.invitation.signIn')
          }
          onPress={accept}
          style={styles.accept}
        />
      </View>
      <IconButton
        icon={X}
        size={18}
        color="muted"
        label={t('notifications.invitation.dismiss')}
        onPress={() => usePushMemory.setState({ invitationDismissed: true })}
        style={styles.dismiss}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    flexDirection: 'row',
    gap: space.xs,
    paddingTop: space.sm,
    paddingBottom: space.xs,
    paddingLeft: space.sm,
    borderRadius: radius.lg,
    borderWidth: hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  pitch: { flex: 1, alignItems: 'flex-start', gap: 2 },
  accept: { marginTop: 2 },
  dismiss: { marginTop: -space.sm, marginLeft: -space.xs },
}));
