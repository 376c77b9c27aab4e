import type { Draw } from '../../drawing';
import { white } from '../../paint/colour';
import { box, hole } from '../../paint/geometry';
import { raise } from '../../paint/heights';
import { stroke } from '../../paint/svg';
import { bail, ballChain, strandsTo } from '../../props/chains';
import { metalPlate } from './metal-plate';

export const dogTag: Draw = ({ colour }) => ({
  stage: 'satin',
  body:
    metalPlate(box(296, 284, 408, 640, 120) + hole(500, 346, 16), colour, [
      raise(stroke(box(306, 294, 388, 620, 110), white, 18), 4, 5),
    ]) +
    strandsTo([500, 248])
      .map((strand) => ballChain(strand, colour))
      .join('') +
    bail(500, 222, 346, colour),
});
