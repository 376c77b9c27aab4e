import { repeat } from '../blanks/paint/svg';
import { fraction } from '../chance';
import { dot, leaf, line, petal, place, radial, solid, twinkle, type Art } from './pen';

/** Muted colours for pale products; engraving, foil and dark products take the one ink. */
export interface Palette {
  deep: string;
  green: string;
  berry: string;
  rose: string;
  gold: string;
  blue: string;
  rust: string;
}
export const oneInk: Palette = {
  deep: 'ink',
  green: 'ink',
  berry: 'ink',
  rose: 'ink',
  gold: 'ink',
  blue: 'ink',
  rust: 'ink',
};
export const muted: Palette = {
  deep: '#35594a',
  green: '#7f9c7c',
  berry: '#ab2b35',
  rose: '#d2858c',
  gold: '#c9993f',
  blue: '#6b7fb0',
  rust: '#a9623a',
};

export type Drawing = (palette: Palette) => Art;

/** A fir 100 high, standing on the origin, with ragged, upswept boughs. */
export function fir(seed: number): string {
  const tiers = 10;
  const side = (direction: number) =>
    Array.from({ length: tiers }, (_, tier) => {
      const y = -90 + tier * 8.8 + fraction(seed, tier, direction) * 2.5;
      const reach = (4.5 + tier * 2.5) * (0.88 + fraction(seed, direction, tier, 1) * 0.24) * direction;
      return [
        `${reach * 0.55} ${y - 2.6}`,
        `${reach} ${y - 0.6}`,
        `${reach * 0.68} ${y + 0.6}`,
        `${reach * 0.74} ${y + 2.8}`,
        `${reach * 0.32} ${y + 1}`,
      ];
    }).flat();
  const outline = ['0 -100', ...side(1), '1.8 -9', '2.2 0', '-2.2 0', '-1.8 -9', ...side(-1).reverse()];
  return place(`M${outline.join('L')}Z`, {});
}

/** A needled twig that grows upwards from the origin, to be stroked. */
export const firTwig = (length: number) =>
  `M0 0L0 ${-length}` +
  repeat(Math.floor(length / 2.2), (row) => place('M-3.2 -4.2L0 0L3.2 -4.2', { y: -2 - row * 2.2 }));

/** A leafy stem about 60 long that curves up and to the right from the origin. */
export function sprig(colour: string, blade = leaf(15, 6.5)): Art {
  const leaves = repeat(6, (pair) => {
    const along = (pair + 1) / 6.6;
    const pose = { x: 12 * along * along, y: -50 * along, scale: 1.05 - along * 0.3 };
    return (
      place(blade, { ...pose, turn: along * 24 - 42 }) + place(blade, { ...pose, turn: along * 24 + 44 })
    );
  });
  return [
    line('M0 0Q0 -25 12 -50', 1.1, colour),
    solid(leaves + place(blade, { x: 11.5, y: -49, turn: 25, scale: 0.8 }), colour),
  ];
}

/** Grows upwards from the origin; the vein is a hole. */
export const hollyLeafPath =
  'M0 0Q-3 -7 -11 -8Q-7 -15 -15 -20Q-8 -24 -12 -33Q-3 -33 0 -46Q3 -33 12 -33Q8 -24 15 -20Q7 -15 11 -8Q3 -7 0 0Z' +
  'M0 -5Q-1.8 -20 0 -36Q1.8 -20 0 -5Z';

export const berries = (radius: number) =>
  dot(-radius * 1.1, radius * 0.6, radius) +
  dot(radius * 1.1, radius * 0.6, radius) +
  dot(0, -radius * 1.3, radius);

export const blossom = (radius: number, petals = 6) =>
  radial(petals, place(petal(radius * 0.78, (radius * 2.7) / petals), { y: -radius * 0.22 }));

export const bowPath =
  'M-2 -1C-9 -13 -21 -13 -20 -3C-19 5 -9 4 -2 -1ZM2 -1C9 -13 21 -13 20 -3C19 5 9 4 2 -1Z' +
  'M-1 1Q-5 11 -13 16M1 1Q5 11 13 16';

/** Stars in the upper corners, around an emblem. */
export const starrySky = (colour: string) =>
  solid(
    twinkle(-42, -30, 6.5) +
      twinkle(43, -36, 5) +
      twinkle(-31, -45, 3.5) +
      dot(-47, -13, 1.1) +
      dot(47, -21, 1.1) +
      dot(33, -47, 1),
    colour,
  );
