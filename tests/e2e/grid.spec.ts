import { expect, type Page } from '@playwright/test';
import { addProduct } from '../../server/test/support/fixtures';
import { cards, grid, list, scrollGridTo } from './support/catalog';
import { openApp, test } from './support/fixtures';
import { button } from './support/locators';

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
  await scrollGridTo(page, 9500);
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

/** Scrolls far down, and gives the card at the top of the screen once the rows have settled. */
async function scrollToACard(page: Page) {
  await scrollGridTo(page, 9000);
  await page.waitForTimeout(500);
  await expect(page.getByTestId('row-cover')).toHaveCount(0);
  const source = await grid(page).evaluate((list) => {
    const { top } = list.getBoundingClientRect();
    const rows = [...list.querySelectorAll('[data-testid=card-row]')];
    const row = rows.find(
      (one) => one.getBoundingClientRect().top <= top && one.getBoundingClientRect().bottom > top,
    )!;
    list.scrollTop += row.getBoundingClientRect().top - top + 50;
    return row.querySelector('img')!.getAttribute('src');
  });
  await page.waitForTimeout(500);
  return grid(page).locator(`img[src="${source}"]`);
}

test('the gift in sight stays there when the connection goes and when the phone is turned', async ({
  page,
  context,
  t,
}) => {
  t.setTime('2027-12-06T15:00:00Z');
  await openApp(page, t, '/search');
  const picture = await scrollToACard(page);
  const place = async () => (await picture.boundingBox())!.y - (await grid(page).boundingBox())!.y;
  const before = await place();

  // Cards then lose their line about Christmas.
  await context.setOffline(true);
  await expect(grid(page).getByText('Arrives by Christmas')).toHaveCount(0);
  await page.waitForTimeout(500);
  await expect.poll(place).toBe(before);
  await context.setOffline(false);

  for (const size of [
    { width: 844, height: 390 },
    { width: 390, height: 844 },
  ]) {
    await page.setViewportSize(size);
    await page.waitForTimeout(500);
    await expect(picture).toBeInViewport();
  }
});

test('a short list ends before its row of ideas', async ({ page, t }) => {
  for (let count = 0; count < 13; count++) await addProduct(t.shop, { title: 'Pangolin Keepsake' });
  await page.setViewportSize({ width: 390, height: 3000 });
  await openApp(page, t, '/search?q=pangolin');
  const results = page.getByTestId('card-row').getByTestId('product-card');
  await expect(results).toHaveCount(13);
  const ideas = (await page.getByRole('group', { name: 'Ideas for you' }).boundingBox())!;
  const tops = await results.evaluateAll((all) => all.map((card) => card.getBoundingClientRect().top));
  expect(Math.max(...tops)).toBeLessThan(ideas.y);
});

test('a swipe that starts on a card scrolls the grid and opens nothing', async ({ page, context, t }) => {
  await openApp(page, t, '/search');
  await expect(cards(page).first()).toBeVisible();
  const devTools = await context.newCDPSession(page);
  const touch = (type, ...ys: number[]) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints: ys.map((y) => ({ x: 100, y })) });
  await touch('touchStart', 700);
  for (let y = 650; y >= 250; y -= 50) await touch('touchMove', y);
  await touch('touchEnd');
  await expect.poll(() => grid(page).evaluate((list) => list.scrollTop)).toBeGreaterThan(300);
  await expect(page).toHaveURL(/\/search/);
});
