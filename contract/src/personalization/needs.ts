import { hasEmoji } from './characters';
import type { Design } from './design';
import type { TypefaceName } from './options';
import { exampleOf, fill, fontOf, membersOf, motifIdOf, slotsOf } from './template';
import type { DesignValues } from './values';

export interface Needs {
  fonts: TypefaceName[];
  motifIds: string[];
}

/** What must be loaded to draw a design in full. */
export function needsOf(design: Design, values: DesignValues): Needs {
  const fonts = new Set<TypefaceName>();
  const motifs: (string | undefined)[] = [];
  for (const slot of slotsOf(design)) {
    if (slot.kind === 'motif') motifs.push(slot.motif);
    else if (slot.kind === 'photo') motifs.push(exampleOf(slot, values));
    else {
      for (const part of slot.kind === 'family'
        ? membersOf(slot, values)
        : [{ text: slot.text, motif: undefined }]) {
        const text = fill(part.text, values);
        if (text) fonts.add(fontOf(slot, values));
        if (text && hasEmoji(text)) fonts.add('Noto Emoji');
        motifs.push(part.motif);
      }
    }
  }
  return {
    fonts: [...fonts],
    motifIds: [...new Set(motifs.flatMap((motif) => motifIdOf(motif, values) ?? []))],
  };
}
