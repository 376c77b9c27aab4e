import type { Personalization } from '@giftshop/contract/personalization/schemas';
import { useCallback, useSyncExternalStore } from 'react';
import { useForm } from './context';

const pauseMs = 400;

/** The form's values, for what need not follow every key: while `patient`, it is redrawn when typing pauses. */
export function useSettledValues(patient = true): Personalization {
  const { store } = useForm();
  const subscribe = useCallback(
    (notify: () => void) => {
      if (!patient) return store.subscribe(notify);
      let timer: ReturnType<typeof setTimeout>;
      const unsubscribe = store.subscribe(() => {
        clearTimeout(timer);
        timer = setTimeout(notify, pauseMs);
      });
      return () => {
        unsubscribe();
        clearTimeout(timer);
      };
    },
    [store, patient],
  );
  return useSyncExternalStore(subscribe, () => store.getState().values);
}
