import { addDays, isWeekend, type CalendarDate } from '../calendar/dates';
import { siteDate, siteHour } from '../calendar/site-time';
import { productLimits } from '../products/limits';
import type { DeliveryTerms, ShippingMethod, Site } from '../sites/schemas';
import type { DeliveryOption } from './schemas';

export type DeliverySite = DeliveryTerms & Pick<Site, 'timeZone'>;

const isWorkingDay = (date: CalendarDate, site: DeliverySite) =>
  !isWeekend(date) && !site.closedDates.includes(date);

/** Counts from the day after `date`, or with a negative count from the day before it. */
function addWorkingDays(date: CalendarDate, count: number, site: DeliverySite): CalendarDate {
  let reached = date;
  for (let left = Math.abs(count); left > 0;) {
    reached = addDays(reached, Math.sign(count));
    if (isWorkingDay(reached, site)) left -= 1;
  }
  return reached;
}

/** The last day from which `workingDays` more end on or before `deadline`. */
const lastDayToStart = (deadline: CalendarDate, workingDays: number, site: DeliverySite) =>
  addDays(addWorkingDays(addDays(deadline, 1), -workingDays, site), -1);

function orderDate(site: DeliverySite, now: Date): CalendarDate {
  const today = siteDate(now, site.timeZone);
  const pastCutOff = site.cutOffHour !== null && siteHour(now, site.timeZone) >= site.cutOffHour;
  return pastCutOff ? addDays(today, 1) : today;
}

/** This calendar year's: from the day after it until New Year, nothing is promised for Christmas. */
export const christmasDeadline = (site: DeliverySite, now: Date): CalendarDate =>
  `${siteDate(now, site.timeZone).slice(0, 4)}-12-${String(site.christmasDeadlineDay).padStart(2, '0')}`;

export function deliveryOption(
  site: DeliverySite,
  method: ShippingMethod,
  productionDays: number,
  now: Date,
): DeliveryOption {
  const { id, name, fee, freeAbove, minDays, maxDays } = method;
  const makingDays = productionDays + site.extraProductionDays;
  const etaFrom = addWorkingDays(orderDate(site, now), makingDays + minDays, site);
  const etaTo = addWorkingDays(etaFrom, maxDays - minDays, site);
  const deadline = christmasDeadline(site, now);
  return {
    id,
    name,
    fee,
    freeAbove,
    minDays,
    maxDays,
    etaFrom,
    etaTo,
    arrivesByChristmas: etaTo <= deadline,
    christmasOrderBy: lastDayToStart(deadline, makingDays + maxDays, site),
  };
}

/** For an order, pass the production days of its slowest line. */
export const deliveryOptions = (site: DeliverySite, productionDays: number, now: Date) =>
  site.shippingMethods.map((method) => deliveryOption(site, method, productionDays, now));

/** The last working day on which a parcel can leave and still arrive by `etaTo`. */
export const shipByDate = (site: DeliverySite, etaTo: CalendarDate, shippingMaxDays: number) =>
  addWorkingDays(addDays(etaTo, 1), -(shippingMaxDays + 1), site);

/** By production days: the day on which work that starts today is finished. */
export function finishDates(site: DeliverySite, now: Date): CalendarDate[] {
  let reached = addDays(siteDate(now, site.timeZone), -1);
  const dates = [reached];
  while (dates.length <= productLimits.productionDays)
    dates.push((reached = addWorkingDays(reached, 1, site)));
  return dates;
}

/**
 * The most production days that a style may have and still arrive by `date`, by the given method or else the
 * fastest one. Negative when nothing can.
 */
export function productionDaysAvailable(
  site: DeliverySite,
  date: CalendarDate,
  now: Date,
  method?: ShippingMethod,
): number {
  const shippingDays = method?.maxDays ?? Math.min(...site.shippingMethods.map(({ maxDays }) => maxDays));
  const otherDays = shippingDays + site.extraProductionDays;
  let reached = orderDate(site, now);
  let workingDays = -1;
  while (reached <= date && workingDays < productLimits.productionDays + otherDays) {
    workingDays += 1;
    reached = addWorkingDays(reached, 1, site);
  }
  return workingDays - otherDays;
}

export const shippingFee = (method: Pick<ShippingMethod, 'fee' | 'freeAbove'>, goodsTotal: number) =>
  method.freeAbove !== null && goodsTotal >= method.freeAbove ? 0 : method.fee;
