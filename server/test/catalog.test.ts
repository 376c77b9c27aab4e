import { productPageSchema, productSchema, searchHintsSchema } from '@giftshop/contract/catalog/schemas';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { users } from '../src/modules/account/tables';
import { cardsOf, matchingProductIds } from '../src/modules/catalog/service';
import { catalogSettled } from '../src/modules/catalog/snapshots';
import { products, variants } from '../src/modules/catalog/tables';
import { raiseRevision } from '../src/modules/sites/repository';
import { refreshSites } from '../src/modules/sites/service';
import { addProduct, addPromotion } from './support/fixtures';
import { startTestShop } from './support/test-shop';

const t = await startTestShop();
const { shop, anonymous } = t;

const address = ({ filters, ...query }: any = {}) =>
  `/products?${new URLSearchParams({ site: 'us', ...query, ...(filters && { filters: JSON.stringify(filters) }) })}`;
const list = async (query = {}, client = anonymous) =>
  productPageSchema.parse((await client.get(address(query))).body);
const idsOf = async (query = {}, client = anonymous) => (await list(query, client)).items.map(({ id }) => id);
const detail = async (id, client = anonymous) =>
  productSchema.parse((await client.get(`/products/${id}`)).body);
const priced = (id, ...prices) => addProduct(shop, { id, variants: prices.map((price) => ({ price })) });

async function raise(revision, siteId = 'us') {
  await raiseRevision(shop.db, siteId, revision);
  await refreshSites(shop);
}

beforeEach(async () => {
  t.setTime('2027-11-10T15:00:00Z');
  await shop.db.update(products).set({ active: false });
  await raise('catalogRevision');
});

describe('listing', () => {
  test('each of 100 products at one price comes exactly once, though one is added after the first page', async () => {
    const expected = [];
    for (let n = 100; n < 200; n++) expected.push((await priced(`us-same-${n}`, 1000)).id);
    let page = await list({ sort: 'priceAsc' });
    const seen = page.items.map(({ id }) => id);
    expect(seen).toHaveLength(24);
    await priced('us-same-0', 1000);
    while (page.nextCursor) {
      page = await list({ sort: 'priceAsc', cursor: page.nextCursor });
      seen.push(...page.items.map(({ id }) => id));
    }
    expect(seen).toEqual(expected);
    expect(page.total).toBe(101);
  });

  test('a category is named by id or slug, and counts come from the data', async () => {
    const ring = await addProduct(shop, {
      categoryIds: ['us-jewelry'],
      variants: [{ imageUrls: ['/ring.jpg'] }],
    });
    await addProduct(shop, { categoryIds: ['us-home'] });
    await addProduct(shop, { categoryIds: ['us-jewelry'], active: false });
    expect(await idsOf({ category: 'jewelry' })).toEqual([ring.id]);
    expect((await list({ category: 'us-jewelry' })).facets.categories).toMatchObject({
      'us-jewelry': 1,
      'us-home': 1,
      'us-clothing': 0,
    });
    const { body } = await anonymous.get('/categories?site=us');
    expect(body).toHaveLength(6);
    expect(body[0]).toMatchObject({ id: 'us-jewelry', productCount: 1, imageUrl: '/ring.jpg' });
  });

  test('a card shows the style that arrives in time, and a sold-out style arrives by no date', async () => {
    t.setTime('2027-12-10T15:00:00Z');
    const { id, variants: styles } = await addProduct(shop, {
      variants: [
        { price: 1000, productionDays: 20 },
        { price: 2000, productionDays: 1, stock: 0 },
        { price: 3000, productionDays: 2 },
      ],
    });
    const filters = { arrivesBy: '2027-12-24' };
    expect((await list()).items).toMatchObject([{ id, price: 1000, pricesVary: true }]);
    expect((await list({ filters })).items).toMatchObject([
      { variantId: styles[2].id, price: 3000, productionDays: 2 },
    ]);
    expect(await idsOf({ filters: { ...filters, maxPrice: 2500 } })).toEqual([]);
    t.setTime('2027-12-23T15:00:00Z');
    expect(await idsOf({ filters })).toEqual([]);
  });

  test('selling out changes the card without reading the catalogue again', async () => {
    const { id, variantId } = await addProduct(shop, { variants: [{ stock: 2 }] });
    const { catalogue } = await catalogSettled(shop, 'us');
    const setStock = (stock) => shop.db.update(variants).set({ stock }).where(eq(variants.id, variantId));
    await setStock(1);
    expect((await detail(id)).variants[0].stock).toBe(1);
    await setStock(0);
    await raise('stockRevision');
    expect((await list()).items).toMatchObject([{ id, soldOut: true }]);
    expect((await catalogSettled(shop, 'us')).catalogue).toBe(catalogue);
  });

  test('a product comes with its active styles and its fields, in order', async () => {
    const artwork = { designId: 'holly', blank: 'mug/white/desk', preset: { name: 'Ava' } };
    const { id } = await addProduct(shop, {
      variants: [{ artwork, compareAtPrice: 6000 }, { active: false }, { compareAtPrice: 9000 }],
      fields: [
        { type: 'name', maxLength: 12 },
        { type: 'font', options: ['Cinzel'] },
      ],
    });
    const product = await detail(id);
    expect(product.createdAt).toBe('2027-11-10T15:00:00.000Z');
    expect(product.fields).toMatchObject([
      { id: 'name', productId: id, maxLength: 12 },
      { options: ['Cinzel'] },
    ]);
    expect(product.variants).toMatchObject([
      { artwork, salePrice: 5000, wasPrice: 6000, percentOff: 0, shownPercent: 16 },
      { compareAtPrice: null, wasPrice: null },
    ]);
    expect(product.variants[0].imageUrls[0]).toContain('design=holly');
  });

  test('cards by id keep their order, across sites, without what is no longer on sale', async () => {
    const [plain, german, gone] = [
      await priced('us-two', 1000, 2000),
      await addProduct(shop, { siteId: 'de' }),
      await addProduct(shop, { active: false }),
    ];
    const { body } = await anonymous.get(`/cards?ids=${[german.id, gone.id, 'nowhere', plain.id]}`);
    expect(body.items.map(({ id }) => id)).toEqual([german.id, plain.id]);
    expect(await cardsOf(shop, [{ productId: plain.id, variantId: 'us-two-1' }], false)).toMatchObject([
      { price: 2000 },
    ]);
    expect((await anonymous.get(`/products/${gone.id}`)).status).toBe(404);
  });
});

describe('promotions', () => {
  test('the price filter and sort use the price to pay', async () => {
    await priced('us-b', 2400);
    await priced('us-a', 3000);
    await priced('us-c', 1295);
    await addPromotion(shop, ['us-a', 'us-c'], { percentOff: 30 });
    expect((await list({ sort: 'priceAsc', filters: { maxPrice: 2500 } })).items).toMatchObject([
      { id: 'us-c', price: 907 },
      { id: 'us-a', price: 2100, wasPrice: 3000, shownPercent: 30 },
      { id: 'us-b', price: 2400, wasPrice: null },
    ]);
  });

  test('filter, sort and product switch together at the start and the end', async () => {
    const [sale, other] = [await priced('us-sale', 3000), await priced('us-other', 2500)];
    const [startsAt, endsAt] = [new Date('2027-11-26T05:00:00Z'), new Date('2027-12-01T05:00:00Z')];
    const promotion = await addPromotion(shop, [sale.id], { startsAt, endsAt });
    for (const [time, isOn] of [
      [+startsAt - 1, false],
      [+startsAt, true],
      [+endsAt - 1, true],
      [+endsAt, false],
    ]) {
      t.setTime(new Date(time));
      expect(await idsOf({ filters: { discountOnly: true } })).toEqual(isOn ? [sale.id] : []);
      expect(await idsOf({ filters: { promotionId: promotion.id } })).toEqual(isOn ? [sale.id] : []);
      expect((await idsOf({ sort: 'priceAsc' }))[0]).toBe(isOn ? sale.id : other.id);
      expect((await detail(sale.id)).variants[0]).toMatchObject({
        salePrice: isOn ? 2400 : 3000,
        promotionEndsAt: isOn ? endsAt.toISOString() : null,
      });
      if (isOn) expect((await list()).pricesChangeAt).toBe(endsAt.toISOString());
    }
  });

  test('an exclusive price is shown only with Offers on', async () => {
    const { id } = await priced('us-exclusive', 1000);
    const promotion = await addPromotion(shop, [id], { audience: 'offers' });
    const shopper = await t.shopper();
    const filters = { promotionId: promotion.id };
    expect((await list({}, shopper)).items).toMatchObject([{ price: 1000, exclusive: false }]);
    expect(await idsOf({ filters }, shopper)).toEqual([]);
    await shop.db.update(users).set({ notifyOffers: true }).where(eq(users.id, shopper.userId));
    expect((await list({ filters }, shopper)).items).toMatchObject([{ price: 800, exclusive: true }]);
    expect((await detail(id, shopper)).variants[0]).toMatchObject({ salePrice: 800, percentOff: 20 });
    expect((await list()).items).toMatchObject([{ price: 1000 }]);
  });
});

describe('search', () => {
  test('a correction is reported, and is never applied behind the back of staff', async () => {
    const { id } = await addProduct(shop, { title: 'Gold Name Necklace' });
    expect(await list({ q: 'gold neckless' })).toMatchObject({
      items: [{ id }],
      rewrite: { query: 'gold necklace' },
    });
    expect(await matchingProductIds(shop, 'us', { q: 'necklace' })).toEqual([id]);
    expect(await matchingProductIds(shop, 'us', { q: 'gold tractor' })).toEqual([]);
    expect(await matchingProductIds(shop, 'us', { q: 'special' })).toEqual([]);
  });

  test('hints finish a word, and popular searches never repeat what was typed', async () => {
    await addProduct(shop, { title: 'Personalized Name Necklace for Her' });
    await list({ q: 'necklace for jane doe' });
    const hints = async (q) =>
      searchHintsSchema.parse((await anonymous.get(`/search/hints?site=us&q=${q}`)).body);
    expect(await hints('nec')).toMatchObject({ phrases: ['necklace', 'name necklace'], items: [{}] });
    expect(await hints('')).toEqual({ phrases: ['name necklace'], items: [] });
  });

  test.each(['🎄🎁', '"; drop --', '%_\\*(', '\u0000', "'", '__proto__ constructor', '名前', 'ʼ'])(
    '%j is no error',
    async (q) => {
      await addProduct(shop);
      expect((await list({ q })).total).toBe(0);
      expect((await list({ q: `stocking ${q}` })).total).toBe(1);
      expect((await anonymous.get(`/search/hints?site=us&q=${encodeURIComponent(q)}`)).status).toBe(200);
    },
  );
});

test.each([
  [address({ site: 'xx' }), 404, /no site "xx"/],
  [address({ cursor: 'nonsense' }), 400, /cursor is broken/],
  [address({ cursor: Buffer.from('newest\n1\nus-a').toString('base64url') }), 400, /another sort/],
  ['/products?site=us&filters={', 400, /filters: Not valid JSON/],
  [address({ filters: { colour: 'red' } }), 400, /colour/],
  [address({ filters: { occasions: 'christmas' } }), 400, /occasions/],
  [address({ filters: { minPrice: 5, maxPrice: 1 } }), 400, /lowest price/],
  [address({ filters: { arrivesBy: '2027-02-30' } }), 400, /Not a real date/],
  [address({ category: 'cars' }), 400, /no category "cars"/],
  [address({ q: 'x'.repeat(201) }), 400, /At most 200/],
  [address({ limit: 101 }), 400, /limit/],
  [address({ sort: 'best' }), 400, /sort/],
])('bad request %# names its cause', async (path, status, message) => {
  expect(await anonymous.get(path)).toMatchObject({
    status,
    body: { message: expect.stringMatching(message) },
  });
});
