import sharp from 'sharp';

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
