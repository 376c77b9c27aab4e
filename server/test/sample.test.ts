import { dayMs } from '@giftshop/contract/calendar/dates';
import { eq, like } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { products, variants } from '../src/modules/catalog/tables';
import { loadPriceBook } from '../src/modules/promotions/price-book';
import { promotions } from '../src/modules/promotions/tables';
import { siteOf } from '../src/modules/sites/service';
import { seedSampleShop } from '../src/sample/seed';
import { addProduct } from './support/fixtures';
import { startTestShop } from './support/test-shop';

const t = await startTestShop();
const { db, database, clock } = t.shop;
const counts = () =>
  Promise.all(['us', 'gb', 'de', 'au'].map((id) => db.$count(products, eq(products.siteId, id))));
const promotionsOn = (siteId) => db.select().from(promotions).where(eq(promotions.siteId, siteId));
const isLive = ({ startsAt, endsAt }) => startsAt <= clock.now() && clock.now() < endsAt;

await addProduct(t.shop, { siteId: 'au' });
// The first start stops in the middle of the second site.
const { copy } = database;
const interruption = vi
  .spyOn(database, 'copy')
  .mockImplementation((tx, target, text) =>
    target.startsWith('"variants"') && text.startsWith('gb-')
      ? Promise.reject(new Error('Interrupted'))
      : copy(tx, target, text),
  );
const failure = await seedSampleShop(t.shop, 600).catch((error) => error);
interruption.mockRestore();
const afterInterruption = await counts();
await seedSampleShop(t.shop, 600);

test('the next start finishes an interrupted one, and leaves an imported site alone', async () => {
  expect(failure.message).toBe('Interrupted');
  expect(afterInterruption).toEqual([600, 0, 0, 1]);
  expect(await counts()).toEqual([600, 600, 600, 1]);
  expect(await promotionsOn('au')).toEqual([]);
});

test('a later start adds nothing, whatever count it asks for', async () => {
  const before = await db.$count(promotions);
  await seedSampleShop(t.shop, 900);
  expect(await counts()).toEqual([600, 600, 600, 1]);
  expect(await db.$count(promotions)).toBe(before);
});

test('a sample product is listed with a picture that the shop can draw', async () => {
  const { body } = await t.anonymous.get('/products?site=de&limit=1');
  expect(body.total).toBe(600);
  const picture = await t.app.inject(body.items[0].imageUrl);
  expect(picture.headers['content-type']).toBe('image/webp');
});

test('a promotion that staff removed is not made again', async () => {
  const { id } = (await promotionsOn('us')).find(isLive);
  await db.delete(promotions).where(eq(promotions.id, id));
  const left = await promotionsOn('us');
  await t.runSweeps('sample-promotions');
  expect(await promotionsOn('us')).toEqual(left);
});

test('for months, deals stay live and show in full under the 30-day rule', async () => {
  const styles = await db.select().from(variants).where(like(variants.id, 'de-%-1'));
  for (let step = 0; step < 20; step++) {
    await t.runSweeps('sample-promotions');
    const now = clock.now();
    const all = await promotionsOn('de');
    const live = all.filter(isLive).map(({ audience, percentOff }) => `${audience} ${percentOff}`);
    expect(live.sort()).toEqual(
      [10, 15, 20, 25, 30].map((percent) => `everyone ${percent}`).concat('offers 25'),
    );
    expect(all.some(({ startsAt }) => startsAt > now)).toBe(true);

    const book = await loadPriceBook(db, siteOf(t.shop, 'de'), now);
    const quotes = styles.map((style) => book.quote(style, now, true));
    const promoted = quotes.filter(({ promotion }) => promotion);
    expect(Math.abs(promoted.length / styles.length - 0.2)).toBeLessThan(0.06);
    expect(promoted.filter(({ shownPercent, promotion }) => shownPercent !== promotion.percentOff)).toEqual(
      [],
    );
    const hidden = styles.filter(
      ({ compareAtPrice }, index) => compareAtPrice && quotes[index].wasPrice !== compareAtPrice,
    );
    expect(hidden).toEqual([]);
    t.advance(9 * dayMs);
  }
});
