import { type Field, isStyling } from './fields';
import { optionName } from './options';
import { parsePhotoValue } from './photo';
import type { Personalization } from './schemas';
import { isCalendarDate } from './validate';

/** What fills a design's holes: the style's preset with the shopper's values laid over it. */
export type DesignValues = Record<string, string>;

const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** A `YYYY-MM-DD` date as it is made on a product, such as 24.12.2027 for `de-DE`. */
export function formatMadeDate(date: string, locale: string): string {
  const format =
    dateFormats.get(locale) ??
    new Intl.DateTimeFormat(locale, { day: '2-digit', month: '2-digit', year: 'numeric', timeZone: 'UTC' });
  dateFormats.set(locale, format);
  return format.format(new Date(date));
}

/** A value as a cart or an order shows it. A photo has no text. */
export function displayValue(field: Pick<Field, 'type'>, value: string, locale: string): string {
  switch (field.type) {
    case 'photo':
      return '';
    case 'date':
      return isCalendarDate(value) ? formatMadeDate(value, locale) : value;
    case 'birthFlower':
    case 'birthMonth':
    case 'zodiac':
    case 'charm':
    case 'color':
    case 'material':
      return optionName(value, locale);
    default:
      return value;
  }
}

export function photoKeysOf(
  fields: readonly Pick<Field, 'id' | 'type'>[],
  values: Personalization,
): string[] {
  const keys = fields.flatMap((field) =>
    field.type === 'photo' ? (parsePhotoValue(values[field.id] ?? '')?.key ?? []) : [],
  );
  return [...new Set(keys)];
}

export interface Personalized {
  fields: readonly Field[];
  preset: DesignValues;
  values: Personalization;
  /** The site's, such as `en-GB`: it sets the order of day and month. */
  locale: string;
}

function overlay({ fields, preset, values, locale }: Personalized, keepsExample: (field: Field) => boolean) {
  const merged = new Map(Object.entries(preset));
  const given = new Map(Object.entries(values));
  for (const field of fields) {
    const value = given.get(field.id)?.normalize('NFC').trim();
    if (value && field.type !== 'date') merged.set(field.id, value);
    else if (value && isCalendarDate(value)) merged.set(field.id, formatMadeDate(value, locale));
    else if (!isStyling(field) && !keepsExample(field)) merged.set(field.id, '');
  }
  return Object.fromEntries(merged);
}

/** Exactly what is made: the preset's example never stands in for a field left empty. */
export function madeValues(personalized: Personalized): DesignValues {
  return overlay(personalized, () => false);
}

/** For a form in progress: the whole example at first, then only where a required field is still empty. */
export function previewValues(personalized: Personalized): DesignValues {
  const { fields, values } = personalized;
  const started = fields.some((field) => !isStyling(field) && values[field.id]);
  return overlay(personalized, (field) => field.required || !started);
}
