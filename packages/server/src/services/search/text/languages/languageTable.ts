import type { Category } from '../../categories.ts';

/**
 * What search knows about a language. Each string is a whitespace-separated
 * list, in which "a/b/c" is a group of interchangeable words.
 */
export interface LanguageTable {
  /** Street types, directions and titles: words that identify nothing alone. */
  genericWords: string;
  /** Other abbreviations and spelling variants. */
  synonyms: string;
  /** Articles and prepositions, which a query may add or omit. */
  stopWords: string;
  /** Words between the two streets of an intersection. */
  connectors: string;
  /** They join a place to a landmark: "cafe near the museum". */
  proximityWords: string;
  /** Words that introduce an apartment, suite or floor. */
  unitWords: string;
  /** The groups for 1, 2, 3 and so on, in order. */
  numberWords: string;
  ordinalSuffixes: string;
  /** Street types and kinds of place that are written as one word with the name. */
  compoundSuffixes?: string;
  /** Folds alternative spellings within a lowercase word without accents. */
  foldSpelling?: (word: string) => string;
  categoryWords: Partial<Record<Category, string>>;
}
