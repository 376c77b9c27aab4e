import type { Draw } from '../../drawing';
import { materials } from '../../finishes';
import { circle, symmetric, withMirror } from '../../paint/geometry';
import { repeat } from '../../paint/svg';
import { wire } from '../../props/trinkets';
import { garment } from './garment';

const legBinding = 'M748 696C660 704 592 790 584 906L558 910C566 780 640 680 745 670Z';
const sleeveBinding = 'M892 312L786 412L768 392L876 290Z';
const neckBinding = symmetric(
  'M500 116C550 116 590 106 616 96C630 100 644 106 654 112C620 190 570 226 500 226',
);

export const bodysuit: Draw = (brief) =>
  garment(
    brief,
    {
      outline: symmetric(
        'M500 116C550 116 590 106 616 96C660 114 700 130 736 152C796 190 850 256 892 312C862 352 826 386 786 412C766 392 746 370 730 352C718 470 730 590 748 696C660 704 592 790 584 906C560 922 530 924 500 924',
      ),
      seams:
        neckBinding +
        withMirror(
          legBinding + sleeveBinding + 'M736 152C708 220 708 290 730 352M654 112C680 150 700 190 716 230',
        ) +
        'M420 858Q500 872 580 858',
      topstitching: withMirror('M744 662C636 672 560 776 550 906M870 284L762 386'),
      ribbed: neckBinding + withMirror(legBinding + sleeveBinding),
      opening: symmetric('M500 140C546 140 586 132 618 122C592 174 556 200 500 200'),
      thickness: 1.25,
      folds: [
        [272, 350, 340, 560, -14, 20],
        [728, 350, 670, 540, 14, 18],
        [740, 350, 800, 240, -8, 16],
        [262, 350, 196, 250, 8, 16],
        [300, 640, 480, 760, -24, 22],
        [700, 630, 530, 790, 24, 22],
        [490, 720, 500, 870, 6, 18],
      ],
    },
    wire(
      repeat(3, (stud) => circle(464 + stud * 36, 894, 8)),
      materials.silver.colour,
      5,
    ),
  );
