import type { PaymentWindow } from './paymentWindow';

/** The window opens empty, while the tap still allows it. Where popups are blocked, the page takes this tab. */
export function reservePaymentWindow(): PaymentWindow {
  const popup = window.open('', '_blank', 'width=500,height=700');
  return {
    returnTo: 'web',
    async show(url) {
      if (!popup) window.location.assign(url);
      else if (!popup.closed) popup.location.replace(url);
    },
    release: () => popup?.close(),
  };
}
