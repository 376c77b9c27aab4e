import type { Design } from '../design';
import type { FieldError } from '../errors';
import { isTyped, optionsOf } from '../fields';
import { fontNames } from '../options';
import { chosenFont, keysOf } from '../template';
import { validateFields, type Validation } from '../validate';
import { madeValues, type Personalized } from '../values';
import { firstUnmakeable, type Fonts } from './run';
import { inscribe, type TextSlot } from './text-slots';

/**
 * All the rules: those of the fields, then that the font has every character and the text fits.
 * Only the fonts given are checked and suggested; the server gives them all.
 */
export function validateForMaking(personalized: Personalized, design: Design, fonts: Fonts): Validation {
  const { fields } = personalized;
  const { values, errors } = validateFields(fields, personalized.values);
  const found = new Map<string, FieldError>(Object.entries(errors));
  const accepted = Object.fromEntries(Object.entries(values).filter(([id]) => !found.has(id)));
  const made = madeValues({ ...personalized, values: accepted });

  function fontThatCan(slot: TextSlot, text: string): string | null {
    const keys = keysOf(slot.font ?? chosenFont);
    const offered = fields.flatMap((field) => (keys.includes(field.id) && optionsOf(field)) || []);
    const able = fontNames.find((name) => {
      const typeface = fonts[name];
      return (
        offered.includes(name) && typeface && !firstUnmakeable({ typeface, emoji: fonts['Noto Emoji'] }, text)
      );
    });
    return able ?? null;
  }

  for (const area of design.areas) {
    for (const slot of area.slots) {
      if (slot.kind === 'motif' || slot.kind === 'photo') continue;
      if (slot.kind !== 'family' && !keysOf(slot.text).some((key) => key in accepted)) continue;
      for (const { pen, keys, fits } of inscribe(slot, area, made, fonts)) {
        for (const field of fields.filter((field) => isTyped(field) && keys.includes(field.id))) {
          const text = accepted[field.id];
          if (!text || found.has(field.id)) continue;
          const character = firstUnmakeable(pen, text);
          if (character)
            found.set(field.id, { code: 'unmakeable', character, fontThatCan: fontThatCan(slot, text) });
          else if (!fits) found.set(field.id, { code: 'doesNotFit' });
        }
      }
    }
  }

  const order = (id: string) => fields.findIndex((field) => field.id === id);
  return {
    ok: found.size === 0,
    values,
    errors: Object.fromEntries([...found].sort(([a], [b]) => order(a) - order(b))),
  };
}
