import { Platform } from 'react-native';
import { prefetchCategories } from './hooks/catalog';
import { prefetchTrending } from './hooks/suggestions';
import { startTranslations } from './i18n/setup';
import { preloadScreens } from './navigation/lazyScreen';
import { startOfflineCache } from './services/cache/offlineCache';
import { startCrashReports } from './services/device/crashReports';
import { watchConnection } from './services/device/network';
import { keepFilesForOffline } from './services/device/offlineFiles';
// Read before the first screen, and cleared by a sign-out even if no product has been opened yet.
import './store/productDrafts';
import { storesLoaded } from './store/persisted';
import { useSiteStore } from './store/site';
import { loadFonts } from './theme/fonts';

/** How long the first screen and its pictures have the network to themselves. */
const firstScreenMs = 2500;

async function restore(): Promise<void> {
  await storesLoaded();
  startTranslations();
  await startOfflineCache();
  // Home's answers are on their way while it is first drawn.
  const { site } = useSiteStore.getState();
  if (!site) return;
  prefetchTrending(site.id);
  prefetchCategories(site.id);
}

/** Everything that the first screen needs. None of it waits for the network. */
export async function startUp(): Promise<void> {
  // A browser that is offline cannot fetch the SDK, and the app works without it.
  startCrashReports().catch(() => undefined);
  watchConnection();
  keepFilesForOffline();
  await Promise.all([loadFonts(), restore()]);
  if (Platform.OS === 'web') setTimeout(preloadScreens, firstScreenMs);
}
