import { useEffect } from 'react';

import { useServices } from '../context/services';
import { useWorkspace } from '../context/workspace';
import { buildPagedQuery, MAX_PAGE_SIZE } from '../queries/pagedQuery';
import { getListQueryKey } from '../queries/queryKeys';
import { CUSTOMERS, DEVICES, VEHICLES } from '../queries/resources';
import { subscribeToForeground } from '../utils/appState';

const PREFETCH_STALE_TIME_MS = 15 * 60_000;

function prefetchList({ api, queryClient }, resource, filters) {
  const params = { ...filters, limit: MAX_PAGE_SIZE };
  const fetchPage = (pageParams) => resource.fetchPage(api, pageParams);
  return queryClient.infiniteQuery({
    ...buildPagedQuery(getListQueryKey(resource, params), fetchPage, params),
    staleTime: PREFETCH_STALE_TIME_MS,
  });
}

/** Fetches what an install needs, so that one can start offline. A failure keeps the last values. */
function prefetchData(workspace) {
  return Promise.allSettled([
    workspace.api.getProfile().then(workspace.updateSession),
    prefetchList(workspace, CUSTOMERS),
    prefetchList(workspace, VEHICLES),
    prefetchList(workspace, DEVICES, { status: 'unassigned' }),
  ]);
}

/** Refreshes the profile and the read cache at start-up, in the foreground and on a new network. */
export function useBackgroundRefresh() {
  const { networkStore } = useServices();
  const workspace = useWorkspace();

  useEffect(() => {
    function refetchIfOnline() {
      if (networkStore.getState().isOnline) {
        workspace.queryClient.refetchQueries({ type: 'active' });
        prefetchData(workspace);
      }
    }

    prefetchData(workspace);
    const subscriptions = [
      networkStore.subscribe(refetchIfOnline),
      subscribeToForeground(refetchIfOnline),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [workspace, networkStore]);
}
