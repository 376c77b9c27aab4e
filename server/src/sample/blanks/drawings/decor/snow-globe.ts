import type { Draw } from '../../drawing';
import { white } from '../../paint/colour';
import { circle, ellipse, xy } from '../../paint/geometry';
import { sphere } from '../../paint/heights';
import { relief } from '../../paint/relief';
import { glossy } from '../../paint/shaders';
import { fill, linear, place, radial, repeat, stroke, within } from '../../paint/svg';
import { timber } from '../../paint/textures';
import { brass, metalSheen } from '../../props/trinkets';
import { roundness, standingShadow } from '../home/vessel';

const globe = circle(500, 420, 336);
const plinth =
  'M290 700Q500 770 710 700C716 760 760 810 764 868C740 944 260 944 236 868C240 810 284 760 290 700Z';
const water = '#d3e5f0';

const spruce = repeat(5, (tier) => {
  const [top, reach] = [tier * 22 - 130, 16 + tier * 8];
  const bough = (depth: number, span: number) =>
    `M0 ${top}Q${xy(span * 0.4, top + depth * 0.7)} ${xy(span, top + depth)}Q0 ${top + depth + 10} ${xy(-span, top + depth)}Q${xy(-span * 0.4, top + depth * 0.7)} 0 ${top}Z`;
  return (
    fill(bough(42, reach), linear('across', [0, '#5b8468'], [1, '#27493a'])) +
    stroke(`M${xy(-reach * 0.8, top + 39)}q${xy(reach * 0.5, 5)} ${xy(reach, 2)}`, white, 3.5, 0.9)
  );
});

export const snowGlobe: Draw = ({ colour, random }) => ({
  stage: 'table',
  body:
    standingShadow(500, 884, 264) +
    fill(
      globe,
      radial([0.5, 0.44, 0.56], [0, '#f3f8fb'], [0.62, water], [0.9, '#9fc0d8', 0.92], [1, '#7ba2c2', 0.8]),
    ) +
    within(
      globe,
      fill(ellipse(380, 730, 330, 116), linear('down', [0, white], [0.5, '#d3e0e8'])),
      place(226, 600, spruce, 0, 1.25),
      place(376, 668, spruce, 0, 0.5),
      place(300, 660, spruce, 0, 0.85),
      place(772, 606, spruce, 0, 1.3),
      place(630, 676, spruce, 0, 0.45),
      place(700, 668, spruce, 0, 0.85),
      fill(ellipse(600, 760, 380, 112), linear('down', [0, white], [0.5, '#dfe8ee'])),
      repeat(220, () =>
        fill(circle(random(170, 830), random(90, 680), random(1.5, 5.5)), white, random(0.6, 1)),
      ),
    ),
  lighting:
    relief(globe, [sphere(500, 420, 336)], glossy('#c4e0f7')) +
    stroke(globe, white, 3, 0.7) +
    timber(plinth, colour, random) +
    roundness(plinth, colour, 0.14) +
    stroke('M292 702Q500 772 708 702', metalSheen(brass), 16) +
    stroke('M242 856C290 922 710 922 758 856', metalSheen(brass), 6),
});
