import type { WishlistItem } from '@giftshop/contract/wishlist/schemas';
import { useFocusEffect } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '../../components/account/SignInPrompt';
import { Screen } from '../../components/layout/Screen';
import { Invitation } from '../../components/notifications/Invitation';
import { EmptyState } from '../../components/primitives/EmptyState';
import { QueryState } from '../../components/primitives/QueryState';
import { refreshWishlist, useWishlist } from '../../hooks/wishlist';
import { openTab } from '../../navigation/root';
import { useHearts } from '../../store/hearts';
import { useSignedIn } from '../../store/session';
import { GiftList } from './GiftList';
import { SavedGift } from './SavedGift';
import { ShareButton, SharedNotice } from './Sharing';

const renderGift = (item: WishlistItem) => <SavedGift item={item} />;

export function Wishlist() {
  const { t } = useTranslation();
  const signedIn = useSignedIn();
  const list = useWishlist();
  useFocusEffect(refreshWishlist);
  const pending = useHearts((hearts) => hearts.pending);
  const saved = signedIn ? list.data?.items : undefined;
  const kept = useMemo(
    () => saved?.filter(({ productId }) => pending[productId]?.wanted !== false) ?? [],
    [saved, pending],
  );
  // A live link would show whatever is saved next, so even an empty list offers to end it.
  const shared = list.data?.shared && <SharedNotice />;

  if (kept.length > 0) {
    return (
      <Screen title={t('common.tabs.Wishlist')} actions={<ShareButton />} scroll={false}>
        <GiftList
          items={kept}
          renderGift={renderGift}
          notice={
            <>
              {shared}
              <Invitation kind="promos" />
            </>
          }
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('common.tabs.Wishlist')}>
      {signedIn ? (
        <QueryState query={list}>
          {() => (
            <>
              {shared}
              <EmptyState
                icon={Heart}
                title={t('wishlist.emptyTitle')}
                message={t('wishlist.emptyMessage')}
                action={{ label: t('wishlist.browse'), onPress: () => openTab('Home') }}
              />
            </>
          )}
        </QueryState>
      ) : (
        <SignInPrompt icon={Heart} title={t('wishlist.guestTitle')} message={t('wishlist.guestMessage')} />
      )}
    </Screen>
  );
}
