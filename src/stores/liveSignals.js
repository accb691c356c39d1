import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand';

const MAX_DEVICE_COUNT = 10;

/** Holds the last snapshot of the most recently watched devices, newest first. */
export function createLiveSignalsStore() {
  return createStore((set, get) => ({
    snapshots: [],

    saveSnapshot(snapshot) {
      const { snapshots } = get();
      const previous = snapshots.find((other) => other.deviceSerial === snapshot.deviceSerial);
      const others = snapshots.filter((other) => other !== previous);
      // Unchanged signals keep their identity, so that their tiles do not render again.
      set({
        snapshots: [replaceEqualDeep(previous, snapshot), ...others].slice(0, MAX_DEVICE_COUNT),
      });
    },
  }));
}
