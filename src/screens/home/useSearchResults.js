import { useQuery } from '@tanstack/react-query';

import { useIsOnline } from '../../context/services';
import { usePendingActions, useWorkspace } from '../../context/workspace';
import { listCachedRecords } from '../../queries/cachedRecords';
import { CUSTOMERS, DEVICES, VEHICLES } from '../../queries/resources';

const MAX_MATCH_COUNT = 10;

/** Searches the server, or the records on the phone when the server can't be reached. */
export function useSearchResults(search) {
  const { api, queryClient } = useWorkspace();
  const actions = usePendingActions();
  const query = useQuery({
    queryKey: ['search', search],
    queryFn: () => api.searchRecords(search),
    gcTime: 0,
  });
  const isFromCache = !useIsOnline() || query.error?.code === 'offline';

  function getMatches(resource) {
    const records = isFromCache
      ? listCachedRecords(queryClient, resource)
      : query.data[resource.name];
    return resource
      .applyActions(records, actions)
      .filter(
        (record) => (!isFromCache && !record.syncState) || resource.matches(record, { search }),
      )
      .slice(0, MAX_MATCH_COUNT);
  }

  const hasResults = isFromCache || query.data;
  return {
    data: hasResults && {
      devices: getMatches(DEVICES),
      vehicles: getMatches(VEHICLES),
      customers: getMatches(CUSTOMERS),
    },
    error: query.error,
    refetch: query.refetch,
    isFromCache,
  };
}
