import { AppError } from '../utils/errors';
import { isSendable, setAttemptState } from './actionOrder';

const MAX_ATTEMPTS = 5;
const FIRST_RETRY_DELAY_MS = 2000;
const BACKOFF_FACTOR = 3;

/**
 * Sends pending actions, oldest first, whenever the phone is online. At most one upload and one
 * other request are in flight, so that a slow upload does not delay the next vehicle.
 *
 * @param {object} options
 * @param {(action, onProgress) => Promise<object>} options.send
 * @param {(action, record) => void} options.onSynced Called before the action leaves the store.
 * @param {(action, outcome: { record?: object, error?: AppError }) => void} options.onAttempted
 * @param {(error: Error) => void} options.reportError Gets errors that are not the server's.
 */
export function createSender({ store, networkStore, send, onSynced, onAttempted, reportError }) {
  const { setProgress, updateActions } = store.getState();
  const backoffTimers = new Map();
  const inFlightActions = new Set();
  let subscriptions = [];
  let isStarted = false;

  function sendDueActions() {
    for (let action = findDueAction(); action; action = findDueAction()) {
      processAction(action);
    }
  }

  async function processAction(action) {
    inFlightActions.add(action);
    try {
      onAttempted(action, await attemptAction(action));
    } catch (error) {
      // The outcome could not be stored. The action stays, and sending it again is harmless.
      reportError(error);
      startBackoff(action, FIRST_RETRY_DELAY_MS * BACKOFF_FACTOR ** 2);
    }
    inFlightActions.delete(action);
    sendDueActions();
  }

  function hasFreeSlot(action) {
    return [...inFlightActions].every((other) => Boolean(other.file) !== Boolean(action.file));
  }

  function findDueAction() {
    const { actions } = store.getState();
    const canSend = isStarted && networkStore.getState().isOnline;
    return (
      canSend &&
      actions.find(
        (action) =>
          hasFreeSlot(action) && !backoffTimers.has(action.id) && isSendable(actions, action),
      )
    );
  }

  async function attemptAction(action) {
    setProgress(action.id, 0);
    const outcome = await send(action, (progress) => setProgress(action.id, progress)).then(
      (record) => ({ record }),
      (error) => ({ error: toAppError(error) }),
    );
    setProgress(action.id, undefined);

    // After a sign-out, a new store may already own the stored list.
    if (isStarted) {
      await (outcome.error
        ? recordFailure(action, outcome.error)
        : recordSuccess(action, outcome.record));
    }
    return outcome;
  }

  function toAppError(error) {
    if (error instanceof AppError) {
      return error;
    }
    reportError(error);
    return new AppError('unexpected');
  }

  function recordSuccess(action, record) {
    onSynced(action, record);
    return updateActions((actions) => actions.filter(({ id }) => id !== action.id));
  }

  async function recordFailure(action, error) {
    const hasLostNetwork = error.code === 'offline' && !networkStore.getState().isOnline;
    if (hasLostNetwork || error.status === 401) {
      startBackoff(action, FIRST_RETRY_DELAY_MS);
      return;
    }
    const attempts = action.attempts + 1;
    const willRetry = error.isRetryable && attempts < MAX_ATTEMPTS;
    if (willRetry) {
      startBackoff(
        action,
        Math.max(FIRST_RETRY_DELAY_MS * BACKOFF_FACTOR ** action.attempts, error.retryAfterMs ?? 0),
      );
    }
    const failure = willRetry
      ? null
      : { code: error.code, details: error.details, isRefusal: error.isRefusal };
    await updateActions((actions) => setAttemptState(actions, action.id, { attempts, failure }));
  }

  function startBackoff(action, delayMs) {
    const endBackoff = () => {
      backoffTimers.delete(action.id);
      sendDueActions();
    };
    clearTimeout(backoffTimers.get(action.id));
    backoffTimers.set(action.id, setTimeout(endBackoff, delayMs));
  }

  return {
    start() {
      isStarted = true;
      subscriptions = [store.subscribe(sendDueActions), networkStore.subscribe(sendDueActions)];
      sendDueActions();
    },

    stop() {
      isStarted = false;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      backoffTimers.forEach((timer) => clearTimeout(timer));
    },
  };
}
