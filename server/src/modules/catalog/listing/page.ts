import type { Facets, ProductPage, Sort } from '@giftshop/contract/catalog/schemas';
import { LRUCache } from 'lru-cache';
import type { Found } from '../search/search';
import { sizeOf } from '../snapshot/bitset';
import type { Shelf } from '../snapshot/shelf';
import { derived } from '../snapshot/work';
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

const memoryOf = derived((shelf: Shelf) => ({
  /** By style, each behind its comma. Writing 24 cards takes longer than finding them, and most are soon on another page. */
  cards: new LRUCache<number, Buffer>({
    max: 16_000,
    memoMethod: (style) => Buffer.from(`,${JSON.stringify(cardOf(shelf, style))}`),
  }),
  /** By criteria: they are the same on every page of a list and in every sort. */
  facets: new LRUCache<string, Facets>({ max: 500 }),
}));

/** A `ProductPage` as JSON. */
export function writePage(shelf: Shelf, { criteria, found, sort, cursor, limit }: PageRequest): Buffer {
  const from = cursor ? readCursor(shelf.catalogue, sort, cursor) : undefined;
  const selection = select(shelf, criteria, found);
  const { wish, matches } = selection;
  const places = firstPlaces(rankingOf(shelf, sort, wish, found), matches, limit + 1, from);
  const last = places.length > limit ? places[limit - 1] : undefined;

  const memory = memoryOf(shelf);
  const listKey = JSON.stringify(criteria);
  const facets = (found ? undefined : memory.facets.get(listKey)) ?? countFacets(shelf, selection);
  if (!found) memory.facets.set(listKey, facets);
  const cards = places
    .slice(0, limit)
    .map(({ product }) => memory.cards.memo(shownStyle(shelf, product, wish)));
  const rest: Omit<ProductPage, 'items'> = {
    total: sizeOf(matches),
    nextCursor: last ? writeCursor(shelf.catalogue, sort, last) : null,
    facets,
    rewrite: found?.rewrite ?? null,
    pricesChangeAt: shelf.prices.changesAt,
  };
  const items = cards.map((card, index) => (index === 0 ? card.subarray(1) : card));
  return Buffer.concat([
    Buffer.from('{"items":['),
    ...items,
    Buffer.from(`],${JSON.stringify(rest).slice(1)}`),
  ]);
}
