import { standardOptions } from './options';
import type { FieldType, PersonalizationField } from './schemas';

/** A field without its product, as an order or the console's editor holds it. */
export type Field = Omit<PersonalizationField, 'productId'>;

/** A required field without limits, named after its type. */
export const fieldOf = (type: FieldType, more: Partial<Field> = {}): Field => ({
  id: type,
  type,
  label: type,
  required: true,
  maxLength: null,
  options: null,
  allowEmoji: false,
  ...more,
});

const longestText = 500;
const mostInitials = 3;

const typed = new Set<FieldType>(['initials', 'name', 'text', 'petName', 'message', 'number']);
const styling = new Set<FieldType>(['color', 'material', 'font']);
const familyTypes = new Set<FieldType>(['name', 'petName', 'birthFlower', 'birthMonth']);

/** The shopper types this field's value, and it is made letter for letter. */
export const isTyped = (field: Field) => typed.has(field.type);

/** This field changes how the others look. */
export const isStyling = (field: Field) => styling.has(field.type);

export function optionsOf(field: Field): readonly string[] | null {
  return field.options ?? standardOptions[field.type] ?? null;
}

export function maxLengthOf(field: Field): number {
  return Math.min(field.maxLength ?? Infinity, field.type === 'initials' ? mostInitials : longestText);
}

/** Fields such as `name3` and `flower3` describe the third member of a family. */
export function memberNumberOf(field: Field): number | null {
  const digit = familyTypes.has(field.type) && /\D([1-8])$/.exec(field.id)?.[1];
  return digit ? Number(digit) : null;
}

/** Each member's fields, in order; none unless there are several members. */
export function familyOf(fields: readonly Field[]): Field[][] {
  const numbers = [...new Set(fields.flatMap((field) => memberNumberOf(field) ?? []))].sort();
  return numbers.length < 2
    ? []
    : numbers.map((number) => fields.filter((field) => memberNumberOf(field) === number));
}

export const isFamilySet = (fields: readonly Field[]) =>
  fields.some((field) => (memberNumberOf(field) ?? 0) > 1);
