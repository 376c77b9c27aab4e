import type { LineItem } from '@giftshop/contract/cart/schemas';
import type { NewOrder, Order } from '@giftshop/contract/orders/schemas';
import { isCalledOff } from '@giftshop/contract/orders/status';
import { useCheckoutDraft, type Attempt } from '../../store/checkout';
import { newId } from '../device/ids';
import { api } from './client';
import { isRefusal } from './errors';

/** The key is stored before it is sent, so that a lost answer or a restart leads to the same order. */
async function send(request: NewOrder, attempt: Attempt): Promise<Order> {
  useCheckoutDraft.setState({ attempt });
  const order = await api.post<Order>('/orders', request, { headers: { 'Idempotency-Key': attempt.key } });
  useCheckoutDraft.setState({ attempt: { ...attempt, orderId: order.id } });
  return order;
}

async function withdrawIfUnpaid(orderId: string): Promise<Order | undefined> {
  try {
    return await api.post<Order>(`/orders/${orderId}/cancel`, { onlyUnpaid: true });
  } catch (error) {
    if (isRefusal(error) && error.status === 404) return undefined;
    throw error;
  }
}

/** Answers the order for these lines. However often it is called, they are never in two orders that can be paid. */
export async function placeOrder(request: NewOrder, lines: readonly LineItem[]): Promise<Order> {
  const lineIds = lines.map(({ id }) => id);
  const gifts = lines.map(({ id, variantId, quantity, personalization }) => [
    id,
    variantId,
    quantity,
    personalization,
  ]);
  const signature = JSON.stringify([request, gifts]);
  const earlier = useCheckoutDraft.getState().attempt;
  if (earlier?.signature === signature) {
    const same = await send(request, earlier);
    if (!isCalledOff(same)) return same;
  } else if (earlier?.orderId) {
    const before = await withdrawIfUnpaid(earlier.orderId);
    // Its payment came through after all, and has bought what the cart still shows.
    if (before && !isCalledOff(before) && earlier.lineIds.some((id) => lineIds.includes(id))) return before;
  }
  return send(request, { key: newId(), signature, lineIds });
}
