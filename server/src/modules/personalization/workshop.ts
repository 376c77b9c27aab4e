import type { PrintArea } from '@giftshop/contract/personalization/design';
import { drawArea } from '@giftshop/contract/personalization/engine/draw';
import type { Photo } from '@giftshop/contract/personalization/engine/masks';
import { round, toSvg } from '@giftshop/contract/personalization/engine/shapes';
import type { WorkshopAreas, WorkshopFormat } from '@giftshop/contract/personalization/staff-schemas';
import { madeValues, photoKeysOf } from '@giftshop/contract/personalization/values';
import sharp from 'sharp';
import type { StaffMember } from '../../shop/caller';
import { conflict, notFound } from '../../shop/refusal';
import type { Shop } from '../../shop/shop';
import { photoLane } from '../media/image-work';
import { describePhoto, readPhoto } from '../media/service';
import { findReplacementToMake } from '../returns/repository';
import { suppliesFor } from './library';
import { findLineToMake } from './repository';

const printDpi = 300;
const mmPerInch = 25.4;
const mostPixels = 100e6;
const previewSide = 480;

const sizeOf = ({ width, height, widthMm }: PrintArea) => ({
  widthMm,
  heightMm: round((widthMm * height) / width),
});

async function requireLine(shop: Shop, lineId: string) {
  const found = (await findLineToMake(shop.db, lineId)) ?? (await findReplacementToMake(shop.db, lineId));
  if (!found) throw notFound('That order line');
  const { fields, personalization, artwork, design } = found.line;
  if (fields.some(({ id, required }) => required && !personalization[id])) {
    throw conflict('erased', 'The shopper deleted their account, and this line’s text and photos with it.');
  }
  const values = madeValues({
    fields,
    preset: artwork?.preset ?? {},
    values: personalization,
    locale: found.locale,
  });
  return { design, values, photoKeys: photoKeysOf(fields, personalization) };
}

export async function listWorkshopAreas(shop: Shop, lineId: string): Promise<WorkshopAreas> {
  const { design } = await requireLine(shop, lineId);
  return design.areas.flatMap((area, index) => (area.slots.length > 0 ? { index, ...sizeOf(area) } : []));
}

async function embeddedPhoto(shop: Shop, staff: StaffMember, key: string): Promise<[string, Photo]> {
  const { width, height } = await describePhoto(shop, staff, key);
  const { bytes, type } = await readPhoto(shop, staff, key);
  return [key, { width, height, href: `data:${type};base64,${bytes.toString('base64')}` }];
}

/** One print area of an order line, drawn from the order's own copy by the code that drew the preview. */
export async function workshopFile(
  shop: Shop,
  staff: StaffMember,
  lineId: string,
  index: number,
  format: WorkshopFormat,
): Promise<Buffer> {
  const { design, values, photoKeys } = await requireLine(shop, lineId);
  const area = design.areas[index];
  if (!area) throw notFound('That print area');
  const { widthMm, heightMm } = sizeOf(area);
  const pixelsPerMm = format === 'preview' ? previewSide / Math.max(widthMm, heightMm) : printDpi / mmPerInch;
  const pixels = (mm: number) => Math.max(1, Math.round(mm * pixelsPerMm));
  if (format === 'png' && pixels(widthMm) * pixels(heightMm) > mostPixels) {
    throw conflict('tooManyPixels', 'This print area is too large for a 300 dpi PNG. Use the SVG.');
  }

  return photoLane.run(async () => {
    const photos = Object.fromEntries(
      await Promise.all(photoKeys.map((key) => embeddedPhoto(shop, staff, key))),
    );
    const shapes = drawArea(area, values, { ...(await suppliesFor(shop, design, values)), photos });
    const view = { ...area, x: 0, y: 0 };
    if (format === 'svg') return Buffer.from(toSvg(shapes, view, `${widthMm}mm`, `${heightMm}mm`));
    // An embedded photo can exceed the XML parser's usual 10 MB for one attribute.
    return sharp(Buffer.from(toSvg(shapes, view, pixels(widthMm), pixels(heightMm))), { unlimited: true })
      .withDensity(printDpi)
      .png()
      .toBuffer();
  });
}
