import type { Draw } from '../../drawing';
import { deepen } from '../../paint/colour';
import { withMirror } from '../../paint/geometry';
import { dome, folds, groove, rumples } from '../../paint/heights';
import { relief } from '../../paint/relief';
import { matte } from '../../paint/shaders';
import { shadow } from '../../paint/shadows';
import { bothSides, fill } from '../../paint/svg';
import { stitches, threadFor, weave } from '../../paint/textures';
import { leatherStrap } from '../../props/straps';
import { bead, brass, peg } from '../../props/trinkets';

const bag =
  'M186 384Q280 372 370 366Q500 388 630 366Q720 372 814 384C806 560 812 760 796 922Q792 948 764 950C600 962 400 962 236 950Q208 948 204 922C188 760 196 560 186 384Z';
const hem = withMirror('M190 436Q280 424 370 418Q435 429 500 429');

export const toteBag: Draw = ({ colour, random }) => ({
  stage: 'hanging',
  body:
    shadow(bag, 22) +
    leatherStrap('M398 380C420 250 460 70 500 66C540 70 580 250 602 380', 26) +
    fill('M190 384Q290 356 390 354Q500 346 610 354Q710 356 810 384V400H190Z', deepen(colour, 0.5)) +
    fill(bag, colour) +
    stitches(hem + withMirror('M190 394Q280 382 370 376Q435 387 500 387'), threadFor(colour)),
  lighting:
    weave(bag, colour, 1.1) +
    relief(
      bag,
      [
        dome(bag, 36, 17),
        folds(12, 17, [
          [366, 400, 230, 760, 20, 30],
          [634, 400, 776, 740, -20, 30],
          [380, 430, 620, 430, 90, 18],
          [206, 940, 340, 840, -10, 22],
          [794, 940, 670, 830, 10, 22],
          [330, 925, 690, 915, 10, 20],
        ]),
        groove(hem, 7, 3),
        rumples(random, 5, 85),
      ],
      matte(colour),
    ) +
    leatherStrap('M362 446C372 290 440 52 500 50C560 52 628 290 638 446', 32) +
    bothSides(bead(363, 428, 8, brass), bead(366, 398, 8, brass)) +
    peg(500, 86),
});
