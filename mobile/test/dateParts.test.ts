import { formatMadeDate } from '@giftshop/contract/personalization/values';
import fc from 'fast-check';
import { isPaste, pastedDate } from '../src/screens/product/form/dateParts';

test('a pasted date is read as it was copied or not at all, wherever it lands in a box', () => {
  const day = fc
    .date({ min: new Date('1900-01-01'), max: new Date('2099-12-31'), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10));
  const locale = fc.constantFrom('en-US', 'en-GB', 'de-DE');
  const held = fc.stringMatching(/^\d{0,4}$/);
  fc.assert(
    fc.property(day, locale, held, fc.nat(4), fc.boolean(), (date, locale, before, caret, short) => {
      const written = formatMadeDate(date, locale);
      const copied = short ? written.replace(/\b0/g, '') : written;
      expect(pastedDate('', copied, locale)).toBe(date);
      for (const text of [copied, before.slice(0, caret) + copied + before.slice(caret)]) {
        expect(isPaste(before, text)).toBe(true);
        expect([date, undefined]).toContain(pastedDate(before, text, locale));
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['12', '1206/15/2020', '2020-06-15'],
  ['2027', '202706/15/2020', '2020-06-15'],
  ['1', '12/14/2020', undefined],
  ['', 'December 24, 2027', undefined],
  ['', '12/24', undefined],
  ['', '2/30/2027', undefined],
])('a box that held "%s" and now holds "%s" gives %s', (before, text, date) => {
  expect(isPaste(before, text)).toBe(true);
  expect(pastedDate(before, text, 'en-US')).toBe(date);
});
