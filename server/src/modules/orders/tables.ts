import type { Address } from '@giftshop/contract/orders/address';
import type { CancelReason, TimelineKind } from '@giftshop/contract/orders/schemas';
import type { OrderStatus } from '@giftshop/contract/orders/status';
import type { Design } from '@giftshop/contract/personalization/design';
import type {
  Artwork,
  Personalization,
  PersonalizationField,
} from '@giftshop/contract/personalization/schemas';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgSequence,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, randomId } from '../../db/columns';
import { userReference, users } from '../account/tables';
import { siteReference } from '../sites/tables';

export const addresses = pgTable(
  'addresses',
  {
    id: randomId(),
    userId: userReference().notNull(),
    /** The same for two addresses that differ only in case or spacing. */
    fingerprint: text().notNull(),
    address: jsonb().$type<Address>().notNull(),
    usedAt: instant().notNull(),
  },
  (table) => [uniqueIndex().on(table.userId, table.fingerprint)],
);

export const orderNumbers = pgSequence('order_numbers', { startWith: 100_001 });

export const orders = pgTable(
  'orders',
  {
    id: randomId(),
    number: text()
      .notNull()
      .unique()
      .default(sql`nextval('order_numbers')::text`),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    siteId: siteReference(),
    idempotencyKey: text(),
    /** Of the request that made the order, to tell a repeat from a key used twice. */
    requestHash: text(),
    status: text().$type<OrderStatus>().notNull(),
    cancelReason: text().$type<CancelReason>(),
    addressId: uuid().references(() => addresses.id, { onDelete: 'set null' }),
    /** Null once anonymized. */
    address: jsonb().$type<Address>(),
    currency: text().notNull(),
    locale: text().notNull(),
    subtotal: integer().notNull(),
    discount: integer().notNull(),
    shipping: integer().notNull(),
    total: integer().notNull(),
    shippingMethodId: text().notNull(),
    shippingMethodName: text().notNull(),
    /** The gateway's id of the payment. Once `paidAt` is set, of the one that paid the order. */
    paymentRef: text(),
    carrier: text(),
    trackingNo: text(),
    promisedFrom: date().notNull(),
    promisedTo: date().notNull(),
    etaFrom: date().notNull(),
    etaTo: date().notNull(),
    /** The last day on which the parcel can leave and keep the promise. */
    shipBy: date().notNull(),
    paidAt: instant(),
    deliveredAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.idempotencyKey),
    index().on(table.userId, table.createdAt),
    index().on(table.status, table.createdAt),
    index().on(table.createdAt),
    index().on(table.addressId),
    index().on(table.trackingNo),
    index()
      .on(table.deliveredAt)
      .where(sql`${table.deliveredAt} is not null`),
    check('total_adds_up', sql`${table.total} = ${table.subtotal} - ${table.discount} + ${table.shipping}`),
  ],
);
export type OrderRow = typeof orders.$inferSelect;

export const orderReference = () =>
  uuid()
    .notNull()
    .references(() => orders.id);

/** A copy of all that was bought, so that no later change to the catalogue alters an order. */
export const orderLines = pgTable(
  'order_lines',
  {
    id: randomId(),
    orderId: orderReference(),
    position: integer().notNull(),
    productId: text().notNull(),
    variantId: text().notNull(),
    title: text().notNull(),
    styleName: text().notNull(),
    sku: text(),
    imageUrl: text(),
    quantity: integer().notNull(),
    /** The quantity was taken from stock, not made to order. */
    fromStock: boolean().notNull(),
    productionDays: integer().notNull(),
    listPrice: integer().notNull(),
    /** As paid. */
    unitPrice: integer().notNull(),
    promotionId: uuid(),
    fields: jsonb().$type<PersonalizationField[]>().notNull(),
    personalization: jsonb().$type<Personalization>().notNull(),
    photoKeys: text().array().notNull(),
    artwork: jsonb().$type<Artwork>(),
    /** The plain design where the style has no artwork. */
    design: jsonb().$type<Design>().notNull(),
  },
  (table) => [index().on(table.orderId), index().on(table.promotionId)],
);
export type OrderLineRow = typeof orderLines.$inferSelect;

export const orderTimeline = pgTable(
  'order_timeline',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    orderId: orderReference(),
    kind: text().$type<TimelineKind>().notNull(),
    note: text(),
    amount: integer(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.orderId)],
);

/** Money to send back. Its id is the idempotency key at the gateway. */
export const refunds = pgTable(
  'refunds',
  {
    id: randomId(),
    orderId: orderReference(),
    paymentRef: text().notNull(),
    /** Such as `cancelled` or `return:<id>`. A payment is refunded once for each cause. */
    cause: text().notNull(),
    amount: integer().notNull(),
    createdAt: instant().notNull(),
    /** When the gateway confirmed it. */
    sentAt: instant(),
  },
  (table) => [
    uniqueIndex().on(table.orderId, table.paymentRef, table.cause),
    check('refund_positive', sql`${table.amount} > 0`),
  ],
);
