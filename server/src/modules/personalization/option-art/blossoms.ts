import { mix } from '@giftshop/contract/personalization/colour';
import {
  blade,
  curve,
  disc,
  fan,
  jitter,
  type Part,
  type Point,
  profiles,
  sample,
  step,
  times,
} from './botany';

// Flower heads, each drawn around 0,0.
const heart: Point = [0, 0];
const goldenAngle = 137.5;
export const sepalGreen = '#86a377';

const whorl = (count: number, offset: number, petal: (angle: number, index: number) => Part) =>
  times(count, (index) => petal(offset + (index * 360) / count, index));

function seededEye(radius: number): Part[] {
  const seeds = times(16, (index) =>
    disc(step(heart, index * goldenAngle, radius * 0.2 * Math.sqrt(index + 0.5)), 3.2, '#b97d22'),
  );
  return [disc(heart, radius, '#efc04f', [14, 0.03]), ...seeds];
}

export function carnation(): Part[] {
  const rows = [
    [270, 6, 118],
    [215, 6, 140],
    [158, 5, 146],
    [104, 3, 110],
  ] as const;
  const petals = rows.flatMap(([radius, count, arc], row) =>
    times(count, (index) => {
      // From the outside in, so that the middle petals lie on top.
      const place = index % 2 ? count - 1 - (index - 1) / 2 : index / 2;
      const angle = (place / (count - 1) - 0.5) * arc + jitter(row * 7 + index) * 4;
      const colour = mix('#f7c9d0', '#e2879b', row * 0.22 + (index % 2) * 0.08);
      return fan(heart, angle, {
        radius: radius * (1 - Math.abs(angle) / 520),
        spread: 44 + row * 9,
        colour,
        ruffle: [6, 0.028],
        creases: row === 3 ? 2 : 0,
      });
    }),
  );
  const sepal = { length: 125, width: 36, profile: profiles.oval, colour: sepalGreen };
  return [...petals, ...[-11, 11, 0].map((angle) => blade([0, 100], angle, sepal))];
}

export function violet(): Part[] {
  const petal = (angle: number, radius: number, spread: number, colour: string, creases = 0) =>
    fan(heart, angle, { radius, spread, colour, ruffle: [1.5, 0.015], creases });
  return [
    petal(-30, 138, 74, '#8468b3'),
    petal(30, 138, 74, '#8d72bb'),
    petal(-103, 126, 76, '#a28aca', 3),
    petal(103, 126, 76, '#a28aca', 3),
    petal(180, 136, 92, '#b39dd6', 5),
    disc(heart, 22, '#faf3dc', [5, 0.12]),
    disc(heart, 8, '#e5a93b'),
  ];
}

export function daffodil(): Part[] {
  const petal = (colour: string) => (angle: number) =>
    blade(heart, angle, {
      length: 205,
      width: 128,
      profile: (t) => profiles.pointed(t ** 1.25),
      colour,
      bend: jitter(angle) * 14,
      ribs: 0,
    });
  const mouth: Point = [16, 10];
  return [
    ...whorl(3, 60, petal('#f2d470')),
    ...whorl(3, 0, petal('#f9e595')),
    disc(mouth, 80, '#f2ab3c', [13, 0.055]),
    disc([12, 7], 50, '#e18d2b', [9, 0.04]),
    ...whorl(5, 10, (angle) => disc(step([10, 6], angle, 17), 6, '#fbe7a2')),
  ];
}

export function daisy(): Part[] {
  const petal = (colour: string) => (angle: number) =>
    blade(heart, angle + jitter(angle) * 3, {
      length: 188 + jitter(angle + 1) * 12,
      width: 47,
      profile: profiles.spoon,
      colour,
      bend: jitter(angle + 2) * 12,
      ribs: 0,
    });
  return [...whorl(10, 18, petal('#efe9dc')), ...whorl(10, 0, petal('#fffdf7')), ...seededEye(52)];
}

export function bell(): Part[] {
  const side = sample(14, curve([0, 0], [42, 0], [46, 44], [40, 62]));
  const lip = sample(6, curve([40, 62], [42, 72], [48, 78], [54, 80]));
  const hem = sample(8, curve([54, 80], [42, 90], [28, 86], [20, 76]));
  const tip = sample(6, curve([20, 76], [16, 86], [8, 92], [0, 95]));
  const right = [...side, ...lip, ...hem, ...tip];
  const left = right.map(([x, y]): Point => [-x, y]).reverse();
  const veins = [1, -1].map((sign) =>
    sample(6, curve([sign * 20, 76], [sign * 22, 62], [sign * 22, 50], [sign * 18, 36])),
  );
  return [{ outline: [...right, ...left], colour: '#fffdf6', veins }];
}

export function rose(): Part[] {
  const count = 21;
  const petals = times(count, (index) => {
    const depth = index / (count - 1);
    const centre: Point = [0, -34 * depth];
    const colour = mix('#f0b0b6', '#c4506a', depth * 0.9 + (index % 2) * 0.08);
    return fan(centre, index * goldenAngle, {
      radius: 192 * (1 - depth) ** 1.12 + 24,
      spread: 128 + depth * 130,
      colour,
      ruffle: [2, 0.022],
    });
  });
  const swirl = sample(24, (t) => step([0, -34], t * 520, 3 + t * 15));
  return [...petals, { ...disc([0, -34], 24, '#bb4562'), veins: [swirl] }];
}

export function floret(shade: number): Part[] {
  const colour = mix('#7f93d2', '#b9c3ea', shade);
  return [
    ...whorl(5, 0, (angle, index) =>
      blade(heart, angle, {
        length: 72,
        width: 54,
        profile: (t) => profiles.oval(t ** 1.4),
        colour: mix(colour, '#9a86c9', (index % 2) * 0.25),
      }),
    ),
    disc(heart, 15, '#fbf7ea', [5, 0.18]),
    disc(heart, 4, '#4b4a86'),
  ];
}

export function poppy(): Part[] {
  const petal = (radius: number, spread: number, colour: string, creases: number) => (angle: number) =>
    fan(heart, angle, { radius, spread, colour, ruffle: [4, 0.026], creases });
  return [
    ...whorl(3, 10, petal(205, 140, '#cf4134', 0)),
    ...whorl(3, 70, petal(178, 116, '#e55f48', 5)),
    disc(heart, 40, '#3d3038', [16, 0.08]),
    ...whorl(16, 0, (angle) => disc(step(heart, angle, 54 + jitter(angle) * 5), 5, '#3d3038')),
    {
      ...disc(heart, 22, '#a9b88a'),
      veins: times(7, (index) => [heart, step(heart, (index * 360) / 7, 18)]),
    },
  ];
}

export function aster(): Part[] {
  const petal = (length: number, colour: string) => (angle: number) =>
    blade(heart, angle + jitter(angle) * 2, {
      length: length + jitter(angle + 5) * 14,
      width: 29,
      profile: (t) => profiles.oval(t ** 1.5),
      colour,
      bend: jitter(angle + 3) * 14,
    });
  return [...whorl(19, 0, petal(195, '#9f83c8')), ...whorl(19, 9.5, petal(165, '#c1abdf')), ...seededEye(44)];
}

export function marigold(): Part[] {
  const rings = [
    [182, 11],
    [148, 9],
    [113, 8],
    [78, 6],
    [44, 4],
  ] as const;
  return [
    ...rings.flatMap(([radius, count], ring) =>
      whorl(count, ring * 23, (angle, index) =>
        fan([0, -ring * 7], angle, {
          radius,
          spread: 480 / count,
          colour: mix('#f8bd4e', '#e07a22', ring * 0.2 + (index % 2) * 0.12),
          ruffle: [3, 0.03 + ring * 0.006],
        }),
      ),
    ),
    disc([0, -28], 13, '#b85c1a', [6, 0.15]),
  ];
}

export function chrysanthemum(): Part[] {
  const rings = [
    [200, 17],
    [162, 15],
    [124, 12],
    [86, 10],
    [50, 7],
  ] as const;
  return [
    ...rings.flatMap(([length, count], ring) =>
      whorl(count, ring * 11, (angle, index) => {
        // Petals curl up towards the light.
        const bend = -Math.sin((angle * Math.PI) / 180) * 46;
        const colour = mix('#c9606a', '#f6cfa6', ring * 0.21 + (index % 2) * 0.08);
        return blade([0, -ring * 6], angle - bend / 3, {
          length: length + jitter(angle) * 8,
          width: 47 - ring * 5,
          profile: (t) => profiles.spoon(t ** 1.15),
          colour,
          bend,
        });
      }),
    ),
    disc([0, -24], 11, '#e9b85c'),
  ];
}

export function berries(): Part[] {
  const places: Point[] = [
    [-34, -14],
    [32, -22],
    [4, 34],
  ];
  return places.flatMap((place, index) => [
    disc(place, 37, mix('#c92f38', '#a51f2d', index % 2)),
    disc(step(place, 40 + index * 100, 16), 4.5, '#5d1219'),
  ]);
}
