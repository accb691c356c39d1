import { replaceEqualDeep } from '@tanstack/react-query';

import { getRecordQueryKey } from './queryKeys';
import { CUSTOMERS, DEVICES, VEHICLES } from './resources';

/** Returns a resource's list and record queries that have data, least recently fetched first. */
function findCachedQueries(queryClient, resource) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [resource.name], predicate: (query) => query.state.data !== undefined })
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt);
}

function collectNewestRecords(queryClient, resource) {
  const records = findCachedQueries(queryClient, resource).flatMap(
    ({ state: { data } }) => data.pages?.flatMap((page) => page.items) ?? data,
  );
  // Copies are not merged, because the API omits a field such as `mapping` once it has ended.
  return [...new Map(records.map((record) => [record.id, record])).values()];
}

/** Returns the newest cached copy of each of a resource's records, in list order. */
export function listCachedRecords(queryClient, resource) {
  return collectNewestRecords(queryClient, resource).sort((a, b) =>
    resource.getSortText(a) < resource.getSortText(b) ? -1 : 1,
  );
}

export function findCachedRecord(queryClient, resource, key) {
  return collectNewestRecords(queryClient, resource).find((record) => resource.hasKey(record, key));
}

/** Maps the records of each of a resource's cached queries through `updateRecords`. */
function updateCachedRecords(queryClient, resource, updateRecords) {
  for (const { queryKey, state } of findCachedQueries(queryClient, resource)) {
    const pages = state.data.pages?.map((page) => ({ ...page, items: updateRecords(page.items) }));
    const data = pages ? { ...state.data, pages } : updateRecords([state.data])[0];
    // Each write dehydrates the whole cache for the persister, so unchanged queries are skipped.
    if (replaceEqualDeep(state.data, data) === state.data) {
      continue;
    }
    // The query's other records and fields are no newer than they were.
    queryClient.setQueryData(queryKey, data, { updatedAt: state.dataUpdatedAt });
    // Setting data also resets this flag, which a hidden list needs to refetch later.
    if (state.isInvalidated) {
      queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
    }
  }
}

/** Removes a deleted record, so that it does not return when the phone is offline. */
export function removeCachedRecord(queryClient, resource, id) {
  queryClient.removeQueries({ queryKey: getRecordQueryKey(resource, id) });
  updateCachedRecords(queryClient, resource, (records) =>
    records.filter((record) => record.id !== id),
  );
}

/** Stores a record, and replaces its copies in the cached lists. */
export function cacheRecord(queryClient, resource, record, key = record.id) {
  updateCachedRecords(queryClient, resource, (records) =>
    records.map((other) => (other.id === record.id ? record : other)),
  );
  queryClient.setQueryData(getRecordQueryKey(resource, key), record);
}

export function cacheCustomer(queryClient, customer) {
  cacheRecord(queryClient, CUSTOMERS, customer);
}

/** Stores a device, and updates `fittedDevice` of the vehicles that it has left or joined. */
export function cacheDevice(queryClient, device) {
  cacheRecord(queryClient, DEVICES, device, device.serial);
  updateCachedRecords(queryClient, VEHICLES, (vehicles) =>
    vehicles.map((vehicle) => updateFittedDevice(vehicle, device)),
  );
}

function updateFittedDevice(vehicle, { serial, model, lastSeenAt, mapping }) {
  if (vehicle.id === mapping?.vehicleId) {
    const { id: mappingId, installCheckPassed } = mapping;
    return {
      ...vehicle,
      fittedDevice: { mappingId, serial, model, lastSeenAt, installCheckPassed },
    };
  }
  return vehicle.fittedDevice?.serial === serial
    ? { ...vehicle, fittedDevice: undefined }
    : vehicle;
}
