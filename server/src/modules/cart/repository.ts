import type { CartNotice } from '@giftshop/contract/cart/schemas';
import { and, arrayOverlaps, desc, eq, getTableColumns, isNotNull, lt, sql } from 'drizzle-orm';
import { onlyRow, type Db } from '../../db/database';
import { given, prepared } from '../../db/prepared';
import { cartChanges, cartLines, carts, type StoredLine } from './tables';

export type Owner = { userId: string } | { deviceId: string };

export interface StoredCart {
  lines: readonly StoredLine[];
  notices: CartNotice[];
}

export interface LockedCart extends StoredCart {
  id: string;
}

const { cartId: _cartId, ...lineColumns } = getTableColumns(cartLines);

function statementsFor(key: 'userId' | 'deviceId') {
  return {
    lock: prepared((db) =>
      db
        .insert(carts)
        .values({ [key]: given('owner'), siteId: given('siteId'), updatedAt: given('now') })
        .onConflictDoUpdate({ target: [carts[key], carts.siteId], set: { updatedAt: given('now') } })
        .returning({ id: carts.id, notices: carts.notices }),
    ),
    read: prepared((db) =>
      db
        .select({ notices: carts.notices, line: lineColumns })
        .from(carts)
        .leftJoin(cartLines, eq(cartLines.cartId, carts.id))
        .where(and(eq(carts[key], given('owner')), eq(carts.siteId, given('siteId'))))
        .orderBy(cartLines.position),
    ),
  };
}

const ofShopper = statementsFor('userId');
const ofGuest = statementsFor('deviceId');

const statementsOf = (owner: Owner) =>
  'userId' in owner ? { ...ofShopper, owner: owner.userId } : { ...ofGuest, owner: owner.deviceId };

export async function findCart(db: Db, of: Owner, siteId: string): Promise<StoredCart> {
  const { read, owner } = statementsOf(of);
  const rows = await read(db, { owner, siteId });
  return { notices: rows[0]?.notices ?? [], lines: rows.flatMap(({ line }) => line ?? []) };
}

const linesOfCart = prepared((db) =>
  db
    .select(lineColumns)
    .from(cartLines)
    .where(eq(cartLines.cartId, given('id')))
    .orderBy(cartLines.position),
);

/** Makes the cart if there is none. Its lines are read once the lock is held, so they are the latest. */
export async function lockCart(tx: Db, of: Owner, siteId: string, now: Date): Promise<LockedCart> {
  const { lock, owner } = statementsOf(of);
  const cart = onlyRow(await lock(tx, { owner, siteId, now }));
  return { ...cart, lines: await linesOfCart(tx, { id: cart.id }) };
}

const insertChanges = prepared((db) =>
  db
    .insert(cartChanges)
    .select(sql`select ${given('cartId')}::uuid, unnest(${given('ids')}::text[])`)
    .onConflictDoNothing()
    .returning({ id: cartChanges.id }),
);

/** Marks the changes as applied, and answers those that were not before. */
export async function claimChanges(tx: Db, cartId: string, ids: string[]): Promise<Set<string>> {
  return new Set((await insertChanges(tx, { cartId, ids })).map(({ id }) => id));
}

const deleteLines = prepared((db) => db.delete(cartLines).where(sql`${cartLines.id} = any(${given('ids')})`));

const upsertLine = prepared((db) => {
  const changing = {
    variantId: given('variantId'),
    quantity: given('quantity'),
    personalization: sql`${given('personalization')}::text::jsonb`,
    photoKeys: given('photoKeys'),
    unitPrice: given('unitPrice'),
  };
  return db
    .insert(cartLines)
    .values({ id: given('id'), cartId: given('cartId'), position: given('position'), ...changing })
    .onConflictDoUpdate({ target: cartLines.id, set: changing });
});

/** Writes what differs. A line or list that has not changed is the same object in both. */
export async function saveCart(tx: Db, before: LockedCart, after: StoredCart): Promise<void> {
  const ids = before.lines.map(({ id }) => id).filter((id) => after.lines.every((line) => line.id !== id));
  if (ids.length > 0) await deleteLines(tx, { ids });
  for (const line of after.lines) {
    if (before.lines.includes(line)) continue;
    await upsertLine(tx, {
      ...line,
      cartId: before.id,
      personalization: JSON.stringify(line.personalization),
    });
  }
  if (after.notices !== before.notices) {
    await tx.update(carts).set({ notices: after.notices }).where(eq(carts.id, before.id));
  }
}

export async function sitesWithGuestCart(tx: Db, deviceId: string): Promise<string[]> {
  const rows = await tx
    .select({ siteId: carts.siteId })
    .from(carts)
    .where(eq(carts.deviceId, deviceId))
    .orderBy(carts.siteId);
  return rows.map(({ siteId }) => siteId);
}

export async function latestCartSite(db: Db, userId: string): Promise<string | undefined> {
  const rows = await db
    .select()
    .from(carts)
    .where(eq(carts.userId, userId))
    .orderBy(desc(carts.updatedAt))
    .limit(1);
  return rows[0]?.siteId;
}

/** The heir takes over the applied changes, because a phone may replay them after signing in. */
export async function retireCart(tx: Db, cartId: string, heirId: string): Promise<void> {
  await tx
    .insert(cartChanges)
    .select(sql`select ${heirId}::uuid, id from ${cartChanges} where ${cartChanges.cartId} = ${cartId}`)
    .onConflictDoNothing();
  await tx.delete(carts).where(eq(carts.id, cartId));
}

export async function deleteGuestCartsBefore(db: Db, idleSince: Date): Promise<void> {
  await db.delete(carts).where(and(isNotNull(carts.deviceId), lt(carts.updatedAt, idleSince)));
}

export async function photosInCarts(db: Db, keys: string[]): Promise<string[]> {
  const rows = await db
    .select({ keys: cartLines.photoKeys })
    .from(cartLines)
    .where(arrayOverlaps(cartLines.photoKeys, keys));
  return rows.flatMap((row) => row.keys);
}
