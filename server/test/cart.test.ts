import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { personalizationFields, products, variants } from '../src/modules/catalog/tables';
import { addProduct, addPromotion } from './support/fixtures';
import { addToCart, changeCart, placeOrder } from './support/orders';
import { startTestShop } from './support/test-shop';

const t = await startTestShop();
const stocking = (variant = {}) =>
  addProduct(t.shop, { variants: [variant], fields: [{ type: 'name', maxLength: 12 }] });
const named = (name, quantity = 1) => ({ personalization: { name }, quantity });
const contents = ({ lines }) =>
  lines.map(({ personalization, quantity }) => `${personalization.name} x${quantity}`);
const cartOf = async (client, site = 'us') => (await client.get(`/cart?site=${site}`)).body;
const setVariant = (id, change) => t.shop.db.update(variants).set(change).where(eq(variants.id, id));

describe('lines', () => {
  test('a new visitor has an empty cart that costs nothing', async () => {
    expect(await cartOf(t.guest())).toMatchObject({
      lines: [],
      notices: [],
      subtotal: 0,
      shipping: 0,
      total: 0,
    });
  });

  test('a line is a style with its normalized values', async () => {
    const [guest, { variantId }] = [t.guest(), await stocking()];
    for (const name of ['Ava', 'Leo', ' Ava ', 'AVA', 'Zoë', 'Zoe\u0308'])
      await addToCart(guest, variantId, named(name));
    expect(contents(await cartOf(guest))).toEqual(['Ava x2', 'Leo x1', 'AVA x1', 'Zoë x2']);
  });

  test('a change applies once, however often and however fast it is sent', async () => {
    const [guest, { variantId }] = [t.guest(), await stocking()];
    const change = { id: 'first', kind: 'add', variantId, ...named('Ava') };
    const send = () => guest.put('/cart', { siteId: 'us', changes: [change, change] });
    for (const { body } of await Promise.all([send(), send(), send()]))
      expect(contents(body)).toEqual(['Ava x1']);

    await changeCart(guest, { kind: 'remove', lineId: (await cartOf(guest)).lines[0].id });
    expect((await send()).body.lines).toEqual([]);
    expect(contents((await changeCart(t.guest(), change)).body)).toEqual(['Ava x1']);
  });

  test('different changes sent at once all count', async () => {
    const [guest, { variantId }] = [t.guest(), await stocking()];
    await Promise.all(Array.from({ length: 8 }, () => addToCart(guest, variantId, named('Ava'))));
    expect(contents(await cartOf(guest))).toEqual(['Ava x8']);
  });

  test('an edit keeps the line in place, and joins it to one that it now equals', async () => {
    const [guest, { variantId }] = [t.guest(), await stocking()];
    for (const name of ['Avq', 'Leo', 'Mia']) await addToCart(guest, variantId, named(name, 2));
    const [first, , third] = (await cartOf(guest)).lines;
    await changeCart(guest, { kind: 'update', lineId: first.id, personalization: { name: 'Ava' } });
    expect(contents(await cartOf(guest))).toEqual(['Ava x2', 'Leo x2', 'Mia x2']);
    await changeCart(guest, { kind: 'update', lineId: third.id, personalization: { name: 'Ava' } });
    expect(contents(await cartOf(guest))).toEqual(['Ava x4', 'Leo x2']);
  });

  test('one refused change undoes the whole request, which can then be sent again', async () => {
    const [guest, { variantId }] = [t.guest(), await stocking()];
    const good = { id: 'good', kind: 'add', variantId, ...named('Ava') };
    const bad = { id: 'bad', kind: 'add', variantId, ...named('Much too long a name') };
    const refused = await guest.put('/cart', { siteId: 'us', changes: [good, bad] });
    expect(refused.body).toMatchObject({ code: 'invalidPersonalization', message: 'Up to 12 characters' });
    expect((await cartOf(guest)).lines).toEqual([]);
    expect(contents((await changeCart(guest, good)).body)).toEqual(['Ava x1']);
  });

  test.each([0, 11, 1.5, '2'])('a quantity of %j is refused', async (quantity) => {
    const { status, body } = await addToCart(t.guest(), 'us-any', { quantity } as any);
    expect([status, body.message]).toEqual([400, expect.stringContaining('from 1 to 10')]);
  });

  test('an eleventh of a line is announced, and a 51st line is refused', async () => {
    const [guest, { variantId }] = [t.guest(), await stocking()];
    const changes = Array.from({ length: 50 }, (_, n) => ({
      id: `${n}`,
      kind: 'add',
      variantId,
      ...named(`Elf ${n}`, 9),
    }));
    await guest.put('/cart', { siteId: 'us', changes });
    expect((await addToCart(guest, variantId, named('Ava'))).body.code).toBe('cartFull');
    const { body } = await addToCart(guest, variantId, named('Elf 0', 3));
    expect(body.lines[0].quantity).toBe(10);
    expect(body.notices).toMatchObject([{ kind: 'quantityLimit', quantity: 2 }]);
  });

  test("each site has its own cart, and nobody reaches another's line", async () => {
    const [guest, stranger, { variantId }] = [t.guest(), t.guest(), await stocking()];
    const lineId = (await addToCart(guest, variantId, named('Ava'))).body.lines[0].id;
    expect((await addToCart(guest, variantId, { ...named('Ava'), siteId: 'gb' })).status).toBe(404);
    expect((await cartOf(guest, 'gb')).lines).toEqual([]);
    expect((await changeCart(stranger, { kind: 'update', lineId, quantity: 5 })).status).toBe(404);
    await changeCart(stranger, { kind: 'remove', lineId });
    expect(contents(await cartOf(guest))).toEqual(['Ava x1']);
    expect((await changeCart(guest, { kind: 'clear' })).body.lines).toEqual([]);
  });
});

describe('supply', () => {
  test('stock is summed over the lines of a style', async () => {
    const [guest, { variantId }] = [t.guest(), await stocking({ stock: 3 })];
    const lineId = (await addToCart(guest, variantId, named('Ava', 3))).body.lines[0].id;
    expect((await addToCart(guest, variantId, named('Leo'))).body.code).toBe('notEnoughStock');

    await setVariant(variantId, { stock: 1 });
    const fewer = await changeCart(guest, { kind: 'update', lineId, quantity: 2 });
    expect(fewer.body.notices).toMatchObject([
      { kind: 'notEnoughStock', message: 'Only 1 left of Knit Stocking.' },
    ]);
    expect((await changeCart(guest, { kind: 'update', lineId, quantity: 1 })).body.notices).toEqual([]);
  });

  test('a line that can no longer be ordered stays, flagged, and stops the order', async () => {
    const shopper = await t.shopper();
    const [gone, soldOut, changed] = [await stocking(), await stocking({ stock: 1 }), await stocking()];
    for (const { variantId } of [gone, soldOut, changed]) await addToCart(shopper, variantId, named('Ava'));
    await t.shop.db.update(products).set({ active: false }).where(eq(products.id, gone.id));
    await setVariant(soldOut.variantId, { stock: 0 });
    await t.shop.db
      .update(personalizationFields)
      .set({ maxLength: 2 })
      .where(eq(personalizationFields.productId, changed.id));

    const cart = await cartOf(shopper);
    expect(cart.lines.map(({ problem }) => problem)).toEqual(['unavailable', 'soldOut', 'needsEdit']);
    expect(cart.subtotal).toBe(5000);
    expect((await placeOrder(shopper)).body.code).toBe('unavailable');
    expect((await addToCart(t.guest(), gone.variantId, named('Ava'))).body.code).toBe('unavailable');
  });
});

describe('prices and dates', () => {
  test('the discount is rounded for one and then multiplied', async () => {
    const [guest, product] = [t.guest(), await stocking({ price: 1995, compareAtPrice: 2400 })];
    await addPromotion(t.shop, [product.id], { percentOff: 30 });
    const { body } = await addToCart(guest, product.variantId, named('Ava', 3));
    expect(body).toMatchObject({ subtotal: 5985, discount: 1794, shipping: 595, total: 4786 });
    expect(body.lines[0]).toMatchObject({ unitPrice: 1397, wasPrice: 1995 });
  });

  test('a price that moves down or up is announced until that very price is acknowledged', async () => {
    const [guest, { variantId }] = [t.guest(), await stocking()];
    await addToCart(guest, variantId, named('Ava'));
    await setVariant(variantId, { price: 4500 });
    const [down] = (await cartOf(guest)).notices;
    expect(down).toMatchObject({ kind: 'priceChanged', from: 5000, to: 4500 });

    await setVariant(variantId, { price: 5500 });
    const [up] = (await changeCart(guest, { kind: 'acknowledge', noticeIds: [down.id] })).body.notices;
    expect(up).toMatchObject({ from: 5000, to: 5500 });
    await changeCart(guest, { kind: 'acknowledge', noticeIds: [up.id] });
    expect((await cartOf(guest)).notices).toEqual([]);
  });

  test('the slowest line sets the dates, and each line says whether it makes Christmas', async () => {
    t.setTime('2027-12-10T15:00:00Z');
    const guest = t.guest();
    for (const productionDays of [3, 7])
      await addToCart(guest, (await stocking({ productionDays })).variantId, named('Ava'));
    const { lines, methods } = await cartOf(guest);
    expect(lines[0].delivery[0]).toMatchObject({
      etaFrom: '2027-12-20',
      etaTo: '2027-12-22',
      arrivesByChristmas: true,
    });
    expect(lines[1].delivery.map(({ arrivesByChristmas }) => arrivesByChristmas)).toEqual([false, true]);
    expect(methods).toMatchObject([
      { id: 'standard', etaTo: '2027-12-28', arrivesByChristmas: false, shipping: 0, total: 10_000 },
      { id: 'express', etaTo: '2027-12-23', arrivesByChristmas: true, shipping: 1495, total: 11_495 },
    ]);
  });
});

describe('signing in', () => {
  test('a merge stops at 10, says what did not fit, and can be repeated', async () => {
    const [guest, shopper, { variantId }] = [t.guest(), await t.shopper(), await stocking()];
    await addToCart(shopper, variantId, named('Ava', 7));
    await addToCart(guest, variantId, named('Ava', 6));
    await addToCart(guest, variantId, named('Leo'));
    const merge = () => shopper.post('/cart/merge', { deviceId: guest.deviceId });
    const [first, second] = await Promise.all([merge(), merge()]);

    expect(contents(first.body)).toEqual(['Ava x10', 'Leo x1']);
    expect(first.body.notices).toMatchObject([
      { kind: 'quantityLimit', quantity: 3, title: 'Knit Stocking (Ava)' },
    ]);
    expect([second.body, (await merge()).body]).toEqual([first.body, first.body]);
    expect((await cartOf(guest)).lines).toEqual([]);
  });

  test('a merge names each line that finds no room', async () => {
    const [guest, shopper, { variantId }] = [t.guest(), await t.shopper(), await stocking()];
    const changes = Array.from({ length: 49 }, (_, n) => ({
      id: `${n}`,
      kind: 'add',
      variantId,
      ...named(`Elf ${n}`),
    }));
    await shopper.put('/cart', { siteId: 'us', changes });
    for (const name of ['Ava', 'Leo']) await addToCart(guest, variantId, named(name));
    const { body } = await shopper.post('/cart/merge', { deviceId: guest.deviceId });
    expect(contents(body).slice(48)).toEqual(['Elf 48 x1', 'Ava x1']);
    expect(body.notices).toMatchObject([{ kind: 'lineLimit', title: 'Knit Stocking (Leo)' }]);
  });

  test("a guest's change that is replayed after the merge is still skipped", async () => {
    const [guest, shopper, { variantId }] = [t.guest(), await t.shopper(), await stocking()];
    const change = { id: randomUUID(), kind: 'add', variantId, ...named('Ava') };
    await changeCart(guest, change);
    await shopper.post('/cart/merge', { deviceId: guest.deviceId });
    expect(contents((await changeCart(shopper, change)).body)).toEqual(['Ava x1']);
  });

  test("a guest's cart is forgotten after 90 idle days, and a shopper's is not", async () => {
    const [guest, shopper, { variantId }] = [t.guest(), await t.shopper(), await stocking()];
    for (const client of [guest, shopper]) await addToCart(client, variantId, named('Ava'));
    t.advance(91 * 86_400_000);
    await t.runSweeps('forget-guest-carts');
    expect([contents(await cartOf(guest)), contents(await cartOf(shopper))]).toEqual([[], ['Ava x1']]);
  });
});
