import { expect } from '@playwright/test';
import { addProduct } from '../../server/test/support/fixtures';
import { expectAccessible, openApp, test } from './support/fixtures';
import { button, textbox } from './support/locators';
import { linesOf, name, sampleCards } from './support/product-form';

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
    if (index === 2) await expect(page.getByTestId('close-up')).toHaveAccessibleName(/^Not complete yet/);
    await page.getByRole('button', { name: `Flower ${index + 1}` }).click();
    await page.getByRole('radio', { name: flower }).click();
  }
  // An open keyboard leaves about this much of the window.
  await page.setViewportSize({ width: 390, height: 500 });
  const shownHeight = () =>
    page
      .getByTestId('close-up')
      .locator('svg')
      .evaluate((svg: SVGSVGElement) => svg.viewBox.baseVal.height);
  const whole = await shownHeight();
  await textbox(page, 'Name 3').focus();
  await expect.poll(shownHeight).toBeLessThan(whole * 0.7);
  await expect(page.getByTestId('close-up')).toBeInViewport({ ratio: 0.95 });
  await expect(textbox(page, 'Name 3')).toBeInViewport({ ratio: 0.95 });
  await button(page, 'Remove number 2').click();
  await expect.poll(shownHeight).toBe(whole);
  await button(page, 'Add a name').click();
  await expectAccessible(page);
  await button(page, 'Add to cart').click();
  await expect(page.getByText('Added to cart')).toBeVisible();
  expect((await linesOf(shopper))[0].personalization).toEqual({
    name1: 'Mia',
    flower1: 'Rose',
    name2: 'Ava',
    flower2: 'Daisy',
  });
  await button(page, 'Add another with a different name').click();
  await expect(page.getByText('2 of up to 4')).toBeVisible();
  await expect(textbox(page, 'Name 1')).toBeFocused();

  await page.goto(new URL('/cart', page.url()).href);
  await button(page, 'Zoom in on the preview').click();
  const proof = page.getByRole('dialog');
  await expect(proof.getByText('Name 2: Ava (Daisy)')).toBeVisible();
  await expect(proof.getByRole('img', { name: 'Your personalized gift' })).toHaveCSS('width', '358px');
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
