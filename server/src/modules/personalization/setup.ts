import { createHash } from 'node:crypto';
import { isFamilySet } from '@giftshop/contract/personalization/fields';
import type { Artwork } from '@giftshop/contract/personalization/schemas';
import type { DraftArtwork, Setup, SetupChange } from '@giftshop/contract/personalization/staff-schemas';
import type { Db } from '../../db/database';
import { notFound } from '../../shop/refusal';
import type { Shop } from '../../shop/shop';
import { pictureLane } from '../media/image-work';
import { lockCatalogue } from '../products/record-repository';
import { raiseRevision } from '../sites/repository';
import { refreshSites, siteOf } from '../sites/service';
import { surfaceOf } from './blanks';
import { designOf } from './library';
import { findSetup, insertDesign, replaceFields, setArtwork } from './repository';

async function requireSetup(shop: Shop, productId: string) {
  const setup = await findSetup(shop.db, productId);
  if (!setup) throw notFound('That product');
  return setup;
}

/** A product's fields and each style's artwork, as the console edits them. */
export async function readSetup(shop: Shop, productId: string): Promise<Setup> {
  const { product, fields, styles } = await requireSetup(shop, productId);
  return {
    title: product.title,
    locale: siteOf(shop, product.siteId).locale,
    fields,
    styles: await Promise.all(
      styles.map(async ({ id, styleName, artwork }) => ({
        id,
        styleName,
        artwork: artwork && { ...artwork, design: await designOf(shop, shop.db, artwork.designId) },
      })),
    ),
  };
}

/** Named by its content, so an edit leaves every other product that shares the old design alone. */
async function storeArtwork(tx: Db, { design, blank, preset }: DraftArtwork): Promise<Artwork> {
  const designId = createHash('sha256').update(JSON.stringify(design)).digest('hex').slice(0, 20);
  await insertDesign(tx, designId, design);
  return { designId, blank, preset };
}

export async function saveSetup(
  shop: Shop,
  productId: string,
  { fields, styles }: SetupChange,
): Promise<Setup> {
  const current = await requireSetup(shop, productId);
  const offersInk = fields.some(({ type }) => type === 'color' || type === 'material');
  const checked: SetupChange['styles'] = [];
  for (const { id, artwork } of styles) {
    const style = current.styles.find((style) => style.id === id);
    if (!style) throw notFound('That style');
    // Measuring also proves that a new blank exists.
    const measures = artwork && (offersInk || artwork.blank !== style.artwork?.blank);
    const surface = measures && (await pictureLane.run(() => surfaceOf(shop, artwork)));
    const preset = { ...artwork?.preset, ...(offersInk && surface && { surface }) };
    checked.push({ id, artwork: artwork && { ...artwork, preset } });
  }
  const familySet = isFamilySet(fields);
  await shop.db.transaction(async (tx) => {
    await lockCatalogue(tx, current.product.siteId);
    await replaceFields(tx, productId, fields, familySet);
    for (const { id, artwork } of checked)
      await setArtwork(tx, id, artwork && (await storeArtwork(tx, artwork)));
    await raiseRevision(tx, current.product.siteId, 'catalogRevision');
  });
  await refreshSites(shop);
  return readSetup(shop, productId);
}
