import { setTimeout } from 'node:timers/promises';
import { priceMemoryMs } from '@giftshop/contract/promotions/price';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createLog } from '../src/config/log';
import { copyRows } from '../src/db/copy-rows';
import { createJobRunner } from '../src/jobs/runner';
import { products } from '../src/modules/catalog/tables';
import { loadPriceBook } from '../src/modules/promotions/price-book';
import { formerPrices } from '../src/modules/promotions/tables';
import { siteOf } from '../src/modules/sites/service';
import { ago } from '../src/shop/clock';
import { addProduct, addPromotion } from './support/fixtures';
import { quartersPhoto, upload } from './support/personalization';
import { startTestShop } from './support/test-shop';

const logged: string[] = [];
const t = await startTestShop({
  env: { DEMO_UPLOADS: 'fail' },
  log: createLog('info', { write: (line) => logged.push(line) }),
});

describe('the server', () => {
  it('is healthy and lists the sample sites', async () => {
    expect((await t.anonymous.get('/health')).status).toBe(200);
    const { body, headers } = await t.anonymous.get('/sites');
    expect(body.map((site) => [site.id, site.paymentsEnabled])).toEqual([
      ['us', true],
      ['gb', true],
      ['de', true],
      ['au', false],
    ]);
    expect(headers['x-shop-time']).toBe('2027-11-10T15:00:00.000Z');
  });

  it('describes its routes with their access rules', async () => {
    const { body } = await t.anonymous.get('/openapi.json');
    expect(body.paths['/admin/sites/{id}/delivery'].put['x-access']).toBe('staff');
  });

  it.each([
    ['/nowhere', 404, 'notFound'],
    ['/delivery', 400, 'invalid'],
    ['/delivery?variantId=%00', 400, 'invalid'],
    ['/%E0%A4%A', 400, 'invalid'],
  ])('answers %s with a code and a message', async (path, status, code) => {
    expect(await t.anonymous.get(path)).toMatchObject({
      status,
      body: { code, message: expect.any(String) },
    });
  });

  it('takes an empty body or parameter as one that was left out', async () => {
    const json = { 'content-type': 'application/json' };
    expect((await t.anonymous.post('/auth/session')).status).toBe(200);
    expect((await t.anonymous.get('/products?site=us&category=&filters=&sort=&cursor=&limit=')).status).toBe(
      200,
    );
    const shopper = await t.shopper();
    expect((await shopper.post('/wishlist/share', undefined, json)).status).toBe(200);
    expect((await shopper.post('/cart/merge', undefined, json)).body.message).toContain('deviceId');
    for (const body of ['{', '{"__proto__":{}}'])
      expect((await shopper.patch('/me', body, json)).status).toBe(400);
    expect((await shopper.delete('/account', undefined, json)).status).toBe(204);
  });

  it('finds nothing at an id that was cut short', async () => {
    const answer = await (await t.shopper()).get('/orders/1abd8613-d9a4');
    expect(answer).toMatchObject({ status: 404, body: { code: 'notFound' } });
  });

  it('can be set to fail an upload, which then works when sent again', async () => {
    const [guest, photo] = [t.guest(), await quartersPhoto(40, 30).jpeg().toBuffer()];
    expect(await upload(guest, photo)).toMatchObject({ status: 500, body: { code: 'serverError' } });
    expect((await guest.get(`/media/${(await upload(guest, photo)).body.key}`)).status).toBe(200);
  });

  it('signs the fixed user in whatever the credentials, with the stand-in', async () => {
    const { userId } = await t.shopper('shopper');
    expect((await t.anonymous.post('/auth/session', { email: 'x', code: 'y' })).body.userId).toBe(userId);
  });

  it('keeps staff routes from shoppers, and ends a staff sign-in on request', async () => {
    expect((await t.guest().delete('/admin/session')).status).toBe(401);
    expect((await (await t.shopper()).delete('/admin/session')).status).toBe(403);
    const staff = await t.staff();
    expect(
      (await t.anonymous.post('/admin/session', { username: staff.username, password: 'guess' })).status,
    ).toBe(401);
    expect((await staff.delete('/admin/session')).status).toBe(204);
    expect((await staff.delete('/admin/session')).status).toBe(401);
  });

  it("keeps a failed query's values out of the log", async () => {
    const { id } = await addProduct(t.shop);
    const err = await addProduct(t.shop, { id, title: 'Ava Private' }).catch((error) => error);
    t.shop.log.error({ err }, 'failed');
    expect(logged.join()).toContain('duplicate key');
    expect(logged.join()).not.toContain('Ava Private');
  });
});

describe('the database', () => {
  it('copies awkward text unchanged', async () => {
    const { variants: _v, variantId: _i, fields: _f, ...model } = await addProduct(t.shop);
    const awkward = 'a\tb\\N\n"c", {d}\r\\';
    const row = { ...model, id: 'us-copied', handle: 'copied', title: awkward, tags: [awkward, 'NULL'] };
    await t.shop.db.transaction((tx) => copyRows(t.shop.database, tx, products, [row]));
    expect(await t.shop.db.select().from(products).where(eq(products.id, row.id))).toEqual([row]);
  });

  it('queues a job only if its transaction commits', async () => {
    const seen = [];
    const runner = createJobRunner(t.shop.database, t.shop.log);
    await runner.open([{ name: 'note', run: async (data) => seen.push(data) }]);
    await t.shop.db.transaction((tx) => runner.send(tx, { name: 'note' }, { n: 1 }));
    const undone = t.shop.db.transaction(async (tx) => {
      await runner.send(tx, { name: 'note' }, { n: 2 });
      tx.rollback();
    });
    await expect(undone).rejects.toThrow();
    await runner.drain();
    await runner.stop();
    expect(seen).toEqual([{ n: 1 }]);
  });

  it('has a working process take up a job by itself, and finish it before it stops', async () => {
    const steps = [];
    const runner = createJobRunner(t.shop.database, t.shop.log);
    const run = async () => {
      steps.push('begun');
      await setTimeout(200);
      steps.push('done');
    };
    await runner.open([{ name: 'slow-note', run }]);
    await runner.startWorking();
    await runner.send(t.shop.db, { name: 'slow-note' }, {});
    await expect.poll(() => steps, { timeout: 20_000 }).toContain('begun');
    await runner.stop();
    expect(steps).toEqual(['begun', 'done']);
  });

  it('forgets a former price once no quote can depend on it', async () => {
    const rows = [priceMemoryMs + 1, priceMemoryMs - 1].map((age, price) => ({
      siteId: 'de',
      productId: 'de-1',
      variantId: 'de-1-1',
      price,
      until: ago(t.shop, age),
    }));
    await t.shop.db.insert(formerPrices).values(rows);
    await t.runSweeps('forget-old-prices');
    expect(await t.shop.db.select().from(formerPrices)).toEqual([rows[1]]);
  });

  it('prices from the stored promotions', async () => {
    const product = await addProduct(t.shop);
    await addPromotion(t.shop, [product.id]);
    const now = t.shop.clock.now();
    const book = await loadPriceBook(t.shop.db, siteOf(t.shop, 'us'), now, [product.id]);
    expect(book.quote(product.variants[0], now, false)).toMatchObject({ salePrice: 4000, wasPrice: 5000 });
  });
});
