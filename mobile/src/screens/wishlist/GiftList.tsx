import { space } from '@giftshop/contract/tokens/scale';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Loading } from '../../components/primitives/Skeleton';
import { followTheTop } from '../../components/layout/lists';
import { Text } from '../../components/primitives/Text';

interface Props<Item> {
  items: Item[];
  renderGift: (item: Item) => ReactElement;
  /** Above the gifts. */
  notice?: ReactNode;
}

export function GiftList<Item extends { productId: string }>({ items, renderGift, notice }: Props<Item>) {
  const { t } = useTranslation();
  return (
    <FlashList
      data={items}
      renderItem={({ item }) => renderGift(item)}
      keyExtractor={({ productId }) => productId}
      maintainVisibleContentPosition={followTheTop}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {notice}
          {items.length > 0 && (
            <Text weight="medium" color="mutedOnGrey">
              {t('wishlist.count', { count: items.length })}
            </Text>
          )}
        </View>
      }
    />
  );
}

export const GiftListSkeleton = () => <Loading style={styles.content} />;

const styles = StyleSheet.create({
  content: { padding: space.md },
  header: { gap: space.sm, paddingBottom: space.sm },
});
