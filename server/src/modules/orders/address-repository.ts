import type { Address } from '@giftshop/contract/orders/address';
import { and, desc, eq, notInArray, sql } from 'drizzle-orm';
import { onlyRow, type Db } from '../../db/database';
import { given, prepared } from '../../db/prepared';
import { addresses } from './tables';

const lastUsedFirst = [desc(addresses.usedAt), addresses.id];

export const addressesOf = (db: Db, userId: string) =>
  db
    .select()
    .from(addresses)
    .where(eq(addresses.userId, userId))
    .orderBy(...lastUsedFirst);

const upsert = prepared((db) => {
  const changing = { address: sql`${given('address')}::text::jsonb`, usedAt: given('usedAt') };
  return db
    .insert(addresses)
    .values({ userId: given('userId'), fingerprint: given('fingerprint'), ...changing })
    .onConflictDoUpdate({ target: [addresses.userId, addresses.fingerprint], set: changing })
    .returning({ id: addresses.id });
});

interface AddressUse {
  userId: string;
  fingerprint: string;
  address: Address;
  usedAt: Date;
}

export async function upsertAddress(tx: Db, use: AddressUse): Promise<string> {
  return onlyRow(await upsert(tx, { ...use, address: JSON.stringify(use.address) })).id;
}

const deleteOldest = prepared((db) => {
  const others = and(eq(addresses.userId, given('userId')), sql`${addresses.id} <> ${given('keptId')}`);
  const recent = db
    .select({ id: addresses.id })
    .from(addresses)
    .where(others)
    .orderBy(...lastUsedFirst)
    .limit(sql.placeholder('others'));
  return db.delete(addresses).where(and(others, notInArray(addresses.id, recent)));
});

export async function trimAddresses(tx: Db, userId: string, keptId: string, max: number): Promise<void> {
  await deleteOldest(tx, { userId, keptId, others: max - 1 });
}

/** Answers whether the shopper had that address. */
export async function deleteAddress(db: Db, userId: string, id: string): Promise<boolean> {
  const rows = await db
    .delete(addresses)
    .where(and(eq(addresses.userId, userId), eq(addresses.id, id)))
    .returning({ id: addresses.id });
  return rows.length > 0;
}
