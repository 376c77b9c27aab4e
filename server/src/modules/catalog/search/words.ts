import type { Language } from '@giftshop/contract/sites/schemas';
import { pool } from '../snapshot/work';
import { english } from './languages/english';
import { german } from './languages/german';
import type { LanguageRules } from './languages/rules';

const wordPattern = /[\p{L}\p{N}][\p{L}\p{N}\p{Mn}]*(?:['’‘`´]\p{L}+)?/gu;
const letters: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l' };

/** The words of a text in lower case. Punctuation and emoji fall away. */
export const wordsOf = (text: string): string[] =>
  text.toLowerCase().replaceAll('ʼ', '’').match(wordPattern) ?? [];

/** Reads words in one language. A word's spelling ignores accents; its term also ignores endings and synonyms. */
export interface Reader extends Pick<LanguageRules, 'compounds' | 'rootsOf' | 'tagWords'> {
  spellingOf(word: string): string;
  stemOf(word: string): string;
  termOf(word: string): string;
  isFiller(word: string): boolean;
  isGoods(word: string): boolean;
  isInDictionary(word: string): boolean;
  /** Words that shoppers use even if no product does. */
  commonWords: string[];
  /** By a term, or by a phrase's terms with spaces between them: the words to search for instead. */
  standIns: Map<string, string[]>;
  /** The most words that a key of `standIns` has. */
  longestPhrase: number;
}

const withoutMarks = (word: string) =>
  /^[a-z]*$/.test(word)
    ? word
    : word
        .replace(/['’‘`´]/g, '')
        .normalize('NFKD')
        .replace(/\p{M}/gu, '')
        .replace(/[ßæœøł]/g, (letter) => letters[letter] ?? letter);

function createReader(rules: LanguageRules): Reader {
  const { respell, stem, synonyms, fillers, compounds, rootsOf, tagWords } = rules;
  const spellingOf = (word: string) => respell(withoutMarks(word));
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
  const goodsTerms = new Set(wordsOf(rules.goods).map(termOf));
  const dictionary = new Set(rules.dictionary?.());
  const standIns = new Map(
    Object.entries(rules.standIns).flatMap(([instead, phrases]) =>
      phrases.split(',').map((phrase) => [wordsOf(phrase).map(termOf).join(' '), wordsOf(instead)] as const),
    ),
  );
  return {
    spellingOf,
    stemOf,
    termOf,
    isFiller: (word) => fillerTerms.has(termOf(word)),
    isGoods: (word) => goodsTerms.has(termOf(word)),
    isInDictionary: (word) => dictionary.has(withoutMarks(word)),
    commonWords: [...synonyms, fillers].flatMap(wordsOf),
    standIns,
    longestPhrase: Math.max(...[...standIns.keys()].map((run) => run.split(' ').length)),
    compounds,
    rootsOf,
    tagWords,
  };
}

const languageRules: Record<Language, LanguageRules> = { en: english, de: german };

export const readerOf: (language: Language) => Reader = pool((language) =>
  createReader(languageRules[language as Language]),
);
