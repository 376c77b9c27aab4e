import { errorMessage, type FieldError } from '@giftshop/contract/personalization/errors';
import type { Field } from '@giftshop/contract/personalization/fields';
import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useStore } from 'zustand';
import type { TextFieldHandle } from '../../../components/primitives/TextField';
import { useOpenTypefaces } from '../../../store/typefaces';
import type { rulesOf, Subject } from './rules';
import type { EntriesStore } from './state';

export interface Form extends Subject, ReturnType<typeof rulesOf> {
  store: EntriesStore;
  /** By field id: where each field lies, and its text input if it has one. */
  places: Map<string, View | null>;
  inputs: Map<string, TextFieldHandle | null>;
  /** Scrolls the field to just under the preview. */
  show: (fieldId: string, animated?: boolean) => void;
  /** For a field that takes the focus, which the keyboard might cover. */
  onFocus: (fieldId: string) => void;
  onBlur: (fieldId: string) => void;
}

export const FormContext = createContext<Form | null>(null);

export function useForm(): Form {
  const form = useContext(FormContext);
  if (!form) throw new Error('A personalization control was used outside its form.');
  return form;
}

export function useValue(field: Field): string {
  const { store, valueOf } = useForm();
  return useStore(store, ({ values }) => valueOf(field, values));
}

/** These describe an entry that is not finished yet, so they wait until the shopper submits. */
export const isUnfinished = ({ code }: FieldError) => code === 'required' || code === 'invalidDate';

export function useFieldError({ id }: Field, finished = false): string | undefined {
  const { t, i18n } = useTranslation();
  const { store, check } = useForm();
  const fonts = useOpenTypefaces();
  return useStore(store, ({ values, submitted, uploading, refused }) => {
    if (uploading.includes(id)) return submitted ? t('personalization.stillUploading') : undefined;
    const error = check(values, fonts).errors[id] ?? refused[id];
    if (!error?.code || (isUnfinished(error) && !submitted && !finished)) return undefined;
    return errorMessage(error, i18n.language);
  });
}
