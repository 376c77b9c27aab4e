import { repeat } from '../blanks/paint/svg';
import { berries, bowPath, fir, firTwig, hollyLeafPath, starrySky, type Drawing } from './foliage';
import {
  block,
  cutOut,
  dot,
  heart,
  leaf,
  line,
  mirrored,
  petal,
  place,
  put,
  radial,
  solid,
  star,
  twinkle,
} from './pen';

const house = (x: number, width: number, height: number) =>
  `M${x} 36L${x} ${36 - height}L${x + width / 2} ${36 - height - width * 0.7}L${x + width} ${36 - height}L${x + width} 36Z` +
  dot(x + width / 2, 36 - height - width * 0.18, 1.8) +
  repeat(Math.floor(height / 10), (floor) =>
    repeat(2, (side) => block(x + width / 2 - 5.5 + side * 7, 39 - height + floor * 9.5, 4, 5.5)),
  );

const bellPath =
  'M0 0C12 0 14 10 15 22C16 32 20 35 23 40Q0 46 -23 40C-20 35 -16 32 -15 22C-14 10 -12 0 0 0Z' +
  'M-17 33Q0 37 17 33L18 35Q0 39.5 -18 35ZM-5 45Q0 54 5 45Z';

const mittenPath =
  'M-13 0L13 0L15 10C24 4 30 14 22 22L16 28C17 52 -17 52 -17 28Z' +
  block(-14, -13, 28, 11) +
  star(-1, 24, 10, 8, 0.5) +
  repeat(5, (index) => dot(-9 + index * 4.5, 6, 1.1));

export const winter = {
  snowflake: ({ blue }) => [
    line(
      radial(6, 'M0 -9L0 -48M-11 -33L0 -23L11 -33M-8 -41L0 -33L8 -41M-4 -46L0 -42L4 -46') +
        radial(6, 'M0 -8L5 -16L0 -25L-5 -16Z', 30),
      2.2,
      blue,
    ),
    solid(radial(6, dot(0, -31, 1.8), 30) + dot(0, 0, 3), blue),
  ],
  'nordic-star': ({ berry }) => [
    solid(radial(4, mirrored('M1.5 -4L1.5 -30L18 -47L18 -20.5Z')), berry),
    solid(radial(4, 'M0 -50L6 -43L0 -36L-6 -43Z') + radial(4, heart(0, -42, 6, 180), 45), berry),
  ],
  'fir-forest': ({ deep, green, gold }) => [
    solid(
      place(fir(2), { x: -30, y: 46, scale: 0.64 }) + place(fir(3), { x: 31, y: 46, scale: 0.7 }),
      green,
      0.7,
    ),
    solid(place(fir(1), { y: 48, scale: 0.96 }), deep),
    starrySky(gold),
  ],
  'christmas-tree': ({ deep, gold, berry }) => {
    const bough = (tier: number) => place(firTwig(7 + tier * 5), { y: -27 + tier * 9.6, turn: 112 });
    return [
      line(`M0 -33L0 48${mirrored(repeat(7, bough))}`, 1.2, deep),
      solid(
        repeat(6, (tier) => dot((tier % 2 ? 1 : -1) * (13 + tier * 5), -9 + tier * 11, 2.4)),
        berry,
      ),
      solid(star(0, -41, 9), gold),
      starrySky(gold),
    ];
  },
  holly: ({ deep, green, berry, gold }) => [
    cutOut(mirrored(place(hollyLeafPath, { x: 9, y: 12, turn: 108, scale: 0.95 })), deep),
    cutOut(place(hollyLeafPath, { y: -4, scale: 0.98 }), green),
    line(
      mirrored(place(firTwig(30), { x: 11, y: -1, turn: 48 })) + place(firTwig(20), { y: 20, turn: 180 }),
      1,
      green,
    ),
    solid(place(berries(5.2), { y: 8 }), berry),
    solid(mirrored(twinkle(24, 41, 4)), gold),
  ],
  mistletoe: ({ deep, green, berry, gold }) => {
    const pair = place(petal(20, 7), { turn: 150 }) + place(petal(20, 7), { turn: 210 });
    return [
      line(`M0 -30L0 28${mirrored('M0 -30Q8 -8 26 6M0 -20Q3 4 14 18')}`, 1.3, deep),
      solid(place(pair, { y: 28 }) + mirrored(place(pair, { x: 26, y: 6, turn: -45 })), deep),
      solid(
        mirrored(
          place(petal(20, 7), { x: 14, y: 18, turn: 140 }) + place(petal(20, 7), { x: 11, y: -11, turn: 95 }),
        ),
        green,
      ),
      solid(mirrored(dot(8, -3, 2.3) + dot(16, 8, 2.5) + dot(5.5, 19, 2.5)), gold),
      line(place(bowPath, { y: -36 }), 2.6, berry),
    ];
  },
  bells: ({ gold, berry, deep }) => [
    cutOut(mirrored(place(bellPath, { x: 13, y: -14, turn: -24, scale: 0.92 })), gold),
    line(mirrored(place(firTwig(24), { x: 19, y: -26, turn: 88 })), 1, deep),
    line(place(bowPath, { y: -30, scale: 0.95 }), 2.8, berry),
    solid(twinkle(0, 42, 6), gold),
  ],
  baubles: ({ berry, deep, gold }) => [
    line('M-33 -48L-33 -14M0 -48L0 4M33 -48L33 -24', 1, gold),
    solid(
      block(-36, -16, 6, 4) +
        block(-4, 2, 8, 5) +
        block(30, -26, 6, 4) +
        twinkle(-16, -26, 5) +
        twinkle(36, 36, 5),
      gold,
    ),
    cutOut(dot(0, 28, 20) + place(radial(8, place(leaf(13, 4.5), { y: -2 })), { y: 28 }), berry),
    cutOut(dot(-33, 3, 14) + star(-33, 3.5, 8.5), deep),
    cutOut('M33 -21C53 -14 48 4 33 20C18 4 13 -14 33 -21Z' + twinkle(33, -4, 10), deep),
  ],
  'guiding-star': ({ gold }) => [
    solid(radial(4, 'M0 -50L7 -8L0 0Z') + radial(4, 'M0 -30L4.5 -11L0 -3Z', 45), gold),
    line(radial(4, 'M0 -49L-7 -8L0 0') + radial(4, 'M0 -29L-4.5 -11L0 -3', 45), 1, gold),
    line(radial(8, 'M0 -24L0 -36', 22.5), 1, gold),
    solid(radial(8, dot(0, -41, 1.3), 22.5) + radial(4, twinkle(0, -42, 4), 45), gold),
  ],
  village: ({ berry, deep, gold }) => [
    cutOut(house(-35, 21, 22) + house(14, 22, 31), deep),
    cutOut(house(-12, 24, 42), berry),
    solid(place(fir(4), { x: -44, y: 37, scale: 0.29 }) + place(fir(5), { x: 44, y: 37, scale: 0.26 }), deep),
    line('M-50 40Q-20 36 0 40Q24 43 50 39', 1.4, deep),
    solid(star(0, -36, 7), gold),
    starrySky(gold),
  ],
  angel: ({ gold, blue }) => [
    solid(
      mirrored('M9 -10C18 -30 36 -36 49 -34Q48 -25 41 -22Q46 -16 36 -11Q39 -4 29 -2Q28 6 17 7Z'),
      blue,
      0.7,
    ),
    cutOut(
      'M-5 -14Q0 -11 5 -14C12 4 18 24 27 42Q0 54 -27 42C-18 24 -12 4 -5 -14Z' +
        heart(0, 8, 6) +
        repeat(5, (index) => star(-16 + index * 8, 41 - Math.abs(index - 2) * 1.5, 2.6)),
      gold,
    ),
    solid(dot(0, -25, 10), gold),
    line('M-11 -42C-11 -47 11 -47 11 -42C11 -37 -11 -37 -11 -42Z', 1.6, gold),
    solid(mirrored(twinkle(39, 22, 5)), gold),
  ],
  mittens: ({ berry, gold }) => [
    line('M-19 -19C-16 -40 14 -52 6 -38M19 -19C16 -40 -14 -52 -6 -38Q0 -32 6 -38', 1.3, berry),
    ...put([cutOut(mittenPath, berry)], { x: 21, y: -4, turn: -10 }),
    ...put([cutOut(mittenPath, berry)], { x: -21, y: -4, turn: 10, flip: true }),
    starrySky(gold),
  ],
  'santa-hat': ({ berry, gold }) => [
    solid(
      'M-33 18C-28 -12 -14 -40 10 -40C28 -40 38 -22 39 -6L33 -5Q28 -16 20 -20Q27 0 29 18Q-2 10 -33 18Z',
      berry,
    ),
    line(
      'M-35 22Q-2 13 31 22C39 25 39 39 30 40Q-2 32 -34 40C-43 39 -43 25 -35 22Z' + dot(39, 4, 8),
      2,
      berry,
    ),
    solid(
      repeat(7, (index) => dot(-29 + index * 9, 27 + (index - 3) ** 2 * 0.4, 1.3)),
      berry,
    ),
    solid(twinkle(-38, -20, 7) + twinkle(-26, -38, 4), gold),
  ],
  poinsettia: ({ berry, deep, gold }) => [
    solid(radial(6, place(leaf(26, 11), { y: -24 }), 30), deep, 0.8),
    cutOut(radial(6, place(leaf(38, 19) + place(leaf(24, 2), { y: -5 }), { y: -8 })), berry),
    solid(radial(6, dot(0, -4.6, 1.8), 30) + dot(0, 0, 1.8), gold),
  ],
} satisfies Record<string, Drawing>;
