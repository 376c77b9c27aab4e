export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** Without a time, the system's own. */
export function clockStartingAt(start?: string): Clock {
  if (!start) return systemClock;
  const offset = Date.parse(start) - Date.now();
  return { now: () => new Date(Date.now() + offset) };
}

export const later = (instant: Date, ms: number) => new Date(instant.getTime() + ms);

export const latest = (...instants: Date[]) => new Date(Math.max(...instants.map(Number)));

export const fromNow = ({ clock }: { clock: Clock }, ms: number) => later(clock.now(), ms);

export const ago = (shop: { clock: Clock }, ms: number) => fromNow(shop, -ms);
