import { mix } from '@giftshop/contract/personalization/colour';
import { brighten, deepen, umber, white } from '../paint/colour';
import { along, bend, circle, sliver, trace, xy, type Curve } from '../paint/geometry';
import type { Random } from '../paint/random';
import { fill, linear, place, radial, repeat, stroke } from '../paint/svg';

// Each sprig grows from the origin towards the right, about 400 units long.

const needleTones = ['#1b3727', '#2a5139', '#3f6c4b', '#628c62', '#93b286'];

function firTwigs(random: Random): Curve[] {
  const spine = bend([0, 0], [200, random(-30, -5)], [400, random(10, 40)]);
  const twigs = Array.from({ length: 8 }, (_, index) => {
    const share = 0.12 + index * 0.085;
    const [x, y] = spine(share);
    const [length, side] = [random(175, 215) * (1.05 - share * 0.72), index % 2 ? 1 : -1];
    const spread = side * random(0.52, 0.72);
    return bend(
      [x, y],
      [x + length * 0.35, y + length * spread * 0.65],
      [x + length * 0.86, y + length * spread],
    );
  });
  return [...twigs, spine];
}

export function firBranch(random: Random): string {
  const twigs = firTwigs(random);
  const needles = (spread: number, length: number, spacing: number, width: number) =>
    twigs
      .map((twig) =>
        along(twig, spacing, (x, y, heading, index) => {
          const angle = ((heading + (index % 2 ? 1 : -1) * spread * random(0.55, 1.15)) * Math.PI) / 180;
          const reach = length * random(0.75, 1.15);
          return sliver(x, y, reach * Math.cos(angle), reach * Math.sin(angle), width);
        }),
      )
      .join('');
  const stems = twigs.map((twig) => trace(twig, 8)).join('');
  return (
    place(6, 12, [56, 38, 20].map((width) => stroke(stems, umber, width, 0.035)).join('')) +
    needleTones
      .map(
        (tone, layer) =>
          (layer === 2 ? stroke(stems, '#5d4027', 4.5) : '') +
          fill(needles(58 - layer * 6, 40 - layer * 2.5, 4.4 + layer ** 2 * 0.7, 5.6 - layer * 0.5), tone),
      )
      .join('')
  );
}

export function berries(random: Random): string {
  const skin = radial([0.36, 0.3, 0.75], [0, '#f08a80'], [0.22, '#c42b30'], [1, '#650f18']);
  return repeat(6, (index) => {
    const reach = index ? random(22, 36) : 0;
    const [x, y, radius] = [reach * Math.cos(index * 1.26), reach * Math.sin(index * 1.26), random(11, 15)];
    return (
      fill(circle(x + 3, y + 5, radius), umber, 0.2) +
      fill(circle(x, y, radius), skin) +
      fill(circle(x + 3, y + 4, 1.7), '#3a0a0e')
    );
  });
}

export function eucalyptus(random: Random): string {
  const stem = bend([0, 0], [190, random(-60, -20)], [390, random(0, 50)]);
  const blade = 'M0 0C10 -8 16 -36 50 -37C78 -37 94 -14 100 0C92 18 76 35 48 35C18 34 10 8 0 0Z';
  const leaves = along(stem, 38, (x, y, heading, index) => {
    const green = mix('#6c8b7b', '#a9bba3', random());
    const leaf =
      fill(
        blade,
        linear(
          'down',
          [0, brighten(green, 0.12)],
          [0.48, green],
          [0.52, deepen(green, 0.1)],
          [1, deepen(green, 0.2)],
        ),
      ) +
      stroke(blade, brighten(green, 0.25), 1.2, 0.7) +
      stroke('M0 0Q44 -3 88 0M26 -1L52 -22M26 -1L52 20M48 -1L72 -17M48 -1L72 16', white, 1.2, 0.25);
    const angle = heading + (index % 2 ? 1 : -1) * random(38, 68) * (index > 9 ? 0.3 : 1);
    const size = random(0.85, 1.1) - index * 0.042;
    const cast = fill(blade, umber, 0.07) + stroke(blade, umber, 9, 0.03);
    return place(x + 4, y + 8, cast, angle, size) + place(x, y, leaf, angle, size);
  });
  return stroke(trace(stem, 12), '#80644d', 4) + leaves;
}

export function gypsophila(random: Random): string {
  const stem = bend([0, 0], [170, -24], [320, 6]);
  let stalks = trace(stem, 10);
  let blooms = '';
  let hearts = '';
  for (let branch = 0; branch < 10; branch++) {
    const [x, y] = stem(0.25 + branch * 0.08);
    const [tipX, tipY] = [x + random(50, 90), y + (branch % 2 ? 1 : -1) * random(25, 115 - branch * 7)];
    stalks += `M${xy(x, y)}Q${xy(x + 40, (y * 2 + tipY) / 3)} ${xy(tipX, tipY)}`;
    for (let flower = 0; flower < 4; flower++) {
      const [cx, cy] = [tipX + random(-8, 46), tipY + random(-36, 36)];
      stalks += `M${xy(tipX, tipY)}L${xy(cx, cy)}`;
      blooms += repeat(6, (petal) =>
        circle(cx + 5 * Math.cos(petal * 1.05), cy + 5 * Math.sin(petal * 1.05), random(3, 4.8)),
      );
      hearts += circle(cx, cy, 2.4);
    }
  }
  return (
    place(4, 8, stroke(stalks, umber, 3, 0.08) + fill(blooms, umber, 0.13)) +
    stroke(stalks, '#8a9468', 1.8) +
    fill(blooms, '#fffdf8') +
    fill(hearts, '#e2d6a8')
  );
}
