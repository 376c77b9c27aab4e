import { mix } from '@giftshop/contract/personalization/colour';
import { cream, deepen, isDark } from '../../paint/colour';
import { dome, groove, type HeightLayer } from '../../paint/heights';
import { relief } from '../../paint/relief';
import { matte } from '../../paint/shaders';
import { fill, radial, stroke } from '../../paint/svg';
import { flecks, stitches } from '../../paint/textures';

/** A padded piece of grained leather with a burnished edge, saddle-stitched along `seam`. */
export const leather = (outline: string, seam: string, colour: string, shaping: HeightLayer[] = []) =>
  fill(
    outline,
    radial([0.36, 0.32, 0.85], [0, mix(colour, cream, 0.09)], [0.55, colour], [1, deepen(colour, 0.22)]),
  ) +
  flecks(outline, colour, isDark(colour) ? 0.9 : 0.55) +
  relief(
    outline,
    [dome(outline, 7, 4), dome(outline, 50, 14), groove(seam, 10, 4), ...shaping],
    matte(colour, 0.2),
  ) +
  stroke(outline, deepen(colour, 0.55), 4) +
  stitches(seam, mix(colour, cream, 0.62), 3.2, 10);
