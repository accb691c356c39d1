import { AppState } from 'react-native';

const listeners = new Set();

/** Replaces React Native's inert AppState mock with one that `setAppState` drives. */
export function installFakeAppState() {
  listeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export function setAppState(state) {
  AppState.currentState = state;
  [...listeners].forEach((listener) => listener(state));
}
