import type { Draw } from '../../drawing';
import { symmetric, withMirror } from '../../paint/geometry';
import { crewNeck, garment } from './garment';

const neck = crewNeck(104);

export const tShirt: Draw = (brief) =>
  garment(brief, {
    outline: symmetric(
      'M500 120C540 120 570 114 594 104C650 126 716 146 770 172C836 212 900 310 950 384C910 426 860 456 812 474C796 452 780 428 764 408C752 560 756 760 772 912C690 930 590 922 500 926',
    ),
    seams: neck.band + withMirror('M766 172C740 250 738 340 764 408'),
    topstitching: withMirror(
      'M936 364C896 404 848 436 800 454M932 358C892 398 844 430 796 448M770 888C690 904 590 896 500 900M769 881C690 897 590 889 500 893M628 128C670 144 720 160 760 178',
    ),
    ribbed: neck.band,
    opening: neck.opening,
    thickness: 1,
    folds: [
      [240, 400, 330, 640, -16, 22],
      [762, 400, 680, 600, 18, 20],
      [252, 400, 170, 270, 10, 18],
      [750, 410, 850, 300, -10, 18],
      [790, 440, 790, 220, 12, 14],
      [205, 450, 215, 230, -10, 14],
      [250, 700, 520, 850, 24, 24],
      [760, 640, 600, 890, -20, 26],
      [330, 760, 310, 940, 8, 20],
      [740, 770, 690, 930, -8, 16],
    ],
  });
