import { describe, expect, it } from 'vitest';
import { addProduct } from './support/fixtures';
import { addresses, addToCart, makeOrder, placeOrder } from './support/orders';
import { startTestShop } from './support/test-shop';

const t = await startTestShop();
const staff = await t.staff();
const japan = {
  id: 'jp',
  region: 'Japan',
  currency: 'JPY',
  language: 'en',
  locale: 'en-JP',
  timeZone: 'Asia/Tokyo',
  paymentsEnabled: true,
  euPriceRule: false,
};

describe('sites', () => {
  it('a new yen site starts with six categories, and shows and charges ¥2,980', async () => {
    expect((await staff.post('/admin/sites', japan)).status).toBe(200);
    expect((await t.anonymous.get('/categories?site=jp')).body).toHaveLength(6);
    const { variantId } = await addProduct(t.shop, { siteId: 'jp', variants: [{ price: 2980 }] });
    const shopper = await t.shopper();
    await addToCart(shopper, variantId, { siteId: 'jp' });
    const order = (await placeOrder(shopper, { siteId: 'jp', address: { ...addresses.us, country: 'JP' } }))
      .body;
    expect(order).toMatchObject({ total: 2980, currency: 'JPY' });
    const { url } = (await shopper.post(`/orders/${order.id}/pay`)).body;
    expect((await t.anonymous.get(url.replace(/^.*\/api\/v1/, ''))).body).toContain('¥2,980');
  });

  it.each([
    [{ id: 'us' }, 'already'],
    [{ id: 'xx', timeZone: 'Mars/Olympus' }, 'time zone'],
    [{ id: 'xx', timeZone: '+09:00' }, 'time zone'],
  ])('%j is refused', async (change, reason) => {
    expect((await staff.post('/admin/sites', { ...japan, ...change })).body.message).toContain(reason);
  });

  it('keeps its currency when changed', async () => {
    expect((await staff.put('/admin/sites/au', { ...japan, region: 'Oceania' })).body).toMatchObject({
      id: 'au',
      region: 'Oceania',
      currency: 'AUD',
    });
  });

  it('reorders and renames categories, and removes none that has products', async () => {
    await addProduct(t.shop, { siteId: 'gb' });
    const pets = { slug: 'pets', name: 'Pets' };
    expect((await staff.put('/admin/sites/gb/categories', { categories: [pets] })).body.code).toBe(
      'categoryInUse',
    );
    await staff.put('/admin/sites/gb/categories', { categories: [pets, { slug: 'home', name: 'House' }] });
    expect((await t.anonymous.get('/categories?site=gb')).body).toMatchObject([
      { id: 'gb-pets' },
      { id: 'gb-home', name: 'House', productCount: 1 },
    ]);
  });
});

describe('staff accounts', () => {
  it('a new password ends the old one and its sign-ins, and the last account stays', async () => {
    const first = (await staff.post('/admin/staff', { username: ' Packer ' })).body;
    const { token } = (await t.anonymous.post('/admin/session', first)).body;
    const second = (await staff.post('/admin/staff/packer/reset')).body;
    expect(
      (await t.anonymous.get('/admin/staff', undefined, { authorization: `Bearer ${token}` })).status,
    ).toBe(401);
    expect((await t.anonymous.post('/admin/session', first)).status).toBe(401);
    expect((await t.anonymous.post('/admin/session', second)).status).toBe(200);
    expect((await staff.delete('/admin/staff/packer')).status).toBe(204);
    expect((await staff.delete(`/admin/staff/${staff.username}`)).body.code).toBe('lastStaff');
    expect(JSON.stringify((await staff.get('/admin/changes')).body)).not.toContain(second.password);
  });
});

it('records who changed what, without refusals or what concerns a shopper', async () => {
  const { order } = await makeOrder(t, { status: 'shipped', staff });
  await staff.post(`/admin/orders/${order.id}/actions`, { action: 'startProduction' });
  expect((await staff.get(`/admin/changes?q=${order.id}`)).body.items).toMatchObject([
    { username: staff.username, target: `POST /admin/orders/${order.id}/actions`, details: 'ship' },
  ]);
  expect((await staff.get('/admin/changes?q=oceania')).body.items).toMatchObject([
    { summary: 'Change a site' },
  ]);
});

it("shows a site's sales and what waits", async () => {
  for (const status of ['paid', 'paid', 'cancelled', 'paymentFailed'])
    await makeOrder(t, { status, siteId: 'de' });
  t.setTime('2027-11-16T09:00:00Z');
  expect((await (await t.staff()).get('/admin/dashboard?site=de')).body).toEqual({
    today: { orders: 0, amount: 0 },
    recent: { orders: 2, amount: 2 * 5495 },
    activeProducts: 4,
    todo: {
      ordersToStart: 2,
      ordersLate: 2,
      parcelsOverdue: 0,
      returnsWaiting: 0,
      messagesWaiting: 0,
      refundsUnconfirmed: 1,
      productsSoldOut: 0,
      compareAtHidden: 0,
    },
  });
});
