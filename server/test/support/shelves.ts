import { quotePrice } from '@giftshop/contract/promotions/price';
import { buildCatalogue } from '../../src/modules/catalog/snapshot/catalogue';
import { buildPrices } from '../../src/modules/catalog/snapshot/prices';
import { buildStock } from '../../src/modules/catalog/snapshot/stock';
import { buildTrends } from '../../src/modules/catalog/snapshot/trends';

function entryOf({ styles = [{}], types = [], percentOff = 0, ...product }: any, number: number) {
  const id = `us-${String(number).padStart(4, '0')}`;
  const defaults = {
    productId: id,
    styleName: '',
    imageUrls: [],
    artwork: null,
    price: 1000,
    compareAtPrice: null,
    productionDays: 3,
  };
  return {
    id,
    title: '',
    description: '',
    shape: '',
    categoryIds: [],
    occasionTags: [],
    recipientTags: [],
    tags: [],
    christmasCollection: null,
    startingTrend: 0,
    form: { fields: [], types },
    styles: styles.map((style, position) => ({ id: `${id}-${position}`, ...defaults, ...style })),
    promotions: percentOff ? [{ id: 'sale', percentOff, audience: 'everyone', startsAt: 0, endsAt: 1 }] : [],
    ...product,
  };
}

/** A shelf without a database, at time 0. A product may have a `percentOff` and a style may be `soldOut`. */
export async function shelfWith(products: any[], language: any = 'en') {
  const entries = products.map(entryOf);
  const categories: any = ['home', 'jewelry'].map((slug) => ({ id: `us-${slug}`, slug, name: slug }));
  const catalogue = await buildCatalogue(entries, categories, language);
  const promotionsOf = (productId) => entries.find(({ id }) => id === productId).promotions;
  const book = {
    promotions: [],
    promotionsOf,
    nextChangeAfter: () => Infinity,
    quote: (style) =>
      quotePrice(
        { ...style, promotions: promotionsOf(style.productId), formerPrices: [] },
        { now: 0, hasOffers: false, euPriceRule: false },
      ),
  };
  const soldOut = entries.flatMap(({ styles }) => styles).filter((style) => style.soldOut);
  return {
    catalogue,
    stock: buildStock(catalogue, {
      productId: soldOut.map(({ productId }) => productId),
      id: soldOut.map(({ id }) => id),
    }),
    prices: (await buildPrices(catalogue, book, new Date(0))).everyone,
    trends: buildTrends(catalogue, {}),
  };
}
