import type { Filters } from '@giftshop/contract/catalog/schemas';

export const listFilters = [
  'categories',
  'recipients',
  'occasions',
  'personalizationTypes',
  'collections',
] as const;
export type ListFilter = (typeof listFilters)[number];

export const flagFilters = ['discountOnly', 'familySet', 'promotionId'] as const;

/** A part of the filter sheet. */
export type FilterSection = ListFilter | 'price' | 'arrivesBy';

const filterNames = [...listFilters, ...flagFilters, 'minPrice', 'maxPrice', 'arrivesBy'] as const;

/** Every filter unset, to be spread over a route's params. */
export const noFilters: Filters = Object.fromEntries(filterNames.map((name) => [name, undefined]));

/** Only the filters that are set, so that equal choices share a cache entry and a link's other params are ignored. */
export function setFiltersOf(source: Filters): Filters {
  const isSet = (value: unknown) =>
    Array.isArray(value) ? value.length > 0 : value !== undefined && value !== false;
  return Object.fromEntries(
    filterNames.map((name) => [name, source[name]]).filter(([, value]) => isSet(value)),
  );
}

export const valuesOf = (filters: Filters, name: ListFilter): string[] => filters[name] ?? [];

export function toggled(filters: Filters, name: ListFilter, value: string): Filters {
  const chosen = valuesOf(filters, name);
  const values = chosen.includes(value)
    ? chosen.filter((other) => other !== value)
    : [...chosen, value].sort();
  return setFiltersOf({ ...filters, [name]: values });
}

export const without = (filters: Filters, section: FilterSection | (typeof flagFilters)[number]): Filters =>
  setFiltersOf({
    ...filters,
    ...(section === 'price' ? { minPrice: undefined, maxPrice: undefined } : { [section]: undefined }),
  });

export const isSectionSet = (filters: Filters, section: FilterSection) =>
  section === 'price' ? (filters.minPrice ?? filters.maxPrice) !== undefined : section in filters;

export type PriceRange = Pick<Filters, 'minPrice' | 'maxPrice'>;

/** In minor units, which suits dollars, pounds, euros and yen alike. */
export const budgets: PriceRange[] = [
  { maxPrice: 2000 },
  { maxPrice: 3500 },
  { maxPrice: 5000 },
  { minPrice: 5000 },
];
