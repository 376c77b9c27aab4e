import type { Catalogue } from './catalogue';
import type { PriceList } from './prices';
import type { Stock } from './stock';
import type { Trends } from './trends';

/** A site's products as one audience sees them at one moment. It never changes, so what is derived from it keeps. */
export interface Shelf {
  catalogue: Catalogue;
  stock: Stock;
  prices: PriceList;
  trends: Trends;
}
