import { sql, type Column, type SQL } from 'drizzle-orm';
import { driverOf, type Db } from './database';

interface Statement<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

/** A value that is given when a prepared statement runs. It reaches the driver as it is: pass JSON as text. */
export const given = <Value>(name: string) => sql<Value>`${sql.placeholder(name)}`;

/** `given` for whole columns: `placeholders` goes into the statement, and `valuesOf` a row is what it runs with. */
export function givenColumns<Key extends string>(columns: Record<Key, Column>) {
  const entries = Object.entries<Column>(columns) as [Key, Column][];
  return {
    placeholders: Object.fromEntries(entries.map(([key]) => [key, given(key)])) as Record<Key, SQL>,
    valuesOf: (row: Partial<Record<Key, unknown>>) =>
      Object.fromEntries(
        entries.map(([key, column]) => [
          key,
          (row[key] ?? null) === null ? null : column.mapToDriverValue(row[key]),
        ]),
      ),
  };
}

let count = 0;

/**
 * For queries on a hot path. Drizzle takes longer to build a query than PostgreSQL takes to answer it, so this
 * builds and plans one once for each connection, in or out of a transaction.
 */
export function prepared<Result>(build: (db: Db) => { prepare(name: string): Statement<Result> }) {
  const name = `statement_${++count}`;
  const byConnection = new WeakMap<object, Statement<Result>>();
  return (db: Db, values: Record<string, unknown>): Promise<Result> => {
    const connection = driverOf<object>(db);
    const statement = byConnection.get(connection) ?? build(db).prepare(name);
    byConnection.set(connection, statement);
    return statement.execute(values);
  };
}
