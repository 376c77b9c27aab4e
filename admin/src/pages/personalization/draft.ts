import type { Design, PrintArea, Slot } from '@giftshop/contract/personalization/design';
import { type Field, fieldOf, isStyling, optionsOf } from '@giftshop/contract/personalization/fields';
import { plainInk } from '@giftshop/contract/personalization/inks';
import { canvasSize } from '@giftshop/contract/personalization/limits';
import { plainDesign } from '@giftshop/contract/personalization/plain-design';
import type { FieldType } from '@giftshop/contract/personalization/schemas';
import type { DraftArtwork } from '@giftshop/contract/personalization/staff-schemas';
import {
  contentOf,
  defaultFont,
  keysOf,
  membersOf,
  slotsOf,
} from '@giftshop/contract/personalization/template';
import { labelOf } from '../../services/labels';

/** A print area, or one of its slots. */
export interface Selection {
  area: number;
  slot: number | null;
}

export const slotNames: Record<Slot['kind'], string> = {
  text: 'Text',
  arc: 'Text on an arc',
  monogram: 'Monogram',
  motif: 'Motif',
  photo: 'Photo',
  family: 'Family',
};

const examples: Partial<Record<FieldType, string>> = {
  initials: 'AMB',
  name: 'Olivia',
  text: 'With love',
  date: '12.12.2020',
  number: '7',
  petName: 'Biscuit',
  message: 'Wishing you a very merry Christmas',
};

export const replaceAt = <Item>(items: readonly Item[], index: number, item: Item) =>
  items.map((old, at) => (at === index ? item : old));

export const removeAt = <Item>(items: readonly Item[], index: number) =>
  items.filter((_, at) => at !== index);

export const moveUp = <Item>(items: readonly Item[], index: number) => [
  ...items.slice(0, index - 1),
  ...items.slice(index - 1, index + 1).reverse(),
  ...items.slice(index + 1),
];

export function newField(type: FieldType, fields: readonly Field[]): Field {
  let id: string = type;
  for (let count = 2; fields.some((field) => field.id === id); count++) id = `${type}${count}`;
  const maxLength =
    type === 'message' ? 120 : ['name', 'petName', 'text', 'number'].includes(type) ? 20 : null;
  const field = fieldOf(type, { id, label: labelOf(type), maxLength });
  return { ...field, required: !isStyling(field), options: optionsOf(field)?.slice() ?? null };
}

/** The preset with an example for each field that lacks one. */
export function withExamples(
  preset: DraftArtwork['preset'],
  fields: readonly Field[],
): DraftArtwork['preset'] {
  const defaults = fields.flatMap((field) => {
    const example = optionsOf(field)?.[0] ?? examples[field.type];
    return example ? [[field.id, example] as const] : [];
  });
  return { ...Object.fromEntries(defaults), ...preset };
}

export function newArea(): PrintArea {
  const centre = canvasSize / 2;
  return {
    x: centre,
    y: centre,
    width: 400,
    height: 400,
    rotation: 0,
    shape: 'rect',
    widthMm: 80,
    slots: [],
  };
}

/** A start for a style that has just been given its blank: each field on a row in the middle. */
export function newArtwork(blank: string, fields: readonly Field[]): DraftArtwork {
  const area = newArea();
  const slots = plainDesign(fields).areas.flatMap((plain) => {
    const shrink = (length: number) => Math.round((length * area.width) / plain.width);
    return plain.slots.flatMap((slot): Slot[] => {
      if (slot.kind === 'arc') return [];
      const box = { y: shrink(slot.y), width: shrink(slot.width), height: shrink(slot.height) };
      if (slot.kind !== 'text') return [{ ...slot, ...box }];
      return [
        {
          ...slot,
          ...box,
          size: box.height,
          lines: 3,
          minSizeMm: undefined,
          font: slot.font?.startsWith('{') ? slot.font : undefined,
        },
      ];
    });
  });
  return {
    blank,
    design: { areas: [{ ...area, slots }] },
    preset: withExamples({ ink: plainInk, font: defaultFont }, fields),
  };
}

export function newSlot(kind: Slot['kind'], area: PrintArea, fields: readonly Field[]): Slot {
  const holeFor = (...types: FieldType[]) => {
    const field = fields.find(({ type }) => types.includes(type));
    return field && `{${field.id}}`;
  };
  const side = Math.round(Math.min(area.width, area.height) * 0.6);
  const square = { x: 0, y: 0, width: side, height: side };
  const size = Math.round(side * 0.3);
  const wide = { x: 0, y: 0, width: Math.round(area.width * 0.8), size };
  const text = holeFor('name', 'petName', 'text', 'message', 'date', 'number') ?? 'Merry Christmas';
  switch (kind) {
    case 'text':
      return { kind, ...wide, height: Math.round(size * 1.4), text };
    case 'arc':
      return {
        kind,
        x: 0,
        y: 0,
        radius: Math.round(side * 0.6),
        sweep: 140,
        side: 'top',
        size: Math.round(size / 2),
        text,
      };
    case 'monogram':
      return { kind, ...square, size: side, text: holeFor('initials') ?? 'AMB' };
    case 'motif':
      return { kind, ...square, motif: 'charm-heart' };
    case 'photo':
      return { kind, ...square, mask: 'rounded', photo: holeFor('photo') ?? '{photo}' };
    case 'family':
      return { kind, ...wide, height: side, arrangement: 'grid', text: '{name#}', motif: 'flower-{flower#}' };
  }
}

/** Fields that shoppers would fill in and the workshop file would not show. */
export function fieldsWithoutSlot(design: Design, fields: readonly Field[]): Field[] {
  const everyValue = Object.fromEntries(fields.map(({ id }) => [id, id]));
  const shown = slotsOf(design)
    .flatMap((slot) =>
      slot.kind === 'family'
        ? membersOf(slot, everyValue).flatMap(({ text, motif }) => [text, motif])
        : contentOf(slot),
    )
    .flatMap(keysOf);
  return fields.filter((field) => !isStyling(field) && !shown.includes(field.id));
}
