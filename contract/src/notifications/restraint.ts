import { addDays, hourMs } from '../calendar/dates';
import { instantOfWallClock, siteDate, siteHour } from '../calendar/site-time';
import type { NotifyPrefs } from '../account/schemas';
import type { InboxItem } from './schemas';

/** On the site's clock. */
const quietHours = { from: 21, until: 8 };
/** In any seven days running. No day has more than one. */
export const weeklyCap = 3;
/** A closed phone cannot hear of a change, so it is never given anything further ahead. */
export const scheduleAheadMs = 24 * hourMs;

export function isQuiet(instant: Date, timeZone: string): boolean {
  const hour = siteHour(instant, timeZone);
  return hour >= quietHours.from || hour < quietHours.until;
}

/** The instant itself, or the end of the quiet hours that it falls in. */
export function afterQuietHours(instant: Date, timeZone: string): Date {
  if (!isQuiet(instant, timeZone)) return instant;
  const day = addDays(siteDate(instant, timeZone), siteHour(instant, timeZone) < quietHours.until ? 0 : 1);
  return instantOfWallClock(`${day}T${String(quietHours.until).padStart(2, '0')}:00`, timeZone);
}

export const hasEnded = ({ endsAt }: Pick<InboxItem, 'endsAt'>, now: Date) =>
  endsAt !== null && Date.parse(endsAt) <= now.getTime();

/**
 * Whether a phone that has just learnt of an item may still ring for it. Marketing rings only on the day that it was
 * counted against, so catching up breaks neither the quiet hours nor the cap. The rest waits in the inbox.
 */
export function mayAlert(item: InboxItem, prefs: NotifyPrefs, now: Date, timeZone: string): boolean {
  if (item.read || !prefs[item.kind] || hasEnded(item, now)) return false;
  if (item.kind === 'orderUpdates' || item.reason === 'test') return true;
  return !isQuiet(now, timeZone) && siteDate(new Date(item.sentAt), timeZone) === siteDate(now, timeZone);
}
