import { white } from './colour';
import { xy } from './geometry';
import type { Random } from './random';
import { fill, repeat, stroke } from './svg';

/** White marks on black, softened, that raise a surface by `height` (or lower it, if negative). */
export interface Marks {
  marks: string;
  softness: number;
  height: number;
  /** Rises steeply from the edge of the marks like a pillow, rather than easing across it. */
  domed?: boolean;
}
export type HeightLayer = Marks | ((x: number, y: number) => number);

/** A fold runs from one point to another, bowed sideways, and tapers to nothing at both ends. */
export type Fold = readonly [x0: number, y0: number, x1: number, y1: number, bow: number, width: number];

export const raise = (marks: string, softness: number, height: number): Marks => ({
  marks,
  softness,
  height,
});

/** Fills an outline out like a pillow. Each of the `seams` pulls it down again. */
export const dome = (outline: string, softness: number, height: number, seams = ''): Marks => ({
  marks: fill(outline, white) + stroke(seams, '#000000', softness * 0.8),
  softness,
  height,
  domed: true,
});

export const groove = (lines: string, width: number, depth: number) =>
  raise(stroke(lines, white, width), width / 2, -depth);

function foldOutline([x0, y0, x1, y1, bow, width]: Fold): string {
  const length = Math.hypot(x1 - x0, y1 - y0);
  const control = (offset: number) =>
    xy((x0 + x1) / 2 - ((y1 - y0) / length) * offset, (y0 + y1) / 2 + ((x1 - x0) / length) * offset);
  return `M${xy(x0, y0)}Q${control(bow + width)} ${xy(x1, y1)}Q${control(bow - width)} ${xy(x0, y0)}Z`;
}

export const folds = (softness: number, height: number, list: Fold[]) =>
  raise(fill(list.map(foldOutline).join(''), white), softness, height);

/** The slight, aimless creasing of any cloth, running roughly along `degrees`. */
export const rumples = (random: Random, height: number, degrees = 70) =>
  raise(
    repeat(70, () => {
      const [x, y, length] = [random(40, 960), random(40, 960), random(60, 190)];
      const angle = ((degrees + random(-42, 42)) * Math.PI) / 180;
      const [dx, dy] = [length * Math.cos(angle), length * Math.sin(angle)];
      const outline = foldOutline([x - dx, y - dy, x + dx, y + dy, random(-40, 40), random(10, 34)]);
      return fill(outline, white, random(0.25, 0.8));
    }),
    9,
    height,
  );

export const sphere =
  (cx: number, cy: number, radius: number): HeightLayer =>
  (x, y) =>
    Math.sqrt(Math.max(0, (radius + 5) ** 2 - (x - cx) ** 2 - (y - cy) ** 2));
