import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { Webhook } from 'standardwebhooks';
import { beforeEach, vi } from 'vitest';
import { variants } from '../../src/modules/catalog/tables';
import { addProduct } from './fixtures';
import { addToCart } from './orders';
import { startTestShop } from './test-shop';
import { createLog } from '../../src/config/log';

/** A test shop in which each test starts at the same time, with what order tests share. */
export async function startOrderingShop() {
  const t = await startTestShop({ log: createLog('silent') });
  const start = t.shop.clock.now();
  const staff = await t.staff();
  beforeEach(() => {
    t.setTime(start);
    vi.restoreAllMocks();
  });

  const named = { fields: [{ type: 'name', label: 'Name', maxLength: 12 }] };
  const stocked = (stock) => addProduct(t.shop, { variants: [{ stock }] });
  const stockOf = async ({ variantId }) =>
    (await t.shop.db.select().from(variants).where(eq(variants.id, variantId)))[0].stock;
  const reread = async ({ id }) => (await staff.get(`/admin/orders/${id}`)).body;
  const kinds = ({ timeline }) => timeline.map(({ kind }) => kind);
  const act = ({ id }, action, details = {}) =>
    staff.post(`/admin/orders/${id}/actions`, { action, ...details });
  const cartOf = async (shopper) => (await shopper.get('/cart?site=us')).body;

  function callBack(
    order,
    type,
    { secret = t.shop.paymentGateway.callbackSecret, sentAt = new Date(), ...change } = {},
  ) {
    const data = {
      paymentId: 'pay_1',
      orderId: order.id,
      amount: order.total,
      currency: order.currency,
      ...change,
    };
    const [id, payload] = [randomUUID(), JSON.stringify({ type, data })];
    return t.anonymous.post('/payments/callback', payload, {
      'content-type': 'application/json',
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
      'webhook-signature': new Webhook(secret).sign(id, sentAt, payload),
    });
  }

  async function shopperWith(product, options = {}) {
    const shopper = await t.shopper();
    await addToCart(shopper, product.variantId, { ...options, siteId: product.siteId });
    return shopper;
  }
  return { t, start, staff, named, stocked, stockOf, reread, kinds, act, cartOf, callBack, shopperWith };
}
