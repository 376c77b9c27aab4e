import type { ProductPage, Sort } from '@giftshop/contract/catalog/schemas';
import type { Found } from '../search/search';
import { sizeOf } from '../snapshot/bitset';
import type { Shelf } from '../snapshot/shelf';
import { cardOf } from './cards';
import { readCursor, writeCursor } from './cursor';
import { firstPlaces, rankingOf } from './ranking';
import { countFacets, select, type Criteria } from './selection';
import { shownStyle } from './styles';

export interface PageRequest {
  criteria: Criteria;
  found?: Found;
  sort: Sort;
  cursor?: string;
  limit: number;
}

export function pageOf(shelf: Shelf, { criteria, found, sort, cursor, limit }: PageRequest): ProductPage {
  const from = cursor ? readCursor(shelf.catalogue, sort, cursor) : undefined;
  const selection = select(shelf, criteria, found?.products);
  const { wish, matches } = selection;
  const places = firstPlaces(rankingOf(shelf, sort, wish, found?.relevanceOf), matches, limit + 1, from);
  const last = places.length > limit ? places[limit - 1] : undefined;
  return {
    items: places.slice(0, limit).map(({ product }) => cardOf(shelf, shownStyle(shelf, product, wish))),
    total: sizeOf(matches),
    nextCursor: last ? writeCursor(shelf.catalogue, sort, last) : null,
    facets: countFacets(shelf, selection),
    rewrite: found?.rewrite ?? null,
    pricesChangeAt: shelf.prices.changesAt,
  };
}
