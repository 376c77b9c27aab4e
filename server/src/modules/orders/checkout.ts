import { formatDateWindow } from '@giftshop/contract/calendar/format';
import { quantityOfStyle } from '@giftshop/contract/cart/lines';
import type { Cart, CartMethod } from '@giftshop/contract/cart/schemas';
import { shipByDate } from '@giftshop/contract/delivery/calculator';
import { formatMoney } from '@giftshop/contract/money/format';
import type { NewOrder, Order } from '@giftshop/contract/orders/schemas';
import type { Site } from '@giftshop/contract/sites/schemas';
import type { Db } from '../../db/database';
import type { Shopper } from '../../shop/caller';
import { conflict, invalid, Refusal } from '../../shop/refusal';
import type { Shop } from '../../shop/shop';
import { hashToken } from '../../shop/tokens';
import { problemRefusal } from '../cart/notices';
import { lockCart } from '../cart/repository';
import { pricingFor, variantIdsOf } from '../cart/service';
import { priceStyles, styleOfLine, type Styles } from '../cart/styles';
import { viewCart } from '../cart/view';
import { checkPersonalization, freezeDesign } from '../personalization/service';
import { takesOrders } from '../sites/service';
import { rememberAddress, requireCountry } from './addresses';
import { moveOrder } from './moves';
import { addToTimeline, findOrderByKey, insertOrder, linesOfOrders, type NewOrderLine } from './repository';
import { takeStock } from './stock';
import { lockStock, lockUnopenedOrders } from './stock-repository';
import { viewOrder } from './view';

export const orderingUnavailable = () =>
  conflict('orderingUnavailable', 'Ordering is not yet available in this region');

const keyReused = () => conflict('keyReused', 'That Idempotency-Key was used for a different order.');

/** The method with its total and dates, provided that they are the ones that the shopper saw. */
function agreedTerms(cart: Cart, site: Site, request: NewOrder): CartMethod {
  const { shippingMethodId, expectedTotal, expectedWindow } = request;
  const terms = cart.methods.find(({ id }) => id === shippingMethodId);
  if (!terms) throw invalid('unknownMethod', `There is no shipping method "${shippingMethodId}".`);
  requireCountry(
    request.address,
    site.shippingMethods.filter(({ id }) => id === terms.id),
  );
  if (cart.lines.length === 0) throw conflict('cartEmpty', 'Your cart is empty');
  for (const line of cart.lines) if (line.problem) throw problemRefusal(line.problem, line);

  const { total, etaFrom, etaTo } = terms;
  if (total !== expectedTotal) {
    throw conflict('totalChanged', `The total is now ${formatMoney(total, site)}.`, { total });
  }
  if (expectedWindow && (expectedWindow.etaFrom !== etaFrom || expectedWindow.etaTo !== etaTo)) {
    const window = formatDateWindow(etaFrom, etaTo, site.locale);
    throw conflict('windowChanged', `Delivery is now expected ${window}.`, { etaFrom, etaTo });
  }
  return terms;
}

/** The values are checked again, since the design or a photo may have changed while they lay in the cart. */
async function copyLines(shop: Shop, tx: Db, shopper: Shopper, cart: Cart, styles: Styles) {
  const copies: NewOrderLine[] = [];
  for (const { id: _cartLineId, ...line } of cart.lines) {
    const style = styleOfLine(styles, line);
    const frozen = await freezeDesign(shop, tx, style);
    const { photoKeys } = await checkPersonalization(shop, tx, shopper, frozen, line.personalization).catch(
      (error: unknown) => {
        throw error instanceof Refusal ? problemRefusal('needsEdit', line) : error;
      },
    );
    copies.push({
      ...line,
      position: copies.length,
      sku: style.sku,
      fromStock: style.stock !== null,
      productionDays: style.productionDays,
      promotionId: style.quote.promotion?.id ?? null,
      photoKeys,
      design: frozen.design,
    });
  }
  return copies;
}

/** A shopper who never got the answer to an order must not be refused the last unit because of it. */
async function reclaimOwnStock(shop: Shop, tx: Db, userId: string, cart: Cart, styles: Styles) {
  const short = [...styles.values()]
    .filter(({ id, stock, ownReserve }) => quantityOfStyle(cart.lines, id) > (stock ?? Infinity) - ownReserve)
    .map(({ id }) => id);
  if (short.length === 0) return;
  const replaced = await lockUnopenedOrders(tx, userId, short);
  const released = await linesOfOrders(
    tx,
    replaced.map(({ id }) => id),
  );
  // All at once: releasing some and then taking others could deadlock with another checkout.
  await lockStock(
    tx,
    [...released, ...cart.lines].map(({ variantId }) => variantId),
  );
  for (const order of replaced) await moveOrder(shop, tx, order, 'cancel');
}

/** Turns the cart into an order and reserves its stock. The cart stays as it is until the order is paid. */
export function placeOrder(
  shop: Shop,
  shopper: Shopper,
  idempotencyKey: string,
  request: NewOrder,
): Promise<Order> {
  const { userId } = shopper;
  const pricing = pricingFor(shop, shopper, request.siteId);
  const { site, now } = pricing;
  const requestHash = hashToken(JSON.stringify(request));

  return shop.db.transaction(async (tx) => {
    // The cart's lock makes a repeated request wait for the first.
    const stored = await lockCart(tx, shopper, site.id, now);
    const earlier = await findOrderByKey(tx, userId, idempotencyKey);
    if (earlier && earlier.requestHash !== requestHash) throw keyReused();
    if (earlier) return viewOrder(shop, tx, earlier);
    if (!takesOrders(shop, site)) throw orderingUnavailable();

    const styles = await priceStyles(tx, pricing, variantIdsOf(stored));
    const cart = viewCart(stored, styles, pricing);
    const { id, name, shipping, total, etaFrom, etaTo, maxDays } = agreedTerms(cart, site, request);
    const lines = await copyLines(shop, tx, shopper, cart, styles);
    const address = { ...request.address, lines: request.address.lines.filter(Boolean) };
    const addressId = request.saveAddress ? await rememberAddress(shop, tx, userId, address) : null;
    await reclaimOwnStock(shop, tx, userId, cart, styles);
    const order = await insertOrder(
      tx,
      {
        userId,
        siteId: site.id,
        idempotencyKey,
        requestHash,
        status: 'pendingPayment',
        addressId,
        address,
        currency: site.currency,
        locale: site.locale,
        subtotal: cart.subtotal,
        discount: cart.discount,
        shipping,
        total,
        shippingMethodId: id,
        shippingMethodName: name,
        promisedFrom: etaFrom,
        promisedTo: etaTo,
        etaFrom,
        etaTo,
        shipBy: shipByDate(site, etaTo, maxDays),
        createdAt: now,
      },
      lines,
    );
    if (!order) throw keyReused();
    await addToTimeline(tx, order.id, { kind: order.status, at: now });
    const reserved = lines.filter(({ fromStock }) => fromStock);
    await takeStock(tx, site.id, reserved);
    return viewOrder(shop, tx, total === 0 ? await moveOrder(shop, tx, order, 'pay') : order);
  });
}
