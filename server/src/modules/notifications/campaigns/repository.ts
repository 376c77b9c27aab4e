import type { CalendarDate } from '@giftshop/contract/calendar/dates';
import type { Campaign, CampaignQuery } from '@giftshop/contract/notifications/campaigns';
import { and, desc, eq, gt, isNull, lt, lte, ne, sql, type SQL } from 'drizzle-orm';
import { onlyRow, queryRows, type Db } from '../../../db/database';
import { users } from '../../account/tables';
import { promotions, type PromotionRow } from '../../promotions/tables';
import { campaigns, type CampaignRow, type NewCampaign } from '../tables';

export type JoinedCampaign = CampaignRow & { promotion: PromotionRow | null };

const select = (db: Db, which: SQL | undefined) =>
  db.select().from(campaigns).leftJoin(promotions, eq(promotions.id, campaigns.promotionId)).where(which);

const joined = (rows: Awaited<ReturnType<typeof select>>): JoinedCampaign[] =>
  rows.map((row) => ({ ...row.campaigns, promotion: row.promotions }));

export const findCampaign = async (db: Db, id: string) => joined(await select(db, eq(campaigns.id, id)))[0];

/** Taken before any shopper's lock. Senders share it, so cancelling waits for them and they for it. */
export const lockCampaign = async (tx: Db, id: string, strength: 'share' | 'update') =>
  joined(await select(tx, eq(campaigns.id, id)).for(strength, { of: campaigns }))[0];

/** Running and scheduled ones, earliest first. */
export async function unfinishedCampaigns(db: Db, siteId: string, now: Date) {
  const unfinished = and(
    eq(campaigns.siteId, siteId),
    gt(campaigns.endsAt, now),
    isNull(campaigns.cancelledAt),
  );
  return joined(await select(db, unfinished).orderBy(campaigns.sendAt, campaigns.createdAt));
}

export async function insertCampaign(tx: Db, campaign: NewCampaign) {
  return onlyRow(await tx.insert(campaigns).values(campaign).returning());
}

/** Leaves out those that were planned before, cancelled ones too. */
export async function insertPlanned(db: Db, planned: NewCampaign[]) {
  if (planned.length > 0) await db.insert(campaigns).values(planned).onConflictDoNothing();
}

export async function saveRound(tx: Db, id: string, roundDay: CalendarDate, roundCursor: string | null) {
  await tx.update(campaigns).set({ roundDay, roundCursor }).where(eq(campaigns.id, id));
}

export async function saveCancelled(tx: Db, id: string, cancelledAt: Date) {
  await tx.update(campaigns).set({ cancelledAt }).where(eq(campaigns.id, id));
}

export async function lastDigestAt(db: Db, siteId: string): Promise<Date | undefined> {
  const digests = and(eq(campaigns.siteId, siteId), eq(campaigns.source, 'digest'));
  return (await db.select().from(campaigns).where(digests).orderBy(desc(campaigns.createdAt)).limit(1))[0]
    ?.createdAt;
}

/** A sweep's list: campaigns of promotions that staff have ended early and lately. */
export async function campaignsCutShort(db: Db, now: Date) {
  const cutShort = and(gt(campaigns.endsAt, now), lte(promotions.endsAt, now));
  return joined(await select(db, cutShort));
}

export async function deleteCampaignsEndedBefore(db: Db, before: Date) {
  await db.delete(campaigns).where(lt(campaigns.endsAt, before));
}

export async function listCampaigns(db: Db, { site, by, page, pageSize }: CampaignQuery) {
  const which = and(eq(campaigns.siteId, site), (by === 'staff' ? eq : ne)(campaigns.source, 'staff'));
  const rows = await select(db, which)
    .orderBy(desc(campaigns.sendAt), desc(campaigns.createdAt), campaigns.id)
    .limit(pageSize)
    .offset((page - 1) * pageSize);
  return { rows: joined(rows), total: await db.$count(campaigns, which) };
}

/** "Ordered" counts shoppers who paid an order within seven days of opening it. */
export async function figuresOf(db: Db, campaignId: string, now: Date) {
  const rows = await queryRows<Campaign['figures']>(
    db,
    `select count(*)::int as sent, count(opened_at)::int as opened, (count(*) filter (where opted_out))::int as "optedOut",
       (count(*) filter (where opened_at is not null and exists (
         select from orders where orders.user_id = notifications.user_id and status <> 'cancelled'
           and paid_at between opened_at and opened_at + interval '7 days')))::int as ordered
     from notifications where campaign_id = $1 and sent_at <= $2`,
    [campaignId, now],
  );
  return onlyRow(rows);
}

export async function findPromotion(db: Db, siteId: string, id: string): Promise<PromotionRow | undefined> {
  return (
    await db
      .select()
      .from(promotions)
      .where(and(eq(promotions.id, id), eq(promotions.siteId, siteId)))
  )[0];
}

/** Live ones and those that start by `until`. */
export const promotionsBetween = (db: Db, siteId: string, now: Date, until: Date) =>
  db
    .select()
    .from(promotions)
    .where(
      and(
        eq(promotions.siteId, siteId),
        gt(promotions.endsAt, now),
        lte(promotions.startsAt, until),
        lt(promotions.startsAt, promotions.endsAt),
      ),
    );

export async function findUserIdByEmail(db: Db, email: string): Promise<string | undefined> {
  return (
    await db
      .select({ id: users.id })
      .from(users)
      .where(sql`lower(${users.email}) = ${email}`)
      .limit(1)
  )[0]?.id;
}
