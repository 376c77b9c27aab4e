import type { LineItem } from '@giftshop/contract/cart/schemas';
import type { Address, SavedAddress } from '@giftshop/contract/orders/address';
import type { Order } from '@giftshop/contract/orders/schemas';
import { useStore } from '@tanstack/react-form';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { AcceptPricesButton, OverflowNotices, PriceNotices } from '../../components/cart/CartNotices';
import { DeliveryChoice } from '../../components/cart/DeliveryChoice';
import { GiftLine } from '../../components/cart/GiftLine';
import { GiftsInTime, LateNotice } from '../../components/cart/LateGifts';
import { TotalsCard } from '../../components/cart/TotalsCard';
import { Gradually } from '../../components/layout/Gradually';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/primitives/Button';
import { Card, Divider } from '../../components/primitives/Card';
import { Notice } from '../../components/primitives/Notice';
import { RetryNotice } from '../../components/primitives/QueryState';
import { Text } from '../../components/primitives/Text';
import type { ShownCart } from '../../hooks/cart';
import { useCartTerms } from '../../hooks/cartTerms';
import { refreshCart, usePay } from '../../hooks/checkout';
import { errorText } from '../../hooks/errors';
import { useFormat } from '../../hooks/format';
import { useOnline } from '../../hooks/network';
import { openTab } from '../../navigation/root';
import { useCheckoutDraft } from '../../store/checkout';
import { useSite } from '../../store/site';
import { AddressFields } from './AddressFields';
import { blankAddress, useAddressForm } from './addressForm';
import { SavedAddresses } from './SavedAddresses';

const SummaryLine = memo(function SummaryLine({ line }: { line: LineItem }) {
  const { money } = useFormat();
  return (
    <GiftLine line={line} size={64} quantity={line.quantity}>
      <Text weight="medium">{money(line.unitPrice * line.quantity)}</Text>
    </GiftLine>
  );
});

interface Props {
  cart: ShownCart;
  live: boolean;
  /** Why the cart could not be read again. */
  cartError: unknown;
  addresses: SavedAddress[];
  onPlaced: (order: Order) => void;
}

export function CheckoutForm({ cart, live, cartError, addresses, onPlaced }: Props) {
  const { t } = useTranslation();
  const { money, dateWindow } = useFormat();
  const site = useSite();
  const online = useOnline();
  const scroller = useRef<ScrollView>(null);
  const terms = useCartTerms(cart, live);
  const { id: shippingMethodId, totals, dates } = terms.chosen;
  const { pay, busy, error } = usePay(onPlaced);

  const countries = [...new Set(site.shippingMethods.flatMap((method) => method.countries))];
  const usable = addresses.filter(({ country }) => countries.includes(country));
  const choice = useCheckoutDraft((draft) => draft.addressChoice);
  const saved = choice === 'new' ? undefined : (usable.find(({ id }) => id === choice) ?? usable[0]);

  function payWith(address: Address) {
    if (!dates) return;
    const expectedWindow = { etaFrom: dates.etaFrom, etaTo: dates.etaTo };
    const request = {
      siteId: site.id,
      address,
      shippingMethodId,
      expectedTotal: totals.total,
      expectedWindow,
      saveAddress: true,
    };
    pay({ request, lines: cart.lines });
  }

  const form = useAddressForm(useCheckoutDraft.getState().typedAddress ?? blankAddress(countries[0] ?? ''), {
    onValid: payWith,
    onInvalid: () => scroller.current?.scrollTo({ y: 0 }),
    onEdit: (typedAddress) => useCheckoutDraft.setState({ typedAddress, addressChoice: 'new' }),
  });
  const badAddress = useStore(form.store, ({ isValid }) => !isValid) && !saved;

  function footer() {
    if (terms.hasProblems) {
      return (
        <>
          <Notice tone="warning" message={error ? errorText(error) : t('cart.fixProblems')} />
          <Button label={t('checkout.backToCart')} size="large" onPress={() => openTab('Cart')} />
        </>
      );
    }
    if (terms.priceChanges.length > 0) {
      // One at a time, beside the button, where the form cannot scroll them out of sight.
      return (
        <>
          <PriceNotices changes={terms.priceChanges.slice(0, 1)} />
          <AcceptPricesButton changes={terms.priceChanges.slice(0, 1)} />
        </>
      );
    }
    const failure = badAddress ? t('checkout.checkAddress') : error && errorText(error);
    return (
      <>
        {!online && <Notice tone="warning" message={t('common.connectToContinue')} />}
        {online && !!cartError && <RetryNotice error={cartError} onRetry={refreshCart} />}
        {online && !cartError && failure && <Notice tone="danger" message={failure} />}
        {/* The summary may be out of sight, and the German button's wording is fixed by law, without an amount. */}
        {dates && (
          <Text variant="caption" color="muted" center>
            {t('checkout.agreeing', {
              amount: money(totals.total),
              dates: dateWindow(dates.etaFrom, dates.etaTo),
            })}
          </Text>
        )}
        <Button
          label={t('checkout.pay', { amount: money(totals.total) })}
          size="large"
          busy={busy}
          // Only what the server has confirmed, with its dates, can be agreed to.
          disabled={!cart.settled || !dates}
          onPress={() => (saved ? payWith(saved) : void form.handleSubmit())}
        />
      </>
    );
  }

  return (
    <Screen title={t('checkout.title')} scrollRef={scroller} footer={footer()}>
      <OverflowNotices notices={cart.notices} />
      <LateNotice terms={terms} />
      <Card title={t('orders.deliverTo')}>
        <SavedAddresses addresses={usable} chosen={saved} countries={countries} />
        {!saved && <AddressFields form={form} countries={countries} />}
      </Card>
      <DeliveryChoice terms={terms} />
      <TotalsCard totals={totals} saving={terms.saving}>
        <Gradually atOnce={2}>
          {terms.counted.map((line) => (
            <SummaryLine key={line.id} line={line} />
          ))}
        </Gradually>
        {dates && (
          <Text weight="semibold">
            {t('orders.expected', { dates: dateWindow(dates.etaFrom, dates.etaTo) })}
          </Text>
        )}
        <Divider />
      </TotalsCard>
      <Notice icon={ShieldCheck} message={t('checkout.secure')} />
      <GiftsInTime terms={terms} />
    </Screen>
  );
}
