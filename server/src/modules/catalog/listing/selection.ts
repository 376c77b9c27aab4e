import type { Filters } from '@giftshop/contract/catalog/schemas';
import { invalid } from '../../../shop/refusal';
import type { Found } from '../search/search';
import { intersection, union, type Bitset } from '../snapshot/bitset';
import type { Catalogue } from '../snapshot/catalogue';
import { facetNames, type FacetName } from '../snapshot/facets';
import type { Shelf } from '../snapshot/shelf';
import { anyStyle, type StyleWish } from './styles';
import { productsMeeting } from './supply';

/** Filters with `arrivesBy` turned into the production days that are left. */
export type Criteria = Omit<Filters, 'arrivesBy'> & { maxDays?: number };

type Condition = FacetName | 'familySet' | 'promotion' | 'words' | 'style';

export interface Selection {
  wish: StyleWish;
  matches: Bitset;
  /** The matches if one condition did not apply. */
  without(condition: Condition): Bitset;
}

function categoryIdOf({ categories, facets }: Catalogue, idOrSlug: string): string {
  const id = categories.find(({ slug }) => slug === idOrSlug)?.id ?? idOrSlug;
  if (!facets.values.categories.has(id))
    throw invalid('unknownCategory', `This site has no category "${idOrSlug}".`);
  return id;
}

function withAnyOf(catalogue: Catalogue, facet: FacetName, values: string[]): Bitset {
  const ids = facet === 'categories' ? values.map((value) => categoryIdOf(catalogue, value)) : values;
  const sets = ids.map((id) => catalogue.facets.values[facet].get(id)).filter((set) => set !== undefined);
  return union(sets, catalogue.entries.length);
}

export function select(shelf: Shelf, criteria: Criteria, found?: Found): Selection {
  const { catalogue, prices } = shelf;
  const wish: StyleWish = {
    minPrice: criteria.minPrice ?? anyStyle.minPrice,
    maxPrice: criteria.maxPrice ?? anyStyle.maxPrice,
    maxDays: criteria.maxDays ?? anyStyle.maxDays,
    discountOnly: criteria.discountOnly ?? false,
    styleFit: found?.styleFit,
  };
  const conditions = new Map<Condition, Bitset>([['style', productsMeeting(shelf, wish)]]);
  for (const facet of facetNames) {
    const values = criteria[facet];
    if (values?.length) conditions.set(facet, withAnyOf(catalogue, facet, values));
  }
  if (criteria.familySet) conditions.set('familySet', catalogue.familySets);
  if (criteria.promotionId)
    conditions.set('promotion', prices.productsOf(criteria.promotionId.toLowerCase()));
  if (found) conditions.set('words', found.products);

  const meeting = (leftOut?: Condition) => {
    const sets: Bitset[] = [];
    for (const [condition, products] of conditions) if (condition !== leftOut) sets.push(products);
    return intersection(sets, catalogue.everything);
  };
  const matches = meeting();
  return {
    wish,
    matches,
    without: (condition) => (conditions.has(condition) ? meeting(condition) : matches),
  };
}
