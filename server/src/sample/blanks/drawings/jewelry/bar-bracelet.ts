import type { Draw } from '../../drawing';
import { bend, circle, heart, hole, symmetric, fullTurn, type Curve } from '../../paint/geometry';
import { bothSides, fill } from '../../paint/svg';
import { cableChain } from '../../props/chains';
import { metalSheen, wire } from '../../props/trinkets';
import { metalPlate } from './metal-plate';

const plate = symmetric('M500 612C600 612 690 608 760 598C830 592 836 744 772 758C690 772 600 776 500 776');

/** The chain leaves the plate's right end and runs round the top to its left. */
const loop: Curve = (share) => {
  const angle = (0.098 - share * 0.696) * fullTurn;
  return [500 + 392 * Math.cos(angle), 470 + 316 * Math.sin(angle)];
};

export const barBracelet: Draw = ({ colour }) => ({
  stage: 'satin',
  body:
    cableChain(loop, colour, 1.45) +
    cableChain(bend([560, 168], [610, 240], [570, 330]), colour) +
    wire('M420 160C450 124 520 136 524 156C520 180 450 190 420 160Z', colour, 12) +
    wire(circle(548, 158, 19), colour, 8) +
    fill(heart(562, 342, 74), metalSheen(colour, 'diagonal')) +
    metalPlate(plate + hole(218, 672, 11) + hole(782, 672, 11), colour) +
    bothSides(wire('M784 672Q808 672 828 648', colour, 10)),
});
