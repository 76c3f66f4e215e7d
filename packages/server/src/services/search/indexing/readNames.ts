// Reads the names of a map element from its tags.
import type { Tags } from '../../cities/mapData.ts';

// Two street names and a separator must fit in a place's 300-character label.
const MAX_NAME_LENGTH = 140;
const ALTERNATIVE_NAME_KEY =
  /^(name|(alt|short|official|old|loc|reg|nat|int)_name(:[a-z]{2,3})?|name:[a-z]{2,3}([-_]\w+)?|iata|icao|brand)$/;

/** Keeps the first of several names, without the characters that PostgreSQL cannot store. */
export function cleanName(name = ''): string {
  return name
    .replace(/;.*/s, '')
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
}

export function readAlternativeNames(tags: Tags): string[] {
  return Object.entries(tags)
    .filter(([key]) => ALTERNATIVE_NAME_KEY.test(key))
    .flatMap(([, value]) => value.split(';'))
    .map(name => cleanName(name))
    .filter(name => name !== '' && name !== cleanName(tags.name));
}
