import i18next from 'i18next';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { navigationRef } from '../navigation/root';
import { listenForChanges } from '../services/api/liveChannel';
import { queryClient } from '../services/cache/queryClient';
import { setBackgroundFetch } from '../services/device/push/backgroundFetch';
import { push } from '../services/device/push/push';
import type { ReceiveHandler } from '../services/device/push/pushService';
import { toast } from '../store/overlays';
import { useSession } from '../store/session';
import { meKey, useMe } from './account';
import { useOnline } from './network';
import { openNotification, refreshInbox, useInbox, useNotificationSettings } from './notifications';
import { usePushPermission } from './push';

/** These say it themselves, or must not be interrupted. */
const undisturbed = ['Inbox', 'Checkout', 'OrderConfirmation', 'OrderDetail', 'SupportThread'];

const tellInApp: ReceiveHandler = (message, shown) => {
  const screen = navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined;
  if (shown || undisturbed.includes(screen ?? '')) return;
  const action = { label: i18next.t('notifications.view'), onPress: () => openNotification(message) };
  toast(message.title, { tone: 'gold', action });
};

/** Runs when a value changes from one known state to another, not when it first loads. */
function useWhenChanged<Value>(value: Value | undefined, act: () => void) {
  const previous = useRef(value);
  useEffect(() => {
    if (previous.current !== undefined && value !== undefined && previous.current !== value) act();
    previous.current = value;
  }, [value, act]);
}

const refresh = (...names: unknown[]) =>
  void queryClient.invalidateQueries({ predicate: ({ queryKey }) => names.includes(queryKey[0]) });
const refreshProfile = () => refresh(...meKey);
const refreshOrderNews = () => refresh('orders', 'returns', 'support');
const refreshPrices = () =>
  void queryClient.invalidateQueries({
    predicate: ({ meta, queryKey }) => !meta?.public && queryKey[0] !== meKey[0],
  });

/** Keeps the inbox, the device's notifications and what they tell of up to date, whichever screen is open. */
export function useNotificationUpkeep(): void {
  const token = useSession((session) => session.token);
  const online = useOnline();
  const mayShow = usePushPermission()?.state === 'granted';
  const latest = useInbox().data?.pages[0];
  // Loaded ahead, so that an invitation does not push a list down after it has shown.
  useNotificationSettings();

  useEffect(() => push.onReceive(tellInApp), []);
  useEffect(() => push.onOpen(openNotification), []);
  useEffect(() => void setBackgroundFetch(token !== null && mayShow), [token, mayShow]);
  useEffect(() => (token && online ? listenForChanges(refreshInbox) : undefined), [token, online]);
  useEffect(() => {
    // Leaving the app is the last chance to learn what to schedule.
    const leaving = AppState.addEventListener(
      'change',
      (state) => state === 'background' && push.schedule && refreshInbox(),
    );
    return () => leaving.remove();
  }, []);

  useWhenChanged(useMe().data?.notifyPrefs.offers, refreshPrices);
  useWhenChanged(latest && JSON.stringify(latest.notifyPrefs), refreshProfile);
  useWhenChanged(
    latest && (latest.items.find(({ kind }) => kind === 'orderUpdates')?.id ?? ''),
    refreshOrderNews,
  );
}
