import { expect, test } from 'vitest';
import { isInReturnWindow, lastReturnDay, movesOf, returnableLines, returnStatuses } from './rules';

const order = {
  status: 'delivered',
  // The evening of 1 January in New York, and already the 2nd in UTC.
  deliveredAt: '2027-01-02T03:00:00Z',
  createdAt: '2026-12-20T15:00:00Z',
  timeZone: 'America/New_York',
} as const;

test('day 99 counts to its last minute, on the site’s calendar and across a clock change', () => {
  expect(lastReturnDay(order)).toBe('2027-04-10');
  expect(isInReturnWindow(order, new Date('2027-04-10T23:59:59-04:00'))).toBe(true);
  expect(isInReturnWindow(order, new Date('2027-04-11T00:00:00-04:00'))).toBe(false);
});

test('without a delivery scan the days run from the order', () => {
  expect(lastReturnDay({ ...order, status: 'shipped', deliveredAt: null })).toBe('2027-03-29');
});

test.each(['pendingPayment', 'paid', 'inProduction', 'cancelled', 'paymentFailed'] as const)(
  'a %s order cannot be returned',
  (status) => expect(isInReturnWindow({ ...order, status }, new Date(order.deliveredAt))).toBe(false),
);

test('a line is free again only after a rejection or a replacement', () => {
  const freeAfter = returnStatuses.filter(
    (status) => returnableLines([{ id: 'a' }], [{ status, lineIds: ['a'] }]).length === 1,
  );
  expect(freeAfter).toEqual(['rejected', 'exchangeShipped']);
});

test('only an exchange can be shipped, and either kind refunded', () => {
  expect(movesOf({ kind: 'return', status: 'received' })).toEqual(['refund']);
  expect(movesOf({ kind: 'exchange', status: 'received' })).toEqual(['shipExchange', 'refund']);
});
