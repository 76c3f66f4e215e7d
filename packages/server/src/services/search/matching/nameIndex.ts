// The in-memory inverted index over the names of a city's streets and places.
import { TypedFastBitSet } from 'typedfastbitset';
import type { Category } from '../categories.ts';
import type { SearchEntry } from '../searchEntry.ts';
import type { Lexicon } from '../text/lexicon.ts';
import { COSTS } from './costs.ts';
import { createEntrySetCache, type EntrySetCache } from './entrySetCache.ts';
import { ProminenceTable } from './prominenceTable.ts';
import { listSpellings, sortSpellings } from './spellings.ts';
import { Vocabulary, type Spelling, type Word } from './vocabulary.ts';

export interface IndexedEntry {
  entry: SearchEntry;
  /** The label, then the alternative names. */
  names: Word[][];
  categoryWords: Word[];
  locationWords: Word[];
}

export interface NameIndex {
  /** Indexed by entry id. */
  entries: IndexedEntry[];
  streetIds: TypedFastBitSet;
  vocabulary: Vocabulary;
  namedEntrySets: EntrySetCache;
  namedOrLocatedEntrySets: EntrySetCache;
  prominence: ProminenceTable;
}

const MIN_ACRONYM_IMPORTANCE = 0.55;
const MIN_ACRONYM_LENGTH = 3;

export class NameIndexBuilder {
  private readonly lexicon: Lexicon;
  private readonly fillerWords: Set<string>;
  private readonly entries: IndexedEntry[] = [];
  private readonly spellings: Spelling[] = [];
  private readonly wordsByText = new Map<string, Word>();
  private readonly wordsByPhrase = new Map<string, Word[]>();
  private readonly wordsByCategory = new Map<Category, Word[]>();

  constructor(lexicon: Lexicon, fillerWords: string[]) {
    this.lexicon = lexicon;
    this.fillerWords = new Set(fillerWords);
    for (const text of [...fillerWords, ...lexicon.stopWords])
      this.internWord(text);
  }

  /** Entries must be added in id order. */
  addEntry(entry: SearchEntry): void {
    const { id, label, alternativeNames, category, address, localities } =
      entry;
    const names = [label, ...alternativeNames, ...this.listAcronyms(entry)].map(
      name => this.internPhrase(name)
    );
    names.push(...this.listUnsplitNames(label));
    const categoryWords = this.internCategory(category);
    const locationWords = [address ?? '', ...localities].flatMap(name =>
      this.internPhrase(name)
    );
    for (const word of [...names.flat(), ...categoryWords])
      word.namedEntryIds.push(id);
    for (const word of locationWords) word.locatedEntryIds.push(id);
    this.entries.push({ entry, names, categoryWords, locationWords });
  }

  async buildIndex(): Promise<NameIndex> {
    const entries = this.entries.map(({ entry }) => entry);
    const streets = entries.filter(({ category }) => category === 'street');
    return {
      entries: this.entries,
      streetIds: new TypedFastBitSet(streets.map(({ id }) => id)),
      namedEntrySets: createEntrySetCache(entries.length, ['namedEntryIds']),
      namedOrLocatedEntrySets: createEntrySetCache(entries.length, [
        'namedEntryIds',
        'locatedEntryIds',
      ]),
      prominence: new ProminenceTable(entries),
      vocabulary: new Vocabulary(await sortSpellings(this.spellings)),
    };
  }

  /** With and without stop words: "moma" and "mma" for Museum of Modern Art. */
  private listAcronyms({ label, category, importance }: SearchEntry): string[] {
    if (category === 'street' || importance < MIN_ACRONYM_IMPORTANCE) return [];
    const words = this.internPhrase(label);
    return [words, words.filter(word => !word.isStopWord)]
      .filter(({ length }) => length >= MIN_ACRONYM_LENGTH)
      .map(initialedWords => initialedWords.map(word => word.text[0]).join(''));
  }

  /** A compound that is mistyped or unfinished cannot be split, so it is also indexed whole. */
  private listUnsplitNames(label: string): Word[][] {
    const texts = this.lexicon.splitFoldedWords(label);
    return texts.length < this.internPhrase(label).length
      ? [texts.map(text => this.internWord(text))]
      : [];
  }

  private internCategory(category: Category): Word[] {
    const words =
      this.wordsByCategory.get(category) ??
      this.lexicon
        .listCategoryWords(category)
        .map(text => this.internWord(text));
    this.wordsByCategory.set(category, words);
    return words;
  }

  private internPhrase(phrase: string): Word[] {
    const words =
      this.wordsByPhrase.get(phrase) ??
      this.lexicon.tokenize(phrase).map(text => this.internWord(text));
    this.wordsByPhrase.set(phrase, words);
    return words;
  }

  private internWord(text: string): Word {
    const knownWord = this.wordsByText.get(text);
    if (knownWord) return knownWord;
    const word = this.createWord(text);
    this.spellings.push(...listSpellings(this.lexicon, word));
    this.wordsByText.set(text, word);
    return word;
  }

  private createWord(text: string): Word {
    const isStopWord = this.lexicon.stopWords.has(text);
    const isGeneric = this.lexicon.genericWords.has(text);
    const isFiller = this.fillerWords.has(text);
    const isCommon = isGeneric || isFiller || text.length === 1;
    const contentWordCost = isCommon
      ? COSTS.missingCommonWord
      : COSTS.missingWord;
    return {
      text,
      isDistinctive: this.lexicon.isDistinctive(text),
      isStopWord,
      isFiller,
      missingCost: isStopWord ? COSTS.missingStopWord : contentWordCost,
      namedEntryIds: [],
      locatedEntryIds: [],
    };
  }
}
