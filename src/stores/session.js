import { createStore } from 'zustand';

import { createStoredValue } from './storedValue';

/** Returns the key that separates one installer's data from another's on a shared phone. */
export function getOwnerKey(session) {
  return session && `${session.dealer.id}.${session.installer.id}`;
}

/** Holds the API's Session, which is kept in secure storage so that the app can start offline. */
export function createSessionStore(secureStorage) {
  const storedSession = createStoredValue(secureStorage, 'session');

  return createStore((set) => ({
    session: null,
    /** The e-mail of a session that the server ended, for the sign-in screen. */
    expiredEmail: null,

    async restoreSession() {
      set({ session: await storedSession.read() });
    },

    async saveSession(session) {
      set({ session, expiredEmail: null });
      await storedSession.write(session);
    },

    async clearSession({ expiredEmail = null } = {}) {
      set({ session: null, expiredEmail });
      await storedSession.remove();
    },
  }));
}
