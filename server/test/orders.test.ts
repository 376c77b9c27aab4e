import { minuteMs } from '@giftshop/contract/calendar/dates';
import { eq } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import { products, variants } from '../src/modules/catalog/tables';
import { addProduct, addPromotion } from './support/fixtures';
import { addresses, addToCart, makeOrder, openPaymentPage, placeOrder } from './support/orders';
import { startOrderingShop } from './support/ordering-shop';

const { t, start, staff, named, stocked, stockOf, reread, kinds, act, cartOf, callBack, shopperWith } =
  await startOrderingShop();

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
    t.advance(24 * 60 * minuteMs);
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
