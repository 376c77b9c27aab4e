import type { Draw } from '../../drawing';
import { box, hole, symmetric } from '../../paint/geometry';
import { groove } from '../../paint/heights';
import { leatherStrap } from '../../props/straps';
import { slab } from './woodwork';

const board =
  symmetric(
    'M500 50C548 50 574 82 572 124C570 170 548 200 556 246C564 290 640 292 716 296C776 300 800 330 800 384C800 550 800 710 800 872C800 916 772 938 730 938C650 938 580 938 500 938',
  ) + hole(500, 118, 22);

export const cuttingBoard: Draw = ({ colour, random }) => ({
  stage: 'linen',
  body:
    leatherStrap('M510 130C600 190 720 170 740 110', 16) +
    slab(board, colour, random, {
      thickness: 16,
      grain: 'down',
      routing: [groove(box(238, 338, 524, 564, 44), 15, 7)],
    }) +
    leatherStrap('M508 108C580 40 760 30 740 112', 16),
});
