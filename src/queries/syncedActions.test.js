import { QueryClient } from '@tanstack/react-query';

import { getPhotosQueryKey, getRecordQueryKey } from './queryKeys';
import { VEHICLES } from './resources';
import { cacheSyncedRecord } from './syncedActions';

let queryClient;

beforeEach(() => {
  queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
});

test.each([
  ['createDocument', 'new', undefined, ['new', 'old']],
  ['createDocument', 'new', 'old', ['new']],
  ['updateDocument', 'old', undefined, ['old']],
  ['deleteDocument', 'old', undefined, []],
])(
  '%s of %j, replacing %j, leaves the documents %j',
  (type, recordId, replacesDocumentId, expectedIds) => {
    const queryKey = getRecordQueryKey(VEHICLES, 'tanker');
    queryClient.setQueryData(queryKey, { id: 'tanker', documents: [{ id: 'old' }] });
    const payload = { vehicleId: 'tanker', replacesDocumentId };

    cacheSyncedRecord(queryClient, { type, recordId, payload }, { id: recordId });

    expect(queryClient.getQueryData(queryKey).documents.map(({ id }) => id)).toEqual(expectedIds);
  },
);

test.each([
  ['createInstallPhoto', 'new', 'device', ['old', 'new']],
  ['createInstallPhoto', 'new', 'wiring', ['new']],
  ['deleteInstallPhoto', 'old', 'wiring', []],
])('%s of %j, of kind %s, leaves the photos %j', (type, recordId, kind, expectedIds) => {
  const queryKey = getPhotosQueryKey('mapping');
  queryClient.setQueryData(queryKey, { items: [{ id: 'old', kind: 'wiring' }] });
  const payload = { mappingId: 'mapping', kind };

  cacheSyncedRecord(queryClient, { type, recordId, payload }, { id: recordId, kind });

  expect(queryClient.getQueryData(queryKey).items.map(({ id }) => id)).toEqual(expectedIds);
});
