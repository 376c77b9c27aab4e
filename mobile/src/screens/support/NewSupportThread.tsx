import { supportTopics, type SupportTopic } from '@giftshop/contract/support/limits';
import type { DesignDraft } from '@giftshop/contract/support/schemas';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/primitives/Button';
import { Chip, ChipGroup } from '../../components/primitives/Chip';
import { Notice } from '../../components/primitives/Notice';
import { Text } from '../../components/primitives/Text';
import { TextField } from '../../components/primitives/TextField';
import { errorText } from '../../hooks/errors';
import { useOrder, useOrders } from '../../hooks/orders';
import { useProduct } from '../../hooks/product';
import { useOpenThread } from '../../hooks/support';
import type { ScreenProps } from '../../navigation/routes';
import { useSignedIn } from '../../store/session';
import { useSite } from '../../store/site';
import { useDesignDraft } from '../../store/support';
import { AttachedPhoto } from './AttachedPhoto';
import { DesignCard } from './DesignCard';
import { GuestSupport } from './GuestSupport';
import { useMessageDraft } from './useMessageDraft';

const recentOrders = 5;

function DraftedDesign({ productId, variantId, personalization }: DesignDraft) {
  const product = useProduct(productId).data;
  const style = product?.variants.find(({ id }) => id === variantId) ?? product?.variants[0];
  if (!product || !style) return null;
  const { title, fields } = product;
  const { styleName, artwork, imageUrls } = style;
  const imageUrl = imageUrls[0] ?? null;
  return (
    <DesignCard
      design={{
        productId,
        variantId: style.id,
        title,
        styleName,
        imageUrl,
        artwork,
        fields,
        personalization,
      }}
    />
  );
}

function LinkedOrder({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const number = useOrder(orderId).data?.number;
  return number ? <Notice message={t('orders.number', { number })} /> : null;
}

function OrderChoice({ chosen, onChoose }: { chosen?: string; onChoose: (orderId?: string) => void }) {
  const { t } = useTranslation();
  const orders = useOrders().data?.pages[0]?.items.slice(0, recentOrders) ?? [];
  if (orders.length === 0) return null;
  return (
    <View>
      <Text weight="medium">{t('support.whichOrder')}</Text>
      <ChipGroup radioLabel={t('support.whichOrder')}>
        <Chip role="radio" label={t('support.noOrder')} selected={!chosen} onPress={() => onChoose()} />
        {orders.map(({ id, number }) => (
          <Chip
            key={id}
            role="radio"
            label={t('orders.number', { number })}
            selected={id === chosen}
            onPress={() => onChoose(id)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

export function NewSupportThread({ navigation, route }: ScreenProps<'NewSupportThread'>) {
  const { productId, orderId: givenOrderId } = route.params ?? {};
  const { t } = useTranslation();
  const siteId = useSite().id;
  const [topic, setTopic] = useState<SupportTopic>(productId ? 'customDesign' : 'order');
  const [orderId, setOrderId] = useState(givenOrderId);
  const attached = useDesignDraft((state) => state.design);
  const message = useMessageDraft(productId ?? givenOrderId ?? 'new');
  const open = useOpenThread();
  if (!useSignedIn()) return <GuestSupport />;

  const design = productId
    ? attached?.productId === productId
      ? attached
      : { productId, personalization: {} }
    : undefined;

  function send() {
    const finished = message.finish();
    if (!finished) return;
    open.mutate(
      { ...finished, topic, siteId, orderId, design },
      {
        onSuccess({ id }) {
          message.discard();
          useDesignDraft.setState({ design: null });
          navigation.replace('SupportThread', { threadId: id });
        },
      },
    );
  }

  return (
    <Screen
      title={t(design ? 'support.topics.customDesign' : 'support.newThread')}
      footer={
        <>
          {open.error && <Notice tone="danger" message={errorText(open.error)} />}
          <Button
            label={t('support.send')}
            size="large"
            busy={open.isPending}
            disabled={message.upload.busy}
            onPress={send}
          />
        </>
      }
    >
      {design ? (
        <DraftedDesign {...design} />
      ) : (
        <View>
          <Text weight="medium">{t('support.topic')}</Text>
          <ChipGroup radioLabel={t('support.topic')}>
            {supportTopics.map((option) => (
              <Chip
                key={option}
                role="radio"
                label={t(`support.topics.${option}`)}
                selected={option === topic}
                onPress={() => setTopic(option)}
              />
            ))}
          </ChipGroup>
        </View>
      )}
      {givenOrderId ? (
        <LinkedOrder orderId={givenOrderId} />
      ) : (
        !design && <OrderChoice chosen={orderId} onChoose={setOrderId} />
      )}
      <TextField
        multiline
        label={t('support.message')}
        hint={t(design ? 'support.designHint' : 'support.messageHint')}
        value={message.body}
        error={message.error}
        readOnly={open.isPending}
        onChangeText={(body) => message.change({ body })}
      />
      <AttachedPhoto message={message} />
      {!message.photoKey && !message.upload.busy && (
        <Button label={t('media.add')} icon={ImagePlus} variant="secondary" onPress={message.upload.pick} />
      )}
    </Screen>
  );
}
