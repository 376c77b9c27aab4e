import { dayMs, hourMs } from '@giftshop/contract/calendar/dates';
import { siteDate, startOfSiteDay } from '@giftshop/contract/calendar/site-time';
import { christmasDeadline } from '@giftshop/contract/delivery/calculator';
import { christmasPhase } from '@giftshop/contract/delivery/season';
import { campaignSources } from '@giftshop/contract/notifications/campaigns';
import { scheduleAheadMs } from '@giftshop/contract/notifications/restraint';
import { pictureUrl } from '@giftshop/contract/personalization/picture-urls';
import { later, latest } from '../../../shop/clock';
import type { Shop } from '../../../shop/shop';
import type { PromotionRow } from '../../promotions/tables';
import { allSites, takesOrders } from '../../sites/service';
import type { SiteRow } from '../../sites/tables';
import type { NewCampaign } from '../tables';
import { wordDigest, wordExclusiveOffer } from '../wording/marketing';
import { countShowcase, leadingProduct, type Showcase } from './gift-repository';
import {
  insertPlanned,
  lastDigestAt,
  promotionsBetween,
  unfinishedCampaigns,
  type JoinedCampaign,
} from './repository';

/** How long a campaign with no end of its own keeps trying those who were at their cap. */
export const campaignLifeMs = 3 * dayMs;
/** Staff get this long after making an exclusive promotion to announce it in their own words. */
const headStartMs = hourMs;
const digestPauseMs = 7 * dayMs;

export const promotionTopic = (id: string) => `promotion:${id}`;
export const promotionLink = (id: string) => `/search?promotionId=${id}`;
export const newestLink = '/search?sort=newest';

export async function showcaseOf(shop: Shop, siteId: string, showcase: Showcase) {
  const product = await leadingProduct(shop.db, siteId, showcase);
  const { imageUrls = [], artwork = null } = product?.style ?? {};
  return product && { ...product, imageUrl: imageUrls[0] ?? (artwork && pictureUrl(artwork)) };
}

async function campaignsFor(
  shop: Shop,
  site: SiteRow,
  promotion: PromotionRow,
  now: Date,
): Promise<NewCampaign[]> {
  const { id, startsAt, endsAt, createdAt } = promotion;
  const terms = {
    siteId: site.id,
    topic: promotionTopic(id),
    promotionId: id,
    sendAt: startsAt,
    endsAt,
    createdAt: now,
  };
  const savedOnSale: NewCampaign = { ...terms, source: 'savedOnSale', kind: 'promos' };
  if (promotion.audience === 'everyone') {
    return [
      savedOnSale,
      { ...terms, source: 'taste', kind: 'promos', endsAt: later(startsAt, campaignLifeMs) },
    ];
  }
  const showcase = await showcaseOf(shop, site.id, { promotionId: id });
  if (!showcase) return [];
  const content = {
    ...wordExclusiveOffer(site, promotion),
    link: promotionLink(id),
    imageUrl: showcase.imageUrl,
  };
  const sendAt = latest(startsAt, later(createdAt, headStartMs));
  return [savedOnSale, { ...terms, source: 'exclusiveOffer', kind: 'offers', content, sendAt }];
}

function christmasReminder(site: SiteRow, now: Date): NewCampaign {
  const deadline = christmasDeadline(site, now);
  return {
    siteId: site.id,
    source: 'lastOrderDay',
    kind: 'promos',
    topic: `christmas:${site.id}:${deadline.slice(0, 4)}`,
    occasion: 'christmas',
    sendAt: now,
    endsAt: startOfSiteDay(deadline, site.timeZone),
    createdAt: now,
  };
}

/** The campaigns that promotions and the season call for. Safe to repeat, and from several processes at once. */
export async function planCampaigns(shop: Shop, site: SiteRow): Promise<void> {
  const now = shop.clock.now();
  const running = await unfinishedCampaigns(shop.db, site.id, now);
  const planned = new Set(running.filter(({ source }) => source !== 'staff').map(({ topic }) => topic));
  const wanted =
    takesOrders(shop, site) && christmasPhase(site, now) === 'inSeason' ? [christmasReminder(site, now)] : [];
  for (const promotion of await promotionsBetween(shop.db, site.id, now, later(now, scheduleAheadMs))) {
    if (!planned.has(promotionTopic(promotion.id)))
      wanted.push(...(await campaignsFor(shop, site, promotion, now)));
  }
  await insertPlanned(
    shop.db,
    wanted.filter(({ topic }) => !planned.has(topic)),
  );
}

/** One digest of all that was added since the last, at most once a week. */
async function planDigest(shop: Shop, site: SiteRow): Promise<void> {
  const now = shop.clock.now();
  const weekAgo = later(now, -digestPauseMs);
  const after = (await lastDigestAt(shop.db, site.id)) ?? weekAgo;
  const fresh = { added: { after, until: now } };
  const showcase = after <= weekAgo && (await showcaseOf(shop, site.id, fresh));
  if (!showcase) return;
  const others = (await countShowcase(shop.db, site.id, fresh)) - 1;
  const content = {
    ...wordDigest(site, showcase.title, others),
    link: newestLink,
    imageUrl: showcase.imageUrl,
  };
  const topic = `digest:${site.id}:${siteDate(now, site.timeZone)}`;
  await insertPlanned(shop.db, [
    {
      siteId: site.id,
      source: 'digest',
      kind: 'newProducts',
      topic,
      content,
      sendAt: now,
      endsAt: later(now, digestPauseMs),
      createdAt: now,
    },
  ]);
}

export async function planDigests(shop: Shop): Promise<void> {
  for (const site of allSites(shop)) await planDigest(shop, site);
}

const rankOf = ({ source }: JoinedCampaign) => campaignSources.indexOf(source);

/** Best claim first. An exclusive offer that staff announce themselves is left to them. */
export async function campaignsInLine(shop: Shop, site: SiteRow): Promise<JoinedCampaign[]> {
  const all = await unfinishedCampaigns(shop.db, site.id, shop.clock.now());
  const staffTopics = new Set(all.filter(({ source }) => source === 'staff').map(({ topic }) => topic));
  return all
    .filter(({ source, topic }) => source !== 'exclusiveOffer' || !staffTopics.has(topic))
    .sort((a, b) => rankOf(a) - rankOf(b));
}
