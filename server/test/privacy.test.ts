import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { hourMs } from '@giftshop/contract/calendar/dates';
import { describe, expect, test } from 'vitest';
import { tablesHolding } from './support/database-text';
import { addProduct } from './support/fixtures';
import { addresses, addToCart, changeCart, makeOrder, openPaymentPage, placeOrder } from './support/orders';
import { quartersPhoto, upload } from './support/personalization';
import { startTestShop } from './support/test-shop';

const t = await startTestShop();
const photo = await quartersPhoto().jpeg().toBuffer();
const product = await addProduct(t.shop, {
  variants: [{}, {}],
  fields: [{ type: 'name' }, { type: 'photo' }],
});

const routes = Object.entries<any>((await t.anonymous.get('/openapi.json')).body.paths).flatMap(
  ([path, methods]) =>
    Object.keys(methods).map((method) => ({ name: `${method.toUpperCase()} ${path}`, method, path })),
);

/** A route that is not listed here must be for signed-in shoppers only or, under /admin, for staff only. */
const needsNoSignIn = {
  everyone: [
    'GET /auth/method',
    'POST /auth/code',
    'POST /auth/session',
    'POST /admin/session',
    'GET /health',
    'GET /openapi.json',
    'GET /sites',
    'GET /categories',
    'GET /products',
    'GET /products/{id}',
    'GET /cards',
    'GET /search/hints',
    'GET /suggestions',
    'GET /delivery',
    'GET /designs',
    'GET /designs/{id}',
    'GET /motifs/{id}',
    'GET /layers/{layer}/{width}',
    'GET /pictures/{view}/{width}',
    'GET /uploads/{key}',
    'GET /shared/{token}',
    // A WebSocket, whose first message must hold a token.
    'GET /notifications/live',
    'GET /payments/return/{id}',
    'GET /stand-in/pay/{id}',
    'POST /stand-in/pay/{id}',
  ],
  /** A signature opens it, and no sign-in does. */
  gateway: ['POST /payments/callback'],
  guestsAndShoppers: ['GET /cart', 'PUT /cart', 'POST /events', 'DELETE /events'],
  ownersAndStaff: ['POST /media', 'GET /media/{key}', 'GET /media/{key}/size'],
};

function expectedCallers({ name, path }) {
  if (needsNoSignIn.everyone.includes(name)) return ['nobody', 'guest', 'shopper', 'staff'];
  if (needsNoSignIn.gateway.includes(name)) return [];
  if (needsNoSignIn.guestsAndShoppers.includes(name)) return ['guest', 'shopper'];
  if (needsNoSignIn.ownersAndStaff.includes(name)) return ['guest', 'shopper', 'staff'];
  return path.startsWith('/admin/') ? ['staff'] : ['shopper'];
}

test('every route admits exactly whom it should', async () => {
  const callers = {
    nobody: t.anonymous,
    guest: t.guest(),
    shopper: await t.shopper(),
    staff: await t.staff(),
  };
  const admitted = {};
  for (const { name, method, path } of routes) {
    admitted[name] = [];
    for (const [who, caller] of Object.entries<any>(callers)) {
      const { status, body } = await caller[method](path.replace(/\{\w+\}/g, randomUUID()));
      expect(status, `${name} as ${who}`).toBeLessThan(500);
      if (!['unauthorized', 'forbidden'].includes(body?.code)) admitted[name].push(who);
    }
    if (name === 'DELETE /admin/session') callers.staff = await t.staff();
    if (name === 'DELETE /auth/session' || name === 'DELETE /account') callers.shopper = await t.shopper();
  }
  expect(admitted).toEqual(Object.fromEntries(routes.map((route) => [route.name, expectedCallers(route)])));
  expect(Object.keys(admitted)).toEqual(expect.arrayContaining(Object.values(needsNoSignIn).flat()));
});

/** A shopper who has used all of the shop. Everything personal that they typed or were told holds `word`. */
async function livedInAccount(word: string) {
  const [shopper, staff, guest] = [await t.shopper(word), await t.staff(), t.guest()];
  const newPhoto = async (client = shopper) => (await upload(client, photo)).body.key;
  const values = async (client = shopper) => ({ name: word, photo: await newPhoto(client) });
  const address = { ...addresses.us, name: `Ava ${word}`, lines: [`1 ${word} Lane`] };
  const act = (order, action) => staff.post(`/admin/orders/${order.id}/actions`, action);
  async function buy({ pay = true } = {}) {
    await changeCart(shopper, { kind: 'clear' });
    await addToCart(shopper, product.variantId, { personalization: await values() });
    const order = (await placeOrder(shopper, { address })).body;
    if (pay) await (await openPaymentPage(t, shopper, order.id))();
    return order;
  }

  await shopper.patch('/me', {
    siteId: 'us',
    notifyPrefs: { offers: true, promos: true, newProducts: true, orderUpdates: true },
  });
  await shopper.post('/events', { productId: product.id, kind: 'view' });
  await shopper.put(`/wishlist/${product.id}`);
  await shopper.put('/notifications/muted/mothersDay');
  const share = (await shopper.post('/wishlist/share')).body;

  const [delivered, paid, unmade, unpaid] = [
    await buy(),
    await buy(),
    await buy(),
    await buy({ pay: false }),
  ];
  await act(delivered, { action: 'ship', carrier: 'UPS', trackingNo: `${word}1` });
  await act(delivered, { action: 'track', note: `Left with the ${word} family` });
  await act(delivered, { action: 'deliver' });
  const returned = {
    orderId: delivered.id,
    lineIds: [delivered.lines[0].id],
    kind: 'exchange',
    exchangeVariantId: product.variants[1].id,
  };
  const request = (await shopper.post('/returns', { ...returned, reason: `For ${word}`, note: word })).body;
  await staff.post(`/admin/returns/${request.id}/actions`, { action: 'approve', reply: `Dear ${word}` });

  const message = { messageId: randomUUID(), body: `I am ${word}`, photoKey: await newPhoto() };
  const design = { productId: product.id, personalization: await values() };
  const thread = (await shopper.post('/support/threads', { ...message, orderId: paid.id, design })).body;
  await staff.post(`/admin/support/threads/${thread.id}/messages`, { body: `Dear ${word}` });

  await addToCart(guest, product.variantId, { personalization: await values(guest) });
  await shopper.post('/cart/merge', { deviceId: guest.deviceId });
  await t.runJobs();
  return {
    shopper,
    staff,
    guest,
    act,
    share,
    delivered,
    paid,
    unmade,
    unpaid,
    returned,
    request,
    message,
    thread,
  };
}

describe('another shopper', async () => {
  const ownLists = [
    '/me',
    '/orders',
    '/addresses',
    '/returns',
    '/support/threads',
    '/wishlist',
    '/cart?site=us',
    '/notifications',
    '/notifications/settings',
  ];
  const snapshot = async ({ get }) =>
    Object.fromEntries(await Promise.all(ownLists.map(async (path) => [path, (await get(path)).body])));

  test('can neither read nor change anything of an account', async () => {
    const owner = await livedInAccount('Quillon');
    const before = await snapshot(owner.shopper);
    const {
      '/addresses': { items: savedAddresses },
      '/cart?site=us': cart,
      '/notifications': inbox,
    } = before;
    const { paid, unpaid, thread, message } = owner;
    const stranger = await t.shopper();

    const attempts = {
      'GET /orders/{id}': [`/orders/${paid.id}`],
      'POST /orders/{id}/cancel': [`/orders/${paid.id}/cancel`, {}],
      'POST /orders/{id}/pay': [`/orders/${unpaid.id}/pay`],
      'PATCH /orders/{id}/lines/{lineId}': [
        `/orders/${paid.id}/lines/${paid.lines[0].id}`,
        { personalization: { name: 'Eve' } },
      ],
      'PUT /addresses/{id}': [`/addresses/${savedAddresses[0].id}`, addresses.us],
      'DELETE /addresses/{id}': [`/addresses/${savedAddresses[0].id}`],
      'GET /media/{key}': [`/media/${message.photoKey}`],
      'GET /media/{key}/size': [`/media/${message.photoKey}/size`],
      'GET /support/threads/{id}': [`/support/threads/${thread.id}`],
      'POST /support/threads/{id}/messages': [`/support/threads/${thread.id}/messages`, { body: 'Hello' }],
      'POST /notifications/{id}/open': [`/notifications/${inbox.items[0].id}/open`],
      'PUT /notifications/muted/{occasion}': ['/notifications/muted/fathersDay'],
      'DELETE /notifications/muted/{occasion}': ['/notifications/muted/mothersDay'],
      'DELETE /wishlist/{productId}': [`/wishlist/${product.id}`],
      'PUT /wishlist/{productId}': [`/wishlist/${product.id}`, { variantId: product.variants[1].id }],
    };
    const takingAnId = routes.filter(
      (route) =>
        route.path.includes('{') &&
        !expectedCallers(route).includes('nobody') &&
        expectedCallers(route).includes('shopper'),
    );
    expect(Object.keys(attempts).sort()).toEqual(takingAnId.map(({ name }) => name).sort());
    for (const { name, method } of takingAnId) {
      const { status } = await stranger[method](...attempts[name]);
      // A removal finds nothing to remove, and a product or an occasion names a row of the caller's own.
      const ownRow = method === 'delete' || /productId|occasion/.test(name);
      expect(ownRow ? [200, 204, 404] : [404], name).toContain(status);
    }

    // Ids that travel in a body or a query.
    const own = await makeOrder(t, { shopper: stranger, status: 'paid' });
    const refused = [
      await stranger.post('/returns', { ...owner.returned, reason: 'late' }),
      await stranger.post('/support/threads', { body: 'Hello', orderId: paid.id }),
      await stranger.post('/support/threads', { body: 'Hello', photoKey: message.photoKey }),
      await stranger.post('/support/threads', { body: 'Hello', messageId: message.messageId }),
      await stranger.patch(`/orders/${own.order.id}/lines/${paid.lines[0].id}`, { personalization: {} }),
      await addToCart(stranger, product.variantId, {
        personalization: { name: 'Eve', photo: message.photoKey },
      }),
      await t.guest().get(`/media/${message.photoKey}`),
      await owner.guest.get(`/media/${cart.lines.at(-1).personalization.photo}`),
    ];
    expect(refused.map(({ status }) => status)).toEqual([404, 404, 400, 404, 404, 400, 404, 404]);
    const seen = [
      await changeCart(stranger, { kind: 'update', lineId: cart.lines[0].id, quantity: 9 }),
      await changeCart(stranger, { kind: 'remove', lineId: cart.lines[0].id }),
      await stranger.post('/cart/merge', { deviceId: owner.guest.deviceId }),
      await t.guest(owner.shopper.userId).get('/cart?site=us'),
      await stranger.get(`/returns?orderId=${owner.delivered.id}`),
      await stranger.get(`/orders?cursor=${unpaid.id}`),
      await stranger.post('/support/threads', {
        body: 'Hello',
        design: { productId: product.id, personalization: { photo: message.photoKey } },
      }),
    ];
    const shown = JSON.stringify([seen.map(({ body }) => body), await snapshot(stranger)]);
    expect(shown).not.toMatch(new RegExp(`Quillon|${message.photoKey}`, 'i'));
    expect(await snapshot(owner.shopper)).toEqual(before);
  });
});

test('after deletion, once the open orders have closed, nothing personal is left anywhere', async () => {
  const storedFiles = () => readdirSync(join(t.shop.settings.DATA_DIR, 'media'));
  const othersFiles = storedFiles();
  const { shopper, staff, guest, act, share, delivered, paid, unmade, unpaid, request } =
    await livedInAccount('Zephyrine');
  const photoKeys = storedFiles().filter((file) => !othersFiles.includes(file));
  const traces = ['Zephyrine', shopper.userId, guest.deviceId, share.token, ...photoKeys];
  expect(photoKeys).toHaveLength(7);
  expect((await tablesHolding(t.shop, ['Zephyrine'])).length).toBeGreaterThan(7);

  expect((await shopper.delete('/account')).status).toBe(204);
  await t.runJobs();
  expect((await shopper.get('/me')).status).toBe(401);
  expect((await t.anonymous.get(`/shared/${share.token}`)).status).toBe(404);
  const staffView = async ({ id }) => (await staff.get(`/admin/orders/${id}`)).body;
  expect(await staffView(unpaid)).toMatchObject({ status: 'cancelled', address: null });
  expect(await staffView(paid)).toMatchObject({ email: null, address: { name: 'Ava Zephyrine' } });
  expect((await staff.get(`/admin/order-lines/${paid.lines[0].id}/workshop/0/svg`)).status).toBe(200);
  expect(storedFiles()).toHaveLength(othersFiles.length + 2);

  await act(paid, { action: 'ship', carrier: 'UPS', trackingNo: 'Zephyrine2' });
  await act(paid, { action: 'deliver' });
  await act(unmade, { action: 'refund', note: 'Sorry, Zephyrine' });
  await staff.post(`/admin/returns/${request.id}/actions`, { action: 'reject', reply: 'Sorry, Zephyrine' });
  t.advance(hourMs);
  await t.runSweeps();

  expect(await tablesHolding(t.shop, traces)).toEqual([]);
  expect(storedFiles()).toEqual(othersFiles);
  expect(await staffView(delivered)).toMatchObject({ total: delivered.total, userId: null });
  expect((await (await t.shopper('Zephyrine')).get('/orders')).body.items).toEqual([]);
});
