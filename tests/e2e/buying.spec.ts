import { expect, type Page } from '@playwright/test';
import { addProduct, addPromotion } from '../../server/test/support/fixtures';
import { addToCart, makeOrder } from '../../server/test/support/orders';
import { expectAccessible, openApp, test } from './support/fixtures';
import { button, shown, textbox } from './support/locators';

const amount = (page: Page, name: string) => page.getByRole('group', { name });
const cartOf = async (client) => (await client.get('/cart?site=us')).body;
const statusesOf = async (shopper) => (await shopper.get('/orders')).body.items.map(({ status }) => status);

const stocking = (t, product = {}) =>
  addProduct(t.shop, { fields: [{ type: 'name', label: 'Name' }], ...product });

async function shopperWithCart(t, ...products) {
  const shopper = await t.shopper();
  for (const { variantId } of products)
    await addToCart(shopper, variantId, { personalization: { name: 'Ava' } });
  return shopper;
}

async function addFromProduct(page: Page, name: string) {
  await textbox(page, 'Name').fill(name);
  await button(page, 'Add to cart').click();
  await button(page, 'View cart').click();
}

async function fillAddress(page: Page) {
  const address = {
    'Full name': 'Ava Stone',
    'Street address': '12 Holly Lane',
    City: 'Albany',
    State: 'NY',
    'ZIP code': '12207',
  };
  for (const [label, value] of Object.entries(address)) await textbox(page, label).fill(value);
}

async function openPaymentPage(page: Page): Promise<Page> {
  const [popup] = await Promise.all([page.waitForEvent('popup'), button(page, /^Pay /).click()]);
  await expect(popup.getByText('Test payment')).toBeVisible();
  return popup;
}

test('Acceptance check 4: two of a 5,000 item at 20% off make a subtotal of 10,000 and a discount of 2,000', async ({
  page,
  t,
}) => {
  const product = await stocking(t);
  await addPromotion(t.shop, [product.id]);
  await openApp(page, t, `/product/${product.id}`);
  await button(page, 'Increase quantity').click();
  await addFromProduct(page, 'Ava');
  for (const name of ['Subtotal $100.00', 'Discount −$20.00', 'Total $80.00'])
    await expect(amount(page, name)).toBeVisible();
  await expectAccessible(page);
});

test("Acceptance check 5: a guest's lines are kept under the account, and Checkout opens", async ({
  page,
  t,
}) => {
  const account = await t.anonymous.post('/auth/session', {});
  const headers = { authorization: `Bearer ${account.body.token}` };
  const product = await stocking(t);
  await openApp(page, t, `/product/${product.id}`);
  await addFromProduct(page, 'Zoë');
  await button(page, 'Checkout').click();
  await button(page, 'Sign in').click();

  await expect(button(page, /^Pay /)).toBeEnabled();
  await expect(shown(page, 'Name: Zoë')).toBeVisible();
  const { lines } = (await t.anonymous.get('/cart?site=us', undefined, headers)).body;
  expect(lines).toContainEqual(
    expect.objectContaining({ variantId: product.variantId, personalization: { name: 'Zoë' }, quantity: 1 }),
  );
  await expectAccessible(page);
  await t.anonymous.put('/cart', { siteId: 'us', changes: [{ id: product.id, kind: 'clear' }] }, headers);
});

test('Acceptance check 6: a refused payment fails the order and keeps the cart; the retry is a new order', async ({
  page,
  t,
}) => {
  const shopper = await shopperWithCart(t, await stocking(t));
  const before = await cartOf(shopper);
  await openApp(page, t, '/checkout', { shopper });
  await fillAddress(page);
  await button(await openPaymentPage(page), 'Decline the payment').click();
  await expect(shown(page, 'Payment failed, try again')).toBeVisible();
  expect([await statusesOf(shopper), await cartOf(shopper)]).toEqual([['paymentFailed'], before]);

  await button(page, 'Try again').click();
  await expect(textbox(page, 'Street address')).toHaveValue('12 Holly Lane');
  const popup = await openPaymentPage(page);
  await Promise.all([popup.waitForEvent('close'), button(popup, 'Pay').click()]);
  await expect(shown(page, 'Your order is confirmed')).toBeVisible();
  expect([await statusesOf(shopper), (await cartOf(shopper)).lines]).toEqual([['paid', 'paymentFailed'], []]);
});

test('a payment window that closes before the callback leads to confirming, then confirmed, and one order', async ({
  page,
  t,
}) => {
  const shopper = await shopperWithCart(t, await stocking(t));
  await openApp(page, t, '/checkout', { shopper });
  await fillAddress(page);
  const first = await openPaymentPage(page);
  const url = first.url();
  await first.close();
  await expect(shown(page, 'Confirming your payment')).toBeVisible();

  await page.goto('/checkout');
  const second = await openPaymentPage(page);
  expect(second.url()).toBe(url);
  await second.close();
  t.advance(10_000);
  await page.request.post(url, { form: { outcome: 'succeed' } });
  await expect(shown(page, 'Your order is confirmed')).toBeVisible();
  expect(await statusesOf(shopper)).toEqual(['paid']);
});

test('a price or a date that moves during checkout is seen before paying', async ({ page, t }) => {
  const product = await stocking(t);
  const { shopper } = await makeOrder(t, { product, personalization: { name: 'Leo' } });
  await addToCart(shopper, product.variantId, { personalization: { name: 'Ava' } });
  await openApp(page, t, '/checkout', { shopper });
  await expect(button(page, 'Pay $55.95')).toBeEnabled();

  await addPromotion(t.shop, [product.id]);
  await button(page, 'Pay $55.95').click();
  await expect(shown(page, 'went down from $50.00 to $40.00')).toBeVisible();
  await button(page, 'Accept the new price').click();
  await expect(button(page, 'Pay $45.95')).toBeEnabled();

  t.advance(86_400_000);
  await button(page, 'Pay $45.95').click();
  await expect(page.getByRole('alert')).toContainText(/date/i);
  await expect(shown(page, 'Nov 19 – Nov 23')).toBeVisible();
  expect(await statusesOf(shopper)).toEqual(['paid']);
});

test('the cart’s “You save” is the product’s, and an order’s link that is cut short leads back', async ({
  page,
  t,
}) => {
  const product = await stocking(t, { variants: [{ compareAtPrice: 6000 }] });
  await openApp(page, t, `/product/${product.id}`, { shopper: await t.shopper() });
  await expect(shown(page, 'You save $10.00')).toBeVisible();
  await button(page, 'Increase quantity').click();
  await addFromProduct(page, 'Ava');
  await expect(amount(page, 'Discount $0.00')).toBeVisible();
  await expect(shown(page, 'You save $20.00')).toBeVisible();

  await page.goto('/orders/1abd8613');
  await expect(shown(page, 'We couldn’t find that.')).toBeVisible();
  await button(page, 'Go back').click();
  await expect(page.getByRole('tab', { name: 'Cart, 2' })).toBeVisible();
});

test('with popups blocked the payment takes the tab and returns; the order can then be cancelled', async ({
  page,
  t,
}) => {
  const shopper = await shopperWithCart(t, await stocking(t));
  await page.addInitScript(() => void (window.open = () => null));
  await openApp(page, t, '/checkout', { shopper });
  await fillAddress(page);
  await button(page, /^Pay /).click();
  await button(page, 'Pay').click();
  await button(page, 'View order').click();
  await button(page, 'Cancel order').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel order' }).click();
  await expect(shown(page, '$55.95 refunded to your original payment.')).toBeInViewport();
  expect(await statusesOf(shopper)).toEqual(['cancelled']);
});

test('a region without payments says so, and has no Checkout', async ({ page, t }) => {
  const product = await stocking(t, { siteId: 'au' });
  await openApp(page, t, `/product/${product.id}`, { siteId: 'au' });
  await addFromProduct(page, 'Kai');
  await expect(shown(page, 'Ordering is not yet available in this region')).toBeVisible();
  await expect(button(page, 'Checkout')).toHaveCount(0);
  await expect(page.getByText('In time for Christmas').filter({ visible: true })).toHaveCount(0);
});

test('a gift added offline counts once, after a restart and a lost answer', async ({ page, t }) => {
  const [shopper, product] = [await t.shopper(), await stocking(t)];
  await openApp(page, t, `/product/${product.id}`, { shopper });
  await expect(textbox(page, 'Name')).toBeVisible();
  let connected = false;
  let sent = 0;
  await page.route('**/api/v1/**', async (route) => {
    if (!connected) return route.abort();
    if (route.request().method() !== 'PUT' || ++sent > 1) return route.continue();
    await route.fetch();
    return route.abort();
  });
  await addFromProduct(page, 'Ava');
  await page.reload();
  await expect(shown(page, 'Waiting to be saved')).toBeVisible();
  await expect(shown(page, 'Connect to continue')).toBeVisible();

  connected = true;
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  const queue = () => page.evaluate(() => JSON.parse(localStorage['giftshop.cartQueue']).state.queue);
  await expect.poll(queue, { timeout: 25_000 }).toEqual([]);
  expect(sent).toBe(2);
  expect((await cartOf(shopper)).lines).toMatchObject([{ quantity: 1 }]);
  await expect(amount(page, 'Subtotal $50.00')).toBeVisible();
});

test('one cart on 10, 20 and 26 December', async ({ page, t }) => {
  const quick = await stocking(t, { title: 'Quick Bauble', variants: [{ productionDays: 1 }] });
  const slow = await stocking(t, { title: 'Slow Quilt', variants: [{ productionDays: 7 }] });
  const shopper = await shopperWithCart(t, quick, slow);
  const method = (name: string) => page.getByRole('radio', { name: new RegExp(`^${name}`) });

  t.setTime('2027-12-10T15:00:00Z');
  await openApp(page, t, '/cart', { shopper });
  await expect(shown(page, 'With Standard, Slow Quilt would arrive after Christmas.')).toBeVisible();
  await expect(method('Standard')).toContainText('Dec 24 – Dec 28');
  await button(page, 'Checkout').click();
  await expect(button(page, /^Pay /)).toBeEnabled();
  await expect(shown(page, 'With Standard, Slow Quilt would arrive after Christmas.')).toBeInViewport();
  await button(page, 'Switch to Express').click();
  await button(page, 'Back').click();
  await expect(method('Express')).toBeChecked();
  await expect(method('Express')).toContainText(/Dec 22 – Dec 23.*In time for Christmas/);
  await expect(amount(page, 'Total $114.95')).toBeVisible();
  await expect(page.getByText('would arrive after Christmas')).toHaveCount(0);

  t.setTime('2027-12-20T15:00:00Z');
  await page.reload();
  await expect(shown(page, 'With Express, Slow Quilt would arrive after Christmas.')).toBeVisible();
  await expect(shown(page, 'Similar gifts that arrive in time')).toBeVisible();
  await expect(page.getByText('In time for Christmas')).toHaveCount(0);

  t.setTime('2027-12-26T15:00:00Z');
  await page.reload();
  await expect(method('Express')).toContainText('Jan 5 – Jan 6');
  await expect(page.getByText(/(for|after|by) Christmas/)).toHaveCount(0);
});
