import { expect, test } from 'vitest';
import { formatStreetAddress, parseHouseNumbers } from '../houseNumber.ts';

test.each([
  ['4222 A', 'US', ['4222A Oak']],
  ['1622 1/2', 'US', ['1622 1/2 Oak']],
  ['37-12', 'US', ['37-12 Oak']],
  ['1067;1077', 'US', ['1067 Oak', '1077 Oak']],
  ['Suite 110, 1333', 'US', ['1333 Oak']],
  ['108 - 777', 'CA', ['777 Oak']],
  ['2801-2831', 'CA', ['2831 Oak', '2801 Oak']],
  ['12 BIS', 'FR', ['12 bis Oak']],
  ['3,5', 'DE', ['Oak 3', 'Oak 5']],
  ['37-bs', 'NL', ['Oak 37-BS']],
  ['6А к3', 'RU', ['Oak 6А к3']],
  ['14/3', 'CZ', ['Oak 14/3']],
  ['١٢', 'EG', ['Oak 12']],
  ['s/n', 'ES', []],
  ['99999999999', 'US', []],
])('reads %j in %s as %j', (text, country, expectedAddresses) => {
  const addresses = parseHouseNumbers(text, country).map(houseNumber =>
    formatStreetAddress(houseNumber, 'Oak', country)
  );

  expect(addresses).toEqual(expectedAddresses);
});
