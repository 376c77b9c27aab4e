import { readFileSync, writeFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { spawnShop } from '../../scripts/shop-process';
import { quartersPhoto } from '../../server/test/support/personalization';
import { openApp, openConsole, test } from './support/fixtures';
import { button } from './support/locators';

const file = (price: string) => ({
  name: 'products.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(
    [
      'Handle;Title;Body (HTML);Option1 Value;Variant Price;Variant Compare At Price;Variant Inventory Qty;Image Src',
      `axolotl;Axolotl Lantern;<p>Hand blown.</p><ul><li>Brass lid</li></ul>;Small;${price};;5;https://cdn.example/a.jpg`,
      'axolotl;;;Large;39,00;99,00;;',
    ].join('\r\n'),
  ),
});

test('staff import a file and edit a product, and a shopper adds it to the cart', async ({ page, t }) => {
  const photo = await quartersPhoto().jpeg().toBuffer();
  await page.route('https://cdn.example/**', (route) =>
    route.fulfill({ body: photo, contentType: 'image/jpeg' }),
  );
  const fileInput = page.locator('input[type=file]');

  await openConsole(page, t, '/import', 'gb');
  await fileInput.first().setInputFiles(file('1.234'));
  await expect(page.getByText('Row 2, column "Variant Price": "1.234" could mean')).toBeVisible();
  await expect(button(page, 'Apply import')).toBeHidden();
  await fileInput.first().setInputFiles(file('24,50'));
  await expect(page.getByText('That is over 30% off')).toBeVisible();
  await button(page, 'Apply import').click();
  await expect(page.getByText('The products are imported.')).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export all products').click(),
  ]);
  expect(readFileSync(await download.path(), 'utf8')).toContain('axolotl,Axolotl Lantern,');

  await page.getByRole('link', { name: 'View products' }).click();
  await expect(page.getByRole('row', { name: /Axolotl Lantern/ })).toContainText('£24.50 – £39.00');
  await page.getByRole('link', { name: 'Axolotl Lantern' }).click();
  await page.getByLabel('Price', { exact: true }).first().fill('22');
  await fileInput.first().setInputFiles({ name: 'lantern.jpg', mimeType: 'image/jpeg', buffer: photo });
  await expect(page.getByRole('img', { name: 'Picture 2' })).toBeVisible();
  await button(page, 'Add a style').click();
  await page.getByLabel('Style name').last().fill('Giant');
  await button(page, 'Save').click();
  await expect(page.getByRole('row', { name: /Axolotl Lantern/ })).toContainText('3£22.00 – £39.00');
  await page.getByRole('link', { name: 'Axolotl Lantern' }).click();
  await expect(page.getByLabel('Price', { exact: true }).first()).toHaveValue('22.00');
  const id = new URL(page.url()).searchParams.get('id');
  await button(page, 'Close').click();

  await button(page, 'New product').click();
  await page.getByLabel('Title').fill('Axolotl Coaster');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a price')).toBeVisible();
  await page.getByLabel('Price', { exact: true }).fill('6');
  await page.getByLabel('Categories').fill('Home');
  await page.keyboard.press('Enter');
  await button(page, 'Save').click();
  await expect(page.getByRole('row', { name: /Axolotl Coaster/ })).toContainText('£6.00Made to order');

  const shopper = await t.shopper();
  await page.setViewportSize({ width: 390, height: 844 });
  await openApp(page, t, `/product/${id}`, { siteId: 'gb', shopper });
  await expect(page.getByTestId('product-price')).toContainText('£22.00');
  await button(page, 'Add to cart').click();
  await expect(button(page, 'View cart')).toBeVisible();
  expect((await shopper.get('/cart?site=gb')).body.lines).toMatchObject([{ styleName: 'Small' }]);
});

test('the command line sets up an empty shop, and stores only a file without errors', async () => {
  const path = test.info().outputPath('products.csv');
  const env = { DATA_DIR: test.info().outputPath('data'), DATABASE_URL: '', NODE_NO_WARNINGS: '1' };
  async function giftshop(...command: string[]) {
    const { exited, lines } = spawnShop(env, ...command, '--site', 'gb');
    return { code: await exited, lines };
  }
  async function importAt(price: string) {
    writeFileSync(path, file(price).buffer);
    const { code, lines } = await giftshop('import', path, '--json');
    return [code, JSON.parse(lines.at(-1))];
  }

  const oneMessage = [expect.any(String)];
  expect(await importAt('24,50')).toEqual([
    0,
    { products: 1, variants: 2, warnings: oneMessage, errors: [] },
  ]);
  expect(await importAt('free')).toEqual([1, { products: 0, variants: 0, warnings: [], errors: oneMessage }]);
  const { lines } = await giftshop('export');
  expect(lines.slice(1)).toEqual([expect.stringContaining(',24.50,'), expect.stringContaining(',39.00,')]);
});
