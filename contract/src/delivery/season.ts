import { siteDate } from '../calendar/site-time';
import { christmasDeadline, productionDaysAvailable, type DeliverySite } from './calculator';

/**
 * - `earlyBird`: January to September. Everything arrives in time, so badges would be noise.
 * - `inSeason`: from October, while the quickest gift can still arrive. Show order-by dates and badges.
 * - `tooLate`: nothing can arrive in time any more. Say so.
 * - `over`: from the day after the deadline until New Year.
 */
export type ChristmasPhase = 'earlyBird' | 'inSeason' | 'tooLate' | 'over';

export function christmasPhase(site: DeliverySite, now: Date, quickestProductionDays = 1): ChristmasPhase {
  const today = siteDate(now, site.timeZone);
  const deadline = christmasDeadline(site, now);
  if (today > deadline) return 'over';
  if (today.slice(5) < '10-01') return 'earlyBird';
  return productionDaysAvailable(site, deadline, now) >= quickestProductionDays ? 'inSeason' : 'tooLate';
}
