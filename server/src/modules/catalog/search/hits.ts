import { has, intersection, union, type Bitset } from '../snapshot/bitset';
import type { Meaning } from './interpret';
import { productsOf } from './postings';
import type { WordIndex } from './word-index';

/** A word counts for the best place that has it. Steps are wider than any trend score, which only breaks ties. */
const points = { title: 16, label: 10, nearTitle: 8, anywhere: 2 };

/** The products that have a meaning, by place. `nearTitle` takes in `title`, and `anywhere` all the others. */
export interface Hits extends Record<keyof typeof points, Bitset> {
  meaning: Meaning;
}

export function hitsOf(index: WordIndex, meaning: Meaning): Hits {
  const { exact, near, parts } = meaning;
  const size = index.entries.length;
  const title = productsOf(exact ? [exact.title] : [], index);
  const label = productsOf(exact ? [exact.labels] : [], index);
  const nearTitles = near.map((term) => term.title);
  const nearTitle =
    near.length > 0 ? productsOf(exact ? [exact.title, ...nearTitles] : nearTitles, index) : title;
  const anywhere = productsOf(
    exact ? [exact.anywhere, ...nearTitles] : near.map((term) => term.anywhere),
    index,
  );
  if (!parts) return { meaning, title, label, nearTitle, anywhere };

  const withParts = intersection(
    parts.map((part) => prominentIn(hitsOf(index, part), size)),
    index.everything,
  );
  return {
    meaning,
    title,
    label: union([label, withParts], size),
    nearTitle,
    anywhere: union([anywhere, withParts], size),
  };
}

/** Those that have it in their title or a label, not only in passing. */
export const prominentIn = ({ nearTitle, label }: Hits, size: number) => union([nearTitle, label], size);

export function pointsOf(hits: Hits, product: number): number {
  if (hits.meaning.isFiller) return has(hits.title, product) ? points.anywhere : 0;
  if (has(hits.title, product)) return points.title;
  if (has(hits.label, product)) return points.label;
  return has(hits.nearTitle, product) ? points.nearTitle : points.anywhere;
}
