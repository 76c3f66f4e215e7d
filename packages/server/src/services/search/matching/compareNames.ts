// Scores the text of a query against the names of an entry.
import { COSTS, MIN_GUESS_COST } from './costs.ts';
import type { IndexedEntry } from './nameIndex.ts';
import { computeDisplayScore, type Relevance } from './ranking.ts';
import type { Term } from './terms.ts';
import type { Word } from './vocabulary.ts';

/** What a term stands for in an entry. */
interface Assignment {
  target: 'name' | 'category' | 'context' | 'nothing';
  cost: number;
  isUnfinished: boolean;
  /** The index of the matched word among the words of the target. */
  position: number;
  /** The next letter may turn such a word into part of another name. */
  isSkippedLastWord?: boolean;
}

const MIN_CATEGORY_PREFIX_LENGTH = 3;

function assignToWords(
  term: Term,
  target: Assignment['target'],
  words: Word[],
  getPositionCost: (position: number) => number
): Assignment | null {
  let best: Assignment | null = null;
  for (let position = 0; position < words.length; position++) {
    const match = term.matches.get(words[position] as Word);
    if (!match) continue;
    const isInnerPrefix = match.isPrefix && !term.mayBeUnfinished;
    // "4 ave" never means 41st Avenue.
    if (isInnerPrefix && /^\d/.test(term.text)) continue;
    const cost =
      match.cost +
      getPositionCost(position) +
      (isInnerPrefix ? COSTS.innerPrefix : 0);
    best = chooseCheaper(best, {
      target,
      cost,
      position,
      isUnfinished: match.isPrefix && !isInnerPrefix,
    });
  }
  return best;
}

function chooseCheaper(
  first: Assignment | null,
  second: Assignment | null
): Assignment | null {
  return second && second.cost < (first?.cost ?? Infinity) ? second : first;
}

function assignOutsideName(
  term: Term,
  { categoryWords, locationWords }: IndexedEntry
): Assignment | null {
  if (term.role === 'continuation') return null;
  const locationCost = term.role === 'optional' ? 0 : COSTS.locationWord;
  return [
    assignToWords(term, 'category', categoryWords, () => COSTS.categoryWord),
    assignToWords(term, 'context', locationWords, () => locationCost),
    {
      target:
        term.isStopWord || term.role === 'ignored' ? 'nothing' : 'context',
      cost: term.skipCost,
      // A trailing stop word is more likely the start of another word.
      isUnfinished: term.isStopWord && term.mayBeUnfinished,
      position: -1,
      isSkippedLastWord: term.mayBeUnfinished && term.role === 'required',
    } as const,
  ].reduce(chooseCheaper, null);
}

function computeOrderCost(
  term: Term,
  position: number,
  previousPosition: number
): number {
  if (term.role === 'continuation') {
    return previousPosition >= 0 && position === previousPosition + 1
      ? 0
      : Infinity;
  }
  if (term.role === 'context') return Infinity;
  if (position === previousPosition + 1) return 0;
  return position < previousPosition ? COSTS.wordInversion : COSTS.wordGap;
}

/** Assigns each term greedily, in typing order. Returns null if one fits nowhere. */
function assignTerms(
  terms: Term[],
  name: Word[],
  entry: IndexedEntry
): Assignment[] | null {
  const assignments: Assignment[] = [];
  const usedPositions: number[] = [];
  for (const term of terms) {
    const nameAssignment = assignToWords(term, 'name', name, position =>
      usedPositions.includes(position)
        ? Infinity
        : computeOrderCost(term, position, usedPositions.at(-1) ?? -1)
    );
    const assignment =
      nameAssignment?.cost === 0
        ? nameAssignment
        : chooseCheaper(nameAssignment, assignOutsideName(term, entry));
    if (!assignment) return null;
    if (assignment.target === 'name') usedPositions.push(assignment.position);
    if (
      assignment.target === 'context' &&
      term.role === 'required' &&
      assignments.length === 0
    ) {
      assignment.cost += COSTS.leadingContext;
    }
    assignments.push(assignment);
  }
  return assignments;
}

function isWordTyped(assignments: Assignment[], wordIndex: number): boolean {
  return assignments.some(
    ({ target, position }) => target === 'name' && position === wordIndex
  );
}

/** The cost of the words of `name` that were not typed; infinite if nothing identifies it. */
function computeOmissionCost(
  terms: Term[],
  name: Word[],
  assignments: Assignment[]
): number {
  const wordsCost = name.reduce(
    (sum, word, index) =>
      isWordTyped(assignments, index) ? sum : sum + word.missingCost,
    0
  );
  if (wordsCost === 0) return name.length > 0 ? 0 : Infinity;

  if (
    name.some(
      (word, index) => word.isDistinctive && isWordTyped(assignments, index)
    )
  ) {
    const hasFirstWord = isWordTyped(
      assignments,
      name.findIndex(word => word.isDistinctive)
    );
    return wordsCost + (hasFirstWord ? 0 : COSTS.missingFirstWord);
  }
  const isCategorySearch = terms.some(
    ({ text, role }, index) =>
      assignments[index]?.target === 'category' &&
      role === 'required' &&
      text.length >= MIN_CATEGORY_PREFIX_LENGTH
  );
  if (isCategorySearch) return COSTS.missingWord;
  const isWithinName = assignments.every(({ target }) => target === 'name');
  return isWithinName ? wordsCost + COSTS.onlyGenericWords : Infinity;
}

function compareName(
  terms: Term[],
  name: Word[],
  entry: IndexedEntry
): Relevance | null {
  const assignments = assignTerms(terms, name, entry);
  if (!assignments) return null;
  const omissionCost = computeOmissionCost(terms, name, assignments);
  if (omissionCost === Infinity) return null;

  const isUnfinished = assignments.some(assignment => assignment.isUnfinished);
  const isAlternative = name !== entry.names[0];
  const nameCost = omissionCost + (isAlternative ? COSTS.alternativeName : 0);
  const wholeWordsCost = isAlternative ? COSTS.wholeAlternativeName : 0;
  // "oak" alone means Oak Street, but "oak park" means the park before Oak Park Road.
  const minUnfinishedCost =
    terms.length > 1 && entry.entry.category === 'street'
      ? COSTS.missingCommonWord
      : COSTS.missingWord;
  return {
    score: -assignments.reduce((sum, { cost }) => sum + cost, nameCost),
    completionCost:
      (isUnfinished ? COSTS.unfinishedWord : wholeWordsCost) +
      (omissionCost >= minUnfinishedCost ? COSTS.unfinishedName : 0),
    isGuess:
      !assignments.some(({ target }) => target === 'name') ||
      assignments.some(
        ({ cost, isSkippedLastWord }) =>
          cost >= MIN_GUESS_COST || isSkippedLastWord
      ),
  };
}

/** Returns the best scores among the names of `entry`, or null if none matches. */
export function compareNames(
  terms: Term[],
  entry: IndexedEntry
): Relevance | null {
  let best: Relevance | null = null;
  let bestDisplayScore = -Infinity;
  for (const name of entry.names) {
    const relevance = compareName(terms, name, entry);
    if (!relevance) continue;
    if (!best || relevance.score > best.score) best = relevance;
    bestDisplayScore = Math.max(
      bestDisplayScore,
      computeDisplayScore(relevance)
    );
  }
  if (best) best.completionCost = best.score - bestDisplayScore;
  return best;
}
