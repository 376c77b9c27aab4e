import type { Category, Filters, ProductPage, SearchHints, Sort } from '@giftshop/contract/catalog/schemas';
import { api } from './client';

/** What a list of products is of. */
export interface Listing {
  q?: string;
  sort?: Sort;
  filters: Filters;
}

export function fetchProducts(
  site: string,
  { q, sort, filters }: Listing,
  page: { cursor?: string | null; limit?: number },
  signal: AbortSignal,
) {
  const params = { site, q, sort, filters: JSON.stringify(filters), ...page };
  return api.get<ProductPage>('/products', { params, signal });
}

export const fetchCategories = (site: string, signal: AbortSignal) =>
  api.get<Category[]>('/categories', { params: { site }, signal });

export const fetchSearchHints = (site: string, q: string, signal: AbortSignal) =>
  api.get<SearchHints>('/search/hints', { params: { site, q }, signal });
