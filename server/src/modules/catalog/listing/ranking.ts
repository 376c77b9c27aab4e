import type { Sort } from '@giftshop/contract/catalog/schemas';
import type { Found } from '../search/search';
import { has, intersection, membersOf, sizeOf, type Bitset } from '../snapshot/bitset';
import { entryAt } from '../snapshot/catalogue';
import type { Order } from '../snapshot/order';
import type { Shelf } from '../snapshot/shelf';
import { firstPosition } from '../snapshot/work';
import { shownStyle, type StyleWish } from './styles';

/** Lower keys come first, and among equal keys lower product numbers. */
export interface Ranking {
  keyOf(product: number): number;
  /** The whole catalogue in this ranking, if that is kept. */
  order?(): Order;
  /** Products that come before all others, with a quicker way to the same keys. */
  leaders?: { products: Bitset; keyOf(product: number): number };
}

export interface Place {
  key: number;
  product: number;
}

/** Without search words, `relevance` is `trending`. */
export function rankingOf(shelf: Shelf, sort: Sort, wish: StyleWish, found?: Found): Ranking {
  const { catalogue, trends, prices } = shelf;
  const trendKey = (product: number) => 0 - (trends.scores[product] ?? 0);
  if (sort === 'relevance' && found) {
    const { relevanceOf, leaders } = found;
    const most = relevanceOf(membersOf(leaders, 1)[0] ?? 0);
    return {
      keyOf: (product) => trendKey(product) - relevanceOf(product),
      leaders: { products: leaders, keyOf: (product) => trendKey(product) - most },
    };
  }
  if (sort === 'relevance' || sort === 'trending') return { keyOf: trendKey, order: () => trends.order };
  if (sort === 'newest')
    return { keyOf: (product) => -entryAt(catalogue, product).createdAt, order: catalogue.newest };
  const { keyOf, order } = prices.sorts[sort];
  return { keyOf: (product) => keyOf(shownStyle(shelf, product, wish)), order };
}

const isBefore = (key: number, product: number, place: Place) =>
  key < place.key || (key === place.key && product < place.product);

function walkOrder(
  { keys, products }: Order,
  { keyOf }: Ranking,
  matches: Bitset,
  count: number,
  from: Place,
) {
  const places: Place[] = [];
  let at = firstPosition(
    keys.length,
    (position) => !isBefore(keys[position] ?? 0, products[position] ?? 0, from),
  );
  for (let last = -1; at < keys.length && places.length < count; at++) {
    const product = products[at] ?? 0;
    // In an order of styles a product counts only at the key of the style that it shows.
    if (!has(matches, product) || product === last || keyOf(product) !== keys[at]) continue;
    places.push({ key: keys[at] ?? 0, product });
    last = product;
  }
  return places;
}

function pickBest({ keyOf }: Ranking, matches: Bitset, count: number, from: Place) {
  const places: Place[] = [];
  let worst = Infinity;
  const members = membersOf(matches);
  for (let index = 0; index < members.length; index++) {
    const product = members[index] ?? 0;
    const key = keyOf(product);
    if (key >= worst || isBefore(key, product, from)) continue;
    let at = Math.min(places.length, count - 1);
    for (let ahead = places[at - 1]; ahead && ahead.key > key; ahead = at > 0 ? places[at - 1] : undefined)
      places[at--] = ahead;
    places[at] = { key, product };
    worst = places[count - 1]?.key ?? Infinity;
  }
  return places;
}

const manyShare = 0.08;
const start: Place = { key: -Infinity, product: 0 };

/** The first `count` matches from a place on. Many are soon met along a sorted order; few are quicker ranked. */
export function firstPlaces(ranking: Ranking, matches: Bitset, count: number, from = start): Place[] {
  const { leaders } = ranking;
  const leading = leaders && pickBest(leaders, intersection(matches, leaders.products), count, from);
  if (leading?.length === count) return leading;
  const areMany = sizeOf(matches) > matches.length * 32 * manyShare;
  return ranking.order && areMany
    ? walkOrder(ranking.order(), ranking, matches, count, from)
    : pickBest(ranking, matches, count, from);
}
