import { AppState } from 'react-native';

function subscribeToAppState(expectedState, listener) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === expectedState) {
      listener();
    }
  });
  return () => subscription.remove();
}

/** Calls `listener` each time the app returns to the foreground. Returns the unsubscribe function. */
export function subscribeToForeground(listener) {
  return subscribeToAppState('active', listener);
}

/** Calls `listener` each time the app goes to the background. Returns the unsubscribe function. */
export function subscribeToBackground(listener) {
  return subscribeToAppState('background', listener);
}

export function isInBackground() {
  return AppState.currentState === 'background';
}
