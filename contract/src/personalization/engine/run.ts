import { charactersOf, isEmoji } from '../characters';
import type { TypefaceName } from '../options';

// Lengths here are in ems, with y growing downwards from the baseline.

export interface Outline {
  /** One SVG command letter each; `points` holds their x, y pairs in order. */
  commands: string;
  points: readonly number[];
}

export interface PlacedGlyph {
  outline: Outline;
  x: number;
  y: number;
  advance: number;
}

/** Shaped text. */
export interface Run {
  glyphs: PlacedGlyph[];
  advance: number;
}

export interface Typeface {
  name: TypefaceName;
  /** Its letters join, so they can be bent but not spaced or turned one by one. */
  joins: boolean;
  capHeight: number;
  canMake(character: string): boolean;
  shape(text: string, tracking: number): Run;
}

/** The typefaces loaded so far. */
export type Fonts = Partial<Record<TypefaceName, Typeface>>;

export interface Pen {
  typeface: Typeface;
  emoji: Typeface | undefined;
  tracking: number;
}

const emojiScale = 0.7;

export function transformRun(run: Run, dx: number, dy: number, scale = 1): Run {
  const scaled = (outline: Outline) =>
    scale === 1 ? outline : { ...outline, points: outline.points.map((value) => value * scale) };
  return {
    advance: run.advance * scale,
    glyphs: run.glyphs.map(({ outline, x, y, advance }) => ({
      outline: scaled(outline),
      x: x * scale + dx,
      y: y * scale + dy,
      advance: advance * scale,
    })),
  };
}

export function joinRuns(runs: readonly Run[], gap: number): Run {
  const joined: Run = { glyphs: [], advance: -gap };
  for (const run of runs) {
    joined.glyphs.push(...transformRun(run, joined.advance + gap, 0).glyphs);
    joined.advance += gap + run.advance;
  }
  return joined;
}

/** The first character that the pen has no glyph for. An emoji passes until its font is loaded. */
export function firstUnmakeable({ typeface, emoji }: Pick<Pen, 'typeface' | 'emoji'>, text: string) {
  return charactersOf(text.replace(/\s/g, '')).find((character) =>
    isEmoji(character) ? emoji?.canMake(character) === false : !typeface.canMake(character),
  );
}

/** Shapes text without spaces. A character that cannot be made is left out, never drawn wrongly. */
export function shapeWord({ typeface, emoji, tracking }: Pen, word: string): Run {
  const runs: Run[] = [];
  let letters = '';
  for (const character of charactersOf(word)) {
    if (!isEmoji(character)) {
      if (typeface.canMake(character)) letters += character;
    } else if (emoji?.canMake(character)) {
      runs.push(
        typeface.shape(letters, tracking),
        transformRun(emoji.shape(character, 0), 0, -0.04, emojiScale),
      );
      letters = '';
    }
  }
  return joinRuns([...runs, typeface.shape(letters, tracking)], 0);
}

export const spaceOf = ({ typeface, tracking }: Pen) => Math.max(typeface.shape(' ', tracking).advance, 0.24);

export function shapeLine(pen: Pen, text: string): Run {
  return joinRuns(
    text.split(/\s/).map((word) => shapeWord(pen, word)),
    spaceOf(pen),
  );
}

export interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

const outlineBounds = new WeakMap<Outline, Bounds>();

export function boundsOfOutline(outline: Outline): Bounds {
  let bounds = outlineBounds.get(outline);
  if (!bounds) {
    const xs = outline.points.filter((_, index) => index % 2 === 0);
    const ys = outline.points.filter((_, index) => index % 2 === 1);
    bounds = { left: Math.min(...xs), right: Math.max(...xs), top: Math.min(...ys), bottom: Math.max(...ys) };
    outlineBounds.set(outline, bounds);
  }
  return bounds;
}

/** The extent of the ink, swashes included; null if there is none. */
export function boundsOf(glyphs: readonly PlacedGlyph[]): Bounds | null {
  const all = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  for (const { outline, x, y } of glyphs) {
    const { left, right, top, bottom } = boundsOfOutline(outline);
    all.left = Math.min(all.left, x + left);
    all.right = Math.max(all.right, x + right);
    all.top = Math.min(all.top, y + top);
    all.bottom = Math.max(all.bottom, y + bottom);
  }
  return all.right > all.left ? all : null;
}
