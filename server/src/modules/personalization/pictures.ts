import type { Design } from '@giftshop/contract/personalization/design';
import { canvasSize } from '@giftshop/contract/personalization/limits';
import { drawDesign } from '@giftshop/contract/personalization/engine/draw';
import { type Box, type Shape, toSvg } from '@giftshop/contract/personalization/engine/shapes';
import {
  type BlankLayer,
  pictureUrl,
  type PictureView,
  type PictureWidth,
} from '@giftshop/contract/personalization/picture-urls';
import type { Artwork } from '@giftshop/contract/personalization/schemas';
import { basePart } from '@giftshop/contract/personalization/person-places';
import { closeUpOf, onCanvas, wholeCanvas } from '@giftshop/contract/personalization/views';
import sharp, { type OverlayOptions } from 'sharp';
import { perShop, type Shop } from '../../shop/shop';
import { byteCache } from '../media/byte-cache';
import { fineWebp, pictureLane } from '../media/image-work';
import { cardSize } from '../media/public-pictures';
import { blankOf } from './blanks';
import { designOf, suppliesFor } from './library';

const cacheOf = perShop(() => byteCache<Buffer>(48, (bytes) => bytes.length));

/** Cards are drawn by the dozen. This saves a sixth of their time for a sixth more bytes, but would show when large. */
const quickWebp = { quality: 82, effort: 0 };

/** In whole pixels of the full-size blank, and not so close that it blurs. */
function closeUp(design: Design): Box {
  const view = closeUpOf(design, 1);
  const side = 2 * Math.round(Math.min(Math.max(view.width, 540), 800) / 2);
  return onCanvas({ x: Math.round(view.x), y: Math.round(view.y), width: side, height: side });
}

/** Only the part of the picture around the print areas, since drawing and blending cost by the pixel. */
function artOverlay(shapes: Shape[], design: Design, frame: Box, width: number): OverlayOptions {
  const around = closeUpOf(design, 1);
  const unitsPerPx = frame.width / width;
  const side = Math.min(width, Math.ceil(around.width / unitsPerPx));
  const place = (centre: number, frameCentre: number) => {
    const wanted = Math.round((centre - frameCentre) / unitsPerPx + (width - side) / 2);
    const px = Math.min(Math.max(wanted, 0), width - side);
    return { px, centre: frameCentre + (px - (width - side) / 2) * unitsPerPx };
  };
  const [across, down] = [place(around.x, frame.x), place(around.y, frame.y)];
  const view = { x: across.centre, y: down.centre, width: side * unitsPerPx, height: side * unitsPerPx };
  return { input: Buffer.from(toSvg(shapes, view, side)), left: across.px, top: down.px };
}

async function renderPicture(
  shop: Shop,
  artwork: Artwork,
  view: PictureView,
  width: number,
): Promise<Buffer> {
  const whole = await designOf(shop, shop.db, artwork.designId);
  const design = view === 'base' ? basePart(whole) : whole;
  const frame = view === 'detail' ? closeUp(design) : wholeCanvas;
  const { base, lighting } = await blankOf(shop, artwork.blank, view === 'detail' ? canvasSize : width);
  const framed = (layer: Buffer) =>
    view === 'detail'
      ? sharp(layer)
          .extract({
            left: frame.x - frame.width / 2,
            top: frame.y - frame.height / 2,
            width: frame.width,
            height: frame.height,
          })
          .resize(width, width)
      : sharp(layer);

  const shapes = drawDesign(design, artwork.preset, await suppliesFor(shop, design, artwork.preset));
  const overlays = [artOverlay(shapes, design, frame, width)];
  if (lighting) {
    overlays.push({
      input: view === 'detail' ? await framed(lighting).png({ compressionLevel: 0 }).toBuffer() : lighting,
    });
  }
  const webp = width > cardSize ? fineWebp : quickWebp;
  return framed(base).composite(overlays).removeAlpha().webp(webp).toBuffer();
}

export const pictureOf = (shop: Shop, artwork: Artwork, view: PictureView, width: PictureWidth) =>
  cacheOf(shop)(pictureUrl(artwork, view, width), () =>
    pictureLane.run(() => renderPicture(shop, artwork, view, width)),
  );

async function renderLayer(shop: Shop, blank: string, layer: BlankLayer, width: number): Promise<Buffer> {
  const { base, lighting } = await blankOf(shop, blank, width);
  const clear = { create: { width: 1, height: 1, channels: 4, background: 'transparent' } } as const;
  const bytes = layer === 'blank' ? base : lighting;
  return (bytes ? sharp(bytes) : sharp(clear)).webp(fineWebp).toBuffer();
}

export const layerOf = (shop: Shop, blank: string, layer: BlankLayer, width: PictureWidth) =>
  cacheOf(shop)(`${layer} ${width} ${blank}`, () =>
    pictureLane.run(() => renderLayer(shop, blank, layer, width)),
  );
