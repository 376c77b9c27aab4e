export const marketingKinds = ['offers', 'newProducts', 'promos'] as const;

/** A kind is named after its switch. */
export const notificationKinds = [...marketingKinds, 'orderUpdates'] as const;
export type NotificationKind = (typeof notificationKinds)[number];
export type MarketingKind = (typeof marketingKinds)[number];

/** Why a shopper got a notification. */
export const notificationReasons = [
  'campaign',
  'exclusiveOffer',
  'digest',
  'saved',
  'carted',
  'taste',
  'lastOrderDay',
  'order',
  'support',
  'test',
] as const;
export type NotificationReason = (typeof notificationReasons)[number];
