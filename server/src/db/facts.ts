import { onlyRow, type Db } from './database';
import { shopFacts } from './tables';

/** Stores the value unless the fact is known already, and answers the one that holds. */
export async function settleFact(db: Db, key: string, value: string): Promise<string> {
  const rows = await db
    .insert(shopFacts)
    .values({ key, value })
    .onConflictDoUpdate({ target: shopFacts.key, set: { key } })
    .returning();
  return onlyRow(rows).value;
}
