// Each validate function returns the message to show under its field, or undefined when it is valid.
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { isValidSerial, normalizeCode } from './serials';

const EMAIL_PATTERN =
  /^[\w!#$%&'*+/=?^{|}~-]+(\.[\w!#$%&'*+/=?^{|}~-]+)*@([a-z0-9-]+\.)+[a-z0-9-]{2,}$/;
const MIN_YEAR = 1980;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTES = 72;

export function requireText(message) {
  return (text) => (text.trim() ? undefined : message);
}

export function normalizeEmail(text) {
  return text.trim().toLowerCase();
}

export function validateEmail(text) {
  return EMAIL_PATTERN.test(normalizeEmail(text))
    ? undefined
    : 'Enter an e-mail like name@example.com';
}

/** Returns a number, typed the local or the international way, in E.164 form, or null. */
export function parseMobile(text, regionCode) {
  const number = parsePhoneNumberFromString(text.trim(), {
    defaultCountry: regionCode ?? undefined,
    extract: false,
  });
  // A local number must match its country's patterns, or a typo would be stored under a wrong code.
  const isAcceptable = text.trim().startsWith('+') ? number?.isPossible() : number?.isValid();
  return isAcceptable ? number.number : null;
}

export function validateMobile(text, regionCode) {
  if (!text.trim()) {
    return "Enter the customer's mobile number";
  }
  return parseMobile(text, regionCode)
    ? undefined
    : 'Check the number, or start it with + and the country code';
}

export function validateRegistration(text) {
  const registration = normalizeCode(text);
  if (!/^[A-Z0-9]{4,12}$/.test(registration)) {
    return 'Use 4–12 letters and digits';
  }
  if (registration.length === 4 && /\s/.test(text.trim())) {
    return 'This looks incomplete. Type a 4-character plate without spaces.';
  }
  return undefined;
}

export function validateYear(text) {
  const maxYear = new Date().getFullYear() + 1;
  const isInRange = /^\d{4}$/.test(text) && Number(text) >= MIN_YEAR && Number(text) <= maxYear;
  return isInRange ? undefined : `Use ${MIN_YEAR}–${maxYear}`;
}

export function validateSerial(text) {
  return isValidSerial(normalizeCode(text)) ? undefined : 'A serial has 10–20 letters and digits';
}

export function validateNewPassword(text) {
  if ([...text].length < MIN_PASSWORD_LENGTH) {
    return `Use at least ${MIN_PASSWORD_LENGTH} characters`;
  }
  return new TextEncoder().encode(text).length > MAX_PASSWORD_BYTES
    ? 'Use a shorter password'
    : undefined;
}

export function requiresExpiry(documentKind) {
  return documentKind === 'insurance' || documentKind === 'permit';
}

export function validateExpiry(documentKind, expiresOn) {
  return requiresExpiry(documentKind) && !expiresOn
    ? 'Set the expiry date to save this document'
    : undefined;
}
