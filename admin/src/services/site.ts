import { formatCalendarDate } from '@giftshop/contract/calendar/format';
import { wallClock } from '@giftshop/contract/calendar/site-time';
import type { Category } from '@giftshop/contract/catalog/schemas';
import type { Site } from '@giftshop/contract/sites/schemas';
import { useQuery } from '@tanstack/react-query';
import { useConsoleStore } from './console-store';
import { reading, useRead } from './hooks';
import { queryClient } from './query-client';

// Nearly every part of a page asks for the sites, and each would otherwise load them again.
const sitesQuery = { ...reading<Site[]>('/sites'), staleTime: 10_000 };

/** No page shows without them, so they are asked for before anything is drawn. */
export const prefetchSites = () => queryClient.prefetchQuery(sitesQuery);

export function useSites() {
  const query = useQuery(sitesQuery);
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
