import type { Draw } from '../../drawing';
import { deepen, white } from '../../paint/colour';
import { box, circle, heart, star } from '../../paint/geometry';
import { dome } from '../../paint/heights';
import { relief } from '../../paint/relief';
import { glossy } from '../../paint/shaders';
import { shadow } from '../../paint/shadows';
import { fill, linear, place, stroke } from '../../paint/svg';
import { flecks, punchedHole } from '../../paint/textures';
import { bow, brass, metalSheen } from '../../props/trinkets';

const glaze = linear('diagonal', [0.1, white, 0.14], [0.36, white, 0.07], [0.38, white, 0.01], [1, white, 0]);

/** A flat, glazed ornament with a gilded edge, hung by a ribbon through the hole at `holeY`. */
const ceramic =
  (outline: string, holeY: number, bowY: number): Draw =>
  ({ colour, accent }) => ({
    stage: 'hanging',
    body:
      shadow(outline, 28, 0.3) +
      place(6, 8, fill(outline, deepen(brass, 0.55))) +
      fill(outline, colour) +
      flecks(outline, colour, 0.3),
    lighting:
      relief(outline, [dome(outline, 20, 14), dome(outline, 90, 22)], glossy(colour)) +
      fill(outline, glaze) +
      stroke(outline, metalSheen(brass, 'diagonal'), 8) +
      punchedHole(500, holeY, 13, colour) +
      fill(box(492, bowY, 16, holeY - bowY + 2, 7), deepen(accent, 0.12)) +
      bow(500, bowY, accent),
  });

export const ceramicDisc = ceramic(circle(500, 586, 345), 292, 164);
export const ceramicStar = ceramic(star(500, 580, 450, 255), 246, 122);
export const ceramicHeart = ceramic(heart(500, 300, 790), 342, 176);
