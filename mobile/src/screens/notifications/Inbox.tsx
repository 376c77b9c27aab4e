import type { InboxItem } from '@giftshop/contract/notifications/schemas';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Settings from 'lucide-react-native/icons/settings-2';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { GuestInbox } from '../../components/notifications/GuestInbox';
import { EmptyState } from '../../components/primitives/EmptyState';
import { IconButton } from '../../components/primitives/IconButton';
import { QueryState } from '../../components/primitives/QueryState';
import { dropOlderMessages, useInbox, useMarkAllRead, useUnreadCount } from '../../hooks/notifications';
import type { ScreenProps } from '../../navigation/routes';
import { useSignedIn } from '../../store/session';
import { InboxCard } from './InboxCard';

const renderMessage = (item: InboxItem) => <InboxCard item={item} />;

export function Inbox({ navigation }: ScreenProps<'Inbox'>) {
  const { t } = useTranslation();
  const signedIn = useSignedIn();
  const inbox = useInbox();
  useEffect(() => dropOlderMessages, []);
  const hasMessages = signedIn && !!inbox.data?.pages[0]?.items.length;
  const unread = useUnreadCount();
  const markAllRead = useMarkAllRead();
  const openSettings = () => navigation.navigate('NotificationSettings');
  const actions = signedIn && (
    <>
      {unread > 0 && (
        <IconButton
          icon={CheckCheck}
          label={t('notifications.markAllRead')}
          onPress={() => markAllRead.mutate()}
        />
      )}
      <IconButton icon={Settings} label={t('notifications.settings')} onPress={openSettings} />
    </>
  );

  function content() {
    if (hasMessages) return <PagedList query={inbox} renderItem={renderMessage} />;
    if (!signedIn) return <GuestInbox />;
    return (
      <QueryState query={inbox}>
        {() => (
          <EmptyState
            icon={Bell}
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
            action={{ label: t('notifications.choose'), onPress: openSettings }}
          />
        )}
      </QueryState>
    );
  }
  return (
    <Screen title={t('notifications.inbox')} actions={actions} scroll={!hasMessages}>
      {content()}
    </Screen>
  );
}
