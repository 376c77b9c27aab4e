import './ascii-decoder';
import { create, type Font, type Glyph, type PathCommand, registerFormat } from 'fontkit/core';
import { TTFFont } from 'fontkit/formats/TTFFont';
import type { TypefaceName } from '../options';
import type { Outline, Run, Typeface } from './run';
import { recent } from './recent';

registerFormat(TTFFont);

const joinedScripts = new Set<TypefaceName>(['Great Vibes', 'Dancing Script']);

const commandLetters: Record<PathCommand['command'], string> = {
  moveTo: 'M',
  lineTo: 'L',
  quadraticCurveTo: 'Q',
  bezierCurveTo: 'C',
  closePath: 'Z',
};

/** Variation selectors, joiners and tags steer shaping and need no glyph of their own. */
const steering = /[\uFE0E-\uFE0F]|[\u200C-\u200D]|[\u{E0020}-\u{E007F}]/u;

/** Opens one of the shop's TrueType files. This is the only module that loads fontkit. */
export function openTypeface(name: TypefaceName, bytes: Uint8Array): Typeface {
  const font = create(bytes) as Font;
  const em = font.unitsPerEm;
  const outlines = new Map<number, Outline>();
  const runs = recent<Run>(500);
  const makeable = recent<boolean>(500);

  function outlineOf(glyph: Glyph): Outline {
    let outline = outlines.get(glyph.id);
    if (!outline) {
      const { commands } = glyph.path;
      outline = {
        commands: commands.map(({ command }) => commandLetters[command]).join(''),
        points: commands.flatMap(({ args }) => args.map((value, index) => (index % 2 ? -value : value) / em)),
      };
      outlines.set(glyph.id, outline);
    }
    return outline;
  }

  function shape(text: string, tracking: number): Run {
    // A ligature would stay tight amid spaced letters. Old-style figures would make dates uneven.
    const { glyphs, positions } = font.layout(text, { lnum: true, ...(tracking > 0 && { liga: false }) });
    const run: Run = { glyphs: [], advance: 0 };
    glyphs.forEach((glyph, index) => {
      const { xAdvance = 0, xOffset = 0, yOffset = 0 } = positions[index] ?? {};
      const advance = xAdvance / em;
      run.glyphs.push({
        outline: outlineOf(glyph),
        x: run.advance + xOffset / em,
        y: -yOffset / em,
        advance,
      });
      if (advance > 0) run.advance += advance + tracking;
    });
    return run;
  }

  const joins = joinedScripts.has(name);
  const typeface: Typeface = {
    name,
    joins,
    capHeight: font.capHeight / em,
    canMake: (character) =>
      makeable(character, () =>
        [...character].every(
          (part) => steering.test(part) || font.hasGlyphForCodePoint(part.codePointAt(0) ?? 0),
        ),
      ),
    shape: (text, tracking) => runs(`${tracking} ${text}`, () => shape(text, joins ? 0 : tracking)),
  };
  // The first layout parses the font's tables, which would otherwise delay the first keystroke.
  typeface.shape('Olivia', 0);
  return typeface;
}
