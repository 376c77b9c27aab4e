import type { ChristmasCollection, Occasion, Recipient } from '@giftshop/contract/catalog/vocabulary';
import type { FieldType } from '@giftshop/contract/personalization/schemas';

/** What search knows about a language. Words are written as people write them. */
export interface LanguageRules {
  /** Evens out the ways to spell a word that has lost its case and accents. */
  respell(word: string): string;
  /** Takes off the endings of plurals and cases. */
  stem(word: string): string;
  /** Each line is one meaning. */
  synonyms: string[];
  /** Words that no product has to have: they only help its rank. */
  fillers: string;
  /**
   * By what is searched for instead: words and phrases, parted by commas, that mean about the same or something
   * narrower. They are replaced only where the catalogue does not say them, and the shopper is told.
   */
  standIns: Record<string, string>;
  /** Goods that people look for in a gift shop. Where the catalogue lacks one, it is no slip for another word. */
  goods: string;
  /** The language's ordinary words, in all their forms. */
  dictionary?(): string[];
  /** The words that a person or a pastime may be named after: "golf" for "golfer", "baking" for "baker". */
  rootsOf(word: string): string[];
  /** A word is also found as a part of longer ones. */
  compounds: boolean;
  /** The words for tags whose ids do not already say them. */
  tagWords: Partial<Record<Occasion | Recipient | ChristmasCollection | FieldType, string>>;
}
