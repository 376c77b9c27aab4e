import type { Language } from '@giftshop/contract/sites/schemas';
import { LRUCache } from 'lru-cache';
import SearchableMap from 'minisearch/SearchableMap';
import { emptySet, type Bitset } from '../snapshot/bitset';
import type { Entry, Shapes } from '../snapshot/entries';
import { inSlices, pool, remember } from '../snapshot/work';
import { Postings } from './postings';
import { soundOf } from './typos';
import { readerOf, wordsOf, type Reader } from './words';

/** All spellings and synonyms of one word, and where products have it. */
export interface Term {
  title: Postings;
  /** Tags, categories, style names and kinds of personalization. */
  labels: Postings;
  /** Style names alone. */
  styles: Postings;
  /** Any of these, or the description. */
  anywhere: Postings;
}

export interface Word {
  /** As the catalogue writes it. */
  text: string;
  spelling: string;
  term: Term;
  /** False for a synonym or form that no product uses. */
  isUsed: boolean;
}

interface Compound {
  stem: string;
  term: Term;
}

/** In letters. */
export const shortestPart = 3;

/** The part of a catalogue that search reads. */
interface Indexed {
  entries: Entry[];
  everything: Bitset;
  shapes: Shapes;
  categories: { id: string; name: string }[];
}

export interface WordIndex extends Omit<Indexed, 'categories'> {
  reader: Reader;
  nothing: Bitset;
  terms: Map<string, Term>;
  bySpelling: SearchableMap<Word>;
  bySound: Map<string, Word[]>;
  /** In a language that builds compounds: the words of titles and labels, by each shortest part of their stems. */
  compounds: Map<string, Set<Compound>>;
  /** By style: the terms in its name. */
  styleTerms: Term[][];
}

/** Found in a title or a label, not only in passing. */
export const isProminent = ({ title, labels }: Term) => title.count + labels.count > 0;

/** Whoever asks for a 50th birthday does not want a chain of 50 cm. */
const isNoMeasure = (word: string) => !/^\d\d?$/.test(word);

export async function buildWordIndex(
  { entries, everything, shapes, categories }: Indexed,
  language: Language,
): Promise<WordIndex> {
  const reader = readerOf(language);
  const terms = new Map<string, Term>();
  const words = new Map<string, Word>();
  const learn = (text: string, isUsed: boolean): Term => {
    const term = remember(terms, reader.termOf(text), () => ({
      title: new Postings(),
      labels: new Postings(),
      styles: new Postings(),
      anywhere: new Postings(),
    }));
    const spelling = reader.spellingOf(text);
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
  const styleTerms: Term[][] = [];
  // Descriptions share most of their sentences.
  const sentences = new LRUCache<string, Term[]>({
    max: 20_000,
    memoMethod: (sentence) => wordsOf(sentence).filter(isNoMeasure).map(termOf),
  });

  await inSlices(entries, (entry, product) => {
    const note = (place: keyof Term, found: Term[]) => {
      for (const term of found) {
        term[place].note(product, entries.length);
        term.anywhere.note(product, entries.length);
      }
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
      note('styles', found);
      styleTerms.push(found);
    }
    for (const sentence of entry.description.split('. ')) note('anywhere', sentences.memo(sentence));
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
    everything,
    nothing: emptySet(entries.length),
    shapes,
    terms,
    bySpelling: new SearchableMap(),
    bySound: new Map(),
    compounds: new Map(),
    styleTerms,
  };
  await inSlices([...words.values()], (word) => {
    index.bySpelling.set(word.spelling, word);
    remember(index.bySound, soundOf(word.spelling), (): Word[] => []).push(word);
    if (!reader.compounds || !word.isUsed || !isProminent(word.term)) return;
    const compound = { stem: reader.stemOf(word.text), term: word.term };
    for (let end = shortestPart; end <= compound.stem.length; end++) {
      const part = compound.stem.slice(end - shortestPart, end);
      remember(index.compounds, part, () => new Set<Compound>()).add(compound);
    }
  });
  return index;
}
