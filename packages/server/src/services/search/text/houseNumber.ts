// Parses house numbers as mappers and riders write them, and formats street addresses.
import { foldText } from './splitWords.ts';

export interface HouseNumber {
  number: number;
  /** Lowercase, such as "b", "bis", "1/2", "-12" or " к4". Empty for a plain number. */
  suffix: string;
}

const NUMBER_FIRST_COUNTRIES = new Set(
  'AE AU CA DZ FR GB HK IE IN JM KE LK LU MA MC MT MY NG NZ PH PK PR SA SG SN TH TN US VN ZA'.split(
    ' '
  )
);
/** Here "402-855" and "402/855" mean unit 402 at number 855. */
const UNIT_FIRST_COUNTRIES = new Set(['AU', 'CA', 'NZ']);
const MAX_RANGE_SPAN = 40;
// Chinese and Japanese for "number", which would pass for a suffix.
const NUMBER_MARKER = /[号號番]$/;
const NUMBER_PAIR = /^(\d{1,6}) ?([-/]) ?(\d{1,6})$/;
const HOUSE_NUMBER =
  /(?<!\d)(\d{1,6})(?!\d)(?: ?(\d\/\d|bis|ter|quater|\p{L})(?![\p{L}\d]))?/gu;
/** A number with short parts for its building, wing or floor: "25 к1 с1", "37-bs". */
export const COMPOUND_NUMBER_SOURCE = String.raw`(\d{1,4})((?:[ /-]?\p{L}{1,3}(?!\p{L})\d{0,3}|[/-]\d{1,3}){1,4})`;
const COMPOUND_NUMBER = new RegExp(`^${COMPOUND_NUMBER_SOURCE}$`, 'u');
const WORD_SUFFIX = /^(bis|ter|quater|\d\/\d)$/;

/** Removes the separators beside letters, which writers place as they like. */
export function normalizeSuffix(suffix: string): string {
  return suffix.replace(/[ /-](?=\p{L})|(?<=\p{L})[ /-]/gu, '');
}

function isRangeOfNumbers(first: number, last: number): boolean {
  return last > first && last - first <= MAX_RANGE_SPAN;
}

/** True for 5 in a building that is mapped as "3-5". */
export function isNumberInRange(
  number: number,
  { number: first, suffix }: HouseNumber
): boolean {
  const last = Number(/^-(\d+)$/.exec(suffix)?.[1]);
  return isRangeOfNumbers(first, last) && number >= first && number <= last;
}

function parseCompoundNumber(value: string): HouseNumber | null {
  const [, digits, suffix = ''] = COMPOUND_NUMBER.exec(value) ?? [];
  const isSimple =
    normalizeSuffix(suffix).length <= 1 || WORD_SUFFIX.test(suffix.trim());
  return isSimple ? null : { number: Number(digits), suffix };
}

function parseValue(value: string, country: string): HouseNumber[] {
  const houseNumbers = [...value.matchAll(HOUSE_NUMBER)].map(
    ([, digits, suffix = '']) => ({ number: Number(digits), suffix })
  );
  const [, first, separator, second] = NUMBER_PAIR.exec(value) ?? [];
  if (!separator) {
    if (NUMBER_FIRST_COUNTRIES.has(country)) return houseNumbers.slice(-1);
    const compoundNumber = parseCompoundNumber(value);
    return compoundNumber ? [compoundNumber] : houseNumbers.slice(0, 1);
  }
  const isRange = isRangeOfNumbers(Number(first), Number(second));
  if (UNIT_FIRST_COUNTRIES.has(country)) {
    return isRange ? houseNumbers.reverse() : houseNumbers.slice(-1);
  }
  // Elsewhere both parts identify the building: "37-12" in Queens, "14/3" in Prague.
  return [{ number: Number(first), suffix: `${separator}${second}` }];
}

/** `text` may hold a list, a range or a unit. The likeliest number comes first. */
export function parseHouseNumbers(
  text: string,
  country: string
): HouseNumber[] {
  return foldText(text)
    .replace(NUMBER_MARKER, '')
    .split(/^[\d, ]+$/.test(text) ? ',' : ';')
    .flatMap(value => parseValue(value.trim(), country));
}

export function formatStreetAddress(
  { number, suffix }: HouseNumber,
  streetName: string,
  country: string
): string {
  // A letter that introduces another number stays lowercase: "6А к3".
  const houseNumber = WORD_SUFFIX.test(suffix)
    ? `${number} ${suffix}`
    : `${number}${suffix.replace(/\p{L}(?!\d)/gu, letter => letter.toUpperCase())}`;
  return NUMBER_FIRST_COUNTRIES.has(country)
    ? `${houseNumber} ${streetName}`
    : `${streetName} ${houseNumber}`;
}
