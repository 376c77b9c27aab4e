import type { ShippingMethod, Site } from '@giftshop/contract/sites/schemas';
import { refreshSites } from '../modules/sites/service';
import { addSiteWithCategories } from '../modules/sites/setup';
import { sites } from '../modules/sites/tables';
import type { ShopData } from '../shop/shop';

function methods(countries: string[], fee: number, freeAbove: number, expressFee: number): ShippingMethod[] {
  return [
    { id: 'standard', name: 'Standard', fee, freeAbove, minDays: 3, maxDays: 5, countries },
    { id: 'express', name: 'Express', fee: expressFee, freeAbove: null, minDays: 1, maxDays: 2, countries },
  ];
}

const usual = {
  language: 'en',
  paymentsEnabled: true,
  euPriceRule: false,
  cutOffHour: null,
  extraProductionDays: 0,
  christmasDeadlineDay: 24,
} as const;

/** Christmas Day and New Year's Day, and Boxing Day where it is a holiday, for the years around `year`. */
function holidays(year: number, boxingDay: boolean): string[] {
  const days = ['01-01', '12-25', ...(boxingDay ? ['12-26'] : [])];
  return [-1, 0, 1, 2].flatMap((offset) => days.map((day) => `${year + offset}-${day}`));
}

const sampleSites = (year: number): Site[] => [
  {
    ...usual,
    id: 'us',
    region: 'United States',
    currency: 'USD',
    locale: 'en-US',
    timeZone: 'America/New_York',
    shippingMethods: methods(['US'], 595, 6900, 1495),
    closedDates: holidays(year, false),
  },
  {
    ...usual,
    id: 'gb',
    region: 'United Kingdom',
    currency: 'GBP',
    locale: 'en-GB',
    timeZone: 'Europe/London',
    shippingMethods: methods(['GB'], 395, 5000, 895),
    closedDates: holidays(year, true),
  },
  {
    ...usual,
    id: 'de',
    region: 'Deutschland',
    currency: 'EUR',
    language: 'de',
    locale: 'de-DE',
    timeZone: 'Europe/Berlin',
    euPriceRule: true,
    christmasDeadlineDay: 23,
    shippingMethods: methods(['DE', 'AT'], 495, 5900, 1195),
    closedDates: holidays(year, true),
  },
  {
    ...usual,
    id: 'au',
    region: 'Australia',
    currency: 'AUD',
    locale: 'en-AU',
    timeZone: 'Australia/Sydney',
    paymentsEnabled: false,
    shippingMethods: methods(['AU'], 995, 9900, 1995),
    closedDates: holidays(year, true),
  },
];

/** Adds the sample sites to a database that has none. */
export async function setUpSampleSites(shop: ShopData): Promise<void> {
  await shop.db.transaction(async (tx) => {
    if ((await tx.$count(sites)) > 0) return;
    const all = sampleSites(shop.clock.now().getUTCFullYear());
    for (const [sort, site] of all.entries()) await addSiteWithCategories(tx, site, sort);
  });
  await refreshSites(shop);
}
