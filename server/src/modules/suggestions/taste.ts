import { setImmediate } from 'node:timers/promises';
import type { Reason } from '@giftshop/contract/suggestions/schemas';
import type { Shop } from '../../shop/shop';
import { inStock, shownStyle } from '../catalog/listing/styles';
import { entryAt, findProduct } from '../catalog/snapshot/catalogue';
import { catalogSettled } from '../catalog/snapshots';
import { closestSignal } from './likeness';
import { likenessOf, loadTastes, reasonOf } from './profiles';
import { consentingUsers } from './repository';
import { pickRow, scoresOf } from './scoring';

const usersPerQuery = 200;

interface BestMatch {
  productId: string;
  /** Names the match itself if the user viewed it, saved it or put it in the cart. */
  reason: Reason;
}

/**
 * For each user, the product among those given that suits them best, is in stock and was not bought. Users with
 * personalized suggestions off, or with nothing like these in their history, are left out.
 */
export async function bestMatchesFor(
  shop: Shop,
  siteId: string,
  userIds: string[],
  productIds: string[],
): Promise<Map<string, BestMatch>> {
  const shelf = await catalogSettled(shop, siteId);
  const { catalogue, trends } = shelf;
  const likeness = await likenessOf(catalogue);
  const offered = Int32Array.from(productIds.flatMap((id) => findProduct(catalogue, id) ?? []))
    .filter((product) => shownStyle(shelf, product, inStock) >= 0)
    .sort();
  const isOffered = new Set(offered);
  const matches = new Map<string, BestMatch>();
  for (let start = 0; start < userIds.length; start += usersPerQuery) {
    const users = await consentingUsers(shop.db, userIds.slice(start, start + usersPerQuery));
    for (const [userId, { signals, bought }] of await loadTastes(shop, siteId, catalogue, users)) {
      if (signals.length === 0) continue;
      await setImmediate();
      const owned = new Set(bought);
      const [wanted] = signals
        .filter(({ product }) => isOffered.has(product) && !owned.has(product))
        .sort((a, b) => b.weight - a.weight);
      const candidates = offered.filter((product) => !owned.has(product));
      const row = wanted
        ? [wanted.product]
        : pickRow(candidates, scoresOf(likeness, trends.scores, signals, candidates), catalogue.shapes, 10);
      for (const product of row) {
        const signal = wanted ?? closestSignal(likeness, signals, product);
        if (!signal) continue;
        matches.set(userId, {
          productId: entryAt(catalogue, product).id,
          reason: reasonOf(catalogue, signal),
        });
        break;
      }
    }
  }
  return matches;
}
