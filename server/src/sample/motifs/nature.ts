import { repeat } from '../blanks/paint/svg';
import { fraction } from '../chance';
import { blossom, fir, sprig, starrySky, type Drawing } from './foliage';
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
  polar,
  put,
  radial,
  solid,
  star,
  twinkle,
} from './pen';

const arch = (radius: number) => {
  const handle = radius * 0.55;
  return place(
    `M${-radius} 24L${-radius} 0C${-radius} ${-handle} ${-handle} ${-radius} 0 ${-radius}C${handle} ${-radius} ${radius} ${-handle} ${radius} 0L${radius} 24`,
    { y: 10 },
  );
};

const spike = repeat(7, (row) =>
  place(mirrored(place(petal(8, 3.6), { turn: 42 })), { y: -row * 5.4, scale: 1 - row * 0.06 }),
);

export const nature = {
  moon: ({ gold, blue }) => [
    solid(
      'M4 -44C-24 -42 -43 -22 -42 3C-41 28 -20 45 4 44C18 43 29 37 36 27C10 38 -18 22 -19 -6C-19 -23 -10 -37 4 -44Z',
      gold,
    ),
    solid(
      star(14, -4, 11) +
        twinkle(36, -22, 7) +
        twinkle(17, -30, 4) +
        twinkle(40, 8, 4) +
        dot(29, -40, 1.3) +
        dot(-3, -19, 1.2),
      blue,
    ),
  ],
  sun: ({ gold }) => [
    solid(dot(0, 0, 16) + radial(12, place(leaf(25, 4.5), { y: -25 })), gold),
    line(dot(0, 0, 20.5) + radial(12, 'M0 -26L0 -37', 15), 1.3, gold),
    solid(radial(12, dot(0, -42, 1.3), 15), gold),
  ],
  mountains: ({ deep, gold }) => [
    line('M-49 20L-25 -12L-16 -2L3 -34L24 -2L31 -10L49 18M-8 -15L-2 -10L3 -17L8 -9L14 -16', 2, deep),
    solid('M3 -34L24 -2L35 18L15 4L18 -3L8 -9L3 -17ZM-25 -12L-16 -2L-4 16L-21 6L-20 1Z', deep, 0.55),
    solid(
      repeat(7, (index) =>
        place(fir(index), { x: -39 + index * 13, y: 44, scale: 0.22 + fraction(index, 5) * 0.1 }),
      ),
      deep,
    ),
    solid(dot(-30, -32, 7) + twinkle(32, -32, 5), gold),
  ],
  seaside: ({ gold, blue }) => [
    solid('M-20 6C-20 -21 20 -21 20 6Z', gold),
    line(
      repeat(11, (ray) => place(`M0 -26L0 ${ray % 2 ? -36 : -46}`, { y: 5, turn: -80 + ray * 16 })),
      1.8,
      gold,
    ),
    line(
      repeat(3, (row) =>
        repeat(6 - row * 2, (crest) =>
          place('M0 0Q8 9 16 0', { x: -48 + row * 16 + crest * 16, y: 13 + row * 11 }),
        ),
      ),
      2.2,
      blue,
    ),
  ],
  rainbow: ({ rose, gold, green, berry }) => [
    line(arch(45), 5.5, rose),
    line(arch(27), 5.5, green),
    line(arch(18), 2, gold),
    solid(
      repeat(13, (index) => place(dot(0, -36, 2.1), { y: 10, turn: -90 + index * 15 })) +
        mirrored(dot(36, 20, 2.1) + dot(36, 30, 2.1)),
      gold,
    ),
    solid(heart(0, 20, 9), berry),
  ],
  wildflowers: ({ deep, green, rose, gold, blue }) => [
    line(
      'M0 48Q-3 10 0 -20M-2 48Q-10 20 -28 -4M2 48Q12 22 30 4M1 48Q8 10 19 -16M-1 48Q-8 10 -19 -22',
      1.2,
      deep,
    ),
    solid(
      mirrored(place(leaf(24, 7), { x: 4, y: 44, turn: 58 })) + place(leaf(15, 5), { x: -1, y: 8, turn: 18 }),
      green,
    ),
    solid(place(blossom(15, 10), { y: -34 }), rose),
    solid(place(blossom(11, 5), { x: -35, y: -12 }) + place(blossom(11, 8), { x: 38, y: -3 }), gold),
    solid(
      place(spike, { x: 19, y: -16, turn: 22, scale: 0.8 }) +
        place(spike, { x: -19, y: -22, turn: -20, scale: 0.7 }),
      blue,
    ),
    solid(dot(0, -34, 2.4) + dot(-35, -12, 1.7) + dot(38, -3, 1.7), deep),
  ],
  lavender: ({ deep, green, blue }) => {
    const fan = (d: string) =>
      repeat(5, (stem) => place(d, { y: 28, turn: -36 + stem * 18, scale: 1 - Math.abs(stem - 2) * 0.07 }));
    return [
      line(fan('M0 20L0 -38'), 1.1, deep),
      solid(mirrored(place(leaf(26, 4.5), { x: 3, y: 27, turn: 62 })), green),
      solid(fan(place(spike, { y: -38 })), blue),
    ];
  },
  daisy: ({ gold, green, rose }) => [
    line('M0 8Q-3 30 0 49', 1.8, green),
    solid(mirrored(place(leaf(26, 10), { x: 1, y: 43, turn: 56 })), green),
    line(place(radial(12, place(petal(22, 7.5), { y: -9 })), { y: -18 }), 1.5, rose),
    solid(dot(0, -18, 7.5), gold),
  ],
  'tree-of-life': ({ deep, green }) => {
    const crown = (radius: number, count: number) =>
      repeat(count, (index) => {
        const angle = -116 + (232 * index) / (count - 1);
        const { x, y } = polar(radius + fraction(index, radius) * 3, angle);
        return place(leaf(10, 5), { x, y: y + 1, turn: angle + (fraction(radius, index) - 0.5) * 50 });
      });
    return [
      solid('M-17 48Q-3 42 -3 24Q-3 10 0 -2Q3 10 3 24Q3 42 17 48Q0 44 -17 48Z', deep),
      line('M0 6L0 -18' + mirrored('M0 26Q4 12 19 10M0 18Q3 2 17 -5M0 8Q2 -8 10 -15'), 1.6, deep),
      solid(crown(38, 21), deep),
      solid(crown(28, 14) + crown(18, 9), green),
    ];
  },
  hearts: ({ berry, rose, gold }) => [
    line(heart(-14, -4, 33, -12), 2.4, berry),
    solid(heart(24, 18, 24, 14), rose, 0.9),
    solid(twinkle(36, -26, 7) + twinkle(-38, 32, 5) + dot(45, -12, 1.3), gold),
  ],
  paw: ({ berry }) => [
    cutOut(
      'M0 0C14 0 18 12 26 20C36 32 26 46 13 42Q0 38 -13 42C-26 46 -36 32 -26 20C-18 12 -14 0 0 0Z' +
        heart(0, 22, 9),
    ),
    solid(
      mirrored(
        place(petal(34, 19), { x: 11, y: -8, turn: 10 }) + place(petal(30, 17), { x: 28, y: 9, turn: 28 }),
      ),
    ),
    solid(heart(0, 22, 5), berry),
  ],
  bee: ({ gold }) => [
    line(
      mirrored(
        place(petal(42, 17) + 'M0 -4L0 -30', { x: 8, y: -12, turn: 76 }) +
          place(petal(29, 12), { x: 9, y: -7, turn: 118 }) +
          'M3 -33Q5 -44 13 -46',
      ),
      1.6,
    ),
    solid(
      dot(0, -28, 7) +
        dot(0, -11, 9.5) +
        'M-13 10L13 10L14 16L-14 16ZM-13 24L13 24L11 30L-11 30ZM-6 38L6 38L0 48Z',
    ),
    solid('M-6 0L6 0L12 8L-12 8ZM-14 18L14 18L13.5 22L-13.5 22ZM-10 32L10 32L8 36L-8 36Z', gold),
  ],
  butterfly: ({ rose, blue }) => [
    cutOut(
      mirrored(
        'M4 -2C10 -26 32 -42 47 -37C52 -22 42 0 4 2Z' +
          place(petal(34, 8), { x: 11, y: -5, turn: 50 }) +
          dot(41, -18, 1.8) +
          dot(35, -10, 1.5),
      ),
      rose,
    ),
    cutOut(
      mirrored('M4 5C28 2 42 14 34 30C26 44 8 32 4 5Z' + place(petal(24, 7), { x: 10, y: 10, turn: 138 })),
      blue,
    ),
    solid(place(leaf(40, 5), { y: 26 }) + dot(0, -15, 2.8)),
    line(mirrored('M1 -17Q4 -32 12 -37'), 1.2),
  ],
  cottage: ({ deep, green, berry, gold }) => [
    line(
      'M-32 -4L0 -34L32 -4M-24 -10L-24 30L24 30L24 -10M14 -22L14 -32L21 -32L21 -15M-6 30L-6 14C-6 6 6 6 6 14L6 30' +
        mirrored(block(11, 6, 8, 9)),
      2,
      deep,
    ),
    solid(heart(0, -9, 7), berry),
    solid(heart(22, -42, 4.5, 14), gold),
    ...put(sprig(green), { x: 3, y: 44, turn: -100, scale: 0.78 }),
    ...put(sprig(green), { x: -3, y: 44, turn: 100, scale: 0.78, flip: true }),
  ],
  stardust: ({ gold, blue }) => [
    line('M-46 42Q-34 6 -4 -6M-34 44Q-22 18 0 6M-18 44Q-10 28 6 20', 1.6, blue),
    solid(place(star(0, 0, 26), { x: 21, y: -10, turn: 14 }) + twinkle(34, 30, 6), gold),
    starrySky(gold),
  ],
} satisfies Record<string, Drawing>;
