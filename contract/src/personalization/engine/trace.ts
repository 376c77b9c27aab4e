import type { PrintArea } from '../design';
import { boundsOfOutline, type Outline, type PlacedGlyph } from './run';
import { round } from './shapes';

// Both tracers answer null if the text leaves the print area. Testing control points is enough,
// since a curve stays within them and an area is convex. Paths are joined from parts: a string grown
// by `+=` keeps every piece, at many times the memory.

/** Writes the path. Checking whether text fits never needs to. */
export type Traced = () => string;

export type Frame = Pick<PrintArea, 'width' | 'height' | 'shape'>;

const pointsPerCommand: Record<string, number> = { M: 1, L: 1, Q: 2, C: 3 };

/** Covers what rounding the coordinates can add. */
const margin = 0.02;

function isInside({ width, height, shape }: Frame, x: number, y: number): boolean {
  const across = (2 * (Math.abs(x) + margin)) / width;
  const down = (2 * (Math.abs(y) + margin)) / height;
  return shape === 'ellipse' ? across * across + down * down <= 1 : across <= 1 && down <= 1;
}

/** A glyph from its first point on, in relative commands, so that one string serves wherever it stands. */
function relativePath({ commands, points }: Outline, size: number): string {
  // Whole hundredths, so that the steps add up without drift.
  const at = (index: number) => Math.round((points[index] ?? 0) * size * 100);
  const parts: (string | number)[] = [];
  let [next, penX, penY, startX, startY] = [2, at(0), at(1), at(0), at(1)];
  for (const command of commands.slice(1)) {
    parts.push(command.toLowerCase());
    const count = pointsPerCommand[command] ?? 0;
    for (let point = 0; point < count; point++, next += 2) {
      parts.push((at(next) - penX) / 100, (at(next + 1) - penY) / 100);
    }
    penX = count ? at(next - 2) : startX;
    penY = count ? at(next - 1) : startY;
    if (command === 'M') [startX, startY] = [penX, penY];
  }
  return parts.join(' ');
}

// Writing numbers is most of a keystroke's cost, and a text repeats few letters at one size.
const lastTraced = new WeakMap<Outline, { size: number; d: string }>();

/** Glyphs at one size, with their origin at `x`, `y`. */
export function traceStraight(
  glyphs: readonly PlacedGlyph[],
  x: number,
  y: number,
  size: number,
  frame: Frame,
): Traced | null {
  const inked = glyphs.filter(({ outline }) => outline.points.length > 0);
  const fits = inked.every((glyph) => {
    const { left, right, top, bottom } = boundsOfOutline(glyph.outline);
    const farthest = (origin: number, from: number, to: number) =>
      Math.max(Math.abs(origin + from * size), Math.abs(origin + to * size));
    return isInside(
      frame,
      farthest(x + glyph.x * size, left, right),
      farthest(y + glyph.y * size, top, bottom),
    );
  });
  return fits ? () => writeStraight(inked, x, y, size) : null;
}

function writeStraight(inked: readonly PlacedGlyph[], x: number, y: number, size: number): string {
  const parts: string[] = [];
  for (const glyph of inked) {
    let traced = lastTraced.get(glyph.outline);
    if (traced?.size !== size)
      lastTraced.set(glyph.outline, (traced = { size, d: relativePath(glyph.outline, size) }));
    const [firstX = 0, firstY = 0] = glyph.outline.points;
    parts.push(`M${round(x + (glyph.x + firstX) * size)} ${round(y + (glyph.y + firstY) * size)}`, traced.d);
  }
  return parts.join('');
}

type Warp = (x: number, y: number, glyph: PlacedGlyph) => readonly [number, number];

export function traceWarped(glyphs: readonly PlacedGlyph[], frame: Frame, warp: Warp): Traced | null {
  const parts: (string | number)[] = [];
  for (const glyph of glyphs) {
    const { commands, points } = glyph.outline;
    let next = 0;
    for (const command of commands) {
      parts.push(command);
      for (let point = 0; point < (pointsPerCommand[command] ?? 0); point++, next += 2) {
        const [x, y] = warp(glyph.x + (points[next] ?? 0), glyph.y + (points[next + 1] ?? 0), glyph);
        if (!isInside(frame, x, y)) return null;
        parts.push(round(x), round(y));
      }
    }
  }
  return () => parts.join(' ');
}
