import type { Draw } from '../../drawing';
import { umber } from '../../paint/colour';
import { circle, hole, symmetric } from '../../paint/geometry';
import { groove } from '../../paint/heights';
import { materials } from '../../finishes';
import { restingShadow } from '../../paint/shadows';
import { place, stroke, turn } from '../../paint/svg';
import { bead, brass, pool, wire } from '../../props/trinkets';
import { metalPlate } from '../jewelry/metal-plate';
import { leather } from './leather';

const fob = symmetric(
  'M500 280C520 280 540 280 556 286C562 350 556 400 596 446C660 510 746 570 746 690C746 830 636 932 500 932',
);
const seam = symmetric('M500 418C520 418 540 416 556 426C600 510 724 560 724 690C724 816 624 910 500 910');
const ring = circle(500, 190, 122);
const key =
  'M560 214C560 120 690 110 716 190H930L952 214L930 244L912 230L892 250L870 232L850 252L826 232L804 248H716C690 320 560 308 560 214Z' +
  hole(604, 214, 19);

export const keyring: Draw = ({ colour }) => ({
  stage: 'linen',
  body:
    turn(24, 604, 214, metalPlate(key, materials.silver.colour, [groove('M724 210H926', 9, 4)])) +
    place(7, 10, [30, 22, 14].map((width) => stroke(ring, umber, width, 0.08)).join('')) +
    wire(ring, brass, 22) +
    stroke(ring, umber, 1.6, 0.45) +
    restingShadow(fob, 18) +
    leather(fob, seam, colour) +
    pool(503, 366, 30, 30, 0.5) +
    bead(500, 362, 22, brass),
});
