import { isCutShort } from '@giftshop/contract/media/cut-short';
import { maxPhotoBytes } from '@giftshop/contract/media/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { ApiError } from '../api/errors';
import type { PhotoFile, PickedPhoto } from './pickedPhoto';

/** 35 cm square at 300 dpi. Only a photo with more pixels than this loses any. */
const maxPixels = 4096 * 4096;
const heic = /^image\/hei[cf]/;

const refusal = (code: 'notAPhoto' | 'photoTooLarge' | 'damagedPhoto' | 'heicPhoto') =>
  new ApiError(code, code, 400);

async function compress(photo: PickedPhoto): Promise<PhotoFile> {
  const { width, height } = await photo.measure();
  const shrink = Math.sqrt(maxPixels / (width * height));
  // A PNG stays one, for its transparency, and saving it again could only make it larger.
  const png = photo.mimeType === 'image/png';
  if (png && shrink >= 1) return photo;
  const edit = ImageManipulator.manipulate(photo.uri);
  if (shrink < 1) edit.resize({ width: Math.floor(width * shrink) });
  const image = await edit.renderAsync();
  const { uri } = await image.saveAsync({ format: png ? SaveFormat.PNG : SaveFormat.JPEG, compress: 0.88 });
  image.release();
  edit.release();
  return { uri, mimeType: png ? 'image/png' : 'image/jpeg' };
}

/** Checks a photo and compresses it for the upload. HEIC becomes JPEG. */
export async function preparePhoto(photo: PickedPhoto): Promise<PhotoFile> {
  const isHeic = heic.test(photo.mimeType);
  if (!isHeic && !/^image\/(jpe?g|png)$/.test(photo.mimeType)) throw refusal('notAPhoto');
  if (photo.bytes > maxPhotoBytes) throw refusal('photoTooLarge');
  if (!isHeic && isCutShort(await photo.read())) throw refusal('damagedPhoto');
  return compress(photo).catch(() => Promise.reject(refusal(isHeic ? 'heicPhoto' : 'damagedPhoto')));
}
