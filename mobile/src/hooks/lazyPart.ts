import { useEffect, useState } from 'react';
import { useOnline } from './network';

/**
 * A hook for code that is loaded when it is first `wanted`: on the web a chunk of its own, on a phone a module
 * that has not run yet. `React.lazy` would hold its fallback for 300 ms and could never retry a failed download.
 */
export function lazyPart<Part extends object>(load: () => Promise<Part>) {
  let loaded: Part | undefined;
  const preload = async () => (loaded ??= await load());

  function usePart(wanted = true) {
    const [outcome, setOutcome] = useState<{ failure?: unknown }>({});
    const [attempt, setAttempt] = useState(0);
    const online = useOnline();
    const missing = wanted && !loaded;
    useEffect(() => {
      if (!missing) return;
      preload().then(
        () => setOutcome({}),
        (failure: unknown) => setOutcome({ failure }),
      );
    }, [missing, online, attempt]);
    return { part: loaded, failure: outcome.failure, retry: () => setAttempt(attempt + 1) };
  }
  return Object.assign(usePart, { preload });
}
