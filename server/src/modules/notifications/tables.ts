import type { Occasion } from '@giftshop/contract/catalog/vocabulary';
import type { CampaignSource } from '@giftshop/contract/notifications/campaigns';
import type {
  MarketingKind,
  NotificationKind,
  NotificationReason,
} from '@giftshop/contract/notifications/kinds';
import type { Content } from '@giftshop/contract/notifications/schemas';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  date,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, randomId } from '../../db/columns';
import { userReference } from '../account/tables';
import { promotions } from '../promotions/tables';
import { siteReference } from '../sites/tables';

const sequence = () => bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity();

/** Every change of a switch, with the words that stood beside it. */
export const consents = pgTable(
  'consents',
  {
    id: sequence(),
    userId: userReference().notNull(),
    kind: text().$type<NotificationKind>().notNull(),
    granted: boolean().notNull(),
    wording: text().notNull(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const mutedOccasions = pgTable(
  'muted_occasions',
  { userId: userReference().notNull(), occasion: text().$type<Occasion>().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.occasion] })],
);

/** All marketing is a campaign, whether staff wrote it or the shop planned it. */
export const campaigns = pgTable(
  'campaigns',
  {
    id: randomId(),
    siteId: siteReference(),
    source: text().$type<CampaignSource>().notNull(),
    kind: text().$type<MarketingKind>().notNull(),
    /** What it is about, such as `promotion:<id>`. A shopper hears of a topic once. */
    topic: text().notNull(),
    /** Null where each shopper gets words of their own. */
    content: jsonb().$type<Content>(),
    promotionId: uuid().references(() => promotions.id, { onDelete: 'cascade' }),
    occasion: text().$type<Occasion>(),
    sendAt: instant().notNull(),
    endsAt: instant().notNull(),
    cancelledAt: instant(),
    /** A campaign goes round its audience once a day, in the order of their ids. */
    roundDay: date(),
    /** The last shopper of the round so far; null once the round is complete. */
    roundCursor: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.siteId, table.endsAt),
    uniqueIndex('planned_once')
      .on(table.siteId, table.source, table.topic)
      .where(sql`${table.source} <> 'staff'`),
  ],
);
export type CampaignRow = typeof campaigns.$inferSelect;
export type NewCampaign = typeof campaigns.$inferInsert;

export const notifications = pgTable(
  'notifications',
  {
    id: sequence(),
    userId: userReference().notNull(),
    kind: text().$type<NotificationKind>().notNull(),
    reason: text().$type<NotificationReason>().notNull(),
    topic: text().notNull(),
    // No foreign key: it would be checked once for each of a campaign's inboxes.
    campaignId: uuid(),
    /** Null for the campaign's own. */
    content: jsonb().$type<Content>(),
    /** In the future while it is only scheduled on a phone; the inbox shows it from then on. */
    sentAt: instant().notNull(),
    /** The site's day whose allowance it uses. Null for what is exempt from the cap. */
    day: date(),
    /** Null for the promotion's end, or for none. */
    endsAt: instant(),
    read: boolean().notNull().default(false),
    openedAt: instant(),
    /** The shopper's answer to it was to switch its kind off. */
    optedOut: boolean().notNull().default(false),
  },
  (table) => [
    uniqueIndex('never_twice').on(table.userId, table.topic),
    uniqueIndex('one_a_day').on(table.userId, table.day),
    index().on(table.campaignId, table.sentAt),
  ],
);

const transactionId = customType<{ data: string }>({ dataType: () => 'xid8' });

/** "This inbox has changed", for whichever process holds the shopper's live channel. Kept for minutes. */
export const inboxSignals = pgTable(
  'inbox_signals',
  {
    userId: uuid().notNull(),
    writtenBy: transactionId()
      .notNull()
      .default(sql`pg_current_xact_id()`),
    /** A signal for the future is given again when its time comes. */
    at: instant().notNull(),
  },
  (table) => [index().on(table.writtenBy), index().on(table.at)],
);
