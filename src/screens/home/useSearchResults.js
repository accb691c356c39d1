import { useIsOnline } from '../../context/services';
import { usePendingActions, useWorkspace } from '../../context/workspace';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { useIsResponseSlow } from '../../hooks/useIsResponseSlow';
import { mergePendingRecords, searchLocalRecords } from '../../queries/listedRecords';
import { CUSTOMERS, DEVICES, VEHICLES } from '../../queries/resources';

export const MAX_MATCH_COUNT = 10;

/** Searches the server, or the records on the phone while the server is slow or unreachable. */
export function useSearchResults(search) {
  const { api, queryClient } = useWorkspace();
  const actions = usePendingActions();
  const query = useFocusedQuery({
    queryKey: ['search', search],
    queryFn: () => api.searchRecords(search),
    gcTime: 0,
  });
  const isSlow = useIsResponseSlow(query.isPending);
  const isFromCache = !useIsOnline() || isSlow || query.error?.code === 'offline';

  function getMatches(resource) {
    const records = isFromCache
      ? searchLocalRecords(queryClient, resource, actions, { search })
      : mergePendingRecords(resource, query.data[resource.name], actions, { search });
    return records.slice(0, MAX_MATCH_COUNT);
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
