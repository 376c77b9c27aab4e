import type { ThreadSummary } from '@giftshop/contract/support/schemas';
import { space } from '@giftshop/contract/tokens/scale';
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { idOf, List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/primitives/Button';
import { Card } from '../../components/primitives/Card';
import { EmptyState } from '../../components/primitives/EmptyState';
import { QueryState } from '../../components/primitives/QueryState';
import { Tappable } from '../../components/primitives/Tappable';
import { Text } from '../../components/primitives/Text';
import { useFormat } from '../../hooks/format';
import { useThreads } from '../../hooks/support';
import type { ScreenProps } from '../../navigation/routes';
import { useSignedIn } from '../../store/session';
import { GuestSupport } from './GuestSupport';
import { ThreadStatusPill } from './ThreadStatusPill';

function ThreadCard({ thread }: { thread: ThreadSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dateTime } = useFormat();
  const topic = t(`support.topics.${thread.topic}`);
  const order = thread.orderNumber && t('orders.number', { number: thread.orderNumber });
  const detail = [order, dateTime(thread.updatedAt)].filter(Boolean).join(' · ');
  return (
    <Tappable
      label={[topic, t(`support.statuses.${thread.status}`), thread.preview, detail].join(', ')}
      onPress={() => navigation.navigate('SupportThread', { threadId: thread.id })}
    >
      <Card style={styles.card}>
        <View style={styles.heading}>
          <Text variant="lead" weight="semibold">
            {topic}
          </Text>
          <ThreadStatusPill status={thread.status} />
        </View>
        <Text color="mutedOnGrey" numberOfLines={2}>
          {thread.preview}
        </Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </Card>
    </Tappable>
  );
}

const renderThread = (thread: ThreadSummary) => <ThreadCard thread={thread} />;

export function Support({ navigation }: ScreenProps<'Support'>) {
  const { t } = useTranslation();
  const threads = useThreads();
  const items = threads.data?.items ?? [];
  if (!useSignedIn()) return <GuestSupport />;
  return (
    <Screen
      title={t('support.title')}
      scroll={items.length === 0}
      footer={
        <Button
          label={t('support.newThread')}
          size="large"
          onPress={() => navigation.navigate('NewSupportThread')}
        />
      }
    >
      {items.length > 0 ? (
        <List items={items} keyOf={idOf} renderItem={renderThread} />
      ) : (
        <QueryState query={threads}>
          {() => (
            <EmptyState
              icon={MessageCircle}
              title={t('support.emptyTitle')}
              message={t('support.emptyMessage')}
            />
          )}
        </QueryState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.xs },
});
