import type { Motif } from '@giftshop/contract/personalization/design';
import {
  birthFlowers,
  birthstones,
  charms,
  months,
  zodiacSigns,
} from '@giftshop/contract/personalization/options';
import { motifIdOf } from '@giftshop/contract/personalization/template';
import { flowers } from './flowers';
import { charm, zodiacSign } from './icons';
import { inColour, inLine } from './plant-motifs';
import { stone } from './stones';

const drawings = new Map<string | null, () => Motif>();

function add(family: string, names: readonly (string | undefined)[], draw: () => Motif): void {
  let motif: Motif | undefined;
  for (const name of names) drawings.set(motifIdOf(`${family}-${name}`, {}), () => (motif ??= draw()));
}

// A flower or a stone answers to its month as well as to its name.
birthFlowers.forEach((name, month) => {
  add('flower', [name, months[month]], () => inColour(flowers[name]()));
  add('flower-line', [name, months[month]], () => inLine(flowers[name]()));
});
birthstones.forEach((name, month) => add('stone', [name, months[month]], () => stone(name)));
for (const name of zodiacSigns) add('zodiac', [name], () => zodiacSign(name));
for (const name of charms) add('charm', [name], () => charm(name));

/** The art of the standard options, which every shop has, such as `flower-rose` or `stone-may`. */
export const optionMotif = (id: string): Motif | undefined => drawings.get(id)?.();
