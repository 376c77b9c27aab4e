import { randomUUID } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { dayMs } from '@giftshop/contract/calendar/dates';
import { layerUrl, pictureUrl } from '@giftshop/contract/personalization/picture-urls';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { byteCache } from '../src/modules/media/byte-cache';
import { addProduct } from './support/fixtures';
import { addToCart, makeOrder } from './support/orders';
import { addDesignedProduct, colourAt, phonePhoto, quartersPhoto, upload } from './support/personalization';
import { startTestShop } from './support/test-shop';

const t = await startTestShop();
const small = await quartersPhoto(40, 30).jpeg().toBuffer();
const nameSlot = { kind: 'text', x: 0, y: 200, width: 700, height: 150, size: 140, text: '{name}' };
const photoSlot = {
  kind: 'photo',
  x: 0,
  y: -100,
  width: 400,
  height: 400,
  mask: 'rect',
  photo: '{photo}',
  example: 'charm-heart',
};
const frame = await addDesignedProduct(t, {
  fields: [{ type: 'name' }, { type: 'photo', required: false }],
  slots: [nameSlot, photoSlot],
  preset: { name: 'Zoë & 100% "Co"', font: 'Cinzel', ink: 'Black' },
});
const fetchUrl = (url) => t.anonymous.get(url.replace('/api/v1', ''));
const keyOf = async (client, bytes = small) => (await upload(client, bytes)).body.key;

describe('uploads', () => {
  it('are stored upright and without their location', async () => {
    const guest = t.guest();
    const photo = await phonePhoto();
    expect(await sharp(photo).metadata()).toMatchObject({ width: 900, orientation: 6 });
    const { body } = await upload(guest, photo);
    expect(body).toEqual({ key: expect.any(String), width: 1200, height: 900 });
    const { bytes } = await guest.get(`/media/${body.key}`);
    expect((await sharp(bytes).metadata()).exif).toBeUndefined();
    expect([await colourAt(bytes, 0.2, 0.2), await colourAt(bytes, 0.8, 0.2)]).toEqual(['#f00', '#0f0']);
    expect((await guest.get(`/media/${body.key}/size`)).body).toEqual({ width: 1200, height: 900 });
  });

  it('turn CMYK into RGB and keep transparency', async () => {
    const guest = t.guest();
    const stored = async (image) =>
      (await guest.get(`/media/${await keyOf(guest, await image.toBuffer())}`)).bytes;
    const fromCmyk = await stored(quartersPhoto(40, 30).toColourspace('cmyk').jpeg());
    expect([(await sharp(fromCmyk).metadata()).space, await colourAt(fromCmyk, 0.2, 0.2)]).toEqual([
      'srgb',
      '#f00',
    ]);
    expect(await sharp(await stored(quartersPhoto(40, 30).ensureAlpha(0.5).png())).metadata()).toMatchObject({
      format: 'png',
      hasAlpha: true,
    });
  });

  async function pngClaiming(side) {
    const png = await quartersPhoto(4, 4).png().toBuffer();
    png.writeUInt32BE(side, 16);
    png.writeUInt32BE(side, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    return png;
  }

  it.each([
    ['HEIC named photo.jpg', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 415, /HEIC/],
    ['SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 415, /JPEG or PNG/],
    ['an empty file', () => Buffer.alloc(0), 400, /empty/],
    ['half a JPEG', async () => (await phonePhoto()).subarray(0, 4000), 400, /damaged/],
    ['900 megapixels in a few bytes', () => pngClaiming(30_000), 413, /megapixels/],
    ['a file over 15 MB', () => Buffer.concat([small, Buffer.alloc(15 * 1024 * 1024)]), 413, /15 MB/],
  ])('refuse %s and name the cause', async (_, bytes, status, cause) => {
    expect(await upload(t.guest(), await bytes())).toMatchObject({
      status,
      body: { message: expect.stringMatching(cause) },
    });
  });

  it('need a part named file', async () => {
    expect((await upload(t.guest(), small, '/media', 'photo')).body.code).toBe('noFile');
    expect((await t.guest().post('/media', {})).body.code).toBe('noFile');
  });

  it('are for their owner and staff, and follow a guest who signs in', async () => {
    const [guest, shopper] = [t.guest(), await t.shopper()];
    const key = await keyOf(guest);
    const statuses = (...clients) =>
      Promise.all(clients.map(async (client) => (await client.get(`/media/${key}`)).status));
    expect(await statuses(guest, await t.staff(), t.guest(), shopper, t.anonymous)).toEqual([
      200, 200, 404, 404, 401,
    ]);
    expect((await t.anonymous.get(`/uploads/${key}`)).status).toBe(404);
    await shopper.post('/cart/merge', { deviceId: guest.deviceId });
    expect(await statuses(guest, shopper)).toEqual([404, 200]);
  });

  it("cannot be put in another person's cart", async () => {
    const personalization = { name: 'Ava', photo: await keyOf(t.guest()) };
    const { status, body } = await addToCart(t.guest(), frame.variantId, { personalization });
    expect([status, body.details.errors]).toEqual([400, { photo: { code: 'invalidPhoto' } }]);
  });

  it('are limited to 30 a day for a guest', async () => {
    const guest = t.guest();
    for (let count = 0; count < 30; count++) await keyOf(guest);
    expect((await upload(guest, small)).body.code).toBe('uploadQuota');
    t.advance(dayMs);
    expect((await upload(guest, small)).status).toBe(200);
  });

  it('expire unless a cart, an order or a message uses them', async () => {
    const shopper = await t.shopper();
    const keys = await Promise.all([0, 1, 2, 3].map(() => keyOf(shopper)));
    await shopper.post('/support/threads', { siteId: 'us', body: 'Like this?', photoKey: keys[2] });
    await makeOrder(t, { shopper, product: frame, personalization: { name: 'Ava', photo: keys[0] } });
    await addToCart(shopper, frame.variantId, { personalization: { name: 'Leo', photo: keys[1] } });
    const kept = async (days) => {
      t.advance(days * dayMs);
      await t.runSweeps('expire-photos');
      return Promise.all(keys.map(async (key) => Boolean(await t.shop.mediaStore.get(key))));
    };
    expect(await kept(13)).toEqual([true, true, true, true]);
    expect(await kept(2)).toEqual([true, true, true, false]);
  });

  it('go with the account, except while an open order needs them', async () => {
    const shopper = await t.shopper();
    const [ordered, loose] = [await keyOf(shopper), await keyOf(shopper)];
    const { order } = await makeOrder(t, {
      shopper,
      product: frame,
      status: 'shipped',
      personalization: { name: 'Ava', photo: ordered },
    });
    await shopper.delete('/account');
    await t.runJobs();
    expect([await t.shop.mediaStore.get(loose), await t.shop.mediaStore.get(ordered)]).toEqual([
      null,
      expect.any(Buffer),
    ]);

    const staff = await t.staff();
    await staff.post(`/admin/orders/${order.id}/actions`, { action: 'deliver' });
    t.advance(3_600_000);
    await t.runSweeps('expire-photos');
    expect(await t.shop.mediaStore.get(ordered)).toBeNull();
    expect((await staff.get(`/admin/order-lines/${order.lines[0].id}/workshop/0/svg`)).body.code).toBe(
      'erased',
    );
  });
});

describe('catalogue pictures', () => {
  it('have their designs served many at once, in the order asked for', async () => {
    const other = await addDesignedProduct(t, { fields: [{ type: 'name' }], slots: [nameSlot], preset: {} });
    const designIdOf = async ({ id }) =>
      (await t.anonymous.get(`/products/${id}`)).body.variants[0].artwork.designId;
    const [one, two] = [await designIdOf(other), await designIdOf(frame)];
    const { body } = await t.anonymous.get(`/designs?ids=${one},${two}`);
    expect(body.map(({ areas }) => areas[0].slots.length)).toEqual([1, 2]);
    expect((await t.anonymous.get(`/designs?ids=${one},missing`)).status).toBe(404);
    expect((await t.anonymous.get(`/designs?ids=${Array(49).fill(one)}`)).status).toBe(400);
  });

  const artworkOf = async ({ id }) => (await t.anonymous.get(`/products/${id}`)).body.variants[0].artwork;
  const darkest = async (picture, top) =>
    (await sharp(await sharp(picture).extract({ left: 0, top, width: 400, height: 60 }).toBuffer()).stats())
      .channels[0].min;

  it('are lasting WebP, and the base of a card has no name on it', async () => {
    const artwork = await artworkOf(frame);
    const [front, base] = [await fetchUrl(pictureUrl(artwork)), await fetchUrl(pictureUrl(artwork, 'base'))];
    expect(front.headers['cache-control']).toContain('immutable');
    expect(await sharp(front.bytes).metadata()).toMatchObject({ format: 'webp', width: 400 });
    expect(await darkest(front.bytes, 255)).toBeLessThan(100);
    expect(await darkest(base.bytes, 255)).toBeGreaterThan(240);
    expect(await darkest(base.bytes, 130)).toBeLessThan(100);
  });

  it('come as a close-up and as layers', async () => {
    const artwork = { ...(await artworkOf(frame)), blank: 'bauble/red/festive-pine' };
    const urls = [
      pictureUrl(artwork, 'detail', 600),
      pictureUrl(artwork, 'front', 200),
      layerUrl(artwork.blank, 'lighting', 400),
    ];
    const widths = urls.map(async (url) => (await sharp((await fetchUrl(url)).bytes).metadata()).width);
    expect(await Promise.all(widths)).toEqual([600, 200, 400]);
  });

  it('refuse other sizes and unknown parts', async () => {
    const artwork = await artworkOf(frame);
    const urls = [
      pictureUrl(artwork, 'front', 9999 as any),
      pictureUrl({ ...artwork, designId: 'none' }),
      pictureUrl({ ...artwork, blank: 'upload/../x' }),
      '/motifs/constructor',
    ];
    expect(await Promise.all(urls.map(async (url) => (await fetchUrl(url)).status))).toEqual([
      400, 404, 404, 404,
    ]);
  });

  it('are kept within a size, and loaded once for callers who ask together', async () => {
    const cached = byteCache(1, (bytes: Buffer) => bytes.length);
    const loads = [];
    const get = (key) => cached(key, async () => (loads.push(key), Buffer.alloc(400_000)));
    await Promise.all([get('a'), get('a')]);
    for (const key of ['b', 'c', 'b', 'a']) await get(key);
    expect(loads).toEqual(['a', 'b', 'c', 'a']);
  });
});

describe('the workshop', () => {
  const fileOf = async (order, format) =>
    (await t.staff()).get(`/admin/order-lines/${order.lines[0].id}/workshop/0/${format}`);

  it('gets files at physical size that show the cropped region upright', async () => {
    const shopper = await t.shopper();
    const photo = `${await keyOf(shopper, await phonePhoto())}#0,0,1.5,0`;
    const { order } = await makeOrder(t, {
      shopper,
      product: frame,
      personalization: { name: '<b>Ava</b>', photo },
    });
    const svg = (await fileOf(order, 'svg')).body;
    expect(svg).toContain('width="101.6mm" height="76.2mm"');
    expect(svg).not.toMatch(/<text|<b>/);

    const png = (await fileOf(order, 'png')).bytes;
    expect(await sharp(png).metadata()).toMatchObject({ width: 1200, height: 900, density: 300 });
    // The crop is the top left 600 px square: all of red, then blue below 450 px.
    const corners = [
      [0.27, 0.03],
      [0.73, 0.45],
      [0.27, 0.55],
    ];
    expect(await Promise.all(corners.map(([x, y]) => colourAt(png, x, y)))).toEqual(['#f00', '#f00', '#00f']);
    expect((await shopper.get(`/admin/order-lines/${order.lines[0].id}/workshop/0/svg`)).status).toBe(403);
  });

  it("makes no example, and keeps to the order's copy after the product is edited", async () => {
    const product = await addDesignedProduct(t, {
      fields: frame.fields.map(({ type, required }) => ({ type, required })),
      slots: [nameSlot, photoSlot],
    });
    const { order } = await makeOrder(t, { product, personalization: { name: 'Ava' } });
    const before = await fileOf(order, 'png');
    expect(
      (await sharp(before.bytes).extract({ left: 600, top: 300, width: 1, height: 1 }).raw().toBuffer())[3],
    ).toBe(0);

    product.setup.styles[0].artwork.design.areas[0].slots = [{ ...nameSlot, y: 0, font: 'Caveat' }];
    expect((await (await t.staff()).put(product.path, product.setup)).status).toBe(200);
    expect((await fileOf(order, 'png')).bytes.equals(before.bytes)).toBe(true);
    const later = await makeOrder(t, { product, personalization: { name: 'Ava' } });
    expect((await fileOf(later.order, 'png')).bytes.equals(before.bytes)).toBe(false);
  });

  it('gets plain outlines for a product without a design', async () => {
    const product = await addProduct(t.shop, { fields: [{ type: 'name' }] });
    const { order } = await makeOrder(t, { product, personalization: { name: 'Ava' } });
    expect((await fileOf(order, 'svg')).body).toMatch(/<path d="M[^"]{500,}" fill="#242122"/);
  });
});

describe('the server as the authority', () => {
  it('refuses a letter that the font lacks', async () => {
    const { status, body } = await addToCart(t.guest(), frame.variantId, {
      personalization: { name: 'Nguyễn' },
    });
    expect([status, body.message]).toEqual([400, 'We can’t make “ễ” on this product']);
  });

  it('measures the surface of a style whose ink shoppers choose', async () => {
    const { id } = await addDesignedProduct(t, { fields: [{ type: 'color' }], slots: [nameSlot] });
    const { variants } = (await t.anonymous.get(`/products/${id}`)).body;
    expect(variants[0].artwork.preset).toEqual({ surface: '#ffffff' });
  });

  it('changes nothing when staff send a bad set-up', async () => {
    const staff = await t.staff();
    const before = (await staff.get(frame.path)).body;
    const [style] = frame.setup.styles;
    const attempts = [
      { fields: [frame.fields[0], frame.fields[0]], styles: [] },
      { fields: [], styles: [{ ...style, id: randomUUID() }] },
      { fields: [], styles: [{ ...style, artwork: { ...style.artwork, blank: 'nothing' } }] },
    ];
    const statuses = await Promise.all(
      attempts.map(async (setup) => (await staff.put(frame.path, setup)).status),
    );
    expect(statuses).toEqual([400, 404, 404]);
    expect((await staff.get(frame.path)).body).toEqual(before);
  });
});
