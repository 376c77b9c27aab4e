import type { PrintArea, SlotOf } from '../design';
import { fill, fontOf, keysOf, membersOf } from '../template';
import type { DesignValues } from '../values';
import { placeMembers } from './family';
import { letterArc, letterBox, type Lettering, letterMonogram } from './lettering';
import { recent } from './recent';
import type { Fonts, Pen } from './run';

export type TextSlot = SlotOf<'text' | 'arc' | 'monogram' | 'family'>;

export interface Inscription {
  lettering: Lettering;
  pen: Pen;
  /** The values that it shows. */
  keys: readonly string[];
  /** False if it had to shrink below what the workshop can make. */
  fits: boolean;
}

const defaultMinSizeMm = 2;

// Cards in a list repeat a few designs with one name, and a keystroke changes one slot of several.
const letterings = recent<Lettering>(300);

/** Lays out a slot's text: one inscription, or one for each member of a family. None until its font is loaded. */
export function inscribe(slot: TextSlot, area: PrintArea, values: DesignValues, fonts: Fonts): Inscription[] {
  const typeface = fonts[fontOf(slot, values)];
  if (!typeface) return [];
  const pen: Pen = { typeface, emoji: fonts['Noto Emoji'], tracking: slot.tracking ?? 0 };
  const unitsPerMm = area.width / area.widthMm;
  const minSize = slot.minSizeMm
    ? slot.minSizeMm * unitsPerMm
    : Math.min(defaultMinSizeMm * unitsPerMm, slot.size / 2);

  function letter<Place>(
    layOut: (pen: Pen, text: string, place: Place, frame: PrintArea) => Lettering,
    text: string,
    place: Place,
  ) {
    const key = JSON.stringify([
      text,
      place,
      pen.typeface.name,
      pen.tracking,
      !pen.emoji,
      area.width,
      area.height,
      area.shape,
    ]);
    return letterings(key, () => layOut(pen, text, place, area));
  }

  if (slot.kind !== 'family') {
    const text = fill(slot.text, values);
    if (!text) return [];
    const lettering =
      slot.kind === 'arc'
        ? letter(letterArc, text, slot)
        : letter(slot.kind === 'text' ? letterBox : letterMonogram, text, slot);
    return [{ lettering, pen, keys: keysOf(slot.text), fits: lettering.size >= minSize }];
  }

  const members = membersOf(slot, values);
  const names = placeMembers(slot, members.length).flatMap((place, index) => {
    const template = members[index]?.text;
    const text = fill(template, values);
    return text
      ? { text, box: place.text, keys: keysOf(template), size: letter(letterBox, text, place.text).size }
      : [];
  });
  // Names share one size, but one long name may not make the others tiny.
  const sizes = names.map(({ size }) => size);
  const shared = Math.max(Math.min(...sizes), Math.max(...sizes) * 0.7, minSize);
  return names.map(({ text, box, keys, size }) => ({
    lettering: letter(letterBox, text, { ...box, size: Math.min(shared, box.size) }),
    pen,
    keys,
    fits: size >= minSize,
  }));
}
