import { serializeWithinLimit } from './readCache';

function listStoredKeys(sizesByKey, maxCharacters) {
  const queries = Object.entries(sizesByKey).map(([queryKey, size], index) => ({
    queryKey,
    state: { data: 'x'.repeat(size), dataUpdatedAt: index },
  }));
  const stored = JSON.parse(serializeWithinLimit({ clientState: { queries } }, maxCharacters));
  return stored.clientState.queries.map((query) => query.queryKey);
}

test('the oldest queries are left out once the limit is reached', () => {
  expect(listStoredKeys({ oldest: 1000, older: 1000, newest: 1000 }, 2500)).toEqual([
    'newest',
    'older',
  ]);
});

test('one oversized query does not displace the others', () => {
  expect(listStoredKeys({ small: 1000, oversized: 9000 }, 2500)).toEqual(['small']);
});
