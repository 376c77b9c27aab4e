import type { Draw } from '../../drawing';
import { deepen, white } from '../../paint/colour';
import { ellipse, hole, symmetric } from '../../paint/geometry';
import { dome, raise } from '../../paint/heights';
import { relief } from '../../paint/relief';
import { metalTones, polished } from '../../paint/shaders';
import { restingShadow } from '../../paint/shadows';
import { fill, linear, stroke, within } from '../../paint/svg';
import { metalSheen } from '../../props/trinkets';

const outside = symmetric('M500 170C690 170 836 270 836 430C836 500 828 560 800 626C750 740 640 812 500 812');
const bore = ellipse(500, 366, 296, 166);
const throughBore = hole(500, 408, 250, 112);
/** Everything nearer than the far wall: the two shoulders and the table between them. */
const front = outside + hole(500, 366, 296, 166);
const table = ellipse(500, 610, 226, 182);

export const signetRing: Draw = ({ colour }) => {
  const { dark, body, bright } = metalTones(colour);
  const farWall = linear(
    'across',
    [0, dark],
    [0.16, deepen(body, 0.35)],
    [0.42, body],
    [0.62, bright],
    [0.8, deepen(body, 0.2)],
    [1, dark],
  );
  return {
    stage: 'satin',
    body:
      restingShadow(outside + throughBore, 30) +
      within(bore, fill(outside + throughBore, farWall)) +
      relief(
        front,
        [dome(front, 14, 11), dome(front, 50, 44), raise(fill(table, white), 26, 30)],
        polished(colour),
      ) +
      stroke(front, deepen(colour, 0.5), 1.6, 0.7) +
      relief(table, [dome(table, 6, 4)], polished(colour)) +
      stroke(table, metalSheen(colour, 'diagonal'), 5),
  };
};
