import type { Address } from '@giftshop/contract/orders/address';
import { createPersistedStore } from './persisted';
import { onShopperLeft } from './session';

/** The last try at ordering. Trying the same again reuses its key, and so its order. */
export interface Attempt {
  key: string;
  /** The request and the lines that it was for. */
  signature: string;
  lineIds: string[];
  orderId?: string;
}

interface CheckoutDraft {
  methodId: string | null;
  /** A saved address, `new` for the typed one, or null until the shopper chooses. */
  addressChoice: string | null;
  typedAddress: Address | null;
  attempt: Attempt | null;
}

const blank: CheckoutDraft = { methodId: null, addressChoice: null, typedAddress: null, attempt: null };

export const useCheckoutDraft = createPersistedStore('checkout', blank);

export const forgetCheckout = () => useCheckoutDraft.setState(blank);

onShopperLeft(forgetCheckout);
