import type { Quote } from '@giftshop/contract/promotions/price';
import type { Site } from '@giftshop/contract/sites/schemas';
import type { Db } from '../../db/database';
import { loadPriceBook } from '../promotions/price-book';
import { findStyles, type StyleRow } from './style-repository';

/** `stock` is what this shopper can have, so it includes `ownReserve`. */
export interface PricedStyle extends StyleRow {
  quote: Quote;
  locale: string;
}

/** By variant id. Styles are switched off but never deleted, so every cart line finds its own. */
export type Styles = ReadonlyMap<string, PricedStyle>;

export interface Pricing {
  site: Site;
  now: Date;
  hasOffers: boolean;
  userId?: string;
}

/** From the database, never the browsing snapshot: this is the price that is charged. */
export async function priceStyles(
  db: Db,
  { site, now, hasOffers, userId }: Pricing,
  variantIds: string[],
): Promise<Styles> {
  if (variantIds.length === 0) return new Map();
  const rows = await findStyles(db, site.id, variantIds, userId);
  const productIds = rows.map(({ productId }) => productId);
  const book = await loadPriceBook(db, site, now, productIds);
  return new Map(
    rows.map((row) => {
      const stock = row.stock === null ? null : row.stock + row.ownReserve;
      return [row.id, { ...row, stock, locale: site.locale, quote: book.quote(row, now, hasOffers) }];
    }),
  );
}

export function styleOfLine(styles: Styles, { variantId }: { variantId: string }): PricedStyle {
  const style = styles.get(variantId);
  if (!style) throw new Error(`A cart holds the unknown style ${variantId}`);
  return style;
}
