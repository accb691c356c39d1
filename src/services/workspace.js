import { createReadCache } from '../queries/readCache';
import { cacheSyncedRecord, invalidateChangedQueries } from '../queries/syncedActions';
import { createDraftsStore } from '../stores/drafts';
import { createLiveSignalsStore } from '../stores/liveSignals';
import { getOwnerKey } from '../stores/session';
import { createStoredValue, persistStore } from '../stores/storedValue';
import { createQueue } from '../sync/queue';
import { sendAction } from '../sync/sendAction';
import { createAttachments } from './attachments';
import { createAuthenticatedApi } from './authenticatedApi';
import { clearCaches } from './clearCaches';

/**
 * Creates everything that belongs to one signed-in installer. It holds only that installer's token
 * and storage keys, so it can never show or send another's work.
 */
export function createWorkspace(services, session) {
  const { apiUrl, adapters, reportError, networkStore } = services;
  const ownerKey = getOwnerKey(session);
  const createOwnValue = (name) => createStoredValue(adapters.storage, `${name}.${ownerKey}`);

  const authenticatedApi = createAuthenticatedApi(services, session);
  const { api, getToken } = authenticatedApi;
  const readCache = createReadCache(adapters.storage, `readCache.${ownerKey}`);
  const { queryClient } = readCache;
  const liveSignalsStore = createLiveSignalsStore();
  const draftsStore = createDraftsStore();
  const attachments = createAttachments({ apiUrl, getToken, ownerKey, files: adapters.files });
  const queue = createQueue({
    storedActions: createOwnValue('pendingActions'),
    networkStore,
    reportError,
    send: (action, onProgress) => sendAction({ api, files: adapters.files }, action, onProgress),
    onSynced(action, record) {
      cacheSyncedRecord(queryClient, action, record);
      invalidateChangedQueries(queryClient, action);
    },
  });
  let subscriptions = [];
  let isQueueRestored = false;

  function listFilesInUse() {
    const draftDocuments = Object.values(draftsStore.getState().vehicleDraft?.documents ?? {});
    return [...queue.store.getState().actions, ...draftDocuments].map(({ file }) => file?.name);
  }

  return {
    ...authenticatedApi,
    queryClient,
    queue,
    attachments,
    liveSignalsStore,
    draftsStore,

    /** Rejects if the pending actions can't be read, so that they are never overwritten. */
    async open() {
      subscriptions = await Promise.all([
        persistStore(draftsStore, createOwnValue('drafts'), reportError),
        persistStore(liveSignalsStore, createOwnValue('liveSignals'), reportError),
      ]);
      await readCache.restore().catch(reportError);
      await queue.start();
      isQueueRestored = true;
      await attachments.deleteUnusedFiles(listFilesInUse()).catch(reportError);
    },

    /** Clears what the server can give again. Pending actions and drafts stay for the next sign-in. */
    async close() {
      queue.stop();
      subscriptions.forEach((unsubscribe) => unsubscribe());
      await Promise.all([
        readCache.clear(),
        clearCaches(adapters),
        isQueueRestored && attachments.deleteUnusedFiles(listFilesInUse()),
      ]);
    },
  };
}
