import { dayMs } from '@giftshop/contract/calendar/dates';
import { withoutBought } from '@giftshop/contract/cart/lines';
import type { Cart, CartChange, LineItem } from '@giftshop/contract/cart/schemas';
import type { Db } from '../../db/database';
import { hasOffers, type Visitor } from '../../shop/caller';
import { ago } from '../../shop/clock';
import type { Shop } from '../../shop/shop';
import { checkPersonalization } from '../personalization/service';
import { siteOf } from '../sites/service';
import { recordEvents } from '../suggestions/events';
import { applyChange, type ChangeContext } from './changes';
import { deleteGuestCartsBefore, findCart, lockCart, saveCart, type StoredCart } from './repository';
import { priceStyles, styleOfLine, type Pricing } from './styles';
import { viewCart } from './view';

const guestCartLifeMs = 90 * dayMs;

export const pricingFor = (shop: Shop, visitor: Visitor, siteId: string): Pricing => ({
  site: siteOf(shop, siteId),
  now: shop.clock.now(),
  hasOffers: hasOffers(visitor),
  userId: visitor.kind === 'shopper' ? visitor.userId : undefined,
});

export const variantIdsOf = ({ lines }: StoredCart) => lines.map(({ variantId }) => variantId);

export async function readCart(shop: Shop, visitor: Visitor, siteId: string): Promise<Cart> {
  const pricing = pricingFor(shop, visitor, siteId);
  const cart = await findCart(shop.db, visitor, siteId);
  return viewCart(cart, await priceStyles(shop.db, pricing, variantIdsOf(cart)), pricing);
}

/** Applies all of the changes that are new, or on a refusal none. */
export async function changeCart(
  shop: Shop,
  visitor: Visitor,
  siteId: string,
  changes: CartChange[],
): Promise<Cart> {
  const pricing = pricingFor(shop, visitor, siteId);
  return shop.db.transaction(async (tx) => {
    const changeIds = changes.map(({ id }) => id);
    const before = await lockCart(tx, visitor, siteId, pricing.now, changeIds);
    const unapplied = new Set(before.newChangeIds);
    const fresh = changes.filter(({ id }) => unapplied.delete(id));
    const requested = fresh.flatMap((change) => ('variantId' in change && change.variantId) || []);
    const styles = await priceStyles(tx, pricing, [...variantIdsOf(before), ...requested]);
    const context: ChangeContext = {
      styles,
      check: (style, values) => checkPersonalization(shop, tx, visitor, style, values),
    };

    let cart: StoredCart = before;
    for (const change of fresh) cart = await applyChange(cart, change, context);
    await saveCart(tx, before, cart);
    const added = fresh.flatMap((change) =>
      change.kind === 'add' ? styleOfLine(styles, change).productId : [],
    );
    if (added.length > 0) await recordEvents(shop, tx, visitor, 'cart', added);
    return viewCart(cart, styles, pricing);
  });
}

/** Whatever was added or edited while the shopper paid stays in the cart. */
export async function removeBought(
  shop: Shop,
  tx: Db,
  { userId, siteId }: { userId: string; siteId: string },
  bought: Pick<LineItem, 'variantId' | 'personalization' | 'quantity'>[],
): Promise<void> {
  const cart = await lockCart(tx, { userId }, siteId, shop.clock.now());
  await saveCart(tx, cart, { ...cart, lines: withoutBought(cart.lines, bought) });
}

export const forgetIdleGuestCarts = (shop: Shop) =>
  deleteGuestCartsBefore(shop.db, ago(shop, guestCartLifeMs));
