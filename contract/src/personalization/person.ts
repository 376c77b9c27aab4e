import { charactersOf } from './characters';
import type { Design } from './design';
import { firstUnmakeable, type Fonts } from './engine/run';
import { inscribe } from './engine/text-slots';
import { type Field, maxLengthOf, optionsOf } from './fields';
import { birthFlowers, months } from './options';
import type { Personalization } from './schemas';
import type { DesignValues } from './values';

/** Someone whom the shopper is buying for. */
export interface Person {
  name: string;
  /** One of `months`. */
  birthMonth: string | null;
}

function initialsOf(name: string, most: number): string {
  const firsts = name
    .split(/[\s-]+/)
    .flatMap((word) => charactersOf(word).find((sign) => /\p{L}/u.test(sign)) ?? []);
  return firsts.slice(0, most).join('');
}

/** What a person gives to a field of this type. Initials are as many as the example has. */
function valueFor(type: string, person: Person, example: string | undefined, most = 3) {
  if (type === 'name') return person.name;
  if (type === 'initials') return initialsOf(person.name, example ? charactersOf(example).length : most);
  if (type === 'birthMonth') return person.birthMonth;
  if (type === 'birthFlower') return birthFlowers[months.findIndex((month) => month === person.birthMonth)];
}

/** The examples on a card that the person replaces. `types` are those of the product's fields. */
export function cardValuesFor(person: Person, types: readonly string[], preset: DesignValues): DesignValues {
  return Object.fromEntries(
    types.flatMap((type) => {
      const value = preset[type] && valueFor(type, person, preset[type]);
      return value ? [[type, value]] : [];
    }),
  );
}

/** The form, filled in to match the card. A product without artwork has no `preset`. */
export function formValuesFor(
  person: Person,
  fields: readonly Field[],
  preset?: DesignValues,
): Personalization {
  const isTheirs = (field: Field) =>
    preset ? field.id === field.type : field === fields.find(({ type }) => type === field.type);
  return Object.fromEntries(
    fields.filter(isTheirs).flatMap((field) => {
      const value = valueFor(field.type, person, preset?.[field.id], maxLengthOf(field));
      return value && (optionsOf(field)?.includes(value) ?? true) ? [[field.id, value]] : [];
    }),
  );
}

/** Whether every text of the design has its characters in its font, and fits. */
export function canLetter(design: Design, values: DesignValues, fonts: Fonts): boolean {
  return design.areas.every((area) =>
    area.slots.every(
      (slot) =>
        slot.kind === 'motif' ||
        slot.kind === 'photo' ||
        inscribe(slot, area, values, fonts).every(
          ({ fits, pen, keys }) => fits && !keys.some((key) => firstUnmakeable(pen, values[key] ?? '')),
        ),
    ),
  );
}
