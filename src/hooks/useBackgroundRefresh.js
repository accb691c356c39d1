import { useEffect } from 'react';

import { useServices } from '../context/services';
import { useWorkspace } from '../context/workspace';
import { buildPagedQuery } from '../queries/pagedQuery';
import { getListQueryKey } from '../queries/queryKeys';
import { CUSTOMERS, DEVICES, VEHICLES } from '../queries/resources';
import { subscribeToForeground } from '../utils/subscribeToForeground';

const PREFETCH_SIZE = 200;
// What an install needs, fetched ahead so that it can start without a signal.
const PREFETCHED_LISTS = [
  [CUSTOMERS, { limit: PREFETCH_SIZE }],
  [VEHICLES, { limit: PREFETCH_SIZE }],
  [DEVICES, { limit: PREFETCH_SIZE, status: 'unassigned' }],
];

/** Refreshes the profile and the read cache at start-up, in the foreground and on a new network. */
export function useBackgroundRefresh() {
  const { networkStore } = useServices();
  const { api, queryClient, updateSession } = useWorkspace();

  useEffect(() => {
    // A failure leaves the last values in place until the next refresh.
    function prefetchData() {
      return Promise.allSettled([
        api.getProfile().then(updateSession),
        ...PREFETCHED_LISTS.map(([resource, filters]) =>
          queryClient.prefetchInfiniteQuery(
            buildPagedQuery(
              getListQueryKey(resource, filters),
              (params) => resource.fetchPage(api, params),
              filters,
            ),
          ),
        ),
      ]);
    }

    function refreshData() {
      if (networkStore.getState().isOnline) {
        queryClient.invalidateQueries();
        prefetchData();
      }
    }

    prefetchData();
    const subscriptions = [networkStore.subscribe(refreshData), subscribeToForeground(refreshData)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [api, queryClient, updateSession, networkStore]);
}
