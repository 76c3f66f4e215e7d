import { expect, test } from 'vitest';
import { normalizeContact } from '../contacts.ts';

test.each([
  '  Ada@Example.COM ',
  '<ada@example.com>',
  'mailto:ada@example.com',
  'ada @ example.com',
  '\uFEFFada＠example.com',
])('%j is ada@example.com', text => {
  expect(normalizeContact(text, 'US')).toBe('ada@example.com');
});

test.each([
  '(202) 555-0143',
  '202.555.0143',
  '1 202 555 0143',
  '(+1) 202–555–0143',
  '001 202 555 0143',
  '\u202A+1 (202) 555‑0143\u202C',
])('%j is +12025550143', text => {
  expect(normalizeContact(text, 'US')).toBe('+12025550143');
});

test('a national prefix after the country code is dropped', () => {
  expect(normalizeContact('+44 (0)20 7946 0958', 'US')).toBe('+442079460958');
});

test('a national number uses the default country', () => {
  expect(normalizeContact('020 7946 0958', 'GB')).toBe('+442079460958');
});

test.each([
  'ada',
  'ada@',
  'ada@example',
  '555',
  'a@example.com, b@example.com',
  'ada@example.com\r\nBcc: eve@example.com',
])('%j is rejected', text => {
  expect(() => normalizeContact(text, 'US')).toThrow('Enter an email address');
});
