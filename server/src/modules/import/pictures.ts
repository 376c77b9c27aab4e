import { productLimits } from '@giftshop/contract/products/limits';
import { isPictureUrl } from '@giftshop/contract/products/text';
import { optional } from './cells';
import { noPictures, type Column } from './columns';
import { quoted } from './findings';
import { wholeNumber } from './numbers';
import type { Row, Sheet } from './sheet';

/** A style shows its own picture first, then the product's. */
export const stylePictures = (own: readonly string[], gallery: readonly string[]) =>
  [...new Set([...own, ...gallery])].slice(0, productLimits.pictures);

function usable(sheet: Sheet, row: Row, column: Column, text: string | undefined): string[] {
  if (!text) return [];
  const url = text.replace(/^\/\//, 'https://').replaceAll(' ', '%20');
  if (isPictureUrl(url)) return [url];
  sheet.warn(row, column, `${quoted(text)} is not an http or https address, so the picture is left out.`);
  return [];
}

/** The product's pictures, or undefined if the file has no column for them. */
export function readGallery(sheet: Sheet, rows: Row[]): string[] | undefined {
  if (!sheet.has('picture')) return undefined;
  return rows
    .map((row, index) => ({
      urls: usable(sheet, row, 'picture', sheet.cell(row, 'picture')),
      position: sheet.read(row, 'picturePosition', optional(wholeNumber)) ?? index + 1,
    }))
    .sort((a, b) => a.position - b.position)
    .flatMap(({ urls }) => urls);
}

export function readStylePictures(sheet: Sheet, row: Row, gallery: string[]): string[] {
  const listed = sheet.cell(row, 'stylePictures');
  if (listed?.toLowerCase() === noPictures) return [];
  if (listed)
    return stylePictures(
      listed.split(/\s+/).flatMap((url) => usable(sheet, row, 'stylePictures', url)),
      [],
    );
  return stylePictures(usable(sheet, row, 'stylePicture', sheet.cell(row, 'stylePicture')), gallery);
}
