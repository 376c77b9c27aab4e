import { queryRows } from '../../src/db/database';

/** Which tables hold any of the words, in any column and any schema, the job queue's included. */
export async function tablesHolding(shop, words: string[]): Promise<string[]> {
  const tables = await queryRows<any>(
    shop.db,
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const found: string[] = [];
  for (const { name } of tables) {
    const hits = await queryRows<any>(
      shop.db,
      `select distinct word from ${name} as row, unnest($1::text[]) as word
       where strpos(lower(to_jsonb(row)::text), lower(word)) > 0`,
      [words],
    );
    found.push(...hits.map(({ word }) => `${name}: ${word}`));
  }
  return found;
}
