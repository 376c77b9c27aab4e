import type { Draw } from '../../drawing';
import { materials } from '../../finishes';
import { cream, deepen, isDark } from '../../paint/colour';
import { box, circle } from '../../paint/geometry';
import { fill, tile } from '../../paint/svg';
import { stitches, weave } from '../../paint/textures';
import { brass } from '../../props/trinkets';
import { sock, stocking } from './stocking';

const sett = 150;
const stripe = (at: number, width: number, colour: string, opacity: number) =>
  fill(box(at, 0, width, sett), colour, opacity) + fill(box(0, at, sett, width), colour, opacity);

export const plaidStocking: Draw = (brief) => {
  const { colour } = brief;
  const dark = isDark(colour);
  const tartan =
    stripe(0, 56, dark ? '#0c1f1a' : '#6d5a44', dark ? 0.5 : 0.3) +
    stripe(66, 8, '#0c1f1a', 0.3) +
    stripe(132, 8, '#0c1f1a', 0.3) +
    stripe(26, 4, dark ? brass : cream, 0.7) +
    stripe(100, 6, dark ? cream : materials.red.colour, 0.6);
  const patches = circle(770, 800, 150) + circle(160, 920, 175);
  return stocking(
    brief,
    fill(sock, colour) +
      fill(sock, tile(sett, sett, tartan)) +
      fill(patches, deepen(colour, 0.15)) +
      weave(sock, colour) +
      stitches(circle(770, 800, 139) + circle(160, 920, 164), cream, 3, 10),
  );
};
