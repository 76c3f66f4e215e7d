import { expect, test } from 'vitest';
import { EditDistanceCalculator } from '../editDistance.ts';

const calculator = new EditDistanceCalculator('maritime', 2);

test.each([
  ['maritime', 0],
  ['maritmie', 1],
  ['aritime', 1],
  ['marritime', 1],
  ['meritima', 2],
  ['xxmaritime', 2],
  ['mariti', 2],
])('the distance to %j is %i', (word, expectedCount) => {
  expect(calculator.computeDistances(word).toWord).toBe(expectedCount);
});

test.each(['marit', 'meretima', 'maritimexyz', 'x'])(
  'the distance to %j exceeds maxEdits',
  word => {
    expect(calculator.computeDistances(word).toWord).toBeGreaterThan(2);
  }
);

test('the distance to a prefix ignores the rest of the word', () => {
  expect(calculator.computeDistances('meritimemuseum').toPrefix).toBe(1);
});
