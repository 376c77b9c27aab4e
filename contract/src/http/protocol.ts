export const apiPrefix = '/api/v1';
export const deviceIdHeader = 'x-device-id';
/** Every answer carries the shop's clock, so that a wrong phone clock cannot change a promise. */
export const shopTimeHeader = 'x-shop-time';
/** A guest who has switched personalized suggestions off sends `off` with every request. */
export const personalizeHeader = 'x-personalize';
