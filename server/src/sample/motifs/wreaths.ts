import { repeat } from '../blanks/paint/svg';
import { fraction } from '../chance';
import { berries, blossom, bowPath, firTwig, hollyLeafPath, type Drawing } from './foliage';
import {
  cutOut,
  dot,
  heart,
  leaf,
  line,
  mirrored,
  petal,
  place,
  polar,
  radial,
  solid,
  star,
  twinkle,
} from './pen';

// Every wreath leaves a circle of radius 34 free for lettering.

/** Repeats `d` along an arc, lying clockwise along it and leaning by `lean` degrees. */
const along = (d: string, count: number, lean: number, { from = 0, to = 360, radius = 42 } = {}) =>
  repeat(count, (index) => {
    const angle = from + ((to - from) * index) / count;
    const wobble = fraction(index, lean) - 0.5;
    return place(d, {
      ...polar(radius, angle),
      turn: angle + 90 + lean + wobble * 14,
      scale: 1 + wobble * 0.2,
    });
  });

export const wreaths = {
  'fir-wreath': ({ deep, green, berry }) => [
    line(along(firTwig(11), 20, -14), 0.6, green),
    line(along(firTwig(11), 20, 20, { from: 9, to: 369, radius: 43 }), 0.6, deep),
    solid(along(berries(1.6), 9, 0), berry),
  ],
  'berry-wreath': ({ deep, green, berry }) => [
    solid(along(leaf(12, 4.8), 26, -30), green, 0.8),
    solid(along(leaf(11, 4.6), 26, 38, { from: 6, to: 366 }), deep),
    solid(
      along(berries(1.5), 8, 0, { radius: 44 }) +
        along(dot(0, 0, 1.3), 8, 0, { from: 22, to: 382, radius: 38 }),
      berry,
    ),
  ],
  'holly-wreath': ({ deep, green, berry }) => {
    const small = place(hollyLeafPath, { scale: 0.3, y: -2.6 });
    return [
      cutOut(along(small, 10, -4, { radius: 43 }), deep),
      cutOut(along(small, 10, 168, { radius: 43 }), green),
      solid(along(berries(1.5), 10, 0, { radius: 43 }), berry),
    ];
  },
  'ribbon-wreath': ({ deep, green, berry, gold }) => {
    const arc = { from: 26, to: 326 };
    return [
      line(along(firTwig(10), 17, 8, arc), 0.6, deep),
      solid(along(leaf(10, 4), 17, -40, arc), green, 0.8),
      solid(along(dot(0, 0, 1.5), 11, 0, { ...arc, to: 350, radius: 37 }), gold),
      line(place(bowPath, { y: -43, scale: 0.6 }), 1.7, berry),
    ];
  },
  'snow-ring': ({ blue, gold }) => {
    const flake = radial(6, 'M0 0L0 -7M-2 -6L0 -4L2 -6');
    return [
      line(along(flake, 10, 0, { radius: 43 }), 0.8, blue),
      solid(
        along(dot(0, 0, 1.3) + dot(-5, 0, 0.7) + dot(5, 0, 0.7), 10, 0, { from: 18, to: 378, radius: 43 }),
        gold,
      ),
    ];
  },
  'star-ring': ({ gold }) => [
    line(dot(0, 0, 38), 0.5, gold),
    solid(
      radial(12, star(0, -45, 4.2)) +
        radial(12, twinkle(0, -44, 2.6), 15) +
        radial(24, dot(0, -49, 0.6), 7.5),
      gold,
    ),
  ],
  laurel: ({ deep, green }) => {
    const arc = { from: 190, to: 336 };
    return [
      line(mirrored('M7 44C-22 44 -42 24 -42 0C-42 -17 -33 -31 -19 -37.5'), 0.8, deep),
      solid(mirrored(along(leaf(12, 4.8), 11, -32, arc)), deep),
      solid(mirrored(along(leaf(10.5, 4.4), 11, 40, { from: 196, to: 342 })), green),
    ];
  },
  eucalyptus: ({ deep, green, gold }) => [
    line(dot(0, 0, 42), 0.6, deep),
    solid(along(petal(9.5, 6), 19, -48), green, 0.75),
    solid(along(petal(8, 5), 19, 58, { from: 9, to: 369 }), deep, 0.9),
    solid(along(dot(0, 0, 0.9), 19, 0, { from: 17, to: 377, radius: 48 }), gold),
  ],
  'flower-ring': ({ green, rose, gold, blue }) => {
    const pair = place(leaf(9, 3.6), { turn: -30 }) + place(leaf(8, 3.4), { turn: 38 });
    return [
      solid(along(pair, 7, 4, { from: 9, to: 369 }) + along(pair, 7, 176, { from: -9, to: 351 }), green),
      solid(along(blossom(7.5), 7, 0), rose),
      solid(along(blossom(4, 5), 7, 0, { from: 25.7, to: 385.7 }), blue),
      solid(along(dot(0, 0, 1.2), 7, 0), gold),
    ];
  },
  'heart-vine': ({ green, rose, berry }) => [
    line(dot(0.8, 0.5, 41) + dot(-0.8, -0.5, 42.5), 0.5, green),
    solid(along(leaf(8, 3.4), 16, -40) + along(leaf(7, 3), 16, 46, { from: 11, to: 371 }), green),
    solid(radial(8, heart(0, -47, 2.8), 22), rose),
    solid(heart(0, 42, 6.5), berry),
  ],
} satisfies Record<string, Drawing>;
