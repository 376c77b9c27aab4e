import { deepen, isDark, white } from '../../paint/colour';
import { fill, linear } from '../../paint/svg';
import { pool } from '../../props/trinkets';

/** Makes an outline look like an upright cylinder, with a streak of window light as strong as `gloss`. */
export function roundness(outline: string, colour: string, gloss: number): string {
  const shade = deepen(colour, 0.85);
  const depth = isDark(colour) ? 1.6 : 0.85;
  return (
    fill(
      outline,
      linear(
        'across',
        [0, shade, 0.3 * depth],
        [0.12, shade, 0.04],
        [0.4, shade, 0],
        [0.68, shade, 0.14 * depth],
        [0.9, shade, 0.42 * depth],
        [1, shade, 0.26 * depth],
      ),
    ) +
    fill(outline, linear('down', [0.8, shade, 0], [1, shade, 0.25 * depth])) +
    fill(
      outline,
      linear(
        'across',
        [0.05, white, 0],
        [0.075, white, gloss],
        [0.115, white, gloss * 0.85],
        [0.14, white, gloss * 0.2],
        [0.4, white, 0],
        [0.93, white, 0],
        [0.965, white, gloss * 0.3],
        [1, white, 0],
      ),
    )
  );
}

/** Under a round foot whose middle is at (x, y). */
export const standingShadow = (x: number, y: number, radius: number) =>
  pool(x + radius * 0.5, y - 4, radius * 1.5, radius * 0.34, 0.36) +
  pool(x + 6, y + radius * 0.05, radius * 1.12, radius * 0.25, 0.9);
