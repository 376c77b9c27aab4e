import type { Draw } from '../../drawing';
import { circle } from '../../paint/geometry';
import { groove } from '../../paint/heights';
import { shadow } from '../../paint/shadows';
import { place, turn } from '../../paint/svg';
import { slab } from './woodwork';

export const coaster: Draw = ({ colour, random }) => {
  const one = slab(circle(480, 530, 330), colour, random, {
    thickness: 18,
    routing: [groove(circle(480, 530, 298), 8, 4)],
  });
  return {
    stage: 'linen',
    body: place(120, -130, turn(-35, 480, 530, one)) + shadow(circle(484, 510, 332), 12, 0.4) + one,
  };
};
