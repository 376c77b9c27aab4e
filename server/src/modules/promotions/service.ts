import type { Page } from '@giftshop/contract/http/schemas';
import type {
  Promotion,
  PromotionDraft,
  PromotionQuery,
  PromotionReport,
} from '@giftshop/contract/promotions/schemas';
import { conflict } from '../../shop/refusal';
import type { Shop } from '../../shop/shop';
import { raiseRevision } from '../sites/repository';
import { refreshSites, siteOf } from '../sites/service';
import { planPromotion } from './plan';
import { insertPromotion } from './repository';
import * as repository from './staff-repository';
import type { PromotionRow } from './tables';

export function describePromotion({ startsAt, endsAt, ...row }: PromotionRow, now: Date): Promotion {
  const state =
    endsAt <= startsAt ? 'cancelled' : endsAt <= now ? 'ended' : startsAt <= now ? 'live' : 'scheduled';
  return { ...row, state, startsAt: startsAt.toISOString(), endsAt: endsAt.toISOString() };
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
  return describePromotion(row, now);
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
  return describePromotion(row, now);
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
    ...describePromotion(row, now),
    productCount: counts.find(({ id }) => id === row.id)?.count ?? 0,
  }));
  return { items, total };
}
