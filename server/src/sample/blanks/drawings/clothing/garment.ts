import type { Brief, Drawing } from '../../drawing';
import { deepen } from '../../paint/colour';
import { symmetric } from '../../paint/geometry';
import { dome, folds, groove, rumples, type Fold, type HeightLayer } from '../../paint/heights';
import { relief } from '../../paint/relief';
import { matte } from '../../paint/shaders';
import { restingShadow } from '../../paint/shadows';
import { fill, linear, stroke, within } from '../../paint/svg';
import { flecks, ribbing, stitches, threadFor } from '../../paint/textures';

interface Cut {
  outline: string;
  /** Where one piece of cloth is sewn to another. */
  seams: string;
  /** Where one piece lies beside or over another, as a sleeve does the body. */
  overlaps?: string;
  topstitching: string;
  /** Cuffs, collars and hems. */
  ribbed: string;
  /** The inside of the back, seen through the neck. */
  opening: string;
  folds: Fold[];
  /** From 1 for jersey to about 2 for fleece. */
  thickness: number;
  shaping?: HeightLayer[];
}

/** A round neck whose top is at `y`: its band, the opening inside that, and the seam round it. */
export function crewNeck(y: number) {
  const band = symmetric(
    `M500 ${y + 16}C540 ${y + 16} 570 ${y + 10} 594 ${y}C604 ${y + 2} 614 ${y + 6} 622 ${y + 11}C614 ${y + 84} 566 ${y + 122} 500 ${y + 122}`,
  );
  const opening = symmetric(
    `M500 ${y + 40}C536 ${y + 40} 566 ${y + 34} 588 ${y + 24}C574 ${y + 72} 544 ${y + 94} 500 ${y + 94}`,
  );
  return { band, opening };
}

/** A knitted garment laid flat. `fittings` such as cords and studs lie on top of its shading. */
export function garment({ colour, random }: Brief, cut: Cut, fittings = ''): Drawing {
  const { outline, seams, overlaps = '', opening, thickness } = cut;
  const shading = relief(
    outline,
    [
      dome(outline, 13 * thickness, 7 * thickness, overlaps),
      folds(5 + 3 * thickness, 10 + 4 * thickness, cut.folds),
      groove(seams, 7, 3.2 * thickness),
      rumples(random, 4.6),
      ...(cut.shaping ?? []),
    ],
    matte(colour),
  );
  return {
    stage: 'linen',
    body:
      restingShadow(outline, 10 + 4 * thickness) +
      fill(outline, colour) +
      flecks(outline, colour, 0.55, 2) +
      within(
        outline,
        ribbing(cut.ribbed, colour, 5 + 2 * thickness),
        stitches(cut.topstitching, threadFor(colour), 1.3, 4),
      ) +
      fill(
        opening,
        linear('down', [0, deepen(colour, 0.42)], [0.6, deepen(colour, 0.24)], [1, deepen(colour, 0.4)]),
      ),
    lighting:
      shading +
      within(
        outline,
        stroke(seams + opening, deepen(colour, 0.6), 1.6, 0.45),
        stroke(overlaps, deepen(colour, 0.8), 2.6, 0.6),
      ) +
      fittings,
  };
}
