import { dayMs } from '../calendar/dates';

export const maxPercentOff = 30;
const referenceWindowMs = 30 * dayMs;
/** No promotion runs longer, and under the EU rule an older price cut is no longer shown as one. */
export const longestReductionMs = 366 * dayMs;
/** How far back promotions and list prices can matter to a quote. */
export const priceMemoryMs = longestReductionMs + referenceWindowMs;

export type Audience = 'everyone' | 'offers';

/** Times are epoch milliseconds; the start is inclusive and the end exclusive. */
export interface PromotionTerms {
  id: string;
  percentOff: number;
  startsAt: number;
  endsAt: number;
  audience: Audience;
}

/** A list price that held until the given time. */
export interface FormerPrice {
  price: number;
  until: number;
}

export interface PriceFacts {
  price: number;
  compareAtPrice: number | null;
  /** Every promotion of the product: past, live and planned. */
  promotions: readonly PromotionTerms[];
  /** Oldest first. */
  formerPrices: readonly FormerPrice[];
}

export interface PriceContext {
  now: number;
  /** The shopper has Offers on. */
  hasOffers: boolean;
  euPriceRule: boolean;
}

export interface Quote {
  /** The price to pay for one. */
  salePrice: number;
  /** The price to strike through. */
  wasPrice: number | null;
  /** The percentage to show beside `wasPrice`; 0 without one. */
  shownPercent: number;
  /** The promotion that sets the price to pay. */
  promotion: PromotionTerms | null;
}

/** Rounds half up, in integers: floating point makes 1295 at 30% come to 906. */
export const discountedPrice = (price: number, percentOff: number) =>
  Math.floor((price * (100 - Math.min(percentOff, maxPercentOff)) + 50) / 100);

/** Whether a compare-at price may be struck through. */
export const isHonestCompareAt = (price: number, compareAtPrice: number) =>
  compareAtPrice > price && (compareAtPrice - price) * 100 <= maxPercentOff * compareAtPrice;

function bestPromotion(promotions: readonly PromotionTerms[], at: number, hasOffers: boolean) {
  let best: PromotionTerms | null = null;
  for (const promotion of promotions) {
    if (at < promotion.startsAt || at >= promotion.endsAt) continue;
    if (promotion.audience === 'offers' && !hasOffers) continue;
    if (!best || outranks(promotion, best)) best = promotion;
  }
  return best;
}

/** Among equals, one open to everyone wins, so that nothing is called exclusive that is not; then the longer one. */
function outranks(a: PromotionTerms, b: PromotionTerms): boolean {
  if (a.percentOff !== b.percentOff) return a.percentOff > b.percentOff;
  if (a.audience !== b.audience) return a.audience === 'everyone';
  return a.endsAt === b.endsAt ? a.id < b.id : a.endsAt > b.endsAt;
}

/** Exclusive offers count too: anyone could have switched Offers on. */
function lowestPriceBefore(facts: PriceFacts, reducedAt: number): number {
  const from = reducedAt - referenceWindowMs;
  const changes = [
    ...facts.promotions.map(({ startsAt }) => startsAt),
    ...facts.formerPrices.map(({ until }) => until),
  ];
  const prices = [from, ...changes.filter((at) => at > from && at < reducedAt)].map((at) => {
    const listPrice = facts.formerPrices.find(({ until }) => until > at)?.price ?? facts.price;
    return discountedPrice(listPrice, bestPromotion(facts.promotions, at, true)?.percentOff ?? 0);
  });
  return Math.min(...prices);
}

function referencePrice(facts: PriceFacts, promotion: PromotionTerms | null, context: PriceContext) {
  const { price, compareAtPrice, formerPrices } = facts;
  if (promotion)
    return context.euPriceRule ? Math.min(price, lowestPriceBefore(facts, promotion.startsAt)) : price;
  if (compareAtPrice === null || !isHonestCompareAt(price, compareAtPrice)) return price;
  if (!context.euPriceRule) return compareAtPrice;
  const reducedAt = formerPrices[formerPrices.length - 1]?.until;
  if (reducedAt === undefined || context.now - reducedAt > longestReductionMs) return price;
  return Math.min(compareAtPrice, lowestPriceBefore(facts, reducedAt));
}

/** The one price rule: cards, filters, products, carts and orders all come through here. */
export function quotePrice(facts: PriceFacts, context: PriceContext): Quote {
  const promotion = bestPromotion(facts.promotions, context.now, context.hasOffers);
  const salePrice = discountedPrice(facts.price, promotion?.percentOff ?? 0);
  const reference = referencePrice(facts, promotion, context);
  if (reference <= salePrice) return { salePrice, wasPrice: null, shownPercent: 0, promotion };
  const shownPercent =
    promotion && reference === facts.price
      ? promotion.percentOff
      : Math.floor(((reference - salePrice) * 100) / reference);
  return { salePrice, wasPrice: reference, shownPercent: Math.min(shownPercent, maxPercentOff), promotion };
}
