import { charactersOf } from './characters';
import type { Design } from './design';
import { firstUnmakeable, type Fonts } from './engine/run';
import { inscribe } from './engine/text-slots';
import { type Field, maxLengthOf, optionsOf } from './fields';
import { birthFlowers, months } from './options';
import { personFieldsOf, type Place, placesAmong, takesName } from './person-places';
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

/** What a person gives to a place. Initials are as many as the example has. */
function valueFor(place: Place, person: Person, example: string | undefined, most = 3) {
  if (takesName(place)) return person.name;
  if (place.type === 'initials')
    return initialsOf(person.name, example ? charactersOf(example).length : most);
  if (place.type === 'birthMonth') return person.birthMonth;
  return birthFlowers[months.findIndex((month) => month === person.birthMonth)];
}

/** The examples on a card that the person replaces. `types` are those of the product's fields. */
export function cardValuesFor(person: Person, types: readonly string[], preset: DesignValues): DesignValues {
  return Object.fromEntries(
    placesAmong(({ id, type }) => !!preset[id] && types.includes(type)).flatMap((place) => {
      const value = valueFor(place, person, preset[place.id]);
      return value ? [[place.id, value]] : [];
    }),
  );
}

/** A product without artwork shows no name on its card, so the ids of its fields need follow no pattern. */
const firstOfEachType = (fields: readonly Field[]) =>
  ['name', 'initials', 'birthMonth', 'birthFlower'].flatMap(
    (type) => fields.find((field) => field.type === type) ?? [],
  );

/** The form, filled in to match the card. A product without artwork has no `preset`. */
export function formValuesFor(
  person: Person,
  fields: readonly Field[],
  preset?: DesignValues,
): Personalization {
  return Object.fromEntries(
    (preset ? personFieldsOf(fields) : firstOfEachType(fields)).flatMap((field) => {
      const value = valueFor(field, person, preset?.[field.id], maxLengthOf(field));
      return value && (optionsOf(field)?.includes(value) ?? true) ? [[field.id, value]] : [];
    }),
  );
}

/** Clears what a draft says of one person's birth, before another's name goes in. */
export const unknownBirth: Personalization = {
  birthMonth: '',
  birthFlower: '',
  zodiac: '',
  month1: '',
  flower1: '',
};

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
