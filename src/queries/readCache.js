import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

// Android's AsyncStorage holds 6 MB, and about 2 MB per key. A character takes up to 3 bytes, so
// this leaves the pending actions at least 4 MB.
const MAX_STORED_CHARACTERS = 600_000;
// Change this when a response's shape changes, to discard stored responses.
const CACHE_VERSION = '1';

/** Keeps the most recently fetched queries that fit within `maxCharacters`. */
export function serializeWithinLimit(persistedClient, maxCharacters = MAX_STORED_CHARACTERS) {
  let remaining = maxCharacters;
  const queries = [...persistedClient.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => ({ ...query, state: { ...query.state, status: 'success', error: null } }))
    .filter((query) => {
      const { length } = JSON.stringify(query);
      const fits = length <= remaining;
      remaining -= fits ? length : 0;
      return fits;
    });
  return JSON.stringify({ ...persistedClient, clientState: { mutations: [], queries } });
}

/** The responses that the app last saw, kept on the phone for use without a network. */
export function createReadCache(storage, key) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // A request without a network fails, which screens show, instead of pausing unseen.
        networkMode: 'always',
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < 1 && error.status >= 500,
      },
    },
  });
  let unsubscribe;
  const persister = createAsyncStoragePersister({ storage, key, serialize: serializeWithinLimit });
  const persistOptions = {
    queryClient,
    persister,
    maxAge: Infinity,
    buster: CACHE_VERSION,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined && query.gcTime === Infinity,
    },
  };

  return {
    queryClient,

    /** Rejects if the stored cache is corrupt. Later responses are stored in either case. */
    async restore() {
      try {
        await persistQueryClientRestore(persistOptions);
      } finally {
        unsubscribe = persistQueryClientSubscribe(persistOptions);
      }
    },

    async clear() {
      unsubscribe?.();
      queryClient.clear();
      await persister.removeClient();
    },
  };
}
