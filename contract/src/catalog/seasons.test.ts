import { expect, test } from 'vitest';
import { currentSeason } from './seasons';

const site = {
  timeZone: 'UTC',
  closedDates: [],
  cutOffHour: null,
  extraProductionDays: 0,
  christmasDeadlineDay: 24,
  shippingMethods: [
    { id: 'post', name: 'Post', fee: 0, freeAbove: null, minDays: 1, maxDays: 2, countries: ['US'] },
  ],
};

test.each([
  ['en-US', '2027-01-06', 'valentines', '2027-02-14'],
  ['en-US', '2027-02-12', 'birthday', undefined],
  ['en-GB', '2027-02-12', 'mothersDay', '2027-03-07'],
  ['en-GB', '2028-03-01', 'mothersDay', '2028-03-26'],
  ['en-US', '2027-04-20', 'mothersDay', '2027-05-09'],
  ['de-DE', '2027-04-20', 'fathersDay', '2027-05-06'],
  ['de-DE', '2025-05-15', 'fathersDay', '2025-05-29'],
  ['en-US', '2027-06-01', 'fathersDay', '2027-06-20'],
  ['en-US', '2027-08-10', 'wedding', undefined],
  ['en-AU', '2027-08-10', 'fathersDay', '2027-09-05'],
  ['en-US', '2027-10-01', 'christmas', undefined],
  ['en-US', '2027-12-24', 'christmas', undefined],
  ['en-US', '2027-12-26', 'thankYou', undefined],
])('%s on %s features %s', (locale, today, occasion, date) => {
  expect(currentSeason({ ...site, locale }, new Date(`${today}T12:00Z`))).toEqual({ occasion, date });
});
