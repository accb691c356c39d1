import { CUSTOMERS, DEVICES, VEHICLES } from './resources';

export function getRecordQueryKey(resource, key) {
  return [resource.name, 'record', key];
}

export function getListQueryKey(resource, filters) {
  return [resource.name, 'list', filters];
}

export function getInstallCheckQueryKey(checkId) {
  return ['installCheck', checkId];
}

export function getPhotosQueryKey(mappingId) {
  return ['photos', mappingId];
}

/** Returns every record of one kind that any cached list or detail holds, each at its newest. */
export function listCachedRecords(queryClient, resource) {
  const queries = queryClient.getQueryCache().findAll({ queryKey: [resource.name] });
  const recordsById = new Map();
  for (const { state } of queries.sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)) {
    const records = state.data?.pages?.flatMap((page) => page.items) ?? [state.data];
    for (const record of records.filter(Boolean)) {
      recordsById.set(record.id, { ...recordsById.get(record.id), ...record });
    }
  }
  return [...recordsById.values()].sort((a, b) =>
    resource.getSortText(a) < resource.getSortText(b) ? -1 : 1,
  );
}

export function findCachedRecord(queryClient, resource, key) {
  return listCachedRecords(queryClient, resource).find((record) => resource.hasKey(record, key));
}

function updateCachedLists(queryClient, resource, updateItems) {
  const lists = queryClient.getQueryCache().findAll({ queryKey: [resource.name, 'list'] });
  for (const { queryKey, state } of lists.filter((list) => list.state.data)) {
    const pages = state.data.pages.map((page) => ({ ...page, items: updateItems(page.items) }));
    // The list's other records are no newer than they were.
    queryClient.setQueryData(
      queryKey,
      { ...state.data, pages },
      { updatedAt: state.dataUpdatedAt },
    );
  }
}

/** Forgets a deleted record, so that it does not return when the phone is offline. */
export function removeCachedRecord(queryClient, resource, id) {
  queryClient.removeQueries({ queryKey: getRecordQueryKey(resource, id) });
  updateCachedLists(queryClient, resource, (items) => items.filter((item) => item.id !== id));
}

function cacheRecord(queryClient, resource, record, key = record.id) {
  queryClient.setQueryData(getRecordQueryKey(resource, key), record);
  updateCachedLists(queryClient, resource, (items) =>
    items.map((item) => (item.id === record.id ? record : item)),
  );
}

export function cacheDevice(queryClient, device) {
  cacheRecord(queryClient, DEVICES, device, device.serial);
}

/** Keeps a synced action's result, so that it stays on screen if the network is lost again. */
export function cacheSyncedRecord(queryClient, { type, recordId, payload }, record) {
  switch (type) {
    case 'createCustomer':
    case 'updateCustomer':
      cacheRecord(queryClient, CUSTOMERS, record);
      break;
    case 'createVehicle':
    case 'updateVehicle':
      cacheRecord(queryClient, VEHICLES, record);
      break;
    case 'createInstallPhoto':
      queryClient.setQueryData(getPhotosQueryKey(payload.mappingId), (list) => ({
        items: [...(list?.items ?? []).filter(({ kind }) => kind !== record.kind), record],
      }));
      break;
    default:
      queryClient.setQueryData(getRecordQueryKey(VEHICLES, payload.vehicleId), (vehicle) => {
        const others = vehicle?.documents.filter(
          ({ id }) => id !== recordId && id !== payload.replacesDocumentId,
        );
        return (
          vehicle && {
            ...vehicle,
            documents: type === 'deleteDocument' ? others : [record, ...others],
          }
        );
      });
  }
}
