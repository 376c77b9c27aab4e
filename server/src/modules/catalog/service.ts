import { minuteMs, type CalendarDate } from '@giftshop/contract/calendar/dates';
import type {
  Category,
  Filters,
  Product,
  ProductCard,
  ProductsQuery,
  SearchHints,
} from '@giftshop/contract/catalog/schemas';
import { productionDaysAvailable } from '@giftshop/contract/delivery/calculator';
import { LRUCache } from 'lru-cache';
import { notFound } from '../../shop/refusal';
import type { Shop } from '../../shop/shop';
import { allSites, siteOf } from '../sites/service';
import type { SiteRow } from '../sites/tables';
import { cardOf, detailOf } from './listing/cards';
import { writePage } from './listing/page';
import { firstPlaces, rankingOf } from './listing/ranking';
import { select, type Criteria } from './listing/selection';
import { anyStyle, shownStyle } from './listing/styles';
import { stockOfProduct } from './repository';
import { completions, popularPhrases } from './search/phrases';
import { search, type Found } from './search/search';
import { membersOf, sizeOf } from './snapshot/bitset';
import { entryAt, findProduct, findStyle } from './snapshot/catalogue';
import type { Shelf } from './snapshot/shelf';
import { derived, remember } from './snapshot/work';
import { catalogSettled, shelfOf } from './snapshots';

const daysLeftOf = derived((_: SiteRow) => new LRUCache<string, number>({ max: 500 }));

/** The production days that still meet a date. They change only on the hour, and no time zone is finer than 15 minutes. */
export function daysLeftUntil(shop: Shop, siteId: string, date: CalendarDate): number {
  const [site, now] = [siteOf(shop, siteId), shop.clock.now()];
  const key = `${date} ${Math.floor(now.getTime() / (15 * minuteMs))}`;
  return remember(daysLeftOf(site), key, () => productionDaysAvailable(site, date, now));
}

function criteriaOf(
  shop: Shop,
  siteId: string,
  { arrivesBy, ...filters }: Filters = {},
  category?: string,
): Criteria {
  const criteria: Criteria = filters;
  if (category) criteria.categories = [category, ...(filters.categories ?? [])];
  if (arrivesBy) criteria.maxDays = daysLeftUntil(shop, siteId, arrivesBy);
  return criteria;
}

export async function searchShelf(shelf: Shelf, query?: string): Promise<Found | undefined> {
  return query?.trim() ? search(await shelf.catalogue.words(), query) : undefined;
}

/** The numbers of the best matches by relevance or, without a search, by trend. */
export function bestOf(shelf: Shelf, count: number, criteria: Criteria, found?: Found): number[] {
  const { matches, wish } = select(shelf, criteria, found);
  return firstPlaces(rankingOf(shelf, 'relevance', wish, found), matches, count).map(
    ({ product }) => product,
  );
}

const plainCard = (shelf: Shelf, product: number) => cardOf(shelf, shownStyle(shelf, product, anyStyle));

/** A product's id starts with its site's. */
export const siteIdOfProduct = (shop: Shop, productId: string) =>
  allSites(shop).find(({ id }) => productId.startsWith(`${id}-`))?.id;

/** Where a product that is on sale stands. */
export async function locateProduct(shop: Shop, id: string, hasOffers: boolean) {
  const siteId = siteIdOfProduct(shop, id);
  if (siteId === undefined) return undefined;
  const shelf = await shelfOf(shop, siteId, hasOffers);
  const product = findProduct(shelf.catalogue, id);
  return product === undefined ? undefined : { siteId, shelf, product };
}

/** Answers a `ProductPage` as JSON. */
export async function listProducts(shop: Shop, query: ProductsQuery, hasOffers: boolean): Promise<Buffer> {
  const { site, category, q, filters, cursor, limit } = query;
  const shelf = await shelfOf(shop, site, hasOffers);
  const found = await searchShelf(shelf, q);
  const sort = query.sort ?? (found ? 'relevance' : 'trending');
  return writePage(shelf, {
    criteria: criteriaOf(shop, site, filters, category),
    found,
    sort,
    cursor,
    limit,
  });
}

export async function productDetail(shop: Shop, id: string, hasOffers: boolean): Promise<Product> {
  const located = await locateProduct(shop, id, hasOffers);
  if (!located) throw notFound('That product');
  const { siteId, shelf, product } = located;
  // A snapshot knows only what is sold out, and most products are made to order.
  const isCounted = entryAt(shelf.catalogue, product).styles.some((style) => style.isCounted);
  const counts = isCounted ? await stockOfProduct(shop.db, id) : [];
  return detailOf(shelf, siteId, product, new Map(counts.map((row) => [row.id, row.stock])));
}

const categoriesOn = derived((shelf: Shelf): Category[] => {
  const pictured = new Set<number>();
  return shelf.catalogue.categories.map((category) => {
    const criteria = { categories: [category.id] };
    const trending = bestOf(shelf, shelf.catalogue.categories.length, criteria);
    const product = trending.find((candidate) => !pictured.has(candidate)) ?? trending[0];
    if (product !== undefined) pictured.add(product);
    const imageUrl = product === undefined ? null : plainCard(shelf, product).imageUrl;
    return { ...category, productCount: sizeOf(select(shelf, criteria).matches), imageUrl };
  });
});

export const listCategories = async (shop: Shop, siteId: string) =>
  categoriesOn(await shelfOf(shop, siteId, false));

const titlesOf = (shelf: Shelf, products: number[]) =>
  products.map((product) => entryAt(shelf.catalogue, product).title);

const popularOn = derived(async (shelf: Shelf) =>
  popularPhrases(await shelf.catalogue.words(), titlesOf(shelf, bestOf(shelf, 300, {}))),
);

export async function searchHints(
  shop: Shop,
  siteId: string,
  query: string,
  hasOffers: boolean,
): Promise<SearchHints> {
  const shelf = await shelfOf(shop, siteId, hasOffers);
  if (!query.trim()) return { phrases: await popularOn(shelf), items: [] };
  const words = await shelf.catalogue.words();
  const found = search(words, query, !query.endsWith(' '));
  const best = bestOf(shelf, 60, {}, found);
  const wish = { ...anyStyle, styleFit: found.styleFit };
  return {
    phrases: completions(words, found.rewrite?.query ?? query, titlesOf(shelf, best)),
    items: best.slice(0, 4).map((product) => cardOf(shelf, shownStyle(shelf, product, wish))),
  };
}

/** Cards in the given order, of any site. Products that are no longer on sale are left out. */
export async function cardsOf(
  shop: Shop,
  wanted: { productId: string; variantId?: string | null }[],
  hasOffers: boolean,
): Promise<ProductCard[]> {
  const cards: ProductCard[] = [];
  for (const { productId, variantId } of wanted) {
    const located = await locateProduct(shop, productId, hasOffers);
    if (!located) continue;
    const { shelf, product } = located;
    const style = variantId ? findStyle(shelf.catalogue, product, variantId) : undefined;
    cards.push(style === undefined ? plainCard(shelf, product) : cardOf(shelf, style));
  }
  return cards;
}

/** For staff, who act on the answer: it has every write so far, and words are never guessed at or all passed over. */
export async function matchingProductIds(
  shop: Shop,
  siteId: string,
  { q, filters }: { q?: string; filters?: Filters },
): Promise<string[]> {
  const shelf = await catalogSettled(shop, siteId);
  const found = await searchShelf(shelf, q);
  const { matches } = select(shelf, criteriaOf(shop, siteId, filters), found);
  return found?.rewrite || found?.isVague
    ? []
    : Array.from(membersOf(matches), (product) => entryAt(shelf.catalogue, product).id);
}
