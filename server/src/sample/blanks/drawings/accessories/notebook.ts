import type { Draw } from '../../drawing';
import { cream, deepen, umber } from '../../paint/colour';
import { box } from '../../paint/geometry';
import { groove } from '../../paint/heights';
import { restingShadow } from '../../paint/shadows';
import { fill, place, repeat, stroke, turn } from '../../paint/svg';
import { ribbing } from '../../paint/textures';
import { brass, metalSheen } from '../../props/trinkets';
import { leather } from './leather';

const cover = 'M214 110H744Q780 110 780 146V844Q780 880 744 880H214Q198 880 198 864V126Q198 110 214 110Z';
const band = box(712, 107, 30, 790, 3);
const pen = 'M866 200q0 -14 14 -14t14 14v520l-12 60h-4l-12 -60Z';

export const notebook: Draw = ({ colour, accent }) => ({
  stage: 'linen',
  body:
    turn(
      4,
      490,
      500,
      place(14, 18, restingShadow(cover, 18) + fill(cover, deepen(colour, 0.45))),
      fill('M330 880h34l10 92l-19 -16l-15 20Z', accent),
      fill(box(208, 122, 580, 770, 30), cream),
      stroke(
        repeat(3, (leaf) => box(208, 122, 572 + leaf * 3, 761 + leaf * 3, 30)),
        umber,
        0.8,
        0.3,
      ),
      leather(cover, 'M262 130H740Q760 130 760 150V840Q760 860 740 860H262', colour, [
        groove('M240 100V890', 12, 7),
      ]),
      place(4, 0, fill(band, umber, 0.28)),
      fill(band, deepen(colour, 0.3)),
      ribbing(band, deepen(colour, 0.3), 5),
    ) +
    turn(
      3,
      880,
      200,
      restingShadow(pen, 9) +
        fill(pen, metalSheen(brass)) +
        stroke('M867 400h26M867 408h26M867 720h26', umber, 1.6, 0.5) +
        fill(box(876, 210, 8, 150, 4), metalSheen(deepen(brass, 0.2))),
    ),
});
