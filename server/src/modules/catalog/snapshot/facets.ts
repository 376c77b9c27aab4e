import { addUnder, emptySet, type Bitset } from './bitset';
import type { Entry } from './entries';
import { inSlices, remember } from './work';

const valuesOf = {
  categories: (entry: Entry) => entry.categoryIds,
  occasions: (entry: Entry) => entry.occasionTags,
  recipients: (entry: Entry) => entry.recipientTags,
  collections: ({ christmasCollection }: Entry) => (christmasCollection ? [christmasCollection] : []),
  personalizationTypes: (entry: Entry) => entry.form.types,
};

export type FacetName = keyof typeof valuesOf;
export const facetNames = Object.keys(valuesOf) as FacetName[];

/** Products repeat their lists of values, and the mixes of those lists, so both are numbered. */
export interface FacetIndex {
  /** The products that have each value. */
  values: Record<FacetName, Map<string, Bitset>>;
  /** By product. */
  mixOf: Int32Array;
  /** Mix after mix, the number of its list in each facet. */
  mixes: Int32Array;
  /** By value: the numbers of the lists that have it. */
  listsWith: Map<Bitset, number[]>;
  listCount: number;
}

/** A category is counted even while it is empty. */
export async function buildFacets(entries: Entry[], categoryIds: string[]): Promise<FacetIndex> {
  const size = entries.length;
  const values: FacetIndex['values'] = {
    categories: new Map(categoryIds.map((id) => [id, emptySet(size)])),
    occasions: new Map(),
    recipients: new Map(),
    collections: new Map(),
    personalizationTypes: new Map(),
  };
  const listsWith = new Map<Bitset, number[]>();
  const listNumbers = new Map<string, number>();
  const mixNumbers = new Map<string, number>();
  const mixOf = new Int32Array(size);
  const mixes: number[] = [];
  await inSlices(entries, (entry, product) => {
    const mix = facetNames.map((facet) => {
      const list = valuesOf[facet](entry);
      const sets = list.map((value) => addUnder(values[facet], value, product, size));
      return remember(listNumbers, `${facet} ${list.join('\0')}`, () => {
        for (const set of new Set(sets)) remember(listsWith, set, (): number[] => []).push(listNumbers.size);
        return listNumbers.size;
      });
    });
    mixOf[product] = remember(mixNumbers, mix.join(), () => {
      mixes.push(...mix);
      return mixNumbers.size;
    });
  });
  return { values, mixOf, mixes: Int32Array.from(mixes), listsWith, listCount: listNumbers.size };
}

/** Counts all values among the given products in one pass. The answer tells a value's count by its set. */
export function countValues({ mixOf, mixes, listsWith, listCount }: FacetIndex, products: Int32Array) {
  const width = facetNames.length;
  const byMix = new Int32Array(mixes.length / width);
  const byList = new Int32Array(listCount);
  for (let at = 0; at < products.length; at++) {
    const mix = mixOf[products[at] ?? 0] ?? 0;
    byMix[mix] = (byMix[mix] ?? 0) + 1;
  }
  for (let mix = 0; mix < byMix.length; mix++) {
    const count = byMix[mix] ?? 0;
    if (count === 0) continue;
    for (let at = mix * width; at < (mix + 1) * width; at++) {
      const list = mixes[at] ?? 0;
      byList[list] = (byList[list] ?? 0) + count;
    }
  }
  return (value: Bitset) => listsWith.get(value)?.reduce((sum, list) => sum + (byList[list] ?? 0), 0) ?? 0;
}
