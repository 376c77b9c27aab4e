import { dayMs, minuteMs, type CalendarDate } from './dates';

const clocks = new Map<string, { format: Intl.DateTimeFormat; minute: number; reading: string }>();

/** The wall clock in a time zone, as `YYYY-MM-DDTHH:mm`. */
export function wallClock(instant: Date, timeZone: string): string {
  let clock = clocks.get(timeZone);
  if (!clock) {
    const digits = '2-digit';
    const format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: digits,
      day: digits,
      hour: digits,
      minute: digits,
      hour12: false,
    });
    clock = { format, minute: NaN, reading: '' };
    clocks.set(timeZone, clock);
  }
  // Listings ask for the same minute thousands of times, and Intl is slow.
  const minute = Math.floor(instant.getTime() / minuteMs);
  if (minute !== clock.minute) {
    const [month, day, year, hour, minutes] = clock.format.format(instant).match(/\d+/g) ?? [];
    clock.minute = minute;
    clock.reading = `${year}-${month}-${day}T${hour === '24' ? '00' : hour}:${minutes}`;
  }
  return clock.reading;
}

export const siteDate = (instant: Date, timeZone: string): CalendarDate =>
  wallClock(instant, timeZone).slice(0, 10);

export const siteHour = (instant: Date, timeZone: string) =>
  Number(wallClock(instant, timeZone).slice(11, 13));

/** The first instant at which the wall clock reads `YYYY-MM-DDTHH:mm`; a skipped time moves forward. */
export function instantOfWallClock(reading: string, timeZone: string): Date {
  const asUtc = Date.parse(`${reading}Z`);
  const byOffsetAt = (probe: number) =>
    new Date(asUtc - (Date.parse(`${wallClock(new Date(probe), timeZone)}Z`) - probe));
  const before = byOffsetAt(asUtc - dayMs);
  const after = byOffsetAt(asUtc + dayMs);
  return [before, after].find((instant) => wallClock(instant, timeZone) === reading) ?? before;
}

export const startOfSiteDay = (date: CalendarDate, timeZone: string) =>
  instantOfWallClock(`${date}T00:00`, timeZone);
