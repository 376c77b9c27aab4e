import type { Field } from '@giftshop/contract/personalization/fields';
import { isCalendarDate } from '@giftshop/contract/personalization/validate';
import { formatMadeDate } from '@giftshop/contract/personalization/values';
import { space } from '@giftshop/contract/tokens/scale';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextField, type TextFieldHandle } from '../../../components/primitives/TextField';
import { useFieldError, useForm, useValue } from './context';
import { FieldFrame } from './FieldFrame';
import { enter } from './state';

const digits = { year: 4, month: 2, day: 2 };
type Part = keyof typeof digits;
type Parts = Record<Part, string>;

function partsOf(value: string): Parts {
  const [year = '', month = '', day = ''] = value.split('-');
  return { year, month, day };
}

function valueOf({ year, month, day }: Parts): string {
  const padded = (part: string) => part && part.padStart(2, '0');
  return year || month || day ? `${year}-${padded(month)}-${padded(day)}` : '';
}

function orderIn(locale: string): Part[] {
  const written = formatMadeDate('2033-11-22', locale);
  const marks = { year: '33', month: '11', day: '22' };
  return (Object.keys(marks) as Part[]).sort((a, b) => written.indexOf(marks[a]) - written.indexOf(marks[b]));
}

/** A whole date, as it is pasted: in the site's order, or with the year first. */
function wholeDateIn(text: string, locale: string): Partial<Parts> | undefined {
  const [, ...numbers] = /^\D*(\d+)\D+(\d+)\D+(\d+)\D*$/.exec(text) ?? [];
  if (!numbers[0]) return undefined;
  const order = numbers[0].length === digits.year ? Object.keys(digits) : orderIn(locale);
  return Object.fromEntries(order.map((part, index) => [part, numbers[index]]));
}

/** Day, month and year in the site's order. For a date years back, typing beats paging through a calendar. */
export function DateField({ field }: { field: Field }) {
  const { t } = useTranslation();
  const form = useForm();
  const value = useValue(field);
  const [typed, setTyped] = useState(() => partsOf(value));
  const parts = valueOf(typed) === value ? typed : partsOf(value);
  const [inYear, setInYear] = useState(false);
  const yearIsDone = parts.year.length >= (inYear ? digits.year : 1);
  const error = useFieldError(field, yearIsDone && !!parts.month && !!parts.day);
  const inputs = useRef<(TextFieldHandle | null)[]>([]);

  function change(part: Part, index: number, text: string) {
    const whole = wholeDateIn(text, form.locale);
    const next = { ...parts, [part]: text.replace(/\D/g, ''), ...whole };
    setTyped(next);
    enter(form.store, { [field.id]: valueOf(next) }, field.id);
    if (whole) return;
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
