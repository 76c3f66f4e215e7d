// The words of a query, and the ways in which they may have been spaced.
import { COSTS } from './costs.ts';
import type { Vocabulary, WordLookup } from './vocabulary.ts';

export type TokenRole =
  /** Must match the entry, unless it is a stop word or a filler word. */
  | 'required'
  /** Like `required`, but it cannot be part of the name. */
  | 'context'
  /** Improves the score if it matches, as a word after a comma does. */
  | 'optional'
  /** Assumed to be wrong, after a search with every word found nothing. */
  | 'ignored'
  /** The rest of a split word. It must match the next word of the name. */
  | 'continuation';

export interface Token {
  text: string;
  role: TokenRole;
  /** True for the last word of a phrase. */
  mayBeUnfinished: boolean;
}

export interface Term extends Token, WordLookup {
  /** The cost of leaving the term unmatched; infinite if it must match. */
  skipCost: number;
  isStopWord: boolean;
}

/** A shorter first part splits only a word that is otherwise unknown. */
const MIN_SPLIT_HEAD_LENGTH = 3;
const MIN_MISTYPED_SPLIT_PART_LENGTH = 4;
const MAX_SPLIT_PART_COUNT = 4;
const MAX_RESPACING_COUNT = 8;

function computeSkipCost(
  { role, mayBeUnfinished }: Token,
  { wholeWords, beginsOptionalWord }: WordLookup
): number {
  if (role === 'continuation') return Infinity;
  const isFiller = wholeWords.some(word => word.isFiller);
  if (role === 'optional') return isFiller ? 0 : COSTS.unknownOptionalWord;
  if (wholeWords.some(word => word.isStopWord)) return COSTS.extraStopWord;
  if (isFiller) return COSTS.fillerWord;
  if (mayBeUnfinished && beginsOptionalWord) {
    return COSTS.unfinishedFillerWord;
  }
  return role === 'ignored' ? COSTS.unknownWord : Infinity;
}

export function createTerm(vocabulary: Vocabulary, token: Token): Term {
  const lookup = vocabulary.lookUpWord(token.text);
  return {
    ...token,
    ...lookup,
    skipCost: computeSkipCost(token, lookup),
    isStopWord: lookup.wholeWords.some(word => word.isStopWord),
  };
}

function listSplits(
  vocabulary: Vocabulary,
  token: Token,
  maxPartCount: number
): Token[][] {
  const { text, mayBeUnfinished } = token;
  const splits: Token[][] = [];
  const isKnown = vocabulary.hasSpelling(text, mayBeUnfinished);
  const minHeadLength = isKnown ? MIN_SPLIT_HEAD_LENGTH : 1;
  for (let length = minHeadLength; length < text.length; length++) {
    const head: Token = {
      ...token,
      text: text.slice(0, length),
      mayBeUnfinished: false,
    };
    const tail: Token = {
      ...token,
      text: text.slice(length),
      role: 'continuation',
    };
    const isInsideNumber = /\d\d/.test(text.slice(length - 1, length + 1));
    if (isInsideNumber || !vocabulary.hasSpelling(head.text, false)) continue;
    if (vocabulary.hasSpelling(tail.text, mayBeUnfinished)) {
      splits.push([head, tail]);
      continue;
    }
    const allowsTypo =
      !isKnown &&
      Math.min(length, tail.text.length) >= MIN_MISTYPED_SPLIT_PART_LENGTH;
    if (allowsTypo && vocabulary.lookUpWord(tail.text).matches.size > 0) {
      splits.push([head, tail]);
    }
    if (maxPartCount > 2) {
      splits.push(
        ...listSplits(vocabulary, tail, maxPartCount - 1).map(parts => [
          head,
          ...parts,
        ])
      );
    }
  }
  return splits;
}

function listJoins(vocabulary: Vocabulary, tokens: Token[]): Token[][] {
  return tokens.flatMap((token, index) => {
    const next = tokens[index + 1];
    if (next?.role !== token.role || /\d/.test(next.text)) return [];
    const text = token.text + next.text;
    return vocabulary.hasSpelling(text, next.mayBeUnfinished)
      ? [tokens.toSpliced(index, 2, { ...next, text })]
      : [];
  });
}

/** `tokens` with two words joined ("east lake") or one split ("silvercloud"). */
export function listRespacings(
  vocabulary: Vocabulary,
  tokens: Token[]
): Token[][] {
  const splits = tokens.flatMap((token, index) =>
    token.role === 'required'
      ? listSplits(vocabulary, token, MAX_SPLIT_PART_COUNT).map(parts =>
          tokens.toSpliced(index, 1, ...parts)
        )
      : []
  );
  return [...listJoins(vocabulary, tokens), ...splits]
    .sort((a, b) => a.length - b.length)
    .slice(0, MAX_RESPACING_COUNT);
}
