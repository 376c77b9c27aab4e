import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { dayMs, hourMs } from '@giftshop/contract/calendar/dates';
import { siteDate, siteHour } from '@giftshop/contract/calendar/site-time';
import { consentWording } from '@giftshop/contract/notifications/consent';
import fc from 'fast-check';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { queryRows } from '../src/db/database';
import { sendCampaign } from '../src/modules/notifications/campaigns/sending';
import { sendUpdate } from '../src/modules/notifications/updates';
import { addProduct, addPromotion } from './support/fixtures';
import { addToCart, makeOrder, openPaymentPage } from './support/orders';
import { startTestShop } from './support/test-shop';

const t = await startTestShop();
const url = await t.app.listen({ port: 0, host: '127.0.0.1' });
const sql = (text, values = []) => queryRows<any>(t.shop.db, text, values);

/** Wednesday, 10:00 in New York. */
const morning = '2027-11-10T15:00:00Z';
const atNewYork = (reading: string) => t.setTime(`${reading}:00-05:00`);

t.setTime('2030-01-01T00:00:00Z');
const staff = await t.staff();

async function reset() {
  t.setTime(morning);
  await t.runJobs();
  await sql('update users set notify_offers = false, notify_new_products = false, notify_promos = false');
  for (const table of ['notifications', 'campaigns', 'promotions']) await sql(`delete from ${table}`);
}
beforeEach(reset);

const choose = (shopper, notifyPrefs) => shopper.patch('/me', { notifyPrefs });
const inbox = async (shopper) => (await shopper.get('/notifications')).body.items;
const titles = async (shopper) => (await inbox(shopper)).map(({ title }) => title);
const scheduled = async (shopper) => (await shopper.post('/notifications/schedule')).body.items;
const sweep = () => t.runSweeps('plan-digests', 'send-campaigns');
const draft = (change = {}) => ({ siteId: 'us', title: 'Sale', body: randomUUID(), ...change });
const audience = async (change) =>
  (await staff.post('/admin/campaigns/preview', draft(change))).body.audience;

async function subscriber(notifyPrefs: object = { offers: true }, siteId = 'us') {
  const shopper = await t.shopper();
  await shopper.patch('/me', { siteId, notifyPrefs });
  await t.runJobs();
  return shopper;
}

async function campaign(change = {}) {
  const { status, body } = await staff.post('/admin/campaigns', draft(change));
  expect(status, body.message).toBe(200);
  await t.runJobs();
  return body;
}

describe('consent', () => {
  test('marketing starts off, and each choice is recorded with its time and wording', async () => {
    const shopper = await t.shopper();
    await campaign();
    expect((await shopper.get('/notifications')).body).toEqual({
      items: [],
      nextCursor: null,
      unread: 0,
      notifyPrefs: { offers: false, newProducts: false, promos: false, orderUpdates: true },
    });
    await shopper.patch('/me', { siteId: 'de', notifyPrefs: { offers: true, promos: false } });
    t.advance(hourMs);
    await choose(shopper, { offers: true });
    expect((await shopper.get('/notifications/settings')).body.consents).toEqual([
      {
        kind: 'offers',
        granted: true,
        wording: `Angebote: ${consentWording.de.offers.hint}`,
        at: '2027-11-10T15:00:00.000Z',
      },
    ]);
  });

  test('an offer queued for 09:00 is neither sent nor shown if Offers goes off at 08:59; order updates go on', async () => {
    const [leaver, stayer] = [await subscriber(), await subscriber()];
    await campaign({ sendAt: '2027-11-11T09:00' });
    expect(await scheduled(leaver)).toHaveLength(1);
    atNewYork('2027-11-11T08:59');
    await choose(leaver, { offers: false });
    expect(await scheduled(leaver)).toEqual([]);
    atNewYork('2027-11-11T09:00');
    await sweep();
    const { order } = await makeOrder(t, { shopper: leaver });
    await t.runJobs();
    expect(await titles(leaver)).toEqual([`Order ${order.number} is confirmed`]);
    expect(await titles(stayer)).toEqual(['Sale']);
  });

  test('switching Offers on brings the live exclusive offer and its price, once', async () => {
    const product = await addProduct(t.shop, { variants: [{ imageUrls: ['/stocking.jpg'] }] });
    const promotion = await addPromotion(t.shop, [product.id], {
      name: 'Insider',
      audience: 'offers',
      percentOff: 25,
    });
    const [member, other] = [await subscriber(), await subscriber({ newProducts: true })];
    const price = async (shopper) =>
      (await shopper.get(`/products/${product.id}`)).body.variants[0].salePrice;
    expect([await price(member), await price(other)]).toEqual([3750, 5000]);
    expect(await inbox(other)).toEqual([]);

    t.advance(dayMs);
    await choose(member, { offers: false });
    await choose(member, { offers: true });
    await campaign({ promotionId: promotion.id });
    expect(await inbox(member)).toMatchObject([
      {
        reason: 'exclusiveOffer',
        title: 'Insider',
        body: '25% off selected gifts until November 17, only with Offers on.',
        link: `/search?promotionId=${promotion.id}`,
        imageUrl: '/stocking.jpg',
      },
    ]);
    await staff.post(`/admin/promotions/${promotion.id}/end`);
    expect(await inbox(member)).toMatchObject([{ endsAt: t.shop.clock.now().toISOString() }]);
  });

  test('a client that names no site hears from the site of its cart', async () => {
    const shopper = await t.shopper();
    await addToCart(shopper, (await addProduct(t.shop, { siteId: 'gb' })).variantId, { siteId: 'gb' });
    await choose(shopper, { offers: true });
    await campaign({ title: 'US' });
    await campaign({ title: 'GB', siteId: 'gb' });
    expect(await titles(shopper)).toEqual(['GB']);
  });
});

describe('restraint', () => {
  test('quiet hours run from 21:00 to 08:00 on the site’s clock', async () => {
    const shopper = await subscriber();
    atNewYork('2027-11-10T21:00');
    expect((await campaign()).sendAt).toBe('2027-11-11T13:00:00.000Z');
    atNewYork('2027-11-11T07:59');
    await sweep();
    expect(await inbox(shopper)).toEqual([]);
    atNewYork('2027-11-11T08:00');
    await sweep();
    expect(await titles(shopper)).toEqual(['Sale']);
  });

  test('one a day and three in seven days; what had to wait comes later', async () => {
    const shopper = await subscriber();
    const counts = [];
    for (let day = 0; day < 9; day++) {
      await campaign();
      await campaign();
      await sweep();
      counts.push((await inbox(shopper)).length);
      t.advance(dayMs);
    }
    expect(counts).toEqual([1, 2, 3, 3, 3, 3, 3, 4, 5]);
  });

  test('a muted occasion is left out, and staff see who is not reached and why', async () => {
    const [muting, told] = [await subscriber(), await subscriber()];
    expect((await muting.put('/notifications/muted/mothersDay')).body.mutedOccasions).toEqual(['mothersDay']);
    const words = { occasion: 'mothersDay', body: 'For Mom' };
    await campaign(words);
    expect([await titles(muting), await titles(told)]).toEqual([[], ['Sale']]);
    expect(await audience(words)).toEqual({ reachable: 0, capped: 0, told: 1, muted: 1 });
    expect(await audience({})).toEqual({ reachable: 1, capped: 1, told: 0, muted: 0 });
    expect((await muting.delete('/notifications/muted/mothersDay')).body.mutedOccasions).toEqual([]);
  });

  test('a phone is given at most 24 hours, counted against the cap and shown once', async () => {
    const shopper = await subscriber();
    await campaign({ title: 'Far', sendAt: '2027-11-11T10:01' });
    await campaign({ title: 'Near', sendAt: '2027-11-10T18:00' });
    const items = await scheduled(shopper);
    expect(items).toMatchObject([{ title: 'Near', sentAt: '2027-11-10T23:00:00.000Z' }]);
    await campaign({ title: 'Now' });
    expect(await inbox(shopper)).toEqual([]);
    atNewYork('2027-11-10T18:00');
    await sweep();
    expect(await inbox(shopper)).toEqual(items);
  });

  test('what a phone has scheduled goes with its campaign, its promotion or the shopper’s site', async () => {
    const shopper = await subscriber();
    const promotion = await addPromotion(t.shop, [(await addProduct(t.shop)).id]);
    const endings = [
      [{}, ({ id }) => staff.post(`/admin/campaigns/${id}/cancel`)],
      [{ promotionId: promotion.id }, () => staff.post(`/admin/promotions/${promotion.id}/end`).then(sweep)],
      [{}, () => shopper.patch('/me', { siteId: 'gb' })],
    ] as const;
    for (const [change, end] of endings) {
      const planned = await campaign({ sendAt: '2027-11-10T18:00', ...change });
      expect(await scheduled(shopper)).toHaveLength(1);
      await end(planned);
      expect(await scheduled(shopper)).toEqual([]);
    }
    atNewYork('2027-11-10T18:00');
    await sweep();
    expect(await inbox(shopper)).toEqual([]);
  });

  test('senders that race over several batches lose and double nothing', async () => {
    await sql(
      `insert into users (auth_subject, email, site_id, notify_offers, created_at)
       select 'crowd' || n, 'crowd@example.com', 'us', true, now() from generate_series(1, 2100) n`,
    );
    const ids = [];
    for (const title of ['One', 'Two'])
      ids.push((await staff.post('/admin/campaigns', draft({ title }))).body.id);
    await Promise.all([...ids, ...ids].map((campaignId) => sendCampaign(t.shop, { campaignId })));
    const counts = await sql(
      'select count(*)::int as sent, count(distinct user_id)::int as reached from notifications',
    );
    expect(counts).toEqual([{ sent: 2100, reached: 2100 }]);
    await sql(`update users set notify_offers = false, site_id = 'au' where email = 'crowd@example.com'`);
  });

  test('no run of switches, campaigns and clock moves sends without consent, at night, over the cap or twice', async () => {
    const kinds = ['offers', 'newProducts', 'promos'];
    const zone = 'America/New_York';
    const product = await addProduct(t.shop);
    const shoppers = [await subscriber({}), await subscriber({})];
    for (const shopper of shoppers) await shopper.put(`/wishlist/${product.id}`, {});
    const who = fc.nat(1);
    const step = fc.oneof(
      {
        weight: 3,
        arbitrary: fc.record({
          do: fc.constant('switch'),
          who,
          kind: fc.constantFrom(...kinds),
          on: fc.boolean(),
        }),
      },
      {
        weight: 4,
        arbitrary: fc.record({
          do: fc.constant('campaign'),
          kind: fc.constantFrom('offers', 'newProducts'),
          words: fc.nat(7),
          inHours: fc.constantFrom(0, 0, 3, 11, 22),
        }),
      },
      {
        weight: 5,
        arbitrary: fc.record({
          do: fc.constant('wait'),
          minutes: fc.constantFrom(1, 59, 300, 660, 1440, 1500),
        }),
      },
      { weight: 2, arbitrary: fc.record({ do: fc.constant('schedule'), who }) },
      {
        weight: 1,
        arbitrary: fc.record({
          do: fc.constant('promotion'),
          audience: fc.constantFrom('offers', 'everyone'),
        }),
      },
    );
    let [sends, fullWeeks] = [0, 0];

    const property = fc.asyncProperty(
      fc.array(step, { minLength: 40, maxLength: 40 }),
      async (steps: any[]) => {
        await reset();
        const prefs = shoppers.map(() => ({ offers: true, newProducts: true, promos: true }));
        const seen = shoppers.map(() => new Map());
        for (const shopper of shoppers) await choose(shopper, prefs[0]);
        for (const [index, it] of steps.entries()) {
          if (it.do === 'switch')
            await choose(shoppers[it.who], { [it.kind]: (prefs[it.who][it.kind] = it.on) });
          if (it.do === 'schedule') await scheduled(shoppers[it.who]);
          if (it.do === 'promotion')
            await addPromotion(t.shop, [product.id], { name: `Promotion ${index}`, audience: it.audience });
          if (it.do === 'campaign') {
            const at = new Date(t.shop.clock.now().getTime() + (it.inHours - 5) * hourMs);
            await campaign({
              kind: it.kind,
              body: `Words ${it.words}`,
              sendAt: at.toISOString().slice(0, 16),
            });
          }
          if (it.do === 'wait') t.advance(it.minutes * 60_000);
          await (it.do === 'wait' ? sweep() : t.runJobs());
          for (const [who, shopper] of shoppers.entries()) {
            for (const item of await inbox(shopper)) {
              if (!seen[who].has(item.id)) expect(prefs[who][item.kind], 'consent').toBe(true);
              seen[who].set(item.id, item);
            }
          }
        }
        for (const items of seen.map((byId) => [...byId.values()])) {
          const days = items.map(({ sentAt }) => Date.parse(siteDate(new Date(sentAt), zone)));
          const busiestWeek = Math.max(
            0,
            ...days.map((from) => days.filter((day) => day >= from && day < from + 7 * dayMs).length),
          );
          expect(
            items
              .map(({ sentAt }) => siteHour(new Date(sentAt), zone))
              .filter((hour) => hour < 8 || hour >= 21),
          ).toEqual([]);
          expect(new Set(days).size, 'one a day').toBe(items.length);
          expect(busiestWeek).toBeLessThanOrEqual(3);
          expect(new Set(items.map(({ title, body, endsAt }) => title + body + endsAt)).size, 'twice').toBe(
            items.length,
          );
          sends += items.length;
          fullWeeks += Number(busiestWeek === 3);
        }
      },
    );
    await fc.assert(property, {
      seed: 2412,
      numRuns: Number(process.env.PROPERTY_RUNS ?? 5),
      endOnFailure: true,
    });
    // A shop that sent nothing would keep every rule.
    expect(sends).toBeGreaterThan(20);
    expect(fullWeeks).toBeGreaterThan(3);
  }, 600_000);
});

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
