import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatCalendarDate } from '../calendar/format';
import { instantOfWallClock, wallClock } from '../calendar/site-time';
import { deliveryOption, productionDaysAvailable, shipByDate } from './calculator';
import { christmasPhase } from './season';

const runs = { seed: 2027, numRuns: 400 };
const standard = {
  id: 'standard',
  name: 'Standard',
  fee: 595,
  freeAbove: null,
  minDays: 3,
  maxDays: 5,
  countries: ['US'],
};
const express = { ...standard, id: 'express', minDays: 1, maxDays: 2 };
const us = {
  timeZone: 'America/New_York',
  shippingMethods: [standard, express],
  closedDates: [],
  cutOffHour: null,
  extraProductionDays: 0,
  christmasDeadlineDay: 24,
};

const zones = fc.constantFrom(
  'America/Los_Angeles',
  'America/Santiago',
  'Europe/London',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
);
/** Within three days of clock changes, Christmas and year ends. */
const instants = fc
  .tuple(
    fc.constantFrom(
      '2027-03-14',
      '2027-03-28',
      '2027-09-05',
      '2027-10-03',
      '2027-10-31',
      '2027-11-07',
      '2027-12-10',
      '2027-12-17',
      '2027-12-24',
      '2027-12-31',
      '2028-02-29',
    ),
    fc.integer({ min: -72 * 4, max: 72 * 4 }),
  )
  .map(([day, quarters]) => new Date(Date.parse(day) + quarters * 900_000));
const sites = fc
  .record({
    timeZone: zones,
    closedDates: fc.subarray([
      '2027-03-29',
      '2027-11-25',
      '2027-12-13',
      '2027-12-23',
      '2027-12-24',
      '2027-12-27',
      '2028-01-03',
    ]),
    cutOffHour: fc.option(fc.integer({ min: 1, max: 23 })),
    extraProductionDays: fc.nat(4),
    christmasDeadlineDay: fc.constantFrom(23, 24),
  })
  .map((terms) => ({ ...us, ...terms }));
const methods = fc
  .tuple(fc.nat(5), fc.nat(5))
  .map(([minDays, more]) => ({ ...standard, minDays, maxDays: minDays + more }));
const cases = fc.record({ site: sites, method: methods, days: fc.nat(15), now: instants });

/** Tears off one calendar page at a time, sharing no code with the calculator. */
function countByHand(site, now, workingDays) {
  const [date, time] = now.toLocaleString('sv-SE', { timeZone: site.timeZone }).split(' ');
  const page = new Date(`${date}T12:00:00Z`);
  const turn = () => page.setUTCDate(page.getUTCDate() + 1);
  const read = () => page.toISOString().slice(0, 10);
  if (site.cutOffHour !== null && parseInt(time) >= site.cutOffHour) turn();
  for (let counted = 0; counted < workingDays;) {
    turn();
    if (!/^S/.test(page.toUTCString()) && !site.closedDates.includes(read())) counted += 1;
  }
  return read();
}

const dayAfter = (date) => new Date(Date.parse(date) + 86_400_000).toISOString().slice(0, 10);

describe('the delivery estimate', () => {
  it('gives 20 to 22 December for Friday 10 December 2027', () => {
    expect(deliveryOption(us, standard, 3, new Date('2027-12-10T17:00:00Z'))).toMatchObject({
      etaFrom: '2027-12-20',
      etaTo: '2027-12-22',
      arrivesByChristmas: true,
      christmasOrderBy: '2027-12-14',
    });
  });

  it('skips a closed Christmas Day, and then promises no Christmas', () => {
    const site = { ...us, closedDates: ['2026-12-25'] };
    expect(deliveryOption(site, standard, 3, new Date('2026-12-15T17:00:00Z'))).toMatchObject({
      etaTo: '2026-12-28',
      arrivesByChristmas: false,
    });
  });

  it('shows a date as it is on the site, wherever the phone is', () => {
    process.env.TZ = 'America/Los_Angeles';
    expect(new Date('2027-12-24').getDate()).toBe(23);
    expect(formatCalendarDate('2027-12-24', 'en-GB', 'long')).toBe('24 December');
  });

  it('agrees with a day-by-day count', () => {
    fc.assert(
      fc.property(cases, ({ site, method, days, now }) => {
        const making = days + site.extraProductionDays;
        expect(deliveryOption(site, method, days, now)).toMatchObject({
          etaFrom: countByHand(site, now, making + method.minDays),
          etaTo: countByHand(site, now, making + method.maxDays),
        });
      }),
      runs,
    );
  });

  it('arrives in time when ordered in the last minute of the order-by date, and not a minute later', () => {
    fc.assert(
      fc.property(cases, ({ site, method, days, now }) => {
        const { christmasOrderBy } = deliveryOption(site, method, days, now);
        const tooLate = instantOfWallClock(
          site.cutOffHour === null
            ? `${dayAfter(christmasOrderBy)}T00:00`
            : `${christmasOrderBy}T${String(site.cutOffHour).padStart(2, '0')}:00`,
          site.timeZone,
        );
        expect(
          deliveryOption(site, method, days, new Date(tooLate.getTime() - 60_000)).arrivesByChristmas,
        ).toBe(true);
        expect(deliveryOption(site, method, days, tooLate).arrivesByChristmas).toBe(false);
      }),
      runs,
    );
  });

  it('lets "arrives by" admit exactly the styles that some method brings in time', () => {
    fc.assert(
      fc.property(cases, fc.integer({ min: -3, max: 40 }), ({ site, days, now }, ahead) => {
        const date = new Date(now.getTime() + ahead * 86_400_000).toISOString().slice(0, 10);
        const inTime = site.shippingMethods.some(
          (method) => deliveryOption(site, method, days, now).etaTo <= date,
        );
        expect(days <= productionDaysAvailable(site, date, now)).toBe(inTime);
      }),
      runs,
    );
  });

  it('must ship on the day that production ends', () => {
    fc.assert(
      fc.property(cases, ({ site, method, days, now }) => {
        const { etaTo } = deliveryOption(site, method, days + 1, now);
        expect(shipByDate(site, etaTo, method.maxDays)).toBe(
          countByHand(site, now, days + 1 + site.extraProductionDays),
        );
      }),
      runs,
    );
  });
});

describe('site time', () => {
  it('finds the first instant of a wall-clock reading', () => {
    fc.assert(
      fc.property(instants, zones, (instant, zone) => {
        const found = instantOfWallClock(wallClock(instant, zone), zone);
        expect(wallClock(found, zone)).toBe(wallClock(instant, zone));
        expect(found.getTime()).toBeLessThanOrEqual(instant.getTime());
      }),
      runs,
    );
  });

  it('moves a time that the clocks skip forward', () => {
    expect(instantOfWallClock('2027-03-28T02:30', 'Europe/Berlin')).toEqual(new Date('2027-03-28T01:30:00Z'));
  });
});

it.each([
  ['2027-01-06', 'earlyBird'],
  ['2027-10-01', 'inSeason'],
  ['2027-12-21', 'inSeason'],
  ['2027-12-22', 'tooLate'],
  ['2027-12-25', 'over'],
  ['2028-01-01', 'earlyBird'],
])('Christmas on %s is %s', (date, phase) => {
  expect(christmasPhase(us, new Date(`${date}T17:00:00Z`))).toBe(phase);
});
