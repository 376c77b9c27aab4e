import { createPersistedStore } from './persisted';

/** A guest's choice. An account's is kept, and obeyed, by the server. */
export const useGuestPrivacy = createPersistedStore('privacy', { personalizeSuggestions: true });
