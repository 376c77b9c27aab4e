import type { colors, materials } from './options';

/** A flat colour, or bands of colour at equal steps across the artwork. */
export type Ink = string | readonly string[];

type Tones = readonly [dark: string, mid: string, light: string];

const gold: Tones = ['#a87a26', '#d4ab52', '#f5e1a0'];
const silver: Tones = ['#868d98', '#bcc2cb', '#f1f3f6'];
const roseGold: Tones = ['#b06f62', '#d99c8b', '#f6d3c5'];
const copper: Tones = ['#8a4522', '#bf6f3c', '#eaa878'];
const red: Tones = ['#7d1220', '#b42033', '#ea6a72'];

const foil = ([dark, mid, light]: Tones) => [mid, light, mid, dark, mid, light, mid];
const thread = ([dark, mid, light]: Tones) =>
  Array.from({ length: 96 }, (_, band) => (band % 2 ? dark : band % 8 ? mid : light));
// Steps of the golden ratio never repeat, which scatters the glints.
const glitter = ([dark, mid, light]: Tones) =>
  Array.from({ length: 72 }, (_, band) => {
    const glint = (band * band * 0.618034) % 1;
    return glint > 0.86 ? '#fffdf4' : glint > 0.6 ? light : glint > 0.3 ? mid : dark;
  });

const inks = new Map<string, Ink>(
  Object.entries({
    Red: '#b3202f',
    Burgundy: '#6f1a2b',
    Pink: '#dc7f98',
    Orange: '#d9772b',
    Green: '#1f5a3c',
    Sage: '#7f9b7a',
    Navy: '#1e2f55',
    'Sky blue': '#5f9fcf',
    Purple: '#67478f',
    Black: '#242122',
    Ivory: '#f5ecd7',
    White: '#ffffff',
    'Gold foil': foil(gold),
    'Silver foil': foil(silver),
    'Rose gold foil': foil(roseGold),
    'Copper foil': foil(copper),
    'Gold glitter': glitter(gold),
    'Silver glitter': glitter(silver),
    'Red glitter': glitter(red),
    'Gold thread': thread(gold),
    'Silver thread': thread(silver),
    'Red thread': thread(red),
    // Shops often list their metals by these plain names.
    Gold: foil(gold),
    Silver: foil(silver),
    'Rose gold': foil(roseGold),
  } satisfies Record<(typeof colors | typeof materials)[number] | 'Gold' | 'Silver' | 'Rose gold', Ink>).map(
    ([name, ink]) => [name.toLowerCase(), ink],
  ),
);

export const plainInk = '#242122';

/** The ink for `#rrggbb`, a colour or a material; null for a name that only the shop knows. */
export function inkOf(value: string): Ink | null {
  return /^#[\da-f]{6}$/i.test(value) ? value : (inks.get(value.toLowerCase()) ?? null);
}
