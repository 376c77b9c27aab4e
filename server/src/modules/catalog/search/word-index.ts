import type { Language } from '@giftshop/contract/sites/schemas';
import { LRUCache } from 'lru-cache';
import SearchableMap from 'minisearch/SearchableMap';
import type { Entry } from '../snapshot/entries';
import { inSlices, pool } from '../snapshot/work';
import { Postings } from './postings';
import { soundOf } from './typos';
import { readerOf, wordsOf, type Reader } from './words';

/** All spellings and synonyms of one word, and where products have it. */
export interface Term {
  title: Postings;
  /** Tags, categories, style names and kinds of personalization. */
  labels: Postings;
  description: Postings;
}

export interface Word {
  /** As the catalogue writes it. */
  text: string;
  spelling: string;
  term: Term;
  /** False for a synonym or form that no product uses. */
  isUsed: boolean;
}

export interface WordIndex {
  reader: Reader;
  entries: Entry[];
  terms: Map<string, Term>;
  bySpelling: SearchableMap<Word>;
  bySound: Map<string, Word[]>;
  /** The words of titles and labels with their stems, in a language that builds compounds. */
  compounds: [stem: string, term: Term][];
  /** The terms in each name that a style has. */
  styleNames: Map<string, Term[]>;
  styleTerms: Set<Term>;
}

/** Found in a title or a label, not only in passing. */
export const isProminent = ({ title, labels }: Term) => title.count + labels.count > 0;

export async function buildWordIndex(
  entries: Entry[],
  categories: { id: string; name: string }[],
  language: Language,
): Promise<WordIndex> {
  const reader = readerOf(language);
  const terms = new Map<string, Term>();
  const words = new Map<string, Word>();
  const learn = (text: string, isUsed: boolean): Term => {
    const key = reader.termOf(text);
    const term = terms.get(key) ?? {
      title: new Postings(),
      labels: new Postings(),
      description: new Postings(),
    };
    const spelling = reader.spellingOf(text);
    terms.set(key, term);
    if (!words.has(spelling)) words.set(spelling, { text, spelling, term, isUsed });
    return term;
  };
  const termOf = pool((text) => learn(text, true));
  const termsIn = (text: string) => wordsOf(text).map(termOf);
  const termsInLabel = pool(termsIn);
  const tagWords = new Map([
    ...Object.entries(reader.tagWords),
    ...categories.map(({ id, name }) => [id, name] as const),
  ]);
  const styleNames = new Map<string, Term[]>();
  // Descriptions share most of their sentences.
  const sentences = new LRUCache<string, Term[]>({ max: 20_000, memoMethod: termsIn });

  await inSlices(entries, (entry, product) => {
    const note = (place: keyof Term, found: Term[]) => {
      for (const term of found) term[place].note(product, entries.length);
    };
    note('title', termsIn(entry.title));
    const { categoryIds, occasionTags, recipientTags, form, christmasCollection, shape, tags, styles } =
      entry;
    for (const ids of [categoryIds, occasionTags, recipientTags, form.types, [christmasCollection ?? '']]) {
      for (const id of ids) note('labels', termsInLabel(tagWords.get(id) ?? id));
    }
    for (const label of [shape, ...tags]) note('labels', termsInLabel(label));
    for (const { styleName } of styles) {
      const found = termsInLabel(styleName);
      note('labels', found);
      styleNames.set(styleName, found);
    }
    for (const sentence of entry.description.split('. ')) note('description', sentences.memo(sentence));
  });
  // A slip in "accessory" is far from "accessories", so the bare form is a spelling too.
  for (const word of [...words.values()]) {
    const spelling = reader.stemOf(word.text);
    if (!reader.compounds && !words.has(spelling)) words.set(spelling, { ...word, spelling, isUsed: false });
  }
  for (const text of reader.commonWords)
    if (terms.has(reader.termOf(text)) || reader.isFiller(text)) learn(text, false);

  const index: WordIndex = {
    reader,
    entries,
    terms,
    bySpelling: new SearchableMap(),
    bySound: new Map(),
    compounds: [],
    styleNames,
    styleTerms: new Set([...styleNames.values()].flat()),
  };
  await inSlices([...words.values()], (word) => {
    index.bySpelling.set(word.spelling, word);
    const sound = soundOf(word.spelling);
    index.bySound
      .set(sound, index.bySound.get(sound) ?? [])
      .get(sound)
      ?.push(word);
    if (reader.compounds && word.isUsed && isProminent(word.term))
      index.compounds.push([reader.stemOf(word.text), word.term]);
  });
  return index;
}
