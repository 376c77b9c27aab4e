import { dayMs } from '@giftshop/contract/calendar/dates';
import { expect, type Page } from '@playwright/test';
import { addProduct, addPromotion } from '../../server/test/support/fixtures';
import { addToCart, makeOrder } from '../../server/test/support/orders';
import { expectAccessible, openApp, openConsole, test } from './support/fixtures';

/** A headless browser shows no notifications, so this one lists them. */
async function recordNotifications(page: Page, permission = 'default') {
  await page.addInitScript((initial) => {
    (window as any).shown = [];
    (window as any).Notification = class {
      static permission = initial;
      static requestPermission = async () => ((window as any).Notification.permission = 'granted');
      constructor(readonly title: string) {
        (window as any).shown.push(this);
      }
      close = () => undefined;
    };
  }, permission);
  return () => page.evaluate(() => (window as any).shown.map(({ title }) => title));
}

const tapLatest = (page: Page) => page.evaluate(() => (window as any).shown.at(-1).onclick());

test('from switching Offers on, through a staff campaign, to paying the exclusive price; a second shopper gets neither', async ({
  page,
  browser,
  t,
}) => {
  const [member, other] = [await t.shopper(), await t.shopper()];
  // Leaves a saved address, and no update to wait for.
  await member.patch('/me', { notifyPrefs: { orderUpdates: false } });
  await makeOrder(t, { shopper: member });
  const shown = await recordNotifications(page);
  await openApp(page, t, '/profile', { shopper: member });
  await page.getByRole('switch', { name: 'Offers' }).click();
  await expect.poll(shown).toEqual(['Insider Offer']);

  t.advance(dayMs);
  const product = await addProduct(t.shop, { title: 'Members’ Stocking' });
  await addPromotion(t.shop, [product.id], { name: 'Stocking week', audience: 'offers', percentOff: 30 });
  const office = await browser.newPage();
  await openConsole(office, t, '/campaigns');
  await office.getByRole('button', { name: 'New campaign' }).click();
  await office.getByLabel('Title').fill('Stockings first');
  await office.getByLabel('Message').fill('30% off for you, this week only.');
  await office.getByLabel('Link').fill('https://example.com/sale');
  await expect(office.getByText('Link to a page of the shop')).toBeVisible();
  await office.getByLabel('Link').clear();
  await office.getByLabel('Promotion', { exact: true }).fill('Stocking week');
  await office.getByTitle('Stocking week').click();
  await expect(office.getByRole('figure', { name: 'On a phone' })).toContainText('Stockings first');
  await expect(office.getByRole('status')).toContainText(/[1-9]\d*\s*shopper/);
  await office.getByRole('button', { name: 'Send now' }).click();
  await office.getByRole('button', { name: 'Confirm' }).click();

  await expect.poll(shown).toEqual(['Insider Offer', 'Stockings first']);
  await tapLatest(page);
  await page.getByRole('button', { name: /^Members’ Stocking/ }).click();
  await expect(page.getByTestId('product-price')).toContainText('$35.00');
  await page.getByRole('button', { name: 'Add to cart' }).click();
  await page.getByRole('button', { name: 'View cart' }).click();
  await page.getByRole('button', { name: 'Checkout' }).click();
  const [payment] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', { name: /^Pay / }).click(),
  ]);
  await payment.locator('[value=succeed]').click();
  await expect(page.getByText('Your order is confirmed')).toBeVisible();
  expect((await member.get('/orders')).body.items[0]).toMatchObject({
    status: 'paid',
    subtotal: 5000,
    discount: 1500,
  });
  await office.reload();
  await expect(office.getByRole('row', { name: /Stockings first/ })).toHaveAccessibleName(/ 1 1 0$/);
  await office.close();

  const stranger = await browser.newPage();
  await openApp(stranger, t, '/inbox', { shopper: other });
  await expect(stranger.getByText('Nothing here yet')).toBeVisible();
  await stranger.goto(`${t.url}/product/${product.id}`);
  await expect(stranger.getByTestId('product-price')).toHaveText('$50.00');
  expect((await addToCart(other, product.variantId)).body.discount).toBe(0);
  await stranger.close();
});

test('the invitation brings exclusive prices at once, and one tap in the inbox ends them', async ({
  page,
  t,
}) => {
  await recordNotifications(page, 'denied');
  const { id } = await addProduct(t.shop, { id: 'gb-0', siteId: 'gb', title: 'Insider Bauble' });
  await addPromotion(t.shop, [id], { siteId: 'gb', audience: 'offers', percentOff: 30 });
  await openApp(page, t, '/deals', { siteId: 'gb', shopper: await t.shopper() });
  const deal = page.getByText('Insider Bauble').filter({ visible: true });
  await expect(page.getByText('Unlock exclusive prices')).toBeVisible();
  await expect(deal).toHaveCount(0);
  await page.getByRole('button', { name: 'Turn on Offers' }).click();
  await expect(deal).toHaveCount(1);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Inbox, 1 unread' }).click();
  await expect(page.getByText('Why you got this: You have “Offers” on.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await page.getByRole('button', { name: 'Turn off Offers' }).click();
  await expect(page.getByText('“Offers” is off, and so are exclusive prices')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Inbox', exact: true })).toBeVisible();
  await expect(deal).toHaveCount(0);
});

test('Acceptance check 7: a tracking number shows on Order detail and brings a push, also after being offline', async ({
  page,
  context,
  t,
}) => {
  const { order, shopper } = await makeOrder(t);
  const staff = await t.staff();
  const act = (command) => staff.post(`/admin/orders/${order.id}/actions`, command);
  await expect.poll(async () => (await shopper.get('/notifications')).body.unread).toBe(1);
  const shown = await recordNotifications(page, 'granted');
  await openApp(page, t, '/', { shopper });
  await expect(page.getByRole('button', { name: 'Inbox, 1 unread' })).toBeVisible();

  await act({ action: 'ship', carrier: 'UPS', trackingNo: '1Z999AA10123456784' });
  const shipped = `Order ${order.number} has shipped`;
  await expect.poll(shown).toEqual([shipped]);
  await tapLatest(page);
  await expect(page.getByText('1Z999AA10123456784').first()).toBeVisible();
  await expect(page.getByText('Shipped', { exact: true }).first()).toBeVisible();

  await context.setOffline(true);
  await act({ action: 'deliver' });
  await expect.poll(async () => (await shopper.get('/notifications')).body.items.length).toBe(3);
  await context.setOffline(false);
  await expect.poll(shown).toEqual([shipped, `Order ${order.number} was delivered`]);
  await expect(page.getByRole('button', { name: 'Return or exchange' })).toBeVisible();
});
