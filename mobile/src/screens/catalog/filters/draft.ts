import type { Filters } from '@giftshop/contract/catalog/schemas';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveCounts } from '../../../hooks/catalog';
import { useFormat } from '../../../hooks/format';
import { setFiltersOf, toggled, type ListFilter, type PriceRange } from './rules';

/** Filters that are being chosen, with live counts, before they are applied. */
export function useFilterDraft(initial: Filters, q?: string) {
  const { t } = useTranslation();
  const format = useFormat();
  const [filters, setFilters] = useState(initial);
  const [valid, setValid] = useState(true);
  const [resets, setResets] = useState(0);
  const counts = useLiveCounts({ q, filters });
  // It stays the same function, so that a tap redraws only the options that it changes.
  const toggle = useCallback(
    (filter: ListFilter, value: string) => setFilters((before) => toggled(before, filter, value)),
    [],
  );
  const page = counts.isPaused ? undefined : counts.data;
  return {
    filters,
    valid,
    /** Changes when typed text must be dropped. */
    resets,
    facets: page?.facets,

    applyLabel: page
      ? t('catalog.filters.show', { count: page.total, amount: format.number(page.total) })
      : t('catalog.filters.apply'),
    toggle,
    change: (next: Filters) => setFilters(setFiltersOf(next)),
    changePrice(range: PriceRange | null) {
      setValid(range !== null);
      if (range) setFilters(setFiltersOf({ ...filters, ...range }));
    },
    reset(next: Filters) {
      setFilters(next);
      setValid(true);
      setResets(resets + 1);
    },
  };
}

export type FilterDraft = ReturnType<typeof useFilterDraft>;
