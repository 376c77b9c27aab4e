import type { PromotionTerms } from '@giftshop/contract/promotions/price';
import type { PromotionDraft, PromotionPreview } from '@giftshop/contract/promotions/schemas';
import type { Shop } from '../../shop/shop';
import { entryAt, findProduct, type Catalogue } from '../catalog/snapshot/catalogue';
import { catalogSettled } from '../catalog/snapshots';
import { planPromotion } from './plan';
import { loadPriceBook, type PriceBook } from './price-book';
import { describePromotion } from './service';

const exampleCount = 8;

/** The first style of each product that is on sale, as it would be priced at the start. */
function pricesAtStart(catalogue: Catalogue, book: PriceBook, draft: PromotionTerms, productIds: string[]) {
  const start = new Date(draft.startsAt);
  return productIds.flatMap((productId) => {
    const product = findProduct(catalogue, productId);
    if (product === undefined) return [];
    const { title, styles } = entryAt(catalogue, product);
    return styles.slice(0, 1).map((style) => {
      const { id: variantId, styleName, price } = style;
      const { salePrice, wasPrice, shownPercent } = book.quote(
        style,
        start,
        draft.audience === 'offers',
        draft,
      );
      return { variantId, title, styleName, price, salePrice, wasPrice, shownPercent };
    });
  });
}

/** Largest discount first. */
function overlapsOf(book: PriceBook, draft: PromotionTerms, productIds: string[], now: Date) {
  const shared = new Map<string, number>();
  for (const productId of productIds) {
    for (const { id, startsAt, endsAt } of book.promotionsOf(productId)) {
      if (Math.max(startsAt, draft.startsAt) < Math.min(endsAt, draft.endsAt))
        shared.set(id, (shared.get(id) ?? 0) + 1);
    }
  }
  return book.promotions
    .filter(({ id }) => shared.has(id))
    .sort((a, b) => b.percentOff - a.percentOff || a.startsAt.getTime() - b.startsAt.getTime())
    .map((row) => ({ ...describePromotion(row, now), sharedProducts: shared.get(row.id) ?? 0 }));
}

export async function previewPromotion(shop: Shop, draft: PromotionDraft): Promise<PromotionPreview> {
  const { site, productIds, startsAt, endsAt } = await planPromotion(shop, draft);
  const { percentOff, audience } = draft;
  const terms = { id: 'draft', percentOff, audience, startsAt: startsAt.getTime(), endsAt: endsAt.getTime() };
  const now = shop.clock.now();
  const book = await loadPriceBook(shop.db, site, now);
  const priced = pricesAtStart((await catalogSettled(shop, site.id)).catalogue, book, terms, productIds);
  const surprising = priced.filter(({ shownPercent }) => shownPercent !== percentOff);
  const asPlanned = priced.filter(({ shownPercent }) => shownPercent === percentOff);
  return {
    startsAt: startsAt.toISOString(),
    endsAt: endsAt.toISOString(),
    productCount: productIds.length,
    overlaps: overlapsOf(book, terms, productIds, now),
    understatedProducts: surprising.filter(
      ({ shownPercent, price }) => price > 0 && shownPercent < percentOff,
    ).length,
    examples: [...surprising.slice(0, exampleCount / 2), ...asPlanned].slice(0, exampleCount),
  };
}
