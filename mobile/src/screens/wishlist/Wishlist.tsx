import type { Wishlist as List } from '@giftshop/contract/wishlist/schemas';
import { useFocusEffect } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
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
import { GiftList, GiftListSkeleton } from './GiftList';
import { SavedGift } from './SavedGift';
import { ShareButton, SharedNotice } from './Sharing';

function SavedGifts({ items, shared }: List) {
  const { t } = useTranslation();
  const pending = useHearts((hearts) => hearts.pending);
  const kept = items.filter(({ productId }) => pending[productId]?.wanted !== false);
  const empty = kept.length === 0 && (
    <EmptyState
      icon={Heart}
      title={t('wishlist.emptyTitle')}
      message={t('wishlist.emptyMessage')}
      action={{ label: t('wishlist.browse'), onPress: () => openTab('Home') }}
    />
  );
  // A live link would show whatever is saved next, so even an empty list offers to end it.
  if (empty && !shared) return empty;
  return (
    <GiftList
      items={kept}
      renderGift={(item) => <SavedGift item={item} />}
      notice={
        <>
          {shared && <SharedNotice />}
          {!empty && <Invitation kind="promos" />}
          {empty}
        </>
      }
    />
  );
}

export function Wishlist() {
  const { t } = useTranslation();
  const signedIn = useSignedIn();
  const list = useWishlist();
  useFocusEffect(refreshWishlist);
  return (
    <Screen
      title={t('common.tabs.Wishlist')}
      actions={!!list.data?.items.length && <ShareButton />}
      scroll={false}
    >
      {signedIn ? (
        <QueryState query={list} skeleton={<GiftListSkeleton />}>
          {(data) => <SavedGifts {...data} />}
        </QueryState>
      ) : (
        <SignInPrompt icon={Heart} title={t('wishlist.guestTitle')} message={t('wishlist.guestMessage')} />
      )}
    </Screen>
  );
}
