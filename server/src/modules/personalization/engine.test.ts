// The engine lives in contract. Its tests are here, beside the fonts and the rasterizer.
import { motifSchema } from '@giftshop/contract/personalization/design';
import { drawArea, drawDesign, prepareDesign } from '@giftshop/contract/personalization/engine/draw';
import { validateForMaking } from '@giftshop/contract/personalization/engine/makeable';
import { toSvg } from '@giftshop/contract/personalization/engine/shapes';
import { inscribe } from '@giftshop/contract/personalization/engine/text-slots';
import { errorMessage } from '@giftshop/contract/personalization/errors';
import { fieldOf } from '@giftshop/contract/personalization/fields';
import { needsOf } from '@giftshop/contract/personalization/needs';
import { fontNames, standardOptions } from '@giftshop/contract/personalization/options';
import { membersOf, motifIdOf } from '@giftshop/contract/personalization/template';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { fonts, fontFile } from './fonts';
import { optionMotif } from './option-art/option-motifs';

const field = (id, type, more = {}) => fieldOf(type, { id, required: false, ...more });
const line = { kind: 'text', x: 0, y: 0, width: 280, height: 100, size: 80, text: '{name}' };
const areaOf = (slots, more = {}) => ({
  x: 500,
  y: 500,
  width: 300,
  height: 200,
  rotation: 0,
  shape: 'rect',
  widthMm: 60,
  slots,
  ...more,
});
const validate = (fields, values, area = areaOf([line]), preset = {}) =>
  validateForMaking({ fields, values, preset, locale: 'en-US' }, { areas: [area] }, fonts);
const svgOf = (area, values, motifs = {}) =>
  toSvg(drawArea(area, values, { fonts, motifs }), { ...area, x: 0, y: 0 }, 300, 200);

describe('lettering', () => {
  it('never leaves the print area once it is accepted', async () => {
    const whole = (min, max) => fc.integer({ min, max });
    const box = { x: whole(-50, 50), y: whole(-40, 40), width: whole(80, 400), height: whole(40, 260) };
    const type = { size: whole(20, 160), text: fc.constant('{name1}'), tracking: fc.constantFrom(0, 0.15) };
    const kind = (name) => ({ kind: fc.constant(name), ...box, ...type });
    const slots = fc.oneof(
      fc.record({ ...kind('text'), lines: whole(1, 4), align: fc.constantFrom('left', 'center', 'right') }),
      fc.record({
        ...kind('arc'),
        radius: whole(30, 90),
        sweep: whole(40, 280),
        side: fc.constantFrom('top', 'bottom'),
      }),
      fc.record(kind('monogram')),
      fc.record({
        ...kind('family'),
        text: fc.constant('{name#}'),
        arrangement: fc.constantFrom('grid', 'list'),
      }),
    );
    const texts = fc.string({
      unit: fc.constantFrom(...'AQJWfgjyßÅŁçŐ’&.- 09', '🎄'),
      minLength: 1,
      maxLength: 24,
    });
    const fields = [1, 2, 3].map((member) => field(`name${member}`, 'name', { allowEmoji: true }));
    let accepted = 0;

    await fc.assert(
      fc.asyncProperty(
        slots,
        fc.constantFrom('rect', 'ellipse'),
        fc.constantFrom(...fontNames),
        fc.array(texts, { minLength: 1, maxLength: 3 }),
        async (slot, shape, font, names) => {
          const area = areaOf([slot], { shape });
          const { ok, values } = validate(
            fields,
            Object.fromEntries(names.map((name, index) => [`name${index + 1}`, name])),
            area,
            { font },
          );
          if (!ok || !values.name1) return;
          accepted++;
          // The outlines without the area's clip, and then the area painted over them: nothing may remain.
          const ink = inscribe(slot, area, { ...values, font }, fonts)
            .map(({ lettering }) => `<path d="${lettering.d}"/>`)
            .join('');
          const cover =
            shape === 'rect'
              ? '<rect x="-150" y="-100" width="300" height="200" fill="#fff"/>'
              : '<ellipse rx="151" ry="101" fill="#fff"/>';
          const isWhite = async (content) => {
            const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-300 -250 600 500">${content}</svg>`;
            const pixels = await sharp(Buffer.from(svg))
              .flatten({ background: '#fff' })
              .extractChannel(0)
              .raw()
              .toBuffer();
            return pixels.equals(Buffer.alloc(pixels.length, 255));
          };
          expect([await isWhite(ink), await isWhite(ink + cover)]).toEqual([false, true]);
        },
      ),
      { seed: 24, numRuns: 150 },
    );
    expect(accepted).toBeGreaterThan(60);
  }, 30_000);

  it('names a letter that the font lacks, and an offered font that has it', () => {
    const fields = [field('name', 'name'), field('font', 'font', { options: ['Cinzel', 'Montserrat'] })];
    const { errors } = validate(fields, { name: 'Nguyễn', font: 'Cinzel' });
    expect(errorMessage(errors.name, 'en')).toBe('We can’t make “ễ” in this font. Montserrat has it');
    expect(validate(fields, { name: 'Nguyễn', font: 'Montserrat' }).ok).toBe(true);
    expect(validate(fields, { name: '李明' }).errors.name).toEqual({
      code: 'unmakeable',
      character: '李',
      fontThatCan: null,
    });
  });

  it('refuses text that would be too small to make, unless it can wrap', () => {
    const name = 'Wishing you all a very merry Christmas';
    const slot = { ...line, minSizeMm: 5 };
    expect(validate([field('name', 'text')], { name }, areaOf([slot])).errors).toEqual({
      name: { code: 'doesNotFit' },
    });
    expect(validate([field('name', 'text')], { name }, areaOf([{ ...slot, lines: 3 }])).ok).toBe(true);
  });

  it('blames only the long name of a family', () => {
    const family = {
      ...line,
      kind: 'family',
      arrangement: 'grid',
      text: '{name#}',
      motif: 'charm-star',
      minSizeMm: 3,
    };
    const fields = [field('name1', 'name'), field('name2', 'name')];
    const { errors } = validate(
      fields,
      { name1: 'Al', name2: 'Maximiliana Bartholomea Wolfeschlegel' },
      areaOf([family]),
    );
    expect(errors).toEqual({ name2: { code: 'doesNotFit' } });
  });

  it('lays a family out for the number given', () => {
    const family = { ...line, kind: 'family', arrangement: 'grid', text: '{name#}', motif: '{motif}' };
    expect(
      membersOf(family, { name1: 'Ava', name2: '', name3: 'Leo', motif: 'star' }).map(({ text }) => text),
    ).toEqual(['{name1}', '{name3}']);
  });

  it.each(['🎄', '❤️', '👨‍👩‍👧', '👍🏽', '🇩🇪'])(
    'makes %s as one piece of line art where emoji are allowed',
    (name) => {
      expect(validate([field('name', 'name', { allowEmoji: true })], { name }).ok).toBe(true);
      expect(needsOf({ areas: [areaOf([line])] }, { name }).fonts).toContain('Noto Emoji');
      expect(
        fonts['Noto Emoji'].shape(name, 0).glyphs.filter(({ outline }) => outline.points.length > 0),
      ).toHaveLength(1);
    },
  );

  it('keeps markup in a value as text', () => {
    const attack = '"/><script>alert(1)</script>&{ink}';
    const svg = svgOf(areaOf([line]), { name: attack, ink: attack, font: attack });
    expect(svg).not.toMatch(/script|alert/);
    expect(svg.length).toBeGreaterThan(svgOf(areaOf([line]), { name: 'alert' }).length * 3);
  });

  it("opens a font where the runtime's decoder knows only UTF-8, as on a phone", async () => {
    vi.resetModules();
    vi.stubGlobal(
      'TextDecoder',
      class extends TextDecoder {
        constructor(label = 'utf-8') {
          if (label !== 'utf-8') throw new RangeError(`Unknown encoding: ${label}`);
          super(label);
        }
      },
    );
    const { openTypeface } = await import('@giftshop/contract/personalization/engine/typeface');
    const run = openTypeface('Cinzel', fontFile('Cinzel')).shape('AVA', 0);
    vi.unstubAllGlobals();
    expect(run).toEqual(fonts.Cinzel.shape('AVA', 0));
  });
});

describe('drawing again', () => {
  const photoKey = 'snapshot';
  const box = { x: 0, y: 0, width: 90, height: 90 };
  const design = {
    areas: [
      areaOf([
        line,
        {
          ...line,
          kind: 'arc',
          radius: 80,
          sweep: 120,
          side: 'top',
          text: 'Est. {year|since}',
          font: '{plain}',
        },
        { ...box, kind: 'motif', motif: 'charm-{charm}', ink: '{accent}' },
        { ...box, kind: 'photo', mask: 'heart', photo: '{photo}', example: 'charm-{scene}' },
      ]),
      areaOf([{ ...line, kind: 'family', arrangement: 'grid', text: '{name#}', motif: 'charm-{charm#}' }]),
    ],
  };
  const supplies = {
    fonts,
    motifs: { 'charm-star': optionMotif('charm-star'), 'charm-paw': optionMotif('charm-paw') },
    photos: { [photoKey]: { href: 'photo.jpg', width: 900, height: 600 } },
  };

  it('gives what a first drawing gives, after any edits', () => {
    const edit = (keys, values) =>
      fc.tuple(fc.constantFrom(...keys), fc.constantFrom(undefined, '', ...values));
    const edits = fc.oneof(
      edit(['name', 'year', 'since', 'name1', 'name2', 'name8'], ['Al', 'Maximiliana']),
      edit(['font', 'plain'], fontNames),
      edit(['material', 'color', 'ink', 'accent'], ['Gold foil', 'Navy', 'Oak', '#123456']),
      edit(['charm', 'scene', 'charm1', 'charm8'], ['Star', 'Paw']),
      edit(['photo'], [photoKey, `${photoKey}#0.4,0.5,2,90`]),
    );
    const seen = new Set();
    fc.assert(
      fc.property(fc.array(edits, { minLength: 20, maxLength: 40 }), (steps) => {
        const draw = prepareDesign(design, supplies);
        const entered = new Map();
        for (const [key, value] of steps) {
          if (value === undefined) entered.delete(key);
          else entered.set(key, value);
          const values = Object.fromEntries(entered);
          const drawn = JSON.stringify(draw(values));
          expect(drawn).toBe(JSON.stringify(drawDesign(design, values, supplies)));
          seen.add(drawn.includes('photo.jpg'));
        }
      }),
      { seed: 7, numRuns: 40 },
    );
    expect(seen).toEqual(new Set([true, false]));
  });

  it('keeps the shapes of the slots that a key does not touch', () => {
    const draw = prepareDesign(design, supplies);
    const slotsFor = (name) => draw({ name, year: '2027', charm: 'Star' })[0].children[1].children;
    const [before, after] = [slotsFor('Av'), slotsFor('Ava')];
    expect(after.map((shape, index) => shape === before[index])).toEqual([false, true, true, true]);
  });
});

describe('options', () => {
  it.each([
    ['flower', 'birthFlower'],
    ['flower-line', 'birthFlower'],
    ['stone', 'birthMonth'],
    ['zodiac', 'zodiac'],
    ['charm', 'charm'],
  ])('each have a %s drawing of their own', (family, type) => {
    const drawings = standardOptions[type].map((option) =>
      motifSchema.parse(optionMotif(motifIdOf(`${family}-${option}`, {}))),
    );
    expect(drawings.every(({ paths }) => paths.length > 0)).toBe(true);
    expect(new Set(drawings.map((motif) => JSON.stringify(motif))).size).toBe(12);
  });

  it.each(['color', 'material', 'font'])('each change the art as a %s', (type) => {
    const looks = standardOptions[type].map((option) =>
      svgOf(areaOf([line]), { name: 'Ava', [type]: option }),
    );
    expect(new Set(looks).size).toBe(looks.length);
  });
});
