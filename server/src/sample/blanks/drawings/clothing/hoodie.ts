import type { Draw } from '../../drawing';
import { cream, deepen, umber, white } from '../../paint/colour';
import { circle, symmetric, withMirror } from '../../paint/geometry';
import { dome, raise } from '../../paint/heights';
import { fill, place, stroke } from '../../paint/svg';
import { materials } from '../../finishes';
import { cord, wire } from '../../props/trinkets';
import { garment } from './garment';
import { longSleeves } from './long-sleeves';

const hood = symmetric('M500 44C580 44 654 76 676 160C690 230 600 290 500 306');
const pocket = symmetric(
  'M500 664C550 664 600 664 636 662C644 716 664 752 694 772C694 796 692 816 688 836C620 842 560 842 500 842',
);
const cords = 'M462 272C452 310 462 340 450 376M538 272C550 306 540 334 552 366';
const steel = materials.silver.colour;

export const hoodie: Draw = (brief) =>
  garment(
    brief,
    {
      ...longSleeves,
      outline: symmetric(`M500 44C580 44 654 76 676 160C710 172 746 184 776 202${longSleeves.side}`),
      seams: longSleeves.seams + pocket + 'M500 44V96',
      overlaps: longSleeves.overlaps + withMirror('M676 160C690 230 600 290 500 306') + 'M500 262L478 300',
      topstitching:
        longSleeves.topstitching +
        withMirror(
          'M500 673L627 672C636 722 654 758 684 778M500 76C570 76 632 100 636 156C636 210 570 250 520 286',
        ),
      opening: symmetric('M500 100C556 100 606 116 608 156C606 200 546 226 500 262'),
      thickness: 1.9,
      folds: [
        ...longSleeves.folds,
        [400, 110, 500, 230, 20, 18],
        [600, 120, 510, 210, -20, 16],
        [380, 770, 620, 740, 16, 24],
      ],
      shaping: [
        dome(hood, 22, 12, 'M500 100C350 100 360 190 500 262C640 190 650 100 500 100'),
        raise(fill(pocket, white), 5, 5),
      ],
    },
    wire(circle(462, 270, 7) + circle(538, 270, 7), steel, 4) +
      place(3, 5, stroke(cords, umber, 11, 0.2)) +
      cord(cords, deepen(cream, 0.02), 9) +
      wire('M450 374l-4 16M552 364l4 16', steel, 9),
  );
