import type { Draw } from '../../drawing';
import { deepen, white } from '../../paint/colour';
import { box, circle } from '../../paint/geometry';
import { dome, raise } from '../../paint/heights';
import { relief } from '../../paint/relief';
import { matte } from '../../paint/shaders';
import { restingShadow } from '../../paint/shadows';
import { fill, linear, radial, stroke } from '../../paint/svg';
import { wire } from '../../props/trinkets';

const shell = box(280, 70, 440, 860, 76);
const camera = box(312, 102, 196, 204, 50);
const lens = (x: number, y: number) =>
  fill(circle(x, y, 36), '#121318') +
  wire(circle(x, y, 37), '#8b8e96', 6) +
  fill(circle(x, y, 18), radial([0.35, 0.35, 0.7], [0, '#5670a8'], [0.45, '#1b2340'], [1, '#07080c'])) +
  fill(circle(x - 7, y - 8, 4), white, 0.7);

export const phoneCase: Draw = ({ colour }) => ({
  stage: 'linen',
  body:
    restingShadow(shell, 22) +
    fill(
      box(274, 290, 12, 110, 5) + box(714, 240, 12, 70, 5) + box(714, 330, 12, 70, 5),
      deepen(colour, 0.3),
    ) +
    fill(shell, colour),
  lighting:
    relief(shell, [dome(shell, 18, 16), raise(stroke(camera, white, 14), 4, 7)], matte(colour, 0.3)) +
    fill(
      shell,
      linear(
        'diagonal',
        [0, white, 0.16],
        [0.45, white, 0.02],
        [0.5, deepen(colour, 0.6), 0],
        [1, deepen(colour, 0.6), 0.14],
      ),
    ) +
    fill(
      box(321, 111, 178, 186, 42),
      linear('diagonal', [0, deepen(colour, 0.4)], [1, deepen(colour, 0.16)]),
    ) +
    lens(370, 160) +
    lens(370, 248) +
    lens(450, 204) +
    fill(circle(456, 138, 12), '#f3ead2') +
    fill(circle(456, 270, 9), '#1b1c20'),
});
