import type { Occasion } from '@giftshop/contract/catalog/vocabulary';
import type { NotificationKind } from '@giftshop/contract/notifications/kinds';
import type { Content } from '@giftshop/contract/notifications/schemas';
import { and, desc, eq, gt, inArray, isNull, lt, lte, not, or, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { given, prepared } from '../../db/prepared';
import { promotions } from '../promotions/tables';
import { campaigns, consents, mutedOccasions, notifications } from './tables';

const { id, userId: owner, sentAt } = notifications;

function selectItems(db: Db, which: SQL | undefined) {
  // A scheduled offer whose promotion was ended before its time is never shown.
  const held = or(isNull(promotions.id), gt(promotions.endsAt, sentAt));
  return db
    .select({
      id,
      kind: notifications.kind,
      reason: notifications.reason,
      occasion: campaigns.occasion,
      content: sql<Content>`coalesce(${notifications.content}, ${campaigns.content})`,
      sentAt,
      endsAt: sql<Date | null>`coalesce(${notifications.endsAt}, ${promotions.endsAt})`.mapWith(
        notifications.endsAt,
      ),
      read: notifications.read,
      unread: sql<number>`(count(*) filter (where not ${notifications.read}) over ())::int`,
    })
    .from(notifications)
    .leftJoin(campaigns, eq(campaigns.id, notifications.campaignId))
    .leftJoin(promotions, eq(promotions.id, campaigns.promotionId))
    .where(and(eq(owner, given('userId')), held, which))
    .orderBy(desc(sentAt), desc(id));
}
export type ItemRow = Awaited<ReturnType<typeof selectItems>>[number];

const selectSent = (older?: SQL) =>
  prepared((db) => selectItems(db, and(lte(sentAt, given('now')), older)).limit(sql.placeholder('limit')));
const firstPage = selectSent();
const laterPage = selectSent(sql`(${sentAt}, ${id}) < (
  select sent_at, id from notifications where id = ${given('cursor')} and user_id = ${given('userId')})`);

/** Each row's `unread` counts this page and all older ones. */
export const listSent = (db: Db, userId: string, now: Date, limit: number, cursor?: string) =>
  (cursor ? laterPage : firstPage)(db, { userId, now, limit, cursor });

const selectScheduled = prepared((db) => selectItems(db, gt(sentAt, given('now'))));

export const listScheduled = (db: Db, userId: string, now: Date) => selectScheduled(db, { userId, now });

/** Answers how many were unread. */
export async function markRead(db: Db, userId: string, now: Date, ids?: number[]) {
  const unread = and(eq(owner, userId), lte(sentAt, now), not(notifications.read), ids && inArray(id, ids));
  return (await db.update(notifications).set({ read: true }).where(unread).returning({ id })).length;
}

export async function markOpened(db: Db, userId: string, itemId: number, now: Date) {
  const rows = await db
    .update(notifications)
    .set({ read: true, openedAt: sql`coalesce(${notifications.openedAt}, ${now.toISOString()})` })
    .where(and(eq(owner, userId), eq(id, itemId)))
    .returning({ id });
  return rows.length > 0;
}

/** Lays a switch-off at the door of the latest marketing of that kind, if it came after `since`. */
export async function markOptedOut(tx: Db, userId: string, kind: NotificationKind, since: Date, now: Date) {
  const latest = tx
    .select({ id })
    .from(notifications)
    .where(
      and(
        eq(owner, userId),
        eq(notifications.kind, kind),
        gt(sentAt, since),
        lte(sentAt, now),
        sql`day is not null`,
      ),
    )
    .orderBy(desc(sentAt))
    .limit(1);
  await tx.update(notifications).set({ optedOut: true }).where(inArray(id, latest));
}

interface Withdrawal {
  userId?: string;
  kind?: NotificationKind;
  occasion?: Occasion;
  campaignId?: string;
}

/** Takes back what is scheduled after `now`, which frees its place under the cap. Answers whose it was. */
export async function withdrawScheduled(
  tx: Db,
  now: Date,
  { userId, kind, occasion, campaignId }: Withdrawal,
) {
  const rows = await tx
    .delete(notifications)
    .where(
      and(
        gt(sentAt, now),
        userId ? eq(owner, userId) : undefined,
        kind && eq(notifications.kind, kind),
        occasion && sql`campaign_id in (select id from campaigns where occasion = ${occasion})`,
        campaignId ? eq(notifications.campaignId, campaignId) : undefined,
      ),
    )
    .returning({ userId: owner });
  return rows.map((row) => row.userId);
}

export async function deleteNotificationsBefore(db: Db, before: Date) {
  await db.delete(notifications).where(lt(sentAt, before));
}

export async function insertConsent(tx: Db, consent: typeof consents.$inferInsert) {
  await tx.insert(consents).values(consent);
}

export const latestConsents = (db: Db, userId: string) =>
  db
    .selectDistinctOn([consents.kind])
    .from(consents)
    .where(eq(consents.userId, userId))
    .orderBy(consents.kind, desc(consents.id));

export async function listMuted(db: Db, userId: string) {
  const rows = await db.select().from(mutedOccasions).where(eq(mutedOccasions.userId, userId));
  return rows.map(({ occasion }) => occasion);
}

export async function setMuted(tx: Db, userId: string, occasion: Occasion, muted: boolean) {
  const row = and(eq(mutedOccasions.userId, userId), eq(mutedOccasions.occasion, occasion));
  if (muted) await tx.insert(mutedOccasions).values({ userId, occasion }).onConflictDoNothing();
  else await tx.delete(mutedOccasions).where(row);
}
