import { createStore } from 'zustand';

/** Holds unfinished work that must survive the app being killed. */
export function createDraftsStore() {
  return createStore((set, get) => ({
    /** The state of the Add Vehicle wizard, or null. */
    vehicleDraft: null,
    /** The serial that was scanned for a vehicle and is not mapped yet, by registration. */
    scannedSerials: {},

    saveVehicleDraft(vehicleDraft) {
      set({ vehicleDraft });
    },

    /** An undefined `serial` forgets the vehicle's. */
    saveScannedSerial(registration, serial) {
      set({ scannedSerials: { ...get().scannedSerials, [registration]: serial } });
    },
  }));
}
