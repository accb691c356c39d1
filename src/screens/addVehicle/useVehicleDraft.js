import { useRef, useState } from 'react';
import { useStore } from 'zustand';

import { useWorkspace } from '../../context/workspace';
import { generateId } from '../../utils/records';
import { toVehicleFormValues } from '../vehicles/vehicleFormValues';

export const STEPS = { customer: 1, device: 2, details: 3, documents: 4 };

/** Returns the first step that still needs input, once the customer or the device has changed. */
export function getFirstOpenStep({ customer, device }) {
  if (!customer) {
    return STEPS.customer;
  }
  return device ? STEPS.details : STEPS.device;
}

function createDraft({ customer = null, device = null, template }) {
  return {
    vehicleId: generateId(),
    step: getFirstOpenStep({ customer, device }),
    customer,
    device,
    details: toVehicleFormValues(template),
    documents: {},
  };
}

/** Holds the wizard's state. From its first change, it is stored and resumes after a restart. */
export function useVehicleDraft(routeParams) {
  const { draftsStore } = useWorkspace();
  const storedDraft = useStore(draftsStore, (state) => state.vehicleDraft);
  const [draft, setDraft] = useState(() => storedDraft ?? createDraft(routeParams));
  const isClosedRef = useRef(false);

  /** `changes` is an object, or a function of the latest draft that returns one. */
  function updateDraft(changes) {
    // A scan or a file import can finish after the draft was saved or discarded.
    if (isClosedRef.current) {
      return;
    }
    const { vehicleDraft, saveVehicleDraft } = draftsStore.getState();
    const latest = vehicleDraft ?? draft;
    const updated = { ...latest, ...(typeof changes === 'function' ? changes(latest) : changes) };
    saveVehicleDraft(updated);
    setDraft(updated);
  }

  return {
    draft,
    isStored: storedDraft !== null,
    updateDraft,

    /** Removes the stored draft and ignores later changes. `draft` keeps its value. */
    closeDraft() {
      isClosedRef.current = true;
      draftsStore.getState().saveVehicleDraft(null);
    },

    /** Undoes `closeDraft`. */
    reopenDraft() {
      isClosedRef.current = false;
      updateDraft({});
    },
  };
}
