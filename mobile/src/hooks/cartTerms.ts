import { isObtainable, totalsOf } from '@giftshop/contract/cart/lines';
import { christmasPhase } from '@giftshop/contract/delivery/season';
import { useCheckoutDraft } from '../store/checkout';
import { useSite } from '../store/site';
import type { ShownCart } from './cart';
import { useNow } from './clock';

export const chooseMethod = (methodId: string) => useCheckoutDraft.setState({ methodId });

/**
 * The cart by each shipping method. The amounts are worked out here, by the server's own rule, so that they follow a
 * tap at once. Dates are promises, so they come only from a `live` answer that covers every line.
 */
export function useCartTerms(cart: ShownCart, live: boolean) {
  const site = useSite();
  const phase = christmasPhase(site, useNow());
  const methodId = useCheckoutDraft((draft) => draft.methodId);
  const counted = cart.lines.filter(isObtainable);
  const dated = live && counted.length > 0 && !counted.some(({ queued }) => queued);
  const methods = (cart.methods.length > 0 ? cart.methods : site.shippingMethods).map((method) => ({
    id: method.id,
    name: method.name,
    freeAbove: method.freeAbove,
    totals: totalsOf(counted, method),
    dates: dated ? cart.methods.find(({ id }) => id === method.id) : undefined,
  }));
  const chosen = methods.find(({ id }) => id === methodId) ?? methods[0];
  if (!chosen) throw new Error('A site has at least one shipping method.');
  return {
    methods,
    chosen,
    counted,
    saving: counted.reduce(
      (sum, { wasPrice, unitPrice, quantity }) => sum + (wasPrice ? wasPrice - unitPrice : 0) * quantity,
      0,
    ),
    /** Before October everything is in time, and after the day there is nothing to say. */
    christmasMatters: site.paymentsEnabled && (phase === 'inSeason' || phase === 'tooLate'),
    priceChanges: cart.notices.filter((notice) => notice.kind === 'priceChanged'),
    hasProblems: cart.lines.some(({ problem }) => problem),
  };
}

export type CartTerms = ReturnType<typeof useCartTerms>;
