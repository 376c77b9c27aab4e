import type { Field } from '@giftshop/contract/personalization/fields';
import { useSyncExternalStore } from 'react';
import type { TextInputProps } from 'react-native';
import { useForm } from './context';

/** The props that make a field's input show and change its text. */
export function useInputText(field: Field): TextInputProps {
  const { store, valueOf } = useForm();
  return {
    value: useSyncExternalStore(store.onKey, () => valueOf(field, store.getState().values)),
    onChangeText: (text) => store.type(field.id, text),
  };
}
