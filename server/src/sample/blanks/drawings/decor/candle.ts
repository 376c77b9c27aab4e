import { mix } from '@giftshop/contract/personalization/colour';
import type { Draw } from '../../drawing';
import { cream, deepen } from '../../paint/colour';
import { ellipse } from '../../paint/geometry';
import { fill, linear, radial, stroke, within } from '../../paint/svg';
import { flecks } from '../../paint/textures';
import { brass, glow } from '../../props/trinkets';
import { roundness, standingShadow } from '../home/vessel';

const jar = 'M236 290V816C236 926 764 926 764 816V290Z';
const mouth = ellipse(500, 290, 264, 56);
const label = 'M306 412Q500 446 694 412V786Q500 826 306 786Z';
const flame = '#ffb14a';

export const candle: Draw = ({ colour }) => ({
  stage: 'table',
  body:
    standingShadow(500, 856, 264) +
    fill(jar, colour) +
    fill(jar, radial([0.5, 0.08, 0.5], [0, flame, 0.6], [1, flame, 0])) +
    roundness(jar, colour, 0.5) +
    stroke('M250 838C310 896 690 896 750 838', mix(colour, cream, 0.5), 5, 0.35) +
    fill(label, cream) +
    flecks(label, cream, 0.5) +
    stroke('M319 427Q500 458 681 427V776Q500 812 319 776Z', brass, 2.4) +
    fill(
      mouth,
      linear('across', [0, deepen(colour, 0.4)], [0.5, mix(colour, flame, 0.55)], [1, deepen(colour, 0.2)]),
    ) +
    within(
      mouth,
      fill(
        ellipse(500, 318, 250, 52),
        radial([0.5, 0.4, 0.55], [0, '#ffe3a1'], [0.4, '#fdf0d2'], [1, '#e8d5b4']),
      ),
    ) +
    stroke(mouth, mix(colour, cream, 0.25), 9) +
    stroke(
      mouth,
      linear('across', [0, cream, 0.1], [0.2, cream, 0.85], [0.6, cream, 0.2], [1, cream, 0.5]),
      2.5,
    ) +
    glow(500, 240, 230) +
    fill(
      'M503 142C512 190 534 224 530 256C528 296 472 296 470 256C468 220 494 188 503 142Z',
      radial([0.5, 0.68, 0.62], [0, '#fffef6'], [0.55, '#ffeaa6'], [1, '#ff9d35']),
    ) +
    stroke('M500 312Q498 290 503 272', '#3a2414', 5),
  lighting: fill(
    label,
    linear(
      'across',
      [0, deepen(cream, 0.7), 0.08],
      [0.25, cream, 0],
      [0.55, deepen(cream, 0.7), 0],
      [1, deepen(cream, 0.7), 0.2],
    ),
  ),
});
