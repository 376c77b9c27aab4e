import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '../../components/layout/List';
import { Text } from '../../components/primitives/Text';

interface Props<Item> {
  items: Item[];
  renderGift: (item: Item) => ReactElement;
  /** Above the gifts. */
  notice?: ReactNode;
}

const productIdOf = ({ productId }: { productId: string }) => productId;

export function GiftList<Item extends { productId: string }>({ items, renderGift, notice }: Props<Item>) {
  const { t } = useTranslation();
  const header = (
    <>
      {notice}
      <Text weight="medium" color="mutedOnGrey">
        {t('wishlist.count', { count: items.length })}
      </Text>
    </>
  );
  return <List items={items} keyOf={productIdOf} renderItem={renderGift} header={header} />;
}
