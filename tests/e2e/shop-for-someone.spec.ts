import { expect } from '@playwright/test';
import { addProduct } from '../../server/test/support/fixtures';
import { scrollGridTo } from './support/catalog';
import { openApp, test } from './support/fixtures';
import { button, textbox } from './support/locators';
import { drawn, linesOf, name, sampleCards } from './support/product-form';
import { hold } from './support/requests';

test('a saved name shows on the cards and fills the form, and no request carries it before the cart', async ({
  page,
  t,
}) => {
  const shopper = await t.shopper();
  const [{ artwork }] = await sampleCards(t, 'name');
  await addProduct(t.shop, { title: 'Numbat Keepsake', variants: [{ artwork }], fields: [name] });
  const sent: string[] = [];
  page.on('request', (request) => sent.push(request.url() + request.postData()));
  await openApp(page, t, '/search?q=numbat', { shopper });
  async function shopFor(opener: string, person: string) {
    await button(page, opener).click();
    await textbox(page, 'Their name').fill(person);
    await button(page, 'Show it on the gifts').click();
  }
  const held = hold(page, '**/pictures/base/**');
  await shopFor('Shop for someone', 'Wren');
  const card = page.getByTestId('product-grid').getByTestId('product-card').first();
  const picture = await held;
  await page.waitForTimeout(1000);
  await expect(card.locator('img + svg path')).toHaveCount(0);
  await picture.continue();
  await expect(card.getByTestId('named-picture').locator('path[fill]').first()).toBeVisible();
  await shopFor('Add or remove people', '李明');
  await expect(card.getByTestId('named-picture')).toHaveCount(0);

  await page.getByRole('checkbox', { name: 'Shop for Wren' }).click();
  await card.click();
  await expect(textbox(page, 'Name')).toHaveValue('Wren');
  await expect(drawn(page)).toBeVisible();
  expect(sent.filter((request) => request.includes('Wren'))).toEqual([]);

  await button(page, 'Add to cart').click();
  await button(page, 'Add another with a different name').click();
  await page.keyboard.type('Leo');
  await button(page, 'Add to cart').click();
  await expect
    .poll(async () => (await linesOf(shopper)).map((line) => line.personalization.name).sort())
    .toEqual(['Leo', 'Wren']);
});

test('a recycled card shows no name until its own picture has come', async ({ page, t }) => {
  await openApp(page, t, '/search?personalizationTypes=name');
  await button(page, 'Shop for someone').click();
  await textbox(page, 'Their name').fill('Wren');
  await button(page, 'Show it on the gifts').click();
  const grid = page.getByTestId('product-grid');
  await expect(grid.getByTestId('named-picture').locator('path[fill]').first()).toBeVisible();

  let letThrough!: () => void;
  const open = new Promise<void>((resolve) => (letThrough = resolve));
  await page.route('**/pictures/base/**', (route) => open.then(() => route.continue()));
  await scrollGridTo(page, 6000);
  const states = () =>
    grid.getByTestId('named-picture').evaluateAll((all) => [
      ...new Set(
        all
          .filter((drawing) => Math.abs(drawing.getBoundingClientRect().top - 400) < 400)
          .map((drawing) => {
            const picture = drawing.previousElementSibling as HTMLImageElement;
            return `${picture.naturalWidth ? 'picture' : 'grey'}, ${drawing.hasChildNodes() ? 'name' : 'bare'}`;
          }),
      ),
    ]);
  await expect.poll(states).toEqual(['grey, bare']);
  letThrough();
  await expect.poll(states).toEqual(['picture, name']);
});

test('the newest person’s chip is in sight, a long name gets a hint, and a failed picture leaves the usual one', async ({
  page,
  t,
}) => {
  await page.route('**/pictures/base/**', (route) => route.abort());
  await openApp(page, t, '/search?personalizationTypes=name');
  for (const person of ['Alexandria-Josephine', 'Christopher', 'Wren']) {
    await button(page, /^(Shop for someone|Add or remove people)$/).click();
    await textbox(page, 'Their name').fill(person);
    await expect(page.getByText('fits on few gifts')).toHaveCount(person.length > 14 ? 1 : 0);
    await button(page, 'Show it on the gifts').click();
  }
  await expect(page.getByRole('checkbox', { name: 'Shop for Wren' })).toBeInViewport({ ratio: 0.95 });
  const card = page.getByTestId('product-card').first();
  await expect(card.locator('img')).toHaveJSProperty('naturalWidth', 400);
  await expect(card.locator('img + svg path')).toHaveCount(0);
});

test('a gift keeps a draft for each person', async ({ page, t }) => {
  const { id } = await addProduct(t.shop, { fields: [name] });
  async function reopenFor(chosenId: string | null) {
    const state = { people: [{ id: 'wren', name: 'Wren', birthMonth: null }], chosenId };
    await page.evaluate(
      (text) => localStorage.setItem('giftshop.people', text),
      JSON.stringify({ state, version: 0 }),
    );
    await page.reload();
  }
  await openApp(page, t, `/product/${id}`);
  await reopenFor('wren');
  await expect(textbox(page, 'Name')).toHaveValue('Wren');
  await textbox(page, 'Name').fill('Wrenny');
  await expect(page.getByText('6/14')).toBeVisible();
  await reopenFor(null);
  await expect(textbox(page, 'Name')).toHaveValue('');
  await textbox(page, 'Name').fill('Tom');
  await expect(page.getByText('3/14')).toBeVisible();
  await reopenFor('wren');
  await expect(textbox(page, 'Name')).toHaveValue('Wrenny');
  await button(page, 'Add to cart').click();
  await expect(page.getByText('Added to cart')).toBeVisible();
  await reopenFor('wren');
  await expect(textbox(page, 'Name')).toHaveValue('Wren');
  await reopenFor(null);
  await expect(textbox(page, 'Name')).toHaveValue('Tom');
});
