import type { Draw } from '../../drawing';
import { umber } from '../../paint/colour';
import { circle, ellipse } from '../../paint/geometry';
import { sphere } from '../../paint/heights';
import { relief } from '../../paint/relief';
import { glossy } from '../../paint/shaders';
import { shadow } from '../../paint/shadows';
import { fill, group, place, repeat, stroke } from '../../paint/svg';
import { bow, brass, metalSheen, wire } from '../../props/trinkets';

const ball = circle(500, 596, 335);
const cap = `M452 208Q500 194 548 208L554 268${[4, 3, 1, -1, -3, -4].map((rise) => `q-9 20 -18 ${rise}`).join('')}Z`;

export const bauble: Draw = ({ colour, accent }) => {
  const glass = relief(ball, [sphere(500, 596, 335)], glossy(colour));
  return {
    stage: 'hanging',
    body: shadow(ball, 36, 0.26) + fill(ball, colour) + glass,
    // Faintly again over the lettering: foil keeps most of its brightness in shade.
    lighting:
      group({ opacity: 0.25 }, glass) +
      wire(ellipse(500, 180, 19, 28), brass, 6) +
      place(2, 6, fill(cap, umber, 0.3)) +
      fill(cap, metalSheen(brass)) +
      stroke(
        repeat(7, (flute) => `M${461 + flute * 13} 214L${457 + flute * 14.4} 266`),
        umber,
        2,
        0.2,
      ) +
      wire('M452 209Q500 220 548 209', brass, 5) +
      bow(500, 142, accent),
  };
};
