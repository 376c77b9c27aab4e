import type { Draw } from '../../drawing';
import { bend, box, ellipse, hole } from '../../paint/geometry';
import { bothSides } from '../../paint/svg';
import { cableChain } from '../../props/chains';
import { wire } from '../../props/trinkets';
import { metalPlate } from './metal-plate';

export const barNecklace: Draw = ({ colour }) => ({
  stage: 'satin',
  body:
    metalPlate(box(125, 535, 750, 186, 20) + hole(162, 570, 11) + hole(838, 570, 11), colour) +
    cableChain(bend([160, 504], [90, 290], [70, -20]), colour) +
    cableChain(bend([840, 504], [905, 270], [935, -20]), colour) +
    bothSides(wire(ellipse(161, 536, 6, 30), colour, 8)),
});
