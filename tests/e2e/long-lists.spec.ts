import { maxCartLines } from '@giftshop/contract/cart/limits';
import { expect, type Page } from '@playwright/test';
import { addProduct } from '../../server/test/support/fixtures';
import { addToCart } from '../../server/test/support/orders';
import { openApp, test } from './support/fixtures';
import { button, shown, textbox } from './support/locators';

const nameOf = (index: number) => `A${'bcdefghijk'[Math.floor(index / 10)]}${'abcdefghij'[index % 10]}`;

async function scrollTo(page: Page, text: string) {
  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(shown(page, text)).toBeInViewport({ timeout: 300 });
  }).toPass();
}

test('a full cart draws what is in sight and keeps its place, and Checkout lists every gift', async ({
  page,
  t,
}) => {
  const shopper = await t.shopper();
  const { variantId } = await addProduct(t.shop, { fields: [{ type: 'name', label: 'Name' }] });
  for (let index = 0; index < maxCartLines; index++)
    await addToCart(shopper, variantId, { personalization: { name: nameOf(index) } });
  const last = `Name: ${nameOf(maxCartLines - 1)}`;
  await openApp(page, t, '/cart', { shopper });
  await expect(shown(page, `Name: ${nameOf(0)}`)).toBeVisible();
  expect(await page.getByTestId('cart-line').count()).toBeLessThan(15);
  await scrollTo(page, 'Tax included');

  await button(page, 'Checkout').click();
  await expect(page.getByText(/^Name: A/).filter({ visible: true })).toHaveCount(maxCartLines);
  await button(page, 'Back').click();
  await expect(shown(page, 'Tax included')).toBeInViewport();

  await button(page.getByTestId('cart-line').filter({ hasText: last }), /^Edit/).click();
  await textbox(page, 'Name').fill('Zoë');
  await button(page, 'Save changes').click();
  await expect(shown(page, 'Name: Zoë')).toBeInViewport();
  await expect(page.getByText(last)).toHaveCount(0);
});

test('a long conversation opens on its latest messages, and the rest are a tap away', async ({ page, t }) => {
  const shopper = await t.shopper();
  const { id } = (await shopper.post('/support/threads', { siteId: 'us', body: 'Question 1.' })).body;
  for (let number = 2; number <= 30; number++)
    await shopper.post(`/support/threads/${id}/messages`, { body: `Question ${number}.` });
  await openApp(page, t, `/support/${id}`, { shopper });
  await expect(shown(page, 'Question 30.')).toBeInViewport();

  await button(page, 'Show all 30 messages').click();
  await expect(page.getByTestId('support-message')).toHaveCount(30);
  await expect(shown(page, 'Question 1.')).toBeInViewport();
  await textbox(page, 'Message').fill('Thank you');
  await button(page, 'Send').click();
  await expect(page.getByTestId('support-message').filter({ hasText: 'Thank you' })).toBeInViewport();
});
