import { addUnder, type Bitset } from './bitset';
import { findProduct, findStyle, type Catalogue } from './catalogue';

/** Stands for the days of a sold-out style that a card may still show, since its product has no other. */
export const soldOutDays = 30_000;
const hiddenDays = soldOutDays + 1;

export interface Stock {
  /** By style: its production days, or so many that it arrives by no date. */
  days: Int16Array;
  /** The products that have a style in stock with these production days, fewest first. */
  productsByDays: [days: number, products: Bitset][];
}

export function buildStock(catalogue: Catalogue, soldOut: Record<'productId' | 'id', string[]>): Stock {
  const { entries, firstStyle, owners } = catalogue;
  const days = catalogue.productionDays.slice();
  for (const [row, productId] of soldOut.productId.entries()) {
    const product = findProduct(catalogue, productId);
    if (product === undefined) continue;
    const style = findStyle(catalogue, product, soldOut.id[row] ?? '');
    if (style !== undefined) days[style] = hiddenDays;
    const siblings = days.subarray(firstStyle[product], firstStyle[product + 1]);
    if (siblings.every((value) => value === hiddenDays)) siblings.fill(soldOutDays);
  }
  const byDays = new Map<number, Bitset>();
  days.forEach((value, style) => {
    if (value < soldOutDays) addUnder(byDays, value, owners[style] ?? 0, entries.length);
  });
  return { days, productsByDays: [...byDays].sort(([a], [b]) => a - b) };
}
