import type { Personalization } from '@giftshop/contract/personalization/schemas';
import { startTransition, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useForm } from './context';

const pauseMs = 400;

/** The form's values, for what need not follow every key: while `patient`, it is redrawn when typing pauses. */
export function useSettledValues(patient = true): Personalization {
  const { store } = useForm();
  const [settled, setSettled] = useState(store.getState().values);
  const latest = useStore(store, ({ values }) => (patient ? undefined : values));
  if (latest && latest !== settled) setSettled(latest);
  useEffect(() => {
    if (!patient) return;
    let timer: ReturnType<typeof setTimeout>;
    function wait() {
      clearTimeout(timer);
      timer = setTimeout(() => startTransition(() => setSettled(store.getState().values)), pauseMs);
    }
    wait();
    const unsubscribe = store.subscribe(wait);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store, patient]);
  return latest ?? settled;
}
