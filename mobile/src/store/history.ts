import { createPersistedStore } from './persisted';
import { onSessionEnd } from './session';

const limits = { searches: 8, viewed: 12 };
type Kind = keyof typeof limits;
const none: string[] = [];
const blank: Record<Kind, Record<string, string[]>> = { searches: {}, viewed: {} };

/** For each site, recent searches and the ids of recently viewed products, newest first. */
const useHistory = createPersistedStore('history', blank);

export const useRecent = (kind: Kind, siteId: string) =>
  useHistory((history) => history[kind][siteId] ?? none);

export function addRecent(kind: Kind, siteId: string, entry: string): void {
  useHistory.setState((history) => {
    const others = (history[kind][siteId] ?? none).filter(
      (other) => other.toLowerCase() !== entry.toLowerCase(),
    );
    return { [kind]: { ...history[kind], [siteId]: [entry, ...others].slice(0, limits[kind]) } };
  });
}

export const clearRecent = (kind: Kind) => useHistory.setState({ [kind]: {} });

onSessionEnd(() => useHistory.setState(blank));
