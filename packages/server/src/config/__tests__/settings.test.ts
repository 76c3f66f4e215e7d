import { expect, test } from 'vitest';
import { parseStorageSettings } from '../settings.ts';

function parsePassword(password) {
  return parseStorageSettings({
    DATABASE_URL: `postgres://ada:${password}@localhost:5432/evenfare`,
  });
}

test.each(['p@ss#1', 'pa/ss', 'pa?ss'])(
  'the unescaped password %j is rejected with the remedy',
  password => {
    expect(() => parsePassword(password)).toThrow(
      'DATABASE_URL must percent-encode its password'
    );
  }
);

test('a percent-encoded password is accepted', () => {
  expect(parsePassword('p%40ss%231').databaseUrl).toContain('p%40ss%231');
});
