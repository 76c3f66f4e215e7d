// Reduces the ways people type an email address or phone number to one form.
import {
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js';
import { createInvalidFieldError } from '../errors.ts';

// Spaces, and the invisible direction marks that copied contacts carry.
const IGNORED_CHARACTERS = /[\s\p{Cf}]/gu;
const EMAIL_ADDRESS =
  /^[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]{1,64}@(?:[\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;

function removeIgnoredCharacters(text: string): string {
  return text.normalize('NFKC').replace(IGNORED_CHARACTERS, '');
}

/** Returns the E.164 form, or null. */
export function parsePhoneNumber(
  text: string,
  defaultCountry: CountryCode
): string | null {
  const digits = removeIgnoredCharacters(text).replace(/^tel:|[()]/gi, '');
  // "00" is the usual international prefix, even where defaultCountry has another.
  for (const candidate of [digits, digits.replace(/^00/, '+')]) {
    const phoneNumber = parsePhoneNumberFromString(candidate, {
      defaultCountry,
      extract: false,
    });
    if (phoneNumber?.isPossible()) {
      return phoneNumber.number;
    }
  }
  return null;
}

function parseEmailAddress(text: string): string | null {
  const address = removeIgnoredCharacters(text)
    .toLowerCase()
    .replace(/^mailto:|^[<([]|[>)\]]$/g, '');
  return EMAIL_ADDRESS.test(address) ? address : null;
}

export function normalizeContact(
  text: string,
  defaultCountry: CountryCode
): string {
  const contact =
    parseEmailAddress(text) ?? parsePhoneNumber(text, defaultCountry);
  if (!contact) {
    throw createInvalidFieldError(
      'contact',
      'Enter an email address, or a phone number with its country code.'
    );
  }
  return contact;
}

/** Groups the digits of an E.164 number, and returns an email address unchanged. */
export function formatContact(contact: string): string {
  const phoneNumber = parsePhoneNumberFromString(contact, { extract: false });
  return phoneNumber?.formatInternational() ?? contact;
}
