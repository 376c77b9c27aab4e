import type { LineItem } from '@giftshop/contract/cart/schemas';
import type { Personalization } from '@giftshop/contract/personalization/schemas';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@giftshop/contract/tokens/scale';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/primitives/Button';
import { Card } from '../../components/primitives/Card';
import { goBack } from '../../navigation/root';
import { haptics } from '../../services/device/haptics';
import { toast } from '../../store/overlays';
import { FormContext, useForm } from './form/context';
import { Fields } from './form/Fields';
import { SubmitError, useSubmit } from './form/submit';
import { useFormFor } from './form/useFormFor';
import { CloseUp } from './preview/CloseUp';
import { useAskBeforeLeaving } from './useAskBeforeLeaving';
import { useKeyboardCrowds } from './useKeyboardCrowds';

interface Props {
  line: LineItem;
  locale: string;
  /** Something beside the form, such as the style, has been changed. */
  changed?: boolean;
  /** Nothing can be saved any more. */
  closed?: boolean;
  onSave: (values: Personalization) => Promise<unknown>;
  /** Above the form. */
  children?: ReactNode;
}

function SaveButton({ line, changed, closed, onSave }: Omit<Props, 'locale' | 'children'>) {
  const { t } = useTranslation();
  const { store, fields } = useForm();
  const edited = useStore(
    store,
    ({ values, uploading }) =>
      uploading.length > 0 ||
      fields.some(({ id }) => (values[id] ?? '') !== (line.personalization[id] ?? '')),
  );
  const saved = useRef(false);

  useAskBeforeLeaving(!closed && (edited || !!changed), t('product.edit.discardTitle'), () => saved.current);

  const submission = useSubmit(async (values) => {
    await onSave(values);
    saved.current = true;
    haptics.success();
    toast(t('product.edit.saved'), { tone: 'success' });
    goBack();
  });
  return (
    <>
      <SubmitError submission={submission} />
      <Button
        size="large"
        label={t('product.edit.save')}
        disabled={closed}
        busy={submission.busy}
        onPress={submission.start}
      />
    </>
  );
}

/** The form of a line that is already in a cart or an order, under its preview. */
export function LineEditor({ locale, children, ...saving }: Props) {
  const { t } = useTranslation();
  const { fields, artwork, personalization, title } = saving.line;
  const { form, scrollRef, contentRef } = useFormFor({
    fields,
    artwork,
    locale,
    initialValues: () => personalization,
  });
  return (
    <FormContext value={form}>
      <Screen
        title={t('product.edit.title')}
        toolbar={<CloseUp testID="live-preview" />}
        footer={<SaveButton {...saving} />}
        footerAway={useKeyboardCrowds()}
        scrollRef={scrollRef}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <Card title={title}>
            {children}
            <Fields />
          </Card>
        </View>
      </Screen>
    </FormContext>
  );
}

const styles = StyleSheet.create({ content: { marginHorizontal: -space.xs } });
