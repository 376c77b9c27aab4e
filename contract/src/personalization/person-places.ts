import type { Design, Slot } from './design';
import { type Field, maxLengthOf, optionsOf } from './fields';
import type { FieldType } from './schemas';
import { contentOf, keysOf } from './template';

/** The fields that "Shop for someone" may fill, by id. `name1`, `flower1` and `month1` are a family's first member. */
const placeTypes = {
  name: 'name',
  name1: 'name',
  petName: 'petName',
  initials: 'initials',
  text: 'text',
  birthMonth: 'birthMonth',
  birthFlower: 'birthFlower',
  month1: 'birthMonth',
  flower1: 'birthFlower',
} as const satisfies Record<string, FieldType>;

export type Place = Pick<Field, 'id' | 'type'>;

const places: Place[] = Object.entries(placeTypes).map(([id, type]) => ({ id, type }));

export const takesName = ({ type }: Place) => type === 'name' || type === 'petName' || type === 'text';

/** The places that a product has for one person. The name goes in the first, and in a text line only as a last resort. */
export function placesAmong(has: (place: Place) => boolean): Place[] {
  const found = places.filter(has);
  const first = found.find((place) => takesName(place) || place.type === 'initials');
  return found.filter((place) => place === first || !takesName(place));
}

export function personFieldsOf(fields: readonly Field[]): Field[] {
  const fieldAt = ({ id, type }: Place) => fields.find((field) => field.id === id && field.type === type);
  return placesAmong((place) => !!fieldAt(place)).flatMap((place) => fieldAt(place) ?? []);
}

/** The longest name that a product takes; null if it has no place for one. */
export function nameLimitOf(fields: readonly Field[]): number | null {
  const field = personFieldsOf(fields).find(takesName);
  if (!field) return null;
  return optionsOf(field) ? 0 : maxLengthOf(field);
}

const showsPerson = (slot: Slot) =>
  keysOf(contentOf(slot)).some((key) => Object.hasOwn(placeTypes, key.replace('#', '1')));

const keepSlots = (design: Design, keep: (slot: Slot) => boolean): Design => ({
  areas: design.areas.map((area) => ({ ...area, slots: area.slots.filter(keep) })),
});

/** The slots that the phone draws over a card's `base` picture. */
export const personPart = (design: Design) => keepSlots(design, showsPerson);

/** The slots that a card's `base` picture holds. */
export const basePart = (design: Design) => keepSlots(design, (slot) => !showsPerson(slot));
