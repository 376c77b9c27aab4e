import type { Design, Slot } from './design';
import { canvasSize } from './limits';
import { type Field, isStyling } from './fields';
import { standardOptions } from './options';
import type { FieldType } from './schemas';

const areaWidth = 900;
const rowHeight = 150;

/** The first word of the id of an option's motif, as in `flower-rose`. */
export const motifFamilies: Partial<Record<FieldType, string>> = {
  birthFlower: 'flower',
  birthMonth: 'stone',
  zodiac: 'zodiac',
  charm: 'charm',
};

const rowsOf = (field: Field) => (field.type === 'photo' ? 4 : field.type === 'message' ? 2 : 1);

/** For a product that has no design of its own: each value on a row, in the chosen font and colour. */
export function plainDesign(fields: readonly Field[]): Design {
  const shown = fields.filter((field) => !isStyling(field));
  const holeFor = (...types: FieldType[]) => {
    const ids = types.flatMap((type) => fields.filter((field) => field.type === type).map(({ id }) => id));
    return ids.length > 0 ? `{${ids.join('|')}}` : undefined;
  };
  const ink = holeFor('material', 'color');
  const font = holeFor('font') ?? 'Playfair Display';
  const rows = Math.max(
    1,
    shown.reduce((sum, field) => sum + rowsOf(field), 0),
  );
  const row = Math.min(rowHeight, areaWidth / rows);

  let top = (-rows * row) / 2;
  const slots = shown.map((field): Slot => {
    const height = rowsOf(field) * row;
    const box = { x: 0, y: top + height / 2, width: areaWidth * 0.96, height: height * 0.92 };
    top += height;
    const value = `{${field.id}}`;
    // A shop's own option has no drawing, so it is spelt out.
    const isDrawn = (field.options ?? []).every((option) => standardOptions[field.type]?.includes(option));
    const family = isDrawn && motifFamilies[field.type];
    if (field.type === 'photo')
      return { kind: 'photo', ...box, width: box.height, photo: value, mask: 'rect' };
    if (family) return { kind: 'motif', ...box, motif: `${family}-${value}`, ink };
    // The product's real size is unknown, so only the field's own limit may refuse a long text.
    return {
      kind: 'text',
      ...box,
      text: value,
      font,
      ink,
      size: row * 0.72,
      lines: 4 * rowsOf(field),
      minSizeMm: 0.01,
    };
  });
  const centre = canvasSize / 2;
  return {
    areas: [
      {
        x: centre,
        y: centre,
        width: areaWidth,
        height: rows * row,
        rotation: 0,
        shape: 'rect',
        widthMm: 150,
        slots,
      },
    ],
  };
}
