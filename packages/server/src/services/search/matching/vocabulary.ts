// Finds the words of a city that a typed word may stand for.
import { LRUCache } from 'lru-cache';
import { EditDistanceCalculator } from '../text/editDistance.ts';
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
  /** The words that the text spells in full, without a typo. */
  wholeWords: Word[];
  /** The words that the text spells or begins, without a typo. */
  prefixedWords: Word[];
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

/** A 32-bit set of the characters in `text`. Distinct characters can share a bit. */
function computeCharacterMask(text: string): number {
  let mask = 0;
  for (const character of text) mask |= 1 << (character.charCodeAt(0) % 32);
  return mask;
}

function hasAtMostBits(mask: number, maxCount: 1 | 2): boolean {
  const withoutOneBit = mask & (mask - 1);
  const withoutTwoBits = withoutOneBit & (withoutOneBit - 1);
  return (maxCount === 1 ? withoutOneBit : withoutTwoBits) === 0;
}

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
  /** Parallel to `spellings`. It excludes most of them from the typo search. */
  private readonly characterMasks: Int32Array;
  private readonly lookups = new LRUCache<string, WordLookup>({
    max: CACHED_LOOKUP_COUNT,
    memoMethod: text => this.computeLookup(text),
  });

  constructor(sortedSpellings: Spelling[]) {
    this.spellings = sortedSpellings;
    this.characterMasks = Int32Array.from(this.spellings, ({ text }) =>
      computeCharacterMask(text)
    );
  }

  lookUpWord(text: string): WordLookup {
    return this.lookups.memo(text);
  }

  hasSpelling(text: string, allowsPrefix: boolean): boolean {
    const nearestText = this.spellings[this.findLowerBound(text)]?.text ?? '';
    return allowsPrefix ? nearestText.startsWith(text) : nearestText === text;
  }

  private computeLookup(typed: string): WordLookup {
    const matches = new Map<Word, WordMatch>();
    const { start, end } = this.findPrefixRange(typed);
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
    const entryCount = [...matches.keys()].reduce(
      (count, word) => count + word.namedEntryIds.length,
      0
    );
    return { matches, wholeWords, prefixedWords, entryCount };
  }

  private findPrefixRange(prefix: string): { start: number; end: number } {
    return {
      start: this.findLowerBound(prefix),
      end: this.findLowerBound(`${prefix}\uffff`),
    };
  }

  private findLowerBound(text: string): number {
    let low = 0;
    let high = this.spellings.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((this.spellings[middle]?.text ?? '') < text) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  /** The spellings that share enough characters with `typed` to be within `maxEdits`. */
  private listTypoCandidates(typed: string, maxEdits: 1 | 2): Spelling[] {
    const { characterMasks, spellings } = this;
    const typedMask = computeCharacterMask(typed);
    const sameInitial = this.findPrefixRange(typed.charAt(0));
    const candidates: Spelling[] = [];
    for (let index = 0; index < characterMasks.length; index++) {
      const mask = characterMasks[index] ?? 0;
      if (!hasAtMostBits(typedMask & ~mask, maxEdits)) continue;
      const mayBeLonger = index >= sameInitial.start && index < sameInitial.end;
      if (mayBeLonger || hasAtMostBits(mask & ~typedMask, maxEdits)) {
        candidates.push(spellings[index] as Spelling);
      }
    }
    return candidates;
  }

  private addTypoMatches(typed: string, matches: Map<Word, WordMatch>): void {
    const maxEdits = typed.length >= MIN_SECOND_TYPO_LENGTH ? 2 : 1;
    const calculator = new EditDistanceCalculator(typed, maxEdits);
    for (const { text, word, cost } of this.listTypoCandidates(
      typed,
      maxEdits
    )) {
      const { toWord, toPrefix } = calculator.computeDistances(text);
      // A mistyped prefix with another first letter would match too much.
      const isPrefix = toPrefix < toWord && text[0] === typed[0];
      const editCount = isPrefix ? toPrefix : toWord;
      if (editCount === 0 || editCount > maxEdits) continue;
      const typoCost = COSTS.firstTypo + COSTS.furtherTypo * (editCount - 1);
      keepCheaperMatch(matches, word, { cost: cost + typoCost, isPrefix });
    }
  }
}
