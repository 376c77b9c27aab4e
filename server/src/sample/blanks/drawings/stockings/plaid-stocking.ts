import type { Draw } from '../../drawing';
import { materials } from '../../finishes';
import { CREAM, deepen, isDark } from '../../paint/colour';
import { box, circle } from '../../paint/geometry';
import { fill, tile } from '../../paint/svg';
import { stitches, weave } from '../../paint/textures';
import { BRASS } from '../../props/trinkets';
import { sock, stocking } from './stocking';

const SETT = 150;
const stripe = (at: number, width: number, colour: string, opacity: number) =>
  fill(box(at, 0, width, SETT), colour, opacity) + fill(box(0, at, SETT, width), colour, opacity);

export const plaidStocking: Draw = (brief) => {
  const { colour } = brief;
  const dark = isDark(colour);
  const tartan =
    stripe(0, 56, dark ? '#0c1f1a' : '#6d5a44', dark ? 0.5 : 0.3) +
    stripe(66, 8, '#0c1f1a', 0.3) +
    stripe(132, 8, '#0c1f1a', 0.3) +
    stripe(26, 4, dark ? BRASS : CREAM, 0.7) +
    stripe(100, 6, dark ? CREAM : materials.red.colour, 0.6);
  const patches = circle(770, 800, 150) + circle(160, 920, 175);
  return stocking(
    brief,
    fill(sock, colour) +
      fill(sock, tile(SETT, SETT, tartan)) +
      fill(patches, deepen(colour, 0.15)) +
      weave(sock, colour) +
      stitches(circle(770, 800, 139) + circle(160, 920, 164), CREAM, 3, 10),
  );
};
