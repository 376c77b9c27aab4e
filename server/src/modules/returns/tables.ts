import type { Design } from '@giftshop/contract/personalization/design';
import type { Artwork } from '@giftshop/contract/personalization/schemas';
import type { ReturnKind, ReturnStatus } from '@giftshop/contract/returns/rules';
import { bigserial, boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, randomId } from '../../db/columns';
import { orderLines, orderReference } from '../orders/tables';

export const returnRequests = pgTable(
  'return_requests',
  {
    id: randomId(),
    sequence: bigserial({ mode: 'number' }),
    orderId: orderReference(),
    lineIds: uuid().array().notNull(),
    kind: text().$type<ReturnKind>().notNull(),
    exchangeVariantId: text(),
    exchangeStyleName: text(),
    /** The replacement is set aside from stock, from approval until it ships. */
    holdsStock: boolean().notNull().default(false),
    reason: text().notNull(),
    note: text().notNull(),
    status: text().$type<ReturnStatus>().notNull(),
    amount: integer().notNull(),
    reply: text(),
    carrier: text(),
    trackingNo: text(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [index().on(table.orderId), index().on(table.status, table.sequence)],
);
export type ReturnRow = typeof returnRequests.$inferSelect;

/** What the workshop makes for an exchange: an order line's values on the design of the new style. */
export const replacementLines = pgTable(
  'replacement_lines',
  {
    id: randomId(),
    requestId: uuid()
      .notNull()
      .references(() => returnRequests.id),
    orderLineId: uuid()
      .notNull()
      .references(() => orderLines.id),
    artwork: jsonb().$type<Artwork>(),
    design: jsonb().$type<Design>().notNull(),
  },
  (table) => [index().on(table.requestId)],
);
