import type { Draw } from '../../drawing';
import { materials } from '../../finishes';
import { brighten, cream, deepen, isDark } from '../../paint/colour';
import { circle, xy } from '../../paint/geometry';
import { fill } from '../../paint/svg';
import { sock, stocking } from './stocking';

/** Knitting charts, which repeat both ways: `#` is a stitch of the second yarn. */
const border = [
  '............',
  '#.#.#.#.#.#.',
  '............',
  '.#...#...#..',
  '#.#.#.#.#.#.',
  '...#...#...#',
  '............',
];
const snowflake = [
  '...#...#....',
  '...##.##....',
  '.###.#.###..',
  '..##.#.##...',
  '....###.....',
  '..##.#.##...',
  '.###.#.###..',
  '...##.##....',
  '...#...#....',
];
const tree = [
  '.....#......',
  '....###.....',
  '...#####...#',
  '....###.....',
  '...#####....',
  '..#######...',
  '.#########..',
  '.....#......',
  '.....#.....#',
];

const inHeelOrToe = (x: number, y: number) =>
  Math.hypot(x - 760, y - 790) < 135 || Math.hypot(x - 170, y - 920) < 165;

export const knitStocking: Draw = (brief) => {
  const { colour, random } = brief;
  const chart = [...border, ...(random() < 0.5 ? snowflake : tree)];
  const secondYarn = isDark(colour) ? cream : materials.red.colour;
  const yarns = { plain: '', light: '', second: '' };
  for (let row = 0; row < 54; row++) {
    for (let column = 0; column < 40; column++) {
      const x = 186 + column * 14.5;
      const y = 336 + row * 12 + 12 * Math.sin(((x - 380) / 360) * Math.PI);
      // The leg is narrower than the foot.
      if (x < 360 && y < 660) continue;
      const patterned = inHeelOrToe(x, y) || chart[row % chart.length]?.[column % 12] === '#';
      const yarn = patterned ? 'second' : random() < 0.5 ? 'plain' : 'light';
      yarns[yarn] += `M${xy(x - 0.3, y + 15)}q-9 -6 -6.4 -17q8 4 6.4 17m.6 0q9 -6 6.4 -17q-8 4 -6.4 17`;
    }
  }
  return stocking(
    brief,
    fill(sock, deepen(colour, isDark(colour) ? 0.45 : 0.22)) +
      fill(circle(760, 796, 130) + circle(170, 926, 160), deepen(secondYarn, 0.3)) +
      fill(yarns.plain, colour) +
      fill(yarns.light, brighten(colour, 0.08)) +
      fill(yarns.second, secondYarn),
  );
};
