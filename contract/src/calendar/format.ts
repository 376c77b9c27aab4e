import type { CalendarDate } from './dates';

const styles = {
  short: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { day: 'numeric', month: 'long' },
  full: { day: 'numeric', month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DateStyle = keyof typeof styles;

const formats = new Map<string, Intl.DateTimeFormat>();

export function formatCalendarDate(date: CalendarDate, locale: string, style: DateStyle = 'short'): string {
  const key = `${locale} ${style}`;
  let format = formats.get(key);
  if (!format) {
    format = new Intl.DateTimeFormat(locale, { ...styles[style], timeZone: 'UTC' });
    formats.set(key, format);
  }
  return format.format(new Date(date));
}

export function formatDateWindow(from: CalendarDate, to: CalendarDate, locale: string): string {
  return from === to
    ? formatCalendarDate(to, locale, 'weekday')
    : `${formatCalendarDate(from, locale)} – ${formatCalendarDate(to, locale)}`;
}
