import { intersection, membersOf, overlaps } from '../snapshot/bitset';
import { derived, pool } from '../snapshot/work';
import { readWord, standInFor, type Reading } from './interpret';
import { productsOf } from './postings';
import type { WordIndex } from './word-index';
import { wordsOf } from './words';

/** Later words are dropped, and reported as such. */
const maxWords = 12;

function titlesWith(index: WordIndex, term: string) {
  const title = index.terms.get(term)?.title;
  return productsOf(title ? [title] : [], index);
}

/** Whether some title has a run of terms, given with spaces between them. Asked only of the language's phrases. */
const titlesSay = derived((index: WordIndex) =>
  pool((run) => {
    const titles = run.split(' ').map((term) => titlesWith(index, term));
    return membersOf(intersection(titles, index.everything)).some((product) => {
      const terms = wordsOf(index.entries[product]?.title ?? '').map(index.reader.termOf);
      return ` ${terms.join(' ')} `.includes(` ${run} `);
    });
  }),
);

/** The longest phrase that the words start with, such as "star sign", unless some title says just that. */
function readPhrase(index: WordIndex, words: string[], terms: string[]): Reading | undefined {
  for (let length = Math.min(index.reader.longestPhrase, words.length); length > 1; length--) {
    const run = terms.slice(0, length).join(' ');
    const meanings = standInFor(index, run);
    if (meanings && !titlesSay(index)(run)) return { typed: words.slice(0, length).join(' '), meanings };
  }
  return undefined;
}

/** "key ring" is "keyring", unless some title really has the two words. */
function areOneWord(index: WordIndex, first: string, second: string): boolean {
  const { termOf, isFiller } = index.reader;
  return (
    Boolean(index.terms.get(termOf(first + second))?.title.count) &&
    !isFiller(first) &&
    !overlaps(titlesWith(index, termOf(first)), titlesWith(index, termOf(second)))
  );
}

export interface Manner {
  /** The last word may be the start of a longer one. */
  isTyping: boolean;
  takesPhrases: boolean;
}

/** What each word or phrase of a query stands for. One that is repeated counts once. */
export function readQuery(index: WordIndex, query: string, { isTyping, takesPhrases }: Manner): Reading[] {
  const words = wordsOf(query);
  const terms = words.map(index.reader.termOf);
  const readings = new Map<string, Reading>();
  for (let at = 0; at < words.length;) {
    const [word = '', next] = words.slice(at, at + 2);
    const hasRoom = readings.size < maxWords;
    const phrase = takesPhrases && hasRoom && readPhrase(index, words.slice(at), terms.slice(at));
    if (phrase) {
      readings.set(phrase.typed, phrase);
      at += phrase.typed.split(' ').length;
      continue;
    }
    const isJoined = next !== undefined && areOneWord(index, word, next);
    const typed = isJoined ? word + next : word;
    at += isJoined ? 2 : 1;
    if (readings.has(typed)) continue;
    const meanings = hasRoom ? readWord(index, typed, isTyping && at === words.length) : [];
    readings.set(typed, { typed, meanings });
  }
  return [...readings.values()];
}
