import type { Language } from '@giftshop/contract/sites/schemas';
import { buildWordIndex, type WordIndex } from '../search/word-index';
import type { categories } from '../tables';
import { add, emptySet, fullSet, type Bitset } from './bitset';
import type { Entry, Shapes } from './entries';
import { buildFacets, type FacetIndex } from './facets';
import { orderBy, type Order } from './order';
import { firstPosition, inSlices, lazy, numberIn } from './work';

type CategoryRow = typeof categories.$inferSelect;

/**
 * What changes only with a site's catalogue revision. A product's number is its place in `entries`, which are
 * sorted by id, so the lower number wins a tie. Styles are numbered through, product by product.
 */
export interface Catalogue {
  entries: Entry[];
  categories: CategoryRow[];
  everything: Bitset;
  facets: FacetIndex;
  shapes: Shapes;
  familySets: Bitset;
  /** Product n has the styles from `firstStyle[n]` up to `firstStyle[n + 1]`. */
  firstStyle: Int32Array;
  /** By style: its product. */
  owners: Int32Array;
  /** By style. */
  productionDays: Int16Array;
  newest(): Order;
  words(): Promise<WordIndex>;
}

export async function buildCatalogue(
  entries: Entry[],
  categoryRows: CategoryRow[],
  language: Language,
): Promise<Catalogue> {
  const size = entries.length;
  const styleCount = entries.reduce((count, { styles }) => count + styles.length, 0);
  const shapes: Shapes = { numbers: new Int32Array(size), sizes: [] };
  const catalogue: Catalogue = {
    entries,
    categories: categoryRows,
    everything: fullSet(size),
    facets: await buildFacets(
      entries,
      categoryRows.map(({ id }) => id),
    ),
    shapes,
    familySets: emptySet(size),
    firstStyle: new Int32Array(size + 1),
    owners: new Int32Array(styleCount),
    productionDays: new Int16Array(styleCount),
    newest: lazy(() => orderBy(size, (product) => -entryAt(catalogue, product).createdAt)),
    words: lazy(() => buildWordIndex(catalogue, language)),
  };
  const { familySets, firstStyle, owners, productionDays } = catalogue;
  const shapeNumbers = new Map<string, number>();
  let styleNumber = 0;
  await inSlices(entries, (entry, product) => {
    const shape = numberIn(shapeNumbers, entry.shape);
    shapes.numbers[product] = shape;
    shapes.sizes[shape] = (shapes.sizes[shape] ?? 0) + 1;
    if (entry.familySet) add(familySets, product);
    for (const style of entry.styles) {
      owners[styleNumber] = product;
      productionDays[styleNumber++] = style.productionDays;
    }
    firstStyle[product + 1] = styleNumber;
  });
  return catalogue;
}

export function entryAt({ entries }: Catalogue, product: number): Entry {
  const entry = entries[product];
  if (!entry) throw new RangeError(`No product has the number ${product}`);
  return entry;
}

/** The number of the first product whose id is above this one, which need not exist. */
export const productAfter = ({ entries }: Catalogue, id: string) =>
  firstPosition(entries.length, (product) => (entries[product]?.id ?? '') > id);

export function findProduct(catalogue: Catalogue, id: string): number | undefined {
  const product = productAfter(catalogue, id) - 1;
  return catalogue.entries[product]?.id === id ? product : undefined;
}

export function findStyle(catalogue: Catalogue, product: number, variantId: string): number | undefined {
  const index = entryAt(catalogue, product).styles.findIndex(({ id }) => id === variantId);
  return index < 0 ? undefined : (catalogue.firstStyle[product] ?? 0) + index;
}
