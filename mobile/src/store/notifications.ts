import { createPersistedStore } from './persisted';

/** What this device remembers, whoever is signed in. */
export const usePushMemory = createPersistedStore('push', { asked: false, invitationDismissed: false });

/** The notifications that this device has shown, scheduled or passed over, so that none rings twice. */
export const useHandled = createPersistedStore<{ userId: string | null; ids: string[] }>('handled', {
  userId: null,
  ids: [],
});
