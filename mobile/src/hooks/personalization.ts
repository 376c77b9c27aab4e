import type { ProductCard } from '@giftshop/contract/catalog/schemas';
import type { Design, Motif } from '@giftshop/contract/personalization/design';
import type { Fonts } from '@giftshop/contract/personalization/engine/run';
import { maxDesignsAtOnce } from '@giftshop/contract/personalization/limits';
import type { TypefaceName } from '@giftshop/contract/personalization/options';
import { queryOptions, skipToken, useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { http } from '../services/api/client';
import { queryClient } from '../services/cache/queryClient';
import { useChosenPerson } from '../store/people';
import { loadTypeface, useOpenTypefaces } from '../store/typefaces';
import { useOnline } from './network';

/**
 * Designs and motifs never change, so the platform's HTTP cache may answer, also offline. They go
 * past `api`, which would read a cached answer's old clock as the shop's.
 */
const unchanging = { staleTime: Infinity, networkMode: 'offlineFirst' } as const;
const fetchUnchanging = async <T>(path: string) => (await http.get<T>(path)).data;

const designQuery = (designId: string | undefined) =>
  queryOptions({
    ...unchanging,
    queryKey: ['designs', designId],
    queryFn: designId ? () => fetchUnchanging<Design>(`/designs/${encodeURIComponent(designId)}`) : skipToken,
    meta: { persist: 'recent', public: true },
  });

export const useDesign = (designId: string | undefined) => useQuery(designQuery(designId));

/** While cards show a name, a page's designs come in one request, ahead of the scroll. */
export function useDesignsAhead(cards: readonly ProductCard[] | undefined): void {
  const named = !!useChosenPerson();
  useEffect(() => {
    if (!named || !cards) return;
    const all = new Set(cards.flatMap(({ artwork }) => artwork?.designId ?? []));
    const ids = [...all]
      .filter((id) => !queryClient.getQueryState(designQuery(id).queryKey))
      .slice(0, maxDesignsAtOnce);
    if (ids.length === 0) return;
    // If this fails, each card asks for its own design when it comes into sight.
    const designs = fetchUnchanging<Design[]>(`/designs?ids=${ids.map(encodeURIComponent).join()}`);
    ids.forEach((id, index) => {
      void queryClient.prefetchQuery({
        ...designQuery(id),
        queryFn: async () => (await designs)[index] as Design,
      });
    });
  }, [named, cards]);
}

const motifQuery = (id: string) =>
  queryOptions({
    ...unchanging,
    queryKey: ['motifs', id],
    // An option that only the shop knows has no drawing, which is no failure.
    queryFn: async () => {
      const validateStatus = (status: number) => status === 200 || status === 404;
      const { status, data } = await http.get<Motif>(`/motifs/${id}`, { validateStatus });
      return { id, motif: status === 200 ? data : undefined };
    },
    structuralSharing: false,
    meta: { public: true },
  });

const byMotifId = (results: UseQueryResult<{ id: string; motif: Motif | undefined }>[]) => ({
  motifs: Object.fromEntries(results.flatMap(({ data }) => (data ? [[data.id, data.motif] as const] : []))),
  loaded: results.every(({ data }) => data),
});

/** The same array for as long as its items stay the same. */
export function useSteadyList<T extends string>(items: readonly T[]): T[] {
  const joined = items.join('\n');
  return useMemo(() => (joined ? (joined.split('\n') as T[]) : []), [joined]);
}

export function useMotifs(ids: readonly string[]) {
  const steadyIds = useSteadyList(ids);
  const queries = useMemo(() => steadyIds.map(motifQuery), [steadyIds]);
  return useQueries({ queries, combine: byMotifId });
}

/** Starts to load the named fonts, and gives all that are open. */
export function useTypefaces(names: readonly TypefaceName[]): Fonts {
  const wanted = useSteadyList(names);
  const online = useOnline();
  useEffect(() => wanted.forEach((name) => void loadTypeface(name)), [wanted, online]);
  return useOpenTypefaces();
}
