import { fieldTypes } from '@giftshop/contract/personalization/schemas';
import { quotePrice } from '@giftshop/contract/promotions/price';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { shelfWith } from '../../../../test/support/shelves';
import { search } from '../search/search';
import { membersOf } from '../snapshot/bitset';
import { writePage } from './page';

const some = (values) => fc.subarray(values);
const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined });
const prices = fc.constantFrom(0, 995, 1000, 1295, 2400, 3000);
const values = {
  categories: ['us-home', 'us-jewelry'],
  occasions: ['christmas', 'birthday', 'wedding'],
  recipients: ['her', 'pets'],
  collections: ['ornaments', 'decor'],
  personalizationTypes: fieldTypes.slice(0, 3),
};

const product = fc.record({
  categoryIds: some(values.categories),
  occasionTags: some(values.occasions),
  recipientTags: some(values.recipients),
  christmasCollection: fc.constantFrom(null, ...values.collections),
  types: some(values.personalizationTypes),
  familySet: fc.boolean(),
  startingTrend: fc.constantFrom(0, 0.25, 1),
  createdAt: fc.nat(3),
  percentOff: fc.constantFrom(0, 0, 10, 30),
  styles: fc.array(
    fc.record({
      price: prices,
      compareAtPrice: fc.constantFrom(null, 1001, 3200),
      productionDays: fc.nat(4),
      soldOut: fc.constantFrom(false, false, true),
    }),
    { minLength: 1, maxLength: 3 },
  ),
});

const criteria = fc.record(
  {
    ...Object.fromEntries(Object.entries(values).map(([name, options]) => [name, some(options)])),
    minPrice: prices,
    maxPrice: prices,
    maxDays: maybe(fc.integer({ min: -1, max: 4 })),
    discountOnly: fc.boolean(),
    familySet: fc.boolean(),
  },
  { requiredKeys: [] },
);

const valuesOf = (entry) => ({
  categories: entry.categoryIds,
  occasions: entry.occasionTags,
  recipients: entry.recipientTags,
  collections: [entry.christmasCollection],
  personalizationTypes: entry.form.types,
});

/** The listing rules, written the slow and obvious way. */
function plainList(entries, filters, sort = 'priceAsc') {
  const { minPrice = 0, maxPrice = Infinity, maxDays, discountOnly, familySet } = filters;
  const rows = entries.flatMap((entry) => {
    const own = valuesOf(entry);
    if (
      Object.keys(own).some(
        (name) => filters[name]?.length && !filters[name].some((value) => own[name].includes(value)),
      )
    )
      return [];
    if (familySet && !entry.familySet) return [];
    const [shown] = entry.styles
      .filter(({ soldOut }) => !soldOut || entry.styles.every((style) => style.soldOut))
      .filter(
        ({ soldOut, productionDays }) => maxDays === undefined || (!soldOut && productionDays <= maxDays),
      )
      .map((style) => ({
        ...style,
        ...quotePrice(
          { ...style, promotions: entry.promotions, formerPrices: [] },
          { now: 0, hasOffers: false, euPriceRule: false },
        ),
      }))
      .filter(
        ({ salePrice, wasPrice }) =>
          salePrice >= minPrice && salePrice <= maxPrice && (!discountOnly || wasPrice !== null),
      )
      .sort((a, b) => a.salePrice - b.salePrice);
    return shown ? [{ entry, shown }] : [];
  });
  const keyOf = ({ entry, shown }) =>
    ({
      trending: -entry.startingTrend,
      newest: -entry.createdAt,
      priceAsc: shown.salePrice,
      priceDesc: -shown.salePrice,
      discount: shown.wasPrice === null ? 1 : -shown.shownPercent,
    })[sort];
  return rows
    .sort((a, b) => keyOf(a) - keyOf(b) || a.entry.id.localeCompare(b.entry.id))
    .map(({ entry, shown }) => ({
      id: entry.id,
      variantId: shown.id,
      price: shown.salePrice,
      wasPrice: shown.wasPrice,
      soldOut: shown.soldOut,
    }));
}

const sorts = fc.constantFrom('trending', 'newest', 'priceAsc', 'priceDesc', 'discount');

test('pages, totals and facets agree with a plain filter and sort', async () => {
  const lists = fc.array(fc.tuple(criteria, sorts, fc.integer({ min: 1, max: 9 })), {
    minLength: 6,
    maxLength: 6,
  });
  const property = fc.asyncProperty(
    fc.array(product, { maxLength: 100, size: 'max' }),
    lists,
    async (products, requests) => {
      const shelf = await shelfWith(products);
      const { entries } = shelf.catalogue;
      for (const [filters, sort, limit] of requests) {
        const pages = [];
        do
          pages.push(
            JSON.parse(
              writePage(shelf, { criteria: filters, sort, limit, cursor: pages.at(-1)?.nextCursor }),
            ),
          );
        while (pages.at(-1).nextCursor);
        const expected = plainList(entries, filters, sort);
        expect(pages.flatMap(({ items }) => items)).toMatchObject(expected);

        const { total, facets } = pages.at(-1);
        const countWith = (change) => plainList(entries, { ...filters, ...change }).length;
        expect(total).toBe(expected.length);
        for (const [name, options] of Object.entries(values)) {
          for (const value of options) expect(facets[name][value] ?? 0).toBe(countWith({ [name]: [value] }));
        }
        expect(facets.discountOnly).toBe(countWith({ discountOnly: true }));
        expect(facets.familySet).toBe(countWith({ familySet: true }));
        const byPrice = plainList(entries, { ...filters, minPrice: undefined, maxPrice: undefined });
        expect(facets.price).toEqual(
          byPrice.length > 0 ? { min: byPrice[0].price, max: byPrice.at(-1).price } : null,
        );
      }
    },
  );
  await fc.assert(property, { seed: 24, numRuns: 50 });
});

test('search pages come by relevance, then trend, then id', async () => {
  const words = ['gold', 'mug', 'star', 'for', 'starlight'];
  const worded = fc.record({
    title: fc.subarray(words, { minLength: 1 }).map((chosen) => chosen.join(' ')),
    tags: some(words),
    startingTrend: fc.constantFrom(0, 0.5, 1),
  });
  const property = fc.asyncProperty(
    fc.array(worded, { maxLength: 60, size: 'max' }),
    fc.subarray(words, { minLength: 1, maxLength: 3 }),
    fc.integer({ min: 1, max: 9 }),
    async (products, query, limit) => {
      const shelf = await shelfWith(products);
      const found = search(await shelf.catalogue.words(), query.join(' '));
      const pages = [];
      do
        pages.push(
          JSON.parse(
            writePage(shelf, {
              criteria: {},
              found,
              sort: 'relevance',
              limit,
              cursor: pages.at(-1)?.nextCursor,
            }),
          ),
        );
      while (pages.at(-1).nextCursor);
      const { scores } = shelf.trends;
      const expected = [...membersOf(found.products)].sort(
        (a, b) => found.relevanceOf(b) - found.relevanceOf(a) || scores[b] - scores[a],
      );
      expect(pages.flatMap(({ items }) => items.map(({ id }) => id))).toEqual(
        expected.map((number) => shelf.catalogue.entries[number].id),
      );
    },
  );
  await fc.assert(property, { seed: 24, numRuns: 60 });
});

test.each([
  ['stocking', {}, 'Forest Green'],
  ['red stocking', {}, 'Red'],
  ['gold stocking', {}, 'Gold'],
  ['red stocking', { maxPrice: 1100 }, 'Forest Green'],
  ['rose stocking', {}, 'Forest Green'],
  ['rose gold stocking', {}, 'Rose Gold'],
])('a search for "%s" with %j shows the style %s', async (query, criteria, shown) => {
  const names = ['Forest Green', 'Rose Gold', 'Gold', 'Red'];
  const styles = names.map((styleName, index) => ({ id: styleName, styleName, price: 1000 + index * 100 }));
  const shelf = await shelfWith([{ title: 'Rose Stocking', styles }]);
  const found = search(await shelf.catalogue.words(), query);
  for (const sort of ['relevance', 'priceAsc'] as const) {
    const { items } = JSON.parse(writePage(shelf, { criteria, found, sort, limit: 5 }));
    expect(items.map(({ variantId }) => variantId)).toEqual([shown]);
  }
});

test('cards stay whole while their store grows, fills up and starts again', async () => {
  const titles = Array.from({ length: 40 }, (_, n) => `${n} ${'ü'.repeat(n < 20 ? 2000 : 1_000_000)}`);
  const shelf = await shelfWith(titles.map((title) => ({ title })));
  for (const limit of [1, 20, 40, 3]) {
    const { items } = JSON.parse(writePage(shelf, { criteria: {}, sort: 'trending', limit }));
    expect(items.map(({ title }, n) => title === titles[n])).toEqual(Array(limit).fill(true));
  }
});
