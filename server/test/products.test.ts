import { text } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { exportProducts } from '../src/modules/import/export';
import { importProducts } from '../src/modules/import/service';
import { findRecords, updateStyles } from '../src/modules/products/record-repository';
import { allHandles } from '../src/modules/products/repository';
import { siteOf } from '../src/modules/sites/service';
import { seedSampleShop } from '../src/sample/seed';
import { addToCart, placeOrder } from './support/orders';
import { startImportingShop } from './support/importing-shop';

const { t, staff, send, stored } = await startImportingShop();

await seedSampleShop(t.shop, 60);

/** A site's products without what ties them to the site. */
async function catalogueOf(site) {
  const records = await findRecords(t.shop.db, site, await allHandles(t.shop.db, site));
  return records.map(({ product, styles, fields }) => ({
    product: {
      ...product,
      id: '',
      siteId: '',
      categoryIds: product.categoryIds.map((id) => id.slice(site.length)),
    },
    styles: styles.map((style) => ({ ...style, id: '', productId: '' })),
    fields,
  }));
}

let sites = 0;
async function emptySite() {
  const id = `copy${'abcdefghij'[sites++]}`;
  const added = await staff.post('/admin/sites', { ...(await t.anonymous.get('/sites')).body[0], id });
  expect(added.status).toBeLessThan(300);
  return id;
}

const styleForm = {
  styleName: 'Oak',
  sku: null,
  imageUrls: [],
  price: 2000,
  compareAtPrice: null,
  stock: null,
  productionDays: 2,
  active: true,
};
const productForm = {
  title: 'Numbat Board',
  description: '',
  shape: 'board',
  categoryIds: ['us-home'],
  occasionTags: [],
  recipientTags: [],
  tags: [],
  christmasCollection: null,
  active: true,
  styles: [styleForm],
};

describe('the editor', () => {
  const create = async (...styles) =>
    (
      await staff.post('/admin/products?site=us', {
        ...productForm,
        styles: styles.map((it) => ({ ...styleForm, ...it })),
      })
    ).body;
  const edit = (product, change) =>
    staff.put(`/admin/products/${product.id}`, {
      ...product,
      styles: [{ ...product.styles[0], stockWas: product.styles[0].stock, ...change }],
    });

  it('does not undo what was sold while the form was open', async () => {
    const product = await create({ stock: 10 });
    const shopper = await t.shopper();
    await addToCart(shopper, product.styles[0].id, { quantity: 3 });
    expect((await placeOrder(shopper)).status).toBeLessThan(300);
    expect((await edit(product, { price: 2500 })).body.styles).toMatchObject([{ price: 2500, stock: 7 }]);
    expect((await edit(product, { stock: 15 })).body.styles).toMatchObject([{ stock: 12 }]);
    expect((await edit(product, { stock: null })).body.styles).toMatchObject([{ stock: null }]);
  });

  it('keeps a sale that lands between reading the stock and writing it', async () => {
    const { handle } = await create({ stock: 7 });
    const [style] = (await stored(handle)).styles;
    await updateStyles(t.shop.db, [{ ...style, stock: 10, stockRead: 10 }]);
    expect((await stored(handle)).styles).toEqual([style]);
  });

  it('refuses a free style, two of one name, a script as a picture and a foreign category', async () => {
    const product = await create({}, { styleName: 'Ash' });
    expect(product.handle).toMatch(/^numbat-board-\w+$/);
    const answers = [
      await edit(product, { price: 0 }),
      await edit(product, { styleName: 'Ash' }),
      await edit(product, { imageUrls: ['javascript:alert(1)'] }),
      await edit({ ...product, categoryIds: ['de-home'] }, {}),
    ];
    expect(answers.map(({ status }) => status)).toEqual([400, 400, 400, 404]);
    expect((await staff.get(`/admin/products/${product.id}`)).body).toEqual(product);
  });

  it('finds what needs attention, as the dashboard counts it', async () => {
    const soldOut = await create({ stock: 0, sku: 'NB-100%' });
    const hidden = await create({ price: 6999, compareAtPrice: 10_000 });
    await create({ price: 7000, compareAtPrice: 10_000 });
    const find = async (query) => (await staff.get(`/admin/products?site=us&${query}`)).body;
    expect((await find('q=board+numbat&state=soldOut')).items).toEqual([soldOut]);
    expect((await find('q=nb-100%25')).items).toEqual([soldOut]);
    expect((await find('q=numbat&state=compareAtHidden')).items).toEqual([hidden]);
    await send('Handle,Title,Published,Price\nhidden-hat,Wombat Hat,false,0');
    for (const state of ['inactive', 'unpriced'])
      expect((await find(`state=${state}`)).items).toMatchObject([{ handle: 'hidden-hat' }]);
    const { total } = await find('q=numbat');
    expect(await find('q=numbat&page=9')).toEqual({ items: [], total });
    expect((await find('q=numbat&pageSize=1')).total).toBe(total);
    expect((await staff.get('/admin/dashboard?site=us')).body.todo).toMatchObject({
      productsSoldOut: (await find('state=soldOut')).total,
      compareAtHidden: 1,
    });
  });
});

describe('an export', () => {
  it('gives the same catalogue, with fields and artwork, on the same site and on an empty one', async () => {
    const file = (await staff.get('/admin/export?site=us')).bytes;
    expect(await send(file)).toMatchObject({ created: 0, changed: 0, errors: [] });
    const copy = await emptySite();
    await send(file, `site=${copy}`);
    expect(await catalogueOf(copy)).toEqual(await catalogueOf('us'));
    expect(
      (await catalogueOf(copy)).filter(({ fields, styles }) => fields.length && styles[0].artwork).length,
    ).toBe(60);
  });

  it('brings back whatever staff typed, and holds no formula', async () => {
    const pieces = [
      ...`=+-@'",;<>&\t\n\r \u00a0\\/07aé😀\uFFFD`,
      '<b>',
      '&amp;',
      'none',
      'Default Title',
      'Handle',
    ];
    const typed = fc.array(fc.constantFrom(...pieces), { maxLength: 6 }).map((parts) => parts.join(''));
    const style = fc.record({
      styleName: typed,
      sku: fc.option(typed),
      imageUrls: fc.shuffledSubarray([
        'https://cdn.example/a,b.jpg',
        'http://cdn.example/"c"',
        '/api/v1/uploads/d',
      ]),
      price: fc.integer({ min: 1, max: 4_000_000 }),
      compareAtPrice: fc.option(fc.nat(4_000_000)),
      stock: fc.option(fc.nat(5000)),
      productionDays: fc.nat(60),
      active: fc.boolean(),
    });
    const forms = fc.record({
      title: typed,
      description: fc.tuple(typed, typed, typed).map((parts) => parts.join('')),
      shape: typed,
      tags: fc.array(
        typed.map((tag) => `${tag.replaceAll(',', '')}x`),
        { maxLength: 3 },
      ),
      active: fc.boolean(),
      styles: fc.array(style, { minLength: 1, maxLength: 3 }),
    });
    const [source, copy] = [await emptySite(), await emptySite()];
    for (const form of fc.sample(forms, { seed: 2027, numRuns: 100 }))
      await staff.post(`/admin/products?site=${source}`, {
        ...productForm,
        categoryIds: [`${source}-home`],
        ...form,
      });
    const catalogue = await catalogueOf(source);
    expect(catalogue.length).toBeGreaterThan(30);

    const file = await text(exportProducts(t.shop, siteOf(t.shop, source)));
    expect(
      parse(file)
        .flat()
        .filter((cell) => /^\s*[=+\-@]/.test(cell)),
    ).toEqual([]);
    const report = await importProducts(t.shop, siteOf(t.shop, copy), Buffer.from(file), {
      encoding: 'utf-8',
    });
    expect(report.errors).toEqual([]);
    expect(await catalogueOf(copy)).toEqual(catalogue);
  });
});
