import { expect } from '@playwright/test';
import { addStaff } from '../../server/src/modules/staff/accounts';
import { addProduct } from '../../server/test/support/fixtures';
import { makeOrder } from '../../server/test/support/orders';
import { openConsole, test } from './support/fixtures';

test('staff sign in with their generated password, and with no other', async ({ page, t }) => {
  const { username, password } = await addStaff(t.shop, 'workshop');
  await page.goto('/admin');
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Password').fill('admin');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('The username or password is wrong.')).toBeVisible();
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
});

test('extra production days move the promise, and impossible terms are refused', async ({ page, t }) => {
  const { variantId } = await addProduct(t.shop, { siteId: 'au' });
  const standard = async () => (await t.anonymous.get(`/delivery?variantId=${variantId}`)).body.methods[0];
  expect(await standard()).toMatchObject({ etaTo: '2027-11-23' });

  await openConsole(page, t, '/delivery', 'au');
  await page.getByLabel('Minimum days').first().fill('9');
  await expect(page.getByText('The minimum days cannot be above the maximum')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
  await page.getByLabel('Minimum days').first().fill('3');
  await page.getByLabel('Extra production days').fill('2');
  await page.getByLabel('Fee').first().fill('12,50');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect.poll(standard).toMatchObject({ etaTo: '2027-11-25', fee: 1250 });
});

test('staff check a promotion, schedule it and end it early', async ({ page, t }) => {
  const { id } = await addProduct(t.shop, { siteId: 'gb', title: 'Zephyr Lantern' });
  const priceToPay = async () => (await t.anonymous.get(`/products/${id}`)).body.variants[0].salePrice;
  await openConsole(page, t, '/promotions', 'gb');
  await page.getByRole('button', { name: 'New promotion' }).click();
  await page.getByLabel('Name').fill('Lantern week');
  await page.getByLabel('Percent off').fill('31');
  await page.getByLabel('Last day').fill('2027-11-30');
  await page.getByLabel('Search words').fill('zephyr');
  await page.getByRole('button', { name: 'Check prices' }).click();
  await expect(page.getByText('from 1 to 30 percent')).toBeVisible();

  await page.getByLabel('Percent off').fill('30');
  await page.getByRole('button', { name: 'Check prices' }).click();
  await expect(page.getByRole('row', { name: /Zephyr Lantern/ })).toContainText('£35.00');
  expect(await priceToPay()).toBe(5000);
  await page.getByRole('button', { name: 'Schedule' }).click();
  await expect.poll(priceToPay).toBe(3500);

  await page
    .getByRole('row', { name: /Lantern week/ })
    .getByRole('button', { name: 'End now' })
    .click();
  await page.getByRole('button', { name: 'Stop it' }).click();
  await expect.poll(priceToPay).toBe(5000);
});

test('staff take an order from the production queue to its delivery', async ({ page, t }) => {
  const product = await addProduct(t.shop, {
    siteId: 'de',
    fields: [{ type: 'name', label: 'Name', maxLength: 20 }],
  });
  const { order, shopper } = await makeOrder(t, { product, personalization: { name: '<b>Zoë</b>' } });
  async function act(label, details = {}) {
    await page.getByRole('button', { name: label }).click();
    const dialog = page.getByRole('dialog', { name: label });
    for (const [field, value] of Object.entries(details)) await dialog.getByLabel(field).fill(value);
    await dialog.getByRole('button', { name: 'Confirm' }).click();
    await expect(dialog).toBeHidden();
  }

  await openConsole(page, t, '/production', 'de');
  await page.getByRole('link', { name: order.number }).click();
  await expect(page.getByText('<b>Zoë</b>')).toBeVisible();
  await act('Start production');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'SVG' }).click();
  expect((await download).suggestedFilename()).toBe(`${order.number}-1.svg`);
  await act('Add tracking number', { Carrier: 'DHL', 'Tracking number': 'JJD0001' });
  await act('Record tracking event', { 'Message to the shopper': 'Im Depot', 'Arrives by': '2027-11-30' });
  await act('Mark as delivered');
  expect((await shopper.get(`/orders/${order.id}`)).body).toMatchObject({
    status: 'delivered',
    etaTo: '2027-11-30',
    promisedTo: order.etaTo,
  });

  await page.goto('/admin/orders');
  await page.getByLabel('Search', { exact: true }).first().fill('JJD0001');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('row', { name: order.number })).toContainText('Delivered');
});

test('staff rename a category, and the record says who did', async ({ page, t }) => {
  await openConsole(page, t, '/', 'au');
  await expect(page.getByText('Active products')).toBeVisible();
  await page.getByRole('link', { name: 'Sites' }).click();
  await page
    .getByRole('row', { name: /Australia/ })
    .getByRole('button', { name: 'Categories' })
    .click();
  await page.getByLabel('Name').nth(2).fill('Bits & Bobs');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect
    .poll(async () => (await t.anonymous.get('/categories?site=au')).body[2].name)
    .toBe('Bits & Bobs');
  await page.getByRole('link', { name: 'Changes' }).click();
  await expect(page.getByRole('row', { name: /sites\/au\/categories/ })).toContainText(
    "Set a site's categories",
  );
});

test('the editors ask before unsaved changes are left behind', async ({ page, t }) => {
  const { id } = await addProduct(t.shop, { title: 'Quokka Mug' });
  const button = (name) => page.getByRole('button', { name, exact: true });
  const keepEditing = async () => {
    await button('Keep editing').click();
    await expect(button('Keep editing')).toBeHidden();
  };
  await openConsole(page, t, '/products');
  await page.getByLabel('Search', { exact: true }).fill('quokka');
  await page.keyboard.press('Enter');
  await page.getByRole('link', { name: 'Quokka Mug' }).click();
  await page.getByLabel('Title').fill('Wombat Mug');
  await page.evaluate(() => history.back());
  await keepEditing();
  await expect(page.getByLabel('Title')).toHaveValue('Wombat Mug');
  await button('Personalization and design').click();
  await button('Discard').click();
  await expect(page).toHaveURL(new RegExp(`${id}/personalization$`));

  await button('Add field').click();
  await page.getByRole('menuitem', { name: 'Name', exact: true }).click();
  await page.getByRole('link', { name: 'Orders' }).click();
  await keepEditing();
  await page.getByLabel('Site').click();
  await page.getByTitle(/GBP/).click();
  await keepEditing();
  await button('Save').click();
  await expect(button('Save')).toBeDisabled();
  await page.getByRole('link', { name: 'Orders' }).click();
  await expect(page.getByRole('heading', { name: 'Orders' })).toBeVisible();
  expect((await t.anonymous.get(`/products/${id}`)).body).toMatchObject({
    title: 'Quokka Mug',
    fields: [{ id: 'name' }],
  });
});
