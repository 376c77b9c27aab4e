import { mix } from '@giftshop/contract/personalization/colour';
import type { Motif, MotifPath } from '@giftshop/contract/personalization/design';
import type { birthstones } from '@giftshop/contract/personalization/options';
import { type Point, step, times } from './botany';

const bodyColours: Record<(typeof birthstones)[number], string> = {
  Garnet: '#8c1c2e',
  Amethyst: '#8a52b8',
  Aquamarine: '#86d3d8',
  Diamond: '#dfe7ef',
  Emerald: '#17915c',
  Alexandrite: '#b596cc',
  Ruby: '#d11f4a',
  Peridot: '#9fc43c',
  Sapphire: '#2549ad',
  Tourmaline: '#ee85ad',
  Citrine: '#eda930',
  'Blue topaz': '#3ba6dc',
};

const centre: Point = [50, 50];
const circle = (radius: number) =>
  `M${50 - radius} 50a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

/** A round brilliant in a bezel, seen from above and lit from the upper left. */
export function stone(name: keyof typeof bodyColours): Motif {
  const body = bodyColours[name];
  const facet = (
    corners: readonly (readonly [angle: number, radius: number])[],
    light: number,
  ): MotifPath => ({
    d: `M${corners
      .map(([angle, radius]) =>
        step(centre, angle, radius)
          .map((value) => value.toFixed(1))
          .join(' '),
      )
      .join(' ')}Z`,
    fill: light > 0 ? mix(body, '#ffffff', light) : mix(body, '#141028', -light),
    stroke: mix(body, '#ffffff', 0.5),
    strokeWidth: 0.4,
  });
  const facets = times(8, (index) => {
    const angle = index * 45;
    const lit = Math.cos(((angle + 45) * Math.PI) / 180);
    const flash = index % 2 ? 0.12 : -0.12;
    return [
      facet(
        [
          [angle, 43],
          [angle + 22.5, 43],
          [angle + 22.5, 32],
        ],
        lit * 0.2 - 0.26,
      ),
      facet(
        [
          [angle + 22.5, 43],
          [angle + 45, 43],
          [angle + 22.5, 32],
        ],
        lit * 0.25 + 0.12,
      ),
      facet(
        [
          [angle, 23],
          [angle - 22.5, 32],
          [angle, 43],
          [angle + 22.5, 32],
        ],
        lit * 0.3 + flash,
      ),
      facet(
        [
          [angle, 23],
          [angle + 22.5, 32],
          [angle + 45, 23],
        ],
        lit * 0.25 + 0.34,
      ),
      facet(
        [
          [0, 0],
          [angle, 23],
          [angle + 45, 23],
        ],
        flash - lit * 0.16 + 0.06,
      ),
    ];
  });
  return {
    width: 100,
    height: 100,
    paths: [
      { d: circle(49), fill: '#d9bd7c', stroke: '#94722f', strokeWidth: 1.4 },
      { d: circle(46.4), stroke: '#f8ecc6', strokeWidth: 1.6 },
      { d: circle(44), fill: mix(body, '#141028', 0.5) },
      ...facets.flat(),
      { d: 'M33 19Q34 30 45 31Q34 32 33 43Q32 32 21 31Q32 30 33 19Z', fill: '#ffffff', opacity: 0.92 },
    ],
  };
}
