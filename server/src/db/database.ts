import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** The database or a transaction on it. Inside a transaction use only the transaction: the outer one would hang. */
export type Db = PgDatabase<PgQueryResultHKT>;

export interface RawSql {
  executeSql(text: string, values?: unknown[]): Promise<{ rows: unknown[] }>;
}

export interface Database extends RawSql {
  db: Db;
  /** Loads rows in COPY's text format, inside the given transaction. */
  copy(tx: Db, target: string, text: string): Promise<void>;
  /** For changes to the schema, which deadlock if two processes that start together both make them. */
  alone(work: () => Promise<void>): Promise<void>;
  migrate(): Promise<void>;
  close(): Promise<void>;
}

/** Drizzle keeps the driver's connection to itself, but COPY and the job queue must join its transactions. */
export const driverOf = <Driver>(db: Db) => (db._.session as unknown as { client: Driver }).client;

/** For hand-written SQL. Both drivers answer `rows`; cast counts to `int`, since they differ on `bigint`. */
export async function queryRows<Row>(db: Db, text: string, values: unknown[] = []): Promise<Row[]> {
  type Driver = { query(text: string, values: unknown[]): Promise<{ rows: Row[] }> };
  return (await driverOf<Driver>(db).query(text, values)).rows;
}

/** The row that an insert or an aggregate always answers. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The query answered no row');
  return row;
}
