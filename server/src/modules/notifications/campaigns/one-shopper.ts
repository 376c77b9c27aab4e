import { afterQuietHours, scheduleAheadMs } from '@giftshop/contract/notifications/restraint';
import { later, latest } from '../../../shop/clock';
import type { Shop } from '../../../shop/shop';
import { maySendAt, sendMarketing, siteOfShopper } from '../gate';
import { lettersFor } from './letters';
import { campaignsInLine, planCampaigns } from './planning';
import type { JoinedCampaign } from './repository';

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
