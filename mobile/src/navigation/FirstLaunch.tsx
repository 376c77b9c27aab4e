import { useLinkingURL } from 'expo-linking';
import { useState } from 'react';
import { Welcome } from '../screens/sites/SitePicker';
import { lazyScreen } from './lazyScreen';

const SharedList = lazyScreen(async () => (await import('../screens/wishlist/SharedWishlist')).SharedList);

/** Before a site is chosen. Someone who was sent a wishlist sees it without having to choose one. */
export function FirstLaunch() {
  const token = useLinkingURL()?.match(/\/shared\/([\w-]+)/)?.[1];
  const [browsing, setBrowsing] = useState(false);
  return token && !browsing ? <SharedList token={token} onBrowse={() => setBrowsing(true)} /> : <Welcome />;
}
