import { addDays, daysBetween, type CalendarDate } from '../calendar/dates';
import { siteDate } from '../calendar/site-time';
import { productionDaysAvailable, type DeliverySite } from '../delivery/calculator';
import { christmasPhase } from '../delivery/season';

export interface Season {
  occasion: 'christmas' | 'valentines' | 'mothersDay' | 'fathersDay' | 'wedding' | 'birthday' | 'thankYou';
  /** The day itself, for an occasion that has one besides Christmas. */
  date?: CalendarDate;
}

const leadDays = 45;

/** Meeus's algorithm for the Gregorian calendar. */
function easterSunday(year: number): CalendarDate {
  const golden = year % 19;
  const century = Math.floor(year / 100);
  const lunarShift = Math.floor((century - Math.floor((century + 8) / 25) + 1) / 3);
  const toFullMoon = (19 * golden + century - Math.floor(century / 4) - lunarShift + 15) % 30;
  const toSunday = (32 + 2 * (century % 4) + 2 * Math.floor((year % 100) / 4) - toFullMoon - (year % 4)) % 7;
  const correction = Math.floor((golden + 11 * toFullMoon + 22 * toSunday) / 451);
  return addDays(`${year}-03-22`, toFullMoon + toSunday - 7 * correction);
}

function nthSunday(year: number, month: string, nth: number): CalendarDate {
  const first = `${year}-${month}-01`;
  return addDays(first, ((7 - new Date(first).getUTCDay()) % 7) + 7 * (nth - 1));
}

function mothersDay(year: number, country: string): CalendarDate {
  return ['GB', 'IE'].includes(country) ? addDays(easterSunday(year), -21) : nthSunday(year, '05', 2);
}

function fathersDay(year: number, country: string): CalendarDate {
  if (country === 'DE') return addDays(easterSunday(year), 39);
  return ['AU', 'NZ'].includes(country) ? nthSunday(year, '09', 1) : nthSunday(year, '06', 3);
}

/** What Home's banner shows: the next occasion of the site's country that a gift can still reach in time. */
export function currentSeason(site: DeliverySite & { locale: string }, now: Date): Season {
  const phase = christmasPhase(site, now);
  if (phase === 'over') return { occasion: 'thankYou' };
  if (phase !== 'earlyBird') return { occasion: 'christmas' };

  const today = siteDate(now, site.timeZone);
  const year = Number(today.slice(0, 4));
  const country = site.locale.slice(-2);
  const dated: Required<Season>[] = [
    { occasion: 'valentines', date: `${year}-02-14` },
    { occasion: 'mothersDay', date: mothersDay(year, country) },
    { occasion: 'fathersDay', date: fathersDay(year, country) },
  ];
  const [next] = dated
    .filter(
      ({ date }) => daysBetween(today, date) <= leadDays && productionDaysAvailable(site, date, now) >= 1,
    )
    .sort((a, b) => daysBetween(b.date, a.date));
  const isSummer = today.slice(5) >= '05-01' && today.slice(5) < '09-01';
  return next ?? { occasion: isSummer ? 'wedding' : 'birthday' };
}
