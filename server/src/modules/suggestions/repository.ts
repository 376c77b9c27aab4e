import { and, eq, getTableColumns, lt, ne, sql } from 'drizzle-orm';
import { queryRows, type Db } from '../../db/database';
import { given, givenColumns, prepared } from '../../db/prepared';
import { users } from '../account/tables';
import type { HistoryEvent } from './history';
import type { Interest } from './interest';
import { interactionEvents as events, type EventRow } from './tables';

const keepLatest = {
  target: [events.visitor, events.productId, events.kind],
  set: { at: sql`greatest(${events.at}, excluded.at)` },
};

const newEvent = givenColumns(getTableColumns(events));
const upsertEvent = prepared((db) =>
  db.insert(events).values(newEvent.placeholders).onConflictDoUpdate(keepLatest),
);

export async function saveEvents(db: Db, rows: EventRow[]) {
  for (const row of rows) await upsertEvent(db, newEvent.valuesOf(row));
}

const deleteOfVisitor = prepared((db) => db.delete(events).where(eq(events.visitor, given('visitor'))));

export async function deleteEvents(db: Db, visitor: string) {
  await deleteOfVisitor(db, { visitor });
}

const copyToUser = prepared((db) => {
  const { siteId, productId, kind, at } = events;
  const owner = {
    visitor: sql<string>`${given('userId')}::text`.as('visitor'),
    userId: sql<string>`${given('userId')}::uuid`.as('user_id'),
  };
  return db
    .insert(events)
    .select(
      db
        .select({ ...owner, siteId, productId, kind, at })
        .from(events)
        .where(eq(events.visitor, given('visitor'))),
    )
    .onConflictDoUpdate(keepLatest);
});

export async function copyEventsToUser(tx: Db, visitor: string, userId: string) {
  await copyToUser(tx, { visitor, userId });
}

/** Purchases stay, so that a bought product is never suggested. */
export async function deleteEventsBefore(db: Db, siteId: string, before: Date) {
  await db
    .delete(events)
    .where(and(eq(events.siteId, siteId), lt(events.at, before), ne(events.kind, 'purchase')));
}

const selectConsenting = prepared((db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(and(sql`${users.id} = any(${given('userIds')})`, users.personalizeSuggestions)),
);

/** Those of the users who have personalized suggestions on. */
export const consentingUsers = async (db: Db, userIds: string[]) =>
  (await selectConsenting(db, { userIds })).map(({ id }) => id);

/** Each visitor's purchases and latest other events on a site. */
export async function historiesOf(
  db: Db,
  siteId: string,
  visitors: string[],
  latest: number,
): Promise<Map<string, HistoryEvent[]>> {
  const rows = await queryRows<{ visitor: string; history: HistoryEvent[] | null }>(
    db,
    `select asked as visitor, (
       select json_agg(json_build_array(product_id, kind, date_part('epoch', at) * 1000))
       from (select product_id, kind, at, site_id, row_number() over (partition by site_id order by at desc) as age
             from interaction_events where visitor = asked offset 0) as own
       where site_id = $2 and (age <= $3 or kind = 'purchase')) as history
     from json_array_elements_text($1::text::json) as asked`,
    [JSON.stringify(visitors), siteId, latest],
  );
  return new Map(rows.map(({ visitor, history }) => [visitor, history ?? []]));
}

/** By product, with each visitor counted once, at their weightiest event. */
export const interestSince = (db: Db, siteId: string, since: Date, weights: Record<string, number>) =>
  queryRows<Interest & { productId: string }>(
    db,
    `select product_id as "productId", max(weight) as strongest,
       coalesce(sum(weight) filter (where signed_in), 0)::int as shoppers,
       coalesce(sum(weight) filter (where not signed_in), 0)::int as guests
     from (select product_id, bool_or(user_id is not null) as signed_in, max(($3::text::jsonb ->> kind)::int) as weight
           from interaction_events where site_id = $1 and at >= $2 group by product_id, visitor) as visits
     group by product_id having count(*) > 1`,
    [siteId, since.toISOString(), JSON.stringify(weights)],
  );
