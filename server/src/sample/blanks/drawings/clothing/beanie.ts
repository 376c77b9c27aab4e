import type { Draw } from '../../drawing';
import { cream, deepen, white } from '../../paint/colour';
import { box, circle, symmetric, xy } from '../../paint/geometry';
import { dome, folds, raise } from '../../paint/heights';
import { relief } from '../../paint/relief';
import { matte } from '../../paint/shaders';
import { restingShadow, shadow } from '../../paint/shadows';
import { sharedDrawing } from '../../paint/shared';
import { fill, repeat, stroke, within } from '../../paint/svg';
import { pompom, stitches, weave } from '../../paint/textures';

const crown = symmetric('M500 226C690 226 790 400 796 670C700 670 600 670 500 670');
const cuff = symmetric('M500 640C600 640 700 636 790 642C826 650 822 880 796 896C700 912 600 912 500 912');
const label = box(310, 682, 380, 176, 12);

/** Where a rib crosses height `y`: `across` runs from -1 to 1, and the ribs draw together at the top. */
const ribX = (across: number, y: number) =>
  500 +
  318 * Math.sin(across * 1.3) * (y > 640 ? 1.04 : Math.sqrt(Math.max(0, 1 - ((670 - y) / 462) ** 2.3)));

export const beanie: Draw = ({ colour, random }) => {
  const ribs = (draw: (across: number) => string) => repeat(27, (rib) => draw(rib / 13 - 1));
  const ridges = ribs((across) =>
    repeat(48, (row) => (row ? 'L' : 'M') + xy(ribX(across, 214 + row * 15), 214 + row * 15)),
  );
  const knit = ribs((across) =>
    repeat(58, (row) => `M${xy(ribX(across, 226 + row * 12) - 6, 220 + row * 12)}l6 9l6 -9`),
  );
  const whole = crown + cuff;
  return {
    stage: 'linen',
    body:
      restingShadow(whole + circle(500, 165, 100), 22) +
      fill(whole, colour) +
      within(whole, stroke(knit, deepen(colour, 0.55), 1.8, 0.4)) +
      relief(
        whole,
        [
          dome(whole, 60, 40),
          dome(cuff, 14, 12),
          raise(stroke(ridges, white, 13), 3, 5),
          folds(9, -18, [
            [470, 230, 350, 440, 20, 22],
            [530, 230, 660, 430, -20, 22],
            [500, 220, 505, 400, 0, 18],
          ]),
        ],
        matte(colour),
      ) +
      within(crown, shadow(circle(496, 168, 104) + box(180, 622, 640, 14), 7, 0.3)) +
      stroke('M206 644Q500 632 794 644', deepen(colour, 0.7), 3, 0.5) +
      sharedDrawing('bobble', 'clear', () => pompom(500, 165, 112, deepen(cream, 0.05), random)) +
      shadow(label, 5, 0.45) +
      fill(label, cream) +
      weave(label, cream, 0.8) +
      stitches(box(319, 691, 362, 158, 7), deepen(cream, 0.4), 1.8),
  };
};
