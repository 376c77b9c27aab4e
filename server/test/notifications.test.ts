import { once } from 'node:events';
import { dayMs, hourMs } from '@giftshop/contract/calendar/dates';
import { describe, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { sendUpdate } from '../src/modules/notifications/updates';
import { addProduct, addPromotion } from './support/fixtures';
import { addToCart, makeOrder, openPaymentPage } from './support/orders';
import { startNotifyingShop } from './support/notifying-shop';

const {
  t,
  staff,
  sql,
  morning,
  atNewYork,
  choose,
  inbox,
  titles,
  scheduled,
  sweep,
  draft,
  subscriber,
  campaign,
} = await startNotifyingShop();

const url = await t.app.listen({ port: 0, host: '127.0.0.1' });

describe('what the shop sends by itself', () => {
  test('a saved, carted or suited gift that goes on sale, unless privacy or a muted occasion says no', async () => {
    const alike = { tags: ['owl'], categoryIds: ['us-jewelry'], occasionTags: ['fathersDay'] };
    const product = await addProduct(t.shop, { title: 'Owl Mug', ...alike });
    const viewed = await addProduct(t.shop, alike);
    const shoppers = [];
    for (let count = 0; count < 6; count++) shoppers.push(await subscriber({ promos: true }));
    const [saver, carter, viewer, guarded, muting, stranger] = shoppers;
    for (const shopper of [saver, guarded, muting]) await shopper.put(`/wishlist/${product.id}`, {});
    await addToCart(carter, product.variantId);
    await viewer.post('/events', { productId: viewed.id, kind: 'view' });
    await guarded.patch('/me', { personalizeSuggestions: false });
    await muting.put('/notifications/muted/fathersDay');
    await addPromotion(t.shop, [product.id]);
    await sweep();
    t.advance(dayMs);
    await sweep();

    expect(await inbox(saver)).toMatchObject([
      {
        reason: 'saved',
        title: 'A gift you saved is 20% off',
        body: 'Owl Mug is $40.00 until November 17.',
        link: `/product/${product.id}?variantId=${product.variantId}`,
      },
    ]);
    expect(await inbox(carter)).toMatchObject([{ reason: 'carted' }]);
    expect(await inbox(viewer)).toMatchObject([{ reason: 'taste' }]);
    for (const shopper of [guarded, muting, stranger]) expect(await inbox(shopper)).toEqual([]);
  });

  test('an exclusive price is never promised to someone who would not get it', async () => {
    const product = await addProduct(t.shop);
    const shopper = await subscriber({ promos: true });
    await shopper.put(`/wishlist/${product.id}`, {});
    await addPromotion(t.shop, [product.id], { audience: 'offers' });
    t.advance(2 * hourMs);
    await sweep();
    expect(await inbox(shopper)).toEqual([]);
  });

  test('the last day to order a saved gift for Christmas comes once, with days to spare, unless it was bought', async () => {
    const product = await addProduct(t.shop);
    const [shopper, buyer] = [await subscriber({ promos: true }), await subscriber({ promos: true })];
    for (const saver of [shopper, buyer]) await saver.put(`/wishlist/${product.id}`, {});
    await choose(buyer, { orderUpdates: false });
    await makeOrder(t, { shopper: buyer, product });
    const [{ christmasOrderBy }] = (await shopper.get(`/delivery?variantId=${product.variantId}`)).body
      .methods;
    const counts = [];
    for (const daysBefore of [7, 6, 5]) {
      t.setTime(new Date(Date.parse(`${christmasOrderBy}T15:00:00Z`) - daysBefore * dayMs));
      await sweep();
      counts.push((await inbox(shopper)).length);
    }
    expect(counts).toEqual([0, 1, 1]);
    expect(await titles(shopper)).toEqual([
      `Order by December ${Number(christmasOrderBy.slice(8))} for Christmas`,
    ]);
    expect(await inbox(buyer)).toEqual([]);
  });

  test('new products come as one digest a week, in the site’s language', async () => {
    const shopper = await subscriber({ newProducts: true }, 'de');
    for (const trendScore of [0.1, 0.2, 0.9])
      await addProduct(t.shop, { siteId: 'de', title: `Kugel ${trendScore}`, trendScore });
    await sweep();
    t.advance(dayMs);
    await addProduct(t.shop, { siteId: 'de', title: 'Stern' });
    await sweep();
    t.advance(6 * dayMs);
    await sweep();
    expect((await inbox(shopper)).map(({ body }) => body)).toEqual([
      'Gerade eingetroffen: Stern.',
      'Kugel 0.9 und 2 weitere Neuheiten.',
    ]);
  });
});

describe('order updates', () => {
  test('Acceptance check 7: a tracking number brings an update if the toggle is on, at any hour and over the cap', async () => {
    const shopper = await subscriber();
    await campaign();
    atNewYork('2027-11-10T23:30');
    const product = await addProduct(t.shop, { fields: [{ type: 'name' }] });
    const { order } = await makeOrder(t, {
      shopper,
      product,
      status: 'shipped',
      personalization: { name: 'Wilhelmina' },
    });
    const silent = await makeOrder(t, {
      shopper: await subscriber({ orderUpdates: false }),
      status: 'shipped',
    });
    const jobs = await sql(`select data from pgboss.job where name = 'send-update'`);
    await t.runJobs();
    // A job may run twice.
    for (const { data } of jobs) await sendUpdate(t.shop, data);

    const items = await inbox(shopper);
    expect(items.map(({ title }) => title).sort()).toEqual([
      `Order ${order.number} has shipped`,
      `Order ${order.number} is confirmed`,
      'Sale',
    ]);
    expect(items[0]).toMatchObject({ kind: 'orderUpdates', link: `/orders/${order.id}` });
    expect(JSON.stringify([items, jobs])).not.toMatch(/Wilhelmina|Holly|Ava/);
    expect(await inbox(silent.shopper)).toEqual([]);
  });

  test.each([
    [[], '/stocking.jpg'],
    [[{ type: 'name', required: false }], null],
  ])('an order update never shows the example on a personalized gift: %j', async (fields, imageUrl) => {
    const product = await addProduct(t.shop, { fields, variants: [{ imageUrls: ['/stocking.jpg'] }] });
    const { shopper } = await makeOrder(t, { product });
    await t.runJobs();
    expect(await inbox(shopper)).toMatchObject([{ imageUrl }]);
  });

  test('a payment at minute 61 tells the shopper of its refund', async () => {
    const { order, shopper } = await makeOrder(t, { status: 'pendingPayment' });
    const pay = await openPaymentPage(t, shopper, order.id);
    t.advance(61 * 60_000);
    await pay();
    await t.runJobs();
    expect((await titles(shopper)).sort()).toEqual([
      `A refund for order ${order.number}`,
      `Order ${order.number} has expired`,
    ]);
  });
});

describe('campaigns and the inbox', () => {
  test('a bad draft is refused with the reason', async () => {
    const ended = await addPromotion(t.shop, [], {
      endsAt: new Date(morning),
      startsAt: new Date('2027-11-01'),
    });
    const live = await addPromotion(t.shop, [(await addProduct(t.shop)).id]);
    const outside = [
      'https://example.com',
      '//example.com',
      '/\\example.com',
      'javascript:void(0)',
      '/admin',
      '/deals/../admin',
    ];
    const refusals = [
      [{ title: '  ' }, 'Write a title'],
      [{ body: '\u200b' }, 'Write a message'],
      [{ body: 'a'.repeat(181) }, 'at most 180'],
      [{ sendAt: '2027-11-10T09:59' }, 'That time has passed'],
      [{ sendAt: '2027-02-30T10:00' }, 'Not a time'],
      [{ promotionId: ended.id }, 'has ended'],
      [{ link: `/search?promotionId=${ended.id}` }, 'has ended'],
      [{ promotionId: live.id, sendAt: '2027-11-20T10:00' }, 'ends before'],
      [{ promotionId: live.id, siteId: 'gb' }, 'no such promotion'],
      [{ link: '/product/us-gone' }, 'no product'],
      ...outside.map((link) => [{ link }, 'a page of the shop']),
    ];
    for (const [change, reason] of refusals) {
      const { status, body } = await staff.post('/admin/campaigns', draft(change));
      expect([status, body.message]).toEqual([400, expect.stringContaining(reason)]);
    }
    expect((await (await t.shopper()).post('/admin/campaigns', draft())).status).toBe(403);
    expect((await staff.get('/admin/campaigns?site=us')).body.total).toBe(0);
  });

  test('figures count sent, opened, ordered and opted out', async () => {
    const [buyer, leaver, idler] = [await subscriber(), await subscriber(), await subscriber()];
    const { id } = await campaign();
    const [item] = await inbox(buyer);
    expect((await idler.post(`/notifications/${item.id}/open`)).status).toBe(404);
    await buyer.post(`/notifications/${item.id}/open`);
    for (const shopper of [buyer, idler]) await makeOrder(t, { shopper });
    await choose(leaver, { offers: false });
    expect((await staff.post(`/admin/campaigns/${id}/cancel`)).body).toMatchObject({
      state: 'cancelled',
      figures: { sent: 3, opened: 1, ordered: 1, optedOut: 1 },
    });
    expect(await inbox(await subscriber())).toEqual([]);
  });

  test('a test needs the switch, and uses up nothing; the inbox pages and counts what is unread', async () => {
    const shopper = await subscriber();
    const { email } = (await shopper.get('/me')).body;
    const sendTest = (change) =>
      staff.post('/admin/campaigns/test', { email: email.toUpperCase(), draft: draft(change) });
    expect((await sendTest({ kind: 'newProducts' })).body.message).toBe(
      'That account has New products switched off.',
    );
    for (let count = 0; count < 31; count++) await sendTest({ title: `Test ${count}` });
    await campaign();
    const first = (await shopper.get('/notifications')).body;
    const second = (await shopper.get(`/notifications?cursor=${first.nextCursor}`)).body;
    expect([first.unread, first.items.length, first.items[0].title]).toEqual([32, 30, 'Sale']);
    expect(second).toMatchObject({ items: [{ title: 'Test 1' }, { title: 'Test 0' }], nextCursor: null });
    await shopper.post('/notifications/read', { ids: [first.items[0].id] });
    expect((await shopper.get('/notifications')).body.unread).toBe(31);
    await shopper.post('/notifications/read', {});
    expect((await shopper.get('/notifications')).body.unread).toBe(0);
    await shopper.delete('/account');
    expect(
      await sql('select from notifications union all select from consents where user_id = $1', [
        shopper.userId,
      ]),
    ).toEqual([]);
  });
});

describe('the live channel', () => {
  async function connect(hello: string) {
    const socket = new WebSocket(`${url.replace('http', 'ws')}/api/v1/notifications/live`);
    const heard = [];
    socket.on('message', (data) => heard.push(JSON.parse(String(data)).type));
    const closed = once(socket, 'close').then(([code]) => code);
    await once(socket, 'open');
    socket.send(hello);
    return { heard, closed, hears: (...types) => vi.waitFor(() => expect(heard).toEqual(types), 10_000) };
  }
  const connectAs = ({ token }) => connect(JSON.stringify({ token }));

  test('tells only the shopper concerned, also when a scheduled offer falls due, and closes with the session', async () => {
    const [member, other] = [await subscriber(), await subscriber({})];
    const [line, otherLine] = [await connectAs(member), await connectAs(other)];
    await line.hears('ready');
    await otherLine.hears('ready');
    await campaign({ sendAt: '2027-11-10T18:00' });
    await scheduled(member);
    await line.hears('ready', 'changed');
    atNewYork('2027-11-10T18:00');
    await line.hears('ready', 'changed', 'changed');
    await member.delete('/auth/session');
    await other.delete('/account');
    expect([await line.closed, await otherLine.closed, otherLine.heard]).toEqual([4401, 4401, ['ready']]);
  });

  test('says nothing without a shopper’s token', async () => {
    const lines = [
      await connect('hello'),
      await connectAs({ token: 'shopper_wrong' }),
      await connectAs(staff),
    ];
    expect(await Promise.all(lines.map(({ closed }) => closed))).toEqual([1008, 4401, 4401]);
    expect(lines.flatMap(({ heard }) => heard)).toEqual([]);
  });
});
