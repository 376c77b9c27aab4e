import { randomUUID } from 'node:crypto';
import type { Page } from '@giftshop/contract/http/schemas';
import type {
  Campaign,
  CampaignDraft,
  CampaignPreview,
  CampaignQuery,
} from '@giftshop/contract/notifications/campaigns';
import { consentWording } from '@giftshop/contract/notifications/consent';
import { conflict, notFound } from '../../../shop/refusal';
import type { Shop } from '../../../shop/shop';
import { siteOf } from '../../sites/service';
import { endOf, rulesOf, sendExempt } from '../gate';
import { countAudience } from '../gate-repository';
import { signalInboxes } from '../live/repository';
import { campaignQueue } from '../queues';
import { withdrawScheduled } from '../repository';
import { campaignFrom } from './drafts';
import * as repository from './repository';

function stateOf(campaign: repository.JoinedCampaign, now: Date): Campaign['state'] {
  const { cancelledAt, sendAt, roundDay, roundCursor } = campaign;
  if (cancelledAt) return 'cancelled';
  if (endOf(campaign) <= now || endOf(campaign) <= sendAt) return 'finished';
  if (sendAt > now) return 'scheduled';
  return roundCursor || (!roundDay && campaign.source === 'staff') ? 'sending' : 'running';
}

async function describe(shop: Shop, campaign: repository.JoinedCampaign): Promise<Campaign> {
  const now = shop.clock.now();
  return {
    ...campaign,
    promotionName: campaign.promotion?.name ?? null,
    sendAt: campaign.sendAt.toISOString(),
    endsAt: endOf(campaign).toISOString(),
    state: stateOf(campaign, now),
    figures: await repository.figuresOf(shop.db, campaign.id, now),
  };
}

export async function readCampaign(shop: Shop, id: string): Promise<Campaign> {
  const campaign = await repository.findCampaign(shop.db, id);
  if (!campaign) throw notFound('That campaign');
  return describe(shop, campaign);
}

export async function listCampaigns(shop: Shop, query: CampaignQuery): Promise<Page<Campaign>> {
  const { rows, total } = await repository.listCampaigns(shop.db, {
    ...query,
    site: siteOf(shop, query.site).id,
  });
  return { items: await Promise.all(rows.map((row) => describe(shop, row))), total };
}

export async function previewCampaign(shop: Shop, draft: CampaignDraft): Promise<CampaignPreview> {
  const campaign = await campaignFrom(shop, draft);
  const { content, sendAt, endsAt } = campaign;
  const audience = await countAudience(shop.db, rulesOf(shop, campaign, sendAt));
  return { content, sendAt: sendAt.toISOString(), endsAt: endsAt.toISOString(), audience };
}

export async function sendTest(shop: Shop, draft: CampaignDraft, email: string): Promise<void> {
  const { kind, content, createdAt } = await campaignFrom(shop, draft);
  const userId = await repository.findUserIdByEmail(shop.db, email);
  if (!userId) throw notFound('A shopper account with that address');
  const topic = `test:${randomUUID()}`;
  if (!(await sendExempt(shop, { userId, kind, reason: 'test', topic, content, sentAt: createdAt }))) {
    throw conflict('noConsent', `That account has ${consentWording.en[kind].label} switched off.`);
  }
}

export async function scheduleCampaign(shop: Shop, draft: CampaignDraft): Promise<Campaign> {
  const { promotion, ...campaign } = await campaignFrom(shop, draft);
  const row = await shop.db.transaction(async (tx) => {
    const inserted = await repository.insertCampaign(tx, campaign);
    await shop.jobs.send(tx, campaignQueue, { campaignId: inserted.id });
    return inserted;
  });
  shop.jobs.hurry(campaignQueue);
  return describe(shop, { ...row, promotion });
}

/** What has arrived stays. What phones have scheduled is taken back. */
export async function cancelCampaign(shop: Shop, id: string): Promise<Campaign> {
  await shop.db.transaction(async (tx) => {
    const campaign = await repository.lockCampaign(tx, id, 'update');
    if (!campaign) throw notFound('That campaign');
    const now = shop.clock.now();
    const state = stateOf(campaign, now);
    if (state === 'cancelled' || state === 'finished')
      throw conflict('notRunning', `That campaign is already ${state}.`);
    await repository.saveCancelled(tx, id, now);
    await signalInboxes(tx, await withdrawScheduled(tx, now, { campaignId: id }), now);
  });
  return readCampaign(shop, id);
}
