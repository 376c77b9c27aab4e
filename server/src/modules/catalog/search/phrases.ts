import { wordsStartingWith } from './interpret';
import type { WordIndex } from './word-index';
import { wordsOf } from './words';

// Phrases come from titles alone. Nothing that a shopper types is kept, so none can show what someone else typed.

const phraseCount = 8;

/** Runs of words that no punctuation parts. */
const clausesOf = (title: string) =>
  title
    .split(/[,:;|()“”„"]|\s[-–—&]\s/)
    .map((clause) => clause.toLowerCase().match(/\S*[\p{L}\p{N}]/gu) ?? []);

function mostFrequent(phrases: string[]): string[] {
  const counts = new Map<string, number>();
  for (const phrase of phrases) counts.set(phrase, (counts.get(phrase) ?? 0) + 1);
  return [...counts].sort(([, a], [, b]) => b - a).map(([phrase]) => phrase);
}

/** What the given titles, those of the most wanted products, call things most often. No word comes twice. */
export function popularPhrases({ reader }: WordIndex, titles: string[]): string[] {
  const isPlain = (word: string) => word.length > 2 && !reader.isFiller(word);
  const candidates = titles.flatMap(clausesOf).flatMap((words) => {
    // The object's name ends a run of describing words: "Engraved Name Necklace for Her".
    const start = words.findIndex(isPlain);
    const length = words.slice(start).findIndex((word) => !isPlain(word));
    const name = words
      .slice(start, length < 0 ? undefined : start + length)
      .slice(reader.compounds ? -1 : -2);
    return start >= 0 && name.join(' ').length > 4 ? [name.join(' ')] : [];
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
  const wanted = new Set([termOf(last), ...wordsStartingWith(index, last).map(({ term }) => term)]);
  const said = new Set(typed.map(termOf));
  const isPlain = (word: string | undefined): word is string =>
    word !== undefined && word.length > 2 && !reader.isFiller(word) && !said.has(termOf(word));
  const phrases = titles.flatMap(clausesOf).flatMap((words) =>
    words.flatMap((word, at) => {
      if (!wanted.has(termOf(word)) || !termOf(word) || said.has(termOf(word))) return [];
      const [before, after] = [words[at - 1], words[at + 1]];
      const endings = [
        [word],
        ...(isPlain(after) ? [[word, after]] : isPlain(before) ? [[before, word]] : []),
      ];
      return endings.map((ending) => [...typed, ...ending].join(' '));
    }),
  );
  return mostFrequent(phrases).slice(0, phraseCount);
}
