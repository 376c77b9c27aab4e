import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { addProduct } from '../../server/test/support/fixtures';
import { expectAccessible, openApp, test } from './support/fixtures';
import { button, textbox } from './support/locators';
import { linesOf, name } from './support/product-form';
import { hold } from './support/requests';

async function choose(page: Page, mimeType: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photo').click();
  await (await chooser).setFiles({ name: 'photo', mimeType, buffer });
}

const squareJpeg = () =>
  sharp({ create: { width: 900, height: 900, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();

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
  await button(page, 'Add photo').evaluate((target) => target.scrollIntoView({ block: 'end' }));
  await choose(page, 'image/gif', Buffer.from('GIF89a'));
  await expect(page.getByText('Choose a JPEG or PNG photo')).toBeInViewport({ ratio: 1 });
  await choose(page, 'image/jpeg', (await squareJpeg()).subarray(0, 3000));
  await expect(page.getByText(/It may be damaged/)).toBeVisible();

  await page.route('**/api/v1/media', (route) => route.fulfill({ status: 503 }), { times: 1 });
  const sideways = sharp({ create: { width: 1500, height: 900, channels: 3, background: 'teal' } });
  await choose(page, 'image/jpeg', await sideways.withMetadata({ orientation: 6 }).jpeg().toBuffer());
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

test('Back asks before it ends an upload, and turning the phone keeps it, the focus and the quantity', async ({
  page,
  t,
}) => {
  const { id } = await addProduct(t.shop, { fields: [name, { type: 'photo' }] });
  await openApp(page, t, `/product/${id}`);
  await button(page, 'Increase quantity').click();
  const held = hold(page, '**/api/v1/media');
  await choose(page, 'image/jpeg', await squareJpeg());
  const upload = await held;
  await button(page, 'Back').click();
  await expect(page.getByText('Discard the photo that is still uploading?')).toBeVisible();
  await button(page, 'Keep editing').click();
  await expect(button(page, 'Keep editing')).toBeHidden();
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

test('the question about an upload closes when the upload ends', async ({ page, t }) => {
  const { id } = await addProduct(t.shop, { fields: [{ type: 'photo' }] });
  await openApp(page, t, `/product/${id}`);
  const held = hold(page, '**/api/v1/media');
  await choose(page, 'image/jpeg', await squareJpeg());
  const upload = await held;
  await button(page, 'Back').click();
  await expect(button(page, 'Discard')).toBeVisible();
  await upload.continue();
  await expect(button(page, 'Discard')).toBeHidden();
  await expect(button(page, 'Adjust')).toBeEnabled();
});

test('on a phone on its side, the crop buttons stand beside the photo', async ({ page, t }) => {
  const { id } = await addProduct(t.shop, { fields: [{ type: 'photo' }] });
  await openApp(page, t, `/product/${id}`);
  await choose(page, 'image/jpeg', await squareJpeg());
  await button(page, 'Adjust').click();
  await page.setViewportSize({ width: 568, height: 320 });
  const stage = page.getByTestId('stage');
  await expect(stage).toBeInViewport({ ratio: 1 });
  expect((await stage.boundingBox())?.height).toBeGreaterThan(130);
  await expect(button(page, 'Zoom out')).toBeInViewport({ ratio: 1 });
  await button(page, 'Zoom out').click();
});
