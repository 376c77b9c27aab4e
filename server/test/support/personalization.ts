import sharp from 'sharp';
import { addProduct } from './fixtures';

/** Red, green, blue and yellow quarters in reading order. */
export function quartersPhoto(width = 1200, height = 900) {
  const fills = ['#f00', '#0f0', '#00f', '#ff0'].map(
    (fill, index) => `<rect x="${index % 2}" y="${index >> 1}" width="1" height="1" fill="${fill}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 2 2" preserveAspectRatio="none">${fills.join('')}</svg>`;
  return sharp(Buffer.from(svg)).removeAlpha();
}

/** As a phone held upright saves it: lying on its side, with an orientation and a location. */
export const phonePhoto = () =>
  quartersPhoto()
    .rotate(-90)
    .png()
    .toBuffer()
    .then((lying) =>
      sharp(lying)
        .withMetadata({ orientation: 6 })
        .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
        .jpeg()
        .toBuffer(),
    );

export function upload(client, bytes: Buffer, path = '/media', part = 'file') {
  const form = new FormData();
  form.set(part, new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return client.post(path, form);
}

/** The colour at a point given in shares of the width and height, to the nearest of off and on. */
export async function colourAt(image: Buffer, across: number, down: number) {
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true });
  const at = (Math.floor(down * info.height) * info.width + Math.floor(across * info.width)) * info.channels;
  return `#${[...data.subarray(at, at + 3)].map((value) => (value > 127 ? 'f' : '0')).join('')}`;
}

/** Adds a product and gives its style a design on an uploaded white blank, as staff would in the console. */
export async function addDesignedProduct(t, { fields, slots, area = {}, preset = {}, siteId = 'us' }: any) {
  const staff = await t.staff();
  const product = await addProduct(t.shop, { siteId, fields });
  const white = await sharp({ create: { width: 800, height: 800, channels: 3, background: '#fff' } })
    .png()
    .toBuffer();
  const { blank } = (await upload(staff, white, '/admin/uploads')).body;
  const design = {
    areas: [
      { x: 500, y: 500, width: 800, height: 600, rotation: 0, shape: 'rect', widthMm: 101.6, slots, ...area },
    ],
  };
  const setup = {
    fields: product.fields,
    styles: [{ id: product.variantId, artwork: { design, blank, preset } }],
  };
  const path = `/admin/products/${product.id}/personalization`;
  const saved = await staff.put(path, setup);
  if (saved.status !== 200) throw new Error(saved.body.message);
  return { ...product, setup, path };
}
