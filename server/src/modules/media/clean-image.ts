import { maxPhotoMegapixels } from '@giftshop/contract/media/limits';
import sharp from 'sharp';
import { invalid, Refusal } from '../../shop/refusal';
import { fineWebp, photoLane } from './image-work';

export interface CleanImage {
  bytes: Buffer;
  format: 'jpeg' | 'png';
  width: number;
  height: number;
}

/** Half a metre at 300 dpi. */
const longestSide = 6000;

/** Goes by the first bytes, so that no other decoder ever sees a stranger's file. */
function requireJpegOrPng(bytes: Buffer): void {
  const start = bytes.toString('latin1', 0, 12);
  if (start.startsWith('\xff\xd8\xff') || start.startsWith('\x89PNG\r\n')) return;
  if (bytes.length === 0) throw invalid('emptyFile', 'The file is empty.');
  if (/^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s.test(start)) {
    throw new Refusal(415, 'heicPhoto', 'This is a HEIC photo. Save it as JPEG or PNG and try again.');
  }
  throw new Refusal(415, 'notAPhoto', 'Use a JPEG or PNG photo.');
}

function damaged(): never {
  throw invalid('damagedPhoto', 'This photo is damaged or incomplete. Choose another.');
}

/** Re-encodes a photo upright, in sRGB and without any metadata. Only transparency keeps it a PNG. */
export async function cleanImage(upload: Buffer): Promise<CleanImage> {
  requireJpegOrPng(upload);
  // Some phones write harmless warnings into every JPEG.
  const image = sharp(upload, { failOn: 'error', limitInputPixels: false, autoOrient: true });
  const { width, height, hasAlpha } = await image.metadata().catch(damaged);
  if (width * height > maxPhotoMegapixels * 1e6) {
    throw new Refusal(
      413,
      'tooManyPixels',
      `This photo has more than ${maxPhotoMegapixels} megapixels. Choose a smaller one.`,
    );
  }
  image.resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true });
  if (hasAlpha) image.png();
  else image.jpeg({ quality: 92, chromaSubsampling: '4:4:4' });
  const { data, info } = await photoLane.run(() =>
    image.toBuffer({ resolveWithObject: true }).catch(damaged),
  );
  return { bytes: data, format: hasAlpha ? 'png' : 'jpeg', width: info.width, height: info.height };
}

export const shrinkToWebp = (bytes: Buffer, width: number) =>
  sharp(bytes)
    .resize(width, width * 2, { fit: 'inside', withoutEnlargement: true })
    .webp(fineWebp)
    .toBuffer();
