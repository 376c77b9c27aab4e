import type { Order } from '@giftshop/contract/orders/schemas';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrder } from '../../hooks/orders';
import { useSignedIn } from '../../store/session';
import { SignInPrompt } from '../account/SignInPrompt';
import { Screen } from '../layout/Screen';
import { QueryState } from '../primitives/QueryState';

/** Gives a screen its order, and stands in for it while that loads, fails or needs a sign-in. */
export function OrderFrame({
  orderId,
  children,
}: {
  orderId: string;
  children: (order: Order) => ReactNode;
}) {
  const { t } = useTranslation();
  const signedIn = useSignedIn();
  const order = useOrder(orderId);
  if (order.data) return children(order.data);
  return (
    <Screen>
      {signedIn ? (
        <QueryState query={order}>{() => null}</QueryState>
      ) : (
        <SignInPrompt icon={Package} title={t('orders.guestTitle')} />
      )}
    </Screen>
  );
}
