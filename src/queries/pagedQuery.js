const SEARCH_RETENTION_MS = 5 * 60_000;

/** Returns the options of an infinite query on one of the API's lists. */
export function buildPagedQuery(queryKey, fetchPage, filters = {}) {
  return {
    queryKey,
    queryFn: ({ pageParam }) => fetchPage({ ...filters, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    // Each keystroke makes a query, so searches are not kept for good.
    gcTime: filters.search ? SEARCH_RETENTION_MS : Infinity,
  };
}
