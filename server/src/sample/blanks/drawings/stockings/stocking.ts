import type { Brief, Drawing } from '../../drawing';
import { cream, deepen } from '../../paint/colour';
import { box } from '../../paint/geometry';
import { dome, folds } from '../../paint/heights';
import { seeded } from '../../paint/random';
import { relief } from '../../paint/relief';
import { matte } from '../../paint/shaders';
import { shadow } from '../../paint/shadows';
import { sharedDrawing } from '../../paint/shared';
import { place, turn, within } from '../../paint/svg';
import { fur } from '../../paint/textures';
import { cord, peg } from '../../props/trinkets';

export const sock =
  'M378 300H744C742 420 722 540 738 650C752 740 720 796 650 832C560 878 470 946 356 956C250 964 190 900 204 826C216 764 290 738 346 694C400 650 384 470 378 300Z';
const cuff = box(356, 160, 408, 204, 30);
/** Patterned cloth is lit in a neutral tint, or a red sock's light would turn its white yarn pink. */
const patternTint = '#857468';

const tilted = (...content: string[]) => turn(-5, 560, 262, ...content);

/** Hangs a sock of any cloth from the mantel, under a fur cuff. `trim` is sewn on over its shading. */
export function stocking({ colour }: Brief, cloth: string, sheen = 0, trim = ''): Drawing {
  const shading = relief(
    sock,
    [
      dome(sock, 44, 30),
      folds(11, 15 + sheen * 12, [
        [350, 660, 600, 720, -30, 30],
        [330, 715, 520, 810, -26, 24],
        [380, 590, 580, 600, -26, 22],
        [470, 330, 490, 560, 10, 26],
        [660, 330, 640, 620, -12, 30],
      ]),
    ],
    matte(sheen ? colour : patternTint, sheen),
  );
  return {
    stage: 'mantel',
    body:
      tilted(
        shadow(sock + cuff, 22),
        cord('M716 180C706 110 716 60 738 52C764 62 762 120 744 180', deepen(colour, 0.1), 12),
        within(sock, cloth, shading, shadow(cuff, 14, 0.55)),
      ) +
      sharedDrawing('fur cuff', 'clear', () => tilted(place(560, 262, fur(408, 200, cream, seeded('fur'))))) +
      tilted(trim) +
      peg(719, 44),
  };
}
