import emails from '../../testdata/emails.json';
import registrations from '../../testdata/registrations.json';
import { normalizeCode } from './serials';
import {
  normalizeEmail,
  parseMobile,
  validateEmail,
  validateExpiry,
  validateMobile,
  validateNewPassword,
  validateRegistration,
  validateYear,
} from './validation';

test.each(registrations)('registration "$input" is stored as $expected', ({ input, expected }) => {
  expect(validateRegistration(input) ? null : normalizeCode(input)).toBe(expected);
});

test.each(emails)('e-mail "$input" is stored as $expected', ({ input, expected }) => {
  expect(validateEmail(input) ? null : normalizeEmail(input)).toBe(expected);
});

test.each([
  ['90000 00104', 'IN', '+919000000104'],
  ['090000-00104', 'IN', '+919000000104'],
  ['+91 90000 00104', 'US', '+919000000104'],
  ['+91 90000 00104', null, '+919000000104'],
  ['(202) 555-0143', 'US', '+12025550143'],
  ['90000 00104', 'US', null],
  ['90000 00104', null, null],
  ['12345', 'IN', null],
])('mobile "%s" in region %s is stored as %s', (text, regionCode, expected) => {
  expect(parseMobile(text, regionCode)).toBe(expected);
});

test('an empty mobile is asked for, not called wrong', () => {
  expect(validateMobile(' ', 'IN')).toBe("Enter the customer's mobile number");
});

test.each([
  ['1979', false],
  ['1980', true],
  ['2028', true],
  ['2029', false],
  ['24', false],
])('in 2027, the validity of year %s is %s', (text, isValid) => {
  jest.useFakeTimers({ now: new Date(2027, 5, 1) });

  expect(validateYear(text) === undefined).toBe(isValid);
});

test.each([
  ['insurance', false],
  ['permit', false],
  ['fitness', true],
])('the validity of %s without an expiry date is %s', (kind, isValid) => {
  expect(validateExpiry(kind, null) === undefined).toBe(isValid);
});

test.each([
  ['7 characters', 'a'.repeat(7), false],
  ['72 bytes', 'a'.repeat(72), true],
  ['74 bytes in 37 characters', 'é'.repeat(37), false],
])('a password of %s', (_, password, isValid) => {
  expect(validateNewPassword(password) === undefined).toBe(isValid);
});
