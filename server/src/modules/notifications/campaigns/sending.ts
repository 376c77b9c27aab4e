import { setImmediate } from 'node:timers/promises';
import { siteDate } from '@giftshop/contract/calendar/site-time';
import { later } from '../../../shop/clock';
import type { Shop } from '../../../shop/shop';
import { allSites } from '../../sites/service';
import type { SiteRow } from '../../sites/tables';
import { maySendAt, rulesOf, sendMarketing } from '../gate';
import { nextAdmitted } from '../gate-repository';
import { signalInboxes } from '../live/repository';
import { campaignQueue } from '../queues';
import { withdrawScheduled } from '../repository';
import { lettersFor } from './letters';
import { campaignsInLine, planCampaigns } from './planning';
import { campaignsCutShort, findCampaign, lockCampaign, saveRound, unfinishedCampaigns } from './repository';

/** Shoppers in one transaction. Their switches wait for it, so it stays short. */
const batchSize = 2000;

/** Answers whether today's round goes on. The rows and the cursor commit together, so a crash loses or doubles none. */
async function sendBatch(shop: Shop, id: string): Promise<boolean> {
  const now = shop.clock.now();
  const campaign = await findCampaign(shop.db, id);
  if (!campaign || campaign.sendAt > now || !maySendAt(shop, campaign, now)) return false;
  const rules = rulesOf(shop, campaign, now);
  const { roundDay, roundCursor } = campaign;
  if (roundDay === rules.day && !roundCursor) return false;

  const { userIds, nextCursor } = await nextAdmitted(
    shop.db,
    rules,
    roundDay === rules.day ? roundCursor : null,
    batchSize,
  );
  const letters = await lettersFor(shop, campaign, userIds);
  return shop.db.transaction(async (tx) => {
    const locked = await lockCampaign(tx, id, 'update');
    // Another process has sent this batch, and carries on from there. If it dies, the next sweep does.
    if (locked?.roundDay !== roundDay || locked.roundCursor !== roundCursor) return false;
    if ((await sendMarketing(shop, tx, id, letters)) === null) return false;
    await saveRound(tx, id, rules.day, nextCursor);
    return nextCursor !== null;
  });
}

export async function sendCampaign(shop: Shop, { campaignId }: { campaignId: string }): Promise<void> {
  while (await sendBatch(shop, campaignId)) await setImmediate();
}

async function sendDueOn(shop: Shop, site: SiteRow) {
  await planCampaigns(shop, site);
  const now = shop.clock.now();
  const today = siteDate(now, site.timeZone);
  for (const campaign of await campaignsInLine(shop, site)) {
    const { id, source, sendAt } = campaign;
    // Nothing lesser takes the day's one place from a campaign that staff have planned for later today.
    const isLaterToday = sendAt > now && siteDate(sendAt, site.timeZone) === today;
    if (source === 'staff' && isLaterToday && maySendAt(shop, campaign, sendAt)) return;
    await sendCampaign(shop, { campaignId: id });
  }
}

export async function sendDueCampaigns(shop: Shop): Promise<void> {
  const now = shop.clock.now();
  for (const { id, promotion } of await campaignsCutShort(shop.db, now)) {
    const from = later(promotion?.endsAt ?? now, -1);
    await signalInboxes(shop.db, await withdrawScheduled(shop.db, from, { campaignId: id }), now);
  }
  for (const site of allSites(shop)) await sendDueOn(shop, site);
}

/** A process that starts takes up at once what a crash has left half sent. */
export async function resumeCampaigns(shop: Shop): Promise<void> {
  for (const site of allSites(shop)) {
    const halfSent = (await unfinishedCampaigns(shop.db, site.id, shop.clock.now())).filter(
      ({ roundCursor }) => roundCursor,
    );
    await shop.jobs.send(shop.db, campaignQueue, ...halfSent.map(({ id }) => ({ campaignId: id })));
  }
}
