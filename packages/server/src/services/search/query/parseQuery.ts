// Separates what a query names from its unit, postcode and other qualifiers.
import type { Token, TokenRole } from '../matching/terms.ts';
import type { Lexicon } from '../text/lexicon.ts';
import { separateWords } from '../text/splitWords.ts';

export interface ParsedQuery {
  /** The folded text of the place, address or intersection. */
  subject: string;
  /** The comma-separated parts after the subject, then the unit. */
  qualifiers: string[];
}

const MAX_PHRASE_TOKEN_COUNT = 20;
// Brazilian addresses put a dash after the number: "Rua Azul, 120 - Centro".
const SECTION_SEPARATOR = /[,;(\n،、]|(?<=\d) - (?=\p{L}{4})/u;
const LETTER = /\p{L}/u;
// After an optional abbreviation for "number" or "house": "nr 5", "д. 17".
const BARE_HOUSE_NUMBER =
  /^(?:\p{L}{1,2}\.|n[or]?|#)? ?(\d{1,4} ?(?:\p{L}|bis)?)$/u;
// Five digits after a house number, or a British or Canadian outward code after a word.
const POSTCODE_START =
  /(?<=\b\d+[a-z]?\b.*) (?=(?:[a-z]{1,2}-)?\d{5})|(?<=\p{L}.*) (?=[a-z]{1,2}\d[a-z\d]?\b)/u;
// "#402", or the start of "PH2-855". "Carrera 7 # 32-16" ends in a house number.
const UNNAMED_UNIT =
  /# ?\w+\b(?! ?- ?\d+ ?(?:,|$)) ?-?|^[a-z]{1,2}\d+ ?- ?(?=\d)/;
// English in every city, because the app is in English.
const REQUEST_PHRASE =
  /^ ?(?:(?:take me|go|drive) to )?(?:(?:the )?(?:nearest|closest) )?| (?:near me|nearby|please) ?$/g;

function extractUnit(
  text: string,
  lexicon: Lexicon
): { remainder: string; unit: string } {
  const unitWords = [...lexicon.unitWords].join('|');
  const wordUnit = new RegExp(
    `\\b(?:${unitWords})\\b[ .#]*(?:\\d+[a-z]?|[a-z]\\d*)\\b ?-?`
  );
  for (const pattern of unitWords ? [wordUnit, UNNAMED_UNIT] : [UNNAMED_UNIT]) {
    const unit = pattern.exec(text)?.[0];
    const remainder = text.replace(pattern, ' ');
    // Without another number, "#12" is the house number and "Unit 5" is a name.
    if (unit && /\d/.test(remainder)) return { remainder, unit };
  }
  return { remainder: text, unit: '' };
}

export function parseQuery(text: string, lexicon: Lexicon): ParsedQuery {
  const { remainder, unit } = extractUnit(
    separateWords(text).replace(REQUEST_PHRASE, ''),
    lexicon
  );
  const sections = remainder
    .replace(POSTCODE_START, ',')
    .split(SECTION_SEPARATOR)
    .map(section => section.trim())
    .filter(section => section !== '');

  // A comma may separate the number from its street: "12, rue Neuve", "Calle Mayor, 5".
  const subjectSections = sections.splice(
    0,
    Math.max(
      0,
      sections.findIndex(section => LETTER.test(section))
    ) + 1
  );
  const houseNumber = BARE_HOUSE_NUMBER.exec(sections[0] ?? '')?.[1];
  if (houseNumber && !/^\d|\d$/.test(subjectSections.join())) {
    subjectSections.push(houseNumber);
    sections.shift();
  }
  return {
    subject: subjectSections.join(' '),
    qualifiers: unit ? [...sections, unit] : sections,
  };
}

export function tokenizePhrase(
  lexicon: Lexicon,
  phrase: string,
  role: TokenRole
): Token[] {
  return lexicon
    .tokenize(phrase)
    .slice(0, MAX_PHRASE_TOKEN_COUNT)
    .map((text, index, words) => ({
      text,
      role,
      mayBeUnfinished: index === words.length - 1,
    }));
}
