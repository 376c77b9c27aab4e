import type { Facets, Filters } from '@giftshop/contract/catalog/schemas';
import { invalid } from '../../../shop/refusal';
import type { Found } from '../search/search';
import { addAll, counterWithin, emptySet, intersection, overlaps, type Bitset } from '../snapshot/bitset';
import { facetNames, type Catalogue, type FacetName } from '../snapshot/catalogue';
import type { Shelf } from '../snapshot/shelf';
import { firstPlaces, rankingOf } from './ranking';
import { anyPrice, anyStyle, productsMeeting, type StyleWish } from './styles';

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
  if (!facets.categories.has(id))
    throw invalid('unknownCategory', `This site has no category "${idOrSlug}".`);
  return id;
}

function withAnyOf(catalogue: Catalogue, facet: FacetName, values: string[]): Bitset {
  const products = emptySet(catalogue.entries.length);
  for (const value of values) {
    const members = catalogue.facets[facet].get(
      facet === 'categories' ? categoryIdOf(catalogue, value) : value,
    );
    if (members) addAll(products, members);
  }
  return products;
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
    let products: Bitset | undefined;
    for (const [condition, members] of conditions) {
      if (condition !== leftOut) products = products ? intersection(products, members) : members;
    }
    return products ?? catalogue.everything;
  };
  const matches = meeting();
  return {
    wish,
    matches,
    without: (condition) => (conditions.has(condition) ? meeting(condition) : matches),
  };
}

function priceRange(shelf: Shelf, candidates: Bitset, wish: StyleWish): Facets['price'] {
  const matches = intersection(candidates, productsMeeting(shelf, wish));
  const [cheapest] = firstPlaces(rankingOf(shelf, 'priceAsc', wish), matches, 1);
  const [dearest] = firstPlaces(rankingOf(shelf, 'priceDesc', wish), matches, 1);
  return cheapest && dearest ? { min: cheapest.key, max: 0 - dearest.key } : null;
}

function daysRange({ stock }: Shelf, matches: Bitset): Facets['productionDays'] {
  const isMet = ([, products]: [number, Bitset]) => overlaps(matches, products);
  const [fewest, most] = [stock.productsByDays.find(isMet), stock.productsByDays.findLast(isMet)];
  return fewest && most ? { min: fewest[0], max: most[0] } : null;
}

export function countFacets(shelf: Shelf, { wish, matches, without }: Selection): Facets {
  const countMatches = counterWithin(matches);
  const countValues = (facet: FacetName) => {
    const others = without(facet);
    const count = others === matches ? countMatches : counterWithin(others);
    const counts: Record<string, number> = {};
    for (const [value, members] of shelf.catalogue.facets[facet]) counts[value] = count(members);
    return counts;
  };
  return {
    categories: countValues('categories'),
    occasions: countValues('occasions'),
    recipients: countValues('recipients'),
    collections: countValues('collections'),
    personalizationTypes: countValues('personalizationTypes'),
    discountOnly: countMatches(productsMeeting(shelf, { ...wish, discountOnly: true })),
    familySet: countMatches(shelf.catalogue.familySets),
    price: priceRange(shelf, without('style'), { ...wish, ...anyPrice }),
    productionDays: daysRange(shelf, matches),
  };
}
