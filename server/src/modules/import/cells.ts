import type { Field } from '@giftshop/contract/personalization/fields';
import { artworkSchema, fieldTypes } from '@giftshop/contract/personalization/schemas';
import { setupChangeSchema } from '@giftshop/contract/personalization/staff-schemas';
import { productLimits } from '@giftshop/contract/products/limits';
import { tidyLine } from '@giftshop/contract/products/text';
import { z } from 'zod';
import { keyOf } from './columns';
import { CellError, quoted } from './findings';

/** A blank cell reads as `blank`. */
export const or =
  <Value, Blank>(parse: (text: string) => Value, blank: Blank) =>
  (text: string) =>
    text ? parse(text) : blank;

/** A blank cell says nothing, like a column that the file lacks. */
export const optional = <Value>(parse: (text: string) => Value) => or(parse, undefined);

/** Null is a value, unlike for `??`. */
export const given = <Value>(value: Value | undefined, stored: Value) =>
  value === undefined ? stored : value;

export function line(text: string): string {
  if (text.length > productLimits.line)
    throw new CellError(`It is over ${productLimits.line} characters long.`);
  return tidyLine(text);
}

/** Reads one of several names, whatever its case and punctuation. The message lists the first `listed`. */
export function choice<Value>(names: (readonly [string, Value])[], listed = names.length) {
  const values = new Map(names.map(([name, value]) => [keyOf(name), value]));
  const known = names.slice(0, listed).map(([name]) => name);
  return (text: string): Value => {
    const value = values.get(keyOf(text));
    if (value === undefined) throw new CellError(`${quoted(text)} is not one of: ${known.join(', ')}.`);
    return value;
  };
}

export const oneOf = <Name extends string>(names: readonly Name[]) =>
  choice(names.map((name) => [name, name]));

export const listOf =
  <Value>(parse: (text: string) => Value, separator: string | RegExp = /[,;\n]/) =>
  (text: string): Value[] => {
    const items = text.split(separator).filter((item) => tidyLine(item));
    if (items.length > productLimits.tags) throw new CellError(`It lists over ${productLimits.tags} values.`);
    return [...new Set(items.map(parse))];
  };

const truths = [
  ['TRUE', 'FALSE'],
  ['yes', 'no'],
  ['y', 'n'],
  ['1', '0'],
  ['wahr', 'falsch'],
  ['ja', 'nein'],
  ['vrai', 'faux'],
] as const;
const switchOf = (...pairs: (readonly [string, string])[]) =>
  choice<boolean>(
    pairs.flatMap(([on, off]) => [
      [on, true],
      [off, false],
    ]),
    2,
  );

export const truth = switchOf(...truths);
export const sellsWithoutStock = switchOf(['continue', 'deny'], ...truths);
export const isActiveStatus = choice([
  ['active', true],
  ['draft', false],
  ['archived', false],
  ['unlisted', false],
]);

const isoTime = z.regexes.datetime({ offset: true });

export function instant(text: string): Date {
  const iso = text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
  if (!isoTime.test(iso) || !iso.startsWith('2'))
    throw new CellError(`${quoted(text)} is not a time such as 2027-11-10T15:00:00Z.`);
  return new Date(iso);
}

function json<Value>(schema: z.ZodType<Value>, text: string): Value {
  let data: unknown;
  try {
    data = JSON.parse(text, (key, value: unknown) => {
      if (/[\0\p{Cs}]/u.test(typeof value === 'string' ? key + value : key))
        throw new Error('a character cannot be stored');
      return value;
    });
  } catch (error) {
    throw new CellError(`It is not valid JSON: ${(error as Error).message}.`);
  }
  const { data: value, error } = schema.safeParse(data);
  if (error) throw new CellError(`${error.issues[0]?.path.join('.')}: ${error.issues[0]?.message}.`);
  return value;
}

export const artwork = (text: string) => json(artworkSchema, text);

const fieldDefaults = { required: true, maxLength: null, options: null, allowEmoji: false };
const fieldType = oneOf(fieldTypes);

/** A JSON list, in which only `type` and `label` are needed. */
export function fields(text: string): Field[] {
  const given = json(z.array(z.looseObject({ type: z.string() })), text);
  const whole = given.map((field) => {
    const type = fieldType(field.type);
    return { id: type, ...fieldDefaults, ...field, type };
  });
  return json(setupChangeSchema.shape.fields, JSON.stringify(whole));
}
