// Scores importance and nearness, and selects the best matches.
import { deduplicateBy } from '../../collections.ts';
import { COSTS, IMPORTANCE_WEIGHT } from './costs.ts';

export interface Relevance {
  /** Higher is better. */
  score: number;
  /** The cost of what is still to be typed, which `score` leaves out. */
  completionCost: number;
  /** The match is by category alone, or needs a typo, an ignored word or an unmapped number. */
  isGuess: boolean;
}

const RESERVED_WHOLE_MATCH_COUNT = 3;
const MAX_GUESS_SCORE_GAP = 0.45;

/** How many times farther than an unimportant place one can be, and still rank as high. */
export function computeImportanceFactor(importance: number): number {
  return 2 ** ((IMPORTANCE_WEIGHT * importance) / COSTS.perDistanceDoubling);
}

/** Falls as prominence rises, and is cheaper to compute. */
export function computeWeightedDistance(
  importanceFactor: number,
  distanceM: number
): number {
  return (1 + distanceM / 1000) / importanceFactor;
}

/** The part of a score that does not depend on the query text. */
export function computeProminence(
  importance: number,
  distanceM: number
): number {
  const weightedDistance = computeWeightedDistance(
    computeImportanceFactor(importance),
    distanceM
  );
  return -COSTS.perDistanceDoubling * Math.log2(weightedDistance);
}

export function computeDisplayScore({
  score,
  completionCost,
}: Relevance): number {
  return score - completionCost;
}

/**
 * Returns `count` matches, plus up to three more, in display order.
 *
 * The `count` are chosen without regard to whole words and with guesses last.
 * Typing another letter therefore only removes a match's competitors: "park"
 * cannot replace Parker Street, which "par" showed, with parks. The extra
 * three keep a fully typed name from being crowded out by longer ones.
 */
export function selectBest<Match extends Relevance>(
  matches: Match[],
  count: number
): Match[] {
  const selected = new Set(
    matches
      .toSorted(
        (a, b) => Number(a.isGuess) - Number(b.isGuess) || b.score - a.score
      )
      .slice(0, count)
  );
  return matches
    .toSorted((a, b) => computeDisplayScore(b) - computeDisplayScore(a))
    .filter(
      (match, index) =>
        index < RESERVED_WHOLE_MATCH_COUNT || selected.has(match)
    );
}

export function keepBestOfEachKey<Match extends Relevance>(
  matches: Match[],
  getKey: (match: Match) => unknown
): Match[] {
  return deduplicateBy(
    matches.toSorted((a, b) => b.score - a.score),
    getKey
  );
}

export function removeWeakGuesses<Match extends Relevance>(
  matches: Match[]
): Match[] {
  const minScore =
    Math.max(...matches.map(computeDisplayScore)) - MAX_GUESS_SCORE_GAP;
  return matches.filter(
    match => !match.isGuess || computeDisplayScore(match) >= minScore
  );
}
