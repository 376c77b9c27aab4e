import type { Facets } from '@giftshop/contract/catalog/schemas';
import { has, membersOf, overlaps, sharedCount, type Bitset } from '../snapshot/bitset';
import type { Catalogue } from '../snapshot/catalogue';
import { countValues, type FacetName } from '../snapshot/facets';
import type { Shelf } from '../snapshot/shelf';
import { derived } from '../snapshot/work';
import type { Selection } from './selection';
import { anyPrice, shownStyle, takesAnyPrice, type StyleWish } from './styles';
import { productsMeeting, supplyOf } from './supply';

function priceRange(shelf: Shelf, products: Int32Array, wish: StyleWish): Facets['price'] {
  const { lowestPrices } = supplyOf(shelf, wish);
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

/** Holds one list of products at a time: making it for each would keep the garbage collector busy. */
const roomOf = derived(({ entries }: Catalogue) => new Int32Array(entries.length));

export function countFacets(shelf: Shelf, { wish, matches, without }: Selection): Facets {
  const { facets, familySets } = shelf.catalogue;
  const room = roomOf(shelf.catalogue);
  const members = membersOf(matches, room);
  const countInMatches = countValues(facets, members);
  const atAnyPrice = takesAnyPrice(wish) ? members : membersOf(without('style'), room);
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
    price: priceRange(shelf, atAnyPrice, {
      ...wish,
      ...anyPrice,
    }),
    productionDays: daysRange(shelf, matches),
  };
}
