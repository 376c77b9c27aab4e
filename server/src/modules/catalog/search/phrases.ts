import { wordsStartingWith } from './interpret';
import type { WordIndex } from './word-index';
import { wordsOf, type Reader } from './words';

// Phrases come from titles alone. Nothing that a shopper types is kept, so none can show what someone else typed.

const phraseCount = 8;

/** Runs of words that no punctuation parts. */
const clausesOf = (title: string) =>
  title
    .split(/[,:;|()“”„"]|\s[-–—]\s/)
    .map((clause) => clause.toLowerCase().match(/\S*[\p{L}\p{N}]|&/gu) ?? []);

function mostFrequent(phrases: string[]): string[] {
  const counts = new Map<string, number>();
  for (const phrase of phrases) counts.set(phrase, (counts.get(phrase) ?? 0) + 1);
  return [...counts].sort(([, a], [, b]) => b - a).map(([phrase]) => phrase);
}

/** The words from `start` up to the next one that only joins, such as "for". */
function runFrom(reader: Reader, words: string[], start: number): string[] {
  const length = words.slice(start).findIndex(reader.isFiller);
  return words.slice(start, length < 0 ? undefined : start + length);
}

/** What the given titles, those of the most wanted products, call things most often. No word comes twice. */
export function popularPhrases({ reader }: WordIndex, titles: string[]): string[] {
  const candidates = titles.flatMap((title) => {
    const [words = []] = clausesOf(title);
    const run = runFrom(
      reader,
      words,
      words.findIndex((word) => !reader.isFiller(word)),
    );
    // The object's name ends the first run, in one compound or two words: "Engraved Name Necklace for Her".
    const length = reader.compounds ? 1 : 2;
    return run.length >= length ? [run.slice(-length).join(' ')] : [];
  });
  const seen = new Set<string>();
  const isNew = (phrase: string) => {
    const terms = wordsOf(phrase).map(reader.termOf);
    if (terms.some((term) => seen.has(term))) return false;
    terms.forEach((term) => seen.add(term));
    return true;
  };
  return mostFrequent(candidates).filter(isNew).slice(0, phraseCount);
}

/** Ways to finish the last word of a query and to go on from it, drawn from the titles of its best matches. */
export function completions(index: WordIndex, query: string, titles: string[]): string[] {
  const { reader } = index;
  const typed = wordsOf(query);
  const last = typed.pop() ?? '';
  const termOf = (word: string) => index.terms.get(reader.termOf(word));
  const starting = wordsStartingWith(index, last).filter(({ isUsed }) => isUsed && !query.endsWith(' '));
  const wanted = new Set([termOf(last), ...starting.map(({ term }) => term)]);
  for (const said of [undefined, ...typed.map(termOf)]) wanted.delete(said);

  const endingsAt = (word: string, at: number, words: string[]): string[][] => {
    if (!wanted.has(termOf(word))) return [];
    const rest = runFrom(reader, words, at + 1);
    const before = words[at - 1];
    const endings = reader.isFiller(word) ? [] : [[word]];
    // Of a long run only the last word is sure to name something.
    if (rest.length > 0) endings.push([word, ...rest.slice(rest.length > 2 ? -1 : 0)]);
    else if (typed.length === 0 && before && before !== '&' && !reader.isFiller(before))
      endings.push([before, word]);
    return endings;
  };
  const phrases = titles
    .flatMap(clausesOf)
    .flatMap((words) => words.flatMap(endingsAt))
    .map((ending) => [...new Set([...typed, ...ending])].join(' '));
  return mostFrequent(phrases).slice(0, phraseCount);
}
