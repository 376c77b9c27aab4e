import type { Design, Motif } from '@giftshop/contract/personalization/design';
import type { Supplies } from '@giftshop/contract/personalization/engine/draw';
import { needsOf } from '@giftshop/contract/personalization/needs';
import type { DesignValues } from '@giftshop/contract/personalization/values';
import { LRUCache } from 'lru-cache';
import type { Db } from '../../db/database';
import { notFound } from '../../shop/refusal';
import { perShop, type Shop } from '../../shop/shop';
import { fonts } from './fonts';
import { optionMotif } from './option-art/option-motifs';
import { findDesign, findMotif, listMotifIds } from './repository';

// Loads are not shared between callers: one inside a transaction must not wait for one outside it.
const known = perShop(() => ({
  designs: new LRUCache<string, Design>({ max: 4000 }),
  motifs: new LRUCache<string, Motif>({ max: 500 }),
}));

export async function designOf(shop: Shop, db: Db, id: string): Promise<Design> {
  const design = known(shop).designs.get(id) ?? (await findDesign(db, id));
  if (!design) throw notFound('That design');
  known(shop).designs.set(id, design);
  return design;
}

export async function motifOf(shop: Shop, id: string): Promise<Motif | undefined> {
  const motif = optionMotif(id) ?? known(shop).motifs.get(id) ?? (await findMotif(shop.db, id));
  known(shop).motifs.set(id, motif);
  return motif;
}

/** The fonts and motifs to draw a design with. */
export async function suppliesFor(shop: Shop, design: Design, values: DesignValues): Promise<Supplies> {
  const { motifIds } = needsOf(design, values);
  const motifs = await Promise.all(motifIds.map(async (id) => [id, await motifOf(shop, id)] as const));
  return { fonts, motifs: Object.fromEntries(motifs) };
}

export const storedMotifIds = (shop: Shop) => listMotifIds(shop.db);
