import { randomUUID } from 'node:crypto';
import { dayMs } from '@giftshop/contract/calendar/dates';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { users } from '../src/modules/account/tables';
import { recordEvents } from '../src/modules/suggestions/events';
import { interactionEvents } from '../src/modules/suggestions/tables';
import { bestMatchesFor } from '../src/modules/suggestions/taste';
import { addProduct } from './support/fixtures';
import { startTestShop } from './support/test-shop';

const t = await startTestShop();
const { shop, anonymous } = t;

const add = (name, shape, trendScore, tags = [], more = {}) =>
  addProduct(shop, { id: `us-${name}`, title: name, shape, trendScore, tags, ...more });
await add('gone', 'sign', 0.95, ['dog'], { variants: [{ stock: 0 }] });
for (const n of [1, 2, 3]) await add(`stocking-${n}`, 'stocking', 0.7 - n / 20);
await add('cat-mug', 'mug', 0.4, ['cat']);
await add('cat-tag', 'tag', 0.35, ['cat'], { variants: [{ productionDays: 30 }] });
await add('dog-bowl', 'bowl', 0.34, ['dog', 'paw', 'bone']);
await add('dog-sign', 'sign', 0.33, ['dog', 'paw', 'bone']);

const off = { 'x-personalize': 'off' };
const suggested = async (client, query = '', headers = {}) =>
  (await client.get(`/suggestions?site=us${query}`, undefined, headers)).body.items;
const titles = async (...request) => (await suggested(...request)).map(({ title }) => title);
const report = (client, name, kind = 'view', headers = {}) =>
  client.post('/events', { productId: `us-${name}`, kind }, headers);
const storedEvents = () => shop.db.select().from(interactionEvents);
const trendOf = async (name) => (await anonymous.get(`/products/us-${name}`)).body.trendScore;
const switchOff = ({ userId }) =>
  shop.db.update(users).set({ personalizeSuggestions: false }).where(eq(users.id, userId));
const trending = ['stocking-1', 'stocking-2', 'stocking-3', 'cat-mug', 'cat-tag', 'dog-bowl', 'dog-sign'];

beforeEach(async () => {
  t.setTime('2027-11-10T15:00:00Z');
  await shop.db.delete(interactionEvents);
  await t.runSweeps('count-trends');
});

test('without a history the row is what is trending and in stock', async () => {
  expect(await titles(t.guest())).toEqual(trending);
  expect((await suggested(anonymous))[0].reason).toEqual({ kind: 'trending', productId: null, title: null });
});

test('one shape fills at most a third of a row', async () => {
  expect(await titles(anonymous, '&limit=3')).toEqual(['stocking-1', 'cat-mug', 'cat-tag']);
});

test('a view lifts similar gifts for 90 days, and says why', async () => {
  const guest = t.guest();
  expect((await report(guest, 'dog-bowl')).status).toBe(204);
  expect((await suggested(guest))[0]).toMatchObject({
    title: 'dog-sign',
    reason: { kind: 'view', productId: 'us-dog-bowl', title: 'dog-bowl' },
  });
  expect(await titles(t.guest())).toEqual(trending);
  t.advance(91 * dayMs);
  expect(await titles(guest)).toEqual(trending);
});

test('a cart event outweighs a later view', async () => {
  const guest = t.guest();
  await report(guest, 'cat-mug', 'cart');
  t.advance(1000);
  await report(guest, 'dog-bowl');
  expect((await suggested(guest))[0]).toMatchObject({ title: 'cat-tag', reason: { kind: 'cart' } });
});

test('what was bought stays out after other events have expired', async () => {
  const shopper = await t.shopper();
  await report(shopper, 'cat-mug');
  await recordEvents(shop, shop.db, { userId: shopper.userId }, 'purchase', [
    'us-stocking-1',
    'us-stocking-1',
  ]);
  t.advance(100 * dayMs);
  await t.runSweeps('expire-events');
  expect(await storedEvents()).toMatchObject([{ kind: 'purchase' }]);
  expect(await titles(shopper)).toEqual(trending.slice(1));
});

test('under a product or among results come related gifts, and only those in time if asked', async () => {
  expect((await suggested(anonymous, '&productId=us-cat-mug'))[0]).toMatchObject({
    title: 'cat-tag',
    reason: { kind: 'similar' },
  });
  expect(await titles(anonymous, '&productId=us-cat-mug&maxPrice=1')).toEqual([]);
  expect(await titles(anonymous, '&productId=us-cat-mug&maxPrice=999999')).not.toEqual([]);
  expect(await titles(anonymous, '&productId=us-cat-mug&arrivesBy=2027-12-01')).toEqual(
    trending.filter((title) => !title.startsWith('cat')),
  );
  expect((await titles(anonymous, '&q=bowl'))[0]).toBe('dog-sign');
});

test('with the switch off nothing is recorded and only the trend counts', async () => {
  const [guest, shopper] = [t.guest(), await t.shopper()];
  for (const client of [guest, shopper]) await report(client, 'dog-bowl');
  await switchOff(shopper);
  await report(guest, 'cat-mug', 'view', off);
  await report(shopper, 'cat-mug');
  await recordEvents(shop, shop.db, { userId: shopper.userId }, 'purchase', ['us-cat-mug']);
  expect(await storedEvents()).toHaveLength(2);
  expect(await titles(guest, '', off)).toEqual(trending);
  expect(await titles(shopper)).toEqual(trending);
  await guest.delete('/events');
  expect(await storedEvents()).toMatchObject([{ userId: shopper.userId }]);
});

test('a guest’s events join the account at sign-in', async () => {
  const [guest, shopper] = [t.guest(), await t.shopper()];
  for (const name of ['dog-bowl', 'cat-mug']) await report(guest, name);
  await report(shopper, 'cat-mug');
  expect(JSON.stringify(await storedEvents())).not.toContain(guest.deviceId);
  expect((await shopper.post('/cart/merge', { deviceId: guest.deviceId })).status).toBeLessThan(300);
  expect(await storedEvents()).toMatchObject([{ userId: shopper.userId }, { userId: shopper.userId }]);
  expect(await titles(guest)).toEqual(trending);
});

test('a client cannot report a purchase or an unknown product', async () => {
  expect(await report(t.guest(), 'cat-mug', 'purchase')).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('purchases itself') },
  });
  expect((await report(t.guest(), 'nothing')).status).toBe(404);
  expect((await report(anonymous, 'cat-mug')).status).toBe(401);
  expect(await storedEvents()).toEqual([]);
});

test('buyers raise a trend for two weeks; one visitor or a flood of device ids does not', async () => {
  const keen = await t.shopper();
  for (const kind of ['view', 'view', 'wishlist', 'cart', 'cart']) await report(keen, 'dog-bowl', kind);
  for (let n = 0; n < 40; n++) await report(t.guest(), 'cat-tag', 'cart');
  for (let n = 0; n < 5; n++)
    await recordEvents(shop, shop.db, { userId: (await t.shopper()).userId }, 'purchase', ['us-dog-sign']);
  await t.runSweeps('count-trends');
  expect(await trendOf('dog-bowl')).toBe(0.34);
  expect(await trendOf('cat-tag')).toBeLessThan(0.39);
  expect((await titles(anonymous))[0]).toBe('dog-sign');
  t.advance(15 * dayMs);
  await t.runSweeps('count-trends');
  expect(await trendOf('dog-sign')).toBe(0.33);
});

test('a promotion is matched only to shoppers who like something in it and allow that', async () => {
  const [fan, saver, other, hidden] = [
    await t.shopper(),
    await t.shopper(),
    await t.shopper(),
    await t.shopper(),
  ];
  for (const client of [fan, hidden]) await report(client, 'dog-bowl');
  await report(saver, 'stocking-3', 'wishlist');
  await report(other, 'cat-mug');
  await switchOff(hidden);
  const userIds = [...[fan, saver, other, hidden].map(({ userId }) => userId), randomUUID()];
  const matches = await bestMatchesFor(shop, 'us', userIds, ['us-gone', 'us-stocking-3', 'us-dog-sign']);
  expect(Object.fromEntries(matches)).toEqual({
    [fan.userId]: {
      productId: 'us-dog-sign',
      reason: { kind: 'view', productId: 'us-dog-bowl', title: 'dog-bowl' },
    },
    [saver.userId]: {
      productId: 'us-stocking-3',
      reason: { kind: 'wishlist', productId: 'us-stocking-3', title: 'stocking-3' },
    },
  });
});
