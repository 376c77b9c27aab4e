import { minuteMs } from '@giftshop/contract/calendar/dates';
import { describe, expect, test, vi } from 'vitest';
import { queryRows } from '../src/db/database';
import { refundOrder } from '../src/modules/orders/refunds';
import { addProduct } from './support/fixtures';
import { addToCart, makeOrder, openPaymentPage, refundedAtGateway } from './support/orders';
import { startOrderingShop } from './support/ordering-shop';

const { t, staff, named, stocked, stockOf, reread, kinds, act, cartOf, callBack } = await startOrderingShop();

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
      { sentAt: new Date(Date.now() - 6 * minuteMs) },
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
    t.advance(60 * minuteMs - 1);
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
    t.advance(61 * minuteMs);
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
    t.advance(61 * minuteMs);
    await t.runSweeps('retry-old-refunds');
    expect([(await reread(order)).refundPending, await refundedAtGateway(t, order)]).toEqual([0, 5595]);
  });
});
