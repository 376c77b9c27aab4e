import type { EventKind, NewEvent } from '@giftshop/contract/suggestions/schemas';
import type { Db } from '../../db/database';
import type { Visitor } from '../../shop/caller';
import { notFound } from '../../shop/refusal';
import type { Shop } from '../../shop/shop';
import { hashToken } from '../../shop/tokens';
import { locateProduct, siteIdOfProduct } from '../catalog/service';
import { consentingUsers, copyEventsToUser, deleteEvents, saveEvents } from './repository';

/** A request's caller or, for work outside a request, just the user. */
type Actor = Visitor | { userId: string };

export const visitorKeyOf = (actor: Actor) => ('userId' in actor ? actor.userId : hashToken(actor.deviceId));

const consents = async (db: Db, actor: Actor) =>
  'personalizeSuggestions' in actor
    ? actor.personalizeSuggestions
    : (await consentingUsers(db, [actor.userId])).length > 0;

/** Records nothing for someone who has switched personalized suggestions off. */
export async function recordEvents(
  shop: Shop,
  tx: Db,
  actor: Actor,
  kind: EventKind,
  productIds: string[],
): Promise<void> {
  if (!(await consents(tx, actor))) return;
  const common = {
    visitor: visitorKeyOf(actor),
    userId: 'userId' in actor ? actor.userId : null,
    kind,
    at: shop.clock.now(),
  };
  // Sorted, so that two transactions lock the same rows in the same order.
  const rows = [...new Set(productIds)].sort().flatMap((productId) => {
    const siteId = siteIdOfProduct(shop, productId);
    return siteId ? [{ ...common, siteId, productId }] : [];
  });
  await saveEvents(tx, rows);
}

export async function reportEvent(
  shop: Shop,
  visitor: Visitor,
  { productId, kind }: NewEvent,
): Promise<void> {
  if (!(await locateProduct(shop, productId, false))) throw notFound('That product');
  await recordEvents(shop, shop.db, visitor, kind, [productId]);
}

export const forgetEvents = (db: Db, actor: Actor) => deleteEvents(db, visitorKeyOf(actor));

export async function adoptGuestEvents(_shop: Shop, tx: Db, deviceId: string, userId: string): Promise<void> {
  const guest = hashToken(deviceId.toLowerCase());
  if (await consents(tx, { userId })) await copyEventsToUser(tx, guest, userId);
  await deleteEvents(tx, guest);
}
