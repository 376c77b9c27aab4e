import Globe from 'lucide-react-native/icons/globe';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '../../components/account/SignInPrompt';
import { EmptyCart } from '../../components/cart/EmptyCart';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/primitives/EmptyState';
import { QueryState } from '../../components/primitives/QueryState';
import { useAddresses } from '../../hooks/addresses';
import { useCart } from '../../hooks/cart';
import { useRefreshCartOnFocus } from '../../hooks/checkout';
import type { ScreenProps } from '../../navigation/routes';
import { useSignedIn } from '../../store/session';
import { useSite } from '../../store/site';
import { CheckoutForm } from './CheckoutForm';

export function Checkout({ navigation }: ScreenProps<'Checkout'>) {
  const { t } = useTranslation();
  const { paymentsEnabled } = useSite();
  const signedIn = useSignedIn();
  const cart = useCart(true);
  const addresses = useAddresses();
  useRefreshCartOnFocus();

  if (paymentsEnabled && signedIn && cart.data?.lines.length && addresses.data) {
    return (
      <CheckoutForm
        cart={cart.data}
        live={cart.live}
        cartError={cart.error}
        addresses={addresses.data}
        onPlaced={({ id }) => navigation.replace('OrderConfirmation', { orderId: id })}
      />
    );
  }

  function content() {
    if (!paymentsEnabled) return <EmptyState icon={Globe} title={t('cart.errors.orderingUnavailable')} />;
    if (!signedIn) return <SignInPrompt icon={ShoppingBag} title={t('checkout.guestTitle')} />;
    if (cart.data?.lines.length) return <QueryState query={addresses}>{() => null}</QueryState>;
    // Until a merge is done, an empty cart may yet fill.
    return (
      <QueryState query={{ ...cart, data: cart.data?.settled || undefined }}>
        {() => <EmptyCart />}
      </QueryState>
    );
  }

  return <Screen title={t('checkout.title')}>{content()}</Screen>;
}
