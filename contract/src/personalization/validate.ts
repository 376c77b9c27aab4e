import { charactersOf, hasEmoji } from './characters';
import type { FieldError, FieldErrors } from './errors';
import { type Field, maxLengthOf, memberNumberOf, optionsOf } from './fields';
import { formatPhotoValue, parsePhotoValue } from './photo';
import type { Personalization } from './schemas';

export interface Validation {
  ok: boolean;
  /** Normalized, in the order of the fields, without the empty ones. */
  values: Personalization;
  errors: FieldErrors;
}

// Joiners and tags are left to pass, since emoji and some scripts are spelt with them.
const hidden = /(?![\u200C-\u200D\u{E0020}-\u{E007F}])[\p{Cc}\p{Cf}\p{Cs}\p{Zl}\p{Zp}]/u;
const visible = /[\p{L}\p{N}\p{P}\p{S}]/u;

function normalize(field: Field, raw: string): string {
  const text = raw.normalize('NFC').replace(/\r\n?/g, '\n').trim();
  const photo = field.type === 'photo' && parsePhotoValue(text);
  if (photo) return formatPhotoValue(photo);
  return field.options?.find((option) => option.normalize('NFC').trim() === text) ?? text;
}

export function isCalendarDate(text: string): boolean {
  const time = /^[12]\d{3}-\d\d-\d\d$/.test(text) ? Date.parse(text) : NaN;
  return !Number.isNaN(time) && new Date(time).toISOString().startsWith(text);
}

function checkValue(field: Field, value: string): FieldError | null {
  if (field.type === 'photo') return parsePhotoValue(value) ? null : { code: 'invalidPhoto' };
  const options = optionsOf(field);
  if (options) return options.includes(value) ? null : { code: 'notAnOption' };
  if (field.type === 'date')
    return isCalendarDate(value)
      ? null
      : { code: 'invalidDate', shortYear: /^\d{1,3}-\d\d-\d\d$/.test(value) };

  const max = maxLengthOf(field);
  const tooLong = charactersOf(value).length > max;
  if (field.type === 'initials') {
    if (!/^(\p{L}\p{M}*)+$/u.test(value) || hasEmoji(value)) return { code: 'lettersOnly' };
    return tooLong ? { code: 'tooManyLetters', max } : null;
  }
  if (field.type === 'number' && !/^\d+$/.test(value)) return { code: 'digitsOnly' };
  if (!field.allowEmoji && hasEmoji(value)) return { code: 'noEmoji' };
  const oneLine = field.type === 'message' ? value.replaceAll('\n', ' ') : value;
  if (hidden.test(oneLine) || !(visible.test(value) || hasEmoji(value))) return { code: 'hiddenCharacter' };
  return tooLong ? { code: 'tooManyCharacters', max } : null;
}

/**
 * The rules that need no fonts, so it is light to import. `validateForMaking` adds those that do.
 * Input is never cut short or respelt: it is trimmed, composed (NFC) and then accepted or refused.
 */
export function validateFields(fields: readonly Field[], input: Personalization): Validation {
  const given = new Map(Object.entries(input));
  const entries = fields.map((field) => ({ field, value: normalize(field, given.get(field.id) ?? '') }));
  const filled = entries.filter(({ value }) => value);
  const members = new Set(filled.map(({ field }) => memberNumberOf(field)));
  members.delete(null);

  const errors: [string, FieldError][] = [];
  for (const { field, value } of entries) {
    const needed = field.required || members.has(memberNumberOf(field));
    const error = value ? checkValue(field, value) : needed && ({ code: 'required' } as const);
    if (error) errors.push([field.id, error]);
    given.delete(field.id);
  }
  for (const id of given.keys()) errors.push([id, { code: 'unknownField' }]);

  return {
    ok: errors.length === 0,
    values: Object.fromEntries(filled.map(({ field, value }) => [field.id, value])),
    errors: Object.fromEntries(errors),
  };
}
