// The combined language tables of a city. A language without a table adds nothing.
import type { Category } from '../categories.ts';
import { ENGLISH } from './languages/english.ts';
import { FRENCH } from './languages/french.ts';
import { GERMAN } from './languages/german.ts';
import type { LanguageTable } from './languages/languageTable.ts';
import { SPANISH } from './languages/spanish.ts';
import { splitWords } from './splitWords.ts';

const TABLES_BY_LANGUAGE: Record<string, LanguageTable> = {
  de: GERMAN,
  en: ENGLISH,
  es: SPANISH,
  fr: FRENCH,
};
const MIN_COMPOUND_STEM_LENGTH = 3;
// From 1. "I" and "X" are left out, because in a name they are usually letters.
const ROMAN_NUMERALS =
  '- ii iii iv v vi vii viii ix - xi xii xiii xiv xv xvi xvii xviii xix xx xxi xxii xxiii'.split(
    ' '
  );

type WordListName = Exclude<
  keyof LanguageTable,
  'foldSpelling' | 'categoryWords'
>;

export class Lexicon {
  readonly genericWords: Set<string>;
  readonly stopWords: Set<string>;
  readonly connectors: Set<string>;
  readonly proximityWords: Set<string>;
  readonly unitWords: Set<string>;

  private readonly tables: LanguageTable[];
  private readonly categoryWords: Set<string>;
  private readonly compoundSuffixes: string[];
  private readonly ordinalSuffixes: string[];
  private readonly synonymsByWord = new Map<string, string[]>();
  private readonly numeralsByWord = new Map(
    ROMAN_NUMERALS.map((word, index) => [word, String(index + 1)])
  );

  constructor(languages: string[]) {
    this.tables = languages.flatMap(code => TABLES_BY_LANGUAGE[code] ?? []);
    this.genericWords = new Set(this.listGroups('genericWords').flat());
    this.stopWords = new Set(['&', ...this.listGroups('stopWords').flat()]);
    this.connectors = new Set(['&', ...this.listGroups('connectors').flat()]);
    this.proximityWords = new Set(this.listGroups('proximityWords').flat());
    this.unitWords = new Set(this.listGroups('unitWords').flat());
    this.categoryWords = new Set(
      [ENGLISH, ...this.tables].flatMap(table =>
        this.splitFoldedWords(Object.values(table.categoryWords).join(' '))
      )
    );
    this.compoundSuffixes = this.listGroups('compoundSuffixes').flat();
    this.ordinalSuffixes = ['', ...this.listGroups('ordinalSuffixes').flat()];

    for (const group of [
      ...this.listGroups('genericWords'),
      ...this.listGroups('synonyms'),
    ]) {
      for (const word of group) this.addSynonyms(word, group);
    }
    for (const table of this.tables) {
      this.parseGroups(table.numberWords).forEach((group, index) => {
        const numeral = String(index + 1);
        this.addSynonyms(numeral, group);
        for (const word of group) this.numeralsByWord.set(word, numeral);
      });
    }
  }

  /** "Hauptstraße" becomes ["haupt", "strasse"] in a German-speaking city. */
  tokenize(text: string): string[] {
    return this.splitFoldedWords(text).flatMap(word => {
      // "Hauptbahnhof" stays whole, or it would lose its abbreviation.
      if (this.synonymsByWord.has(word)) return word;
      const suffix = this.findCompoundSuffix(word);
      return suffix ? [word.slice(0, -suffix.length), suffix] : word;
    });
  }

  /** Like `tokenize`, but compounds stay whole. */
  splitFoldedWords(text: string): string[] {
    return this.tables.reduce(
      (words, { foldSpelling }) =>
        foldSpelling ? words.map(foldSpelling) : words,
      splitWords(text)
    );
  }

  /** False for stop words, street types, directions and titles. */
  isDistinctive(word: string): boolean {
    return !this.stopWords.has(word) && !this.genericWords.has(word);
  }

  /** Every way to write `word`, itself included: "12th", "12", "twelfth". */
  listSpellings(word: string): string[] {
    const numeral = this.findNumeral(word);
    const ordinals = numeral
      ? this.ordinalSuffixes.map(suffix => numeral + suffix)
      : [];
    const synonyms = this.synonymsByWord.get(numeral ?? word) ?? [];
    const singular = word.replace(/(?<=[a-z]{3})s$/, '');
    const plural = this.categoryWords.has(word) ? `${word}s` : word;
    // "Hauptbahnhof" is not split, but is still a "Bahnhof".
    const head = (synonyms.length > 0 && this.findCompoundSuffix(word)) || word;
    return [
      ...new Set([word, singular, plural, head, ...synonyms, ...ordinals]),
    ];
  }

  /** The same words for "W 12th Ave" and "West Twelfth Avenue". */
  listCanonicalWords(name: string): string[] {
    // The second lookup unites groups that share an abbreviation: saint, st, street.
    return this.tokenize(name).map(
      word =>
        this.findNumeral(word) ?? this.abbreviateWord(this.abbreviateWord(word))
    );
  }

  /** English words apply in every city, because the app is in English. */
  listCategoryWords(category: Category): string[] {
    return [...new Set([ENGLISH, ...this.tables])].flatMap(table =>
      this.splitFoldedWords(table.categoryWords[category] ?? '')
    );
  }

  private abbreviateWord(word: string): string {
    return this.synonymsByWord.get(word)?.[1] ?? word;
  }

  private findCompoundSuffix(word: string): string | undefined {
    return this.compoundSuffixes.find(
      suffix =>
        word.endsWith(suffix) &&
        word.length >= suffix.length + MIN_COMPOUND_STEM_LENGTH
    );
  }

  private findNumeral(word: string): string | undefined {
    const [, digits, suffix = ''] = /^(\d+)(.*)/.exec(word) ?? [];
    return digits && this.ordinalSuffixes.includes(suffix)
      ? digits
      : this.numeralsByWord.get(word);
  }

  private addSynonyms(word: string, synonyms: string[]): void {
    this.synonymsByWord.set(word, [
      ...(this.synonymsByWord.get(word) ?? []),
      ...synonyms,
    ]);
  }

  private parseGroups(wordList = ''): string[][] {
    return (wordList.match(/\S+/g) ?? []).map(group =>
      this.splitFoldedWords(group.replaceAll('/', ' '))
    );
  }

  private listGroups(listName: WordListName): string[][] {
    return this.tables.flatMap(table => this.parseGroups(table[listName]));
  }
}
