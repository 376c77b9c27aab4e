import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { given, prepared } from '../../db/prepared';
import { products, variants } from '../catalog/tables';
import { wishlistItems as items, wishlistShares as shares } from './tables';

const itemOf = (userId: string, productId?: string) =>
  and(eq(items.userId, userId), productId === undefined ? undefined : eq(items.productId, productId));
const liveShareOf = (userId: string) => and(eq(shares.userId, userId), eq(shares.revoked, false));

const selectItems = (narrowed?: SQL) =>
  prepared((db) =>
    db
      .select({
        id: items.id,
        productId: items.productId,
        variantId: items.variantId,
        addedAt: items.addedAt,
      })
      .from(items)
      .where(and(eq(items.userId, given('userId')), narrowed))
      .orderBy(desc(items.sequence)),
  );
const selectAll = selectItems();
const selectOne = selectItems(eq(items.productId, given('productId')));

export const listItems = (db: Db, userId: string, productId?: string) =>
  productId === undefined ? selectAll(db, { userId }) : selectOne(db, { userId, productId });

export const findTitles = (db: Db, productIds: string[]) =>
  db
    .select({ id: products.id, title: products.title })
    .from(products)
    .where(inArray(products.id, productIds));

export const countItems = (db: Db, userId: string, productId?: string) =>
  db.$count(items, itemOf(userId, productId));

export async function styleIdsOnSale(db: Db, productId: string) {
  const rows = await db
    .select({ id: variants.id })
    .from(variants)
    .innerJoin(products, eq(products.id, variants.productId))
    .where(and(eq(products.id, productId), eq(products.active, true), eq(variants.active, true)));
  return rows.map(({ id }) => id);
}

export async function insertItem(db: Db, item: typeof items.$inferInsert) {
  await db.insert(items).values(item);
}

export async function deleteItem(db: Db, userId: string, productId: string) {
  await db.delete(items).where(itemOf(userId, productId));
}

export async function findShareOf(db: Db, userId: string) {
  return (await db.select().from(shares).where(liveShareOf(userId)))[0];
}

export async function findShare(db: Db, token: string) {
  return (
    await db
      .select()
      .from(shares)
      .where(and(eq(shares.token, token), eq(shares.revoked, false)))
  )[0];
}

export async function insertShare(db: Db, share: typeof shares.$inferInsert) {
  await db.insert(shares).values(share);
}

export async function revokeShares(db: Db, userId: string) {
  await db.update(shares).set({ revoked: true }).where(liveShareOf(userId));
}
