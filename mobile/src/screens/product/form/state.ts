import type { FieldErrors } from '@giftshop/contract/personalization/errors';
import type { Personalization } from '@giftshop/contract/personalization/schemas';
import { createStore } from 'zustand';

export interface Entries {
  /** As typed or chosen, by field id. */
  values: Personalization;
  /** Once the shopper has tried to finish, what is still missing counts as an error. */
  submitted: boolean;
  /** The photo fields that are busy. */
  uploading: readonly string[];
  /** What only the server could find, until the field is changed. */
  refused: FieldErrors;
  /** How often the form has been cleared for another gift. */
  restarts: number;
  /** The field that is being typed in, until it is left or another is changed. */
  typingIn?: string;
}

/** Long enough for a key's own frame on a slow phone, and too short to notice. */
const afterKeyMs = 60;

export const forgive = (refused: FieldErrors, fieldIds: string[]): FieldErrors =>
  Object.fromEntries(Object.entries(refused).filter(([id]) => !fieldIds.includes(id)));

const withChanges = (changes: Personalization, typingIn?: string) => (entries: Entries) => ({
  values: { ...entries.values, ...changes },
  refused: forgive(entries.refused, Object.keys(changes)),
  typingIn,
});

/**
 * What is read is always current. But of a key only `onKey` hears at once, so that the next frame holds
 * the preview's lettering and little else. Checks, counters and the draft follow when it has been painted.
 */
export function createEntries(values: Personalization) {
  const current = createStore<Entries>(() => ({
    values,
    submitted: false,
    uploading: [],
    refused: {},
    restarts: 0,
  }));
  const told = createStore(current.getState);
  const tell = () => told.setState(current.getState(), true);
  return {
    getState: current.getState,
    getInitialState: current.getInitialState,
    subscribe: told.subscribe,
    onKey: current.subscribe,
    tell,
    setState(change: Partial<Entries> | ((entries: Entries) => Partial<Entries>)) {
      current.setState(change);
      tell();
    },
    type(fieldId: string, text: string) {
      current.setState(withChanges({ [fieldId]: text }, fieldId));
      setTimeout(tell, afterKeyMs);
    },
  };
}

export type EntriesStore = ReturnType<typeof createEntries>;

export const enter = (store: EntriesStore, changes: Personalization, typingIn?: string) =>
  store.setState(withChanges(changes, typingIn));
