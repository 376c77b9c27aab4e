import { charactersOf } from '@giftshop/contract/personalization/characters';
import { maxLengthOf, type Field } from '@giftshop/contract/personalization/fields';
import type { FieldType } from '@giftshop/contract/personalization/schemas';
import { fontOf } from '@giftshop/contract/personalization/template';
import Hash from 'lucide-react-native/icons/hash';
import PawPrint from 'lucide-react-native/icons/paw-print';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '../../../components/primitives/Icon';
import { TextField } from '../../../components/primitives/TextField';
import { useFieldError, useForm, useValue } from './context';
import { Lettering } from './Lettering';
import { useInputText } from './useInputText';

const inputs: Partial<Record<FieldType, Partial<ComponentProps<typeof TextField>>>> = {
  initials: { autoCapitalize: 'characters', style: { letterSpacing: 2 } },
  name: { autoCapitalize: 'words' },
  petName: { autoCapitalize: 'words', leading: <Icon icon={PawPrint} size={18} color="muted" /> },
  number: { inputMode: 'numeric', leading: <Icon icon={Hash} size={18} color="muted" /> },
  message: { multiline: true, enterKeyHint: 'enter' },
};

function Monogram({ field, letters }: { field: Field; letters: string }) {
  const { store, personalize, preset } = useForm();
  const font = useStore(store, ({ values }) =>
    fontOf({}, { font: personalize(values).values.font || (preset.font ?? '') }),
  );
  const text = charactersOf(letters || (preset[field.id] ?? ''))
    .slice(0, maxLengthOf(field))
    .join('');
  return (
    <Lettering
      monogram
      text={text}
      font={font}
      color={letters ? 'goldText' : 'muted'}
      width={72}
      height={38}
    />
  );
}

interface Props {
  field: Field;
  /** One of a family's names, which need no hint each. */
  member?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Nothing is corrected or cut short as it is typed: what is wrong is said under the field. */
export function TypedField({ field, member, style }: Props) {
  const { t } = useTranslation();
  const form = useForm();
  const value = useValue(field);
  const error = useFieldError(field);
  const example = form.preset[field.id];
  const optional = !field.required && !member;
  const limited = field.maxLength !== null || field.type === 'initials';
  const count = `${charactersOf(value.trim()).length}/${maxLengthOf(field)}`;
  return (
    <TextField
      ref={(input) => void form.inputs.set(field.id, input)}
      label={field.label}
      aria-required={field.required}
      aside={optional ? t('common.optional') : undefined}
      counter={limited ? count : undefined}
      // A browser restyles even a hidden placeholder at every key.
      placeholder={example && !value ? t('personalization.forExample', { example }) : undefined}
      hint={optional && !value ? t('personalization.leftOff') : undefined}
      error={error}
      {...useInputText(field)}
      onFocus={() => form.onFocus(field.id)}
      onBlur={() => form.onBlur(field.id)}
      autoCorrect={false}
      autoComplete="off"
      spellCheck={false}
      enterKeyHint="done"
      trailing={field.type === 'initials' && <Monogram field={field} letters={value.trim()} />}
      containerStyle={style}
      {...inputs[field.type]}
    />
  );
}
