import { has, type Bitset } from '../snapshot/bitset';
import type { Hits } from './hits';
import { productsOf } from './postings';
import type { Term, WordIndex } from './word-index';

/** How well styles answer a search. */
export interface StyleFit {
  /** Only these have a style that fits at all. */
  products: Bitset;
  /** The share of the style's name that was searched for, and more for a whole name of several words. */
  of(product: number, style: number): number;
}

/** A word that the title answers asks for no style: a "rose necklace" need not be Rose Gold. */
export function styleFitOf(index: WordIndex, hits: Hits[]): StyleFit | undefined {
  const titlesByTerm = new Map<Term, Bitset>();
  for (const { meaning, nearTitle } of hits) {
    for (const term of [meaning.exact, ...meaning.near])
      if (term?.styles.count) titlesByTerm.set(term, nearTitle);
  }
  if (titlesByTerm.size === 0) return undefined;
  return {
    products: productsOf(
      [...titlesByTerm.keys()].map(({ styles }) => styles),
      index,
    ),
    of(product, style) {
      const name = index.styleTerms[style] ?? [];
      if (name.length > 1 && name.every((term) => titlesByTerm.has(term))) return name.length;
      let found = 0;
      for (const term of name) {
        const titles = titlesByTerm.get(term);
        if (titles && !has(titles, product)) found += 1;
      }
      return found && found / name.length;
    },
  };
}
