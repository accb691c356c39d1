import { replaceEqualDeep } from '@tanstack/react-query';

const DEFAULT_PAGE_SIZE = 30;
export const MAX_PAGE_SIZE = 200;
const SCROLLED_LIST_STALE_TIME_MS = 5 * 60_000;
const SEARCH_RETENTION_MS = 5 * 60_000;

export function getLoadedItems(data) {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

function buildSinglePageData(items, nextCursor) {
  return { pages: [{ items, nextCursor }], pageParams: [null] };
}

// The library refetches a list with one request for each cached page, so only one page is cached.
function joinPages(previousData, data) {
  const joined = buildSinglePageData(getLoadedItems(data), data.pages.at(-1).nextCursor);
  return replaceEqualDeep(previousData, joined);
}

/** Resolves to one page of up to `itemCount` items, in as few requests as the API allows. */
async function fetchItems(fetchPage, params, itemCount) {
  const page = await fetchPage({ ...params, limit: Math.min(itemCount, MAX_PAGE_SIZE) });
  if (itemCount <= MAX_PAGE_SIZE || !page.nextCursor) {
    return page;
  }
  const nextParams = { ...params, cursor: page.nextCursor };
  const rest = await fetchItems(fetchPage, nextParams, itemCount - MAX_PAGE_SIZE);
  return { items: [...page.items, ...rest.items], nextCursor: rest.nextCursor };
}

/** Returns the options of an infinite query on one of the API's lists. */
export function buildPagedQuery(
  queryKey,
  fetchPage,
  { limit = DEFAULT_PAGE_SIZE, ...filters } = {},
) {
  return {
    queryKey,
    queryFn({ client, pageParam: cursor }) {
      // A refetch covers every loaded item, so that the scroll position stays.
      const refetchedCount = cursor ? 0 : getLoadedItems(client.getQueryData(queryKey)).length;
      return fetchItems(fetchPage, { ...filters, cursor }, Math.max(limit, refetchedCount));
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    structuralSharing: joinPages,
    staleTime: ({ state }) =>
      getLoadedItems(state.data).length > limit ? SCROLLED_LIST_STALE_TIME_MS : 0,
    // Each keystroke creates a query, so searches expire.
    gcTime: filters.search ? SEARCH_RETENTION_MS : Infinity,
  };
}

/** Cuts a list to one page's items ahead of a refetch, which restores `nextCursor`. */
export function truncateList(queryClient, queryKey, { limit = DEFAULT_PAGE_SIZE } = {}) {
  const { data, dataUpdatedAt } = queryClient.getQueryState(queryKey) ?? {};
  const items = getLoadedItems(data);
  if (items.length > limit) {
    queryClient.setQueryData(queryKey, buildSinglePageData(items.slice(0, limit), null), {
      updatedAt: dataUpdatedAt,
    });
  }
}
