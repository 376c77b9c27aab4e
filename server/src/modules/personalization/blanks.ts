import { canvasSize } from '@giftshop/contract/personalization/limits';
import type { DraftArtwork } from '@giftshop/contract/personalization/staff-schemas';
import sharp from 'sharp';
import type { BlankLayers } from '../../adapters/blank-source';
import { notFound } from '../../shop/refusal';
import { perShop, type Shop } from '../../shop/shop';
import { byteCache } from '../media/byte-cache';
import { cardSize, readPublicSquare, uploadedBlank } from '../media/public-pictures';

const cacheOf = perShop(() =>
  byteCache<BlankLayers>(64, ({ base, lighting }) => base.length + (lighting?.length ?? 0)),
);

/** From the size of cards, at which a blank is nearly always at hand. */
async function shrinkBlank(shop: Shop, key: string, size: number): Promise<BlankLayers> {
  const { base, lighting } = await blankOf(shop, key, cardSize);
  const shrink = (layer: Buffer) => sharp(layer).resize(size).png().toBuffer();
  return { base: await shrink(base), lighting: lighting && (await shrink(lighting)) };
}

async function loadBlank(shop: Shop, key: string, size: number): Promise<BlankLayers> {
  if (size < cardSize) return shrinkBlank(shop, key, size);
  if (key.startsWith(uploadedBlank))
    return { base: await readPublicSquare(shop, key.slice(uploadedBlank.length), size), lighting: null };
  const layers = await shop.blanks(key, size);
  if (!layers) throw notFound('That blank');
  return layers;
}

/** A blank's layers, `size` pixels square. Drawing one costs many times more than decorating it. */
export const blankOf = (shop: Shop, key: string, size: number) =>
  cacheOf(shop)(`${size} ${key}`, () => loadBlank(shop, key, size));

/** The blank's colour around the middle of the first print area, as `#rrggbb`. */
export async function surfaceOf(shop: Shop, { blank, design }: DraftArtwork): Promise<string> {
  const cells = 20;
  const { base } = await blankOf(shop, blank, cardSize);
  const pixels = await sharp(base).resize(cells).toColourspace('srgb').raw().toBuffer();
  const cellAt = (position = 0) => Math.min(cells - 1, Math.floor((position / canvasSize) * cells));
  const [area] = design.areas;
  const at = (cellAt(area?.y) * cells + cellAt(area?.x)) * 3;
  return `#${pixels.toString('hex', at, at + 3)}`;
}
