import { addDays, type CalendarDate } from '@giftshop/contract/calendar/dates';
import type { CampaignPreview } from '@giftshop/contract/notifications/campaigns';
import type {
  MarketingKind,
  NotificationKind,
  NotificationReason,
} from '@giftshop/contract/notifications/kinds';
import type { Content } from '@giftshop/contract/notifications/schemas';
import { and, eq, gt, isNull, or, sql, type SQL } from 'drizzle-orm';
import { onlyRow, type Db } from '../../db/database';
import { users } from '../account/tables';
import { notifications } from './tables';

const switches = {
  offers: users.notifyOffers,
  newProducts: users.notifyNewProducts,
  promos: users.notifyPromos,
  orderUpdates: users.notifyOrderUpdates,
} satisfies Record<NotificationKind, unknown>;

/** Who may be sent something, on one day. */
export interface Rules {
  kind: MarketingKind;
  siteId: string;
  defaultSiteId: string;
  topic: string;
  occasion: string | null;
  /** It tells of a price that only shoppers with Offers on get. */
  exclusive: boolean;
  day: CalendarDate;
  weeklyAllowance: number;
}

export interface Letter {
  userId: string;
  reason: NotificationReason;
  content?: Content;
  /** Those of the gift that it shows. */
  occasions?: string[];
  endsAt?: Date;
}

/** A client that never named a site belongs to that of its latest cart or order. */
const siteOfUser = (defaultSiteId: string) => sql<string>`coalesce(
  users.site_id,
  (select site_id from carts where user_id = users.id order by updated_at desc limit 1),
  (select site_id from orders where user_id = users.id order by created_at desc limit 1),
  ${defaultSiteId})`;

export async function findSiteOfUser(db: Db, userId: string, defaultSiteId: string) {
  const rows = await db
    .select({ id: siteOfUser(defaultSiteId) })
    .from(users)
    .where(eq(users.id, userId));
  return rows[0]?.id;
}

const consents = ({ kind, exclusive, siteId, defaultSiteId }: Rules) =>
  and(
    sql`${switches[kind]}`,
    kind === 'promos' ? sql`${users.personalizeSuggestions}` : undefined,
    exclusive ? sql`${users.notifyOffers}` : undefined,
    eq(siteOfUser(defaultSiteId), siteId),
  );

// Counts, because PostgreSQL answers each from an index. It may turn `exists` into a scan of every inbox per batch.
const sentCount = (which: SQL) =>
  sql`(select count(*) from notifications where user_id = users.id and ${which})`;

const wasTold = ({ topic }: Rules) => sql`${sentCount(sql`topic = ${topic}`)} > 0`;

/** Days ahead count too: they hold what a phone has scheduled. */
const isCapped = ({ day, weeklyAllowance }: Rules) => sql`(
  select count(*) >= ${weeklyAllowance} or count(*) filter (where day = ${day}::date) > 0 from notifications
  where user_id = users.id and day between ${addDays(day, -6)}::date and ${addDays(day, 6)}::date)`;

const hasMuted = (occasions: SQL) =>
  sql`(select count(*) from muted_occasions where user_id = users.id and occasion = any(${occasions})) > 0`;

const mutesOccasion = ({ occasion }: Rules) =>
  occasion ? hasMuted(sql`array[${occasion}::text]`) : sql`false`;

const admits = (rules: Rules) =>
  sql`${consents(rules)} and not (${wasTold(rules)} or ${isCapped(rules)} or ${mutesOccasion(rules)})`;

/** The next stretch of shoppers in id order, and who of them would pass. A forecast only: `insertAdmitted` decides. */
export async function nextAdmitted(db: Db, rules: Rules, cursor: string | null, size: number) {
  // Given all the rules at once, PostgreSQL expects few to pass and checks every remaining shopper for each batch.
  const stretch = db
    .select({ id: users.id })
    .from(users)
    .where(
      and(
        cursor ? gt(users.id, cursor) : undefined,
        switches[rules.kind],
        or(eq(users.siteId, rules.siteId), isNull(users.siteId)),
      ),
    )
    .orderBy(users.id)
    .limit(size);
  const rows = await db
    .select({ id: users.id, admitted: sql<boolean>`${admits(rules)}` })
    .from(users)
    .where(sql`users.id = any(array${stretch})`)
    .orderBy(users.id);
  return {
    userIds: rows.filter(({ admitted }) => admitted).map(({ id }) => id),
    nextCursor: rows[size - 1]?.id ?? null,
  };
}

export async function countAudience(db: Db, rules: Rules): Promise<CampaignPreview['audience']> {
  const standing = sql<string>`case when ${wasTold(rules)} then 'told' when ${mutesOccasion(rules)} then 'muted'
    when ${isCapped(rules)} then 'capped' else 'reachable' end`;
  const rows = await db
    .select({ standing, count: sql<number>`count(*)::int` })
    .from(users)
    .where(consents(rules))
    .groupBy(sql`1`);
  const counts = Object.fromEntries(rows.map((row) => [row.standing, row.count]));
  return { reachable: 0, capped: 0, told: 0, muted: 0, ...counts };
}

/** Answers how many of the letters passed the rules. */
export async function insertAdmitted(
  tx: Db,
  campaignId: string,
  rules: Rules,
  sentAt: Date,
  letters: Letter[],
) {
  // A switch changes under the same lock, so the next statement sees every choice and every other sender's rows.
  const userIds = sql.param(letters.map(({ userId }) => userId));
  await tx.execute(sql`select count(*) from (
    select from users where id = any(${userIds}::uuid[]) order by id for no key update) locked`);
  const { rows } = (await tx.execute(sql`
    with sent as (
      insert into notifications (user_id, kind, reason, topic, campaign_id, content, sent_at, day, ends_at)
      select users.id, ${rules.kind}, letter.reason, ${rules.topic}, ${campaignId}::uuid, letter.content,
        ${sentAt.toISOString()}::timestamptz, ${rules.day}::date, letter."endsAt"
      from json_to_recordset(${JSON.stringify(letters)}::text::json)
        as letter("userId" uuid, reason text, content jsonb, occasions text[], "endsAt" timestamptz)
      join users on users.id = letter."userId"
      where ${admits(rules)} and (letter.occasions is null or not ${hasMuted(sql`letter.occasions`)})
      returning user_id, sent_at
    ), signalled as (insert into inbox_signals (user_id, at) select user_id, sent_at from sent)
    select count(*)::int as count from sent`)) as { rows: { count: number }[] };
  return onlyRow(rows).count;
}

/** For what is exempt from hours and cap. It still needs its switch, and is sent once. */
export async function insertExempt(tx: Db, row: typeof notifications.$inferInsert): Promise<boolean> {
  const consenting = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, row.userId), switches[row.kind]))
    .for('no key update');
  if (consenting.length === 0) return false;
  await tx.insert(notifications).values(row).onConflictDoNothing();
  return true;
}
