import type { Db } from '../db/database';
import { shopFacts } from '../db/tables';

/** Holds how many sample products the site was given at its first start. */
export const catalogFact = (siteId: string) => `sample:catalog:${siteId}`;

/** True for the one transaction that records the fact. Another process waits for it, then gets false. */
export async function claimFact(tx: Db, key: string, value: string): Promise<boolean> {
  return (await tx.insert(shopFacts).values({ key, value }).onConflictDoNothing().returning()).length > 0;
}
