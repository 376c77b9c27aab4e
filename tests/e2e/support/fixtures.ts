import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { seedSampleShop } from '../../../server/src/sample/seed';
import { openTestShop } from '../../../server/test/support/open-test-shop';

const usualTime = '2027-11-10T15:00:00Z';

/** The real server, in this process, so that a test can add products and move the clock. */
async function serveShop() {
  const opened = await openTestShop({ now: usualTime, ticking: true });
  await seedSampleShop(opened.shop, 600);
  const url = await opened.app.listen({ port: 0, host: '127.0.0.1' });
  await opened.runner.startWorking();
  return { ...opened, url };
}

type Served = Awaited<ReturnType<typeof serveShop>>;

export const test = base.extend<{ t: Served }, { served: Served }>({
  served: [
    async ({ browserName: _browserName }, use) => {
      const served = await serveShop();
      await use(served);
      served.app.server.closeAllConnections();
      await served.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  // Tests of a worker share one shop: each brings its own shoppers, and the clock goes back afterwards.
  t: async ({ served }, use) => {
    await use(served);
    served.setTime(usualTime);
  },
  baseURL: ({ served }, use) => use(served.url),
  page: async ({ page }, use) => {
    const crashes: string[] = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    await use(page);
    expect(crashes).toEqual([]);
  },
});

async function storeOnce(page: Page, key: string, state: object) {
  await page.addInitScript(
    ([name, value]) => void (localStorage.getItem(name) ?? localStorage.setItem(name, value)),
    [key, JSON.stringify({ state, version: 0 })],
  );
}

/** Opens the app as someone who has picked a site before; signed in if `shopper` (from `t.shopper()`) is given. */
export async function openApp(page: Page, t: Served, path = '/', { siteId = 'us', shopper }: any = {}) {
  const site = (await t.anonymous.get('/sites')).body.find(({ id }) => id === siteId);
  await storeOnce(page, 'giftshop.site', { site });
  if (shopper) await storeOnce(page, 'giftshop.session', { token: shopper.token, userId: shopper.userId });
  await page.goto(t.url + path);
}

/**
 * A dialog stands still and unseen before it zooms in, so Playwright would press a button that then moves away.
 * It does wait for one that takes no clicks yet.
 */
function holdClicksWhileZooming() {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync('[class*=ant-zoom-] * { pointer-events: none !important }');
  document.adoptedStyleSheets.push(sheet);
}

export async function openConsole(page: Page, t: Served, path = '/', siteId = 'us') {
  const { token, username } = await t.staff();
  await page.setViewportSize({ width: 1360, height: 900 });
  await storeOnce(page, 'giftshop-console', { session: { token, username }, siteId });
  await page.addInitScript(holdClicksWhileZooming);
  await page.goto(`${t.url}/admin${path}`);
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(
    serious.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join('\n')}`),
  ).toEqual([]);
}
