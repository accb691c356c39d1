import { Platform } from 'react-native';

import { buildDialerUrl, buildMailUrl, buildMapUrl } from './linkUrls';

test.each([
  ['ios', 'maps://?ll=12.97,-77.59&q=R%26D%20(van)'],
  ['android', 'geo:12.97,-77.59?q=12.97,-77.59(R%26D%20van)'],
])('encodes the map label on %s', (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(buildMapUrl({ lat: 12.97, lon: -77.59, label: 'R&D (van)' })).toBe(expectedUrl);
});

test('removes formatting from a phone number', () => {
  expect(buildDialerUrl('+91 (98450) 12-345')).toBe('tel:+919845012345');
});

test('encodes reserved characters in an e-mail address', () => {
  expect(buildMailUrl('fleet+a?b@customer.example')).toBe('mailto:fleet%2Ba%3Fb@customer.example');
});
