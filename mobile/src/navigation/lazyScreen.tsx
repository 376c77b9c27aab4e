import { useEffect, useState, type ComponentType } from 'react';
import { Screen } from '../components/layout/Screen';
import { ErrorState } from '../components/primitives/QueryState';
import { Loading } from '../components/primitives/Skeleton';
import { useOnline } from '../hooks/network';

const preloads: (() => Promise<unknown>)[] = [];

/**
 * On the web the screen's code is a chunk of its own; on a phone it first runs when the screen opens.
 * `React.lazy` would hold the skeleton for 300 ms and could never retry a download that failed.
 */
export function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  let loaded: ComponentType<Props> | undefined;
  const preload = async () => (loaded ??= await load());
  preloads.push(preload);

  return function LazyScreen(props: Props) {
    const [Content, setContent] = useState(() => loaded);
    const [failure, setFailure] = useState<unknown>();
    const [attempt, setAttempt] = useState(0);
    const online = useOnline();
    useEffect(() => {
      preload().then((screen) => setContent(() => screen), setFailure);
    }, [attempt, online]);

    if (Content) return <Content {...props} />;
    return (
      <Screen>
        {failure ? <ErrorState error={failure} onRetry={() => setAttempt(attempt + 1)} /> : <Loading />}
      </Screen>
    );
  };
}

/** Fetches the other screens one by one, so that they open at once and also offline. */
export async function preloadScreens(): Promise<void> {
  // A screen that fails here is fetched again, with a retry button, when it is opened.
  for (const preload of preloads) await preload().catch(() => undefined);
}
