const SEARCH_RETENTION_MS = 5 * 60_000;

/** Returns the options of an infinite query on one of the API's lists. */
export function buildPagedQuery(queryKey, fetchPage, filters = {}) {
  return {
    queryKey,
    queryFn: ({ pageParam }) => fetchPage({ ...filters, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    // A refetch requests every loaded page, so a scrolled list refetches only once invalidated.
    staleTime: (query) => (query.state.data?.pages.length > 1 ? Infinity : 0),
    // Each keystroke creates a query, so searches expire.
    gcTime: filters.search ? SEARCH_RETENTION_MS : Infinity,
  };
}

/** Drops all pages but the first, so that the next refetch makes one request. */
export function dropLaterPages(queryClient, queryKey) {
  const { data, dataUpdatedAt } = queryClient.getQueryState(queryKey) ?? {};
  if (data?.pages.length > 1) {
    queryClient.setQueryData(
      queryKey,
      { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
      { updatedAt: dataUpdatedAt },
    );
  }
}
