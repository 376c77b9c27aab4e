import type { Rewrite } from '@giftshop/contract/catalog/schemas';
import { intersection, isEmpty, membersOf, overlaps, union, type Bitset } from '../snapshot/bitset';
import { hitsOf, pointsOf, prominentIn, type Hits } from './hits';
import type { Reading } from './interpret';
import { readQuery } from './query';
import { styleFitOf, type StyleFit } from './style-fit';
import type { WordIndex } from './word-index';

export interface Found {
  products: Bitset;
  relevanceOf(product: number): number;
  /** Those with every word in their title. They are equally relevant, and more so than any other. */
  leadersAmong(matches: Bitset): Bitset;
  rewrite: Rewrite | null;
  /** No word narrows it, as in "nice gifts". */
  isVague: boolean;
  /** Left out if no word names any style. */
  styleFit?: StyleFit;
}

interface Match {
  typed: string;
  hits: Hits[];
}

const required = (hits: Hits[]) => hits.filter(({ meaning }) => !meaning.isFiller);

const havingAll = ({ everything }: WordIndex, hits: Hits[]) =>
  intersection(
    required(hits).map(({ anywhere }) => anywhere),
    everything,
  );

/** Of a compound whose parts no product has together, the last one names the thing. */
function matchOf(index: WordIndex, { typed, meanings }: Reading): Match {
  const hits = meanings.map((meaning) => hitsOf(index, meaning));
  const isTooNarrow = hits.length > 1 && index.reader.compounds && isEmpty(havingAll(index, hits));
  return { typed, hits: isTooNarrow ? required(hits).slice(-1) : hits };
}

/**
 * A word that names the object, such as "ring", is in most titles of a few shapes. One such as "birthstone" is in
 * some titles of many, and "gold" may be in none.
 */
function vagueness({ entries, shapes }: WordIndex, { hits }: Match): number {
  const titles = union(
    hits.map(({ nearTitle }) => nearTitle),
    entries.length,
  );
  const counts = shapes.sizes.map(() => 0);
  for (const product of membersOf(titles)) {
    const shape = shapes.numbers[product] ?? 0;
    counts[shape] = (counts[shape] ?? 0) + 1;
  }
  const named = counts.filter((count, shape) => count * 2 > (shapes.sizes[shape] ?? 0)).length;
  const touched = counts.filter((count) => count > 0).length;
  return named || counts.length + (touched || counts.length + 1);
}

/** Narrows word by word, passing over any word that would leave nothing. */
function narrow(index: WordIndex, matches: Match[]) {
  let products = index.everything;
  const kept = matches.filter(({ hits }) => {
    const narrowed = intersection([products, havingAll(index, hits)], index.everything);
    if (isEmpty(narrowed)) return false;
    products = narrowed;
    return true;
  });
  return { products, kept };
}

/** With all the words if possible, else with those that name the object. Of two that do, the later one counts. */
function bestNarrowing(index: WordIndex, matches: Match[]) {
  const whole = narrow(index, matches);
  if (whole.kept.length === matches.length) return whole;
  const ranked = matches.map((match) => ({ match, vagueness: vagueness(index, match) })).reverse();
  return narrow(
    index,
    ranked.sort((a, b) => a.vagueness - b.vagueness).map(({ match }) => match),
  );
}

/** A compound that was only split is as it was typed. */
function textOf({ typed, hits }: Match): string {
  const texts = hits.map(({ meaning }) => meaning.text);
  return texts.join('') === typed ? typed : texts.join(' ');
}

function rewriteOf(used: Match[], dropped: string[]): Rewrite | null {
  const corrected = used
    .map((match) => ({ from: match.typed, to: textOf(match) }))
    .filter(({ from, to }) => from !== to);
  if (corrected.length + dropped.length === 0) return null;
  // "locket with photo" without its last word is "locket".
  const said = used.filter(({ hits }) => dropped.length === 0 || required(hits).length > 0);
  const words = said.flatMap((match) => textOf(match).split(' '));
  return { query: [...new Set(words)].join(' '), corrected, dropped };
}

function find(index: WordIndex, readings: Reading[]): Found | undefined {
  const matches = readings.map((reading) => matchOf(index, reading));
  const { products, kept } = bestNarrowing(
    index,
    matches.filter(({ hits }) => hits.length > 0),
  );
  const used = matches.filter((match) => kept.includes(match));
  const dropped = matches.filter((match) => !kept.includes(match)).map(({ typed }) => typed);
  const hits = used.flatMap((match) => match.hits);
  // What is left of "wine glass" must not be whatever mentions glass in passing.
  const saysEnough = (hit: Hits) => overlaps(products, prominentIn(hit, index.entries.length));
  if (used.length === 0 || (dropped.length > 0 && !required(hits).some(saysEnough))) return undefined;
  return {
    products,
    leadersAmong(matches) {
      const counted = hits.filter(({ meaning, title }) => !meaning.isFiller || overlaps(matches, title));
      return intersection([matches, ...counted.map(({ title }) => title)], index.everything);
    },
    styleFit: styleFitOf(index, required(hits)),
    relevanceOf(product) {
      let sum = 0;
      for (const hit of hits) sum += pointsOf(hit, product);
      return sum;
    },
    rewrite: rewriteOf(used, dropped),
    isVague: required(hits).length === 0,
  };
}

const dropsWords = (found?: Found) => !found || Boolean(found.rewrite?.dropped.length);

/** With `isTyping`, the last word may be the start of a longer one. */
export function search(index: WordIndex, query: string, isTyping = false): Found {
  const readings = readQuery(index, query, { isTyping, takesPhrases: true });
  let found = find(index, readings);
  // A "north star sign" is no star sign.
  if (dropsWords(found) && readings.some(({ typed }) => typed.includes(' '))) {
    const literal = find(index, readQuery(index, query, { isTyping, takesPhrases: false }));
    if (!found || !dropsWords(literal)) found = literal;
  }
  const { nothing } = index;
  return (
    found ?? {
      products: nothing,
      leadersAmong: () => nothing,
      relevanceOf: () => 0,
      rewrite: null,
      isVague: false,
    }
  );
}
