import { startTranslations } from './i18n/setup';
import { startOfflineCache } from './services/cache/offlineCache';
import { watchConnection } from './services/device/network';
import { storesLoaded } from './store/persisted';
import { loadFonts } from './theme/fonts';

async function restore(): Promise<void> {
  await storesLoaded();
  startTranslations();
  await startOfflineCache();
}

/** Everything that the first screen needs. None of it waits for the network. */
export async function startUp(): Promise<void> {
  watchConnection();
  await Promise.all([loadFonts(), restore()]);
}
