import type { Draw } from '../../drawing';
import { materials } from '../../finishes';
import { deepen, white } from '../../paint/colour';
import { box, ellipse } from '../../paint/geometry';
import { fill, linear, place, stroke } from '../../paint/svg';
import { flecks } from '../../paint/textures';
import { metalSheen } from '../../props/trinkets';
import { roundness, standingShadow } from './vessel';

const cup =
  'M290 262Q500 312 710 262C708 480 690 700 664 868C654 926 346 926 336 868C310 700 292 480 290 262Z';
const rim = 'M288 222Q500 270 712 222L710 268Q500 322 290 268Z';
const lid = 'M282 190V222C300 266 700 266 718 222V190Z';
const steel = materials.silver.colour;
const plastic = '#e6eaec';

export const tumbler: Draw = ({ colour }) => ({
  stage: 'table',
  body: standingShadow(500, 884, 170) + fill(cup, colour) + flecks(cup, colour, 0.45),
  lighting:
    roundness(cup, colour, 0.2) +
    fill(rim, metalSheen(steel)) +
    fill(lid, plastic) +
    roundness(lid, plastic, 0.8) +
    fill(ellipse(500, 190, 218, 36), '#f4f6f7') +
    fill(
      ellipse(500, 191, 198, 28),
      linear('across', [0, deepen(plastic, 0.34)], [0.7, plastic], [1, deepen(plastic, 0.1)]),
    ) +
    stroke(ellipse(500, 190, 216, 35), white, 3, 0.9) +
    fill(ellipse(540, 194, 24, 7), deepen(plastic, 0.7)) +
    place(540, 196, fill(box(-12, -166, 24, 168, 5), metalSheen(steel)), 9),
});
