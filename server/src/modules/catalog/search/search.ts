import type { Rewrite } from '@giftshop/contract/catalog/schemas';
import {
  addAll,
  emptySet,
  fullSet,
  has,
  intersection,
  membersOf,
  overlaps,
  type Bitset,
} from '../snapshot/bitset';
import { readWord, type Meaning, type Reading } from './interpret';
import type { Term, WordIndex } from './word-index';
import { wordsOf } from './words';

/** Later words are dropped, and reported as such. */
const maxWords = 12;

/** A word counts for the best place that has it. Steps are wider than any trend score, which only breaks ties. */
const points = { title: 16, label: 10, nearTitle: 8, anywhere: 2 };

export interface Found {
  products: Bitset;
  relevanceOf(product: number): number;
  /** Those with every word in their title. They are equally relevant, and more so than any other. */
  leaders: Bitset;
  rewrite: Rewrite | null;
  /** The share of a style's name that was searched for. Left out if no word names any style. */
  styleFit?: (product: number, styleName: string) => number;
}

/** `nearTitle` takes in `title`, and `anywhere` all the others. */
type Hits = Record<keyof typeof points, Bitset> & { isRequired: boolean };

interface Match extends Reading {
  hits: Hits[];
}

function hitsOf(index: WordIndex, { text, exact, near }: Meaning): Hits {
  const none = () => emptySet(index.entries.length);
  const title = exact?.title.addTo(none()) ?? none();
  const label = exact?.labels.addTo(none()) ?? none();
  const nearTitle = near.reduce(
    (set, term) => term.title.addTo(set),
    near.length > 0 ? title.slice() : title,
  );
  const anywhere = (exact ? [exact] : near).reduce(
    (set, term) => term.description.addTo(term.labels.addTo(set)),
    nearTitle.slice(),
  );
  return { title, label, nearTitle, anywhere, isRequired: !index.reader.isFiller(text) };
}

function pointsOf(hits: Hits, product: number): number {
  if (!hits.isRequired) return has(hits.title, product) ? points.anywhere : 0;
  if (has(hits.title, product)) return points.title;
  if (has(hits.label, product)) return points.label;
  return has(hits.nearTitle, product) ? points.nearTitle : points.anywhere;
}

/** "key ring" is "keyring", unless some title really has the two words. */
function joinNeighbours(index: WordIndex, words: string[]): string[] {
  const titlesWith = (word: string) => {
    const products = emptySet(index.entries.length);
    return index.terms.get(index.reader.termOf(word))?.title.addTo(products) ?? products;
  };
  return words.reduce<string[]>((joined, word) => {
    const before = joined.at(-1) ?? '';
    const isOne =
      before &&
      index.terms.get(index.reader.termOf(before + word))?.title.count &&
      !index.reader.isFiller(before) &&
      !overlaps(titlesWith(before), titlesWith(word));
    return isOne ? [...joined.slice(0, -1), before + word] : [...joined, word];
  }, []);
}

/** A word that names the object, such as "mug", is in the titles of few shapes; "gold" is in those of many. */
function vagueness(index: WordIndex, { hits }: Match): number {
  const titles = hits.reduce((set, { nearTitle }) => addAll(set, nearTitle), emptySet(index.entries.length));
  const sample = Array.from(membersOf(titles, 100), (product) => index.entries[product]?.shape);
  return new Set(sample).size || Number.MAX_SAFE_INTEGER;
}

/** Narrows word by word, passing over any word that would leave nothing. */
function narrow(index: WordIndex, matches: Match[]) {
  let products = fullSet(index.entries.length);
  const kept = matches.filter(({ hits }) => {
    const narrowed = hits.reduce(
      (set, { anywhere, isRequired }) => (isRequired ? intersection(set, anywhere) : set),
      products,
    );
    if (!overlaps(narrowed, narrowed)) return false;
    products = narrowed;
    return true;
  });
  return { products, kept };
}

/** A word that the title answers asks for no style: a "rose necklace" need not be Rose Gold. */
function styleFitOf({ styleNames, styleTerms }: WordIndex, matches: Match[]): Found['styleFit'] {
  const titlesByTerm = new Map<Term, Bitset>();
  for (const { meanings, hits } of matches) {
    hits.forEach(({ nearTitle, isRequired }, position) => {
      const { exact, near = [] } = meanings[position] ?? {};
      for (const term of exact ? [exact, ...near] : near)
        if (isRequired && styleTerms.has(term)) titlesByTerm.set(term, nearTitle);
    });
  }
  if (titlesByTerm.size === 0) return undefined;
  return (product, styleName) => {
    const terms = styleNames.get(styleName) ?? [];
    const asked = terms.filter((term) => {
      const titles = titlesByTerm.get(term);
      return titles && !has(titles, product);
    });
    return asked.length && asked.length / terms.length;
  };
}

const isRequired = ({ hits }: Match) => hits.some((hit) => hit.isRequired);

/** With `isTyping`, the last word may be the start of a longer one. */
export function search(index: WordIndex, query: string, isTyping = false): Found {
  const words = joinNeighbours(index, [...new Set(wordsOf(query))]);
  const matches = words.map((typed, position): Match => {
    const reading =
      position < maxWords
        ? readWord(index, typed, isTyping && position === words.length - 1)
        : { typed, meanings: [], isCorrected: false };
    return { ...reading, hits: reading.meanings.map((meaning) => hitsOf(index, meaning)) };
  });
  const known = matches.filter(({ hits }) => hits.length > 0);
  let { products, kept } = narrow(index, known);
  if (kept.length < known.length) {
    const ranked = known.map((match) => ({ match, vagueness: vagueness(index, match) })).reverse();
    ({ products, kept } = narrow(
      index,
      ranked.sort((a, b) => a.vagueness - b.vagueness).map(({ match }) => match),
    ));
  }

  const dropped = matches.filter((match) => !kept.includes(match)).map(({ typed }) => typed);
  if (kept.length === 0 || (dropped.length > 0 && !kept.some(isRequired))) {
    const none = emptySet(index.entries.length);
    return { products: none, leaders: none, relevanceOf: () => 0, rewrite: null };
  }
  const used = matches.filter((match) => kept.includes(match));
  const textOf = ({ typed, meanings, isCorrected }: Match) =>
    isCorrected ? (meanings[0]?.text ?? typed) : typed;
  const corrected = used
    .filter(({ isCorrected }) => isCorrected)
    .map((match) => ({ from: match.typed, to: textOf(match) }));
  const hits = used.flatMap((match) => match.hits);
  return {
    products,
    leaders: hits.reduce((set, { title }) => intersection(set, title), products),
    styleFit: styleFitOf(index, used),
    relevanceOf(product) {
      let sum = 0;
      for (const hit of hits) sum += pointsOf(hit, product);
      return sum;
    },
    rewrite:
      corrected.length + dropped.length > 0
        ? { query: used.map(textOf).join(' '), corrected, dropped }
        : null,
  };
}
