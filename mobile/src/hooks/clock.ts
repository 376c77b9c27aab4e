import { minuteMs, type CalendarDate } from '@giftshop/contract/calendar/dates';
import { siteDate } from '@giftshop/contract/calendar/site-time';
import { useMemo, useSyncExternalStore } from 'react';
import { shopNow, useClockOffset } from '../store/clock';
import { useSite } from '../store/site';

const currentMinute = () => Math.floor(shopNow().getTime() / minuteMs);

function subscribe(listener: () => void): () => void {
  const timer = setInterval(listener, 5000);
  const unsubscribe = useClockOffset.subscribe(listener);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** The shop's time, to the minute. */
export function useNow(): Date {
  const minute = useSyncExternalStore(subscribe, currentMinute);
  return useMemo(() => new Date(minute * minuteMs), [minute]);
}

export const useToday = (): CalendarDate => siteDate(useNow(), useSite().timeZone);
