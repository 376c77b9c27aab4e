import type { NotifyPrefs } from '@giftshop/contract/account/schemas';
import type { NotificationKind } from '@giftshop/contract/notifications/kinds';
import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient } from '../services/cache/queryClient';
import { push } from '../services/device/push/push';
import { usePushMemory } from '../store/notifications';
import { changeMe, useMe } from './account';
import { toastError } from './errors';
import { refreshInbox } from './notifications';

const permissionKey = ['pushPermission'];
const mutationKey = ['notifyPrefs'];

/** Read again whenever the shopper comes back, as from the system's settings. */
export const usePushPermission = () =>
  useQuery({
    queryKey: permissionKey,
    queryFn: push.permission,
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
    meta: { public: true },
  }).data;

/** The system's prompt. Its answer changes no switch. */
export async function askPermission(): Promise<void> {
  await push.requestPermission();
  usePushMemory.setState({ asked: true });
  await queryClient.invalidateQueries({ queryKey: permissionKey });
  refreshInbox();
}

/** The switches as the shopper last set them, undefined until the profile has loaded. */
export function useNotifyPrefs() {
  const saved = useMe().data?.notifyPrefs;
  const pending = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables,
  });
  const prefs: NotifyPrefs | undefined = saved && Object.assign({}, saved, ...pending);
  const { mutateAsync } = useMutation({
    mutationKey,
    scope: { id: 'me' },
    mutationFn: (notifyPrefs: Partial<NotifyPrefs>) => changeMe({ notifyPrefs }),
    onError: toastError,
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ['notifications'] }),
  });

  /** Answers whether the choice was saved. */
  function change(kind: NotificationKind, on: boolean): Promise<boolean> {
    // Within the tap, or a browser would not prompt.
    if (on) void askPermission();
    else if (prefs) void push.setPrefs({ ...prefs, [kind]: false });
    return mutateAsync({ [kind]: on }).then(
      () => true,
      () => false,
    );
  }

  return { prefs, change };
}

/** Asks once an order is paid, unless the system has asked before. */
export function useFirstOrderPrompt(isPaid: boolean): void {
  const wantsUpdates = useMe().data?.notifyPrefs.orderUpdates;
  const unasked = usePushPermission()?.state === 'unasked';
  useEffect(() => {
    if (isPaid && wantsUpdates && unasked && !usePushMemory.getState().asked) void askPermission();
  }, [isPaid, wantsUpdates, unasked]);
}
