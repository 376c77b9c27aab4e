import { createHash } from 'node:crypto';
import { apiPrefix } from '@giftshop/contract/http/protocol';
import type { PublicUpload } from '@giftshop/contract/media/schemas';
import { notFound } from '../../shop/refusal';
import { perShop, type Shop } from '../../shop/shop';
import { byteCache } from './byte-cache';
import { cleanImage, shrinkToWebp } from './clean-image';
import { pictureLane } from './image-work';

/** An artwork's blank that starts with this is a photograph that staff uploaded. */
export const uploadedBlank = 'upload/';

/** The prefix keeps these apart from shoppers' photos in the store. */
const storeKey = (id: string) => `public-${id}`;

/** Stores a product picture or a photograph of a blank, named by its content. */
export async function savePublicPicture(shop: Shop, upload: Buffer): Promise<PublicUpload> {
  const { bytes, width, height } = await cleanImage(upload);
  const id = createHash('sha256').update(bytes).digest('hex').slice(0, 32);
  await shop.mediaStore.put(storeKey(id), bytes);
  return { url: `${apiPrefix}/uploads/${id}`, blank: uploadedBlank + id, width, height };
}

export async function readPublicOriginal(shop: Shop, id: string): Promise<Buffer> {
  const bytes = /^[\da-f]{32}$/.test(id) && (await shop.mediaStore.get(storeKey(id)));
  if (!bytes) throw notFound('That picture');
  return bytes;
}

const shrunk = perShop(() => byteCache<Buffer>(24, (bytes) => bytes.length));

export const readPublicPicture = (shop: Shop, id: string, width: number) =>
  shrunk(shop)(`${width} ${id}`, () =>
    pictureLane.run(async () => shrinkToWebp(await readPublicOriginal(shop, id), width)),
  );
