import type { User } from '@giftshop/contract/account/schemas';
import { dayMs } from '@giftshop/contract/calendar/dates';
import { consentWording } from '@giftshop/contract/notifications/consent';
import { marketingKinds, notificationKinds } from '@giftshop/contract/notifications/kinds';
import type { Db } from '../../db/database';
import { later } from '../../shop/clock';
import type { Shop } from '../../shop/shop';
import { siteOfShopper } from './gate';
import { signalInboxes } from './live/repository';
import { welcomeQueue } from './queues';
import { insertConsent, markOptedOut, withdrawScheduled } from './repository';

const optOutWindowMs = 7 * dayMs;

/** Follows a change of the switches or the site, in the transaction that makes it and under the account's lock. */
export async function followAccountChange(shop: Shop, tx: Db, before: User, after: User): Promise<void> {
  const { id: userId, notifyPrefs } = after;
  const flipped = notificationKinds.filter((kind) => notifyPrefs[kind] !== before.notifyPrefs[kind]);
  const moved = after.siteId !== before.siteId;
  if (flipped.length === 0 && !moved) return;

  const now = shop.clock.now();
  const language = (await siteOfShopper(shop, tx, userId))?.language ?? 'en';
  for (const kind of flipped) {
    const { label, hint } = consentWording[language][kind];
    await insertConsent(tx, {
      userId,
      kind,
      granted: notifyPrefs[kind],
      wording: `${label}: ${hint}`,
      at: now,
    });
    if (notifyPrefs[kind]) continue;
    await withdrawScheduled(tx, now, { userId, kind });
    await markOptedOut(tx, userId, kind, later(now, -optOutWindowMs), now);
  }
  if (moved) await withdrawScheduled(tx, now, { userId });
  if (marketingKinds.some((kind) => notifyPrefs[kind] && (moved || flipped.includes(kind)))) {
    await shop.jobs.send(tx, welcomeQueue, { userId });
  }
  await signalInboxes(tx, [userId], now);
}
