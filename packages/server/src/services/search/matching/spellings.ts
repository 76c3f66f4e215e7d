// Collects and sorts the ways to write a city's words.
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { groupBy } from '../../collections.ts';
import type { Lexicon } from '../text/lexicon.ts';
import { COSTS } from './costs.ts';
import type { Spelling, Word } from './vocabulary.ts';

function compareTexts(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

export function listSpellings(lexicon: Lexicon, word: Word): Spelling[] {
  return lexicon.listSpellings(word.text).map(text => ({
    text,
    word,
    cost: word.text.startsWith(text) ? 0 : COSTS.synonym,
  }));
}

/** Sorts by text, one initial at a time, so that other requests are served in between. */
export async function sortSpellings(
  spellings: Spelling[]
): Promise<Spelling[]> {
  const groups = [...groupBy(spellings, ({ text }) => text.charAt(0))]
    .sort(([a], [b]) => compareTexts(a, b))
    .map(([, group]) => group);
  for (const group of groups) {
    group.sort((a, b) => compareTexts(a.text, b.text));
    await yieldToEventLoop();
  }
  return groups.flat();
}
