import { isStyling } from '@giftshop/contract/personalization/fields';
import type { Personalization } from '@giftshop/contract/personalization/schemas';
import i18next from 'i18next';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { Notice } from '../../../components/primitives/Notice';
import { useErrorText } from '../../../hooks/errors';
import { fieldErrorsOf } from '../../../hooks/product';
import { haptics } from '../../../services/device/haptics';
import { confirm } from '../../../store/overlays';
import { useOpenTypefaces } from '../../../store/typefaces';
import { useForm, type Form } from './context';

function pointAt(form: Form, fieldId: string): void {
  haptics.refusal();
  const input = form.inputs.get(fieldId);
  if (input) input.focus();
  else Keyboard.dismiss();
  form.show(fieldId);
}

/** The values to order, or null after leading the shopper to the first field that is not ready. */
async function valuesToOrder(form: Form): Promise<Personalization | null> {
  form.store.setState({ submitted: true });
  const { values: entered, uploading, refused } = form.store.getState();
  const { values, errors } = form.check(entered, useOpenTypefaces.getState());
  const unready = form.fields.find(
    ({ id }) => Object.hasOwn({ ...errors, ...refused }, id) || uploading.includes(id),
  );
  if (unready) {
    pointAt(form, unready.id);
    return null;
  }
  Keyboard.dismiss();
  // An untouched form still shows the example, which the shopper might expect to get.
  const content = form.fields.filter((field) => !isStyling(field));
  if (content.length === 0 || content.some(({ id }) => values[id])) return values;
  const { t } = i18next;
  const plain = await confirm({
    title: t('personalization.plain.title'),
    message: t('personalization.plain.message'),
    confirmLabel: t('personalization.plain.confirm'),
  });
  return plain ? values : null;
}

/** Puts the server's objections beside their fields. False if the failure is of another kind. */
function showRefusal(form: Form, error: unknown): boolean {
  const refused = fieldErrorsOf(error);
  const first = form.fields.find(({ id }) => Object.hasOwn(refused, id));
  if (!first) return false;
  form.store.setState({ refused });
  pointAt(form, first.id);
  return true;
}

/** Checks the form, then sends its values. Whatever goes wrong, the entries stay. */
export function useSubmit(send: (values: Personalization) => Promise<void>) {
  const form = useForm();
  const [state, setState] = useState<{ busy: boolean; error?: unknown }>({ busy: false });
  // A second tap can come before the button has been redrawn as busy.
  const running = useRef(false);

  async function start() {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    try {
      const values = await valuesToOrder(form);
      if (values) await send(values);
      setState({ busy: false });
    } catch (error) {
      setState({ busy: false, error: showRefusal(form, error) ? undefined : error });
    }
    running.current = false;
  }

  return { ...state, start };
}

export function SubmitError({ submission: { error } }: { submission: ReturnType<typeof useSubmit> }) {
  const errorText = useErrorText();
  return error ? <Notice tone="danger" message={errorText(error)} /> : null;
}
