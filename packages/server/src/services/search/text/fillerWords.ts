// The words of a pasted address that say nothing about where in the city it is.
import type { ServiceArea } from '../../../db/models/cities/serviceArea.ts';
import type { Lexicon } from './lexicon.ts';

// Everyday names that Intl.DisplayNames lacks.
const COUNTRY_ALIASES: Record<string, string> = {
  AE: 'UAE',
  GB: 'UK England Scotland Wales',
  NL: 'The Netherlands Holland',
  US: 'USA America',
};
// The end of a postcode such as "NP20 2RD" would make a house number optional.
const ORDINAL_LOOKALIKE = /^\d{1,3}(st|nd|rd|th)?$/;

export function listFillerWords(
  lexicon: Lexicon,
  { name, country, languages }: ServiceArea,
  regionNames: string[]
): string[] {
  const countryNames = ['en', ...languages].map(
    language =>
      new Intl.DisplayNames(language, { type: 'region' }).of(country) ?? ''
  );
  const ownNames = [
    name,
    country,
    COUNTRY_ALIASES[country] ?? '',
    ...countryNames,
  ];
  return [
    ...ownNames.flatMap(ownName => lexicon.tokenize(ownName)),
    // A neighboring "West Vancouver" must not make "west" optional in every query.
    ...regionNames
      .flatMap(regionName => lexicon.tokenize(regionName))
      .filter(
        word => !lexicon.genericWords.has(word) && !ORDINAL_LOOKALIKE.test(word)
      ),
    ...lexicon.unitWords,
  ];
}
