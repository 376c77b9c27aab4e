import { expect, type Page } from '@playwright/test';
import { addProduct, addPromotion } from '../../server/test/support/fixtures';
import { expectAccessible, openApp, test } from './support/fixtures';
import { button, shown } from './support/locators';
import { hold } from './support/requests';

const cards = (scope: Pick<Page, 'getByTestId'>) =>
  scope.getByTestId('product-card').filter({ visible: true });
const grid = (page: Page) => page.getByTestId('product-grid').filter({ visible: true });
const list = async (t, params) =>
  (await t.anonymous.get(`/products?${new URLSearchParams({ site: 'us', ...params })}`)).body;

test('Acceptance check 1: after picking a site, Home shows six categories and a trending row, and the cart is empty', async ({
  page,
}) => {
  await page.goto('/');
  await expect(button(page, /^Deutschland, EUR · Deutsch/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^United States/).click();
  await expect(page.getByRole('group', { name: 'Categories' }).getByRole('button')).toHaveCount(6);
  await expect(cards(page.getByRole('group', { name: 'Trending for you' })).first()).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Cart' }).click();
  await expect(page.getByText('Your cart is empty')).toBeVisible();
});

test('a misspelt search is corrected, filters count as they are chosen, and clearing them keeps the words', async ({
  page,
  t,
}) => {
  await openApp(page, t);
  await button(page, 'Search gifts').click();
  await page.getByRole('textbox').fill('neckless');
  await expect(page.getByText('Top matches')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await expect(page.getByText('Showing results for “necklace”.')).toBeVisible();

  const { total } = await list(t, { q: 'neckless', filters: '{"recipients":["her","mom"]}' });
  await button(page, 'Filters').click();
  await page.getByRole('checkbox', { name: /^Her,/ }).click();
  await page.getByRole('checkbox', { name: /^Mom,/ }).click();
  await expectAccessible(page);
  await button(page, `Show ${total} gifts`).click();
  await expect(page).toHaveURL(/recipients=her%2Cmom/);
  await expect(shown(page, `${total} gifts`)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Remove filter: Her').click();
  await button(page, 'Price').click();
  await page.getByLabel('Highest price').fill('1,000');
  await expect(page.getByText('Enter an amount, such as 25')).toBeVisible();
  await page.getByLabel('Highest price').fill('0,50');
  await button(page, 'Show 0 gifts').click();
  await expect(page.getByText('No matches. Try fewer filters.')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(page).toHaveURL('/search?q=neckless');
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/');
});

test('past 60 cards there is one heart, no card has another’s picture, and Back keeps the place', async ({
  page,
  t,
}) => {
  const { items } = await list(t, { limit: '100' });
  await openApp(page, t, '/search', { shopper: await t.shopper() });
  await cards(page).first().getByRole('button').last().click();
  const hearts = page.getByRole('button', { name: /^Remove from wishlist/ });
  await expect(hearts).toHaveCount(1);

  const onScreen = () =>
    cards(page).evaluateAll((all) =>
      all
        .filter((card) => card.getBoundingClientRect().top > 100 && card.getBoundingClientRect().top < 600)
        .map((card) => ({
          label: card.querySelector('[aria-label]')!.ariaLabel!,
          picture: card.checkVisibility() ? card.querySelector('img')?.src : '',
        }))
        .sort((a, b) => a.label.localeCompare(b.label)),
    );
  await expect
    .poll(() => grid(page).evaluate((list) => ((list.scrollTop = 9500), list.scrollTop)), {
      intervals: [100],
    })
    .toBe(9500);
  let before = await onScreen();
  // A recycled card is covered for a moment, and the rows settle as they are measured.
  await expect(async () => {
    const earlier = before;
    before = await onScreen();
    expect(before).toEqual(earlier);
    expect(before.length > 1 && before.every(({ picture }) => picture)).toBe(true);
  }).toPass();
  for (const { label, picture } of before) {
    const position = items.findIndex((item) => picture.endsWith(item.imageUrl));
    expect(position).toBeGreaterThan(59);
    expect(label).toContain(items[position].title);
  }
  await expect(hearts).toHaveCount(0);

  await button(page, before[0].label).click();
  await expect(page).toHaveURL(/\/product\//);
  await page.goBack();
  await expect.poll(onScreen).toEqual(before);
  await grid(page).evaluate((list) => (list.scrollTop = 0));
  await expect(hearts.first()).toBeInViewport();
});

test('the row of ideas keeps its height when a view changes its reasons', async ({ page, t }) => {
  await openApp(page, t, '/search');
  await expect(cards(page).first()).toBeVisible();
  await grid(page).evaluate((list) => (list.scrollTop = 1500));
  const ideas = page.getByRole('group', { name: 'Ideas for you' });
  await expect(cards(ideas).first()).toBeVisible();
  const { height } = (await ideas.boundingBox())!;
  const recorded = page.waitForResponse('**/events');
  await cards(ideas).first().click();
  await recorded;
  await page.goBack();
  await expect(ideas).toContainText('Because you viewed');
  expect((await ideas.boundingBox())!.height).toBe(height);
});

test('rows of different heights keep still while the shopper scrolls back up', async ({ page, t }) => {
  // Only some cards then have a line that promises Christmas.
  t.setTime('2027-12-20T15:00:00Z');
  await openApp(page, t, '/search');
  await expect(cards(page).first()).toBeVisible();
  const { heights, slips } = await grid(page).evaluate(async (list) => {
    const all = () => [...list.querySelectorAll<HTMLElement>('[data-testid=product-card]')];
    const topOf = (card) => card.getBoundingClientRect().top;
    const heights = new Set<number>();
    const slips: number[] = [];
    for (const step of [...Array(300).fill(20), ...Array(150).fill(-20)]) {
      const card = all().find((card) => topOf(card) > 200 && topOf(card) < 600)!;
      const place = topOf(card) + list.scrollTop;
      list.scrollTop += step;
      await new Promise((painted) => requestAnimationFrame(() => setTimeout(painted)));
      if (step > 0) continue;
      heights.add(card.offsetHeight);
      slips.push(Math.abs(topOf(card) + list.scrollTop - place));
    }
    return { heights: heights.size, slips };
  });
  expect(heights).toBeGreaterThan(1);
  expect(Math.max(...slips)).toBeLessThanOrEqual(1);
});

test('a list that ends during its refresh goes on, and a retry shows that it is busy', async ({
  page,
  t,
}) => {
  const toTheEnd = () => grid(page).evaluate((list) => (list.scrollTop = list.scrollHeight));
  await openApp(page, t, '/search');
  await expect.poll(() => page.evaluate(() => localStorage['giftshop.cache'])).toContain('nextCursor');

  const refresh = hold(page, /\/products\?/);
  await page.route(/cursor=/, (route) => route.fulfill({ status: 503 }));
  await page.reload();
  await expect(cards(page).first()).toBeVisible();
  await toTheEnd();
  await expect(page.getByRole('progressbar').last()).toBeInViewport();
  await (await refresh).continue();
  await expect(button(page, 'Retry')).toBeVisible();

  await page.unroute(/cursor=/);
  const nextPage = hold(page, /cursor=/);
  await button(page, 'Retry').click();
  await expect(button(page, 'Retry')).toHaveAttribute('aria-busy', 'true');
  await (await nextPage).continue();
  await expect.poll(() => grid(page).evaluate((list) => list.scrollHeight)).toBeGreaterThan(8000);
});

test('a view changes Home’s suggestions, and Back from a link leads there', async ({ page, t }) => {
  const [gift] = (await list(t, { q: 'mug' })).items;
  const recorded = page.waitForResponse('**/events');
  await openApp(page, t, `/product/${gift.id}`);
  await recorded;
  await button(page, 'Back').click();
  await expect(shown(page, `Because you viewed ${gift.title}`)).toBeVisible();
  await expect(page.getByRole('group', { name: 'Recently viewed' })).toContainText(gift.title);
});

test('the gift finder lands on filtered results', async ({ page, t }) => {
  await openApp(page, t, '/gift-finder');
  await page.getByRole('checkbox', { name: /^Dad/ }).click();
  await button(page, 'Next').click();
  await button(page, 'Skip').click();
  await page.getByRole('checkbox', { name: 'Up to $50' }).click();
  await button(page, 'Next').click();
  await button(page, 'Pick a date').click();
  await page.getByRole('radio', { name: 'November 26' }).click();
  await expectAccessible(page);
  const { total } = await list(t, {
    filters: '{"recipients":["dad"],"maxPrice":5000,"arrivesBy":"2027-11-26"}',
  });
  await button(page, `Show ${total} gifts`).click();
  await expect(button(page, 'Remove filter: Arrives by Nov 26')).toBeVisible();
});

test('an open list shows a deal’s last day, and drops the deal as it ends', async ({ page, t }) => {
  const { id } = await addProduct(t.shop, {
    title: 'Zither Stand',
    trendScore: 0,
    variants: [{ price: 1295 }],
  });
  await addPromotion(t.shop, [id], { percentOff: 30, endsAt: new Date('2027-12-01T05:00:00Z') });
  await openApp(page, t, '/deals');
  await expect(page.getByRole('heading', { name: 'Up to 30% off' })).toBeVisible();
  await expect(shown(page, /^Ends \w+ \d+$/)).toBeVisible();
  await expectAccessible(page);

  t.setTime('2027-12-01T04:59:00Z');
  await page.clock.install();
  await page.goto('/search?q=zither');
  await expect(button(page, /^Zither Stand, \$9.07, was \$12.95, 30% off/).first()).toBeVisible();
  t.setTime('2027-12-01T05:00:00Z');
  await page.clock.fastForward(61_000);
  await expect(button(page, /^Zither Stand, \$12.95/).first()).toBeVisible();
});

test('the Christmas tab is right in every season', async ({ page, t }) => {
  const visit = async (day: string, heading: string) => {
    t.setTime(`${day}T15:00:00Z`);
    await openApp(page, t, '/christmas');
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await expect(cards(page).first()).toBeAttached();
  };
  await visit('2027-12-10', 'Under the tree by Dec 24');
  await expect(page.getByText('Last order dates')).toBeVisible();
  await expect(shown(page, 'Arrives by Christmas')).toBeAttached();
  await expectAccessible(page);
  for (const [day, heading] of [
    ['2027-12-23', 'Too late for this Christmas'],
    ['2027-12-26', 'Keepsakes for next year’s tree'],
    ['2028-01-10', 'Christmas, with time to spare'],
  ]) {
    await visit(day, heading);
    await expect(shown(page, /by Christmas|Last order dates/i)).toHaveCount(0);
  }
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('a page seen before opens offline after a restart, with its pictures and no promise', async ({
    page,
    context,
    t,
  }) => {
    const picture = cards(page).first().locator('img').first();
    const pictureWidth = () => picture.evaluate((image: HTMLImageElement) => image.naturalWidth);
    await openApp(page, t, '/search?collections=ornaments');
    await expect(shown(page, 'Arrives by Christmas')).toBeVisible();
    await expect.poll(pictureWidth).toBeGreaterThan(0);
    await page.evaluate(() => navigator.serviceWorker.ready);
    await page.waitForFunction(() => localStorage['giftshop.cache']?.includes('"list"'));

    await context.setOffline(true);
    await page.reload();
    await expect(shown(page, 'Offline')).toBeVisible();
    await expect.poll(pictureWidth).toBeGreaterThan(0);
    await expect(shown(page, 'Arrives by Christmas')).toHaveCount(0);

    await context.setOffline(false);
    await expect(shown(page, 'Arrives by Christmas')).toBeVisible();
    await expect(shown(page, 'Offline')).toHaveCount(0);
  });
});
