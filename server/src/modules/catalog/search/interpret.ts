import { correctionOf } from './corrections';
import { isProminent, shortestPart, type Term, type Word, type WordIndex } from './word-index';

/** What one word of a query stands for. */
export interface Meaning {
  /** The word as it is searched for. */
  text: string;
  exact?: Term;
  /** Words that start with it or have it as a part. */
  near: Term[];
  /** No product has to have it. */
  isFiller: boolean;
  /** Of a compound that only descriptions have: a product with all of its parts has it too. */
  parts?: Meaning[];
}

export interface Reading {
  typed: string;
  /** None for a word that nothing resembles; several for one that was split or replaced. */
  meanings: Meaning[];
}

const longestWord = 40;
/** "framed" is a form of "frame", but "cupcake" is none of "cup". */
const longestEnding = 3;

export function wordsStartingWith(index: WordIndex, text: string): Word[] {
  return [...index.bySpelling.atPrefix(index.reader.spellingOf(text)).values()];
}

/** "Kugel" is a part of "Weihnachtskugel", but "Ring" is no part of "bringt". */
function isPartOf(part: string, whole: string): boolean {
  const before = whole.indexOf(part);
  const after = whole.length - before - part.length;
  if (before < 0 || (before > 0 && before < shortestPart) || (after > 0 && after < shortestPart))
    return false;
  return before === 0 || after === 0 || part.length > 4;
}

function compoundsWith(index: WordIndex, text: string): Term[] {
  if (!index.reader.compounds) return [];
  return [...new Set([index.reader.stemOf(text), index.reader.termOf(text)])].flatMap((part) =>
    [...(index.compounds.get(part.slice(0, shortestPart)) ?? [])]
      .filter(({ stem }) => isPartOf(part, stem))
      .map(({ term }) => term),
  );
}

/** A word of a title is taken as finished, unless the shopper is still typing it. */
function meaningOf(index: WordIndex, text: string, isOpen = false): Meaning | undefined {
  const exact = index.terms.get(index.reader.termOf(text));
  const isFiller = index.reader.isFiller(text);
  const near = isFiller ? [] : compoundsWith(index, text);
  if (isOpen || !exact) {
    for (const { term } of wordsStartingWith(index, text)) if (isProminent(term)) near.push(term);
  } else if (exact.title.count === 0 && text.length >= shortestPart && !isFiller) {
    for (const { term, isUsed, text: longer } of wordsStartingWith(index, text))
      if (isUsed && term.title.count > 0 && longer.length <= text.length + longestEnding) near.push(term);
  }
  return exact || near.length > 0 ? { text, exact, near: [...new Set(near)], isFiller } : undefined;
}

/** What to search for instead of a term, or a run of terms, if the language names something and the catalogue has it. */
export function standInFor(index: WordIndex, run: string): Meaning[] | undefined {
  const meanings = index.reader.standIns.get(run)?.map((word) => meaningOf(index, word));
  return meanings?.every((meaning) => meaning !== undefined) ? meanings : undefined;
}

/** A piece of a compound has to be a whole word that says something about products. */
function meaningsOfPart(index: WordIndex, part: string): Meaning[] | undefined {
  const key = index.reader.termOf(part);
  const term = index.terms.get(key);
  const isKnown =
    (term && (isProminent(term) || index.reader.isFiller(part))) ||
    (part.length > 4 && compoundsWith(index, part).length > 0);
  const meaning = isKnown && meaningOf(index, part);
  return meaning ? [meaning] : term ? undefined : standInFor(index, key);
}

/** "snowglobe", or "Weihnachtstasse" where titles say "Tasse" and "Weihnachten". */
function splitCompound(index: WordIndex, text: string, partsLeft = 3): Meaning[] | undefined {
  for (let cut = text.length - shortestPart; cut >= shortestPart; cut--) {
    const head = meaningsOfPart(index, text.slice(0, cut));
    if (!head) continue;
    const rest =
      meaningsOfPart(index, text.slice(cut)) ??
      (partsLeft > 2 && splitCompound(index, text.slice(cut), partsLeft - 1));
    if (rest) return [...head, ...rest];
  }
  return undefined;
}

/** The known word inside one that is unknown: "golf" in "golfer", and "Tasse" at the end of "Kaffeetasse". */
function coreOf(index: WordIndex, text: string): Meaning[] | undefined {
  const { compounds, rootsOf, spellingOf, stemOf } = index.reader;
  for (const root of rootsOf(text)) {
    const meaning = meaningOf(index, root);
    if (meaning?.exact && [meaning.exact, ...meaning.near].some((term) => term.title.count)) return [meaning];
  }
  for (let cut = shortestPart + 1; compounds && cut < text.length - shortestPart; cut++) {
    const tail = text.slice(cut);
    // So short a stem is often there by chance, unless it is spelled out: "Glücksbringer" ends in no ring.
    const isSpelled = [tail, tail.slice(0, -1)].some((word) => index.bySpelling.has(spellingOf(word)));
    const meanings = isSpelled || stemOf(tail).length > 4 ? meaningsOfPart(index, tail) : undefined;
    if (meanings?.some(({ isFiller }) => !isFiller)) return meanings;
  }
  return undefined;
}

function guessAt(index: WordIndex, typed: string): Meaning[] {
  if (index.reader.isGoods(typed)) return [];
  const correction = correctionOf(index, typed);
  const parts = correction?.slips === 1 ? undefined : splitCompound(index, typed);
  if (parts) return parts;
  const corrected = correction && meaningOf(index, correction.word.text);
  if (corrected) return [corrected];
  const near = wordsStartingWith(index, typed).map(({ term }) => term);
  return near.length > 0 ? [{ text: typed, near, isFiller: false }] : (coreOf(index, typed) ?? []);
}

export function readWord(index: WordIndex, typed: string, isOpen: boolean): Meaning[] {
  if (typed.length > longestWord) return [];
  const known = meaningOf(index, typed, isOpen);
  if (known?.exact && index.reader.compounds && !known.isFiller && !isProminent(known.exact))
    return [{ ...known, parts: splitCompound(index, typed) }];
  if (known && (known.exact || isOpen)) return [known];
  return standInFor(index, index.reader.termOf(typed)) ?? (known ? [known] : guessAt(index, typed));
}
