import { dayMs } from '@giftshop/contract/calendar/dates';
import { expect, type Page } from '@playwright/test';
import { smtpSignIn } from '../../server/src/adapters/smtp-sign-in';
import { standInSignIn } from '../../server/src/adapters/stand-in-sign-in';
import { addProduct } from '../../server/test/support/fixtures';
import { startMailServer } from '../../server/test/support/mail-server';
import { makeOrder } from '../../server/test/support/orders';
import { quartersPhoto } from '../../server/test/support/personalization';
import { expectAccessible, openApp, openConsole, test } from './support/fixtures';
import { button, tab } from './support/locators';

const gifts = (page: Page) => page.getByTestId('wishlist-gift').filter({ visible: true });

/** The shop stops answering, while the app's own files can still be loaded, as they can on a phone. */
const cutOffShop = (page: Page) => page.route('**/api/v1/**', (route) => route.abort());
const cacheHolds = (page: Page, text: string) =>
  page.waitForFunction((wanted) => localStorage.getItem('giftshop.cache')?.includes(wanted), text);

async function shopperWithWishlist(t, count: number) {
  const shopper = await t.shopper();
  const { items } = (await t.anonymous.get(`/products?site=us&limit=${count}`)).body;
  for (const { id } of items) await shopper.put(`/wishlist/${id}`);
  return { shopper, items };
}

async function orderDeliveredDaysAgo(t, days: number) {
  const today = t.shop.clock.now().getTime();
  const variants = [{ styleName: 'Red' }, { styleName: 'Green' }];
  const product = await addProduct(t.shop, { variants, fields: [{ type: 'name', label: 'Name' }] });
  t.setTime(new Date(today - days * dayMs));
  const made = await makeOrder(t, { status: 'delivered', product, personalization: { name: 'Ava' } });
  t.setTime(new Date(today));
  return made;
}

test('Acceptance check 8: 100 days after delivery the return button is hidden', async ({ page, t }) => {
  const { shopper, order } = await orderDeliveredDaysAgo(t, 100);
  t.advance(-dayMs);
  await openApp(page, t, `/orders/${order.id}`, { shopper });
  await expect(button(page, 'Return or exchange')).toBeVisible();

  t.advance(dayMs);
  await page.reload({ waitUntil: 'networkidle' });
  await expect(page.getByText('Knit Stocking')).toBeVisible();
  await expect(button(page, 'Return or exchange')).toBeHidden();
});

test('Acceptance check 9: an exchange is requested 10 days after delivery, and staff decide it', async ({
  page,
  context,
  t,
}) => {
  const { shopper, order, product } = await orderDeliveredDaysAgo(t, 10);
  await openApp(page, t, `/orders/${order.id}`, { shopper });
  await button(page, 'Return or exchange').click();
  await page.getByRole('radio', { name: 'Exchange' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Green suits the room.');
  await button(page, 'Send request').click();
  await expect(page.getByText('Choose a style').first()).toBeVisible();
  await page.getByRole('radio', { name: 'Green' }).click();
  await page.getByRole('radio', { name: 'Changed my mind' }).click();
  await expectAccessible(page);

  await context.setOffline(true);
  await expect(page.getByText('Connect to continue')).toBeVisible();
  await expect(button(page, 'Send request')).toBeDisabled();
  await context.setOffline(false);
  await button(page, 'Send request').click();
  await expect(page.getByText('Requested', { exact: true })).toBeVisible();
  await expect(button(page, 'Return or exchange')).toBeHidden();
  const [request] = (await shopper.get('/returns')).body.items;
  expect(request).toMatchObject({
    status: 'requested',
    kind: 'exchange',
    exchangeVariantId: product.variants[1].id,
    note: 'Green suits the room.',
  });

  const staffPage = await context.newPage();
  await openConsole(staffPage, t, '/returns');
  await staffPage.getByRole('link', { name: order.number }).click();
  await button(staffPage, 'Approve').click();
  await staffPage.getByLabel('Message to the shopper').fill('Use the label in the box.');
  await button(staffPage, 'Confirm').click();
  await expect(button(staffPage, 'Mark as received')).toBeVisible();
  await button(staffPage, order.number).click();
  await expect(staffPage.getByText(order.trackingNo).first()).toBeVisible();
  await page.reload();
  await expect(page.getByText('Use the label in the box.')).toBeVisible();
});

test('Acceptance check 11: in airplane mode the wishlist shows its 3 items and the banner', async ({
  page,
  context,
  t,
}) => {
  const { shopper, items } = await shopperWithWishlist(t, 3);
  await openApp(page, t, '/wishlist', { shopper });
  await expect(gifts(page)).toHaveCount(3);
  await cacheHolds(page, 'needsPersonalization');
  await tab(page, 'Home').click();
  await context.setOffline(true);
  await tab(page, 'Wishlist').click();
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
  await expect(gifts(page)).toHaveCount(3);

  await cutOffShop(page);
  await context.setOffline(false);
  await page.reload();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await button(page, `Remove: ${items[0].title}`).first().click();
  await expect(page.getByText('Connect to continue')).toBeVisible();
  await expect(gifts(page)).toHaveCount(3);
});

test('Acceptance check 12: a shared link opens a read-only list of 2 items on another device', async ({
  page,
  context,
  browser,
  t,
}) => {
  const { shopper, items } = await shopperWithWishlist(t, 2);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, t, '/wishlist', { shopper });
  await button(page, 'Share').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  await expectAccessible(page);

  const friend = await browser.newPage();
  await friend.goto(link);
  await expect(gifts(friend)).toHaveCount(2);
  await expect(friend.getByRole('button')).toHaveCount(2);
  await expect(friend.getByRole('button')).toContainText([items[1].title, items[0].title]);
  await expect(friend.locator('body')).not.toContainText('@');
  await friend.getByRole('button').first().click();
  await expect(button(friend, 'Add to cart')).toBeVisible();

  await button(page, 'Stop sharing').click();
  await button(page, 'Stop sharing').last().click();
  await expect(page.getByText('Anyone with the link')).toBeHidden();
  await friend.goto(link);
  await expect(friend.getByText('This list is no longer shared')).toBeVisible();
  await friend.close();
});

test('a guest’s heart is applied after signing in by emailed code, and the gift moves to the cart', async ({
  page,
  t,
}) => {
  const product = await addProduct(t.shop, { title: 'Plain Bauble' });
  const mail = await startMailServer();
  t.shop.signIn = smtpSignIn(mail.settings);
  try {
    await openApp(page, t, `/product/${product.id}`);
    await button(page, 'Save to wishlist').click();
    const email = page.getByRole('textbox', { name: 'Email' });
    await email.fill('mia@example');
    await button(page, 'Send code').click();
    await expect(page.getByText('Enter an address like')).toBeVisible();
    await email.fill('Mia@example.com ');
    await button(page, 'Send code').click();
    const code = page.getByRole('textbox', { name: 'Code' });
    await code.fill('0000 0000');
    await code.press('Enter');
    await expect(page.getByText('That code isn’t right')).toBeVisible();
    await code.fill(mail.inbox[0].code);
    await button(page, 'Sign in').click();
    await expect(button(page, 'Remove from wishlist')).toBeVisible();
  } finally {
    t.shop.signIn = standInSignIn;
    await mail.close();
  }

  await button(page, 'Back').click();
  await tab(page, 'Wishlist').click();
  await button(page, 'Move to cart: Plain Bauble').click();
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  await expect(tab(page, 'Cart, 1')).toBeVisible();
});

test('A signs out offline; B signs in and restarts offline, and sees nothing of A’s', async ({ page, t }) => {
  const [a, product] = [
    await t.shopper('anna'),
    await addProduct(t.shop, { title: 'Secret Present', trendScore: 0 }),
  ];
  const { order } = await makeOrder(t, { shopper: a, product });
  await a.put(`/wishlist/${product.id}`);
  await openApp(page, t, '/wishlist', { shopper: a });
  await expect(gifts(page)).toHaveCount(1);
  await tab(page, 'Profile').click();
  await expect(page.getByText(order.number)).toBeVisible();
  await cacheHolds(page, order.id);

  await cutOffShop(page);
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect((await a.get('/me')).status).toBe(200);
  await page.unrouteAll();
  await expect.poll(async () => (await a.get('/me')).status, { timeout: 15_000 }).toBe(401);

  await button(page, 'Sign in').click();
  await expect(page.getByText('Welcome')).toBeVisible();
  await button(page, 'Sign in').click();
  await cacheHolds(page, 'shopper@example.com');
  await cutOffShop(page);
  await page.addInitScript(() => {
    const seen = (window['seen'] = [] as string[]);
    new MutationObserver(() => seen.push(document.body?.textContent ?? '')).observe(document, {
      childList: true,
      subtree: true,
    });
  });
  await page.reload();
  await expect(page.getByText('shopper@example.com')).toBeVisible();
  await tab(page, 'Wishlist').click();
  await expect(page.getByRole('heading', { name: 'Wishlist' })).toBeVisible();
  const everything = await page.evaluate(() => window['seen'].join() + JSON.stringify(localStorage));
  for (const trace of ['anna@', 'Secret Present', order.id, a.token]) expect(everything).not.toContain(trace);
});

test('signing in or out in one tab does so in the others', async ({ page, context, t }) => {
  const product = await addProduct(t.shop, { title: 'Plain Garland' });
  await openApp(page, t, `/product/${product.id}`);
  await expect(button(page, 'Add to cart')).toBeVisible();
  const other = await context.newPage();
  await other.goto('/sign-in');
  await button(other, 'Sign in').click();
  await tab(other, 'Profile').click();
  await expect(other.getByText('shopper@example.com')).toBeVisible();

  await button(page, 'Add to cart').click();
  await button(page, 'View cart').click();
  const account = await t.shopper('shopper');
  expect((await account.get('/cart?site=us')).body.lines).toContainEqual(
    expect.objectContaining({ title: 'Plain Garland' }),
  );
  await button(other, 'Sign out').click();
  await expect(page.getByText('Your cart is empty')).toBeVisible();
  await account.delete('/account');
});

test('a custom design request survives a 401, and staff answer it', async ({ page, context, t }) => {
  const shopper = await t.shopper('shopper');
  const product = await addProduct(t.shop, { fields: [{ type: 'initials', label: 'Initials' }] });
  await openApp(page, t, `/product/${product.id}`, { shopper });
  await page.getByRole('textbox', { name: 'Initials' }).fill('ABCD');
  await button(page, /^Ask for a custom design/).click();
  const message = page.getByRole('textbox', { name: 'Message' });
  await message.fill('Can you fit <b>four</b> letters?');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photo').click();
  await (
    await chooser
  ).setFiles({ name: 'idea.jpg', mimeType: 'image/jpeg', buffer: await quartersPhoto().jpeg().toBuffer() });
  await expect(button(page, 'Remove photo')).toBeVisible();

  // The sign-in ends as the message leaves: any earlier, and another request would meet the 401 first.
  await page.route(
    '**/support/threads',
    (route) => shopper.delete('/auth/session').then(() => route.continue()),
    { times: 1 },
  );
  await button(page, 'Send').click();
  await expect(page.getByText('Your sign-in has ended')).toBeVisible();
  await button(page, 'Sign in').click();
  await expect(message).toHaveValue('Can you fit <b>four</b> letters?');
  await button(page, 'Send').click();
  await expect(page.getByText('We have your message')).toBeVisible();
  await expectAccessible(page);

  const staffPage = await context.newPage();
  await openConsole(staffPage, t, '/support');
  await staffPage.getByRole('link', { name: 'Custom design' }).click();
  const drawer = staffPage.getByRole('dialog');
  await expect(drawer).toContainText('ABCD');
  await expect(drawer).toContainText('<b>four</b>');
  await expect(drawer.getByAltText('The shopper’s photo')).toBeVisible();
  await drawer.getByLabel('Reply').fill('Yes, in a smaller font.');
  await button(staffPage, 'Send reply').click();
  await expect(drawer).toContainText('Answered');
  await page.reload();
  await expect(page.getByText('Yes, in a smaller font.')).toBeVisible();
});

test('a guest’s no to suggestions passes to the account, and deleting it says what is kept', async ({
  page,
  t,
}) => {
  await (await t.shopper('shopper')).delete('/account');
  await openApp(page, t, '/profile');
  const suggestions = page.getByRole('switch', { name: 'Personalized suggestions' });
  await suggestions.click();
  await button(page, 'Sign in').click();
  await expect(page.getByText('Welcome')).toBeVisible();
  await button(page, 'Sign in').click();
  await expect(page.getByText('shopper@example.com')).toBeVisible();
  await expect(suggestions).not.toBeChecked();
  await expectAccessible(page);
  const elsewhere = await t.shopper('shopper');
  await expect
    .poll(async () => (await elsewhere.get('/me')).body)
    .toMatchObject({ personalizeSuggestions: false, siteId: 'us' });

  await button(page, 'Delete account').click();
  await expect(page.getByText('until it’s delivered')).toBeVisible();
  await button(page, 'Delete for good').click();
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  expect((await elsewhere.get('/me')).status).toBe(401);
});
