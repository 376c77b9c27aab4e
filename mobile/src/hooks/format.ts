import type { CalendarDate } from '@giftshop/contract/calendar/dates';
import { formatCalendarDate, formatDateWindow, type DateStyle } from '@giftshop/contract/calendar/format';
import { siteDate } from '@giftshop/contract/calendar/site-time';
import { formatMoney } from '@giftshop/contract/money/format';
import type { Site } from '@giftshop/contract/sites/schemas';
import { useSite } from '../store/site';

function createFormats({ locale, timeZone, currency: siteCurrency }: Site) {
  const numbers = new Intl.NumberFormat(locale);
  const money = (minor: number, currency = siteCurrency) => formatMoney(minor, { currency, locale });
  const date = (day: CalendarDate, style?: DateStyle) => formatCalendarDate(day, locale, style);
  let instants: Intl.DateTimeFormat | undefined;
  return {
    money,
    /** A budget or a limit: "$25" for 2500, and "$24.99" still for 2499. */
    roundMoney: (minor: number) => money(minor).replace(/[.,]00(?!\d)/, ''),
    number: (value: number) => numbers.format(value),
    date,
    dateWindow: (from: CalendarDate, to: CalendarDate) => formatDateWindow(from, to, locale),
    /** The site's day on which an instant falls. */
    dayOf: (instant: string, style?: DateStyle) => date(siteDate(new Date(instant), timeZone), style),
    /** The last day of something whose end is exclusive, as a promotion's is. */
    lastDay: (end: string, style?: DateStyle) =>
      date(siteDate(new Date(Date.parse(end) - 1), timeZone), style),
    /** When something happened, in the phone's own time zone. */
    dateTime: (instant: string) =>
      (instants ??= new Intl.DateTimeFormat(locale, {
        day: 'numeric',
        month: 'short',
        hour: 'numeric',
        minute: '2-digit',
      })).format(new Date(instant)),
  };
}

type Formats = ReturnType<typeof createFormats>;

const formatsBySite = new WeakMap<Site, Formats>();

/** Money, numbers and dates as the site writes them. */
export function useFormat(): Formats {
  const site = useSite();
  const formats = formatsBySite.get(site) ?? createFormats(site);
  formatsBySite.set(site, formats);
  return formats;
}
