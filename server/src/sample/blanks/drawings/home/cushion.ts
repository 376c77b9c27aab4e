import type { Draw } from '../../drawing';
import { deepen } from '../../paint/colour';
import { dome, folds, rumples } from '../../paint/heights';
import { relief } from '../../paint/relief';
import { matte } from '../../paint/shaders';
import { shadow } from '../../paint/shadows';
import { fill, stroke } from '../../paint/svg';
import { weave } from '../../paint/textures';
import { cord, pool } from '../../props/trinkets';

const cover =
  'M146 142C300 176 420 168 500 176C600 164 720 172 852 136Q872 134 868 156C838 340 850 660 886 846Q890 868 866 866C660 850 340 856 134 870Q110 872 114 848C152 660 158 350 128 162Q124 138 146 142Z';

export const cushion: Draw = ({ colour, random }) => ({
  stage: 'table',
  body:
    shadow(cover, 30, 0.28) + pool(510, 864, 450, 30, 0.6) + cord(cover, colour, 15) + fill(cover, colour),
  lighting:
    weave(cover, colour) +
    relief(
      cover,
      [
        dome(cover, 90, 74),
        folds(11, -17, [
          [130, 150, 310, 260, -14, 22],
          [134, 160, 230, 340, 12, 20],
          [866, 144, 690, 256, 14, 22],
          [862, 160, 780, 350, -12, 20],
          [120, 860, 300, 770, 12, 22],
          [124, 846, 226, 670, -10, 18],
          [880, 858, 700, 770, -12, 22],
          [874, 840, 786, 660, 10, 18],
          [498, 130, 510, 270, 6, 24],
        ]),
        rumples(random, 4.5),
      ],
      matte(colour),
    ) +
    stroke(cover, deepen(colour, 0.4), 2, 0.5),
});
