// Collects and sorts the ways to write a city's words.
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { groupBy } from '../../collections.ts';
import type { Lexicon } from '../text/lexicon.ts';
import { COSTS } from './costs.ts';
import type { Spelling, Word } from './vocabulary.ts';

const DOUBLE_LETTER = /(\p{L})\1/gu;

function compareTexts(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

export function listSpellings(lexicon: Lexicon, word: Word): Spelling[] {
  const spellings = lexicon.listSpellings(word.text).map(text => ({
    text,
    word,
    cost: word.text.startsWith(text) ? 0 : COSTS.synonym,
  }));
  // Writing all double letters single is one mistake: "tenese".
  const undoubledText = word.text.replace(DOUBLE_LETTER, '$1');
  if (word.text.length - undoubledText.length > 1) {
    spellings.push({ text: undoubledText, word, cost: COSTS.firstTypo });
  }
  return spellings;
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
