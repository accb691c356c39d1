import { resolveApiUrl } from './apiUrl';

test("development uses the dev server on Metro's host", () => {
  expect(resolveApiUrl({ metroHostUri: 'laptop.example:8081', isDevelopment: true })).toBe(
    'http://laptop.example:8080',
  );
});

test('a release uses API_URL without its trailing slash', () => {
  expect(resolveApiUrl({ configuredUrl: 'https://api.example/', isDevelopment: false })).toBe(
    'https://api.example',
  );
});

test.each(['http://api.example', undefined])(
  'a release refuses the address %s',
  (configuredUrl) => {
    expect(() => resolveApiUrl({ configuredUrl, isDevelopment: false })).toThrow(
      'needs an https API_URL',
    );
  },
);
