import { addLine } from '@giftshop/contract/cart/lines';
import type { Cart } from '@giftshop/contract/cart/schemas';
import { onlyRow, type Db } from '../../db/database';
import type { Shopper } from '../../shop/caller';
import type { Shop } from '../../shop/shop';
import { allSites, siteOf } from '../sites/service';
import { nextPosition } from './changes';
import { withOverflow } from './notices';
import {
  latestCartSite,
  lockCart,
  retireCart,
  saveCart,
  sitesWithGuestCart,
  type StoredCart,
} from './repository';
import { readCart, variantIdsOf } from './service';
import { priceStyles, styleOfLine } from './styles';

export async function adoptGuestCarts(shop: Shop, tx: Db, deviceId: string, userId: string): Promise<void> {
  const now = shop.clock.now();
  for (const siteId of await sitesWithGuestCart(tx, deviceId)) {
    const own = await lockCart(tx, { userId }, siteId, now);
    const guest = await lockCart(tx, { deviceId }, siteId, now);
    const styles = await priceStyles(
      tx,
      { site: siteOf(shop, siteId), now, hasOffers: false },
      variantIdsOf(guest),
    );
    let merged: StoredCart = {
      lines: own.lines,
      notices: guest.notices.length > 0 ? [...own.notices, ...guest.notices] : own.notices,
    };
    for (const line of guest.lines) {
      const { lines, overflow } = addLine(merged.lines, { ...line, position: nextPosition(merged) });
      merged = { lines, notices: withOverflow(merged.notices, overflow, line, styleOfLine(styles, line)) };
    }
    await retireCart(tx, guest.id, own.id);
    await saveCart(tx, own, merged);
  }
}

/** Moves everything of a guest's, in every module, to the account. Answers the cart that was last changed. */
export async function mergeGuest(
  shop: Shop,
  shopper: Shopper,
  deviceId: string,
  siteId?: string,
): Promise<Cart> {
  await shop.db.transaction(async (tx) => {
    for (const module of shop.modules) await module.adoptGuest?.(shop, tx, deviceId, shopper.userId);
  });
  const shown = siteId ?? (await latestCartSite(shop.db, shopper.userId)) ?? onlyRow(allSites(shop)).id;
  return readCart(shop, shopper, shown);
}
