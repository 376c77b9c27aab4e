import { readFile } from 'node:fs/promises';
import { fieldTypes } from '@giftshop/contract/personalization/schemas';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { addProduct } from '../../server/test/support/fixtures';
import { makeOrder, placeOrder } from '../../server/test/support/orders';
import { addDesignedProduct, phonePhoto, quartersPhoto } from '../../server/test/support/personalization';
import { openApp, openConsole, test } from './support/fixtures';

const cell = (index) => ({
  x: (index % 4) * 200 - 300,
  y: Math.floor(index / 4) * 200 - 200,
  width: 190,
  height: 190,
});
const slots = [
  { kind: 'monogram', text: '{initials}', size: 120, ink: '{color}' },
  { kind: 'text', text: '{name}', size: 90, ink: '{color}' },
  {
    kind: 'arc',
    text: '{text}',
    size: 44,
    radius: 60,
    sweep: 240,
    side: 'top',
    font: 'Cinzel',
    ink: '{color}',
  },
  { kind: 'photo', photo: '{photo}', mask: 'heart' },
  { kind: 'text', text: '{message}', size: 50, lines: 4, font: 'Caveat', ink: '{color}' },
  { kind: 'text', text: '{petName}', size: 90, font: 'Playfair Display' },
  { kind: 'text', text: 'No. {number}', size: 90, font: 'Montserrat' },
  { kind: 'text', text: '{date}', size: 60, font: 'Dancing Script', ink: '{color}' },
  { kind: 'motif', motif: 'flower-{birthFlower}' },
  { kind: 'motif', motif: 'stone-{birthMonth}' },
  { kind: 'motif', motif: 'zodiac-{zodiac}' },
  { kind: 'motif', motif: 'charm-{charm}' },
].map((slot, index) => ({ ...cell(index), ...slot }));

const typed = {
  initials: 'ZÖB',
  name: 'Zoë',
  text: 'Merry Christmas',
  message: 'With love from all of us 🎄',
  petName: 'Biscuit',
  number: '27',
};
const chosen = {
  birthFlower: 'Poppy',
  birthMonth: 'May',
  zodiac: 'Leo',
  charm: 'Paw',
  color: 'Navy',
  material: 'Copper foil',
  font: 'Great Vibes',
};
const [areaWidth, areaHeight] = [800, 600];

/** The share of a box's pixels in which two pictures of the print area differ by more than antialiasing does. */
function difference(a: Buffer, b: Buffer, { x, y, width, height }) {
  let count = 0;
  for (let row = areaHeight / 2 + y - height / 2; row < areaHeight / 2 + y + height / 2; row++) {
    for (let column = areaWidth / 2 + x - width / 2; column < areaWidth / 2 + x + width / 2; column++) {
      const at = (row * areaWidth + column) * 3;
      if ([0, 1, 2].some((channel) => Math.abs(a[at + channel] - b[at + channel]) > 48)) count++;
    }
  }
  return count / (width * height);
}

test.describe(() => {
  test.use({ deviceScaleFactor: 3 });

  test('the workshop file matches the preview for all 15 types', async ({ page, t }) => {
    const product = await addDesignedProduct(t, {
      fields: fieldTypes.map((type) => ({ type, label: `Your ${type} here`, allowEmoji: true })),
      slots,
    });
    const shopper = await t.shopper();
    await openApp(page, t, `/product/${product.id}`, { shopper });

    for (const [type, text] of Object.entries(typed))
      await page.getByRole('textbox', { name: `Your ${type} here` }).fill(text);
    for (const [type, option] of Object.entries(chosen)) {
      await page
        .getByRole('radiogroup', { name: `Your ${type} here` })
        .getByRole('radio', { name: option })
        .click();
    }
    for (const [part, digits] of Object.entries({ Month: '12', Day: '24', Year: '2027' })) {
      await page.getByRole('textbox', { name: part, exact: true }).fill(digits);
    }
    const chooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Add photo' }).click();
    await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await phonePhoto() });
    await page.getByRole('button', { name: 'Adjust' }).click();
    for (const name of ['Zoom in', 'Rotate', 'Move left', 'Done'])
      await page.getByRole('dialog').getByRole('button', { name }).click();

    const preview = page.getByTestId('live-preview');
    await preview.scrollIntoViewIfNeeded();
    await expect(preview).toHaveAttribute('aria-busy', 'false');
    await expect(page.getByRole('button', { name: 'Done' })).toBeHidden();
    const canvas = await sharp(await preview.screenshot())
      .resize(1000, 1000, { fit: 'fill' })
      .toBuffer();
    const seen = await sharp(canvas)
      .extract({ left: 100, top: 200, width: areaWidth, height: areaHeight })
      .removeAlpha()
      .raw()
      .toBuffer();

    await page.getByRole('button', { name: /^Add to cart/ }).click();
    await expect.poll(async () => (await shopper.get('/cart?site=us')).body.lines).toHaveLength(1);
    const [line] = (await placeOrder(shopper)).body.lines;
    expect(line.personalization).toEqual({
      ...typed,
      ...chosen,
      date: '2027-12-24',
      photo: expect.stringContaining('#'),
    });

    const file = await (await t.staff()).get(`/admin/order-lines/${line.id}/workshop/0/png`);
    const made = await sharp(file.bytes)
      .flatten({ background: '#fff' })
      .resize(areaWidth, areaHeight)
      .raw()
      .toBuffer();
    const overall = difference(seen, made, { x: 0, y: 0, width: areaWidth, height: areaHeight });
    test
      .info()
      .annotations.push({ type: 'pixels that differ', description: `${(overall * 100).toFixed(3)}%` });
    expect(overall).toBeLessThan(0.01);
    // A small slot could go missing within 1% of the whole, so each is also held against its own ink.
    const white = Buffer.alloc(made.length, 255);
    for (const slot of slots)
      expect(difference(seen, made, slot), JSON.stringify(slot)).toBeLessThan(
        difference(white, made, slot) / 5,
      );
  });
});

test('staff give a product a field and a design, and download what a shopper ordered', async ({
  page,
  t,
}) => {
  const product = await addProduct(t.shop);
  await openConsole(page, t, `/products/${product.id}/personalization`);
  await page.getByRole('button', { name: 'Add field' }).click();
  await page.getByRole('menuitem', { name: 'Name', exact: true }).click();
  await page.locator('input[type=file]').setInputFiles({
    name: 'blank.png',
    mimeType: 'image/png',
    buffer: await quartersPhoto(900, 900).png().toBuffer(),
  });
  await expect(page.getByTestId('artwork').locator('path[fill]')).toBeVisible();
  await page.getByLabel('Real width, mm').fill('50');

  await page.getByRole('button', { name: 'Text {name}' }).hover();
  await page.mouse.down();
  const stage = await page.getByRole('group', { name: 'Preview' }).boundingBox();
  await page.mouse.move(stage.x + stage.width / 2, stage.y + stage.height * 0.6);
  await page.mouse.up();
  await expect(page.getByLabel('Y', { exact: true })).toHaveValue(/^(9[6-9]|10[0-4])$/);
  await page.getByLabel('Y', { exact: true }).fill('120');
  await page.getByLabel('Example: Name').fill('李');
  await expect(page.getByText('We can’t make “李” on this product')).toBeVisible();
  await page.getByLabel('Example: Name').fill('Olivia');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(/^Saved/)).toBeVisible();

  const { artwork } = (await t.anonymous.get(`/products/${product.id}`)).body.variants[0];
  expect((await t.anonymous.get(`/designs/${artwork.designId}`)).body.areas).toMatchObject([
    { widthMm: 50, slots: [{ text: '{name}', y: 120 }] },
  ]);

  const { order } = await makeOrder(t, { product, personalization: { name: 'Ava' } });
  await page.goto(`${t.url}/admin/orders`);
  await page.getByRole('link', { name: order.number }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'SVG' }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('width="50mm" height="50mm"');
});
