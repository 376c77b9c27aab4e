import Heart from 'lucide-react-native/icons/heart';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/primitives/EmptyState';
import { QueryState } from '../../components/primitives/QueryState';
import { isGone } from '../../hooks/errors';
import { useSites } from '../../hooks/sites';
import { useSharedWishlist } from '../../hooks/wishlist';
import { openTab } from '../../navigation/root';
import type { ScreenProps } from '../../navigation/routes';
import { useSiteStore } from '../../store/site';
import { GiftList } from './GiftList';
import { GiftRow } from './GiftRow';
import { openGift } from './openGift';

/** Needs neither a site nor the navigator. */
export function SharedList({ token, onBrowse }: { token: string; onBrowse: () => void }) {
  const { t } = useTranslation();
  const list = useSharedWishlist(token);
  const sites = useSites();
  const ownSite = useSiteStore((state) => state.site);
  const browse = { label: t('wishlist.browse'), onPress: onBrowse };
  const gone = isGone(list.error);
  const items = (!gone && sites.data && list.data?.items) || [];

  function renderGift({ productId, siteId, title, offer }: (typeof items)[number]) {
    const site = sites.data?.find(({ id }) => id === siteId);
    return (
      <GiftRow
        title={title}
        offer={offer}
        site={site}
        showRegion={siteId !== (ownSite?.id ?? items[0]?.siteId)}
        onOpen={() => void openGift(site, { productId, variantId: offer.variantId })}
      />
    );
  }

  function content() {
    if (items.length > 0) return <GiftList items={items} renderGift={renderGift} />;
    if (gone)
      return (
        <EmptyState
          icon={Unlink}
          title={t('wishlist.sharedGone')}
          message={t('wishlist.sharedGoneMessage')}
          action={browse}
        />
      );
    return (
      <QueryState<unknown> query={list.data ? sites : list}>
        {() => <EmptyState icon={Heart} title={t('wishlist.sharedEmpty')} action={browse} />}
      </QueryState>
    );
  }
  return (
    <Screen header={<Header title={t('wishlist.sharedTitle')} tab={!ownSite} />} scroll={items.length === 0}>
      {content()}
    </Screen>
  );
}

export function SharedWishlist({ route }: ScreenProps<'SharedWishlist'>) {
  return <SharedList token={route.params.token} onBrowse={() => openTab('Home')} />;
}
