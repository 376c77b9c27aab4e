import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { sites, type SiteRow } from './tables';

export const listSites = (db: Db) => db.select().from(sites).orderBy(sites.sort, sites.id);

/** Answers false if the id is taken. */
export async function insertSite(db: Db, site: typeof sites.$inferInsert): Promise<boolean> {
  return (await db.insert(sites).values(site).onConflictDoNothing().returning({ id: sites.id })).length > 0;
}

export async function updateSite(db: Db, id: string, change: Partial<SiteRow>) {
  await db.update(sites).set(change).where(eq(sites.id, id));
}

/** Call it in the transaction that makes the change, and `refreshSites` after the commit. */
export async function raiseRevision(
  tx: Db,
  siteId: string,
  revision: Extract<keyof SiteRow, `${string}Revision`>,
) {
  await tx
    .update(sites)
    .set({ [revision]: sql`${sites[revision]} + 1` })
    .where(eq(sites.id, siteId));
}
