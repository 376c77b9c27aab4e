import type { Design, Slot, SlotOf } from './design';
import { recent } from './engine/recent';
import { maxFamily } from './limits';
import { type FontName, fontNames } from './options';
import type { DesignValues } from './values';

const hole = /\{([\w|#-]+)\}/g;

export const defaultInk = '{material|color|ink}';
export const chosenFont = '{font}';
export const defaultFont: FontName = 'Dancing Script';

const valueOf = (values: DesignValues, key: string) => (Object.hasOwn(values, key) ? values[key] : undefined);

const parsed = recent<{ parts: (string | string[])[]; keys: readonly string[] }>(500);

/** Fixed text, and between it the keys of each hole. */
const parse = (template: string) =>
  parsed(template, () => {
    const parts = template.split(hole).map((part, index) => (index % 2 ? part.split('|') : part));
    return { parts, keys: parts.filter((part) => typeof part !== 'string').flat() };
  });

export const keysOf = (template = '') => parse(template).keys;

/** The template with its holes filled, or null if one has no value. */
export function fill(template = '', values: DesignValues): string | null {
  let text = '';
  for (const part of parse(template).parts) {
    if (typeof part === 'string') text += part;
    else {
      const key = part.find((key) => valueOf(values, key));
      if (key === undefined) return null;
      text += values[key];
    }
  }
  return text || null;
}

export function motifIdOf(template: string | undefined, values: DesignValues): string | null {
  return (
    fill(template, values)
      ?.toLowerCase()
      .replace(/[^a-z\d]+/g, '-') ?? null
  );
}

export function fontOf(slot: { font?: string }, values: DesignValues): FontName {
  const name = fill(slot.font ?? chosenFont, values);
  return fontNames.find((font) => font === name) ?? defaultFont;
}

const numberings = recent<readonly string[]>(100);

/** A family's template for each of its members. */
const numbered = (template = '') =>
  numberings(template, () =>
    Array.from({ length: maxFamily }, (_, index) => template.replaceAll('#}', `${index + 1}}`)),
  );

/** The templates of each member that has a name or a motif of their own. */
export function membersOf(slot: SlotOf<'family'>, values: DesignValues) {
  const motifs = numbered(slot.motif);
  const ownMotifs = motifs[0] !== motifs[1];
  return numbered(slot.text)
    .map((text, index) => ({ text, motif: motifs[index] }))
    .filter(({ text, motif }) => fill(text, values) ?? (ownMotifs && fill(motif, values)));
}

/** Every key whose value can change how a slot looks. */
export function keysReadBy(slot: Slot): string[] {
  const own = Object.values(slot).filter((property) => typeof property === 'string');
  const members = slot.kind === 'family' ? own.flatMap(numbered) : [];
  return [...new Set([...own, ...members, defaultInk, chosenFont].flatMap(keysOf))];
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
