import { createStore } from 'zustand';

/**
 * @typedef {object} PendingAction
 * @property {string} id Also the idempotency key of an edit.
 * @property {string} type The API operation.
 * @property {string} recordId The record that it creates or changes.
 * @property {object} payload
 * @property {{ name: string, mime: string, size: number }} [file] A file in the app's own directory.
 * @property {{ subject: string, kind?: string, customerName?: string }} display What screens call it.
 * @property {string} createdAt
 * @property {number} attempts
 * @property {{ code: string, details: object, isRefusal: boolean } | null} failure
 */

/** Holds one installer's pending actions. The state changes only after storage has. */
export function createPendingActionsStore(storedActions) {
  let lastWrite = Promise.resolve();

  return createStore((set, get) => ({
    /** @type {PendingAction[]} */
    actions: [],
    /** The sent fraction of each request in flight. */
    progressByActionId: {},

    /** An undefined `progress` means that the action's request has ended. */
    setProgress(actionId, progress) {
      set({ progressByActionId: { ...get().progressByActionId, [actionId]: progress } });
    },

    async restoreActions() {
      set({ actions: (await storedActions.read()) ?? [] });
    },

    /** Updates run in sequence, so that `getNextActions` always starts from the stored list. */
    updateActions(getNextActions) {
      const write = lastWrite.then(async () => {
        const actions = getNextActions(get().actions);
        await storedActions.write(actions);
        set({ actions });
      });
      lastWrite = Promise.allSettled([write]);
      return write;
    },
  }));
}
