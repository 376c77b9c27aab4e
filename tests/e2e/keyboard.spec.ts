import { expect } from '@playwright/test';
import { addProduct } from '../../server/test/support/fixtures';
import { cards, grid, list } from './support/catalog';
import { openApp, test } from './support/fixtures';
import { button, tab, textbox } from './support/locators';
import { drawn, name, sampleCards } from './support/product-form';

test('the keyboard’s focus stays out of the tabs behind the open one', async ({ page, t }) => {
  await openApp(page, t);
  await expect(button(page, 'Search gifts')).toBeVisible();
  await tab(page, 'Cart').click();
  await button(page, 'Browse gifts').focus();
  await page.keyboard.press('Shift+Tab');
  await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
});

test('Tab goes through recycled cards in their order, and Back returns to the card that was opened', async ({
  page,
  t,
}) => {
  const { items } = await list(t, { limit: '48' });
  await openApp(page, t, '/search');
  await cards(page).first().getByRole('button').first().focus();
  const focusedCard = page.locator('[data-testid=card-row] :focus:has(img)');
  for (const { title } of items) {
    await expect(focusedCard).toContainText(title);
    await expect(page.getByTestId('row-cover')).toHaveCount(0);
    do await page.keyboard.press('Tab', { delay: 40 });
    while ((await focusedCard.count()) === 0);
  }
  const label = await focusedCard.getAttribute('aria-label');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Add to cart')).toBeVisible();
  await button(page, 'Back').press('Enter');
  await expect(focusedCard).toHaveAttribute('aria-label', label!);
});

test('Page Down goes on after the focused card has been recycled', async ({ page, t }) => {
  await openApp(page, t, '/search');
  await cards(page).first().getByRole('button').first().focus();
  await expect(async () => {
    await page.keyboard.press('PageDown');
    expect(await grid(page).evaluate((list) => list.scrollTop)).toBeGreaterThan(6000);
  }).toPass({ intervals: [250], timeout: 20_000 });
});

test('arrows and Space choose a font, clear of the pinned preview, and adding moves on to View cart', async ({
  page,
  t,
}) => {
  const [{ artwork }] = await sampleCards(t, 'font', 'name');
  const { id } = await addProduct(t.shop, {
    variants: [{ artwork }],
    fields: [name, { type: 'font', label: 'Font' }],
  });
  await openApp(page, t, `/product/${id}`);
  await textbox(page, 'Name').fill('Tom');
  const fonts = page.getByRole('radiogroup', { name: 'Font' }).getByRole('radio');
  await fonts.first().press('ArrowRight');
  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('Space');
  await expect(fonts.nth(3)).toBeChecked();

  await page.setViewportSize({ width: 390, height: 600 });
  await fonts.last().evaluate((tile) => tile.scrollIntoView({ block: 'start' }));
  await fonts.first().focus();
  const isOnTop = (tile: Element) => {
    const { x, y } = tile.getBoundingClientRect();
    return tile.contains(document.elementFromPoint(x + 20, y + 5));
  };
  await expect.poll(() => fonts.first().evaluate(isOnTop)).toBe(true);

  await button(page, 'Add to cart').press('Enter');
  await expect(button(page, 'View cart')).toBeFocused();
});

test('the preview follows composed, deleted and restored letters, and Enter ends a name but not a message', async ({
  page,
  t,
}) => {
  const { id } = await addProduct(t.shop, { fields: [name, { type: 'message', label: 'Message' }] });
  await openApp(page, t, `/product/${id}`);
  await textbox(page, 'Name').pressSequentially('Zo');
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Input.imeSetComposition', { text: '¨', selectionStart: 1, selectionEnd: 1 });
  await page.keyboard.insertText('ë');
  await expect(drawn(page)).toHaveAccessibleName(/, Zoë$/);
  await page.keyboard.press('Backspace');
  await expect(drawn(page)).toHaveAccessibleName(/, Zo$/);
  await page.keyboard.press('ControlOrMeta+z');
  await expect(drawn(page)).toHaveAccessibleName(/, Zoë$/);
  await page.keyboard.press('Enter');
  await expect(textbox(page, 'Name')).not.toBeFocused();

  await textbox(page, 'Message').pressSequentially('With\nlove');
  await expect(textbox(page, 'Message')).toHaveValue('With\nlove');
  await expect(drawn(page)).toHaveAccessibleName(/, Zoë, With\slove$/);
});
