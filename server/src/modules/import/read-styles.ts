import { onlyStyleName, productLimits } from '@giftshop/contract/products/limits';
import { styleNameFrom } from '@giftshop/contract/products/text';
import type { VariantRow } from '../catalog/tables';
import { styleMaker, type ProductRecord } from '../products/record';
import { artwork, given, line, optional, or, sellsWithoutStock, truth } from './cells';
import type { Column } from './columns';
import { quoted } from './findings';
import { wholeNumber } from './numbers';
import { readGallery, readStylePictures } from './pictures';
import { readPrices } from './prices';
import type { Row, Sheet } from './sheet';

export interface StyleContext {
  sheet: Sheet;
  price(text: string): number;
  designIds: ReadonlySet<string>;
}

const optionColumns = ['option1', 'option2', 'option3'] as const;
/** A row with none of these only adds a picture. */
const styleColumns: Column[] = [...optionColumns, 'sku', 'price', 'compareAtPrice', 'stock'];

export const styleRowsOf = (sheet: Sheet, rows: Row[]) =>
  rows.filter((row) => styleColumns.some((column) => sheet.cell(row, column)));

function nameOf(sheet: Sheet, row: Row): string | undefined {
  const values = optionColumns.map((column) => sheet.line(row, column)).filter(Boolean);
  const name = values.join(' / ');
  if (name.length > productLimits.line)
    sheet.fail(row, 'option1', `It is over ${productLimits.line} characters long.`);
  return styleNameFrom(name) || undefined;
}

function readStock(sheet: Sheet, row: Row, stored: number | null): number | null {
  const tracker = sheet.cell(row, 'tracker');
  if (tracker === '' || sheet.read(row, 'policy', optional(sellsWithoutStock))) return null;
  const stock = sheet.read(
    row,
    'stock',
    optional((text) => wholeNumber(text, -productLimits.stock, productLimits.stock)),
  );
  if (stock === undefined) {
    if (tracker && stored === null && !sheet.cell(row, 'stock'))
      sheet.warn(row, 'stock', 'Stock is tracked but no quantity is given, so the style is made to order.');
    return stored;
  }
  if (stock < 0) sheet.warn(row, 'stock', `The stock is ${stock}, so the style counts as sold out.`);
  return Math.max(0, stock);
}

function readArtwork({ sheet, designIds }: StyleContext, row: Row, stored: VariantRow['artwork']) {
  const read = sheet.read(row, 'design', or(artwork, null));
  if (!read || designIds.has(read.designId)) return given(read, stored);
  sheet.warn(row, 'design', `This shop has no design ${quoted(read.designId)}, so the cell is ignored.`);
  return stored;
}

function readStyle(context: StyleContext, row: Row, stored: VariantRow, gallery?: string[]): VariantRow {
  const { sheet } = context;
  const { price, compareAtPrice } = readPrices(context, row, stored);
  // A file that describes whole products sells what it lists; a price or stock list switches nothing on.
  const isWanted =
    sheet.read(row, 'styleActive', optional(truth)) ??
    (sheet.has('title') || stored.active || stored.price === 0);
  const days = optional((text) => wholeNumber(text, 0, productLimits.productionDays));
  return {
    ...stored,
    sku: given(sheet.read(row, 'sku', line), stored.sku) || null,
    imageUrls: readStylePictures(sheet, row, gallery ?? stored.imageUrls),
    artwork: readArtwork(context, row, stored.artwork),
    price,
    compareAtPrice,
    stock: readStock(sheet, row, stored.stock),
    productionDays: sheet.read(row, 'productionDays', days) ?? stored.productionDays,
    active: isWanted && price > 0,
  };
}

/** Pairs rows with stored styles: by name, else by a SKU that only one has, else the only row with the only style. */
function matchStyles(sheet: Sheet, rows: Row[], stored: readonly VariantRow[]) {
  const free = new Set(stored);
  const claim = (fits: (style: VariantRow) => boolean) => {
    const [style, other] = [...free].filter(fits);
    return style && !other && free.delete(style) ? style : undefined;
  };
  const matches = rows.map((row) => {
    const name = nameOf(sheet, row);
    return { row, name, style: claim(({ styleName }) => styleName === name) };
  });
  for (const match of matches) {
    const sku = sheet.line(match.row, 'sku');
    if (sku) match.style ??= claim((style) => style.sku === sku);
    if (!match.name && rows.length === 1) match.style ??= claim(() => stored.length === 1);
  }
  return { matches, unlisted: [...free] };
}

/** Every style of the product after the import. Matched styles keep their ids, which carts and orders hold. */
export function readStyles(
  context: StyleContext,
  rows: Row[],
  lead: Row,
  record: ProductRecord,
): VariantRow[] {
  const { sheet } = context;
  const gallery = readGallery(sheet, rows);
  const styleRows = styleRowsOf(sheet, rows);
  if (styleRows.length === 0) {
    if (record.styles.length > 0)
      return record.styles.map((style) => readStyle(context, lead, style, gallery));
    styleRows.push(lead);
  }
  const newStyle = styleMaker(record);
  const { matches, unlisted } = matchStyles(sheet, styleRows, record.styles);
  const rowsByName = new Map<string, Row>();
  const listed = matches.map(({ row, name, style }) => {
    const styleName = name ?? style?.styleName ?? onlyStyleName;
    const twin = rowsByName.get(styleName);
    rowsByName.set(styleName, row);
    if (twin)
      sheet.fail(
        row,
        'option1',
        `The product's style ${quoted(styleName)} is on row ${twin.number} already.`,
      );
    else if (!name && !style && record.styles.length > 0)
      sheet.fail(
        row,
        'option1',
        'The product has several styles. Name the one that is meant, or give its SKU.',
      );
    else if (!style && !sheet.has('title'))
      sheet.warn(row, 'option1', `The product has no style ${quoted(styleName)} yet, so it is added.`);
    return readStyle(context, row, { ...(style ?? newStyle()), styleName }, gallery);
  });
  if (listed.length + unlisted.length > productLimits.styles)
    sheet.fail(lead, 'option1', `The product would have over ${productLimits.styles} styles.`);

  // A price or stock list leaves the other styles, and their order, alone.
  if (!sheet.has('title'))
    return [...new Map([...record.styles, ...listed].map((it) => [it.id, it])).values()];
  for (const { styleName } of unlisted.filter(({ active }) => active))
    sheet.warn(
      lead,
      'option1',
      `The style ${quoted(styleName)} is not in the file, so it is taken off sale.`,
    );
  return [...listed, ...unlisted.map((style) => ({ ...style, active: false }))];
}
