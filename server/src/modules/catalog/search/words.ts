import type { Language } from '@giftshop/contract/sites/schemas';
import { pool } from '../snapshot/work';
import { languageRules, type LanguageRules } from './language';

const wordPattern = /[\p{L}\p{N}][\p{L}\p{N}\p{Mn}]*(?:['’‘`´]\p{L}+)?/gu;
const letters: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l' };

/** The words of a text in lower case. Punctuation and emoji fall away. */
export const wordsOf = (text: string): string[] =>
  text.toLowerCase().replaceAll('ʼ', '’').match(wordPattern) ?? [];

/** Reads words in one language. A word's spelling ignores accents; its term also ignores endings and synonyms. */
export interface Reader extends Pick<LanguageRules, 'compounds' | 'tagWords'> {
  spellingOf(word: string): string;
  stemOf(word: string): string;
  termOf(word: string): string;
  isFiller(word: string): boolean;
  /** Words that shoppers use even if no product does. */
  commonWords: string[];
}

function createReader({ respell, stem, synonyms, fillers, compounds, tagWords }: LanguageRules): Reader {
  const spellingOf = (word: string) =>
    respell(
      word
        .replace(/['’‘`´]/g, '')
        .normalize('NFKD')
        .replace(/\p{M}/gu, '')
        .replace(/[ßæœøł]/g, (letter) => letters[letter] ?? letter),
    );
  const stemOf = (word: string) => stem(spellingOf(word));
  const meanings = new Map(
    synonyms
      .map(wordsOf)
      .flatMap((words) => words.map((word) => [stemOf(word), stemOf(words[0] ?? '')] as const)),
  );
  const termOf = (word: string) => {
    const wordStem = stemOf(word);
    return meanings.get(wordStem) ?? wordStem;
  };
  const fillerTerms = new Set(wordsOf(fillers).map(termOf));
  return {
    spellingOf,
    stemOf,
    termOf,
    isFiller: (word) => fillerTerms.has(termOf(word)),
    commonWords: [...synonyms, fillers].flatMap(wordsOf),
    compounds,
    tagWords,
  };
}

export const readerOf: (language: Language) => Reader = pool((language) =>
  createReader(languageRules[language as Language]),
);
