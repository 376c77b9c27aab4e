import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { Webhook } from 'standardwebhooks';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { queryRows } from '../src/db/database';
import { products, variants } from '../src/modules/catalog/tables';
import { refundOrder } from '../src/modules/orders/refunds';
import { addProduct, addPromotion } from './support/fixtures';
import {
  addresses,
  addToCart,
  makeOrder,
  openPaymentPage,
  placeOrder,
  refundedAtGateway,
} from './support/orders';
import { startTestShop } from './support/test-shop';
import { createLog } from '../src/config/log';

const minute = 60_000;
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

describe('placing an order', () => {
  test('the order keeps its own copy of titles, labels, prices and the promise', async () => {
    t.setTime('2027-12-10T15:00:00Z');
    const product = await addProduct(t.shop, named);
    await addPromotion(t.shop, [product.id]);
    const { order, shopper } = await makeOrder(t, { product, quantity: 2, personalization: { name: 'Ava' } });
    await t.shop.db
      .update(products)
      .set({ title: 'Other', active: false })
      .where(eq(products.id, product.id));
    await t.shop.db.update(variants).set({ price: 1 }).where(eq(variants.id, product.variantId));

    expect((await shopper.get(`/orders/${order.id}`)).body).toMatchObject({
      status: 'paid',
      subtotal: 10_000,
      discount: 2000,
      shipping: 0,
      total: 8000,
      etaFrom: '2027-12-20',
      promisedTo: '2027-12-22',
      shipBy: '2027-12-15',
      lines: [{ title: 'Knit Stocking', listPrice: 5000, unitPrice: 4000, fields: [{ label: 'Name' }] }],
    });
  });

  test('a repeat with the same key answers the same order and reserves once', async () => {
    const product = await stocked(5);
    const shopper = await shopperWith(product);
    const place = (change = {}) => placeOrder(shopper, { key: 'once', expectedTotal: 5595, ...change });
    const answers = await Promise.all([place(), place(), place()]);
    expect(new Set(answers.map(({ body }) => body.number)).size).toBe(1);
    expect(await stockOf(product)).toBe(4);

    await (
      await openPaymentPage(t, shopper, answers[0].body.id)
    )();
    expect((await place()).body).toMatchObject({ id: answers[0].body.id, status: 'paid' });
    expect((await place({ shippingMethodId: 'express' })).body.code).toBe('keyReused');
  });

  test('a stale total or window is refused with the new one', async () => {
    const shopper = await shopperWith(await addProduct(t.shop));
    const stale = await placeOrder(shopper, { expectedTotal: 5000 });
    expect([stale.status, stale.body]).toMatchObject([
      409,
      { code: 'totalChanged', details: { total: 5595 } },
    ]);

    const [{ etaFrom, etaTo }] = (await cartOf(shopper)).methods;
    t.advance(24 * 60 * minute);
    const { body } = await placeOrder(shopper, { expectedWindow: { etaFrom, etaTo } });
    expect(body).toMatchObject({ code: 'windowChanged', details: { etaTo: '2027-11-23' } });
    expect((await shopper.get('/orders')).body.items).toEqual([]);
    expect((await placeOrder(shopper, { expectedWindow: body.details })).body.etaTo).toBe('2027-11-23');
  });

  test.each([
    [{ address: addresses.gb }, 'countryNotServed'],
    [{ address: { ...addresses.us, postcode: '1234' } }, 'invalid'],
    [{ address: { ...addresses.us, name: ' ' } }, 'invalid'],
    [{ shippingMethodId: 'sleigh' }, 'unknownMethod'],
    [{ key: '' }, 'invalid'],
  ])('%j is refused as %s', async (change, code) => {
    const { status, body } = await placeOrder(await shopperWith(await addProduct(t.shop)), change);
    expect([status, body.code]).toEqual([400, code]);
  });

  test('an empty cart, a region without payments and a shop without a gateway take no order', async () => {
    expect((await placeOrder(await t.shopper())).body.code).toBe('cartEmpty');
    const australian = await shopperWith(await addProduct(t.shop, { siteId: 'au' }));
    const unavailable = 'Ordering is not yet available in this region';
    expect((await placeOrder(australian, { siteId: 'au' })).body.message).toBe(unavailable);

    vi.spyOn(t.shop, 'paymentGateway', 'get').mockReturnValue(null);
    expect((await placeOrder(await shopperWith(await addProduct(t.shop)))).body.message).toBe(unavailable);
    expect((await t.anonymous.get('/sites')).body.some(({ paymentsEnabled }) => paymentsEnabled)).toBe(false);
  });

  test.each([
    [1, 2],
    [10, 24],
  ])('with stock %i, %i orders at once get exactly that many', async (stock, count) => {
    const [product, other] = [await stocked(stock), await stocked(100)];
    const shoppers = await Promise.all(
      Array.from({ length: count }, async (_, index) => {
        const [first, second] = index % 2 ? [product, other] : [other, product];
        const shopper = await shopperWith(first);
        await addToCart(shopper, second.variantId);
        return shopper;
      }),
    );
    const answers = await Promise.all(
      shoppers.map((shopper) => placeOrder(shopper, { expectedTotal: 10_000 })),
    );
    const results = answers.map(({ body }) => body.code ?? body.status).sort();
    expect(results).toEqual([
      ...Array(stock).fill('pendingPayment'),
      ...Array(count - stock).fill('soldOut'),
    ]);
    expect([await stockOf(product), await stockOf(other)]).toEqual([0, 100 - stock]);
  });

  test('an order whose answer was lost gives the last unit to its own shopper, and to nobody else', async () => {
    const product = await stocked(1);
    const [shopper, rival] = [await shopperWith(product), await shopperWith(product)];
    const lost = (await placeOrder(shopper)).body;
    expect((await cartOf(shopper)).lines).toMatchObject([{ stock: 1, problem: null }]);
    expect((await placeOrder(rival)).body.code).toBe('soldOut');
    expect((await placeOrder(shopper, { expectedTotal: 1 })).body.code).toBe('totalChanged');
    expect((await reread(lost)).status).toBe('pendingPayment');

    const changed = (await placeOrder(shopper, { shippingMethodId: 'express' })).body;
    expect([changed.status, await stockOf(product)]).toEqual(['pendingPayment', 0]);
    expect((await shopper.post(`/orders/${lost.id}/pay`)).body.code).toBe('wrongStatus');
    vi.spyOn(t.shop.paymentGateway, 'refund').mockResolvedValue();
    await callBack(lost, 'payment.succeeded');
    await t.runJobs();
    expect(await reread(lost)).toMatchObject({ status: 'cancelled', refunded: lost.total });
  });

  test('an earlier order stands if there is stock for both, or once its payment page is open', async () => {
    const shopper = await shopperWith(await stocked(2));
    const orders = [(await placeOrder(shopper)).body, (await placeOrder(shopper)).body];
    const pages = await Promise.all(orders.map(({ id }) => openPaymentPage(t, shopper, id)));
    expect((await placeOrder(shopper)).body.code).toBe('soldOut');
    for (const submit of pages) await submit();
    expect(await Promise.all(orders.map(reread))).toMatchObject([{ status: 'paid' }, { status: 'paid' }]);
  });

  test('shoppers who replace their orders at once do not wait for each other for ever', async () => {
    const plenty = await stocked(100);
    const shoppers = [];
    for (let count = 0; count < 8; count++) {
      const shopper = await shopperWith(await stocked(1));
      await placeOrder(shopper);
      await addToCart(shopper, plenty.variantId);
      shoppers.push(shopper);
    }
    const answers = await Promise.all(shoppers.map((shopper) => placeOrder(shopper)));
    expect([answers.map(({ status }) => status), await stockOf(plenty)]).toEqual([Array(8).fill(200), 92]);
  });

  test('the catalogue shows a style as sold out, and again in stock after a cancellation', async () => {
    const product = await stocked(1);
    const soldOut = async () =>
      (await t.anonymous.get('/products?site=us&limit=100')).body.items.find(({ id }) => id === product.id)
        ?.soldOut;
    const { order, shopper } = await makeOrder(t, { product });
    await expect.poll(soldOut, { timeout: 5000 }).toBe(true);
    await shopper.post(`/orders/${order.id}/cancel`);
    await expect.poll(soldOut, { timeout: 5000 }).toBe(false);
  });

  test('an address is saved once, and editing or deleting it leaves the order alone', async () => {
    const { order, shopper } = await makeOrder(t);
    await makeOrder(t, { shopper });
    expect((await shopper.get('/addresses')).body.items).toEqual([{ id: order.addressId, ...addresses.us }]);

    const moved = { ...addresses.us, city: 'Troy' };
    expect((await (await t.shopper()).put(`/addresses/${order.addressId}`, moved)).status).toBe(404);
    const edited = (await shopper.put(`/addresses/${order.addressId}`, moved)).body;
    expect((await shopper.get('/addresses')).body.items).toEqual([{ id: edited.id, ...moved }]);
    expect((await shopper.delete(`/addresses/${edited.id}`)).status).toBe(204);
    expect((await reread(order)).address).toEqual(addresses.us);
  });

  test('orders are listed newest first, in pages, and only to their owner', async () => {
    const { order, shopper, product } = await makeOrder(t);
    const later = [
      (await makeOrder(t, { shopper, product })).order,
      (await makeOrder(t, { shopper, product })).order,
    ];
    const first = (await shopper.get('/orders?limit=2')).body;
    const second = (await shopper.get(`/orders?limit=2&cursor=${first.nextCursor}`)).body;
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual([
      later[1].id,
      later[0].id,
      order.id,
    ]);
    expect(second.nextCursor).toBeNull();

    const stranger = await t.shopper();
    const answers = await Promise.all([
      stranger.get(`/orders/${order.id}`),
      stranger.post(`/orders/${order.id}/pay`),
      stranger.post(`/orders/${order.id}/cancel`),
      stranger.patch(`/orders/${order.id}/lines/${order.lines[0].id}`, { personalization: {} }),
    ]);
    expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  });
});

describe('payment', () => {
  test('success removes only what was bought from the cart', async () => {
    const product = await addProduct(t.shop, named);
    const gift = (name, quantity) => ({ personalization: { name }, quantity });
    const { order, shopper } = await makeOrder(t, { status: 'pendingPayment', product, ...gift('Ava', 2) });
    await addToCart(shopper, product.variantId, gift('Ava', 1));
    await addToCart(shopper, product.variantId, gift('Leo', 1));
    await (
      await openPaymentPage(t, shopper, order.id)
    )();
    expect((await cartOf(shopper)).lines).toMatchObject([gift('Ava', 1), gift('Leo', 1)]);
  });

  test('a refusal keeps the cart and frees the stock, and the order cannot be paid again', async () => {
    const { order, shopper, product } = await makeOrder(t, {
      status: 'paymentFailed',
      product: await stocked(1),
    });
    expect([order.status, await stockOf(product), (await cartOf(shopper)).lines.length]).toEqual([
      'paymentFailed',
      1,
      1,
    ]);
    expect((await shopper.post(`/orders/${order.id}/pay`)).body.code).toBe('wrongStatus');
  });

  test('three successes at once and then a failure pay once', async () => {
    const { order, product } = await makeOrder(t, { status: 'pendingPayment', product: await stocked(5) });
    const answers = await Promise.all([1, 2, 3].map(() => callBack(order, 'payment.succeeded')));
    answers.push(await callBack(order, 'payment.failed'));
    expect(answers.map(({ status }) => status)).toEqual([204, 204, 204, 204]);
    expect(kinds(await reread(order))).toEqual(['pendingPayment', 'paid']);
    expect(await stockOf(product)).toBe(4);
  });

  test('a callback that is forged, old, or for another amount or currency pays nothing', async () => {
    const { order } = await makeOrder(t, { status: 'pendingPayment' });
    const faults = [
      { secret: 'whsec_b3RoZXI=' },
      { sentAt: new Date(Date.now() - 6 * minute) },
      { amount: 1 },
      { currency: 'EUR' },
    ];
    const answers = await Promise.all(faults.map((fault) => callBack(order, 'payment.succeeded', fault)));
    answers.push(await t.anonymous.post('/payments/callback'));
    expect(answers.map(({ status }) => status)).toEqual([401, 401, 409, 409, 401]);
    expect((await reread(order)).status).toBe('pendingPayment');
  });

  test('an unpaid order is cancelled at minute 60 and frees its stock', async () => {
    const { order, product } = await makeOrder(t, { status: 'pendingPayment', product: await stocked(1) });
    t.advance(60 * minute - 1);
    await t.runSweeps('expire-unpaid-orders');
    expect(await stockOf(product)).toBe(0);
    t.advance(1);
    await t.runSweeps('expire-unpaid-orders');
    expect(await stockOf(product)).toBe(1);
    expect(await reread(order)).toMatchObject({ status: 'cancelled', cancelReason: 'expire', refunded: 0 });
  });

  test('a payment at minute 61 is refunded once, even before the sweep has run', async () => {
    const { order, shopper } = await makeOrder(t, { status: 'pendingPayment' });
    const submit = await openPaymentPage(t, shopper, order.id);
    t.advance(61 * minute);
    await Promise.all([submit(), submit()]);
    expect(kinds(await reread(order))).toEqual(['pendingPayment', 'cancelled', 'refund']);
    expect(await refundedAtGateway(t, order)).toBe(order.total);
    expect((await cartOf(shopper)).lines).toHaveLength(1);
  });

  test('money that follows a failure, or pays a second time, goes back to its own payment', async () => {
    const refund = vi.spyOn(t.shop.paymentGateway, 'refund').mockResolvedValue();
    for (const status of ['paymentFailed', 'paid']) {
      const { order } = await makeOrder(t, { status });
      await callBack(order, 'payment.succeeded', { paymentId: 'extra' });
      await callBack(order, 'payment.succeeded', { paymentId: 'extra' });
      await t.runJobs();
      expect((await reread(order)).status).toBe(status);
    }
    const sent = { paymentId: 'extra', amount: 5595, currency: 'USD' };
    expect(refund.mock.calls.map(([, request]) => request)).toEqual([sent, sent]);
  });

  test("an order has one page, in its site's language and currency, that leads back only to the order", async () => {
    const { order, shopper } = await makeOrder(t, { status: 'pendingPayment', siteId: 'de' });
    const open = async () => (await shopper.post(`/orders/${order.id}/pay`, { returnTo: 'app' })).body.url;
    const url = await open();
    expect(await open()).toBe(url);
    expect((await t.app.inject(url)).body).toMatch(/Testzahlung[^]*54,95\s€/);

    const { headers } = await (await openPaymentPage(t, shopper, order.id))();
    expect((await t.app.inject(headers.location)).body).toContain(
      `href="giftshop://orders/${order.id}/confirmation"`,
    );
    expect(
      (await t.anonymous.get(`/payments/return/${order.id}?language=en&to=https://example.com`)).status,
    ).toBe(400);
  });

  test('a callback that was lost is sent again', async () => {
    const { order, shopper } = await makeOrder(t, { status: 'pendingPayment' });
    await openPaymentPage(t, shopper, order.id);
    await queryRows(t.shop.db, `update stand_in.payments set outcome = 'succeed' where key = $1`, [order.id]);
    await t.runSweeps('stand-in-callbacks');
    expect((await reread(order)).status).toBe('paid');
  });

  test('a gateway that is down leaves the order waiting', async () => {
    const { order, shopper } = await makeOrder(t, { status: 'pendingPayment' });
    vi.spyOn(t.shop.paymentGateway, 'createPayment').mockRejectedValueOnce(new Error('down'));
    expect((await shopper.post(`/orders/${order.id}/pay`)).body.code).toBe('gatewayUnavailable');
    expect((await shopper.post(`/orders/${order.id}/pay`)).status).toBe(200);
  });
});

describe('cancelling and refunds', () => {
  test('cancelling a paid order twice at once refunds it and frees its stock once', async () => {
    const { order, shopper, product } = await makeOrder(t, { product: await stocked(3), quantity: 2 });
    const answers = await Promise.all([1, 2].map(() => shopper.post(`/orders/${order.id}/cancel`)));
    expect(answers.map(({ body }) => body.refunded)).toEqual([10_000, 10_000]);
    await callBack(order, 'payment.succeeded', { paymentId: order.paymentRef });
    expect([await refundedAtGateway(t, order), await stockOf(product)]).toEqual([10_000, 3]);
  });

  test('giving up on a payment does not cancel an order that has just been paid', async () => {
    const { order, shopper } = await makeOrder(t);
    expect((await shopper.post(`/orders/${order.id}/cancel`, { onlyUnpaid: true })).body.status).toBe('paid');
  });

  test('once production has started only staff can call an order off', async () => {
    const { order, shopper } = await makeOrder(t, { status: 'inProduction', staff });
    expect((await shopper.post(`/orders/${order.id}/cancel`)).body.code).toBe('wrongStatus');
    const { body } = await act(order, 'refund', { note: 'The wool has run out.' });
    expect(body).toMatchObject({
      status: 'cancelled',
      cancelReason: 'refund',
      refundPending: 5595,
      actions: [],
    });
    expect(await refundedAtGateway(t, order)).toBe(5595);
  });

  test('a cause is refunded once, and all causes together never exceed what was paid', async () => {
    const { order } = await makeOrder(t, { status: 'delivered', staff });
    const refund = (cause, amount) =>
      t.shop.db.transaction((tx) => refundOrder(t.shop, tx, order.id, { cause, amount }));
    expect((await Promise.all([refund('a', 2000), refund('a', 2000)])).sort()).toEqual([0, 2000]);
    expect([await refund('b', 5000), await refund('c', 1)]).toEqual([3595, 0]);
    expect(await refundedAtGateway(t, order)).toBe(5595);
  });

  test('a refund whose answer was lost is sent again and made once', async () => {
    const { order } = await makeOrder(t, { status: 'cancelled' });
    const { refund } = t.shop.paymentGateway;
    vi.spyOn(t.shop.paymentGateway, 'refund').mockImplementationOnce(async (key, request) => {
      await refund(key, request);
      throw new Error('timed out');
    });
    await expect(t.runJobs()).rejects.toThrow('timed out');
    t.advance(61 * minute);
    await t.runSweeps('retry-old-refunds');
    expect([(await reread(order)).refundPending, await refundedAtGateway(t, order)]).toEqual([0, 5595]);
  });
});

describe('making and delivering', () => {
  test('staff are offered exactly the actions that the status allows', async () => {
    const { order } = await makeOrder(t);
    expect((await reread(order)).actions).toEqual(['startProduction', 'ship', 'track', 'refund']);
    expect((await act(order, 'deliver')).body.code).toBe('wrongStatus');
    const shipped = (await act(order, 'ship', { carrier: 'UPS', trackingNo: 'typo' })).body;
    expect(shipped.actions).toEqual(['correctTracking', 'track', 'deliver']);
    await act(order, 'correctTracking', { carrier: 'UPS', trackingNo: '1Z42' });
    expect((await act(order, 'deliver', { deliveredAt: '2030-01-01T00:00:00Z' })).status).toBe(400);
    const delivered = (await act(order, 'deliver')).body;
    expect(delivered).toMatchObject({ trackingNo: '1Z42', deliveredAt: start.toISOString(), actions: [] });
    expect(kinds(delivered)).toEqual(['pendingPayment', 'paid', 'shipped', 'delivered']);
    for (const q of ['1Z42', `%23${order.number}`]) {
      expect((await staff.get(`/admin/orders?site=us&status=delivered&q=${q}`)).body).toMatchObject({
        total: 1,
        items: [{ id: order.id }],
      });
    }
  });

  test('a tracking event moves the estimate and keeps the promise', async () => {
    const { order } = await makeOrder(t, { status: 'shipped', staff });
    const estimate = { etaFrom: '2027-11-29', etaTo: '2027-11-30' };
    await act(order, 'track', { note: 'Held by snow', estimate });
    const { body } = await act(order, 'track', { note: 'At the depot', estimate });
    expect(body).toMatchObject({ ...estimate, promisedFrom: '2027-11-18', promisedTo: '2027-11-22' });
    expect(kinds(body).slice(-2)).toEqual(['estimateRevised', 'tracking']);
  });

  test('an edit is checked, and one that races the start of production wholly wins or loses', async () => {
    const product = await addProduct(t.shop, named);
    const { order, shopper } = await makeOrder(t, { product, personalization: { name: 'Avq' } });
    const edit = (name) =>
      shopper.patch(`/orders/${order.id}/lines/${order.lines[0].id}`, { personalization: { name } });
    expect((await edit('')).body.details.errors).toEqual({ name: { code: 'required' } });
    expect((await edit(' Ava ')).body.lines[0].personalization).toEqual({ name: 'Ava' });

    const [racing, started] = await Promise.all([edit('Eva'), act(order, 'startProduction')]);
    const made = { name: racing.status === 200 ? 'Eva' : 'Ava' };
    expect(started.body.lines[0].personalization).toEqual(made);
    expect((await edit('Mia')).body.code).toBe('notEditable');
    expect((await reread(order)).lines[0].personalization).toEqual(made);
  });

  test('deleting an account erases closed orders at once and open ones when they close', async () => {
    const [shopper, product] = [await t.shopper(), await addProduct(t.shop, named)];
    const make = async (status) =>
      (await makeOrder(t, { status, shopper, staff, product, personalization: { name: 'Ava' } })).order;
    const [delivered, shipped, unscanned, unpaid] = [
      await make('delivered'),
      await make('shipped'),
      await make('shipped'),
      await make('pendingPayment'),
    ];
    expect((await shopper.delete('/account')).status).toBe(204);

    const erased = {
      userId: null,
      address: null,
      trackingNo: null,
      total: 5595,
      lines: [{ personalization: expect.not.objectContaining({ name: 'Ava' }) }],
    };
    expect(await reread(delivered)).toMatchObject(erased);
    expect(await reread(unpaid)).toMatchObject({ ...erased, status: 'cancelled' });
    expect(await reread(shipped)).toMatchObject({
      address: addresses.us,
      lines: [{ personalization: { name: 'Ava' } }],
    });
    await act(shipped, 'deliver');
    expect(await reread(shipped)).toMatchObject(erased);

    t.setTime('2027-12-22T12:00:00Z');
    await t.runSweeps('erase-unscanned-orders');
    t.setTime(start);
    expect(await reread(unscanned)).toMatchObject(erased);
  });
});
