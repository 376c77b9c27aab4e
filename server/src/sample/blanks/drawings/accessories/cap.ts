import type { Draw } from '../../drawing';
import { deepen, umber } from '../../paint/colour';
import { circle, ellipse, symmetric, withMirror } from '../../paint/geometry';
import { dome, folds, groove, rumples } from '../../paint/heights';
import { relief } from '../../paint/relief';
import { matte } from '../../paint/shaders';
import { fill, linear, repeat, stroke, within } from '../../paint/svg';
import { stitches, threadFor, weave } from '../../paint/textures';
import { pool } from '../../props/trinkets';

const crown = symmetric('M500 176C690 176 796 290 814 480C820 540 820 590 812 640C720 590 620 566 500 566');
const peak = symmetric(
  'M500 560C620 560 720 584 812 632C846 690 872 770 862 826C850 852 810 836 770 812C690 768 600 748 500 748',
);
const seams = withMirror('M510 182C650 210 724 370 730 600') + 'M500 180V300';

export const cap: Draw = ({ colour, random }) => {
  const rows = repeat(5, (row) => {
    const inset = 16 + row * 21;
    return withMirror(
      `M500 ${748 - inset}C620 ${748 - inset} 730 ${780 - inset} ${856 - inset * 0.45} ${834 - inset * 1.35}`,
    );
  });
  const whole = crown + peak;
  return {
    stage: 'table',
    body:
      pool(520, 822, 470, 76, 0.6) +
      fill(
        'M170 800Q500 560 830 800Q500 836 170 800Z',
        linear('down', [0.4, deepen(colour, 0.95)], [1, deepen(colour, 0.7)]),
      ) +
      stroke(peak, deepen(colour, 0.35), 9) +
      fill(ellipse(500, 174, 32, 15), linear('diagonal', [0, colour], [1, deepen(colour, 0.45)])) +
      fill(whole, colour) +
      within(peak, stitches(rows, threadFor(colour), 1.7, 6)) +
      stitches(
        withMirror('M520 194C644 226 714 376 720 592M536 184C664 212 734 370 740 600'),
        threadFor(colour),
        1.6,
        5,
      ) +
      [388, 612]
        .map(
          (x) =>
            stroke(circle(x, 270, 7), threadFor(colour), 6) + fill(circle(x, 270, 4.5), deepen(colour, 0.9)),
        )
        .join(''),
    lighting:
      weave(whole, colour, 0.7) +
      relief(
        crown,
        [
          (x, y) => Math.sqrt(Math.max(0, 350 ** 2 - (x - 500) ** 2 - Math.min(0, y - 510) ** 2)) * 0.6,
          groove(seams, 9, 5),
          folds(9, 8, [
            [230, 600, 290, 430, -10, 20],
            [770, 600, 716, 440, 10, 20],
          ]),
          rumples(random, 3),
        ],
        matte(colour),
      ) +
      relief(peak, [dome(peak, 8, 4), (x, y) => y * 0.3 - (x - 500) ** 2 / 800], matte(colour)) +
      within(
        peak,
        [30, 16, 5]
          .map((width) => stroke(withMirror('M500 562C620 562 720 586 812 634'), umber, width, 0.1))
          .join(''),
      ),
  };
};
