import { isCalendarDate } from '@giftshop/contract/personalization/validate';
import { formatMadeDate } from '@giftshop/contract/personalization/values';

export const digits = { year: 4, month: 2, day: 2 };
export type Part = keyof typeof digits;
export type Parts = Record<Part, string>;

export function partsOf(value: string): Parts {
  const [year = '', month = '', day = ''] = value.split('-');
  return { year, month, day };
}

export function valueOf({ year, month, day }: Parts): string {
  const padded = (part: string) => part && part.padStart(2, '0');
  return year || month || day ? `${year}-${padded(month)}-${padded(day)}` : '';
}

export function orderIn(locale: string): Part[] {
  const written = formatMadeDate('2033-11-22', locale);
  const marks = { year: '33', month: '11', day: '22' };
  return (Object.keys(marks) as Part[]).sort((a, b) => written.indexOf(marks[a]) - written.indexOf(marks[b]));
}

/** In the site's order, or with the year first. */
function dateIn(text: string, locale: string): string {
  const [, ...numbers] = /^\s*(\d+)[\s./-]+(\d+)[\s./-]+(\d+)[\s.]*$/.exec(text) ?? [];
  const order = numbers[0]?.length === digits.year ? Object.keys(digits) : orderIn(locale);
  return valueOf(Object.fromEntries(order.map((part, index) => [part, numbers[index] ?? ''])) as Parts);
}

/** Whether a box that held `before` has been given more than a key or one part of a date. */
export const isPaste = (before: string, text: string) =>
  text.length > before.length + 1 && !/^\s*\d{1,4}[./-]?\s*$/.test(text);

/**
 * The date that was pasted into a box that held `before`. A phone does not say whether the paste replaced
 * those digits or joined them, so both are tried, and there is no answer unless they agree.
 */
export function pastedDate(before: string, text: string, locale: string): string | undefined {
  const readings = [text];
  for (let caret = 0; caret <= before.length; caret++) {
    const [left, right] = [before.slice(0, caret), before.slice(caret)];
    if (text.startsWith(left) && text.endsWith(right))
      readings.push(text.slice(left.length, text.length - right.length));
  }
  const dates = new Set(readings.map((reading) => dateIn(reading, locale)).filter(isCalendarDate));
  return dates.size === 1 ? [...dates][0] : undefined;
}
