import { listCachedRecords } from './cachedRecords';

/** Applies the pending actions to records that the server has already matched against `filters`. */
export function mergePendingRecords(resource, records, actions, filters) {
  return resource
    .applyActions(records, actions)
    .filter((record) => !record.syncState || resource.matches(record, filters));
}

/** Returns the cached and the pending records that match `filters`. */
export function searchLocalRecords(queryClient, resource, actions, filters) {
  return resource
    .applyActions(listCachedRecords(queryClient, resource), actions)
    .filter((record) => resource.matches(record, filters));
}
