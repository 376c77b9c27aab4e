import { getTableColumns, getTableName, type Column } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database, Db } from './database';

const escapes: Record<string, string> = { '\\': '\\\\', '\n': '\\n', '\r': '\\r', '\t': '\\t' };
const special = /[\\\n\r\t]/g;
const escaped = (text: string) =>
  text.search(special) < 0 ? text : text.replace(special, (character) => escapes[character] ?? '');

/** Writes one column's cells. Rows often share their lists, which are then written out only once. */
function cellWriter(column: Column): (value: unknown) => string {
  const write = (value: unknown) => escaped(String(column.mapToDriverValue(value)));
  const lists = new Map<unknown[], string>();
  return (value) => {
    if (value === null) return '\\N';
    if (typeof value === 'number' || typeof value === 'boolean') return String(value);
    if (!Array.isArray(value)) return write(value);
    const cell = lists.get(value) ?? write(value);
    lists.set(value, cell);
    return cell;
  };
}

/** Bulk insert, many times faster than INSERT. Rows are whole: column defaults do not apply. */
export async function copyRows<Table extends PgTable>(
  database: Database,
  tx: Db,
  table: Table,
  rows: readonly Table['$inferSelect'][],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table)).map(([key, column]) => ({
    key,
    write: cellWriter(column),
  }));
  const lines = rows.map((row: Record<string, unknown>) =>
    columns.map(({ key, write }) => write(row[key])).join('\t'),
  );
  const names = columns.map(({ key }) => `"${toSnakeCase(key)}"`).join(', ');
  await database.copy(tx, `"${getTableName(table)}" (${names})`, `${lines.join('\n')}\n`);
}
