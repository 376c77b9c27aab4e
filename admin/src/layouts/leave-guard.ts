import { useEffect, useEffectEvent } from 'react';
import { useBlocker } from 'react-router';
import { hasUnsavedChanges, useLeave } from '../services/unsaved';

/** Asks before a link, the Back button or closing the tab loses unsaved changes. */
export function useLeaveGuard(): void {
  const blocker = useBlocker(
    ({ currentLocation: from, nextLocation: to }) =>
      hasUnsavedChanges() && (from.pathname !== to.pathname || from.search !== to.search),
  );
  const leave = useLeave();
  const ask = useEffectEvent(() => blocker.state === 'blocked' && leave(blocker.proceed, blocker.reset));
  useEffect(() => void ask(), [blocker.state]);

  useEffect(() => {
    const warn = (event: Event) => hasUnsavedChanges() && event.preventDefault();
    addEventListener('beforeunload', warn);
    return () => removeEventListener('beforeunload', warn);
  }, []);
}
