import { beforeEach, describe, expect, it } from 'vitest';
import { addProduct } from './support/fixtures';
import { makeOrder } from './support/orders';
import { startTestShop } from './support/test-shop';

const t = await startTestShop();
let staff;

async function goTo(instant: string) {
  t.setTime(instant);
  staff = await t.staff();
}

beforeEach(() => goTo('2027-11-10T15:00:00Z'));

const draftFor = (product, change = {}) => ({
  siteId: product.siteId,
  name: 'November sale',
  percentOff: 20,
  audience: 'everyone',
  firstDay: '2027-11-10',
  lastDay: '2027-11-30',
  products: { ids: [product.id] },
  ...change,
});
const schedule = (product, change?) => staff.post('/admin/promotions', draftFor(product, change));
const styleOf = async (product) => (await t.anonymous.get(`/products/${product.id}`)).body.variants[0];
const listed = async (query) =>
  (await t.anonymous.get(`/products?site=us&${query}`)).body.items.map(({ title, price }) => [title, price]);

describe('a promotion', () => {
  it('holds at 23:59 of its last day and is gone at 00:00, everywhere at once', async () => {
    const sale = await addProduct(t.shop, { title: 'Lantern A', variants: [{ price: 3000 }] });
    await addProduct(t.shop, { title: 'Lantern B', variants: [{ price: 2400 }] });
    await schedule(sale, { percentOff: 30 });
    const guest = t.guest();
    await guest.put('/cart', {
      siteId: 'us',
      changes: [
        { id: crypto.randomUUID(), kind: 'add', variantId: sale.variantId, quantity: 1, personalization: {} },
      ],
    });
    const everywhere = async () => ({
      deals: await listed('q=lantern&filters={"discountOnly":true}'),
      cheap: await listed('q=lantern&filters={"maxPrice":2500}&sort=priceAsc'),
      product: (await styleOf(sale)).salePrice,
      cart: (await guest.get('/cart?site=us')).body.discount,
    });

    t.setTime('2027-11-30T23:59:59.999-05:00');
    expect(await everywhere()).toEqual({
      deals: [['Lantern A', 2100]],
      cheap: [
        ['Lantern A', 2100],
        ['Lantern B', 2400],
      ],
      product: 2100,
      cart: 900,
    });
    t.advance(1);
    expect(await everywhere()).toEqual({ deals: [], cheap: [['Lantern B', 2400]], product: 3000, cart: 0 });
  });

  it('starts at its hour in site time, and is never backdated', async () => {
    const product = await addProduct(t.shop, { siteId: 'de' });
    expect((await schedule(product, { firstDay: '2027-11-12', startTime: '09:00' })).body).toMatchObject({
      state: 'scheduled',
      startsAt: '2027-11-12T08:00:00.000Z',
    });
    expect((await schedule(product, { firstDay: '2027-10-01' })).body).toMatchObject({
      state: 'live',
      startsAt: '2027-11-10T15:00:00.000Z',
    });
  });

  it('covers what matches a filter, and nothing else', async () => {
    const festive = await addProduct(t.shop, { siteId: 'gb', occasionTags: ['christmas'] });
    const plain = await addProduct(t.shop, { siteId: 'gb' });
    await schedule(festive, { products: { filters: { occasions: ['christmas'] } } });
    expect([(await styleOf(festive)).percentOff, (await styleOf(plain)).percentOff]).toEqual([20, 0]);
  });

  it.each([
    [{ percentOff: 0 }, 'from 1 to 30'],
    [{ percentOff: 31 }, 'from 1 to 30'],
    [{ lastDay: '2027-11-20', firstDay: '2027-11-21' }, 'before the first day'],
    [{ lastDay: '2028-02-30' }, 'Not a real date'],
    [{ firstDay: '2027-11-01', lastDay: '2027-11-09' }, 'has passed'],
    [{ lastDay: '2029-01-01' }, 'a year at most'],
    [{ lastDay: '9999-12-31' }, 'three years'],
    [{ products: { ids: [] } }, 'No product'],
    [{ siteId: 'gb' }, 'This site has no product'],
  ])('%j is refused with the reason', async (change, reason) => {
    const product = await addProduct(t.shop);
    expect(await schedule(product, change)).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(reason) },
    });
    expect((await styleOf(product)).percentOff).toBe(0);
  });

  it('shows overlaps and what the 30-day rule will hide before anything is saved', async () => {
    const product = await addProduct(t.shop, { siteId: 'de' });
    await schedule(product, { name: 'Earlier', percentOff: 10 });
    const { body } = await staff.post(
      '/admin/promotions/preview',
      draftFor(product, { percentOff: 30, firstDay: '2027-11-26' }),
    );
    expect(body).toMatchObject({
      productCount: 1,
      understatedProducts: 1,
      overlaps: [{ name: 'Earlier', sharedProducts: 1 }],
      examples: [{ price: 5000, salePrice: 3500, wasPrice: 4500, shownPercent: 22 }],
    });
    t.setTime('2027-11-27T12:00:00Z');
    expect((await styleOf(product)).salePrice).toBe(4500);
  });

  it('can be ended early, once, and reports what it sold', async () => {
    const product = await addProduct(t.shop);
    const { id } = (await schedule(product)).body;
    await makeOrder(t, { status: 'paid', product, quantity: 2 });
    await makeOrder(t, { status: 'pendingPayment', product });
    t.advance(1000);
    expect((await staff.post(`/admin/promotions/${id}/end`)).body.state).toBe('ended');
    expect((await staff.post(`/admin/promotions/${id}/end`)).status).toBe(409);
    expect((await styleOf(product)).salePrice).toBe(5000);
    expect((await staff.get('/admin/promotions?site=us&show=past')).body.items).toMatchObject([
      { id, productCount: 1, orders: 1, units: 2, revenue: 8000, discount: 2000 },
    ]);
  });

  it('never applies if cancelled before its start', async () => {
    const product = await addProduct(t.shop);
    const { id } = (await schedule(product, { firstDay: '2027-11-20' })).body;
    expect((await staff.post(`/admin/promotions/${id}/end`)).body.state).toBe('cancelled');
    t.setTime('2027-11-20T05:00:00Z');
    expect((await styleOf(product)).salePrice).toBe(5000);
  });
});

describe('the promise', () => {
  it('refuses impossible delivery terms with the reason', async () => {
    const [site] = (await t.anonymous.get('/sites')).body;
    const save = async (change) =>
      (await staff.put('/admin/sites/us/delivery', { ...site, ...change })).body.message;
    expect(await save({ closedDates: ['2027-02-30'] })).toContain('Not a real date');
    expect(await save({ shippingMethods: [{ ...site.shippingMethods[0], minDays: 6 }] })).toContain(
      'cannot be above the maximum',
    );
    expect((await t.anonymous.get('/sites')).body[0]).toEqual(site);
  });

  it('queues late and at-risk orders first, and counts promises kept', async () => {
    const order = async (productionDays, status) =>
      (
        await makeOrder(t, {
          status,
          product: await addProduct(t.shop, { siteId: 'gb', variants: [{ productionDays }] }),
        })
      ).order;
    const started = await order(4, 'inProduction');
    const waiting = await order(7, 'paid');
    const late = await order(1, 'inProduction');
    const [early, slow] = [await order(1, 'shipped'), await order(1, 'shipped'), await order(1, 'shipped')];
    const deliver = ({ id }) => staff.post(`/admin/orders/${id}/actions`, { action: 'deliver' });

    await goTo('2027-11-15T09:00:00Z');
    expect((await staff.get('/admin/production/queue?site=gb')).body.items).toMatchObject([
      { id: late.id, risk: 'late', shipBy: '2027-11-11' },
      { id: waiting.id, risk: 'atRisk', shipBy: '2027-11-19' },
      { id: started.id, risk: 'onTime', shipBy: '2027-11-16' },
    ]);

    await goTo('2027-11-18T23:59:00Z');
    await deliver(early);
    t.advance(60_000);
    await deliver(slow);
    expect((await staff.get('/admin/production/summary?site=gb')).body).toEqual({
      late: 2,
      atRisk: 1,
      onTime: 0,
      overdueInTransit: 1,
      delivered: 2,
      deliveredAsPromised: 1,
    });
  });
});
