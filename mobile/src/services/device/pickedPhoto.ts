import type { Size } from '@giftshop/contract/personalization/photo';

export interface PhotoFile {
  uri: string;
  mimeType: string;
}

export interface PickedPhoto extends PhotoFile {
  bytes: number;
  /** Opens the photo if its size is not known yet, and fails if it cannot be opened. */
  measure: () => Promise<Size>;
  read: () => Promise<Uint8Array>;
}

export type PickResult = PickedPhoto | 'cancelled' | 'denied';
