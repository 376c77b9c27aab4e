import {
  maxWishlistItems,
  type SharedWishlist,
  type Wishlist,
  type WishlistItem,
} from '@giftshop/contract/wishlist/schemas';
import type { Shopper } from '../../shop/caller';
import { conflict, notFound } from '../../shop/refusal';
import type { Shop } from '../../shop/shop';
import { newToken } from '../../shop/tokens';
import { lockAccount } from '../account/service';
import { cardsOf, locateProduct, siteIdOfProduct } from '../catalog/service';
import { entryAt } from '../catalog/snapshot/catalogue';
import { siteOf } from '../sites/service';
import { recordEvents } from '../suggestions/events';
import * as repository from './repository';

async function hasRequiredField(shop: Shop, productId: string): Promise<boolean> {
  const located = await locateProduct(shop, productId, false);
  const fields = located ? entryAt(located.shelf.catalogue, located.product).form.fields : [];
  return fields.some(({ required }) => required);
}

async function itemsOf(
  shop: Shop,
  { userId, hasOffers }: Pick<Shopper, 'userId' | 'hasOffers'>,
  productId?: string,
): Promise<WishlistItem[]> {
  const rows = await repository.listItems(shop.db, userId, productId);
  const cards = new Map((await cardsOf(shop, rows, hasOffers)).map((card) => [card.id, card]));
  // Only what is no longer on sale is missing from the catalogue in memory.
  const goneIds = rows.flatMap((row) => (cards.has(row.productId) ? [] : row.productId));
  const gone = goneIds.length > 0 ? await repository.findTitles(shop.db, goneIds) : [];
  const goneTitles = new Map(gone.map(({ id, title }) => [id, title]));
  const items: WishlistItem[] = [];
  for (const row of rows) {
    const offer = cards.get(row.productId) ?? null;
    items.push({
      id: row.id,
      productId: row.productId,
      variantId: row.variantId,
      siteId: siteIdOfProduct(shop, row.productId) ?? '',
      title: offer?.title ?? goneTitles.get(row.productId) ?? '',
      addedAt: row.addedAt.toISOString(),
      offer,
      needsPersonalization: await hasRequiredField(shop, row.productId),
    });
  }
  return items;
}

export async function readWishlist(shop: Shop, shopper: Shopper, site?: string): Promise<Wishlist> {
  const siteId = site === undefined ? undefined : siteOf(shop, site).id;
  const share = await repository.findShareOf(shop.db, shopper.userId);
  const items = (await itemsOf(shop, shopper)).filter((item) => item.siteId === (siteId ?? item.siteId));
  return { items, shared: share !== undefined };
}

/** A product that is on the list already stays as it is, and counts as no new interest. */
export async function addToWishlist(
  shop: Shop,
  shopper: Shopper,
  productId: string,
  variantId: string | null,
) {
  const { userId } = shopper;
  await shop.db.transaction(async (tx) => {
    await lockAccount(tx, userId);
    if ((await repository.countItems(tx, userId, productId)) > 0) return;
    const styleIds = await repository.styleIdsOnSale(tx, productId);
    if (styleIds.length === 0) throw notFound('That product');
    if (variantId !== null && !styleIds.includes(variantId)) throw notFound('That style');
    if ((await repository.countItems(tx, userId)) >= maxWishlistItems) {
      throw conflict('wishlistFull', `A wishlist holds at most ${maxWishlistItems} items.`, {
        max: maxWishlistItems,
      });
    }
    await repository.insertItem(tx, { userId, productId, variantId, addedAt: shop.clock.now() });
    await recordEvents(shop, tx, shopper, 'wishlist', [productId]);
  });
  const [item] = await itemsOf(shop, shopper, productId);
  if (!item) throw conflict('removedMeanwhile', 'The item was removed again.');
  return item;
}

export const removeFromWishlist = (shop: Shop, userId: string, productId: string) =>
  repository.deleteItem(shop.db, userId, productId);

/** Answers the same token until it is revoked. */
export function shareWishlist(shop: Shop, userId: string): Promise<string> {
  return shop.db.transaction(async (tx) => {
    await lockAccount(tx, userId);
    const live = await repository.findShareOf(tx, userId);
    if (live) return live.token;
    const token = newToken();
    await repository.insertShare(tx, { token, userId, createdAt: shop.clock.now() });
    return token;
  });
}

export const stopSharing = (shop: Shop, userId: string) => repository.revokeShares(shop.db, userId);

export async function readSharedWishlist(shop: Shop, token: string): Promise<SharedWishlist> {
  const share = await repository.findShare(shop.db, token);
  if (!share) throw notFound('That wishlist');
  const items = await itemsOf(shop, { userId: share.userId, hasOffers: false });
  return {
    items: items.flatMap(({ productId, siteId, title, offer }) =>
      offer ? { productId, siteId, title, offer } : [],
    ),
  };
}
