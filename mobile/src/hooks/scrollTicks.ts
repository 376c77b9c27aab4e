import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, type RefObject } from 'react';
import { Platform } from 'react-native';

/** Under the 100 ms after which a list takes a scroll to have ended, and reads where it stopped. */
const tickMs = 60;

/**
 * Gives a long list's `scrollEventThrottle`. react-native-web would drop an event only after React and the
 * responder system have both handled it, so in a browser the events between ticks are stopped at the window.
 */
export function useScrollTicks<Item>(list: RefObject<FlashListRef<Item> | null>): number {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    let tickAt = 0;
    function thin(event: Event) {
      if (event.target !== list.current?.getScrollableNode()) return;
      if (event.timeStamp - tickAt < tickMs) event.stopPropagation();
      else tickAt = event.timeStamp;
    }
    addEventListener('scroll', thin, true);
    return () => removeEventListener('scroll', thin, true);
  }, [list]);
  return Platform.OS === 'web' ? 1 : tickMs;
}
