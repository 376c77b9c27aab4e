import type { Field } from '@giftshop/contract/personalization/fields';
import { isCalendarDate } from '@giftshop/contract/personalization/validate';
import { formatMadeDate } from '@giftshop/contract/personalization/values';
import { space } from '@giftshop/contract/tokens/scale';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextField, type TextFieldHandle } from '../../../components/primitives/TextField';
import { useFieldError, useForm, useValue } from './context';
import { digits, isPaste, orderIn, partsOf, pastedDate, valueOf, type Part, type Parts } from './dateParts';
import { FieldFrame } from './FieldFrame';
import { enter } from './state';

const exampleDate = '2019-12-24';

/** Day, month and year in the site's order. For a date years back, typing beats paging through a calendar. */
export function DateField({ field }: { field: Field }) {
  const { t } = useTranslation();
  const form = useForm();
  const value = useValue(field);
  const [typed, setTyped] = useState(() => partsOf(value));
  const parts = valueOf(typed) === value ? typed : partsOf(value);
  const [inYear, setInYear] = useState(false);
  const yearIsDone = parts.year.length >= (inYear ? digits.year : 1);
  const [unreadable, setUnreadable] = useState(false);
  const invalid = useFieldError(field, yearIsDone && !!parts.month && !!parts.day);
  const error = unreadable
    ? t('personalization.date.unreadable', { example: formatMadeDate(exampleDate, form.locale) })
    : invalid;
  const inputs = useRef<(TextFieldHandle | null)[]>([]);

  function put(next: Parts) {
    setTyped(next);
    enter(form.store, { [field.id]: valueOf(next) }, field.id);
  }

  function paste(part: Part, text: string) {
    const date = pastedDate(parts[part], text, form.locale);
    setUnreadable(!date);
    // Once the box is empty, a second paste has only one reading.
    put(date ? partsOf(date) : { ...parts, [part]: '' });
  }

  function change(part: Part, index: number, text: string) {
    if (isPaste(parts[part], text)) return paste(part, text);
    const next = { ...parts, [part]: text.replace(/\D/g, '') };
    setUnreadable(false);
    put(next);
    const grew = next[part].length > parts[part].length;
    const ended = !!next[part] && /[./-]$/.test(text);
    if (ended || (grew && next[part].length === digits[part])) inputs.current[index + 1]?.focus();
  }

  return (
    <FieldFrame
      field={field}
      error={error}
      chosen={isCalendarDate(value) ? formatMadeDate(value, form.locale) : undefined}
    >
      <View role="group" aria-label={field.label} style={styles.parts}>
        {orderIn(form.locale).map((part, index) => (
          <TextField
            key={part}
            ref={(input) => {
              inputs.current[index] = input;
              if (index === 0) form.inputs.set(field.id, input);
            }}
            label={t(`personalization.date.${part}`)}
            placeholder={t(`personalization.date.${part}Pattern`)}
            aria-invalid={!!error}
            value={parts[part]}
            onChangeText={(text) => change(part, index, text)}
            onFocus={() => {
              setInYear(part === 'year');
              form.onFocus(field.id);
            }}
            onBlur={() => {
              setInYear(false);
              form.onBlur(field.id);
            }}
            inputMode="numeric"
            autoComplete="off"
            containerStyle={{ flex: part === 'year' ? 3 : 2 }}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ parts: { flexDirection: 'row', gap: space.xs } });
