import type { CartNotice } from '@giftshop/contract/cart/schemas';
import { and, arrayOverlaps, desc, eq, getTableColumns, isNotNull, lt, sql } from 'drizzle-orm';
import { onlyRow, type Db } from '../../db/database';
import { given, prepared } from '../../db/prepared';
import { cartChanges, cartLines, carts, type StoredLine } from './tables';

type Owner = { userId: string } | { deviceId: string };

export interface StoredCart {
  lines: readonly StoredLine[];
  notices: CartNotice[];
}

interface LockedCart extends StoredCart {
  id: string;
  /** Those of the given changes that the cart had not seen. */
  newChangeIds: string[];
}

const { cartId: _cartId, ...lineColumns } = getTableColumns(cartLines);

function statementsFor(key: 'userId' | 'deviceId') {
  return {
    lock: prepared((db) => {
      const cart = db.$with('cart').as(
        db
          .insert(carts)
          .values({ [key]: given('owner'), siteId: given('siteId'), updatedAt: given('now') })
          .onConflictDoUpdate({ target: [carts[key], carts.siteId], set: { updatedAt: given('now') } })
          // A row that was inserted, not updated, has no xmax.
          .returning({ id: carts.id, notices: carts.notices, isNew: sql<boolean>`xmax = 0`.as('is_new') }),
      );
      const claimed = db.$with('claimed').as(
        db
          .insert(cartChanges)
          .select(sql`select id, unnest(${given('changeIds')}::text[]) from cart`)
          .onConflictDoNothing()
          .returning({ id: cartChanges.id }),
      );
      const newChangeIds = sql<string[]>`to_json(array(select id from claimed))`;
      return db
        .with(cart, claimed)
        .select({ id: cart.id, notices: cart.notices, isNew: cart.isNew, newChangeIds })
        .from(cart);
    }),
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

/**
 * Makes the cart if there is none, and marks the given changes as applied. Its lines are read once the lock is held,
 * so they are the latest.
 */
export async function lockCart(
  tx: Db,
  of: Owner,
  siteId: string,
  now: Date,
  changeIds: string[] = [],
): Promise<LockedCart> {
  const { lock, owner } = statementsOf(of);
  const { isNew, ...cart } = onlyRow(await lock(tx, { owner, siteId, now, changeIds }));
  return { ...cart, lines: isNew ? [] : await linesOfCart(tx, { id: cart.id }) };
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

const sitesOfCarts = (key: 'userId' | 'deviceId') =>
  prepared((db) =>
    db
      .select({ siteId: carts.siteId })
      .from(carts)
      .where(eq(carts[key], given('owner')))
      .orderBy(desc(carts.updatedAt)),
  );
const sitesOfGuest = sitesOfCarts('deviceId');
const sitesOfShopper = sitesOfCarts('userId');

/** Sorted, so that two merges lock the carts in the same order. */
export const sitesWithGuestCart = async (tx: Db, deviceId: string) =>
  (await sitesOfGuest(tx, { owner: deviceId })).map(({ siteId }) => siteId).sort();

export const latestCartSite = async (db: Db, userId: string): Promise<string | undefined> =>
  (await sitesOfShopper(db, { owner: userId }))[0]?.siteId;

const deleteCartForHeir = prepared((db) => {
  const inherited = db.$with('inherited').as(
    db
      .insert(cartChanges)
      .select(
        sql`select ${given('heirId')}::uuid, id from ${cartChanges} where ${cartChanges.cartId} = ${given('cartId')}`,
      )
      .onConflictDoNothing()
      .returning({ id: cartChanges.id }),
  );
  return db
    .with(inherited)
    .delete(carts)
    .where(eq(carts.id, given('cartId')));
});

/** The heir takes over the applied changes, because a phone may replay them after signing in. */
export async function retireCart(tx: Db, cartId: string, heirId: string): Promise<void> {
  await deleteCartForHeir(tx, { cartId, heirId });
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
