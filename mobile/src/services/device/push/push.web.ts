import { notificationKinds } from '@giftshop/contract/notifications/kinds';
import { createLocalPush } from './localPush';
import type { PushMessage } from './pushService';

function createBrowserPush(): ReturnType<typeof createLocalPush> {
  const openHandlers = new Set<(message: PushMessage) => void>();
  const showing = new Set<Notification>();

  const local = createLocalPush(async (message) => {
    if (Notification.permission !== 'granted') return false;
    try {
      // The tag makes several tabs show it once.
      const notification = new Notification(message.title, {
        body: message.body,
        tag: message.id,
        icon: '/icon.svg',
      });
      showing.add(notification);
      notification.onclose = () => showing.delete(notification);
      notification.onclick = () => {
        window.focus();
        notification.close();
        openHandlers.forEach((handler) => handler(message));
      };
      return true;
    } catch {
      // Chrome on Android grants the permission, but to service workers only.
      return false;
    }
  });

  return {
    ...local,
    requestPermission: async () => (await Notification.requestPermission()) === 'granted',
    async permission() {
      const state = Notification.permission === 'default' ? 'unasked' : Notification.permission;
      return { state, blocked: state === 'denied' ? notificationKinds : [] };
    },
    onOpen(handler) {
      openHandlers.add(handler);
      return () => openHandlers.delete(handler);
    },
    async clear() {
      await local.clear();
      showing.forEach((notification) => notification.close());
    },
  };
}

// Outside HTTPS a browser refuses without asking, and no setting changes that.
export const push =
  'Notification' in window && window.isSecureContext ? createBrowserPush() : createLocalPush();
