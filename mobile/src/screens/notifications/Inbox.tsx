import { space } from '@giftshop/contract/tokens/scale';
import { FlashList } from '@shopify/flash-list';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Settings from 'lucide-react-native/icons/settings-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SignInPrompt } from '../../components/account/SignInPrompt';
import { followTheTop } from '../../components/layout/lists';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/primitives/EmptyState';
import { IconButton } from '../../components/primitives/IconButton';
import { QueryState, RetryNotice } from '../../components/primitives/QueryState';
import { Loading } from '../../components/primitives/Skeleton';
import { useInbox, useMarkAllRead, useUnreadCount } from '../../hooks/notifications';
import type { ScreenProps } from '../../navigation/routes';
import { useSignedIn } from '../../store/session';
import { InboxCard } from './InboxCard';

function Messages({ onChoose }: { onChoose: () => void }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const inbox = useInbox();
  const loadMore = () => inbox.hasNextPage && !inbox.isFetching && void inbox.fetchNextPage();
  return (
    <QueryState query={inbox} skeleton={<Loading style={styles.content} />}>
      {({ pages }) =>
        pages[0]?.items.length ? (
          <FlashList
            data={pages.flatMap(({ items }) => items)}
            renderItem={({ item }) => <InboxCard item={item} />}
            keyExtractor={({ id }) => id}
            maintainVisibleContentPosition={followTheTop}
            contentContainerStyle={{ ...styles.content, paddingBottom: bottom + space.md }}
            onEndReached={loadMore}
            ListFooterComponent={
              inbox.isFetchNextPageError ? <RetryNotice error={inbox.error} onRetry={loadMore} /> : null
            }
          />
        ) : (
          <EmptyState
            icon={Bell}
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
            action={{ label: t('notifications.choose'), onPress: onChoose }}
          />
        )
      }
    </QueryState>
  );
}

export function Inbox({ navigation }: ScreenProps<'Inbox'>) {
  const { t } = useTranslation();
  const signedIn = useSignedIn();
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
  return (
    <Screen title={t('notifications.inbox')} actions={actions} scroll={false}>
      {signedIn ? (
        <Messages onChoose={openSettings} />
      ) : (
        <SignInPrompt
          icon={Bell}
          title={t('notifications.guestTitle')}
          message={t('notifications.guestMessage')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { padding: space.md } });
