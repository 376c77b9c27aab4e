import type { Draw } from '../../drawing';
import { white } from '../../paint/colour';
import { box, symmetric, withMirror } from '../../paint/geometry';
import { dome, folds, groove, raise, rumples } from '../../paint/heights';
import { relief } from '../../paint/relief';
import { matte } from '../../paint/shaders';
import { shadow } from '../../paint/shadows';
import { bothSides, fill } from '../../paint/svg';
import { stitches, threadFor, weave } from '../../paint/textures';
import { leatherStrap } from '../../props/straps';
import { bead, brass, peg } from '../../props/trinkets';

const cloth = symmetric(
  'M500 252C570 252 630 250 684 244C686 420 720 540 818 572C826 700 830 830 836 950C730 972 610 956 500 966',
);
const pocket = box(330, 690, 340, 190, 14);

export const apron: Draw = ({ colour, random }) => ({
  stage: 'hanging',
  body:
    bothSides(leatherStrap('M806 590C880 600 884 700 872 780S890 880 884 930', 22)) +
    shadow(cloth, 18) +
    fill(cloth, colour) +
    stitches(
      withMirror(
        'M500 284C570 284 630 282 672 278M672 256C674 430 712 548 806 582L823 938C730 958 610 942 500 952',
      ) +
        box(340, 700, 320, 170, 8) +
        'M500 700V870M340 724H660',
      threadFor(colour),
    ),
  lighting:
    weave(cloth, colour) +
    relief(
      cloth,
      [
        dome(cloth, 14, 6),
        folds(13, 26, [
          [270, 540, 230, 1100, 10, 40],
          [730, 540, 776, 1100, -10, 40],
          [345, 260, 310, 640, -14, 16],
          [655, 260, 694, 640, 14, 16],
          [420, 860, 400, 1060, 4, 30],
          [590, 860, 610, 1060, -4, 26],
        ]),
        raise(fill(pocket, white), 3, 4),
        groove('M334 690H666', 8, 5),
        rumples(random, 4, 85),
      ],
      matte(colour),
    ) +
    leatherStrap('M350 280C380 190 450 50 500 48C550 50 620 190 650 280', 26) +
    bothSides(bead(352, 274, 9, brass), bead(204, 594, 9, brass)) +
    peg(500, 76),
});
