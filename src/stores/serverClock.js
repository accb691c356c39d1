import { createStore } from 'zustand';

// An HTTP date has whole seconds, so a smaller difference is noise.
const MIN_CORRECTION_MS = 2000;

/** Tracks how far the phone's clock is from the server's. */
export function createServerClockStore() {
  return createStore((set, get) => ({
    offsetMs: 0,

    observeServerTime(serverTime) {
      const offsetMs = Date.parse(serverTime) - Date.now();
      if (Math.abs(offsetMs - get().offsetMs) >= MIN_CORRECTION_MS) {
        set({ offsetMs });
      }
    },
  }));
}
