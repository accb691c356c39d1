import { QueryClient } from '@tanstack/react-query';

import { cacheDevice, findCachedRecord } from './cachedRecords';
import { getListQueryKey } from './queryKeys';
import { DEVICES, VEHICLES } from './resources';

const DEVICE = { id: 'device', serial: '356307042417529' };

let queryClient;

function cacheList(resource, items, { filters = {}, updatedAt } = {}) {
  queryClient.setQueryData(
    getListQueryKey(resource, filters),
    { pages: [{ items }] },
    { updatedAt },
  );
}

beforeEach(() => {
  queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
});

test('an ended mapping does not return from an older copy of the device', () => {
  cacheList(DEVICES, [{ ...DEVICE, mapping: { id: 'ended' } }], {
    filters: { status: 'installed' },
    updatedAt: 1,
  });
  cacheList(DEVICES, [DEVICE], { updatedAt: 2 });

  expect(findCachedRecord(queryClient, DEVICES, DEVICE.serial)).toEqual(DEVICE);
});

describe('caching a moved device', () => {
  beforeEach(() => {
    cacheList(VEHICLES, [{ id: 'old', fittedDevice: DEVICE }, { id: 'new' }]);
    queryClient.invalidateQueries();
    cacheDevice(queryClient, { ...DEVICE, mapping: { id: 'mapping', vehicleId: 'new' } });
  });

  test('removes it from the old vehicle', () => {
    expect(findCachedRecord(queryClient, VEHICLES, 'old').fittedDevice).toBeUndefined();
  });

  test('adds it to the new vehicle', () => {
    expect(findCachedRecord(queryClient, VEHICLES, 'new').fittedDevice).toEqual({
      mappingId: 'mapping',
      serial: DEVICE.serial,
    });
  });

  test('leaves an invalidated list invalidated', () => {
    expect(queryClient.getQueryState(getListQueryKey(VEHICLES, {})).isInvalidated).toBe(true);
  });
});
