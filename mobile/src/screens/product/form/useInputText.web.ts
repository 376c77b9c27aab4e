import type { Field } from '@giftshop/contract/personalization/fields';
import { useLayoutEffect } from 'react';
import type { TextInputProps } from 'react-native';
import { useForm } from './context';

const eventsOfAKey = ['keydown', 'keypress', 'textInput', 'input', 'selectionchange'];

/** The browser keeps the text, so a key needs no render. It is written only when the form changes it. */
export function useInputText(field: Field): TextInputProps {
  const { store, inputs, valueOf } = useForm();
  useLayoutEffect(() => {
    const element = () => inputs.get(field.id) as unknown as HTMLInputElement | null;
    function write() {
      const input = element();
      const text = valueOf(field, store.getState().values);
      if (input && input.value !== text) input.value = text;
    }
    // React would sift each of a letter's events twice before the preview is painted. It still gets Enter and Tab.
    function read(event: Event) {
      const input = element();
      if (!input || event.target !== input) return;
      if (event instanceof KeyboardEvent && event.key.length > 1) return;
      event.stopPropagation();
      if (event.type === 'input') store.type(field.id, input.value);
    }
    write();
    const unsubscribe = store.subscribe(write);
    for (const type of eventsOfAKey) addEventListener(type, read, true);
    return () => {
      unsubscribe();
      for (const type of eventsOfAKey) removeEventListener(type, read, true);
    };
  }, [store, inputs, valueOf, field]);
  return {};
}
