import { useRef, useState } from 'react';

import { showErrorToast } from '../components/toasts';
import { useServices } from '../context/services';
import { AppError, describeError } from '../utils/errors';

/**
 * Wraps an event handler that may return a promise. Calls are ignored until that promise settles,
 * and a rejection is shown in a toast.
 *
 * @returns {[(...args) => Promise<void>, boolean]} The wrapped handler, and whether it is running.
 */
export function useAsyncHandler(handler) {
  const { reportError } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let a second tap through before the next render.
  const isRunningRef = useRef(false);

  async function runHandler(...args) {
    const result = isRunningRef.current ? undefined : handler(...args);
    if (!result?.then) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await result;
    } catch (error) {
      showErrorToast(describeError(error));
      if (!(error instanceof AppError)) {
        reportError(error);
      }
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runHandler, isRunning];
}
