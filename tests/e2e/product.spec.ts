import { expect } from '@playwright/test';
import sharp from 'sharp';
import { addProduct, addPromotion } from '../../server/test/support/fixtures';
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

test('a date can be typed with slashes, and an impossible one is never shown as made', async ({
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

test('Acceptance check 10: when the browser refuses its file picker, Add photo shows the Settings prompt', async ({
  page,
  t,
}) => {
  // A browser has no photo permission to deny. This is how it refuses a picker; the phones' check is in mobile/test.
  await page.addInitScript(() => {
    HTMLInputElement.prototype.showPicker = () => {
      throw new DOMException('Not allowed', 'NotAllowedError');
    };
  });
  const { id } = await addProduct(t.shop, { fields: [{ type: 'photo' }] });
  await openApp(page, t, `/product/${id}`);
  await button(page, 'Add photo').click();
  await expect(page.getByText('Allow photo access in Settings to add a photo')).toBeVisible();
  await button(page, 'Open Settings').click();
  await expect(page.getByText(/In your browser’s or device’s settings/)).toBeVisible();
});

test('a photo is checked, retried, turned upright and cropped, with a verdict for that crop', async ({
  page,
  t,
}) => {
  const shopper = await t.shopper();
  const { id } = await addProduct(t.shop, { fields: [{ type: 'photo' }] });
  await openApp(page, t, `/product/${id}`, { shopper });
  async function choose(mimeType: string, buffer: Buffer) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Add photo').click();
    await (await chooser).setFiles({ name: 'photo', mimeType, buffer });
  }
  await button(page, 'Add photo').evaluate((target) => target.scrollIntoView({ block: 'end' }));
  await choose('image/gif', Buffer.from('GIF89a'));
  await expect(page.getByText('Choose a JPEG or PNG photo')).toBeInViewport({ ratio: 1 });

  await page.route('**/api/v1/media', (route) => route.fulfill({ status: 503 }), { times: 1 });
  const sideways = sharp({ create: { width: 1500, height: 900, channels: 3, background: 'teal' } });
  await choose('image/jpeg', await sideways.withMetadata({ orientation: 6 }).jpeg().toBuffer());
  await button(page, 'Retry').click();
  await expect(page.getByText('Good print quality')).toBeVisible();

  await button(page, 'Adjust').click();
  await button(page, 'Zoom in').click();
  await expect(page.getByText(/Low print quality at this crop/)).toBeVisible();
  const photo = page.getByTestId('stage').locator('image').first();
  const top = await photo.getAttribute('y');
  await expect(async () => {
    await page
      .getByTestId('stage')
      .dragTo(page.getByTestId('stage'), { targetPosition: { x: 179, y: 300 }, steps: 5 });
    expect(await photo.getAttribute('y')).not.toBe(top);
  }).toPass();
  await button(page, 'Rotate a quarter turn').click();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await button(page, 'Add to cart').click();
  await expect(page.getByText('Added to cart')).toBeVisible();

  const [key, crop] = (await linesOf(shopper))[0].personalization.photo.split('#');
  const [, y, zoom, rotation] = crop.split(',').map(Number);
  expect([y < 0.5, zoom, rotation]).toEqual([true, 1.25, 90]);
  expect((await shopper.get(`/media/${key}/size`)).body).toEqual({ width: 900, height: 1500 });
});

test('turning the phone keeps the focus, the quantity and a running upload', async ({ page, t }) => {
  const { id } = await addProduct(t.shop, { fields: [name, { type: 'photo' }] });
  await openApp(page, t, `/product/${id}`);
  await button(page, 'Increase quantity').click();
  const held = hold(page, '**/api/v1/media');
  const photo = sharp({ create: { width: 900, height: 900, channels: 3, background: 'teal' } }).jpeg();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Add photo').click()]);
  await chooser.setFiles({ name: 'photo', mimeType: 'image/jpeg', buffer: await photo.toBuffer() });
  const upload = await held;
  await textbox(page, 'Name').pressSequentially('Oli');

  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(async () => (await textbox(page, 'Name').boundingBox())?.x).toBeGreaterThan(300);
  await expect(textbox(page, 'Name')).toBeInViewport();
  await page.keyboard.type('via');
  await upload.continue();
  await expect(button(page, 'Adjust')).toBeEnabled();
  const sent = page.waitForRequest((request) => request.method() === 'PUT');
  await button(page, 'Add to cart').click();
  expect((await sent).postDataJSON().changes).toMatchObject([
    { quantity: 2, personalization: { name: 'Olivia' } },
  ]);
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

test('a family grows and shrinks, each member with a flower, under a preview that stays in view', async ({
  page,
  t,
}) => {
  const shopper = await t.shopper();
  const [{ artwork }] = await sampleCards(t, 'birthFlower', 'flower1');
  const fields = [1, 2, 3, 4].flatMap((n) => [
    { ...name, id: `name${n}`, label: `Name ${n}`, required: n <= 2 },
    { type: 'birthFlower', id: `flower${n}`, label: `Flower ${n}`, required: n <= 2 },
  ]);
  const { id } = await addProduct(t.shop, { variants: [{ artwork }], fields });
  await openApp(page, t, `/product/${id}`, { shopper });
  await button(page, 'Add a name').click();
  for (const [index, [member, flower]] of [
    ['Mia', 'Rose'],
    ['Leo', 'Holly'],
    ['Ava', 'Daisy'],
  ].entries()) {
    await textbox(page, `Name ${index + 1}`).fill(member);
    await page.getByRole('button', { name: `Flower ${index + 1}` }).click();
    await page.getByRole('radio', { name: flower }).click();
  }
  // An open keyboard leaves about this much of the window.
  await page.setViewportSize({ width: 390, height: 500 });
  await textbox(page, 'Name 3').focus();
  await expect(page.getByTestId('close-up')).toBeInViewport({ ratio: 0.95 });
  await expect(textbox(page, 'Name 3')).toBeInViewport({ ratio: 0.95 });
  await button(page, 'Remove number 2').click();
  await expectAccessible(page);
  await button(page, 'Add to cart').click();
  await expect(page.getByText('Added to cart')).toBeVisible();
  expect((await linesOf(shopper))[0].personalization).toEqual({
    name1: 'Mia',
    flower1: 'Rose',
    name2: 'Ava',
    flower2: 'Daisy',
  });
});

test('a member’s flower is named in full on any phone', async ({ page, t }) => {
  const fields = [1, 2, 3].flatMap((n) => [
    { ...name, id: `name${n}`, label: `Name ${n}`, required: n <= 2 },
    { type: 'birthFlower', id: `flower${n}`, label: `Flower ${n}`, required: n <= 2 },
  ]);
  const { id } = await addProduct(t.shop, { fields });
  await openApp(page, t, `/product/${id}`);
  await button(page, 'Add a name').click();
  const choice = page.getByRole('button', { name: 'Flower 1' });
  await choice.click();
  await page.getByRole('radio', { name: 'Chrysanthemum' }).click();
  const wholeOnOneLine = () =>
    choice
      .getByText('Chrysanthemum')
      .evaluate((text) => text.scrollWidth <= text.clientWidth && text.clientHeight < 30);
  for (const width of [320, 360, 390]) {
    await page.setViewportSize({ width, height: 844 });
    await expect.poll(wholeOnOneLine).toBe(true);
  }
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
