import { deepen } from '../../paint/colour';
import { dome, type HeightLayer } from '../../paint/heights';
import { relief } from '../../paint/relief';
import { polished } from '../../paint/shaders';
import { restingShadow } from '../../paint/shadows';
import { fill, place, stroke } from '../../paint/svg';
import { flecks } from '../../paint/textures';

/** Polished metal with a rounded edge, lying on the cloth. `shaping` adds to its surface. */
export const metalPlate = (outline: string, colour: string, shaping: HeightLayer[] = []) =>
  restingShadow(outline, 20) +
  place(2, 6, fill(outline, deepen(colour, 0.62))) +
  relief(outline, [dome(outline, 7, 4), ...shaping], polished(colour)) +
  flecks(outline, colour, 0.25, 9) +
  stroke(outline, deepen(colour, 0.45), 1.4, 0.7);
