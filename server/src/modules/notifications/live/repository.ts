import { lt, sql } from 'drizzle-orm';
import { onlyRow, queryRows, type Db } from '../../../db/database';
import { inboxSignals } from '../tables';

export async function signalInboxes(db: Db, userIds: string[], at: Date) {
  if (userIds.length === 0) return;
  await db.execute(sql`insert into inbox_signals (user_id, at)
    select unnest(${sql.param(userIds)}::uuid[]), ${at.toISOString()}::timestamptz`);
}

/** How far a reader has come: which transactions it has seen, and up to what time. */
export interface Position {
  snapshot: string;
  at: Date;
}

export async function currentPosition(db: Db, at: Date): Promise<Position> {
  return {
    ...onlyRow(await queryRows<{ snapshot: string }>(db, 'select pg_current_snapshot()::text as snapshot')),
    at,
  };
}

/**
 * Whose inboxes have changed. Transactions commit in no particular order, so neither a time nor a serial number
 * could mark the place; a snapshot names exactly those that the last read could not see.
 */
export async function signalsSince(db: Db, since: Position, at: Date) {
  const rows = await queryRows<{ snapshot: string; userIds: string[] }>(
    db,
    `select pg_current_snapshot()::text as snapshot, array(
       select user_id::text from inbox_signals
       where written_by >= pg_snapshot_xmax($1::text::pg_snapshot) and written_by < pg_snapshot_xmax(pg_current_snapshot())
         or written_by = any(array(select pg_snapshot_xip($1::text::pg_snapshot)))
         or at > $2 and at <= $3) as "userIds"`,
    [since.snapshot, since.at, at],
  );
  const { snapshot, userIds } = onlyRow(rows);
  return { position: { snapshot, at }, userIds: new Set(userIds) };
}

export async function endedSessions(db: Db, sessionIds: string[], now: Date) {
  const rows = await queryRows<{ id: string }>(
    db,
    'select unnest($1::uuid[]) as id except select id from sessions where id = any($1::uuid[]) and expires_at > $2',
    [sessionIds, now],
  );
  return new Set(rows.map(({ id }) => id));
}

export async function deleteSignalsBefore(db: Db, before: Date) {
  await db.delete(inboxSignals).where(lt(inboxSignals.at, before));
}
