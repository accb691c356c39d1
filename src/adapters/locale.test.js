import { getLocales } from 'expo-localization';

import { locale } from './locale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  ['IN', 'IN'],
  ['419', null],
  ['', null],
  [null, null],
])('maps the system region %j to %j', (regionCode, expectedCode) => {
  getLocales.mockReturnValue([{ regionCode }]);

  expect(locale.getRegionCode()).toBe(expectedCode);
});
