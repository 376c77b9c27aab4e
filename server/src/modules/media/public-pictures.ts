import { createHash } from 'node:crypto';
import { apiPrefix } from '@giftshop/contract/http/protocol';
import type { PublicUpload } from '@giftshop/contract/media/schemas';
import sharp from 'sharp';
import { notFound } from '../../shop/refusal';
import { perShop, type Shop } from '../../shop/shop';
import { byteCache } from './byte-cache';
import { cleanImage, shrinkToWebp } from './clean-image';
import { photoLane, pictureLane } from './image-work';

/** An artwork's blank that starts with this is a photograph that staff uploaded. */
export const uploadedBlank = 'upload/';

/** In pixels. A page of cards shows many blanks, so each is stored at this size too. */
export const cardSize = 400;

/** As a prefix, it keeps these apart from shoppers' photos in the store. */
type Kind = 'public' | 'card';
const storeKey = (kind: Kind, id: string) => `${kind}-${id}`;

/** JPEG is the smallest to keep and the quickest to decode. */
const fitSquare = (bytes: Buffer, size: number) =>
  sharp(bytes)
    .resize(size, size, { fit: 'contain', background: 'white' })
    .flatten({ background: 'white' })
    .jpeg({ quality: 94, chromaSubsampling: '4:4:4' })
    .toBuffer();

/** Stores a product picture or a photograph of a blank, named by its content. */
export async function savePublicPicture(shop: Shop, upload: Buffer): Promise<PublicUpload> {
  const { bytes, width, height } = await cleanImage(upload);
  const id = createHash('sha256').update(bytes).digest('hex').slice(0, 32);
  await shop.mediaStore.put(storeKey('public', id), bytes);
  await shop.mediaStore.put(storeKey('card', id), await photoLane.run(() => fitSquare(bytes, cardSize)));
  return { url: `${apiPrefix}/uploads/${id}`, blank: uploadedBlank + id, width, height };
}

async function readStored(shop: Shop, kind: Kind, id: string): Promise<Buffer> {
  const bytes = /^[\da-f]{32}$/.test(id) && (await shop.mediaStore.get(storeKey(kind, id)));
  if (!bytes) throw notFound('That picture');
  return bytes;
}

/** The picture on a white square of `size` pixels. */
export async function readPublicSquare(shop: Shop, id: string, size: number): Promise<Buffer> {
  return size === cardSize
    ? readStored(shop, 'card', id)
    : fitSquare(await readStored(shop, 'public', id), size);
}

const shrunk = perShop(() => byteCache<Buffer>(24, (bytes) => bytes.length));

export const readPublicPicture = (shop: Shop, id: string, width: number) =>
  shrunk(shop)(`${width} ${id}`, () =>
    pictureLane.run(async () => shrinkToWebp(await readStored(shop, 'public', id), width)),
  );
