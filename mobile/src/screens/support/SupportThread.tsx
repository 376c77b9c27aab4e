import type { SupportMessage, SupportThread as Thread } from '@giftshop/contract/support/schemas';
import { radius, space } from '@giftshop/contract/tokens/scale';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Package from 'lucide-react-native/icons/package';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useNavigation } from '@react-navigation/native';
import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { Gradually } from '../../components/layout/Gradually';
import { Screen } from '../../components/layout/Screen';
import { PrivatePhoto } from '../../components/media/PrivatePhoto';
import { Button } from '../../components/primitives/Button';
import { IconButton } from '../../components/primitives/IconButton';
import { Notice } from '../../components/primitives/Notice';
import { QueryState } from '../../components/primitives/QueryState';
import { Row, RowGroup } from '../../components/primitives/Rows';
import { Text } from '../../components/primitives/Text';
import { TextField } from '../../components/primitives/TextField';
import { errorText } from '../../hooks/errors';
import { useFormat } from '../../hooks/format';
import { useThread, useWriteInThread } from '../../hooks/support';
import type { ScreenProps } from '../../navigation/routes';
import { useSignedIn } from '../../store/session';
import { hairline, makeStyles } from '../../theme/theme';
import { AttachedPhoto } from './AttachedPhoto';
import { DesignCard } from './DesignCard';
import { GuestSupport } from './GuestSupport';
import { useMessageDraft } from './useMessageDraft';

const latestMessages = 12;

const Bubble = memo(function Bubble({
  message: { fromStaff, body, photoKey, at },
}: {
  message: SupportMessage;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dateTime } = useFormat();
  return (
    <View testID="support-message" style={[styles.message, !fromStaff && styles.own]}>
      {!!photoKey && <PrivatePhoto photoKey={photoKey} label={t('support.photo')} style={styles.photo} />}
      <View style={[styles.bubble, !fromStaff && styles.ownBubble]}>
        <Text selectable color={fromStaff ? 'ink' : 'onAction'}>
          {body}
        </Text>
      </View>
      <Text variant="caption" color="mutedOnGrey">
        {`${t(fromStaff ? 'support.fromStaff' : 'support.fromYou')} · ${dateTime(at)}`}
      </Text>
    </View>
  );
});

interface ConversationProps {
  thread: Thread;
  /** Otherwise only the latest messages are shown. */
  whole: boolean;
  onShowWhole: () => void;
}

function Conversation({
  thread: { orderId, orderNumber, design, messages, status },
  whole,
  onShowWhole,
}: ConversationProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shown = whole ? messages : messages.slice(-latestMessages);
  return (
    <>
      {!!orderId && (
        <RowGroup>
          <Row
            icon={Package}
            label={t('orders.number', { number: orderNumber })}
            onPress={() => navigation.navigate('OrderDetail', { orderId })}
          />
        </RowGroup>
      )}
      {design && <DesignCard design={design} />}
      {shown.length < messages.length && (
        <Button
          variant="secondary"
          size="small"
          label={t('support.showAll', { count: messages.length })}
          onPress={onShowWhole}
        />
      )}
      <Gradually atOnce={latestMessages}>
        {shown.map((message) => (
          <Bubble key={message.id} message={message} />
        ))}
      </Gradually>
      {status !== 'answered' && (
        <Text variant="caption" color="mutedOnGrey" center>
          {t(`support.next.${status}`)}
        </Text>
      )}
    </>
  );
}

function Composer({ threadId }: { threadId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const message = useMessageDraft(threadId);
  const write = useWriteInThread(threadId);

  function send() {
    const finished = message.finish();
    if (finished) write.mutate(finished, { onSuccess: message.discard });
  }

  return (
    <>
      {write.error && <Notice tone="danger" message={errorText(write.error)} />}
      <AttachedPhoto message={message} />
      <View style={styles.composer}>
        <IconButton
          icon={ImagePlus}
          label={t('media.add')}
          disabled={message.upload.busy || write.isPending}
          onPress={message.upload.pick}
        />
        <TextField
          pill
          multiline
          label={t('support.message')}
          placeholder={t('support.message')}
          value={message.body}
          error={message.error}
          readOnly={write.isPending}
          onChangeText={(body) => message.change({ body })}
          containerStyle={styles.field}
          style={styles.input}
        />
        <IconButton
          icon={SendHorizontal}
          variant="inset"
          label={t('support.send')}
          disabled={message.upload.busy || write.isPending}
          onPress={send}
        />
      </View>
    </>
  );
}

export function SupportThread({ route }: ScreenProps<'SupportThread'>) {
  const { t } = useTranslation();
  const thread = useThread(route.params.threadId);
  const scroller = useRef<ScrollView>(null);
  // A new message leads back to the end of the conversation.
  const latestId = thread.data?.messages.at(-1)?.id;
  const [wholeUpTo, setWholeUpTo] = useState<string>();
  const whole = wholeUpTo === latestId;
  const showLatest = () => void (whole || scroller.current?.scrollToEnd({ animated: false }));
  if (!useSignedIn()) return <GuestSupport />;
  return (
    <Screen
      title={thread.data ? t(`support.topics.${thread.data.topic}`) : t('support.title')}
      scrollRef={scroller}
      scrollProps={{ onContentSizeChange: showLatest, onLayout: showLatest }}
      footer={thread.data && <Composer threadId={thread.data.id} />}
    >
      <QueryState query={thread}>
        {(data) => <Conversation thread={data} whole={whole} onShowWhole={() => setWholeUpTo(latestId)} />}
      </QueryState>
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  message: { alignItems: 'flex-start', alignSelf: 'flex-start', gap: space.xxs, maxWidth: '85%' },
  own: { alignItems: 'flex-end', alignSelf: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.lg,
    borderWidth: hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  ownBubble: { borderColor: colors.action, backgroundColor: colors.action },
  photo: { width: 180, height: 180, borderRadius: radius.lg },
  composer: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xxs, marginHorizontal: -space.xs },
  field: { flex: 1 },
  input: { minHeight: 44, maxHeight: 132, paddingRight: space.sm },
}));
