import type { Site } from '@giftshop/contract/sites/schemas';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '../services/api/client';
import { setSite, useSite } from '../store/site';

export const useSites = () =>
  useQuery({
    queryKey: ['sites'],
    queryFn: ({ signal }) => api.get<Site[]>('/sites', { signal }),
    staleTime: 5 * 60_000,
    meta: { persist: 'always', public: true },
  });

/** Staff can change a site's settings, so the stored copy follows the server's. */
export function useSiteRefresh(): void {
  const stored = useSite();
  const latest = useSites().data?.find((site) => site.id === stored.id);
  useEffect(() => {
    if (latest && JSON.stringify(latest) !== JSON.stringify(stored)) setSite(latest);
  }, [latest, stored]);
}
