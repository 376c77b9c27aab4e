import type { NotifyPrefs } from '@giftshop/contract/account/schemas';
import type { NotificationKind } from '@giftshop/contract/notifications/kinds';
import type { InboxItem } from '@giftshop/contract/notifications/schemas';

export type PushMessage = Pick<InboxItem, 'id' | 'kind' | 'title' | 'body' | 'link'>;

/** `shown` is false where the system did not show it, so that an open app can. */
export type ReceiveHandler = (message: PushMessage, shown: boolean) => void;

export interface PushService {
  /** Answers whether notifications may be shown. */
  requestPermission(): Promise<boolean>;
  /** What the shop knows this device by. With no push vendor, that is its sign-in. */
  getToken(): Promise<string | null>;
  onReceive(handler: ReceiveHandler): () => void;
  setPrefs(prefs: NotifyPrefs): Promise<void>;
}

export interface Permission {
  state: 'unasked' | 'granted' | 'denied';
  /** What the system keeps from showing: everything if denied, and on Android single channels. */
  blocked: readonly NotificationKind[];
}

/** What a device must do besides, since no vendor does it. */
export interface DevicePush extends PushService {
  /** Never prompts. */
  permission(): Promise<Permission>;
  /** Does nothing for a kind that is switched off. */
  show(message: PushMessage): Promise<void>;
  /** Also for the tap that started the app. */
  onOpen(handler: (message: Pick<PushMessage, 'id' | 'link'>) => void): () => void;
  /** Removes all that is scheduled or showing, and forgets the switches. */
  clear(): Promise<void>;
  /** Schedules these and cancels the rest, except those in `sentIds`, whose alarm may still be about to ring. */
  schedule?(upcoming: InboxItem[], sentIds: string[]): Promise<void>;
  openSettings?(): Promise<void>;
}

export const testMessageId = 'test';
