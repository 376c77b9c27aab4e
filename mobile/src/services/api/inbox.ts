import { marketingKinds } from '@giftshop/contract/notifications/kinds';
import { mayAlert } from '@giftshop/contract/notifications/restraint';
import type { Inbox, InboxItem } from '@giftshop/contract/notifications/schemas';
import { CanceledError } from 'axios';
import { shopNow } from '../../store/clock';
import { useHandled } from '../../store/notifications';
import { onSessionEnd, useSession } from '../../store/session';
import { useSiteStore } from '../../store/site';
import { push } from '../device/push/push';
import { takingTurns } from '../turns';
import { api } from './client';

/** One at a time, so that an older answer never schedules what a newer one has cancelled. */
const inTurn = takingTurns();

/** A place under the cap is held only by a phone that can show it. */
async function fetchUpcoming(): Promise<InboxItem[]> {
  if (!push.schedule) return [];
  const { state, blocked } = await push.permission();
  if (state !== 'granted' || marketingKinds.every((kind) => blocked.includes(kind))) return [];
  return (await api.post<{ items: InboxItem[] }>('/notifications/schedule')).items;
}

/** What is new to this device and may still ring, oldest first. Of one order's updates only the latest does. */
function takeNews({ items, notifyPrefs }: Inbox, upcoming: InboxItem[]): InboxItem[] {
  const { userId } = useSession.getState();
  const handled = useHandled.getState();
  useHandled.setState({ userId, ids: [...items, ...upcoming].map(({ id }) => id) });
  const timeZone = useSiteStore.getState().site?.timeZone;
  // What was there before signing in on this device is history.
  if (handled.userId !== userId || !timeZone) return [];
  return items
    .filter((item) => !handled.ids.includes(item.id) && mayAlert(item, notifyPrefs, shopNow(), timeZone))
    .filter((item, index, news) => news.findIndex(({ link }) => link === item.link) === index)
    .reverse();
}

/** Fetches the inbox's first page and brings the device in line with it. The open app and the background task share it. */
export function syncInbox(): Promise<Inbox> {
  const { token } = useSession.getState();
  const checkAccount = () => {
    if (useSession.getState().token !== token) throw new CanceledError();
  };
  return inTurn(async () => {
    checkAccount();
    // In this order, an offer that falls due in between is in both answers rather than in neither.
    const upcoming = await fetchUpcoming();
    checkAccount();
    const inbox = await api.get<Inbox>('/notifications');
    await push.setPrefs(inbox.notifyPrefs);
    checkAccount();
    for (const item of takeNews(inbox, upcoming)) await push.show(item);
    await push.schedule?.(
      upcoming,
      inbox.items.map(({ id }) => id),
    );
    return inbox;
  });
}

// Needs no network. It is done again after any fetch that was under way.
onSessionEnd(() => {
  useHandled.setState({ userId: null, ids: [] });
  void push.clear();
  void inTurn(push.clear);
});
