import type { NotifyPrefs } from '@giftshop/contract/account/schemas';
import { notificationKinds } from '@giftshop/contract/notifications/kinds';
import { useSession } from '../../../store/session';
import { testMessageId, type DevicePush, type PushMessage, type ReceiveHandler } from './pushService';

interface LocalPush extends DevicePush {
  isOn(message: PushMessage): boolean;
  /** Rings with the given words, as the first kind that is on. */
  fireTest(words: Pick<PushMessage, 'title' | 'body' | 'link'>): Promise<void>;
}

/**
 * Keeps the switches in memory and needs no system. It serves a browser without notifications as it is, and the
 * other two versions build on it by passing `present`.
 */
export function createLocalPush(
  present: (message: PushMessage) => Promise<boolean> = async () => false,
): LocalPush {
  let prefs: Partial<NotifyPrefs> = {};
  const handlers = new Set<ReceiveHandler>();
  const isOn = ({ kind }: PushMessage) => prefs[kind] === true;

  async function show(message: PushMessage) {
    if (!isOn(message)) return;
    const shown = await present(message);
    handlers.forEach((handler) => handler(message, shown));
  }

  return {
    requestPermission: async () => true,
    getToken: async () => useSession.getState().token,
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async setPrefs(chosen) {
      prefs = chosen;
    },
    permission: async () => ({ state: 'granted', blocked: [] }),
    show,
    onOpen: () => () => undefined,
    async clear() {
      prefs = {};
    },
    isOn,
    async fireTest(words) {
      const kind = notificationKinds.find((candidate) => prefs[candidate]);
      if (kind) await show({ ...words, id: testMessageId, kind });
    },
  };
}
