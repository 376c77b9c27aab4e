export interface Guest {
  kind: 'guest';
  deviceId: string;
  personalizeSuggestions: boolean;
}

export interface Shopper {
  kind: 'shopper';
  userId: string;
  sessionId: string;
  /** Offers is on, so exclusive prices apply. */
  hasOffers: boolean;
  personalizeSuggestions: boolean;
}

export interface StaffMember {
  kind: 'staff';
  staffId: string;
  username: string;
  /** The token is a monitoring system's, good for the metrics alone. */
  monitor: boolean;
}

/** Someone who can own a cart, photos and events. */
export type Visitor = Guest | Shopper;
export type Caller = Visitor | StaffMember | { kind: 'anonymous' };

export const hasOffers = (caller: Caller) => caller.kind === 'shopper' && caller.hasOffers;
