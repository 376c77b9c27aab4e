import type { Draw } from '../../drawing';
import { cream, deepen } from '../../paint/colour';
import { star } from '../../paint/geometry';
import { fill, repeat, stroke } from '../../paint/svg';
import { flecks, pompom, stitches } from '../../paint/textures';
import { brass, cord, pool } from '../../props/trinkets';
import { sock, stocking } from './stocking';

const pitch = 104;
const quilting = repeat(
  14,
  (line) => `M${line * pitch - 500} 300l700 700M${line * pitch + 228} 300l-700 700`,
);
const studs = repeat(84, (index) => {
  const row = Math.floor(index / 7);
  return star(228 + (index % 7) * pitch - (row % 2) * (pitch / 2), 404 + row * (pitch / 2), 11, 4.6, 0.1);
});

export const velvetStocking: Draw = (brief) => {
  const { colour, random } = brief;
  const dangling = (x: number, y: number) =>
    cord(`M752 360Q${x} 400 ${x} ${y}`, brass, 6) +
    pool(x + 10, y + 14, 48, 48, 0.3) +
    pompom(x, y, 32, cream, random);
  return stocking(
    brief,
    fill(sock, colour) +
      flecks(sock, colour, 0.7) +
      [26, 14, 5].map((width) => stroke(quilting, deepen(colour, 0.6), width, 0.1)).join('') +
      stitches(quilting, brass, 1.4, 5) +
      fill(studs, brass),
    0.7,
    dangling(800, 476) + dangling(762, 548),
  );
};
