import { openAuthSessionAsync } from 'expo-web-browser';

export interface PaymentWindow {
  /** Where the gateway's return page leads. */
  returnTo: 'app' | 'web';
  /** Only the order's status says how the payment went, so nothing is answered. */
  show(url: string, orderId: string): Promise<void>;
  /** For when there turns out to be nothing to show. */
  release(): void;
}

/** Call it in the tap itself: a browser opens no window later. */
export const reservePaymentWindow = (): PaymentWindow => ({
  returnTo: 'app',
  async show(url, orderId) {
    // Without an ephemeral session, iOS first asks whether the app may "sign in".
    await openAuthSessionAsync(url, `giftshop://orders/${orderId}/confirmation`, {
      preferEphemeralSession: true,
    });
  },
  release: () => undefined,
});
