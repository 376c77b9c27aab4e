import type { Draw } from '../../drawing';
import { cream, deepen, white } from '../../paint/colour';
import { ellipse } from '../../paint/geometry';
import { dome } from '../../paint/heights';
import { relief } from '../../paint/relief';
import { glossy } from '../../paint/shaders';
import { haze } from '../../paint/shadows';
import { fill, linear, radial, stroke, within } from '../../paint/svg';
import { brass, metalSheen } from '../../props/trinkets';
import { roundness, standingShadow } from './vessel';

const cup = 'M170 290V770C170 900 690 900 690 770V290Z';
const handle =
  'M680 372C800 320 916 390 908 530C900 670 790 744 680 742V680C770 680 842 622 848 526C852 424 770 392 680 440Z';
const mouth = ellipse(430, 290, 258, 58);

export const mug: Draw = ({ colour }) => ({
  stage: 'table',
  body:
    standingShadow(430, 822, 260) +
    fill(handle, colour) +
    relief(handle, [dome(handle + 'M620 372h70v68h-70ZM620 680h70v62h-70Z', 14, 11)], glossy(colour)) +
    fill(cup, colour),
  lighting:
    roundness(cup, colour, 0.5) +
    fill(mouth, linear('across', [0, deepen(cream, 0.32)], [0.65, cream], [1, deepen(cream, 0.1)])) +
    within(
      mouth,
      fill(ellipse(430, 326, 246, 54), '#c39a6b'),
      fill(ellipse(430, 331, 238, 52), radial([0.6, 0.3, 0.7], [0, '#7d4c2b'], [1, '#40220f'])),
    ) +
    stroke(mouth, metalSheen(brass), 9) +
    haze(
      stroke('M390 270C330 200 450 160 390 70M470 270C440 210 520 180 490 110', white, 18),
      12,
      white,
      0.36,
    ),
});
