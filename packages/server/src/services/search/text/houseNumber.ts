// Parses house numbers as mappers and riders write them, and formats street addresses.
import { foldText } from './splitWords.ts';

export interface HouseNumber {
  number: number;
  /** Lowercase, such as "b", "bis" or "1/2". Empty for a plain number. */
  suffix: string;
}

const NUMBER_FIRST_COUNTRIES = new Set(
  'AE AU CA DZ FR GB HK IE IN JM KE LK LU MA MC MT MY NG NZ PH PK PR SA SG SN TH TN US VN ZA'.split(
    ' '
  )
);
const MAX_RANGE_SPAN = 40;
const HOUSE_NUMBER = /^(\d{1,6}) ?(\p{L}|bis|ter|quater|(?<= )\d\/\d)?$/u;
const HOUSE_NUMBER_IN_TEXT =
  /\d+(?: \d\/\d\b| ?(?:bis|ter|quater|\p{L})(?![\p{L}\d]))?/gu;

/** `text` must be folded. */
export function parseHouseNumber(text: string): HouseNumber | null {
  const match = HOUSE_NUMBER.exec(text);
  return match && { number: Number(match[1]), suffix: match[2] ?? '' };
}

function parseTagValue(value: string, country: string): HouseNumber[] {
  const numbers = (value.match(HOUSE_NUMBER_IN_TEXT) ?? []).flatMap(
    text => parseHouseNumber(text) ?? []
  );
  const [first, second] = numbers;
  if (!first || !second) return numbers;

  const span = second.number - first.number;
  const isRange =
    /^\d+ ?[-/] ?\d+$/.test(value) && span > 0 && span <= MAX_RANGE_SPAN;
  if (isRange) return numbers;
  // The other number is a unit: "#101-1401" in Canada, "14/3" in Austria.
  return NUMBER_FIRST_COUNTRIES.has(country) ? numbers.slice(-1) : [first];
}

/** Parses `addr:housenumber`, which may hold a list, a range or a unit. */
export function parseHouseNumberTag(
  tag: string,
  country: string
): HouseNumber[] {
  const plainNumber = parseHouseNumber(tag.toLowerCase());
  if (plainNumber) return [plainNumber];
  return foldText(tag)
    .split(/^[\d, ]+$/.test(tag) ? ',' : ';')
    .flatMap(value => parseTagValue(value.trim(), country));
}

export function formatStreetAddress(
  { number, suffix }: HouseNumber,
  streetName: string,
  country: string
): string {
  const houseNumber =
    suffix.length > 1
      ? `${number} ${suffix}`
      : `${number}${suffix.toUpperCase()}`;
  return NUMBER_FIRST_COUNTRIES.has(country)
    ? `${houseNumber} ${streetName}`
    : `${streetName} ${houseNumber}`;
}
