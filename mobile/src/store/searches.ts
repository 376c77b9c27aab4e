import { createPersistedStore } from './persisted';
import { onSessionEnd } from './session';

const maxRecent = 8;
const none: string[] = [];

const useSearches = createPersistedStore<{ bySite: Record<string, string[]> }>('searches', { bySite: {} });

/** Newest first. */
export const useRecentSearches = (siteId: string) => useSearches(({ bySite }) => bySite[siteId] ?? none);

export function rememberSearch(siteId: string, phrase: string): void {
  useSearches.setState(({ bySite }) => {
    const others = (bySite[siteId] ?? none).filter((other) => other.toLowerCase() !== phrase.toLowerCase());
    return { bySite: { ...bySite, [siteId]: [phrase, ...others].slice(0, maxRecent) } };
  });
}

export const forgetSearches = () => useSearches.setState({ bySite: {} });

onSessionEnd(forgetSearches);
