import { materials } from '../finishes';
import { brighten, deepen, umber } from '../paint/colour';
import { place, stroke } from '../paint/svg';

/** A flat band along a path, stitched down both edges. */
function strap(line: string, colour: string, width: number): string {
  const flat = { 'stroke-linecap': 'butt' };
  return (
    place(5, 7, [10, 5, 0].map((spread) => stroke(line, umber, width + spread, 0.06, flat)).join('')) +
    stroke(line, deepen(colour, 0.4), width, 1, flat) +
    stroke(line, colour, width - 3, 1, flat) +
    stroke(line, brighten(colour, 0.4), width - 8, 0.8, { ...flat, 'stroke-dasharray': '6 4' }) +
    stroke(line, colour, width - 11, 1, flat)
  );
}

export const leatherStrap = (line: string, width: number) =>
  strap(line, deepen(materials.tan.colour, 0.2), width);
