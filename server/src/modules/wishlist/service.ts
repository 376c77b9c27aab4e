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
import { cardsOf } from '../catalog/service';
import { siteOf } from '../sites/service';
import { recordEvents } from '../suggestions/events';
import * as repository from './repository';

async function itemsOf(
  shop: Shop,
  { userId, hasOffers }: Pick<Shopper, 'userId' | 'hasOffers'>,
  productId?: string,
): Promise<WishlistItem[]> {
  const rows = await repository.listItems(shop.db, userId, productId);
  const cards = new Map((await cardsOf(shop, rows, hasOffers)).map((card) => [card.id, card]));
  return rows.map((row) => ({
    ...row,
    addedAt: row.addedAt.toISOString(),
    offer: cards.get(row.productId) ?? null,
  }));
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
