import { deepen } from '../../paint/colour';
import { dome, type HeightLayer } from '../../paint/heights';
import type { Random } from '../../paint/random';
import { relief } from '../../paint/relief';
import { matte } from '../../paint/shaders';
import { restingShadow } from '../../paint/shadows';
import { fill, place, repeat } from '../../paint/svg';
import { timber } from '../../paint/textures';

interface Cutting {
  thickness: number;
  grain?: 'across' | 'down';
  /** Grooves and panels routed into the face. */
  routing?: HeightLayer[];
}

/** A piece of timber with eased edges, its side showing below it, and its shadow. */
export function slab(
  outline: string,
  colour: string,
  random: Random,
  { thickness, grain, routing = [] }: Cutting,
) {
  const steps = Math.ceil(thickness / 3);
  return (
    place(thickness * 0.35, thickness, restingShadow(outline, 18)) +
    repeat(steps, (step) => {
      const depth = thickness * (1 - step / steps);
      return place(depth * 0.35, depth, fill(outline, deepen(colour, 0.32 + (0.2 * depth) / thickness)));
    }) +
    timber(outline, colour, random, grain) +
    relief(outline, [dome(outline, 7, 5), ...routing], matte(colour))
  );
}
