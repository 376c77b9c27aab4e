import type { WishlistItem } from '@giftshop/contract/wishlist/schemas';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/primitives/Button';
import { toastError } from '../../hooks/errors';
import { useSites } from '../../hooks/sites';
import { addToWishlist, removeFromWishlist, useMoveToCart } from '../../hooks/wishlist';
import { openTab } from '../../navigation/root';
import { toast } from '../../store/overlays';
import { useSite } from '../../store/site';
import { GiftRow } from './GiftRow';
import { openGift } from './openGift';

export const SavedGift = memo(function SavedGift({ item }: { item: WishlistItem }) {
  const { t } = useTranslation();
  const { productId, title, offer } = item;
  const ownSite = useSite();
  const site = [ownSite, ...(useSites().data ?? [])].find(({ id }) => id === item.siteId);
  const move = useMoveToCart();
  const product = { productId, variantId: offer?.variantId };

  async function remove() {
    if (!(await removeFromWishlist(productId))) return;
    const undo = { label: t('wishlist.undo'), onPress: () => void addToWishlist(productId, item.variantId) };
    toast(t('wishlist.removed'), { action: offer ? undo : undefined });
  }

  function moveToCart() {
    if (!offer || item.needsPersonalization || site !== ownSite)
      return void openGift(site, { ...product, fromWishlist: true });
    const action = { label: t('wishlist.viewCart'), onPress: () => openTab('Cart') };
    move
      .mutateAsync({ ...item, offer })
      .then((outcome) => toast(t(`wishlist.moved.${outcome}`), { action }), toastError);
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
            // The list recycles rows, and this one may be showing another gift by now.
            busy={move.isPending && move.variables.productId === productId}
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
