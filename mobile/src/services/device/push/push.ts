import { consentWording } from '@giftshop/contract/notifications/consent';
import { notificationKinds } from '@giftshop/contract/notifications/kinds';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { shopNow } from '../../../store/clock';
import { usePushMemory } from '../../../store/notifications';
import { useSiteStore } from '../../../store/site';
import { createLocalPush } from './localPush';
import type { Permission, PushMessage } from './pushService';

const { AndroidImportance, SchedulableTriggerInputTypes } = Notifications;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** One for each switch. Android 13 shows no permission prompt until there is one. */
async function createChannels() {
  if (Platform.OS !== 'android') return;
  const wording = consentWording[useSiteStore.getState().site?.language ?? 'en'];
  for (const kind of notificationKinds) {
    const importance = kind === 'orderUpdates' ? AndroidImportance.HIGH : AndroidImportance.DEFAULT;
    await Notifications.setNotificationChannelAsync(kind, {
      name: wording[kind].label,
      description: wording[kind].hint,
      importance,
    });
  }
}

async function permission(): Promise<Permission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') {
    const channels = Platform.OS === 'android' ? await Notifications.getNotificationChannelsAsync() : [];
    const off = channels
      .filter(({ importance }) => importance === AndroidImportance.NONE)
      .map(({ id }) => id);
    return { state: 'granted', blocked: notificationKinds.filter((kind) => off.includes(kind)) };
  }
  // Android 13 says "denied" before it has ever asked.
  const refused = status === 'denied' && (usePushMemory.getState().asked || !canAskAgain);
  return refused ? { state: 'denied', blocked: notificationKinds } : { state: 'unasked', blocked: [] };
}

/** Posting an id again replaces it. */
async function post({ id, kind, title, body, link }: PushMessage, date?: number) {
  await createChannels();
  const channel = { channelId: kind };
  const atOnce = Platform.OS === 'android' ? channel : null;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { kind, link }, sound: kind === 'orderUpdates' },
    trigger: date ? { ...channel, type: SchedulableTriggerInputTypes.DATE, date } : atOnce,
  });
}

async function cancelScheduled(isUnwanted: (request: Notifications.NotificationRequest) => boolean) {
  for (const request of await Notifications.getAllScheduledNotificationsAsync()) {
    if (isUnwanted(request)) await Notifications.cancelScheduledNotificationAsync(request.identifier);
  }
}

const local = createLocalPush(async (message) => {
  const { state, blocked } = await permission();
  if (state !== 'granted' || blocked.includes(message.kind)) return false;
  await post(message);
  return true;
});

export const push: typeof local = {
  ...local,
  permission,
  async requestPermission() {
    await createChannels();
    return (await Notifications.requestPermissionsAsync()).status === 'granted';
  },
  async setPrefs(prefs) {
    await local.setPrefs(prefs);
    await cancelScheduled(({ content }) =>
      notificationKinds.some((kind) => kind === content.data?.kind && !prefs[kind]),
    );
  },
  async schedule(upcoming, sentIds) {
    const wanted = upcoming.filter(local.isOn);
    const kept = new Set([...sentIds, ...wanted.map(({ id }) => id)]);
    await cancelScheduled(({ identifier }) => !kept.has(identifier));
    for (const item of wanted) {
      const inMs = Date.parse(item.sentAt) - shopNow().getTime();
      if (inMs > 0) await post(item, Date.now() + inMs);
    }
  },
  onOpen(handler) {
    const open = (response: Notifications.NotificationResponse | null) => {
      const request = response?.notification.request;
      const link = request?.content.data?.link;
      if (!request || typeof link !== 'string') return;
      Notifications.clearLastNotificationResponse();
      handler({ id: request.identifier, link });
    };
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
  async clear() {
    await local.clear();
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  openSettings: () => Linking.openSettings(),
};
