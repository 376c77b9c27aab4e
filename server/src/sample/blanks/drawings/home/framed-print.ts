import type { Draw } from '../../drawing';
import { brighten, deepen, umber, white } from '../../paint/colour';
import { box } from '../../paint/geometry';
import { shadow } from '../../paint/shadows';
import { fill, linear, stroke, within } from '../../paint/svg';
import { flecks, timber } from '../../paint/textures';
import { pool } from '../../props/trinkets';

const frame = box(176, 96, 648, 768, 3);
const glass = box(212, 132, 576, 696);
const sheet = box(264, 184, 472, 592);
const rails = 'M176 96H824L788 132H212ZM176 864L212 828H788L824 864Z';
const mount = '#f5f1e8';

export const framedPrint: Draw = ({ colour, random }) => ({
  stage: 'table',
  body:
    shadow(frame, 26, 0.3) +
    pool(510, 864, 390, 20, 0.8) +
    timber(frame, colour, random, 'down') +
    timber(rails, colour, random) +
    stroke('M176 96l36 36M824 96l-36 36M176 864l36 -36M824 864l-36 -36', deepen(colour, 0.6), 1.4, 0.6) +
    stroke('M178 862V98H822M790 132V830H212', brighten(colour, 0.4), 4, 0.8) +
    stroke('M822 98V862H178M210 828V130H788', deepen(colour, 0.5), 4, 0.7) +
    fill(glass, mount) +
    flecks(glass, mount, 0.4) +
    within(
      glass,
      [44, 34, 24, 14, 6].map((width) => stroke('M212 840V132H800', umber, width, 0.05)).join(''),
    ) +
    fill(sheet, '#fffdf8') +
    stroke('M262 778V182H738', deepen(mount, 0.24), 5) +
    stroke('M738 184V778H264', white, 5),
  lighting: fill(
    glass,
    linear(
      'diagonal',
      [0, white, 0.2],
      [0.3, white, 0.08],
      [0.305, white, 0],
      [0.6, umber, 0],
      [1, umber, 0.06],
    ),
  ),
});
