import { useEffect, useState } from 'react';
import { useOnline } from './network';

/**
 * A hook for code that is loaded when it is first `wanted`, and is undefined until then. Unlike
 * `React.lazy`, a download that fails breaks nothing and is tried again.
 */
export function lazyPart<Part extends object>(load: () => Promise<Part>) {
  let loaded: Part | undefined;
  return function usePart(wanted = true): Part | undefined {
    const [, setArrived] = useState(false);
    const online = useOnline();
    const missing = wanted && !loaded;
    useEffect(() => {
      if (!missing) return;
      load().then(
        (part) => {
          loaded = part;
          setArrived(true);
        },
        () => undefined,
      );
    }, [missing, online]);
    return loaded;
  };
}
