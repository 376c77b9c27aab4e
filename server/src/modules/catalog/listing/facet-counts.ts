import type { Facets } from '@giftshop/contract/catalog/schemas';
import { has, membersOf, overlaps, sharedCount, type Bitset } from '../snapshot/bitset';
import { countValues, type FacetName } from '../snapshot/facets';
import type { Shelf } from '../snapshot/shelf';
import { lowestPricesOf, productsMeeting } from './price-bands';
import type { Selection } from './selection';
import { anyPrice, shownStyle, takesAnyPrice, type StyleWish } from './styles';

function priceRange(shelf: Shelf, products: Int32Array, wish: StyleWish): Facets['price'] {
  const lowestPrices = lowestPricesOf(shelf, wish);
  const restyled = wish.styleFit?.products;
  let [min, max] = [2 ** 31 - 1, -1];
  for (let at = 0; at < products.length; at++) {
    const product = products[at] ?? 0;
    let price = lowestPrices[product] ?? 0;
    if (price < 0) continue;
    if (restyled && has(restyled, product)) price = shelf.prices.toPay[shownStyle(shelf, product, wish)] ?? 0;
    if (price < min) min = price;
    if (price > max) max = price;
  }
  return max < 0 ? null : { min, max };
}

function daysRange({ stock }: Shelf, matches: Bitset): Facets['productionDays'] {
  const isMet = ([, products]: [number, Bitset]) => overlaps(matches, products);
  const [fewest, most] = [stock.productsByDays.find(isMet), stock.productsByDays.findLast(isMet)];
  return fewest && most ? { min: fewest[0], max: most[0] } : null;
}

export function countFacets(shelf: Shelf, { wish, matches, without }: Selection): Facets {
  const { facets, familySets } = shelf.catalogue;
  const members = membersOf(matches);
  const countInMatches = countValues(facets, members);
  const countsOf = (facet: FacetName) => {
    const others = without(facet);
    const counts: Record<string, number> = {};
    for (const [value, products] of facets.values[facet])
      counts[value] = others === matches ? countInMatches(products) : sharedCount(others, products);
    return counts;
  };
  return {
    categories: countsOf('categories'),
    occasions: countsOf('occasions'),
    recipients: countsOf('recipients'),
    collections: countsOf('collections'),
    personalizationTypes: countsOf('personalizationTypes'),
    discountOnly: sharedCount(matches, productsMeeting(shelf, { ...wish, discountOnly: true })),
    familySet: sharedCount(matches, familySets),
    price: priceRange(shelf, takesAnyPrice(wish) ? members : membersOf(without('style')), {
      ...wish,
      ...anyPrice,
    }),
    productionDays: daysRange(shelf, matches),
  };
}
