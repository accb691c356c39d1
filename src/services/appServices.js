import { createStore } from 'zustand';

import { createAuthApi } from '../api/auth';
import { createClient } from '../api/client';
import { createServerClockStore } from '../stores/serverClock';
import { createSessionStore, getOwnerKey } from '../stores/session';
import { createStoredValue, persistStore } from '../stores/storedValue';
import { clearCaches } from './clearCaches';
import { createWorkspace } from './workspace';

/** Creates what lives as long as the app, and opens a workspace for whoever signs in. */
export function createAppServices({ apiUrl, adapters }) {
  const reportError = adapters.crashReporter.captureException;
  const sessionStore = createSessionStore(adapters.secureStorage);
  const networkStore = createStore(() => ({ isOnline: true, type: 'unknown' }));
  const serverClockStore = createServerClockStore();
  const workspaceStore = createStore(() => ({
    isStarting: true,
    workspace: null,
    openError: null,
  }));
  const services = { apiUrl, adapters, reportError, sessionStore, networkStore, serverClockStore };
  let lastSwitch = Promise.resolve();
  // Unlike the store's value, this includes a workspace that failed to open.
  let workspace = null;

  // Switches run in sequence, so that two workspaces never write to storage at once.
  function switchWorkspace() {
    lastSwitch = lastSwitch.then(async () => {
      const isRetry = workspaceStore.getState().openError && sessionStore.getState().session;
      workspaceStore.setState({ workspace: null, openError: null });
      if (!isRetry) {
        await workspace?.close().catch(reportError);
      }
      workspaceStore.setState({ ...(await openWorkspace()), isStarting: false });
    });
    return lastSwitch;
  }

  async function openWorkspace() {
    const { session } = sessionStore.getState();
    try {
      workspace = session && createWorkspace(services, session);
      await workspace?.open();
      return { workspace };
    } catch (openError) {
      reportError(openError);
      return { openError };
    }
  }

  return {
    ...services,
    workspaceStore,
    reopenWorkspace: switchWorkspace,
    authApi: createAuthApi(createClient({ apiUrl })),

    async start() {
      // Waiting for the first state keeps an offline start from using up an action's attempt.
      const isNetworkKnown = new Promise((resolve) => {
        adapters.network.subscribe((state) => resolve(networkStore.setState(state)));
      });
      await Promise.all([
        isNetworkKnown,
        sessionStore.getState().restoreSession().catch(reportError),
        persistStore(
          serverClockStore,
          createStoredValue(adapters.storage, 'serverClock'),
          reportError,
        ),
      ]);
      // The app may have been killed during a sign-out, or the keystore may have lost the session.
      if (!sessionStore.getState().session) {
        clearCaches(adapters).catch(reportError);
      }
      sessionStore.subscribe(({ session }, previous) => {
        if (getOwnerKey(session) !== getOwnerKey(previous.session)) {
          switchWorkspace();
        }
      });
      await switchWorkspace();
    },

    async signOut() {
      const { session, clearSession } = sessionStore.getState();
      const authApi = createAuthApi(createClient({ apiUrl, getToken: () => session.token }));
      // Without a network, the server's session stays until it expires, but its token is gone.
      await Promise.all([clearSession(), Promise.allSettled([authApi.signOut()])]);
    },
  };
}
