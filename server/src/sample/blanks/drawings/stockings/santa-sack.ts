import type { Draw } from '../../drawing';
import { materials } from '../../finishes';
import { cream, deepen, isDark } from '../../paint/colour';
import { box } from '../../paint/geometry';
import { dome, folds, rumples } from '../../paint/heights';
import { relief } from '../../paint/relief';
import { matte } from '../../paint/shaders';
import { shadow } from '../../paint/shadows';
import { fill, linear, place, turn } from '../../paint/svg';
import { pompom, weave } from '../../paint/textures';
import { bow, brass, cord, pool } from '../../props/trinkets';

const sack =
  'M396 290C370 240 326 200 310 146Q346 118 384 150Q420 126 456 160Q500 136 540 160Q580 124 616 148Q656 116 692 146C676 200 630 240 606 290C720 340 800 450 812 620C820 730 812 810 830 884Q832 910 800 910C620 934 380 934 200 910Q168 910 172 884C190 810 180 730 190 620C202 450 284 340 396 290Z';

export const santaSack: Draw = ({ colour, random }) => {
  const rope = isDark(colour) ? deepen(cream, 0.08) : materials.red.colour;
  return {
    stage: 'table',
    body:
      shadow(sack, 26, 0.25) +
      pool(510, 912, 420, 40, 0.8) +
      fill('M316 146Q380 92 440 112Q500 90 560 110Q630 92 686 146L600 220H400Z', deepen(colour, 0.55)) +
      turn(
        -12,
        470,
        140,
        fill(box(420, 84, 160, 130, 4), linear('diagonal', [0, cream], [0.7, deepen(cream, 0.25)])),
        fill(box(490, 84, 20, 120), brass),
        place(500, 80, bow(0, 0, brass, false), 0, 0.52),
      ) +
      fill(sack, colour),
    lighting:
      weave(sack, colour, 1.3) +
      relief(
        sack,
        [
          dome(sack, 70, 56, 'M380 290H620'),
          folds(7, -22, [
            [430, 270, 260, 520, 34, 22],
            [462, 270, 380, 470, 14, 20],
            [500, 270, 496, 430, -4, 18],
            [540, 270, 626, 480, -14, 20],
            [574, 270, 750, 530, -34, 22],
            [440, 310, 376, 120, 8, 22],
            [480, 310, 452, 120, 4, 20],
            [522, 310, 544, 120, -4, 20],
            [562, 310, 624, 120, -8, 22],
            [180, 900, 330, 820, -14, 18],
            [822, 900, 680, 826, 14, 18],
          ]),
          rumples(random, 6, 85),
        ],
        matte(colour),
      ) +
      cord(
        'M392 282Q500 306 610 282M390 298Q500 324 612 298M590 304C660 320 700 360 722 420M590 304C680 290 750 330 782 390',
        rope,
        13,
      ) +
      pompom(726, 428, 26, rope, random) +
      pompom(788, 398, 26, rope, random),
  };
};
