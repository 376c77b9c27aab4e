import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database, Db } from './database';

const escapes: Record<string, string> = { '\\': '\\\\', '\n': '\\n', '\r': '\\r', '\t': '\\t' };
const cell = (value: unknown) =>
  String(value).replace(/[\\\n\r\t]/g, (character) => escapes[character] ?? '');

/** Bulk insert, many times faster than INSERT. Rows are whole: column defaults do not apply. */
export async function copyRows<Table extends PgTable>(
  database: Database,
  tx: Db,
  table: Table,
  rows: readonly Table['$inferSelect'][],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table));
  const lines = rows.map((row: Record<string, unknown>) =>
    columns
      .map(([key, column]) => (row[key] === null ? '\\N' : cell(column.mapToDriverValue(row[key]))))
      .join('\t'),
  );
  const names = columns.map(([key]) => `"${toSnakeCase(key)}"`).join(', ');
  await database.copy(tx, `"${getTableName(table)}" (${names})`, `${lines.join('\n')}\n`);
}
