import type { WishlistItem } from '@giftshop/contract/wishlist/schemas';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/primitives/Button';
import { useSites } from '../../hooks/sites';
import { addToWishlist, removeFromWishlist } from '../../hooks/wishlist';
import { toast } from '../../store/overlays';
import { useSite } from '../../store/site';
import { GiftRow } from './GiftRow';
import { openGift } from './openGift';

export const SavedGift = memo(function SavedGift({ item }: { item: WishlistItem }) {
  const { t } = useTranslation();
  const { productId, title, offer } = item;
  const ownSite = useSite();
  const site = [ownSite, ...(useSites().data ?? [])].find(({ id }) => id === item.siteId);
  const product = { productId, variantId: offer?.variantId };

  async function remove() {
    if (!(await removeFromWishlist(productId))) return;
    const undo = { label: t('wishlist.undo'), onPress: () => void addToWishlist(productId, item.variantId) };
    toast(t('wishlist.removed'), { action: offer ? undo : undefined });
  }

  function moveToCart() {
    void openGift(site, { ...product, fromWishlist: true });
  }

  return (
    <GiftRow
      title={title}
      offer={offer}
      site={site}
      showRegion={site !== ownSite}
      onOpen={() => void openGift(site, product)}
    >
      <View style={styles.actions}>
        <Button
          label={t('common.remove')}
          aria-label={`${t('common.remove')}: ${title}`}
          variant="quiet"
          size="small"
          onPress={remove}
        />
        {offer && !offer.soldOut && (
          <Button
            label={t('wishlist.moveToCart')}
            aria-label={`${t('wishlist.moveToCart')}: ${title}`}
            variant="secondary"
            size="small"
            onPress={moveToCart}
          />
        )}
      </View>
    </GiftRow>
  );
});

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
