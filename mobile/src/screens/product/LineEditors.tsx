import type { LineItem } from '@giftshop/contract/cart/schemas';
import PackageX from 'lucide-react-native/icons/package-x';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/primitives/EmptyState';
import { Notice } from '../../components/primitives/Notice';
import { Price } from '../../components/primitives/Price';
import { QueryState } from '../../components/primitives/QueryState';
import { useCart } from '../../hooks/cart';
import { editCartLine } from '../../hooks/cartChanges';
import { useEditOrderLine, useOrder } from '../../hooks/orders';
import { useProduct } from '../../hooks/product';
import { goBack } from '../../navigation/root';
import { useSite } from '../../store/site';
import { LineEditor } from './LineEditor';
import { styleOfLine } from './lines';
import { Styles } from './Styles';

function NoLine({ query }: Pick<ComponentProps<typeof QueryState>, 'query'>) {
  const { t } = useTranslation();
  const back = { label: t('common.back'), onPress: goBack };
  return (
    <Screen title={t('product.edit.title')}>
      <QueryState query={query}>
        {() => <EmptyState icon={PackageX} title={t('product.edit.gone')} action={back} />}
      </QueryState>
    </Screen>
  );
}

/** The line as it first was. Saving may merge it into another, which must not empty the screen. */
function useFirstSeen(line: LineItem | undefined): LineItem | undefined {
  const [first, setFirst] = useState(line);
  if (line && !first) setFirst(line);
  return first ?? line;
}

export function CartLineEditor({ productId, lineId }: { productId: string; lineId: string }) {
  const { locale } = useSite();
  const cart = useCart();
  const variants = useProduct(productId).data?.variants ?? [];
  const [styleId, setStyleId] = useState<string>();
  const inCart = useFirstSeen(cart.data?.lines.find(({ id }) => id === lineId));
  if (!inCart) return <NoLine query={cart} />;

  const style = variants.find(({ id }) => id === (styleId ?? inCart.variantId));
  const line = { ...inCart, ...(style && styleOfLine(style)) };
  return (
    <LineEditor
      line={line}
      locale={locale}
      changed={line.variantId !== inCart.variantId}
      onSave={(personalization) => editCartLine(lineId, { ...line, personalization })}
    >
      <Price price={line.unitPrice} wasPrice={style?.wasPrice} />
      {variants.length > 1 && <Styles variants={variants} chosenId={line.variantId} onChoose={setStyleId} />}
    </LineEditor>
  );
}

/** Works from the order's own fields and artwork, whatever has become of the product. */
export function OrderLineEditor({ orderId, lineId }: { orderId: string; lineId: string }) {
  const { t } = useTranslation();
  const query = useOrder(orderId);
  const editLine = useEditOrderLine();
  const order = query.data;
  const line = useFirstSeen(order?.lines.find(({ id }) => id === lineId));
  if (!order || !line) return <NoLine query={query} />;
  return (
    <LineEditor
      line={line}
      locale={order.locale}
      closed={!order.canEditLines}
      onSave={(personalization) => editLine.mutateAsync({ orderId, lineId, personalization })}
    >
      <Notice
        tone={order.canEditLines ? 'neutral' : 'warning'}
        message={t(order.canEditLines ? 'product.edit.untilProduction' : 'product.edit.tooLate')}
      />
    </LineEditor>
  );
}
