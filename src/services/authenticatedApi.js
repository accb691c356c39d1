import { createStore } from 'zustand';

import { createApi } from '../api';
import { createClient } from '../api/client';

/** Binds the API to one installer's token, and signs them out when the server rejects it. */
export function createAuthenticatedApi(services, session) {
  const { apiUrl, adapters, reportError, sessionStore, networkStore, serverClockStore } = services;
  const profileStore = createStore(() => session);
  const getToken = () => profileStore.getState().token;
  const isCurrentToken = (token) => sessionStore.getState().session?.token === token;
  let passwordChange = null;

  const api = createApi(
    createClient({
      apiUrl,
      getToken,
      onServerTime: serverClockStore.getState().observeServerTime,
      onTokenRejected: (token) => expireSession(token).catch(reportError),
      onNoResponse() {
        if (networkStore.getState().isOnline) {
          adapters.network.probeReachability();
        }
      },
    }),
  );

  async function expireSession(rejectedToken) {
    // A password change revokes the old token before its response delivers the new one.
    await Promise.allSettled([passwordChange]);
    if (isCurrentToken(rejectedToken)) {
      await sessionStore.getState().clearSession({ expiredEmail: session.installer.email });
    }
  }

  /** Stores a newer profile or token, unless this installer has signed out meanwhile. */
  async function updateSession(changes) {
    if (isCurrentToken(getToken())) {
      profileStore.setState(changes);
      await sessionStore.getState().saveSession(profileStore.getState());
    }
  }

  function changePassword(change) {
    passwordChange = api.changePassword(change).then(updateSession);
    return passwordChange;
  }

  return { api, profileStore, getToken, updateSession, changePassword };
}
