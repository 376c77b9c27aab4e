import type { Draw } from '../../drawing';
import { materials } from '../../finishes';
import { deepen, umber } from '../../paint/colour';
import { box, circle } from '../../paint/geometry';
import { dome, folds, rumples } from '../../paint/heights';
import { relief } from '../../paint/relief';
import { matte } from '../../paint/shaders';
import { shadow } from '../../paint/shadows';
import { fill, place, repeat, stroke, within } from '../../paint/svg';
import { flecks, stitches, threadFor, weave } from '../../paint/textures';
import { brass, metalSheen, pool, wire } from '../../props/trinkets';

const bag =
  'M124 318Q490 286 856 318Q874 320 872 342C868 500 858 680 826 806Q818 836 786 838C600 852 380 852 194 838Q162 836 154 806C122 680 112 500 108 342Q106 320 124 318Z';
const foot = 'M100 748Q490 776 880 748V860H100Z';
const zip = 'M128 338Q490 306 852 338';
const hide = deepen(materials.tan.colour, 0.12);

const tassel =
  fill('M-18 50H18L30 200Q0 210 -30 200Z', deepen(hide, 0.5)) +
  repeat(8, (strip) =>
    stroke(
      `M${strip * 4.4 - 15} 56L${strip * 8.4 - 29} ${200 + (strip % 3) * 4}`,
      deepen(hide, (strip % 3) * 0.1),
      6,
    ),
  ) +
  wire(circle(0, 8, 15), brass, 5) +
  fill(box(-20, 22, 40, 42, 10), metalSheen(brass));

export const pouch: Draw = ({ colour, random }) => ({
  stage: 'table',
  body:
    shadow(bag, 24, 0.24) +
    pool(505, 840, 420, 34, 0.8) +
    fill(bag, colour) +
    weave(bag, colour) +
    within(
      bag,
      fill(foot, hide),
      flecks(foot, hide, 0.55),
      stitches('M100 760Q490 788 880 760', threadFor(hide), 2.6),
    ) +
    stitches('M118 368Q490 336 862 368', threadFor(colour)),
  lighting:
    relief(
      bag,
      [
        dome(bag, 60, 42),
        folds(10, -15, [
          [116, 340, 230, 520, 14, 22],
          [866, 340, 760, 510, -14, 22],
          [160, 830, 240, 660, -10, 20],
          [820, 830, 746, 660, 10, 20],
        ]),
        rumples(random, 4, 10),
      ],
      matte(colour),
    ) +
    stroke(zip, deepen(colour, 0.45), 28) +
    stroke(zip, deepen(brass, 0.6), 13) +
    stroke(zip, brass, 14, 1, { 'stroke-dasharray': '5 3.5', 'stroke-linecap': 'butt' }) +
    stroke(zip, umber, 1.2, 0.4) +
    fill(box(806, 324, 48, 26, 9), metalSheen(brass, 'down')) +
    pool(868, 490, 44, 110, 0.22) +
    place(842, 342, tassel, -7),
});
