import { maxCartLines, maxQuantity } from '@giftshop/contract/cart/limits';
import type { CartNotice } from '@giftshop/contract/cart/schemas';
import { useTranslation } from 'react-i18next';
import { acknowledgeNotices } from '../../hooks/cartChanges';
import type { CartTerms } from '../../hooks/cartTerms';
import { useFormat } from '../../hooks/format';
import { Button } from '../primitives/Button';
import { Notice } from '../primitives/Notice';

/** What did not fit into the cart. A line's own problem is shown on the line. */
export function OverflowNotices({ notices }: { notices: CartNotice[] }) {
  const { t } = useTranslation();
  return notices.map((notice) => {
    if (notice.kind !== 'quantityLimit' && notice.kind !== 'lineLimit') return null;
    const { id, kind, title, quantity } = notice;
    const max = kind === 'lineLimit' ? maxCartLines : maxQuantity;
    return (
      <Notice key={id} tone="warning" message={t(`cart.notices.${kind}`, { title, quantity, max })}>
        <Button
          label={t('cart.dismiss')}
          variant="secondary"
          size="small"
          onPress={() => acknowledgeNotices([id])}
        />
      </Notice>
    );
  });
}

type PriceChanges = { changes: CartTerms['priceChanges'] };

export function PriceNotices({ changes }: PriceChanges) {
  const { t } = useTranslation();
  const { money } = useFormat();
  return changes.map(({ id, title, from, to }) => (
    <Notice
      key={id}
      tone={to > from ? 'warning' : 'success'}
      message={t(to > from ? 'cart.notices.priceUp' : 'cart.notices.priceDown', {
        title,
        from: money(from),
        to: money(to),
      })}
    />
  ));
}

/** Stands in for the main button until the shopper has seen that prices changed. */
export function AcceptPricesButton({ changes }: PriceChanges) {
  const { t } = useTranslation();
  return (
    <Button
      label={t('cart.acceptPrices', { count: changes.length })}
      size="large"
      onPress={() => acknowledgeNotices(changes.map(({ id }) => id))}
    />
  );
}
