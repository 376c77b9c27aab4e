import { formatCalendarDate } from '@giftshop/contract/calendar/format';
import { wallClock } from '@giftshop/contract/calendar/site-time';
import type { Category } from '@giftshop/contract/catalog/schemas';
import type { Site } from '@giftshop/contract/sites/schemas';
import { useConsoleStore } from './console-store';
import { useRead } from './hooks';

export function useSites() {
  const query = useRead<Site[]>('/sites');
  const siteId = useConsoleStore((state) => state.siteId);
  const sites = query.data ?? [];
  return { query, sites, chosen: sites.find(({ id }) => id === siteId) ?? sites[0] };
}

/** The site chosen in the header. The frame shows a page only once there is one. */
export function useSite(): Site {
  const { chosen } = useSites();
  if (!chosen) throw new Error('This page needs a site');
  return chosen;
}

export function useCategoryOptions(siteId: string) {
  const { data = [] } = useRead<Category[]>('/categories', { site: siteId });
  return data.map(({ id, name }) => ({ value: id, label: name }));
}

export const formatDay = (date: string) => formatCalendarDate(date, 'en-GB', 'full');

export function formatSiteTime(instant: string, site: Pick<Site, 'timeZone'>): string {
  const reading = wallClock(new Date(instant), site.timeZone);
  return `${formatDay(reading.slice(0, 10))}, ${reading.slice(11)}`;
}
