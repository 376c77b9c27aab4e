import type { Suggestion, SuggestionsQuery } from '@giftshop/contract/suggestions/schemas';
import { hasOffers, type Caller } from '../../shop/caller';
import type { Shop } from '../../shop/shop';
import { cardOf } from '../catalog/listing/cards';
import { inStock, shownStyle } from '../catalog/listing/styles';
import { productsMeeting } from '../catalog/listing/supply';
import { bestOf, daysLeftUntil, searchShelf } from '../catalog/service';
import { membersOf, remove } from '../catalog/snapshot/bitset';
import { findProduct, type Catalogue } from '../catalog/snapshot/catalogue';
import type { Shelf } from '../catalog/snapshot/shelf';
import { derived } from '../catalog/snapshot/work';
import { shelfOf } from '../catalog/snapshots';
import { visitorKeyOf } from './events';
import type { Signal, Taste } from './history';
import { closestSignal } from './likeness';
import { likenessOf, loadTastes, reasonOf } from './profiles';
import { pickRow, scoresOf } from './scoring';

/** What is on screen weighs as much as a history of wishlist saves. */
const contextWeight = 3;
/** The first results stand for the rest, and are not suggested beside themselves. */
const resultsOnScreen = 24;

/** For one row at a time: megabytes made for each request would keep the garbage collector busy. */
const roomOf = derived(({ entries }: Catalogue) => ({
  candidates: new Int32Array(entries.length),
  scores: new Float64Array(entries.length),
}));

async function productsOnScreen(
  shelf: Shelf,
  { productId, category, q }: SuggestionsQuery,
): Promise<number[]> {
  if (productId) {
    const product = findProduct(shelf.catalogue, productId);
    return product === undefined ? [] : [product];
  }
  const found = await searchShelf(shelf, q);
  return category || found
    ? bestOf(shelf, resultsOnScreen, { categories: category ? [category] : [] }, found)
    : [];
}

async function tasteOfCaller(
  shop: Shop,
  siteId: string,
  shelf: Shelf,
  caller: Caller,
): Promise<Taste | undefined> {
  if (!('personalizeSuggestions' in caller) || !caller.personalizeSuggestions) return undefined;
  const visitor = visitorKeyOf(caller);
  return (await loadTastes(shop, siteId, shelf.catalogue, [visitor])).get(visitor);
}

export async function suggest(shop: Shop, query: SuggestionsQuery, caller: Caller): Promise<Suggestion[]> {
  const { site, arrivesBy, maxPrice = inStock.maxPrice, limit } = query;
  const shelf = await shelfOf(shop, site, hasOffers(caller));
  const { catalogue, trends } = shelf;
  const likeness = await likenessOf(catalogue);
  const onScreen = await productsOnScreen(shelf, query);
  const { signals: history = [], bought = [] } = (await tasteOfCaller(shop, site, shelf, caller)) ?? {};
  const context = onScreen.map((product): Signal => ({
    product,
    kind: 'similar',
    weight: contextWeight / onScreen.length,
  }));
  // Beside a product or a search, the past only tips the balance.
  const signals =
    context.length > 0
      ? [...context, ...history.map((signal) => ({ ...signal, weight: signal.weight / contextWeight }))]
      : history;

  const maxDays = arrivesBy ? daysLeftUntil(shop, site, arrivesBy) : inStock.maxDays;
  const wish = { ...inStock, maxPrice, maxDays };
  const offered = productsMeeting(shelf, wish).slice();
  for (const product of [...bought, ...onScreen]) remove(offered, product);
  const room = roomOf(catalogue);
  const candidates = membersOf(offered, room.candidates);
  const row = pickRow(
    candidates,
    scoresOf(likeness, trends.scores, signals, candidates, room.scores),
    catalogue.shapes,
    limit,
  );
  return row.map((product) => ({
    ...cardOf(shelf, shownStyle(shelf, product, wish)),
    reason: reasonOf(catalogue, closestSignal(likeness, signals, product)),
  }));
}
