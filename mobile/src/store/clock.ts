import { createPersistedStore } from './persisted';

/** Network delay makes every reading differ a little; less than this is not worth a redraw. */
const toleranceMs = 5000;

/** How far the shop's clock is ahead of the phone's. */
export const useClockOffset = createPersistedStore('clock', { offsetMs: 0 });

export function followShopTime(iso: string): void {
  const offsetMs = Date.parse(iso) - Date.now();
  if (Math.abs(offsetMs - useClockOffset.getState().offsetMs) > toleranceMs)
    useClockOffset.setState({ offsetMs });
}

export const shopNow = (): Date => new Date(Date.now() + useClockOffset.getState().offsetMs);
