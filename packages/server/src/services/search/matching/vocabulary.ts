// Finds the words of a city that a typed word may stand for.
import { LRUCache } from 'lru-cache';
import { findLowerBound } from '../../collections.ts';
import { WordTrie } from '../text/wordTrie.ts';
import { COSTS } from './costs.ts';

export interface Word {
  text: string;
  /** False for stop words, street types and directions. */
  isDistinctive: boolean;
  isStopWord: boolean;
  /** A city, state, postcode, country or unit word, which any query may include. */
  isFiller: boolean;
  /** The cost of omitting the word from a name. */
  missingCost: number;
  /** The entries that have the word in a name or category. */
  namedEntryIds: number[];
  /** The entries that have the word in their address or locality. */
  locatedEntryIds: number[];
}

interface WordMatch {
  cost: number;
  isPrefix: boolean;
}

export interface WordLookup {
  matches: Map<Word, WordMatch>;
  /** The keys of `matches`. */
  matchingWords: Word[];
  /** The words that the text spells in full, without a typo. */
  wholeWords: Word[];
  /** The words that the text spells or begins, without a typo. */
  prefixedWords: Word[];
  /** `prefixedWords` without the generic words that the text only begins. */
  likelyWords: Word[];
  /** Whether one of `prefixedWords` is a stop word or a filler word. */
  beginsOptionalWord: boolean;
  /** How many entries have one of the matching words in their name. */
  entryCount: number;
}

export interface Spelling {
  text: string;
  word: Word;
  cost: number;
}

const MIN_TYPO_LENGTH = 4;
const MIN_SECOND_TYPO_LENGTH = 8;
// Each keystroke repeats the earlier words of the query.
const CACHED_LOOKUP_COUNT = 2000;

function computeTotalCost({ cost, isPrefix }: WordMatch): number {
  return cost + (isPrefix ? COSTS.unfinishedWord : 0);
}

function keepCheaperMatch(
  matches: Map<Word, WordMatch>,
  word: Word,
  match: WordMatch
): void {
  const previous = matches.get(word);
  if (!previous || computeTotalCost(match) < computeTotalCost(previous))
    matches.set(word, match);
}

export class Vocabulary {
  /** Sorted by text, so that the spellings with one prefix are adjacent. */
  private readonly spellings: Spelling[];
  private readonly texts: string[];
  private readonly trie: WordTrie;
  private readonly lookups = new LRUCache<string, WordLookup>({
    max: CACHED_LOOKUP_COUNT,
    memoMethod: text => this.computeLookup(text),
  });

  constructor(sortedSpellings: Spelling[]) {
    this.spellings = sortedSpellings;
    this.texts = sortedSpellings.map(({ text }) => text);
    this.trie = new WordTrie(this.texts);
  }

  lookUpWord(text: string): WordLookup {
    return this.lookups.memo(text);
  }

  hasSpelling(text: string, allowsPrefix: boolean): boolean {
    const nearestText = this.texts[findLowerBound(this.texts, text)] ?? '';
    return allowsPrefix ? nearestText.startsWith(text) : nearestText === text;
  }

  private computeLookup(typed: string): WordLookup {
    const matches = new Map<Word, WordMatch>();
    const start = findLowerBound(this.texts, typed);
    const end = findLowerBound(this.texts, `${typed}\uffff`);
    for (const { text, word, cost } of this.spellings.slice(start, end)) {
      keepCheaperMatch(matches, word, { cost, isPrefix: text !== typed });
    }
    const prefixedWords = [...matches.keys()];
    const wholeWords = prefixedWords.filter(
      word => !matches.get(word)?.isPrefix
    );
    // A shorter word is corrected only if it matches nothing. A number never is.
    const minLength = matches.size > 0 ? MIN_TYPO_LENGTH : MIN_TYPO_LENGTH - 1;
    if (typed.length >= minLength && !/\d/.test(typed))
      this.addTypoMatches(typed, matches);
    const matchingWords = [...matches.keys()];
    return {
      matches,
      matchingWords,
      wholeWords,
      prefixedWords,
      likelyWords: prefixedWords.filter(
        word => word.isDistinctive || wholeWords.includes(word)
      ),
      beginsOptionalWord: prefixedWords.some(
        word => word.isFiller || word.isStopWord
      ),
      entryCount: matchingWords.reduce(
        (count, word) => count + word.namedEntryIds.length,
        0
      ),
    };
  }

  private addTypoMatches(typed: string, matches: Map<Word, WordMatch>): void {
    // Two typos hardly ever spell a known word, and are costly to look for.
    const maxEdits =
      typed.length >= MIN_SECOND_TYPO_LENGTH && matches.size === 0 ? 2 : 1;
    const prefixes = this.trie.findSimilarPrefixes(typed, maxEdits);
    for (const { start, end, prefixLength, editCount } of prefixes) {
      if (editCount === 0) continue;
      const typoCost = COSTS.firstTypo + COSTS.furtherTypo * (editCount - 1);
      for (let index = start; index < end; index++) {
        const { text, word, cost } = this.spellings[index] as Spelling;
        const isPrefix = text.length > prefixLength;
        // A mistyped prefix with another first letter would match too much.
        if (isPrefix && text[0] !== typed[0]) break;
        keepCheaperMatch(matches, word, { cost: cost + typoCost, isPrefix });
      }
    }
  }
}
