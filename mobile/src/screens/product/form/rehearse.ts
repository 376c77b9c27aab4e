import { letterBox } from '@giftshop/contract/personalization/engine/lettering';
import type { Fonts, Typeface } from '@giftshop/contract/personalization/engine/run';
import { nextTurn, useOpenTypefaces } from '../../../store/typefaces';

/** A font reads a letter's outline and kerning when it first meets it, which should not be at a keystroke. */
const alphabet = [
  'abcdefghijklm',
  'nopqrstuvwxyz',
  'AaBeCiDoEnFrGuHlIsJaKeLiMa',
  'NoOlPeQuRySaThUmViWiXaYvZo',
];

const box = { x: 0, y: 0, width: 400, height: 100, size: 60, shape: 'rect' } as const;

const rehearsed = new Set<Typeface>();

async function rehearse(typeface: Typeface): Promise<void> {
  if (rehearsed.has(typeface)) return;
  rehearsed.add(typeface);
  for (const letters of alphabet) {
    await nextTurn();
    // Writing the outlines gets that code compiled too.
    void letterBox({ typeface, emoji: undefined, tracking: 0 }, letters, box, box).d;
  }
}

/** Readies every font for typing as it opens, until the function that this returns is called. */
export function rehearseTypefaces(): () => void {
  const rehearseAll = (fonts: Fonts) => Object.values(fonts).forEach((typeface) => void rehearse(typeface));
  rehearseAll(useOpenTypefaces.getState());
  return useOpenTypefaces.subscribe(rehearseAll);
}
