import type { Page } from '@giftshop/contract/http/schemas';
import type {
  Promotion,
  PromotionDraft,
  PromotionPreview,
  PromotionQuery,
  PromotionReport,
} from '@giftshop/contract/promotions/schemas';
import { conflict } from '../../shop/refusal';
import type { Shop } from '../../shop/shop';
import { raiseRevision } from '../sites/repository';
import { refreshSites, siteOf } from '../sites/service';
import { planPromotion } from './plan';
import { loadPriceBook } from './price-book';
import { insertPromotion } from './repository';
import * as repository from './staff-repository';
import type { PromotionRow } from './tables';

const exampleCount = 8;

function describe({ startsAt, endsAt, ...row }: PromotionRow, now: Date): Promotion {
  const state =
    endsAt <= startsAt ? 'cancelled' : endsAt <= now ? 'ended' : startsAt <= now ? 'live' : 'scheduled';
  return { ...row, state, startsAt: startsAt.toISOString(), endsAt: endsAt.toISOString() };
}

export async function previewPromotion(shop: Shop, draft: PromotionDraft): Promise<PromotionPreview> {
  const { site, productIds, startsAt, endsAt } = await planPromotion(shop, draft);
  const { percentOff, audience } = draft;
  const now = shop.clock.now();
  const book = await loadPriceBook(shop.db, site, now);
  const terms = { id: 'draft', percentOff, audience, startsAt: startsAt.getTime(), endsAt: endsAt.getTime() };
  const priced = (await repository.firstStylesOf(shop.db, productIds)).map((style) => ({
    ...style,
    ...book.quote(style, startsAt, audience === 'offers', terms),
    variantId: style.id,
  }));
  const surprising = priced
    .filter(({ shownPercent }) => shownPercent !== percentOff)
    .slice(0, exampleCount / 2);
  const asPlanned = priced.filter(({ shownPercent }) => shownPercent === percentOff);
  const overlaps = await repository.overlappingPromotions(shop.db, site.id, startsAt, endsAt, productIds);
  return {
    startsAt: startsAt.toISOString(),
    endsAt: endsAt.toISOString(),
    productCount: productIds.length,
    overlaps: overlaps.map(({ promotion, sharedProducts }) => ({
      ...describe(promotion, now),
      sharedProducts,
    })),
    understatedProducts: priced.filter(({ shownPercent, price }) => price > 0 && shownPercent < percentOff)
      .length,
    examples: [...surprising, ...asPlanned].slice(0, exampleCount),
  };
}

export async function schedulePromotion(shop: Shop, draft: PromotionDraft): Promise<Promotion> {
  const { productIds, startsAt, endsAt } = await planPromotion(shop, draft);
  const { siteId, name, percentOff, audience } = draft;
  const now = shop.clock.now();
  const row = await shop.db.transaction(async (tx) => {
    const values = { siteId, name, percentOff, audience, startsAt, endsAt, createdAt: now };
    const inserted = await insertPromotion(tx, values, productIds);
    await raiseRevision(tx, siteId, 'priceRevision');
    return inserted;
  });
  await refreshSites(shop);
  return describe(row, now);
}

export async function endPromotion(shop: Shop, id: string): Promise<Promotion> {
  const now = shop.clock.now();
  const row = await shop.db.transaction(async (tx) => {
    const ended = await repository.endPromotionAt(tx, id, now);
    if (!ended) throw conflict('notRunning', 'That promotion is neither live nor scheduled.');
    await raiseRevision(tx, ended.siteId, 'priceRevision');
    return ended;
  });
  await refreshSites(shop);
  return describe(row, now);
}

export async function reportPromotions(shop: Shop, query: PromotionQuery): Promise<Page<PromotionReport>> {
  const now = shop.clock.now();
  const { rows, total } = await repository.listPromotions(
    shop.db,
    { ...query, site: siteOf(shop, query.site).id },
    now,
  );
  const ids = rows.map(({ id }) => id);
  const [counts, sales] = await Promise.all([
    repository.countPromotedProducts(shop.db, ids),
    repository.salesOfPromotions(shop.db, ids),
  ]);
  const items = rows.map((row) => ({
    ...(sales.find(({ id }) => id === row.id) ?? { orders: 0, units: 0, revenue: 0, discount: 0 }),
    ...describe(row, now),
    productCount: counts.find(({ id }) => id === row.id)?.count ?? 0,
  }));
  return { items, total };
}
