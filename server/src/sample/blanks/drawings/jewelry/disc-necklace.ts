import type { Draw } from '../../drawing';
import { circle, hole } from '../../paint/geometry';
import { bail, cableChain, strandsTo } from '../../props/chains';
import { metalPlate } from './metal-plate';

export const discNecklace: Draw = ({ colour }) => ({
  stage: 'satin',
  body:
    metalPlate(circle(500, 610, 272) + hole(500, 372, 12), colour) +
    strandsTo([500, 304])
      .map((strand) => cableChain(strand, colour))
      .join('') +
    bail(500, 280, 374, colour),
});
