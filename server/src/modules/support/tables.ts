import type { SupportTopic, ThreadStatus } from '@giftshop/contract/support/limits';
import type { AttachedDesign } from '@giftshop/contract/support/schemas';
import { bigserial, boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, randomId } from '../../db/columns';
import { userReference } from '../account/tables';
import { orders } from '../orders/tables';
import { siteReference } from '../sites/tables';

export const supportThreads = pgTable(
  'support_threads',
  {
    id: randomId(),
    userId: userReference().notNull(),
    siteId: siteReference(),
    topic: text().$type<SupportTopic>().notNull(),
    status: text().$type<ThreadStatus>().notNull(),
    orderId: uuid().references(() => orders.id),
    design: jsonb().$type<AttachedDesign>(),
    /** The photos in `design`. */
    photoKeys: text().array().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.siteId, table.status, table.updatedAt)],
);

export const supportMessages = pgTable(
  'support_messages',
  {
    id: randomId(),
    sequence: bigserial({ mode: 'number' }),
    threadId: uuid()
      .notNull()
      .references(() => supportThreads.id, { onDelete: 'cascade' }),
    fromStaff: boolean().notNull(),
    body: text().notNull(),
    photoKey: text(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.threadId, table.sequence), index().on(table.photoKey)],
);
