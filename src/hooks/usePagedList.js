import { useIsFocused } from '@react-navigation/native';
import { hashKey, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';

import { useIsOnline } from '../context/services';
import { useWorkspace } from '../context/workspace';
import { buildPagedQuery, getLoadedItems, truncateList } from '../queries/pagedQuery';

/** Returns one of the API's lists in the form that PagedList draws. `items` is undefined until loaded. */
export function usePagedList(queryKey, fetchPage, filters) {
  const { queryClient } = useWorkspace();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const queryHash = hashKey(queryKey);

  function resetPages() {
    // Offline, the later pages could not be fetched again.
    if (isOnline) {
      truncateList(queryClient, queryKey, filters);
    }
  }

  // This effect must precede the query's, which starts the refetch.
  const resetPagesOnOpen = useEffectEvent(resetPages);
  useEffect(() => resetPagesOnOpen(), [queryHash]);

  const query = useInfiniteQuery({
    ...buildPagedQuery(queryKey, fetchPage, filters),
    enabled: isFocused,
  });
  const items = useMemo(() => query.data && getLoadedItems(query.data), [query.data]);

  return {
    items,
    error: query.error,
    hasMore: query.hasNextPage,
    loadMore: () => query.fetchNextPage({ cancelRefetch: false }),
    refetch() {
      resetPages();
      return query.refetch();
    },
  };
}
