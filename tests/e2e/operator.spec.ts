import { randomUUID } from 'node:crypto';
import { expect, test as base } from '@playwright/test';
import { freePort } from '../../scripts/free-port';
import { spawnShop } from '../../scripts/shop-process';
import { addresses } from '../../server/test/support/orders';

const test = base.extend<{ demo: any }>({
  demo: async ({ browserName: _browserName }, use, testInfo) => {
    const started = [];
    const settings = {
      DATA_DIR: testInfo.outputPath('data'),
      PORT: String(await freePort()),
      DATABASE_URL: '',
      SAMPLE_PRODUCTS: '2000',
    };
    await use((changed = {}) => {
      started.push(spawnShop({ ...settings, ...changed }, 'demo'));
      return started.at(-1);
    });
    await Promise.all(started.map((shop) => shop.stop('SIGKILL')));
  },
});

async function refusalOf(shop) {
  expect(await shop.exited).toBe(1);
  expect(shop.lines).toHaveLength(1);
  return shop.lines[0];
}

test('bad settings are named in one line', async ({ demo }) => {
  expect(await refusalOf(demo({ PORT: 'eighty', DEMO_NOW: 'December' }))).toMatch(
    /PORT must be .*; DEMO_NOW must be/,
  );
});

test('the demo recovers from an interrupted first start, guards its port and folder, and keeps a paid order through kill -9', async ({
  demo,
  playwright,
}) => {
  const interrupted = demo();
  await interrupted.printed(/United Kingdom/);
  await interrupted.stop('SIGKILL');

  const shop = demo();
  const api = await playwright.request.newContext({ baseURL: `${await shop.serving()}/api/v1/` });
  const call = async (method, path, options = {}) =>
    (await api.fetch(path, { method, failOnStatusCode: true, ...options })).json();
  expect(await refusalOf(demo())).toMatch(/^Port \d+ is in use/);
  expect(await refusalOf(demo({ PORT: String(await freePort()) }))).toContain(
    `in use by process ${shop.pid}`,
  );
  for (const site of ['us', 'gb', 'de', 'au'])
    expect((await call('GET', `products?site=${site}`)).total).toBe(2000);

  const { items } = await call('GET', 'products?site=us&filters={"personalizationTypes":["initials"]}');
  const headers = {
    authorization: `Bearer ${(await call('POST', 'auth/session', { data: {} })).token}`,
    'idempotency-key': randomUUID(),
  };
  const { fields } = await call('GET', `products/${items[0].id}`);
  const personalization = Object.fromEntries(
    fields.filter(({ required }) => required).map(({ id, options }) => [id, options?.[0] ?? 'AB']),
  );
  const changes = [
    { id: randomUUID(), kind: 'add', variantId: items[0].variantId, quantity: 1, personalization },
  ];
  const { total } = await call('PUT', 'cart', { headers, data: { siteId: 'us', changes } });
  const { id } = await call('POST', 'orders', {
    headers,
    data: { siteId: 'us', address: addresses.us, shippingMethodId: 'standard', expectedTotal: total },
  });
  await api.post((await call('POST', `orders/${id}/pay`, { headers })).url, {
    form: { outcome: 'succeed' },
    maxRedirects: 0,
  });
  await shop.stop('SIGKILL');

  const again = demo();
  await again.serving();
  expect(await call('GET', `orders/${id}`, { headers })).toMatchObject({
    status: 'paid',
    total,
    lines: [{ personalization }],
  });
  expect(await again.stop()).toBe(0);
});
