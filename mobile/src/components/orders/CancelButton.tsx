import type { Order } from '@giftshop/contract/orders/schemas';
import { useTranslation } from 'react-i18next';
import { toastError } from '../../hooks/errors';
import { useFormat } from '../../hooks/format';
import { useCancelOrder } from '../../hooks/orders';
import { confirm } from '../../store/overlays';
import { Button } from '../primitives/Button';

export function CancelButton({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const cancel = useCancelOrder(order.id);

  async function ask() {
    const amount = money(order.total, order.currency);
    const confirmed = await confirm({
      title: t('orders.cancelTitle'),
      message: order.status === 'paid' ? t('orders.cancelRefund', { amount }) : t('orders.cancelUnpaid'),
      confirmLabel: t('orders.cancel'),
      cancelLabel: t('orders.keep'),
      destructive: true,
    });
    if (confirmed) await cancel.mutateAsync().catch(toastError);
  }

  return <Button label={t('orders.cancel')} variant="secondary" busy={cancel.isPending} onPress={ask} />;
}
