import type { Occasion } from '@giftshop/contract/catalog/vocabulary';
import type { Inbox, InboxItem, NotificationSettings } from '@giftshop/contract/notifications/schemas';
import { notFound } from '../../shop/refusal';
import type { Shop } from '../../shop/shop';
import { lockAccount, readUser } from '../account/service';
import { reserveUpcoming } from './campaigns/one-shopper';
import { signalInboxes } from './live/repository';
import * as repository from './repository';

const pageSize = 30;

const describe = ({
  id,
  content,
  sentAt,
  endsAt,
  unread: _unread,
  ...row
}: repository.ItemRow): InboxItem => ({
  ...row,
  ...content,
  id: String(id),
  sentAt: sentAt.toISOString(),
  endsAt: endsAt?.toISOString() ?? null,
});

export async function readInbox(shop: Shop, userId: string, cursor?: string): Promise<Inbox> {
  const rows = await repository.listSent(shop.db, userId, shop.clock.now(), pageSize + 1, cursor);
  const items = rows.slice(0, pageSize).map(describe);
  return {
    items,
    nextCursor: rows.length > pageSize ? (items.at(-1)?.id ?? null) : null,
    unread: rows[0]?.unread ?? 0,
    notifyPrefs: (await readUser(shop, userId)).notifyPrefs,
  };
}

/** All that the phone should have scheduled. Whatever else it has, it cancels. */
export async function scheduleOnPhone(shop: Shop, userId: string): Promise<InboxItem[]> {
  await reserveUpcoming(shop, userId);
  return (await repository.listScheduled(shop.db, userId, shop.clock.now())).map(describe);
}

export async function markRead(shop: Shop, userId: string, ids?: string[]): Promise<void> {
  const now = shop.clock.now();
  if ((await repository.markRead(shop.db, userId, now, ids?.map(Number))) > 0)
    await signalInboxes(shop.db, [userId], now);
}

export async function markOpened(shop: Shop, userId: string, id: string): Promise<void> {
  const now = shop.clock.now();
  if (!(await repository.markOpened(shop.db, userId, Number(id), now))) throw notFound('That notification');
  await signalInboxes(shop.db, [userId], now);
}

export async function readSettings(shop: Shop, userId: string): Promise<NotificationSettings> {
  const consents = await repository.latestConsents(shop.db, userId);
  return {
    mutedOccasions: await repository.listMuted(shop.db, userId),
    consents: consents.map((consent) => ({ ...consent, at: consent.at.toISOString() })),
  };
}

export async function muteOccasion(shop: Shop, userId: string, occasion: Occasion, muted: boolean) {
  await shop.db.transaction(async (tx) => {
    await lockAccount(tx, userId);
    await repository.setMuted(tx, userId, occasion, muted);
    const now = shop.clock.now();
    if (muted)
      await signalInboxes(tx, await repository.withdrawScheduled(tx, now, { userId, occasion }), now);
  });
  return readSettings(shop, userId);
}
