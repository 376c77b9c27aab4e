import type { Design, Slot, SlotOf } from './design';
import { recent } from './engine/recent';
import { maxFamily } from './limits';
import { type FontName, fontNames } from './options';
import type { DesignValues } from './values';

const hole = /\{([\w|#-]+)\}/g;

export const defaultInk = '{material|color|ink}';
export const defaultFont: FontName = 'Dancing Script';

const valueOf = (values: DesignValues, key: string) => (Object.hasOwn(values, key) ? values[key] : undefined);

/** The template with its holes filled, or null if one has no value. */
export function fill(template: string | undefined, values: DesignValues): string | null {
  if (!template?.includes('{')) return template || null;
  let complete = true;
  const text = template.replace(hole, (_, keys: string) => {
    const value = keys
      .split('|')
      .map((key) => valueOf(values, key))
      .find(Boolean);
    if (!value) complete = false;
    return value ?? '';
  });
  return complete && text ? text : null;
}

const keysByTemplate = recent<readonly string[]>(500);

export const keysOf = (template = '') =>
  keysByTemplate(template, () => [...template.matchAll(hole)].flatMap(([, keys = '']) => keys.split('|')));

export function motifIdOf(template: string | undefined, values: DesignValues): string | null {
  return (
    fill(template, values)
      ?.toLowerCase()
      .replace(/[^a-z\d]+/g, '-') ?? null
  );
}

export function fontOf(slot: { font?: string }, values: DesignValues): FontName {
  const name = fill(slot.font ?? '{font}', values);
  return fontNames.find((font) => font === name) ?? defaultFont;
}

/** The templates of each member that has a name or a motif of their own. */
export function membersOf(slot: SlotOf<'family'>, values: DesignValues) {
  return Array.from({ length: maxFamily }, (_, index) => {
    const numbered = (template: string) => template.replaceAll('#}', `${index + 1}}`);
    return { text: numbered(slot.text), motif: slot.motif && numbered(slot.motif) };
  }).filter(({ text, motif }) => fill(text, values) ?? (slot.motif?.includes('#}') && fill(motif, values)));
}

/** The template that says what a slot shows. */
export const contentOf = (slot: Slot) =>
  slot.kind === 'photo' ? slot.photo : slot.kind === 'motif' ? slot.motif : slot.text;

export const slotsOf = (design: Design): Slot[] => design.areas.flatMap((area) => area.slots);

/** A photo slot's example shows until its field has a value, or is known to stay empty. */
export const exampleOf = (slot: SlotOf<'photo'>, values: DesignValues) =>
  keysOf(slot.photo).some((key) => Object.hasOwn(values, key)) ? undefined : slot.example;

/** The mask of the slot that shows this photo field. */
export function photoSlotOf(design: Design, fieldId: string): SlotOf<'photo'> | undefined {
  return slotsOf(design)
    .filter((slot) => slot.kind === 'photo')
    .find((slot) => keysOf(slot.photo).includes(fieldId));
}
