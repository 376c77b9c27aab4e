import { expect } from '@playwright/test';
import { addProduct } from '../../server/test/support/fixtures';
import { makeOrder } from '../../server/test/support/orders';
import { openApp, test } from './support/fixtures';
import { button, textbox } from './support/locators';
import { linesOf, name } from './support/product-form';

test('a paid order’s line is corrected, and leaving unsaved asks first', async ({ page, t }) => {
  const product = await addProduct(t.shop, { fields: [name] });
  const { order, shopper } = await makeOrder(t, {
    status: 'paid',
    product,
    personalization: { name: 'Olivai' },
  });
  await openApp(page, t, `/product/${product.id}?orderId=${order.id}&orderLineId=${order.lines[0].id}`, {
    shopper,
  });
  await expect(textbox(page, 'Name')).toHaveValue('Olivai');
  await textbox(page, 'Name').fill('Olivia');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save changes').click();
  await expect(page.getByText('Changes saved')).toBeVisible();
  expect((await shopper.get(`/orders/${order.id}`)).body.lines[0].personalization).toEqual({
    name: 'Olivia',
  });
});

test('a cart line takes another name and style, and keeps its quantity', async ({ page, t }) => {
  const shopper = await t.shopper();
  const { id, variants } = await addProduct(t.shop, { variants: [{}, { price: 6000 }], fields: [name] });
  const add = {
    id: 'first',
    kind: 'add',
    variantId: variants[0].id,
    quantity: 2,
    personalization: { name: 'Ava' },
  };
  const { lines } = (await shopper.put('/cart', { siteId: 'us', changes: [add] })).body;
  await openApp(page, t, `/product/${id}?cartLineId=${lines[0].id}`, { shopper });
  await textbox(page, 'Name').fill('Eva');
  await page.getByRole('radio', { name: 'Style 2' }).click();
  await button(page, 'Save changes').click();
  await expect
    .poll(() => linesOf(shopper))
    .toMatchObject([{ variantId: variants[1].id, quantity: 2, personalization: { name: 'Eva' } }]);
});
