import { Platform } from 'react-native';

/** The phone's side of expo-notifications. A fresh Android 13 answers "denied" before it has asked. */
export const system: any = {
  reset: () =>
    Object.assign(system, {
      permission: { status: Platform.OS === 'android' ? 'denied' : 'undetermined', canAskAgain: true },
      answer: 'granted',
      prompts: [],
      channels: new Map(),
      scheduled: new Map(),
      shown: [],
      lastResponse: null,
    }),
};
system.reset();

export const expoNotifications = {
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler: () => undefined,
  getPermissionsAsync: async () => system.permission,
  async requestPermissionsAsync() {
    system.prompts.push({ channels: [...system.channels.keys()] });
    return (system.permission = { status: system.answer, canAskAgain: Platform.OS === 'android' });
  },
  setNotificationChannelAsync: async (id, channel) => system.channels.set(id, { id, ...channel }),
  getNotificationChannelsAsync: async () => [...system.channels.values()],
  scheduleNotificationAsync: async (request) =>
    request.trigger?.date ? system.scheduled.set(request.identifier, request) : system.shown.push(request),
  getAllScheduledNotificationsAsync: async () => [...system.scheduled.values()],
  cancelScheduledNotificationAsync: async (id) => system.scheduled.delete(id),
  cancelAllScheduledNotificationsAsync: async () => system.scheduled.clear(),
  dismissAllNotificationsAsync: async () => undefined,
  getLastNotificationResponse: () => system.lastResponse,
  clearLastNotificationResponse: () => (system.lastResponse = null),
  addNotificationResponseReceivedListener: () => ({ remove: () => undefined }),
};
