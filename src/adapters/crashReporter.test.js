import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

function getSentryOptions() {
  createCrashReporter('https://key@sentry.example/1');
  return Sentry.init.mock.lastCall[0];
}

const getSentEvent = (event) => getSentryOptions().beforeSend(event);
const getSentException = (exception) =>
  getSentEvent({ exception: { values: [exception] } }).exception.values[0];

beforeEach(() => {
  jest.clearAllMocks();
});

test('does not use Sentry without a DSN', () => {
  createCrashReporter(undefined).captureException(new Error('failure'));

  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('disables breadcrumbs and personal data for native crash reports', () => {
  expect(getSentryOptions()).toMatchObject({ maxBreadcrumbs: 0, sendDefaultPii: false });
});

test.each([
  ['request headers', { request: { headers: { Authorization: 'secret' } } }],
  ['the user', { user: { id: 'secret' } }],
  ['breadcrumbs', { breadcrumbs: [{ type: 'http', data: { url: '/customers?search=secret' } }] }],
  ['the device name', { contexts: { device: { name: 'secret' } }, server_name: 'secret' }],
  [
    'device identifiers',
    { contexts: { device: { id: 'secret' }, app: { device_app_hash: 'secret' } } },
  ],
  ['axios error properties', { contexts: { AxiosError: { config: { data: 'secret' } } } }],
  ['a serialised rejection value', { extra: { __serialized__: { password: 'secret' } } }],
  ['mechanism data', { exception: { values: [{ mechanism: { data: { url: 'secret' } } }] } }],
  ['an e-mail address in the message', { message: 'Not sent to secret@customer.example' }],
])('omits %s', (_name, event) => {
  expect(JSON.stringify(getSentEvent(event))).not.toContain('secret');
});

test.each([
  'asha.rao@customer.example',
  '+91 98450 12345',
  '+919845012345',
  '356307042417529',
  'KA01AB1234',
  'KA-01-AB-1234',
  '12.9716',
  'Bearer secret',
  'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiJhIn0.signature',
  'https://api.example/customers?search=Asha',
  'geo:12.97,77.59?q=12.97,77.59(van)',
  '?search=Asha',
  '"Asha Rao"',
  '{"params":{"name":"Asha Rao"}}',
])('redacts %s in an error message', (text) => {
  expect(getSentException({ value: `Failed for ${text} twice` }).value).toBe(
    'Failed for [redacted] twice',
  );
});

test.each(["Cannot read property 'serial' of undefined", 'Request failed with status code 500'])(
  'keeps the error message: %s',
  (value) => {
    expect(getSentException({ value }).value).toBe(value);
  },
);

test('keeps the stack trace and mechanism of an uncaught error', () => {
  const exception = {
    type: 'TypeError',
    mechanism: { type: 'onerror', handled: false },
    stacktrace: { frames: [{ filename: 'app:///main.jsbundle', lineno: 1, colno: 123456 }] },
  };

  expect(getSentException(exception)).toEqual(exception);
});

test('keeps the release, phone model and system version', () => {
  const event = {
    release: 'com.trackwright.installer@1.0.0+1',
    contexts: { device: { model: 'Pixel 8' }, os: { name: 'Android', version: '15' } },
  };

  expect(getSentEvent(event)).toMatchObject(event);
});
