import type { birthFlowers } from '@giftshop/contract/personalization/options';
import * as heads from './blossoms';
import {
  blade,
  type Blade,
  curve,
  type Curve,
  disc,
  jitter,
  type Part,
  type Point,
  pose,
  profiles,
  sample,
  stem,
  step,
  times,
} from './botany';

export const flowerSize = { width: 600, height: 1000 };

const stalkGreen = '#6d8c62';
const leafGreen = '#93ad84';
const darkLeafGreen = '#6f9370';
const root: Point = [300, 985];

/** A stalk from the root to `tip` that bows sideways by `sway`. */
const stalkTo = (tip: Point, sway: number) =>
  curve(root, [300 + sway * 0.4, 780], [tip[0] + sway, tip[1] + 220], tip);

/** A side shoot that leaves a stalk at `t` and rises to `tip`. */
function shoot(stalk: Curve, t: number, tip: Point): Curve {
  const [x, y] = stalk(t);
  return curve([x, y], [x + (tip[0] - x) * 0.25, y - 80], [tip[0] - (tip[0] - x) * 0.25, tip[1] + 70], tip);
}

type Sprout = readonly [t: number, angle: number, scale?: number];

function leaves(stalk: Curve, sprouts: readonly Sprout[], leaf: Omit<Blade, 'colour'>): Part[] {
  return sprouts.map(([t, angle, scale = 1], index) =>
    blade(stalk(t), angle, {
      ...leaf,
      length: leaf.length * scale,
      width: leaf.width * scale,
      bend: Math.sign(angle) * (leaf.bend ?? 26),
      colour: index % 2 ? darkLeafGreen : leafGreen,
    }),
  );
}

function bud(at: Point, angle: number, colour: string, size = 1): Part[] {
  const sepal = (turn: number) =>
    blade([0, 0], turn, {
      length: 66,
      width: 25,
      profile: profiles.pointed,
      colour: heads.sepalGreen,
      bend: -turn,
    });
  const petals = blade([0, 0], 0, { length: 100, width: 58, profile: profiles.oval, colour, ribs: 0 });
  return pose([petals, sepal(-30), sepal(30)], at, angle, 1, size);
}

/** The plan that most flowers share: one stalk, its leaves and a bud on a side shoot. */
function sprig(
  head: Part[],
  budColour: string,
  side: 1 | -1,
  leaf: Omit<Blade, 'colour'>,
  squash = 0.92,
): Part[] {
  const top: Point = [300 - side * 22, 232];
  const stalk = stalkTo(top, side * 34);
  const budAt: Point = [300 + side * 160, 580];
  return [
    ...leaves(
      stalk,
      [
        [0.16, side * 38],
        [0.27, -side * 36, 1.1],
        [0.52, -side * 42, 0.8],
      ],
      leaf,
    ),
    stem(shoot(stalk, 0.33, budAt), stalkGreen, 8),
    stem(stalk, stalkGreen),
    ...bud(budAt, side * 28, budColour),
    ...pose(head, top, -side * 12, squash, 1.08),
  ];
}

function carnation(): Part[] {
  const stalk = stalkTo([292, 400], 26);
  const sprouts: Sprout[] = [
    [0.18, -22],
    [0.18, 26],
    [0.46, -26, 0.85],
    [0.46, 24, 0.8],
    [0.76, 30, 0.5],
  ];
  return [
    ...leaves(stalk, sprouts, { length: 270, width: 30, profile: profiles.pointed, bend: 62 }),
    stem(stalk, stalkGreen),
    ...pose(heads.carnation(), [286, 312], -4, 1, 1.04),
  ];
}

function heartLeaf(colour: string): Part[] {
  const right = [
    ...sample(16, curve([0, 0], [50, 56], [124, 6], [96, -66])),
    ...sample(12, curve([96, -66], [78, -112], [28, -138], [0, -176])),
  ];
  const veins = [-62, -30, 0, 30, 62].map((angle) =>
    sample(5, (t) => step([0, 0], angle * (1.25 - t * 0.35), t * (140 - Math.abs(angle)))),
  );
  return [{ outline: [...right, ...right.map(([x, y]): Point => [-x, y]).reverse()], colour, veins }];
}

function violet(): Part[] {
  const stalk = stalkTo([236, 190], 50);
  return [
    ...(
      [
        [0.02, [178, 760]],
        [0.02, [412, 812]],
        [0.14, [432, 450]],
      ] as const
    ).map(([t, tip]) => stem(shoot(stalk, t, tip), stalkGreen, 8)),
    stem(stalk, stalkGreen, 10),
    ...pose(heartLeaf(leafGreen), [178, 760], -34),
    ...pose(heartLeaf(darkLeafGreen), [412, 812], 44, 1, 0.84),
    ...pose(heads.violet(), [236, 190], -14, 1, 1.2),
    ...pose(heads.violet(), [440, 444], 20, 0.94, 0.92),
  ];
}

function daffodil(): Part[] {
  const stalk = stalkTo([290, 240], 16);
  return [
    ...leaves(
      stalk,
      [
        [0, -6, 1],
        [0, 6, 0.94],
        [0, 13, 0.62],
      ],
      { length: 560, width: 50, profile: profiles.oval, bend: 24, ribs: 0 },
    ),
    stem(stalk, stalkGreen, 13),
    ...pose(heads.daffodil(), [296, 240], 8, 0.97, 1.12),
  ];
}

function lilyOfTheValley(): Part[] {
  const stalk = curve(root, [270, 520], [230, 60], [440, 52]);
  const bells = (
    [
      [0.97, 1, 0.6],
      [0.84, 1, 0.76],
      [0.7, -1, 0.88],
      [0.59, 1, 0.98],
      [0.5, -1, 1.02],
      [0.42, 1, 1.08],
    ] as const
  ).flatMap(([t, side, size]) => {
    const [x, y] = stalk(t);
    const hook: Point = t > 0.8 ? [x + 22, y + 40] : [x + side * 100 * size, y + 4];
    const pedicel = curve(
      [x, y],
      [x + side * 16, y - (t > 0.8 ? 0 : 44)],
      [hook[0] - side * 12, hook[1] - 40],
      hook,
    );
    return [stem(pedicel, stalkGreen, 7), ...pose(heads.bell(), hook, -side * 12, 1, size)];
  });
  return [
    blade(root, -9, {
      length: 610,
      width: 165,
      profile: profiles.pointed,
      colour: darkLeafGreen,
      bend: -22,
      ribs: 0,
    }),
    stem(stalk, stalkGreen, 10),
    blade(root, 12, {
      length: 500,
      width: 145,
      profile: profiles.pointed,
      colour: leafGreen,
      bend: 28,
      ribs: 0,
    }),
    ...bells,
  ];
}

function larkspur(): Part[] {
  const stalk = stalkTo([316, 70], -30);
  const buds = times(5, (index) =>
    blade(stalk(1 - index * 0.035), index ? (index % 2 ? 38 : -38) : 4, {
      length: 52 + index * 6,
      width: 27 + index * 3,
      profile: profiles.spoon,
      colour: index < 2 ? '#b5c39c' : '#aab4e0',
    }),
  );
  const florets = times(10, (index) => {
    const [x, y] = stalk(0.83 - index * 0.043);
    const size = 0.66 + index * 0.055;
    return pose(
      heads.floret((jitter(index) + 1) / 2),
      [x + (index % 2 ? 1 : -1) * (26 + index * 5.5), y],
      index * 31,
      0.94,
      size,
    );
  });
  const fingers = (
    [
      [0.16, 1],
      [0.1, -1],
    ] as const
  ).flatMap(([t, side]) =>
    leaves(
      stalk,
      [
        [t, side * 24, 0.8],
        [t, side * 64, 0.75],
        [t, side * 43],
      ],
      { length: 215, width: 26, profile: profiles.pointed },
    ),
  );
  return [...fingers, stem(stalk, stalkGreen), ...buds, ...florets.flat()];
}

function poppy(): Part[] {
  const stalk = curve(root, [340, 740], [220, 520], [284, 230]);
  const nodding = curve(stalk(0.12), [380, 700], [410, 420], [488, 548]);
  return [
    ...leaves(
      stalk,
      [
        [0.1, -30, 1.1],
        [0.04, 42, 0.85],
      ],
      { length: 270, width: 104, profile: profiles.lobed, ribs: 0 },
    ),
    stem(nodding, stalkGreen, 8),
    stem(stalk, stalkGreen, 10),
    blade(nodding(1), 160, {
      length: 92,
      width: 58,
      profile: (t) => profiles.oval(t) ** 0.75,
      colour: leafGreen,
      ribs: 0,
    }),
    ...pose(heads.poppy(), [290, 226], -10, 0.88, 1.14),
  ];
}

function holly(): Part[] {
  const stalk = stalkTo([300, 290], -26);
  const leaf = (at: Point, angle: number, length: number, colour: string) =>
    blade(at, angle, {
      length,
      width: length * 0.56,
      profile: profiles.spiny,
      colour,
      bend: Math.sign(angle) * 14,
      ribs: 3,
    });
  return [
    leaf(stalk(0.2), 48, 240, '#5b8a68'),
    leaf(stalk(0.4), -54, 240, '#3f7155'),
    stem(stalk, '#7a5b43', 12),
    leaf([300, 290], 2, 275, '#3f7155'),
    leaf([300, 296], -72, 270, '#5b8a68'),
    leaf([300, 296], 78, 270, '#4c7d5d'),
    ...pose(heads.berries(), [300, 304]),
    disc(step(stalk(0.42), 60, 34), 27, '#c92f38'),
    disc(step(stalk(0.48), 100, 62), 23, '#a51f2d'),
  ];
}

export const flowers: Record<(typeof birthFlowers)[number], () => Part[]> = {
  Carnation: carnation,
  Violet: violet,
  Daffodil: daffodil,
  Daisy: () =>
    sprig(heads.daisy(), '#fffdf7', 1, { length: 220, width: 62, profile: profiles.spoon, ribs: 0 }),
  'Lily of the valley': lilyOfTheValley,
  Rose: () =>
    sprig(heads.rose(), '#dd8092', -1, { length: 215, width: 112, profile: profiles.toothed, ribs: 3 }, 0.88),
  Larkspur: larkspur,
  Poppy: poppy,
  Aster: () =>
    sprig(heads.aster(), '#b299d6', 1, { length: 235, width: 48, profile: profiles.pointed, ribs: 0 }),
  Marigold: () =>
    sprig(heads.marigold(), '#f3a63f', -1, { length: 225, width: 70, profile: profiles.toothed, ribs: 0 }),
  Chrysanthemum: () =>
    sprig(heads.chrysanthemum(), '#d98380', 1, { length: 215, width: 116, profile: profiles.lobed, ribs: 3 }),
  Holly: holly,
};
