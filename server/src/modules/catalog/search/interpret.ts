import { slipsAllowed, slipsBetween, soundOf } from './typos';
import { isProminent, type Term, type Word, type WordIndex } from './word-index';

/** What one word of a query stands for. */
export interface Meaning {
  /** The word as it is searched for. */
  text: string;
  exact?: Term;
  /** Words that start with it or have it as a part. */
  near: Term[];
}

export interface Reading {
  typed: string;
  /** None for a word that nothing resembles; several for one that was split. */
  meanings: Meaning[];
  isCorrected: boolean;
}

const shortestPart = 3;
const longestWord = 40;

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
  const parts = [...new Set([index.reader.stemOf(text), index.reader.termOf(text)])].filter(
    ({ length }) => length >= shortestPart,
  );
  return index.compounds
    .filter(([stem]) => parts.some((part) => isPartOf(part, stem)))
    .map(([, term]) => term);
}

/** A word of a title is taken as finished, unless the shopper is still typing it. */
function meaningOf(index: WordIndex, text: string, isOpen = false): Meaning | undefined {
  const exact = index.terms.get(index.reader.termOf(text));
  const near = index.reader.isFiller(text) ? [] : compoundsWith(index, text);
  if (
    isOpen ||
    !exact ||
    (exact.title.count === 0 && text.length >= shortestPart && !index.reader.isFiller(text))
  ) {
    for (const { term, isUsed } of wordsStartingWith(index, text)) {
      if (exact && !isOpen ? isUsed && term.title.count > 0 : isProminent(term)) near.push(term);
    }
  }
  return exact || near.length > 0 ? { text, exact, near: [...new Set(near)] } : undefined;
}

/** The likeliest word that was meant. One that sounds the same may be further off; one in titles is preferred. */
function correctionOf(index: WordIndex, text: string): { word: Word; slips: number } | undefined {
  const typed = index.reader.spellingOf(text);
  const allowed = slipsAllowed(typed);
  if (allowed === 0 || /\d/.test(typed)) return undefined;
  const soundAlikes = new Set(index.bySound.get(soundOf(typed)));
  // The library counts a swap as two edits.
  const lookAlikes = [...index.bySpelling.fuzzyGet(typed, 2).values()].map(([word]) => word);
  let best: { word: Word; slips: number; cost: number } | undefined;
  for (const word of [...soundAlikes, ...lookAlikes]) {
    const slips = slipsBetween(typed, word.spelling);
    const sameSound = soundAlikes.has(word);
    const sameStart = typed[0] === word.spelling[0];
    if (slips > allowed + (sameSound && typed.length >= 6 ? 1 : 0)) continue;
    // "king" is no slip for "ring": in so short a word a wrong letter usually makes another word.
    if (
      typed.length === 4 &&
      !sameSound &&
      (!sameStart || ![...typed].every((letter) => word.spelling.includes(letter)))
    )
      continue;
    const { title, labels, description } = word.term;
    const commonness = Math.log1p(title.count * 10 + labels.count + description.count / 10) / 100;
    const cost =
      slips -
      commonness +
      (sameSound ? 0 : 0.4) +
      (sameStart ? 0 : 0.2) +
      (isProminent(word.term) ? 0 : 0.7) +
      (word.isUsed ? 0 : 0.01);
    if (!best || cost < best.cost) best = { word, slips, cost };
  }
  return best;
}

/** "snowglobe", or "Weihnachtstasse" where titles say "Tasse" and "Weihnachten". */
function splitCompound(index: WordIndex, text: string, partsLeft = 3): Meaning[] | undefined {
  const partOf = (part: string) => {
    const term = index.terms.get(index.reader.termOf(part));
    const isKnown =
      (term && (isProminent(term) || index.reader.isFiller(part))) ||
      (part.length > 4 && compoundsWith(index, part).length > 0);
    return isKnown ? meaningOf(index, part) : undefined;
  };
  for (let cut = text.length - shortestPart; cut >= shortestPart; cut--) {
    const head = partOf(text.slice(0, cut));
    if (!head) continue;
    const last = partOf(text.slice(cut));
    const rest = last ? [last] : partsLeft > 2 && splitCompound(index, text.slice(cut), partsLeft - 1);
    if (rest) return [head, ...rest];
  }
  return undefined;
}

export function readWord(index: WordIndex, typed: string, isOpen: boolean): Reading {
  const reading = (meanings: Meaning[], isCorrected = false) => ({ typed, meanings, isCorrected });
  if (typed.length > longestWord) return reading([]);
  const known = meaningOf(index, typed, isOpen);
  if (known) return reading([known]);

  const correction = correctionOf(index, typed);
  const parts = correction?.slips === 1 ? undefined : splitCompound(index, typed);
  if (parts) return reading(parts);
  const corrected = correction && meaningOf(index, correction.word.text);
  if (corrected) return reading([corrected], true);

  const near = wordsStartingWith(index, typed).map(({ term }) => term);
  return reading(near.length > 0 ? [{ text: typed, near }] : []);
}
