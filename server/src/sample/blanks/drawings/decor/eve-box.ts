import type { Draw } from '../../drawing';
import { deepen } from '../../paint/colour';
import { box } from '../../paint/geometry';
import { groove } from '../../paint/heights';
import { restingShadow } from '../../paint/shadows';
import { fill, linear, repeat, stroke, turn } from '../../paint/svg';
import { timber } from '../../paint/textures';
import { bead, brass, metalSheen } from '../../props/trinkets';
import { slab } from '../home/woodwork';

const lid = box(130, 236, 740, 538, 14);
const front = 'M136 770H872L856 892H160Z';
const corner = (x: number, y: number, degrees: number) =>
  turn(
    degrees,
    x,
    y,
    fill(
      `M${x} ${y + 14}q0 -14 14 -14h56q-6 22 -30 26q-12 2 -14 14q-4 24 -26 30Z`,
      metalSheen(brass, 'diagonal'),
    ),
    bead(x + 16, y + 16, 5, deepen(brass, 0.3)),
  );

export const eveBox: Draw = ({ colour, random }) => ({
  stage: 'linen',
  body: turn(
    -4,
    500,
    505,
    restingShadow('M140 260H884L866 896H160Z', 28),
    timber(front, deepen(colour, 0.22), random),
    fill(
      repeat(
        3,
        (joint) =>
          box(146 + joint * 5, 806 + joint * 32, 26, 16) + box(838 - joint * 4, 806 + joint * 32, 26, 16),
      ),
      deepen(colour, 0.55),
      0.7,
    ),
    fill(front, linear('down', [0, deepen(colour, 0.9), 0.1], [1, deepen(colour, 0.9), 0.3])),
    fill(box(250, 226, 90, 18, 8) + box(660, 226, 90, 18, 8), metalSheen(brass, 'down')),
    slab(lid, colour, random, { thickness: 22, routing: [groove(box(172, 276, 656, 458, 10), 6, 3)] }),
    corner(130, 236, 0),
    corner(870, 236, 90),
    corner(870, 774, 180),
    corner(130, 774, 270),
    fill(box(466, 774, 76, 22, 6) + 'M484 790h40v44q0 22 -20 22t-20 -22Z', metalSheen(brass)),
    stroke('M484 797h40', deepen(brass, 0.7), 2),
    bead(504, 832, 9, brass),
  ),
});
