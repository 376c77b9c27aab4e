import type { Facets, ProductPage, Sort } from '@giftshop/contract/catalog/schemas';
import { LRUCache } from 'lru-cache';
import type { Found } from '../search/search';
import { sizeOf } from '../snapshot/bitset';
import type { Shelf } from '../snapshot/shelf';
import { derived, remember } from '../snapshot/work';
import { cardOf } from './cards';
import { readCursor, writeCursor } from './cursor';
import { countFacets } from './facet-counts';
import { firstPlaces, rankingOf } from './ranking';
import { select, type Criteria } from './selection';
import { shownStyle } from './styles';

export interface PageRequest {
  criteria: Criteria;
  found?: Found;
  sort: Sort;
  cursor?: string;
  limit: number;
}

const memoryOf = derived((_: Shelf) => ({
  /** By style, each behind its comma. Writing 24 cards takes longer than finding them, and most are soon on another page. */
  cards: new LRUCache<number, Buffer>({ max: 16_000 }),
  /** By criteria: they are the same on every page of a list and in every sort. */
  facets: new LRUCache<string, Facets>({ max: 500 }),
}));

const opening = Buffer.from('{"items":[');

/** A `ProductPage` as JSON. */
export function writePage(shelf: Shelf, { criteria, found, sort, cursor, limit }: PageRequest): Buffer {
  const from = cursor ? readCursor(shelf.catalogue, sort, cursor) : undefined;
  const selection = select(shelf, criteria, found);
  const { wish, matches } = selection;
  const places = firstPlaces(rankingOf(shelf, sort, wish, found), matches, limit + 1, from);
  const last = places.length > limit ? places[limit - 1] : undefined;

  const memory = memoryOf(shelf);
  const items = places.slice(0, limit).map(({ product }, index) => {
    const style = shownStyle(shelf, product, wish);
    const card = remember(memory.cards, style, (): Buffer =>
      Buffer.from(`,${JSON.stringify(cardOf(shelf, style))}`),
    );
    return index === 0 ? card.subarray(1) : card;
  });
  const count = () => countFacets(shelf, selection);
  const rest: Omit<ProductPage, 'items'> = {
    total: sizeOf(matches),
    nextCursor: last ? writeCursor(shelf.catalogue, sort, last) : null,
    facets: found ? count() : remember(memory.facets, JSON.stringify(criteria), count),
    rewrite: found?.rewrite ?? null,
    pricesChangeAt: shelf.prices.changesAt,
  };
  return Buffer.concat([opening, ...items, Buffer.from(`],${JSON.stringify(rest).slice(1)}`)]);
}
