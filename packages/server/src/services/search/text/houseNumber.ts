// Parses house numbers as mappers and riders write them, and formats street addresses.
import { foldText } from './splitWords.ts';

export interface HouseNumber {
  number: number;
  /** Lowercase, such as "b", "bis", "1/2" or "-12". Empty for a plain number. */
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

function parseValue(value: string, country: string): HouseNumber[] {
  const houseNumbers = [...value.matchAll(HOUSE_NUMBER)].map(
    ([, digits, suffix = '']) => ({ number: Number(digits), suffix })
  );
  const [, first, separator, second] = NUMBER_PAIR.exec(value) ?? [];
  if (!separator) {
    return NUMBER_FIRST_COUNTRIES.has(country)
      ? houseNumbers.slice(-1)
      : houseNumbers.slice(0, 1);
  }
  const span = Number(second) - Number(first);
  const isRange = span > 0 && span <= MAX_RANGE_SPAN;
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
  const isSeparateWord = /^\w./.test(suffix);
  const houseNumber = isSeparateWord
    ? `${number} ${suffix}`
    : `${number}${suffix.toUpperCase()}`;
  return NUMBER_FIRST_COUNTRIES.has(country)
    ? `${houseNumber} ${streetName}`
    : `${streetName} ${houseNumber}`;
}
