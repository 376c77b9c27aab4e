import type { Facets, ProductPage, Sort } from '@giftshop/contract/catalog/schemas';
import { LRUCache } from 'lru-cache';
import type { Found } from '../search/search';
import { sizeOf } from '../snapshot/bitset';
import type { Shelf } from '../snapshot/shelf';
import { derived, remember } from '../snapshot/work';
import { cardStoreOf } from './card-store';
import { readCursor, writeCursor } from './cursor';
import { countFacets } from './facet-counts';
import { firstPlaces, rankingOf } from './ranking';
import { select, type Criteria } from './selection';
import { shownStyle, takesAnyPrice } from './styles';

export interface PageRequest {
  criteria: Criteria;
  found?: Found;
  sort: Sort;
  cursor?: string;
  limit: number;
}

/** By criteria: they are the same on every page of a list and in every sort. */
const facetsOn = derived((_: Shelf) => new LRUCache<string, Facets>({ max: 500 }));

const opening = Buffer.from('{"items":[');

/** A `ProductPage` as JSON. */
export function writePage(shelf: Shelf, { criteria, found, sort, cursor, limit }: PageRequest): Buffer {
  const from = cursor ? readCursor(shelf.catalogue, sort, cursor) : undefined;
  const selection = select(shelf, criteria, found);
  const { wish, matches } = selection;
  const places = firstPlaces(rankingOf(shelf, sort, wish, found), matches, limit + 1, from);
  const last = places.length > limit ? places[limit - 1] : undefined;

  const cards = cardStoreOf(shelf);
  const items = places.slice(0, limit).map(({ product }) => cards.jsonOf(shownStyle(shelf, product, wish)));
  if (items[0]) items[0] = items[0].subarray(1);
  // Searches and price ranges are too many to be worth keeping.
  const isCommon = !found && takesAnyPrice(wish);
  const count = () => countFacets(shelf, selection);
  const rest: Omit<ProductPage, 'items'> = {
    total: sizeOf(matches),
    nextCursor: last ? writeCursor(shelf.catalogue, sort, last) : null,
    facets: isCommon ? remember(facetsOn(shelf), JSON.stringify(criteria), count) : count(),
    rewrite: found?.rewrite ?? null,
    pricesChangeAt: shelf.prices.changesAt,
  };
  return Buffer.concat([opening, ...items, Buffer.from(`],${JSON.stringify(rest).slice(1)}`)]);
}
