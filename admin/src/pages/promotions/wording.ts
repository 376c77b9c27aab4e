import type { Audience } from '@giftshop/contract/promotions/price';
import type { Site } from '@giftshop/contract/sites/schemas';
import { formatSiteTime } from '../../services/site';

export const audienceNames: Record<Audience, string> = {
  everyone: 'Everyone',
  offers: 'Shoppers with Offers on',
};

/** The end is exclusive, so it reads as the last minute in which the price holds. */
export function formatPeriod({ startsAt, endsAt }: { startsAt: string; endsAt: string }, site: Site): string {
  const lastMoment = new Date(Math.max(Date.parse(endsAt) - 1, Date.parse(startsAt))).toISOString();
  return `${formatSiteTime(startsAt, site)} to ${formatSiteTime(lastMoment, site)}`;
}
