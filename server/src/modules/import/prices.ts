import { priceSchema } from '@giftshop/contract/http/schemas';
import { isHonestCompareAt, maxPercentOff } from '@giftshop/contract/promotions/price';
import type { VariantRow } from '../catalog/tables';
import { given, optional, or } from './cells';
import type { StyleContext } from './read-styles';
import type { Row } from './sheet';

const highest = priceSchema.maxValue ?? 0;

/** A price of 0 keeps a style off sale. */
export function readPrices({ sheet, price: parse }: StyleContext, row: Row, stored: VariantRow) {
  const price = sheet.read(row, 'price', optional(parse)) ?? stored.price;
  const compareAt = given(sheet.read(row, 'compareAtPrice', or(parse, null)), stored.compareAtPrice) ?? 0;
  // Shops write 99999 for "ask us", which must not stop the rest of the file.
  if (price > highest) {
    sheet.warn(row, 'price', 'That is more than the shop can charge, so the style is not on sale.');
    return { price: 0, compareAtPrice: null };
  }
  if (price === 0) sheet.warn(row, 'price', 'The style has no price, so it is not on sale.');
  else if (sheet.cell(row, 'price') === '')
    sheet.warn(row, 'price', 'The cell is blank, so the price stays as it is.');
  else if (compareAt > highest)
    sheet.warn(row, 'compareAtPrice', 'That is more than the shop can charge, so it is left out.');
  else if (compareAt > price && !isHonestCompareAt(price, compareAt))
    sheet.warn(row, 'compareAtPrice', `That is over ${maxPercentOff}% off, so shoppers will not see it.`);
  return { price, compareAtPrice: compareAt > 0 && compareAt <= highest ? compareAt : null };
}
