import type { Filters } from '@giftshop/contract/catalog/schemas';
import { useTranslation } from 'react-i18next';
import { useCategories } from '../../../hooks/catalog';
import { useFormat } from '../../../hooks/format';
import {
  flagFilters,
  listFilters,
  toggled,
  valuesOf,
  without,
  type ListFilter,
  type PriceRange,
} from './rules';

interface Choice {
  value: string;
  label: string;
  /** What the server's counts call it. */
  countKey: string;
}

interface AppliedFilter {
  label: string;
  /** The filters without this one. */
  rest: Filters;
}

export function useFilterLabels() {
  const { t } = useTranslation();
  const format = useFormat();
  const categories = useCategories().data ?? [];

  function choices(name: ListFilter): Choice[] {
    if (name === 'categories')
      return categories.map(({ id, slug, name: label }) => ({ value: slug, label, countKey: id }));
    const labels: Record<string, string> = t(`vocabulary.${name}`, { returnObjects: true });
    return Object.entries(labels).map(([value, label]) => ({ value, label, countKey: value }));
  }

  function priceLabel({ minPrice, maxPrice }: PriceRange): string {
    const amounts = { min: format.roundMoney(minPrice ?? 0), max: format.roundMoney(maxPrice ?? 0) };
    if (maxPrice === undefined) return t('catalog.filters.atLeast', amounts);
    return minPrice ? t('catalog.filters.between', amounts) : t('catalog.filters.upTo', amounts);
  }

  function applied(filters: Filters): AppliedFilter[] {
    const all = listFilters.flatMap((name) =>
      valuesOf(filters, name).map((value) => ({
        label:
          choices(name).find((choice) => choice.value === value || choice.countKey === value)?.label ?? value,
        rest: toggled(filters, name, value),
      })),
    );
    if ((filters.minPrice ?? filters.maxPrice) !== undefined)
      all.push({ label: priceLabel(filters), rest: without(filters, 'price') });
    if (filters.arrivesBy) {
      all.push({
        label: t('catalog.filters.arrivesByDate', { date: format.date(filters.arrivesBy) }),
        rest: without(filters, 'arrivesBy'),
      });
    }
    for (const flag of flagFilters)
      if (filters[flag]) all.push({ label: t(`catalog.filters.${flag}`), rest: without(filters, flag) });
    return all;
  }

  return { choices, priceLabel, applied };
}
