import type { Draw } from '../../drawing';
import { symmetric } from '../../paint/geometry';
import { crewNeck, garment } from './garment';
import { longSleeves } from './long-sleeves';

const neck = crewNeck(112);

export const sweatshirt: Draw = (brief) =>
  garment(brief, {
    ...longSleeves,
    outline: symmetric(`M500 128C540 128 570 122 594 112C650 136 720 164 776 202${longSleeves.side}`),
    seams: longSleeves.seams + neck.band,
    topstitching: longSleeves.topstitching + 'M470 238L500 274L530 238',
    ribbed: longSleeves.ribbed + neck.band,
    opening: neck.opening,
    thickness: 1.8,
    folds: [
      ...longSleeves.folds,
      [280, 720, 560, 790, 24, 24],
      [720, 700, 480, 830, -16, 20],
      [390, 865, 380, 780, 4, 14],
      [600, 865, 616, 790, -4, 14],
    ],
  });
