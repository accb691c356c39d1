import { useEffect, useMemo } from 'react';

import { useIsOnline } from '../context/services';
import { usePendingActions, useWorkspace } from '../context/workspace';
import { findCachedRecord, removeCachedRecord } from '../queries/cachedRecords';
import { mergePendingRecords, searchLocalRecords } from '../queries/listedRecords';
import { getListQueryKey, getRecordQueryKey } from '../queries/queryKeys';
import { AppError } from '../utils/errors';
import { useFocusedQuery } from './useFocusedQuery';
import { useIsResponseSlow } from './useIsResponseSlow';
import { usePagedList } from './usePagedList';

const OFFLINE_ERROR = new AppError('offline');

/**
 * Returns a list of customers, vehicles or devices, with the pending actions applied. While the
 * server is slow or unreachable, it filters the records that the phone has seen.
 */
export function useRecordList(resource, { search, status, attention, customerId } = {}) {
  const { api, queryClient } = useWorkspace();
  const actions = usePendingActions();
  const filters = useMemo(
    () => ({ search, status, attention, customerId }),
    [search, status, attention, customerId],
  );
  const list = usePagedList(
    getListQueryKey(resource, filters),
    (params) => resource.fetchPage(api, params),
    filters,
  );
  const error = useIsOnline() ? list.error : OFFLINE_ERROR;
  const isSlow = useIsResponseSlow(!list.items);
  const isFromCache = isSlow || error?.code === 'offline' || (error !== null && !list.items);

  const items = useMemo(() => {
    if (!isFromCache) {
      return list.items && mergePendingRecords(resource, list.items, actions, filters);
    }
    const matches = searchLocalRecords(queryClient, resource, actions, filters);
    // Only the server can say that there is no match.
    return matches.length > 0 || list.items ? matches : undefined;
  }, [isFromCache, list.items, resource, actions, filters, queryClient]);

  return { ...list, items, error, hasMore: list.hasMore && !isFromCache };
}

/** Returns one customer, vehicle or device in the same way. `data` is undefined until it is known. */
export function useRecord(resource, key) {
  const { api, queryClient } = useWorkspace();
  const actions = usePendingActions();
  const isLocal = resource.applyActions([], actions).some((record) => resource.hasKey(record, key));
  const {
    data: fetched,
    error,
    refetch,
  } = useFocusedQuery({
    queryKey: getRecordQueryKey(resource, key),
    queryFn: () => resource.fetchRecord(api, key),
    enabled: !isLocal,
  });
  const isDeleted = error?.code === 'not_found' && !isLocal;

  // A record that a colleague deleted leaves the cache once its error is off the screen.
  useEffect(
    () => () => {
      const state = queryClient.getQueryState(getRecordQueryKey(resource, key));
      if (state?.error?.code === 'not_found') {
        removeCachedRecord(queryClient, resource, key);
      }
    },
    [queryClient, resource, key],
  );

  const data = useMemo(() => {
    const stored = isDeleted
      ? undefined
      : (fetched ?? findCachedRecord(queryClient, resource, key));
    return resource
      .applyActions(stored ? [stored] : [], actions)
      .find((record) => resource.hasKey(record, key));
  }, [isDeleted, fetched, queryClient, resource, key, actions]);

  return { data, error: useIsOnline() ? error : OFFLINE_ERROR, refetch };
}
