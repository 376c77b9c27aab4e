import { charactersOf } from '../characters';
import type { SlotOf } from '../design';
import {
  boundsOf,
  joinRuns,
  type Pen,
  type PlacedGlyph,
  type Run,
  shapeLine,
  shapeWord,
  spaceOf,
  transformRun,
} from './run';
import type { Box } from './shapes';
import { type Frame, type Traced, traceStraight, traceWarped } from './trace';

export interface Lettering {
  /** Outlines, in canvas units from the centre of the print area. */
  readonly d: string;
  /** The font size that fitted. */
  size: number;
}

export type TextBox = Box & Pick<SlotOf<'text'>, 'size' | 'lines' | 'align'>;

const lineHeight = 1.24;

/** A box may overhang a round area, so text shrinks further until all of it is inside. */
function shrinkToFit(size: number, traceAt: (shrink: number) => Traced | null): Lettering {
  for (let shrink = 1; shrink > 0.2; shrink *= 0.96) {
    const write = traceAt(shrink);
    if (!write) continue;
    let d: string | undefined;
    return {
      size: size * shrink,
      get d() {
        return (d ??= write());
      },
    };
  }
  return { d: '', size: 0 };
}

interface Block {
  glyphs: PlacedGlyph[];
  lineCount: number;
  size: number;
}

function stack(lines: readonly Run[], box: TextBox): Block {
  const glyphs = lines.flatMap((line, index) => {
    const { left = 0, right = 0 } = boundsOf(line.glyphs) ?? {};
    const anchor = box.align === 'left' ? left : box.align === 'right' ? right : (left + right) / 2;
    return transformRun(line, -anchor, index * lineHeight).glyphs;
  });
  const ink = boundsOf(glyphs);
  const size = ink
    ? Math.min(box.size, box.width / (ink.right - ink.left), box.height / (ink.bottom - ink.top))
    : box.size;
  return { glyphs, lineCount: lines.length, size };
}

function place({ glyphs, lineCount, size }: Block, pen: Pen, box: TextBox, frame: Frame): Lettering {
  const ink = boundsOf(glyphs);
  if (!ink) return { d: '', size };
  // Centring on the capitals keeps the baseline still while a name is typed; tails move it only when they must.
  const middle = ((lineCount - 1) * lineHeight - pen.typeface.capHeight) / 2;
  const reach = box.height / 2 / size;
  const centreY = Math.min(Math.max(middle, ink.bottom - reach), ink.top + reach);
  const edge = box.align === 'left' ? -box.width / 2 : box.align === 'right' ? box.width / 2 : 0;
  return shrinkToFit(size, (shrink) =>
    traceStraight(glyphs, box.x + edge * shrink, box.y - centreY * size * shrink, size * shrink, frame),
  );
}

function breakAt(width: number, paragraphs: readonly Run[][], space: number): Run[][] {
  return paragraphs.flatMap((words) => {
    const lines: Run[][] = [];
    let used = Infinity;
    for (const word of words) {
      used += space + word.advance;
      if (used <= width) lines.at(-1)?.push(word);
      else {
        lines.push([word]);
        used = word.advance;
      }
    }
    return lines;
  });
}

/** The narrowest way to break into at most `count` lines, which also makes them even. */
function balance(paragraphs: readonly Run[][], count: number, space: number): Run[] {
  if (count === paragraphs.length) return paragraphs.map((words) => joinRuns(words, space));
  let [narrow, wide] = [0, paragraphs.flat().reduce((sum, word) => sum + word.advance + space, 0)];
  while (wide - narrow > 0.05) {
    const width = (narrow + wide) / 2;
    if (breakAt(width, paragraphs, space).length <= count) wide = width;
    else narrow = width;
  }
  return breakAt(wide, paragraphs, space).map((words) => joinRuns(words, space));
}

/** Text in a box, on the number of lines that lets it be largest. Typed line breaks are kept. */
export function letterBox(pen: Pen, text: string, box: TextBox, frame: Frame): Lettering {
  const paragraphs = text.split('\n').map((line) => line.split(/\s/).map((word) => shapeWord(pen, word)));
  const on = (count: number) => stack(balance(paragraphs, count, spaceOf(pen)), box);
  let best = on(paragraphs.length);
  for (let count = paragraphs.length + 1; count <= (box.lines ?? 1) && best.size < box.size; count++) {
    const block = on(count);
    if (block.size > best.size * 1.05) best = block;
  }
  return place(best, pen, box, frame);
}

const sideLetter = 0.66;

export function letterMonogram(pen: Pen, text: string, box: TextBox, frame: Frame): Lettering {
  const letters = charactersOf(text).map((letter) => shapeWord(pen, letter));
  const lift = (-pen.typeface.capHeight * (1 - sideLetter)) / 2;
  const sized = letters.map((run, index) =>
    letters.length === 3 && index !== 1 ? transformRun(run, 0, lift, sideLetter) : run,
  );
  // Script capitals swing far past their advance, and would tangle without more room.
  return place(stack([joinRuns(sized, pen.typeface.joins ? 0.1 : 0.03)], box), pen, box, frame);
}

export function letterArc(pen: Pen, text: string, arc: SlotOf<'arc'>, frame: Frame): Lettering {
  const { glyphs } = shapeLine(pen, text);
  const ink = boundsOf(glyphs);
  if (!ink) return { d: '', size: arc.size };
  const fitted = Math.min(arc.size, (arc.radius * arc.sweep * Math.PI) / 180 / (ink.right - ink.left));
  const middle = (ink.left + ink.right) / 2;
  const up = arc.side === 'top' ? 1 : -1;
  return shrinkToFit(fitted, (shrink) =>
    traceWarped(glyphs, frame, (x, y, glyph) => {
      const size = fitted * shrink;
      // Joined letters bend with the arc; others turn whole, about their own centre.
      const pivot = pen.typeface.joins ? x : glyph.x + glyph.advance / 2;
      const angle = ((pivot - middle) * size) / arc.radius;
      const along = (x - pivot) * size;
      const out = arc.radius - up * y * size;
      const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
      return [arc.x + out * sin + along * cos, arc.y - up * (out * cos - along * sin)];
    }),
  );
}
