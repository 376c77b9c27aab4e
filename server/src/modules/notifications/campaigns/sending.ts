import { setImmediate } from 'node:timers/promises';
import { siteDate } from '@giftshop/contract/calendar/site-time';
import { campaignSources } from '@giftshop/contract/notifications/campaigns';
import { afterQuietHours, scheduleAheadMs } from '@giftshop/contract/notifications/restraint';
import type { Shop } from '../../../shop/shop';
import { allSites } from '../../sites/service';
import type { SiteRow } from '../../sites/tables';
import { maySendAt, rulesOf, sendMarketing, siteOfShopper } from '../gate';
import { nextAdmitted } from '../gate-repository';
import { signalInboxes } from '../live/repository';
import { campaignQueue } from '../queues';
import { withdrawScheduled } from '../repository';
import { lettersFor } from './letters';
import { later, latest, planCampaigns, planDigest } from './planning';
import {
  campaignsCutShort,
  findCampaign,
  lockCampaign,
  saveRound,
  unfinishedCampaigns,
  type JoinedCampaign,
} from './repository';

/** Shoppers in one transaction. Their switches wait for it, so it stays short. */
const batchSize = 2000;

const rankOf = ({ source }: JoinedCampaign) => campaignSources.indexOf(source);

/** Best claim first. An exclusive offer that staff announce themselves is left to them. */
async function campaignsInLine(shop: Shop, site: SiteRow): Promise<JoinedCampaign[]> {
  const all = await unfinishedCampaigns(shop.db, site.id, shop.clock.now());
  const staffTopics = new Set(all.filter(({ source }) => source === 'staff').map(({ topic }) => topic));
  return all
    .filter(({ source, topic }) => source !== 'exclusiveOffer' || !staffTopics.has(topic))
    .sort((a, b) => rankOf(a) - rankOf(b));
}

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

async function sendToOne(shop: Shop, campaign: JoinedCampaign, userId: string, scheduledFor?: Date) {
  const letters = await lettersFor(shop, campaign, [userId]);
  return shop.db.transaction((tx) => sendMarketing(shop, tx, campaign.id, letters, scheduledFor));
}

/** Someone who has just switched on need not wait for tomorrow's round. An exclusive offer comes first. */
export async function welcomeSubscriber(shop: Shop, { userId }: { userId: string }): Promise<void> {
  const site = await siteOfShopper(shop, shop.db, userId);
  if (!site) return;
  await planCampaigns(shop, site);
  const now = shop.clock.now();
  const isExclusive = ({ kind, promotion }: JoinedCampaign) =>
    Number(kind === 'offers' && promotion?.audience === 'offers');
  const open = (await campaignsInLine(shop, site))
    .filter(
      (campaign) =>
        (campaign.sendAt <= now || campaign.source === 'exclusiveOffer') && maySendAt(shop, campaign, now),
    )
    .sort((a, b) => isExclusive(b) - isExclusive(a));
  for (const campaign of open) if (await sendToOne(shop, campaign, userId)) return;
}

/** Holds a place for each campaign that this shopper is due to get within a day, so that their phone can show it. */
export async function reserveUpcoming(shop: Shop, userId: string): Promise<void> {
  const site = await siteOfShopper(shop, shop.db, userId);
  if (!site) return;
  const now = shop.clock.now();
  for (const campaign of await campaignsInLine(shop, site)) {
    const at = afterQuietHours(latest(campaign.sendAt, now), site.timeZone);
    if (campaign.content && at > now && at <= later(now, scheduleAheadMs))
      await sendToOne(shop, campaign, userId, at);
  }
}

export async function planDigests(shop: Shop): Promise<void> {
  for (const site of allSites(shop)) await planDigest(shop, site);
}
