import type { NotifyPrefs, User, UserChange } from '@giftshop/contract/account/schemas';
import type { Db } from '../../db/database';
import { unauthorized } from '../../shop/refusal';
import type { Shop } from '../../shop/shop';
import { hashToken } from '../../shop/tokens';
import { followAccountChange } from '../notifications/consent';
import { siteOf } from '../sites/service';
import { forgetEvents } from '../suggestions/events';
import { deleteCodesOf } from './code-repository';
import { deleteUser, findUser, lockUser, updateUser } from './repository';
import type { UserRow } from './tables';

const describeUser = (row: UserRow): User => ({
  id: row.id,
  authSubject: row.authSubject,
  email: row.email,
  siteId: row.siteId,
  notifyPrefs: {
    offers: row.notifyOffers,
    newProducts: row.notifyNewProducts,
    promos: row.notifyPromos,
    orderUpdates: row.notifyOrderUpdates,
  },
  personalizeSuggestions: row.personalizeSuggestions,
  createdAt: row.createdAt.toISOString(),
});

/** The account can be deleted on another phone while a request is under way. */
function stillThere(user: UserRow | undefined): UserRow {
  if (!user) throw unauthorized('This account has been deleted.');
  return user;
}

/** Lets one change to an account's data run at a time, so that a limit cannot be passed by racing. */
export const lockAccount = async (tx: Db, userId: string) => stillThere(await lockUser(tx, userId));

export const readUser = async (shop: Shop, userId: string) =>
  describeUser(stillThere(await findUser(shop.db, userId)));

/** The only place where the notification switches change. */
async function changeNotifyPrefs(tx: Db, before: User, change: Partial<NotifyPrefs>) {
  const prefs = { ...before.notifyPrefs, ...change };
  await updateUser(tx, before.id, {
    notifyOffers: prefs.offers,
    notifyNewProducts: prefs.newProducts,
    notifyPromos: prefs.promos,
    notifyOrderUpdates: prefs.orderUpdates,
  });
}

export function changeUser(
  shop: Shop,
  userId: string,
  { notifyPrefs, ...change }: UserChange,
): Promise<User> {
  if (change.siteId) siteOf(shop, change.siteId);
  return shop.db.transaction(async (tx) => {
    const before = describeUser(await lockAccount(tx, userId));
    if (notifyPrefs) await changeNotifyPrefs(tx, before, notifyPrefs);
    if (change.personalizeSuggestions === false) await forgetEvents(tx, { userId });
    const after = describeUser(await updateUser(tx, userId, change));
    await followAccountChange(shop, tx, before, after);
    return after;
  });
}

/** All or nothing: every module erases its part, then the user's row takes the rest with it. */
export function deleteAccount(shop: Shop, userId: string): Promise<void> {
  return shop.db.transaction(async (tx) => {
    const { email } = stillThere(await lockUser(tx, userId, 'update'));
    // Last module first, so that each still finds what it builds on, as a return does its order.
    for (const module of [...shop.modules].reverse()) await module.eraseShopper?.(shop, tx, userId);
    await deleteCodesOf(tx, hashToken(email));
    await deleteUser(tx, userId);
  });
}
