import { repeat } from '../blanks/paint/svg';
import { fraction } from '../chance';
import { fir } from './foliage';
import { block, dot, heart, line, place, put, solid, type Art } from './pen';

// Painted scenes that stand where the shopper's photo will go.

const clothesColours = ['#9c2f36', '#2f4660', '#d09a3e', '#4d7460'];

/** A figure seen from behind, 60 high, standing on the origin. */
const person = (clothes: string, hair: string): Art => [
  solid('M-7 -24L-6 0L-1.5 0L0 -18L1.5 0L6 0L7 -24Z', '#33313c'),
  line('M-7 -43Q-12 -36 -14 -26M7 -43Q12 -36 14 -26', 4.4, clothes),
  solid('M-8 -44Q0 -50 8 -44L9.5 -21Q0 -18 -9.5 -21Z', clothes),
  solid(dot(0, -53, 6.2), hair),
];

const people = (heights: number[]): Art =>
  heights.flatMap((height, index) =>
    put(person(clothesColours[index] ?? '#9c2f36', index % 2 ? '#3b2a22' : '#8a5a33'), {
      x: (index - (heights.length - 1) / 2) * 19,
      y: 38,
      scale: height,
    }),
  );

const sky = (...bands: string[]): Art =>
  bands.map((colour, index) =>
    solid(`M-52 ${-52 + index * 15}Q0 ${-58 + index * 13} 52 ${-52 + index * 15}L52 52L-52 52Z`, colour),
  );

const hill = (top: number, colour: string) =>
  solid(`M-52 ${top}Q-24 ${top - 12} 2 ${top - 2}Q28 ${top + 6} 52 ${top - 7}L52 52L-52 52Z`, colour);

const snowyWood: Art = [
  ...sky('#8fa9c4', '#a9bed2', '#cbd3dc', '#f0dccd'),
  hill(8, '#dde6ee'),
  solid(
    repeat(8, (index) =>
      place(fir(index), { x: -49 + index * 14, y: 18, scale: 0.24 + Math.abs(index - 3.5) * 0.09 }),
    ),
    '#43665c',
  ),
  hill(21, '#fbfcfd'),
  solid(
    repeat(36, (index) => dot(fraction(index, 1) * 100 - 50, fraction(index, 2) * 66 - 50, 0.8)),
    '#ffffff',
  ),
];

const beach: Art = [
  ...sky('#e7a596', '#f0b99c', '#f6cfa4', '#fae2b6'),
  solid(dot(0, -2, 17), '#fff5d9'),
  solid(block(-52, 4, 104, 48), '#6f9fad'),
  line('M-40 10L-24 10M22 9L44 9M-48 16L-36 16M30 15L40 15', 0.9, '#d9ecec'),
  hill(27, '#ecd5ae'),
];

const meadow: Art = [
  ...sky('#9cc2d8', '#b4d1e0', '#cfe1e6', '#eeeedb'),
  solid(dot(28, -24, 9), '#fff3c9'),
  hill(4, '#a9bf94'),
  hill(20, '#7fa070'),
  solid(
    repeat(22, (index) => dot(fraction(index, 3) * 100 - 50, 26 + fraction(index, 4) * 24, 1)),
    '#fdf6e3',
  ),
];

const puppy: Art = [
  solid('M-24 52C-26 26 -16 8 0 8C16 8 26 26 24 52Z', '#cf9b5c'),
  solid('M-11 52Q-12 24 0 20Q12 24 11 52Z', '#f3dfbd'),
  line('M-14 16Q0 25 14 16', 4, '#9c2f36'),
  solid('M0 -30C16 -30 21 -18 20 -4C19 10 10 17 0 17C-10 17 -19 10 -20 -4C-21 -18 -16 -30 0 -30Z', '#dcab6c'),
  solid(
    'M13 -28C28 -28 34 -6 28 5C20 8 17 -10 13 -28ZM-13 -28C-28 -28 -34 -6 -28 5C-20 8 -17 -10 -13 -28Z',
    '#9f6a38',
  ),
  solid(dot(0, 4, 11), '#f3dfbd'),
  solid('M-3.5 7C-4 17 4 17 3.5 7Z', '#d9777c'),
  solid(dot(-8.5, -11, 2.4) + dot(8.5, -11, 2.4) + heart(0, -0.5, 4.2), '#33261f'),
  line('M-7 5Q-3 9 0 4Q3 9 7 5', 1.1, '#33261f'),
];

const backdrop = solid(block(-52, -52, 104, 104), '#b4c6d6');

export const snapshots = {
  'snapshot-snow-family': [backdrop, ...snowyWood, ...people([0.85, 0.55, 0.92])],
  'snapshot-snow-couple': [backdrop, ...snowyWood, ...people([0.85, 0.92])],
  'snapshot-snow-pet': [backdrop, ...snowyWood, ...puppy],
  'snapshot-summer-family': [backdrop, ...meadow, ...people([0.85, 0.55, 0.92])],
  'snapshot-summer-couple': [backdrop, ...beach, ...people([0.85, 0.92])],
  'snapshot-summer-pet': [backdrop, ...meadow, ...puppy],
} satisfies Record<string, Art>;
