// Language-independent normalization, applied to names and queries alike.

// Letters that Unicode decomposition leaves whole.
const LETTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  ة: 'ه',
  ى: 'ي',
};
const FOLDED_LETTER = new RegExp(
  `[${Object.keys(LETTER_FOLDS).join('')}]`,
  'g'
);

// Marks that writers omit. The vowel signs of Indic scripts and Thai are kept.
const OPTIONAL_MARK =
  /(?=\p{M})[\p{sc=Inherited}\p{sc=Hebrew}\p{sc=Arabic}]|\p{Cf}/gu;
const ARABIC_DIGIT = /[٠-٩۰-۹]/g;
const APOSTROPHE = /[’‘ʼʻ`´]/g;
const VULGAR_FRACTION = / ?([¼½¾])/g;
const POSSESSIVE = /(?<=[\p{L}\d]{2})'s\b/gu;
const DOTTED_INITIALS = /\b[a-z](?:\.[a-z]\b)+/g;
const CONJUNCTION_SYMBOL = /[&+@]|(?<!\d)\/|\/(?!\d)/g;
// "hauptstr12" and "855davie", but not "12th" or "sw1a".
const WORD_NUMBER_BOUNDARY =
  /(?<=\p{L}{3})(?=\d)|(?<=\d)(?!ieme)(?=\p{L}{4})/gu;
// These scripts have no spaces, so each character is matched as a word.
const UNSPACED_CHARACTER =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]\p{M}*/gu;
const WORD = /[\p{L}\p{N}\p{M}]+|&/gu;

/** Removes case, accents and typographic variants, and keeps punctuation. */
export function foldText(text: string): string {
  return text
    .replace(APOSTROPHE, "'")
    .replace(VULGAR_FRACTION, ' $1')
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARK, '')
    .replace(FOLDED_LETTER, letter => LETTER_FOLDS[letter] ?? letter)
    .replace(ARABIC_DIGIT, digit => String(digit.charCodeAt(0) % 16))
    .replace(/\p{Pd}/gu, '-')
    .replaceAll('⁄', '/');
}

/** Folds `text` and puts spaces between words that were written together. */
export function separateWords(text: string): string {
  return foldText(text)
    .replace(POSSESSIVE, 's')
    .replace(DOTTED_INITIALS, initials => initials.replaceAll('.', ''))
    .replace(CONJUNCTION_SYMBOL, ' & ')
    .replace(WORD_NUMBER_BOUNDARY, ' ')
    .replace(UNSPACED_CHARACTER, ' $& ')
    .replace(/[^\S\n]+/g, ' ');
}

/** "St. Paul’s, N.E." becomes ["st", "pauls", "ne"]. */
export function splitWords(text: string): string[] {
  return separateWords(text).match(WORD) ?? [];
}
