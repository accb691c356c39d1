import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { buildPagedQuery } from '../queries/pagedQuery';

/** Returns one of the API's lists in the form that PagedList draws. `items` is undefined until loaded. */
export function usePagedList(queryKey, fetchPage, filters) {
  const query = useInfiniteQuery(buildPagedQuery(queryKey, fetchPage, filters));
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);

  return {
    items,
    error: query.error,
    hasMore: query.hasNextPage,
    refetch: query.refetch,
    loadMore: () => query.fetchNextPage({ cancelRefetch: false }),
  };
}
