import { radius, space } from '@giftshop/contract/tokens/scale';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Globe from 'lucide-react-native/icons/globe';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Package from 'lucide-react-native/icons/package';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { NotifySwitches } from '../../components/notifications/NotifySwitches';
import { Button } from '../../components/primitives/Button';
import { Icon } from '../../components/primitives/Icon';
import { RetryNotice } from '../../components/primitives/QueryState';
import { Row, RowGroup, SwitchRow } from '../../components/primitives/Rows';
import { Skeleton } from '../../components/primitives/Skeleton';
import { Text } from '../../components/primitives/Text';
import { signOut, useDeleteAccount, useMe, useSuggestionsChoice } from '../../hooks/account';
import { toastError } from '../../hooks/errors';
import { useFormat } from '../../hooks/format';
import { refreshOrders, useOrders } from '../../hooks/orders';
import { openSignIn } from '../../navigation/root';
import { confirm, toast } from '../../store/overlays';
import { useSignedIn } from '../../store/session';
import { useSite } from '../../store/site';
import { makeStyles } from '../../theme/theme';
import { LatestOrder } from './LatestOrder';

function Identity() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dayOf } = useFormat();
  const signedIn = useSignedIn();
  const { data: me, error, refetch } = useMe();
  if (signedIn && !me && error) return <RetryNotice error={error} onRetry={() => refetch()} />;
  return (
    <View style={styles.identity}>
      <View aria-hidden style={[styles.avatar, me && styles.ownAvatar]}>
        {me ? (
          <Text variant="heading" color="gold" maxFontSizeMultiplier={1}>
            {me.email.charAt(0).toUpperCase()}
          </Text>
        ) : (
          <Icon icon={UserRound} size={26} color="mutedOnGrey" />
        )}
      </View>
      <View style={styles.names}>
        {signedIn && !me ? (
          <Skeleton width="70%" />
        ) : (
          <>
            <Text variant="section" maxFontSizeMultiplier={1.4} numberOfLines={1} ellipsizeMode="middle">
              {me ? me.email : t('account.guest')}
            </Text>
            <Text color="mutedOnGrey">
              {me ? t('account.memberSince', { date: dayOf(me.createdAt, 'full') }) : t('account.guestHint')}
            </Text>
          </>
        )}
      </View>
    </View>
  );
}

function LeavingRows() {
  const { t } = useTranslation();
  const deletion = useDeleteAccount();

  async function askToDelete() {
    const confirmed = await confirm({
      title: t('account.deleteTitle'),
      message: t('account.deleteMessage'),
      confirmLabel: t('account.deleteConfirm'),
      destructive: true,
    });
    if (confirmed) await deletion.mutateAsync().then(() => toast(t('account.deleted')), toastError);
  }

  function leave() {
    signOut();
    toast(t('account.signedOut'));
  }

  return (
    <RowGroup>
      <Row icon={LogOut} label={t('account.signOut')} onPress={leave} />
      <Row
        icon={Trash}
        label={t('account.delete')}
        danger
        disabled={deletion.isPending}
        onPress={askToDelete}
      />
    </RowGroup>
  );
}

export function Profile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const site = useSite();
  const signedIn = useSignedIn();
  const orders = useOrders();
  // A tab stays mounted, so nothing else would move the order on when it is opened again.
  useFocusEffect(refreshOrders);
  const suggestions = useSuggestionsChoice();
  const open = (screen: 'Orders' | 'Support' | 'NotificationSettings') => () =>
    signedIn ? navigation.navigate(screen) : openSignIn({ next: screen });
  return (
    // Signing out, at the foot of the page, starts again from the top.
    <Screen key={String(signedIn)} title={t('common.tabs.Profile')}>
      <Identity />
      <LatestOrder orders={orders.data?.pages[0]?.items ?? []} />
      {!signedIn && <Button label={t('account.signIn')} size="large" onPress={() => openSignIn()} />}
      <RowGroup>
        <Row icon={Package} label={t('orders.title')} onPress={open('Orders')} />
        <Row icon={MessageCircle} label={t('support.title')} onPress={open('Support')} />
      </RowGroup>
      <RowGroup title={t('account.settings')}>
        <Row
          icon={Globe}
          label={t('sites.title')}
          value={site.region}
          onPress={() => navigation.navigate('SitePicker')}
        />
        {!signedIn && (
          <Row icon={Bell} label={t('notifications.title')} onPress={open('NotificationSettings')} />
        )}
      </RowGroup>
      {signedIn && (
        <NotifySwitches title={t('notifications.title')}>
          <Row icon={BellOff} label={t('notifications.more')} onPress={open('NotificationSettings')} />
        </NotifySwitches>
      )}
      <RowGroup title={t('account.privacy')} footnote={t('account.suggestionsNote')}>
        <SwitchRow
          icon={Sparkles}
          label={t('account.suggestions')}
          hint={t('account.suggestionsHint')}
          value={suggestions.value ?? false}
          disabled={suggestions.value === undefined}
          onChange={suggestions.change}
        />
      </RowGroup>
      {signedIn && <LeavingRows />}
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.xxs },
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  ownAvatar: { backgroundColor: colors.night },
  names: { flex: 1, gap: 2 },
}));
