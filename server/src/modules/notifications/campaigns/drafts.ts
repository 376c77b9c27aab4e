import { instantOfWallClock, wallClock } from '@giftshop/contract/calendar/site-time';
import type { CampaignDraft } from '@giftshop/contract/notifications/campaigns';
import { afterQuietHours } from '@giftshop/contract/notifications/restraint';
import { later, latest } from '../../../shop/clock';
import { invalid } from '../../../shop/refusal';
import type { Shop } from '../../../shop/shop';
import { hashToken } from '../../../shop/tokens';
import { siteOf } from '../../sites/service';
import { campaignLifeMs, newestLink, promotionLink, promotionTopic, showcaseOf } from './planning';
import { findPromotion } from './repository';

async function promotionOf(shop: Shop, { siteId, kind }: CampaignDraft, id: string) {
  const promotion = await findPromotion(shop.db, siteId, id);
  if (!promotion) throw invalid('unknownPromotion', 'This site has no such promotion.');
  if (promotion.endsAt <= latest(shop.clock.now(), promotion.startsAt))
    throw invalid('promotionEnded', 'That promotion has ended.');
  if (kind !== 'offers')
    throw invalid('wrongKind', 'A promotion can only be announced to shoppers with Offers on.');
  return promotion;
}

/** Checks a draft against the shop as it is now, and answers the campaign that it would be. */
export async function campaignFrom(shop: Shop, draft: CampaignDraft) {
  const { siteId, kind, title, body, occasion } = draft;
  const { timeZone } = siteOf(shop, siteId);
  const now = shop.clock.now();
  if (draft.sendAt && draft.sendAt < wallClock(now, timeZone))
    throw invalid('pastTime', `That time has passed in ${timeZone}.`);

  const target = new URL(draft.link ?? '/', 'https://shop.invalid');
  // A link to a promotion announces it, so the same checks and the same topic apply.
  const promotionId = draft.promotionId ?? target.searchParams.get('promotionId');
  const promotion = promotionId ? await promotionOf(shop, draft, promotionId) : null;
  const asked = draft.sendAt ? instantOfWallClock(draft.sendAt, timeZone) : now;
  const sendAt = afterQuietHours(latest(asked, now, promotion?.startsAt ?? now), timeZone);
  if (promotion && promotion.endsAt <= sendAt)
    throw invalid('promotionEnded', 'The promotion ends before this could be sent.');

  const productId = /^\/product\/(.+)/.exec(target.pathname)?.[1];
  const showcase = await showcaseOf(
    shop,
    siteId,
    productId ? { productId } : { promotionId: promotion?.id, occasion },
  );
  if (productId && !showcase)
    throw invalid('unknownProduct', 'The link names no product that this site sells.');

  const link =
    draft.link ??
    (promotion ? promotionLink(promotion.id) : { offers: '/deals', newProducts: newestLink }[kind]);
  return {
    siteId,
    source: 'staff' as const,
    kind,
    topic: promotion
      ? promotionTopic(promotion.id)
      : `text:${hashToken(`${title}\n${body}`.toLowerCase()).slice(0, 22)}`,
    content: { title, body, link, imageUrl: showcase?.imageUrl ?? null },
    promotion,
    promotionId: promotion?.id ?? null,
    occasion: occasion ?? null,
    sendAt,
    endsAt: promotion?.endsAt ?? later(sendAt, campaignLifeMs),
    createdAt: now,
  };
}
