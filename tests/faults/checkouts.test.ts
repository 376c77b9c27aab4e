import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, expect, it } from 'vitest';
import { driverOf, queryRows } from '../../server/src/db/database';
import { addProduct, addPromotion } from '../../server/test/support/fixtures';
import { addToCart, changeCart, placeOrder } from '../../server/test/support/orders';
import { startCluster } from './cluster';

const cluster = await startCluster();
const { shop, gateway } = cluster;
afterAll(async () => expect(await cluster.stop()).toEqual([0, 0]));

const rows = (text, ...values) => queryRows<any>(shop.db, text, values);
const pick = (items) => items[Math.floor(Math.random() * items.length)];
const sum = (items, key) => items.reduce((total, item) => total + item[key], 0);
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

it('200 shoppers after the last 10 units get exactly 10', async () => {
  const { variantId } = await addProduct(shop, { variants: [{ stock: 10 }] });
  const shoppers = await times(200, cluster.shopper);
  await Promise.all(shoppers.map((shopper) => addToCart(shopper, variantId)));
  const answers = await Promise.all(shoppers.map((shopper) => placeOrder(shopper)));
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(10);
  expect(answers.filter(({ status }) => status === 409)).toHaveLength(190);
  expect(await rows('select stock from variants where id = $1', variantId)).toEqual([{ stock: 0 }]);
});

it('2,000 checkouts through kill -9, a database crash and unruly callbacks lose nothing and add up', async () => {
  const startingStock = 60;
  const products = await times(20, (n) =>
    addProduct(shop, { variants: [{ price: 1295 + n * 137, stock: n % 2 ? startingStock : null }] }),
  );
  await addPromotion(
    shop,
    products.slice(0, 10).map(({ id }) => id),
    { percentOff: 30 },
  );
  const shoppers = await times(2000, cluster.shopper);
  const acknowledged = [];
  let soldOut = 0;

  async function checkOut(shopper) {
    for (;;) {
      await addToCart(shopper, pick(products).variantId, { quantity: pick([1, 2, 3]) });
      const { status, body: order } = await placeOrder(shopper);
      if (status !== 200) {
        expect(order.code).toMatch(/^(soldOut|notEnoughStock|cartEmpty)$/);
        soldOut += 1;
        await changeCart(shopper, { kind: 'clear' });
        continue;
      }
      acknowledged.push(order);
      expect((await shopper.post(`/orders/${order.id}/pay`)).status).toBe(200);
      gateway.act(order.id, pick(['pay', 'pay', 'pay', 'pay', 'refuse', 'refuseThenPay', 'payLate']));
      if (Math.random() < 0.2)
        await sleep(Math.random() * 60).then(() => shopper.post(`/orders/${order.id}/cancel`));
      return;
    }
  }

  async function breakThings() {
    const faults = [
      () => cluster.kill(0),
      () => cluster.kill(1),
      cluster.crashDatabase,
      () => cluster.kill(0),
      () => cluster.kill(1),
    ];
    for (const [index, fault] of faults.entries()) {
      await expect.poll(() => acknowledged.length, { timeout: 200_000 }).toBeGreaterThan((index + 1) * 300);
      await fault();
    }
  }

  const lane = async () => {
    for (let shopper = shoppers.pop(); shopper; shopper = shoppers.pop()) await checkOut(shopper);
  };
  await Promise.all([breakThings(), times(16, lane)]);
  const callbacks = await gateway.settled();
  await expect
    .poll(() => rows('select id from refunds where sent_at is null'), { timeout: 200_000, interval: 1000 })
    .toEqual([]);

  const orders = await rows(
    `select o.id, o.status, o.total, l.variant_id, l.quantity, l.quantity * l.unit_price + o.shipping as lines_and_shipping,
       (select count(*)::int from order_timeline t where t.order_id = o.id and kind = 'paid') as times_paid
     from orders o join order_lines l on l.order_id = o.id where l.product_id = any($1)`,
    products.map(({ id }) => id),
  );
  const totals = (list) => Object.fromEntries(list.map(({ id, total }) => [id, total]));
  expect(orders).toHaveLength(2000);
  expect(totals(orders)).toEqual(totals(acknowledged));
  expect(gateway.payments.size).toBe(2000);

  const refunds = [...gateway.refunds.values()];
  for (const order of orders) {
    const payment = gateway.payments.get(order.id);
    const kept =
      (payment.charged ? payment.amount : 0) -
      sum(
        refunds.filter(({ paymentId }) => paymentId === payment.id),
        'amount',
      );
    expect(order).toMatchObject({
      total: order.lines_and_shipping,
      status: expect.stringMatching(/^(paid|cancelled|paymentFailed)$/),
    });
    expect(kept, JSON.stringify(order)).toBe(order.status === 'paid' ? order.total : 0);
    expect(order.times_paid).toBeLessThanOrEqual(1);
  }
  const paid = orders.filter(({ status }) => status === 'paid');
  for (const { id, stock } of await rows(
    'select id, stock from variants where stock is not null and product_id = any($1)',
    products.map(({ id }) => id),
  )) {
    expect(
      stock +
        sum(
          paid.filter(({ variant_id }) => variant_id === id),
          'quantity',
        ),
    ).toBe(startingStock);
  }
  expect(Math.min(soldOut, refunds.length, cluster.retries())).toBeGreaterThan(0);
  console.log(
    JSON.stringify({
      orders: orders.length,
      paid: paid.length,
      refunds: refunds.length,
      soldOut,
      callbacks,
      retries: cluster.retries(),
    }),
  );
});

it('gives back every connection that dies as its transaction begins', async () => {
  const pool = driverOf<any>(shop.db);
  pool.once('acquire', (client) => client.connection.stream.destroy());
  await expect(shop.db.transaction(async () => undefined)).rejects.toThrow();
  await expect.poll(() => pool.totalCount - pool.idleCount).toBe(0);
});
