import type { Draw } from '../../drawing';
import { materials } from '../../finishes';
import { umber } from '../../paint/colour';
import { box, circle, hole } from '../../paint/geometry';
import { groove } from '../../paint/heights';
import { restingShadow } from '../../paint/shadows';
import { place, stroke } from '../../paint/svg';
import { punchedHole } from '../../paint/textures';
import { bail } from '../../props/chains';
import { bead, wire } from '../../props/trinkets';
import { metalPlate } from '../jewelry/metal-plate';
import { leather } from './leather';

const tag = circle(500, 646, 270) + hole(500, 412, 13);
const collar = 'M-30 10Q500 210 1030 10V140Q500 340 -30 140Z';

export const petTag: Draw = ({ colour, festive }) => {
  const hide = festive ? materials.red.colour : materials.tan.colour;
  const loop = 'M450 222V262C450 350 550 350 550 262V222';
  return {
    stage: 'linen',
    body:
      metalPlate(tag, colour, [groove(circle(500, 646, 252), 5, 2.5)]) +
      place(5, 8, stroke(loop, umber, 18, 0.16)) +
      wire(loop, colour, 16) +
      bail(500, 304, 414, colour) +
      restingShadow(collar, 14) +
      leather(collar, 'M-30 28Q500 228 1030 28M-30 122Q500 322 1030 122', hide) +
      punchedHole(760, 151, 9, hide) +
      punchedHole(840, 134, 9, hide) +
      punchedHole(920, 112, 9, hide) +
      bead(450, 174, 15, colour) +
      bead(550, 174, 15, colour) +
      place(220, 147, wire(box(-48, -78, 96, 156, 26), colour, 15) + wire('M-4 0H56', colour, 11), 11),
  };
};
