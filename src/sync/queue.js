import { createPendingActionsStore } from '../stores/pendingActions';
import { generateId } from '../utils/records';
import {
  appendAction,
  getBlockedActions,
  getDependents,
  repointActions,
  setAttemptState,
} from './actionOrder';
import { createSender } from './sender';

// How long a form waits for the server before it leaves its action to sync in the background.
const SUBMIT_TIMEOUT_MS = 8000;

/** The one path for every create and edit, online or not. */
export function createQueue({ storedActions, networkStore, send, onSynced, reportError }) {
  const store = createPendingActionsStore(storedActions);
  const { restoreActions, updateActions } = store.getState();
  const outcomeListeners = new Map();
  const sender = createSender({
    store,
    networkStore,
    send,
    onSynced,
    reportError,
    onAttempted: (action, outcome) => outcomeListeners.get(action.id)?.(outcome),
  });

  /** Stores actions. Rejects, with nothing changed, if the phone's storage refuses them. */
  function enqueue(...inputs) {
    const createdAt = new Date().toISOString();
    const added = inputs.map((input) => ({
      id: generateId(),
      ...input,
      createdAt,
      attempts: 0,
      failure: null,
    }));
    return updateActions((actions) => added.reduce(appendAction, actions));
  }

  function canSendNow(id) {
    const { actions } = store.getState();
    const action = actions.find((other) => other.id === id);
    return (
      networkStore.getState().isOnline && action && !getBlockedActions(actions).includes(action)
    );
  }

  /** Removes an action, and those that need its record. */
  function discard(discarded) {
    return updateActions((actions) => {
      const dependents = getDependents(actions, discarded);
      return actions.filter((action) => action.id !== discarded.id && !dependents.includes(action));
    });
  }

  async function waitForFirstOutcome(id, storeActions) {
    let timer;
    const outcome = new Promise((resolve) => {
      outcomeListeners.set(id, resolve);
      timer = setTimeout(() => resolve({}), SUBMIT_TIMEOUT_MS);
    });
    try {
      await storeActions();
      return canSendNow(id) ? await outcome : {};
    } finally {
      clearTimeout(timer);
      outcomeListeners.delete(id);
    }
  }

  /**
   * Stores a form's action and waits briefly for the server.
   *
   * @param {object} [options]
   * @param {object[]} [options.dependents] Actions on the new record, stored in the same write.
   * @param {() => void} [options.onStored] Called once the actions would survive a restart.
   * @returns {Promise<object | null>} The server's record, or null if the action is still queued.
   *   If the server refuses it, it leaves the queue and this rejects, for the form to show why.
   */
  async function submit(input, { dependents = [], onStored } = {}) {
    const action = { ...input, id: generateId() };
    const { record = null, error } = await waitForFirstOutcome(action.id, () =>
      enqueue(action, ...dependents).then(onStored),
    );
    if (error && !error.isRetryable && error.status !== 401) {
      await discard(action);
      throw error;
    }
    return record;
  }

  return {
    store,
    enqueue,
    submit,
    discard,
    stop: sender.stop,

    async start() {
      await restoreActions();
      sender.start();
    },

    retry: ({ id }) =>
      updateActions((actions) => setAttemptState(actions, id, { attempts: 0, failure: null })),

    /** Resolves a duplicate customer or vehicle in favour of the one on the server. */
    adoptExistingRecord(duplicate) {
      const { customerId, vehicleId } = duplicate.failure.details;
      return updateActions((actions) =>
        repointActions(actions, duplicate, customerId ?? vehicleId),
      );
    },
  };
}
