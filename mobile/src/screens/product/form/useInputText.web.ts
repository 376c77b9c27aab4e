import type { Field } from '@giftshop/contract/personalization/fields';
import { useLayoutEffect } from 'react';
import type { TextInputProps } from 'react-native';
import { useForm } from './context';

/** The browser keeps the text, so a key needs no render. It is written only when the form changes it. */
export function useInputText(field: Field): TextInputProps {
  const { store, inputs, valueOf } = useForm();
  useLayoutEffect(() => {
    function write() {
      const input = inputs.get(field.id) as unknown as HTMLInputElement | null;
      const text = valueOf(field, store.getState().values);
      if (input && input.value !== text) input.value = text;
    }
    write();
    return store.subscribe(write);
  }, [store, inputs, valueOf, field]);
  return {};
}
