import { expect } from '@playwright/test';
import { addProduct, addPromotion } from '../../server/test/support/fixtures';
import { cards, grid, list } from './support/catalog';
import { expectAccessible, openApp, test } from './support/fixtures';
import { button, shown } from './support/locators';
import { hold } from './support/requests';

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
