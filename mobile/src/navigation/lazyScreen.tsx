import type { ComponentType } from 'react';
import { Screen } from '../components/layout/Screen';
import { ErrorState } from '../components/primitives/QueryState';
import { Loading } from '../components/primitives/Skeleton';
import { lazyPart } from '../hooks/lazyPart';
import { untilLull } from '../services/device/lull';

const preloads: (() => Promise<unknown>)[] = [];

/** A screen whose code is loaded when it opens, or by `preloadScreens`. */
export function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const useContent = lazyPart(load);
  preloads.push(useContent.preload);

  return function LazyScreen(props: Props) {
    const { part: Content, failure, retry } = useContent();
    if (Content) return <Content {...props} />;
    return <Screen>{failure ? <ErrorState error={failure} onRetry={retry} /> : <Loading />}</Screen>;
  };
}

/** Fetches the other screens one by one, so that they open at once and also offline. */
export async function preloadScreens(): Promise<void> {
  for (const preload of preloads) {
    // Running a chunk's code holds the page for several frames.
    await untilLull();
    // A screen that fails here is fetched again, with a retry button, when it is opened.
    await preload().catch(() => undefined);
  }
}
