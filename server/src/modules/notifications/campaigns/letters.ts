import { addDays, daysBetween } from '@giftshop/contract/calendar/dates';
import { siteDate, startOfSiteDay } from '@giftshop/contract/calendar/site-time';
import type { ProductCard } from '@giftshop/contract/catalog/schemas';
import { deliveryOptions } from '@giftshop/contract/delivery/calculator';
import type { Shop } from '../../../shop/shop';
import { cardsOf } from '../../catalog/service';
import { catalogSettled } from '../../catalog/snapshots';
import type { PromotionRow } from '../../promotions/tables';
import { siteOf } from '../../sites/service';
import type { SiteRow } from '../../sites/tables';
import { bestMatchesFor } from '../../suggestions/taste';
import type { Letter } from '../gate-repository';
import { wordLastOrderDay, wordReduction } from '../wording/marketing';
import { occasionsOf, promotedProductIds, wantedGifts, type WantedGift } from './gift-repository';
import type { JoinedCampaign } from './repository';

/** A reminder comes when the last order day is this many days away. */
const daysToSpare = { least: 2, most: 6 };

type Gift = Omit<WantedGift, 'reason'> & { reason: WantedGift['reason'] | 'taste' };
type Pitch = Pick<Letter, 'reason' | 'endsAt'> & { title: string; body: string };

/** Answers nothing if there is nothing true to say about the gift. */
type Pitcher = (card: ProductCard, gift: Gift) => Pitch | undefined;

const pitchReduction =
  (site: SiteRow, promotion: PromotionRow): Pitcher =>
  (card, { reason }) => {
    // Where a better promotion sets the price, that one's campaign tells of it.
    const setsPrice =
      card.promotionEndsAt === promotion.endsAt.toISOString() && card.shownPercent <= promotion.percentOff;
    return setsPrice && card.shownPercent > 0
      ? { reason, ...wordReduction(site, reason, card, promotion) }
      : undefined;
  };

const pitchLastOrderDay =
  (site: SiteRow, now: Date): Pitcher =>
  (card) => {
    const [usual] = deliveryOptions(site, card.productionDays, now);
    if (!usual) return undefined;
    const orderBy = usual.christmasOrderBy;
    const daysLeft = daysBetween(siteDate(now, site.timeZone), orderBy);
    if (daysLeft < daysToSpare.least || daysLeft > daysToSpare.most) return undefined;
    const endsAt = startOfSiteDay(addDays(orderBy, 1), site.timeZone);
    return { reason: 'lastOrderDay', endsAt, ...wordLastOrderDay(site, card, orderBy, usual.name) };
  };

async function giftsOf(
  shop: Shop,
  { siteId, source, promotionId }: JoinedCampaign,
  userIds: string[],
): Promise<Gift[]> {
  if (source === 'taste' && promotionId) {
    const matches = await bestMatchesFor(
      shop,
      siteId,
      userIds,
      await promotedProductIds(shop.db, promotionId),
    );
    return [...matches].map(([userId, { productId }]) => ({
      userId,
      productId,
      variantId: null,
      reason: 'taste',
    }));
  }
  const gifts = await wantedGifts(shop.db, siteId, userIds, promotionId);
  return source === 'lastOrderDay' ? gifts.filter(({ reason }) => reason === 'saved') : gifts;
}

async function personalLetters(shop: Shop, campaign: JoinedCampaign, userIds: string[]): Promise<Letter[]> {
  const { siteId, promotion } = campaign;
  const gifts = await giftsOf(shop, campaign, userIds);
  if (gifts.length === 0) return [];
  await catalogSettled(shop, siteId);
  const site = siteOf(shop, siteId);
  const pitch = promotion ? pitchReduction(site, promotion) : pitchLastOrderDay(site, shop.clock.now());
  const chosen = new Map<string, Letter & { productId: string }>();
  for (const gift of gifts) {
    if (chosen.has(gift.userId)) continue;
    const [card] = await cardsOf(shop, [gift], promotion?.audience === 'offers');
    const pitched = card && !card.soldOut && pitch(card, gift);
    if (!pitched) continue;
    const { title, body, ...letter } = pitched;
    const link = `/product/${encodeURIComponent(card.id)}?variantId=${encodeURIComponent(card.variantId)}`;
    chosen.set(gift.userId, {
      ...letter,
      userId: gift.userId,
      productId: card.id,
      content: { title, body, link, imageUrl: card.imageUrl },
    });
  }
  const letters = [...chosen.values()];
  const occasions = await occasionsOf(
    shop.db,
    letters.map(({ productId }) => productId),
  );
  return letters.map(({ productId, ...letter }) => ({ ...letter, occasions: occasions.get(productId) }));
}

/** What the campaign has to say to each of these shoppers, if anything. Whether it may is for the gate to decide. */
export async function lettersFor(shop: Shop, campaign: JoinedCampaign, userIds: string[]): Promise<Letter[]> {
  const { source, content } = campaign;
  if (userIds.length === 0) return [];
  if (!content) return personalLetters(shop, campaign, userIds);
  const reason = source === 'exclusiveOffer' || source === 'digest' ? source : 'campaign';
  return userIds.map((userId) => ({ userId, reason }));
}
