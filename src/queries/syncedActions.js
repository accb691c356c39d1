// Updates the read cache once the server has applied a pending action.
import { cacheRecord } from './cachedRecords';
import { getPhotosQueryKey, getRecordQueryKey } from './queryKeys';
import { CUSTOMERS, DEVICES, VEHICLES } from './resources';

const RESOURCES = [CUSTOMERS, VEHICLES, DEVICES];
// An edit reaches every resource, since names and registrations are repeated in related records.
const CHANGED_RESOURCES_BY_ACTION_TYPE = {
  createCustomer: [CUSTOMERS],
  updateCustomer: RESOURCES,
  createVehicle: [CUSTOMERS, VEHICLES],
  updateVehicle: RESOURCES,
  createDocument: [VEHICLES],
  updateDocument: [VEHICLES],
  deleteDocument: [VEHICLES],
  createInstallPhoto: [],
  deleteInstallPhoto: [],
};

/** Invalidates every query apart from those of the resources that the action can't have changed. */
export function invalidateChangedQueries(queryClient, { type }) {
  const changed = CHANGED_RESOURCES_BY_ACTION_TYPE[type];
  const unchanged = RESOURCES.filter((resource) => !changed.includes(resource));
  // Invalidation does not restart a query's first request, whose response may predate the change.
  for (const { name } of changed) {
    queryClient.cancelQueries({ queryKey: [name], type: 'active' });
  }
  queryClient.invalidateQueries({
    predicate: ({ queryKey }) => !unchanged.some(({ name }) => name === queryKey[0]),
  });
}

/** Stores an action's result, so that it stays on screen if the network is lost again. */
export function cacheSyncedRecord(queryClient, action, record) {
  if (action.type.endsWith('Customer')) {
    cacheRecord(queryClient, CUSTOMERS, record);
  } else if (action.type.endsWith('Vehicle')) {
    cacheRecord(queryClient, VEHICLES, record);
  } else if (action.type.endsWith('Document')) {
    cacheDocument(queryClient, action, record);
  } else {
    cachePhoto(queryClient, action, record);
  }
}

function cacheDocument(queryClient, { type, recordId, payload }, document) {
  queryClient.setQueryData(getRecordQueryKey(VEHICLES, payload.vehicleId), (vehicle) => {
    if (!vehicle) {
      return undefined;
    }
    const others = vehicle.documents.filter(
      ({ id }) => id !== recordId && id !== payload.replacesDocumentId,
    );
    return { ...vehicle, documents: type === 'deleteDocument' ? others : [document, ...others] };
  });
}

function cachePhoto(queryClient, { type, recordId, payload }, photo) {
  queryClient.setQueryData(getPhotosQueryKey(payload.mappingId), ({ items } = { items: [] }) => ({
    items:
      type === 'deleteInstallPhoto'
        ? items.filter(({ id }) => id !== recordId)
        : [...items.filter(({ kind }) => kind !== photo.kind), photo],
  }));
}
