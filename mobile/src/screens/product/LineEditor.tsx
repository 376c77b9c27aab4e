import type { LineItem } from '@giftshop/contract/cart/schemas';
import type { Personalization } from '@giftshop/contract/personalization/schemas';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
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
import { confirm, toast } from '../../store/overlays';
import { FormContext, useForm } from './form/context';
import { Fields } from './form/Fields';
import { SubmitError, useSubmit } from './form/submit';
import { useFormFor } from './form/useFormFor';
import { CloseUp } from './preview/CloseUp';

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
  const navigation = useNavigation();
  const { store, fields } = useForm();
  const edited = useStore(store, ({ values }) =>
    fields.some(({ id }) => (values[id] ?? '') !== (line.personalization[id] ?? '')),
  );
  const saved = useRef(false);

  usePreventRemove(!closed && (edited || !!changed), async ({ data }) => {
    const question = {
      title: t('product.edit.discardTitle'),
      confirmLabel: t('product.edit.discard'),
      cancelLabel: t('product.edit.keepEditing'),
      destructive: true,
    };
    if (saved.current || (await confirm(question))) navigation.dispatch(data.action);
  });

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
