import { siteDate } from '@giftshop/contract/calendar/site-time';
import type { NotificationKind } from '@giftshop/contract/notifications/kinds';
import { isQuiet, weeklyCap } from '@giftshop/contract/notifications/restraint';
import type { Content } from '@giftshop/contract/notifications/schemas';
import type { Db } from '../../db/database';
import type { Shop } from '../../shop/shop';
import { allSites, siteOf } from '../sites/service';
import { lockCampaign, type JoinedCampaign } from './campaigns/repository';
import { findSiteOfUser, insertAdmitted, insertExempt, type Letter, type Rules } from './gate-repository';
import { signalInboxes } from './live/repository';

const defaultSiteId = (shop: Shop) => allSites(shop)[0]?.id ?? '';

/** The site whose campaigns, language and clock apply to a shopper. */
export async function siteOfShopper(shop: Shop, db: Db, userId: string) {
  const siteId = await findSiteOfUser(db, userId, defaultSiteId(shop));
  return siteId ? siteOf(shop, siteId) : undefined;
}

type Subject = Pick<JoinedCampaign, 'siteId' | 'source' | 'kind' | 'topic' | 'occasion' | 'promotion'>;

export function rulesOf(
  shop: Shop,
  { siteId, source, kind, topic, occasion, promotion }: Subject,
  at: Date,
): Rules {
  // What can wait leaves the week's last place to what cannot.
  const canWait = source === 'taste' || source === 'digest';
  return {
    kind,
    siteId,
    defaultSiteId: defaultSiteId(shop),
    topic,
    occasion,
    exclusive: promotion?.audience === 'offers',
    day: siteDate(at, siteOf(shop, siteId).timeZone),
    weeklyAllowance: canWait ? weeklyCap - 1 : weeklyCap,
  };
}

/** A promotion that staff end early takes its campaigns with it. */
export const endOf = ({ endsAt, promotion }: Pick<JoinedCampaign, 'endsAt' | 'promotion'>) =>
  promotion && promotion.endsAt < endsAt ? promotion.endsAt : endsAt;

export function maySendAt(shop: Shop, campaign: JoinedCampaign, at: Date): boolean {
  const { cancelledAt, promotion, siteId } = campaign;
  const holds = !cancelledAt && at < endOf(campaign) && (!promotion || promotion.startsAt <= at);
  return holds && !isQuiet(at, siteOf(shop, siteId).timeZone);
}

/**
 * The only way in which marketing reaches an inbox: with consent, outside the quiet hours, within the cap, once for
 * each topic and for no muted occasion. Answers how many letters passed, or null if the campaign may not send.
 * `scheduledFor` holds a place in the future for a phone that will show it by itself.
 */
export async function sendMarketing(
  shop: Shop,
  tx: Db,
  campaignId: string,
  letters: Letter[],
  scheduledFor?: Date,
) {
  const campaign = await lockCampaign(tx, campaignId, 'share');
  const at = scheduledFor ?? shop.clock.now();
  if (!campaign || !maySendAt(shop, campaign, at)) return null;
  return letters.length === 0 ? 0 : insertAdmitted(tx, campaignId, rulesOf(shop, campaign, at), at, letters);
}

interface Exempt {
  userId: string;
  kind: NotificationKind;
  reason: 'order' | 'support' | 'test';
  topic: string;
  content: Content;
  sentAt: Date;
}

/** Order updates and staff tests go out at any hour and are not counted. Answers false if the switch is off. */
export function sendExempt(shop: Shop, notification: Exempt): Promise<boolean> {
  return shop.db.transaction(async (tx) => {
    const sent = await insertExempt(tx, notification);
    if (sent) await signalInboxes(tx, [notification.userId], notification.sentAt);
    return sent;
  });
}
