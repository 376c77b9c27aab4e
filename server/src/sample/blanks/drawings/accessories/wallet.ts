import type { Draw } from '../../drawing';
import { deepen, white } from '../../paint/colour';
import { box } from '../../paint/geometry';
import { raise } from '../../paint/heights';
import { restingShadow, shadow } from '../../paint/shadows';
import { fill, stroke, turn } from '../../paint/svg';
import { brass, metalSheen } from '../../props/trinkets';
import { leather } from './leather';

const front = box(130, 290, 740, 520, 38);
const back = box(130, 280, 756, 546, 40);
const card = (x: number, y: number, colour: string) =>
  shadow(box(x, y, 470, 200, 20), 5, 0.35) + fill(box(x, y, 470, 200, 20), colour);

export const wallet: Draw = ({ colour }) => ({
  stage: 'linen',
  body: turn(
    -6,
    500,
    550,
    restingShadow(back, 24),
    fill(back, deepen(colour, 0.4)),
    stroke(box(136, 284, 742, 534, 38), deepen(colour, 0.85), 3),
    turn(3, 500, 300, card(330, 168, '#41566b')),
    turn(
      -3,
      500,
      300,
      card(240, 206, '#efe7d8'),
      fill(box(290, 238, 60, 44, 8), metalSheen(brass, 'diagonal')),
    ),
    leather(front, 'M186 314H822Q846 314 846 338V762Q846 786 822 786H186', colour, [
      raise(fill(box(120, 280, 56, 540), white), 10, 7),
    ]),
  ),
});
