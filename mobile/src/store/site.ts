import type { Site } from '@giftshop/contract/sites/schemas';
import { createPersistedStore } from './persisted';

/** The whole site is kept, so that prices and dates can be shown offline. */
export const useSiteStore = createPersistedStore<{ site: Site | null }>('site', { site: null });

export const setSite = (site: Site) => useSiteStore.setState({ site });

/** The shopper's site. The navigator mounts only once there is one. */
export function useSite(): Site {
  const site = useSiteStore((state) => state.site);
  if (!site) throw new Error('useSite was called before a site was chosen.');
  return site;
}
