// Finds the entries whose names best match a list of tokens, however they are spaced.
import { COSTS } from './costs.ts';
import type { NameIndex } from './nameIndex.ts';
import { keepBestOfEachKey, selectBest } from './ranking.ts';
import {
  scoreCandidates,
  type EntryMatch,
  type SearchScope,
} from './scoreCandidates.ts';
import { createTerm, listRespacings, type Token } from './terms.ts';

const MIN_CERTAIN_CONTINUATION_LENGTH = 3;

/** "eastl" is Eastlake before it is East Lynn Street. */
function isShortContinuation({ role, text, mayBeUnfinished }: Token): boolean {
  return (
    role === 'continuation' &&
    mayBeUnfinished &&
    !/\d/.test(text) &&
    text.length < MIN_CERTAIN_CONTINUATION_LENGTH
  );
}

function matchSpacing(
  index: NameIndex,
  tokens: Token[],
  scope: SearchScope
): EntryMatch[] {
  const terms = tokens.map(token => createTerm(index.vocabulary, token));
  return selectBest(scoreCandidates(index, terms, scope), scope.matchCount);
}

export function matchEntries(
  index: NameIndex,
  tokens: Token[],
  scope: SearchScope
): EntryMatch[] {
  const matches = matchSpacing(index, tokens, scope);
  const respacedMatches = listRespacings(index.vocabulary, tokens).flatMap(
    spacing =>
      matchSpacing(index, spacing, scope).map(match => ({
        ...match,
        score: match.score - COSTS.respacing,
        textScore: match.textScore - COSTS.respacing,
        isGuess: match.isGuess || spacing.some(isShortContinuation),
      }))
  );
  if (respacedMatches.length === 0) return matches;
  const bestOfEachEntry = keepBestOfEachKey(
    [...matches, ...respacedMatches],
    match => match.entry
  );
  return selectBest(bestOfEachEntry, scope.matchCount);
}
