import { umber } from '../paint/colour';
import { along, bend, box, ellipse, trace, type Curve, type Point } from '../paint/geometry';
import { fill, place, stroke } from '../paint/svg';
import { bead, metalSheen, wire } from './trinkets';

const chainShadow = (curve: Curve, width: number) =>
  place(5, 8, [1.5, 1, 0.5].map((share) => stroke(trace(curve), umber, width * share, 0.06)).join(''));

/** Oval links, lying flat and standing on edge by turns. */
export function cableChain(curve: Curve, colour: string, scale = 1): string {
  const links = (parity: number, link: string) =>
    along(curve, 17 * scale, (x, y, heading, index) =>
      index % 2 === parity ? place(x, y, link, heading, scale) : '',
    );
  return (
    chainShadow(curve, 14 * scale) +
    links(0, wire(ellipse(0, 0, 11.5, 7.5), colour, 4.4)) +
    links(1, wire('M-10 0H10', colour, 5.2))
  );
}

export const ballChain = (curve: Curve, colour: string) =>
  chainShadow(curve, 15) +
  wire(trace(curve), colour, 4) +
  along(curve, 21, (x, y) => bead(x, y, 8.6, colour));

/** The two strands of a necklace, from beyond the top of the canvas down to where its pendant hangs. */
export const strandsTo = ([x, y]: Point): Curve[] => [
  bend([x, y], [x - 190, y - 90], [x - 330, -20]),
  bend([x, y], [x + 170, y - 110], [x + 345, -20]),
];

/** The tapered loop that joins a pendant to its chain. */
export const bail = (x: number, top: number, bottom: number, colour: string) =>
  place(4, 6, fill(box(x - 14, top, 28, bottom - top, 14), umber, 0.2)) +
  fill(`M${x - 19} ${top + 12}q19 -24 38 0L${x + 9} ${bottom - 5}q-9 12 -18 0Z`, metalSheen(colour));
