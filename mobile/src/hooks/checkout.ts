import type { LineItem } from '@giftshop/contract/cart/schemas';
import type { NewOrder, Order } from '@giftshop/contract/orders/schemas';
import { isCalledOff } from '@giftshop/contract/orders/status';
import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { placeOrder } from '../services/api/checkout';
import { api } from '../services/api/client';
import { queryClient } from '../services/cache/queryClient';
import { reservePaymentWindow, type PaymentWindow } from '../services/device/paymentWindow';
import { forgetCheckout, useCheckoutDraft } from '../store/checkout';
import { toastError } from './errors';
import { keepOrder, refreshOrders, useOrder } from './orders';
import { expireSuggestions } from './suggestions';

export const refreshCart = () => queryClient.invalidateQueries({ queryKey: ['cart'] });

export const useRefreshCartOnFocus = () => useFocusEffect(useCallback(() => void refreshCart(), []));

/** The order of the last checkout, for as long as it waits for its payment. */
export function useUnpaidOrder(): Order | undefined {
  const order = useOrder(useCheckoutDraft(({ attempt }) => attempt?.orderId)).data;
  return order?.status === 'pendingPayment' ? order : undefined;
}

/** Ends the checkout once its order has an outcome, whichever screen is open by then. Mounted once. */
export function useCheckoutOutcome(): void {
  const order = useOrder(useCheckoutDraft(({ attempt }) => attempt?.orderId)).data;
  useEffect(() => {
    if (!order || order.status === 'pendingPayment') return;
    // After a failure the address and the method stay, for the next try.
    if (isCalledOff(order)) useCheckoutDraft.setState({ attempt: null });
    else forgetCheckout();
    void refreshCart();
    refreshOrders();
    void expireSuggestions();
  }, [order]);
}

async function paymentUrl({ id }: Order, { returnTo }: PaymentWindow): Promise<string> {
  return (await api.post<{ url: string }>(`/orders/${id}/pay`, { returnTo })).url;
}

const showPage = (window: PaymentWindow, url: string, { id }: Order) =>
  void window.show(url, id).then(refreshOrders, toastError);

interface Purchase {
  request: NewOrder;
  lines: readonly LineItem[];
}

/** Places the order and opens its payment page. Call `pay` straight from the tap. */
export function usePay(onPlaced: (order: Order) => void) {
  const { mutate, isPending, error } = useMutation({
    async mutationFn({ request, lines, window }: Purchase & { window: PaymentWindow }) {
      const order = await placeOrder(request, lines);
      await keepOrder(order);
      void queryClient.invalidateQueries({ queryKey: ['addresses'], refetchType: 'none' });
      if (order.status === 'pendingPayment') showPage(window, await paymentUrl(order, window), order);
      else window.release();
      return order;
    },
    onError(_error, { window }) {
      window.release();
      // The total, the dates or the stock may be why.
      void refreshCart();
    },
  });
  const pay = (purchase: Purchase) =>
    mutate({ ...purchase, window: reservePaymentWindow() }, { onSuccess: onPlaced });
  return { pay, busy: isPending, error };
}

/** An order has one payment page, so opening it again cannot charge twice. */
export function useReopenPayment(order: Order) {
  const { mutate, isPending } = useMutation({
    mutationFn: async (window: PaymentWindow) => showPage(window, await paymentUrl(order, window), order),
    onError(error, window) {
      window.release();
      toastError(error);
      refreshOrders();
    },
  });
  return { reopen: () => mutate(reservePaymentWindow()), busy: isPending };
}
