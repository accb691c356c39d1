import { createStore } from 'zustand';

/** Holds unfinished work that must survive the app being killed. */
export function createDraftsStore() {
  return createStore((set, get) => ({
    /** The state of the Add Vehicle wizard, or null. */
    vehicleDraft: null,
    /**
     * By registration, the serial candidates of a device that was scanned but is not mapped yet.
     * There are several only if a label with several numbers was scanned offline.
     *
     * @type {Record<string, string[] | undefined>}
     */
    scannedSerials: {},

    saveVehicleDraft(vehicleDraft) {
      set({ vehicleDraft });
    },

    /** Points the draft at `existingId` if its customer was a duplicate of that one. */
    repointDraftCustomer(duplicateId, existingId) {
      const { vehicleDraft } = get();
      if (vehicleDraft?.customer.id === duplicateId) {
        const customer = { ...vehicleDraft.customer, id: existingId };
        set({ vehicleDraft: { ...vehicleDraft, customer } });
      }
    },

    /** An undefined `serials` removes the vehicle's entry. */
    saveScannedSerials(registration, serials) {
      set({ scannedSerials: { ...get().scannedSerials, [registration]: serials } });
    },

    moveScannedSerials(oldRegistration, newRegistration) {
      const { [oldRegistration]: serials, ...others } = get().scannedSerials;
      if (serials) {
        set({ scannedSerials: { ...others, [newRegistration]: serials } });
      }
    },
  }));
}
