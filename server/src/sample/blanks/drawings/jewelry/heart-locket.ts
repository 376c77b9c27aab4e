import type { Draw } from '../../drawing';
import { deepen } from '../../paint/colour';
import { box, circle, heart } from '../../paint/geometry';
import { dome, groove } from '../../paint/heights';
import { fill } from '../../paint/svg';
import { bail, cableChain, strandsTo } from '../../props/chains';
import { metalSheen, wire } from '../../props/trinkets';
import { metalPlate } from './metal-plate';

const lid = heart(500, 384, 620);

export const heartLocket: Draw = ({ colour }) => ({
  stage: 'satin',
  body:
    wire(circle(500, 362, 22), colour, 11) +
    fill(box(176, 450, 26, 90, 10), metalSheen(colour)) +
    fill(heart(505, 392, 624), deepen(colour, 0.3)) +
    metalPlate(lid, colour, [dome(lid, 56, 24), groove(heart(500, 406, 566), 5, 2.5)]) +
    strandsTo([500, 284])
      .map((strand) => cableChain(strand, colour))
      .join('') +
    bail(500, 260, 352, colour),
});
