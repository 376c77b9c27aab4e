import { addDays, daysBetween } from '@giftshop/contract/calendar/dates';
import { siteDate, startOfSiteDay } from '@giftshop/contract/calendar/site-time';
import type { Audience } from '@giftshop/contract/promotions/price';
import { like } from 'drizzle-orm';
import { shopFacts } from '../db/tables';
import { insertPromotion } from '../modules/promotions/repository';
import { raiseRevision } from '../modules/sites/repository';
import { allSites, refreshSites } from '../modules/sites/service';
import type { SiteRow } from '../modules/sites/tables';
import type { Shop, ShopModule } from '../shop/shop';
import { catalogFact, claimFact } from './facts';
import { cohortOf, promotedCohorts, sampleProductId } from './product-ids';
import { dialectOf, phrase, type Phrase } from './wording/phrase';

const lanes: [percentOff: number, Audience, name: Phrase][] = [
  [30, 'everyone', phrase('The Big Gift Sale', 'Große Geschenke-Aktion')],
  [15, 'everyone', phrase('Made for Them', 'Für deine Liebsten')],
  [25, 'offers', phrase('Insider Offer', 'Dein Vorteilspreis')],
  [20, 'everyone', phrase('Workshop {Favourites|Favorites}', 'Lieblinge aus der Werkstatt')],
  [10, 'everyone', phrase('Little Treats', 'Kleine Freuden')],
  [25, 'everyone', phrase('Keepsake Event', 'Erinnerungsstücke')],
];

/**
 * Each lane runs promotions back to back, over four cohorts in turn. A product therefore rests for
 * 42 days between two, which is longer than the EU's 30-day rule looks back.
 */
const runDays = 14;
const turns = promotedCohorts / lanes.length;
/** Lanes change over on different days, so one promotion is always about to start. */
const staggerDays = 2;
const plannedDays = 5;
const firstDay = '1970-01-05';

/** The promotions that are live on the site's calendar today or start in the next few days. */
function duePromotions(site: SiteRow, now: Date) {
  const today = daysBetween(firstDay, siteDate(now, site.timeZone));
  const startOf = (day: number) => startOfSiteDay(addDays(firstDay, day), site.timeZone);
  return lanes.flatMap(([percentOff, audience, name], lane) => {
    const offset = lane * staggerDays;
    const runs = new Set([today, today + plannedDays].map((day) => Math.floor((day - offset) / runDays)));
    return [...runs].map((run) => ({
      fact: `sample:promotion:${site.id}:${lane}:${run}`,
      cohort: lane * turns + (run % turns),
      terms: {
        siteId: site.id,
        name: name[dialectOf(site.locale)],
        percentOff,
        audience,
        startsAt: startOf(offset + run * runDays),
        endsAt: startOf(offset + (run + 1) * runDays),
        createdAt: now,
      },
    }));
  });
}

/** Each promotion is made once, so one that staff have ended or removed stays that way. */
export async function topUpPromotions(shop: Shop): Promise<void> {
  const rows = await shop.db.select().from(shopFacts).where(like(shopFacts.key, 'sample:%'));
  const facts = new Map(rows.map(({ key, value }) => [key, value]));

  for (const site of allSites(shop)) {
    const count = Number(facts.get(catalogFact(site.id)) ?? 0);
    const missing = duePromotions(site, shop.clock.now()).filter(({ fact }) => !facts.has(fact));
    if (count === 0 || missing.length === 0) continue;
    const numbers = Array.from({ length: count }, (_, index) => index + 1);
    await shop.db.transaction(async (tx) => {
      for (const { fact, cohort, terms } of missing) {
        const ids = numbers.filter((it) => cohortOf(it) === cohort).map((it) => sampleProductId(site.id, it));
        if ((await claimFact(tx, fact, 'made')) && ids.length > 0) await insertPromotion(tx, terms, ids);
      }
      await raiseRevision(tx, site.id, 'priceRevision');
    });
  }
  await refreshSites(shop);
}

export const samplePromotions: ShopModule = {
  sweeps: [{ name: 'sample-promotions', cron: '17 * * * *', run: topUpPromotions }],
};
