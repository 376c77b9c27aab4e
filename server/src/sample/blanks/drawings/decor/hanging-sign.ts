import type { Draw } from '../../drawing';
import { materials } from '../../finishes';
import { umber } from '../../paint/colour';
import { along, bend, symmetric, withMirror } from '../../paint/geometry';
import { groove } from '../../paint/heights';
import { bothSides, place, stroke } from '../../paint/svg';
import { punchedHole } from '../../paint/textures';
import { bead, bow, cord, pool } from '../../props/trinkets';
import { slab } from '../home/woodwork';

const plaque = symmetric(
  'M500 372C620 372 740 372 850 372C850 406 874 430 908 430C908 560 908 680 908 806C874 806 850 830 850 864C740 864 620 864 500 864',
);
const border = symmetric(
  'M500 398C620 398 730 398 828 398C836 428 854 446 882 452C882 560 882 680 882 784C854 790 836 808 828 838C730 838 620 838 500 838',
);
const twine = withMirror('M500 110L240 420');

export const hangingSign: Draw = ({ colour, accent, random }) => ({
  stage: 'hanging',
  body:
    slab(plaque, colour, random, { thickness: 14, routing: [groove(border, 7, 4)] }) +
    bothSides(punchedHole(240, 422, 10, colour)) +
    place(5, 8, stroke(twine, umber, 10, 0.12)) +
    cord(twine, '#c7a877', 9) +
    [-1, 1]
      .map((side) =>
        along(
          bend([500 + side * 198, 346], [500 + side * 150, 289], [500 + side * 96, 224]),
          38,
          (x, y) => pool(x + 8, y + 12, 26, 26, 0.25) + bead(x, y, 20, materials.oak.colour),
        ),
      )
      .join('') +
    bow(500, 112, accent),
});
