import { isAscii, isUtf8 } from 'node:buffer';
import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import type { Encoding } from '@giftshop/contract/import/protocol';
import { productLimits } from '@giftshop/contract/products/limits';
import { handleFrom } from '@giftshop/contract/products/text';
import { CsvError, parse } from 'csv-parse';
import { parse as parseAll } from 'csv-parse/sync';
import { columnNamed } from './columns';
import { quoted } from './findings';
import type { Row, Sheet } from './sheet';

const chunkBytes = 64 * 1024;
const mostRows = 3_000_000;
const mostRowsOfProduct = productLimits.styles + productLimits.pictures;
const dialect = { record_delimiter: ['\r\n', '\n', '\r'], relax_column_count: true };

const workbookSignatures = ['504b0304', 'd0cf11e0'];

const csvFaults: Partial<Record<CsvError['code'], string>> = {
  CSV_QUOTE_NOT_CLOSED: 'A quotation mark opens this cell and none closes it. The file may be cut short.',
  CSV_MAX_RECORD_SIZE: 'The row is over 1 MB. A quotation mark may be missing.',
};
const strayQuote =
  'A quotation mark is out of place. Put the whole cell in quotation marks and double those inside.';

function isHeader(cells: string[]): boolean {
  const known = new Set(cells.flatMap((cell) => columnNamed(cell) ?? []));
  return known.size >= 2 && (known.has('handle') || known.has('title'));
}

/** The separator is the one under which a row near the top reads as a header. */
function findHeader(csv: Buffer) {
  const top = csv.toString('utf8', 0, chunkBytes).split(/\r\n|\n|\r/, 50);
  for (const [above, line] of top.entries()) {
    for (const delimiter of [',', ';', '\t', '|']) {
      const [cells = []] = parseAll(line, { delimiter, relax_quotes: true, skip_records_with_error: true });
      if (isHeader(cells)) return { delimiter, cells: cells.map((cell) => cell.trim()), number: above + 1 };
    }
  }
  return undefined;
}

/** Answers where in a row the known columns are. */
function placeColumns(sheet: Sheet, header: { cells: string[]; number: number }): number[] {
  return header.cells.flatMap((name, position) => {
    const column = columnNamed(name);
    if (!column) return [];
    const twin = sheet.columns.get(column);
    if (twin)
      sheet.giveUp(`It means the same as "${twin.header}". Remove one of the two.`, header.number, name);
    sheet.columns.set(column, { index: sheet.columns.size, header: name });
    return position;
  });
}

function fileUnderProduct(sheet: Sheet, row: Row) {
  const given = sheet.line(row, 'handle')?.toLowerCase();
  const title = given ? '' : sheet.line(row, 'title');
  const handle = given || (title && handleFrom(title));
  if (!handle) return sheet.fail(row, 'handle', 'The row has no handle, so its product is unknown.');
  if (handle.length > productLimits.line)
    return sheet.fail(row, 'handle', `It is over ${productLimits.line} characters long.`);
  if (!given && sheet.has('handle'))
    sheet.warn(row, 'handle', `It is blank, so the row is read as the product ${quoted(handle)}.`);
  const rows = sheet.products.get(handle);
  if (!rows) sheet.products.set(handle, [row]);
  else if (rows.push(row) > mostRowsOfProduct)
    sheet.giveUp(`One product has over ${mostRowsOfProduct} rows.`, row.number);
}

/** Fills the sheet with a file's rows. Rows of one product need not be next to each other. */
export async function readSheet(
  sheet: Sheet,
  file: Buffer,
  encoding: Encoding,
  onProgress: (share: number) => void,
) {
  if (workbookSignatures.includes(file.toString('hex', 0, 4)))
    sheet.giveUp('This is an Excel workbook or a ZIP archive, not a CSV file. Save it as "CSV UTF-8".');
  // Any bytes are valid in the older encodings, so "Café" would be stored as "CafÃ©" without a word.
  if (encoding !== 'utf-8' && !isAscii(file) && isUtf8(file))
    sheet.giveUp(`This file is UTF-8, not ${encoding}. Choose UTF-8 as its encoding.`);
  const csv = Buffer.from(legacyHookDecode(file, encoding));
  // A replacement character that the file itself spells is only text.
  const hasUnreadable = csv.includes('\uFFFD') && !file.includes('\uFFFD');
  const header =
    findHeader(csv) ??
    sheet.giveUp(
      'No header row was found. The file must be "CSV UTF-8" and name its columns, such as Handle, Title and Variant Price.',
    );
  const positions = placeColumns(sheet, header);
  const width = header.cells.length;
  const spilled =
    'The row has more cells than the header. A cell that holds the separator needs quotation marks.';
  let number = 0;
  let fittingRows = 0;
  let firstWideRow = 0;

  function take(record: string[]) {
    if (++number > mostRows)
      sheet.giveUp(`The file has over ${mostRows.toLocaleString('en')} rows. Split it.`);
    if (number <= header.number) return;
    const cells = positions.map((position) => record[position]?.trim() ?? '');
    if (cells.every((cell) => !cell)) return;
    if (positions.every((position, index) => cells[index] === header.cells[position])) return;
    const garbled = hasUnreadable
      ? positions.find((position) => record[position]?.includes('\uFFFD'))
      : undefined;
    if (garbled !== undefined) {
      const advice = 'Save the file as "CSV UTF-8", or choose its encoding, such as windows-1252.';
      sheet.giveUp(
        `A character is not valid ${encoding.toUpperCase()}. ${advice}`,
        number,
        header.cells[garbled],
      );
    }
    if (record.length <= width) fittingRows++;
    else if (record.slice(width).some((cell) => cell.trim())) return sheet.errors.add(spilled, number);
    else firstWideRow ||= number;
    fileUnderProduct(sheet, { number, cells });
  }

  async function* chunks() {
    for (let start = 0; start < csv.length; start += chunkBytes) {
      onProgress(start / csv.length);
      yield csv.subarray(start, start + chunkBytes);
      await setImmediate();
    }
  }
  const parser = parse({ ...dialect, delimiter: header.delimiter, max_record_size: 1024 * 1024 });
  parser.on('data', (record: string[]) => {
    try {
      if (!parser.destroyed) take(record);
    } catch (error) {
      parser.destroy(error as Error);
    }
  });
  await pipeline(chunks, parser).catch((error: unknown) => {
    if (!(error instanceof CsvError)) throw error;
    sheet.giveUp(
      csvFaults[error.code] ?? strayQuote,
      Number(error.records) + 1,
      header.cells[Number(error.index)],
    );
  });
  // A separator that ends every row is harmless. On some rows only, it has pushed their cells to the right.
  if (firstWideRow && fittingRows > 0) sheet.errors.add(spilled, firstWideRow);
  if (sheet.products.size === 0 && sheet.errors.count === 0) sheet.warnings.add('The file has no products.');
}
