import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { sites, type SiteRow } from './tables';

export const listSites = (db: Db) => db.select().from(sites).orderBy(sites.sort, sites.id);

export async function findSite(db: Db, id: string): Promise<SiteRow | undefined> {
  return (await db.select().from(sites).where(eq(sites.id, id)))[0];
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
