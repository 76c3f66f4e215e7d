// The ways to divide a query into a house number and a street.
import type { CityIndex } from '../cityIndex.ts';
import { COSTS } from '../matching/costs.ts';
import type { Token } from '../matching/terms.ts';
import {
  COMPOUND_NUMBER_SOURCE,
  parseHouseNumbers,
  type HouseNumber,
} from '../text/houseNumber.ts';
import type { Lexicon } from '../text/lexicon.ts';
import type { CitySearch } from './citySearch.ts';
import { tokenizePhrase } from './parseQuery.ts';

export interface AddressReading {
  houseNumber: HouseNumber;
  streetTokens: Token[];
  cost: number;
  /** The number may be a postcode, or its suffix a direction ("188 e pender"). */
  mustBeMapped: boolean;
}

const MAX_NUMBER_COUNT = 3;
const POSTCODE_LENGTH = 5;
// Captures a number and, without consuming it, what may extend it: "-855", " 1/2", " bis" or " b".
const NUMBER =
  /(?<![\p{L}\d]|\d[-/])\d+(?:bis|ter|\p{L})?(?![\p{L}\d])(?=((?: ?[-/] ?\d+\p{L}?| \d\/\d| bis| ter|[ -]\p{L})(?![\p{L}\d']))?)/gu;
const LETTER_BEFORE_STREET = /(?<=^\d+)\p{L}(?= \S)/u;
const FINAL_COMPOUND_NUMBER = new RegExp(` ${COMPOUND_NUMBER_SOURCE}$`, 'u');

function readStreet(lexicon: Lexicon, before: string, after: string) {
  const leadingTokens = tokenizePhrase(lexicon, before, 'required');
  const trailingTokens = tokenizePhrase(lexicon, after, 'required');
  if (leadingTokens.every(token => lexicon.stopWords.has(token.text))) {
    return [{ streetTokens: trailingTokens, cost: 0 }];
  }
  return [
    {
      streetTokens: [
        ...leadingTokens,
        ...tokenizePhrase(lexicon, after, 'context'),
      ],
      cost: 0,
    },
    // A business or a city may precede the address: "Acme 855 Davie St".
    {
      streetTokens: trailingTokens,
      cost:
        COSTS.unusualReading + COSTS.unknownOptionalWord * leadingTokens.length,
    },
  ];
}

function readNumbers(
  { lexicon, area }: CityIndex,
  subject: string
): AddressReading[] {
  return [...subject.matchAll(NUMBER)]
    .slice(0, MAX_NUMBER_COUNT)
    .flatMap(match => {
      const [digits, possibleExtension] = match;
      return (possibleExtension ? ['', possibleExtension] : ['']).flatMap(
        extension => {
          const numberText = digits + extension.replace(/-(?=\p{L})/u, ' ');
          const [houseNumber] = parseHouseNumbers(numberText, area.country);
          if (!houseNumber) return [];
          const extensionWord = extension.trim();
          const mustBeMapped =
            (extensionWord.length === 1 &&
              lexicon.genericWords.has(extensionWord)) ||
            (match.index > 0 && digits.length >= POSTCODE_LENGTH);
          return readStreet(
            lexicon,
            subject.slice(0, match.index),
            subject.slice(match.index + numberText.length)
          )
            .filter(({ streetTokens }) => streetTokens.length > 0)
            .map(street => ({ ...street, houseNumber, mustBeMapped }));
        }
      );
    });
}

function readCompoundNumber(
  { lexicon }: CityIndex,
  subject: string
): AddressReading[] {
  const match = FINAL_COMPOUND_NUMBER.exec(subject);
  if (!match) return [];
  const [, digits, suffix = ''] = match;
  return [
    {
      houseNumber: { number: Number(digits), suffix },
      streetTokens: tokenizePhrase(
        lexicon,
        subject.slice(0, match.index),
        'required'
      ),
      cost: 0,
      // It may as well be an ordinal or a short word: "w 59th", "w 59 st".
      mustBeMapped: !/\p{L}\d/u.test(suffix) || suffix.startsWith(' '),
    },
  ];
}

export function listAddressReadings({
  subject,
  city,
}: CitySearch): AddressReading[] {
  // The letter in "650w 41st" may be a direction instead of a suffix.
  const [letter = ''] = LETTER_BEFORE_STREET.exec(subject) ?? [];
  const spacings = city.lexicon.genericWords.has(letter)
    ? [subject, subject.replace(LETTER_BEFORE_STREET, ' $&')]
    : [subject];
  return [
    ...spacings.flatMap(spacing => readNumbers(city, spacing)),
    ...readCompoundNumber(city, subject),
  ];
}
