import { expect } from '@playwright/test';
import { addProduct, addPromotion } from '../../server/test/support/fixtures';
import { cards } from './support/catalog';
import { expectAccessible, openApp, test } from './support/fixtures';
import { button, textbox } from './support/locators';
import { drawn, linesOf, name, sampleCards } from './support/product-form';
import { hold } from './support/requests';

test('Acceptance check 2: four initials get "Up to 3 letters", and nothing is added', async ({ page, t }) => {
  const shopper = await t.shopper();
  const { id } = await addProduct(t.shop, { fields: [{ type: 'initials', label: 'Initials' }] });
  await openApp(page, t, `/product/${id}`, { shopper });
  await textbox(page, 'Initials').pressSequentially('ABCD');
  await button(page, 'Add to cart').click();
  await expect(page.getByText('Up to 3 letters')).toBeInViewport();
  await expect(textbox(page, 'Initials')).toHaveValue('ABCD');
  await expect(textbox(page, 'Initials')).toBeFocused();
  expect(await linesOf(shopper)).toEqual([]);

  // A product without a design still shows the text as it is typed.
  await textbox(page, 'Initials').fill('AB');
  await expect(drawn(page)).toHaveAccessibleName(/AB$/);
  await expect(drawn(page).locator('svg path[fill]')).toHaveCount(1);
});

test('a double tap on Add to cart adds one gift, says so and keeps the name', async ({ page, t }) => {
  const shopper = await t.shopper();
  const { id } = await addProduct(t.shop, { fields: [name] });
  await openApp(page, t, `/product/${id}`, { shopper });
  await textbox(page, 'Name').fill('Tom');
  // The second tap comes at the worst moment, as the next buttons appear.
  await button(page, 'Add to cart').evaluate(async (add: HTMLElement) => {
    const { x, y, width, height } = add.getBoundingClientRect();
    add.click();
    while (add.isConnected) await new Promise(requestAnimationFrame);
    document
      .elementFromPoint(x + width / 2, y + height / 2)!
      .closest('button')
      ?.click();
  });
  await expect(page.getByText('Added to cart')).toBeVisible();
  await expect(textbox(page, 'Name')).toHaveValue('Tom');
  expect(await linesOf(shopper)).toMatchObject([{ quantity: 1 }]);
});

test('a date is typed with slashes or pasted, is never made if impossible, and goes with its name', async ({
  page,
  t,
}) => {
  const [{ artwork }] = await sampleCards(t, 'date');
  const fields = [name, { type: 'date', label: 'Date' }];
  const { id } = await addProduct(t.shop, { variants: [{ artwork }], fields });
  await openApp(page, t, `/product/${id}`);
  await textbox(page, 'Name').fill('Ava');
  await textbox(page, 'Month').focus();
  await page.keyboard.type('2/29/2023');
  await expect(page.getByText('Enter a real date')).toBeVisible();
  await expect(drawn(page)).toHaveAccessibleName('Partly an example, Ava');
  await textbox(page, 'Year').fill('24');
  await textbox(page, 'Year').blur();
  await expect(page.getByText('Use four digits for the year')).toBeVisible();
  await textbox(page, 'Year').fill('2024');
  await expect(drawn(page)).toHaveAccessibleName(/^As it will be made, Ava, 0?2.29.2024$/);

  await textbox(page, 'Month').fill('12/24/2020');
  await expect(drawn(page)).toHaveAccessibleName(/Ava, 12.24.2020$/);
  await textbox(page, 'Month').fill('5 June 2027');
  await expect(page.getByText('Enter it like 12/24/2019')).toBeVisible();
  await expect(textbox(page, 'Month')).toHaveValue('');
  await textbox(page, 'Year').press('End');
  await page.keyboard.insertText('06/15/2021');
  await expect(drawn(page)).toHaveAccessibleName(/Ava, 06.15.2021$/);
  await textbox(page, 'Day').fill(' 2019-03-05 ');
  await expect(drawn(page)).toHaveAccessibleName(/Ava, 03.05.2019$/);
  await button(page, 'Add to cart').click();
  await button(page, 'Add another with a different name').click();
  await expect(textbox(page, 'Year')).toHaveValue('');
});

test('Acceptance check 3: another style changes the pictures and the price, and keeps the entries', async ({
  page,
  t,
}) => {
  const [first, ...others] = (await sampleCards(t, 'name')).map(({ artwork }) => artwork);
  const second = others.find(({ blank }) => blank !== first.blank);
  const variants = [
    { styleName: 'Red', artwork: first, price: 2000 },
    { styleName: 'Green', artwork: second, price: 2500 },
    { styleName: 'Gold', artwork: second, stock: 0 },
  ];
  const { id } = await addProduct(t.shop, { variants, fields: [name] });
  await addPromotion(t.shop, [id]);
  await openApp(page, t, `/product/${id}`);
  await expect(drawn(page)).toContainText('Example');
  await textbox(page, 'Name').fill('Zoë');
  await expect(drawn(page)).toHaveAccessibleName('As it will be made, Zoë');
  await expect(page.getByTestId('product-price')).toHaveText('$16.00$20.0020% off');
  const blank = drawn(page).locator('img').first();
  const before = await blank.getAttribute('src');

  await page.getByRole('radio', { name: 'Green' }).click();
  await expect(page.getByTestId('product-price')).toHaveText('$20.00$25.0020% off');
  await expect(page.getByText('You save $5.00 · Offer ends Wed, Nov 17')).toBeVisible();
  await expect(blank).not.toHaveAttribute('src', before!);
  await expect(textbox(page, 'Name')).toHaveValue('Zoë');
  await expectAccessible(page);

  await page.reload();
  await expect(textbox(page, 'Name')).toHaveValue('Zoë');
  await expect(page.getByRole('radio', { name: 'Green' })).toBeChecked();
  await page.getByRole('radio', { name: 'Gold' }).click();
  await expect(button(page, 'Sold out')).toBeDisabled();
});

test('the gallery and the suggestions stay within reach while a field has the focus', async ({ page, t }) => {
  const [{ id }] = await sampleCards(t, 'font', 'name');
  await openApp(page, t, `/product/${id}`);
  await textbox(page, 'Name').fill('Ava');
  await expect(drawn(page)).not.toBeInViewport();
  await expect(drawn(page)).toHaveAccessibleName(/Ava$/);
  await expect(cards(page).first()).toBeAttached();
  await expect(textbox(page, 'Name')).toBeFocused();
});

test('pictures that fail leave no broken icon, and load when the connection returns', async ({
  page,
  context,
  t,
}) => {
  const [{ id }] = await sampleCards(t, 'name');
  const layers = /\/(blank|lighting)\b/;
  await page.route(layers, (route) => route.abort());
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 1280, height: 800 });
  await openApp(page, t, `/product/${id}`);
  // Only the card's picture is left, and it stands in for the whole preview.
  const preview = page.getByTestId('live-preview');
  await expect(preview.locator('img')).toHaveCount(1);
  expect(await preview.locator('img').boundingBox()).toEqual(await preview.boundingBox());
  await expect(preview).toHaveCSS('background-color', 'rgb(244, 244, 245)');

  await context.setOffline(true);
  await expect(page.getByText('Connect to see when it arrives')).toBeVisible();
  await page.unroute(layers);
  await context.setOffline(false);
  await expect(drawn(page).locator('img')).toHaveCount(2);
});

test('Christmas is promised by the method that makes it, and never from the offline cache', async ({
  page,
  context,
  t,
}) => {
  const { id } = await addProduct(t.shop);
  await openApp(page, t, `/product/${id}`);
  for (const [day, promise] of [
    ['10', /^Order by Dec \d+ for Christmas$/],
    ['16', /for Christmas, with Express only$/],
    ['22', 'This won’t arrive in time for Christmas'],
  ] as const) {
    t.setTime(`2027-12-${day}T15:00:00Z`);
    await page.reload();
    await expect(page.getByText(promise)).toBeVisible();
  }
  await context.setOffline(true);
  await expect(page.getByText('Connect to see when it arrives')).toBeVisible();
  await expect(page.getByText(/Dec \d/)).toHaveCount(0);
});

test('an answer that was on its way when the connection went brings no promise back', async ({
  page,
  context,
  t,
}) => {
  const { id } = await addProduct(t.shop);
  const held = hold(page, /suggestions.*productId/);
  await openApp(page, t, `/product/${id}`);
  const late = await held;
  const response = await late.fetch();
  await context.setOffline(true);
  await expect(page.getByText('Connect to see when it arrives')).toBeVisible();
  await late.fulfill({ response });
  await expect(page.getByTestId('product-card').first()).toBeAttached();
  expect(await page.getByText('Connect to see when it arrives').count()).toBe(1);
});
