import type { CalendarDate } from '@giftshop/contract/calendar/dates';
import type { Risk } from '@giftshop/contract/production/schemas';
import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { onlyRow, type Db } from '../../db/database';
import { orderLines, orders } from '../orders/tables';

export interface Workday {
  siteId: string;
  today: CalendarDate;
  /** By production days: when work that starts today is finished. */
  finishDates: CalendarDate[];
}

const countWhere = (condition: SQL) => sql<number>`(count(*) filter (where ${condition}))::int`;

function queue(db: Db, { siteId, today, finishDates }: Workday) {
  const productionDays = sql<number>`max(${orderLines.productionDays})`;
  const finish = sql`(${JSON.stringify(finishDates)}::text::json ->> ${productionDays})::date`;
  return db
    .select({
      id: orders.id,
      number: orders.number,
      status: orders.status,
      shipBy: orders.shipBy,
      promisedTo: orders.promisedTo,
      shippingMethodName: orders.shippingMethodName,
      productionDays: productionDays.as('days'),
      pieces: sql<number>`sum(${orderLines.quantity})::int`.as('pieces'),
      firstTitle: sql<string>`(array_agg(${orderLines.title} order by ${orderLines.position}))[1]`.as(
        'first_title',
      ),
      risk: sql<Risk>`case
        when ${orders.shipBy} < ${today} then 'late'
        when ${orders.shipBy} = ${today} or (${orders.status} = 'paid' and ${finish} > ${orders.shipBy}) then 'atRisk'
        else 'onTime' end`.as('risk'),
    })
    .from(orders)
    .innerJoin(orderLines, eq(orderLines.orderId, orders.id))
    .where(and(eq(orders.siteId, siteId), inArray(orders.status, ['paid', 'inProduction'])))
    .groupBy(orders.id)
    .as('queue');
}

export function listQueue(db: Db, workday: Workday, limit: number, offset: number) {
  const queued = queue(db, workday);
  return db
    .select()
    .from(queued)
    .orderBy(sql`${queued.risk} = 'onTime'`, queued.shipBy, queued.number)
    .limit(limit)
    .offset(offset);
}

export async function countQueue(db: Db, workday: Workday) {
  const queued = queue(db, workday);
  const countOf = (risk: Risk) => countWhere(sql`${queued.risk} = ${risk}`);
  return onlyRow(
    await db
      .select({ late: countOf('late'), atRisk: countOf('atRisk'), onTime: countOf('onTime') })
      .from(queued),
  );
}

export async function countDeliveries(db: Db, { siteId, today }: Workday, timeZone: string, since: Date) {
  const recent = sql`${orders.deliveredAt} >= ${since.toISOString()}`;
  return onlyRow(
    await db
      .select({
        overdueInTransit: countWhere(sql`${orders.status} = 'shipped' and ${orders.promisedTo} < ${today}`),
        delivered: countWhere(recent),
        deliveredAsPromised: countWhere(
          sql`${recent} and (${orders.deliveredAt} at time zone ${timeZone})::date <= ${orders.promisedTo}`,
        ),
      })
      .from(orders)
      .where(and(eq(orders.siteId, siteId), or(eq(orders.status, 'shipped'), recent))),
  );
}
