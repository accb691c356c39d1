import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { showSavedToast } from '../../components/toasts';
import { useWorkspace } from '../../context/workspace';
import { buildDocumentUpload } from '../documents/buildDocumentUpload';
import { parseVehicleFormValues } from '../vehicles/vehicleFormValues';

/** Saves the wizard's draft, and calls `onLeave(screenName, params)` with the screen that follows. */
export function useVehicleSubmission({ draft, closeDraft, reopenDraft }, onLeave) {
  const navigation = useNavigation();
  const { queue, draftsStore } = useWorkspace();
  const [error, setError] = useState(null);
  const { saveScannedSerials } = draftsStore.getState();
  const { vehicleId, customer, device } = draft;
  const fields = parseVehicleFormValues(draft.details);
  const { registration } = fields;
  const serials = device.candidates ?? [device.serial];

  function buildActions() {
    return [
      {
        type: 'createVehicle',
        recordId: vehicleId,
        payload: { customerId: customer.id, ...fields },
        display: { subject: registration, customerName: customer.name },
      },
      ...Object.entries(draft.documents).map(([kind, document]) =>
        buildDocumentUpload(document, { vehicleId, registration, kind }),
      ),
    ];
  }

  function submitActions() {
    const [vehicleAction, ...dependents] = buildActions();
    return queue.submit(vehicleAction, {
      dependents,
      // The server ignores a repeated create, so a queued draft must not be edited and saved again.
      onStored() {
        closeDraft();
        saveScannedSerials(registration, serials);
      },
    });
  }

  function openNextScreen(syncedVehicle) {
    if (syncedVehicle) {
      onLeave('FitDevice', {
        vehicleId,
        serials,
        confirmedDevice: { mappingId: device.mapping?.id },
      });
    } else {
      showSavedToast(null, 'Vehicle');
      onLeave('VehicleDetail', { vehicleId });
    }
  }

  async function handleRefusal(cause) {
    // Another draft may have started since the user left, so Pending sync shows the refusal instead.
    if (!navigation.isFocused()) {
      await queue.enqueue(...buildActions());
      onLeave('VehicleDetail', { vehicleId });
      return;
    }
    reopenDraft();
    saveScannedSerials(registration, undefined);
    setError(cause);
  }

  return {
    error,

    submitVehicle() {
      setError(null);
      return submitActions().then(openNextScreen, handleRefusal);
    },

    /** Opens the vehicle that already has the registration, ready to take the scanned device. */
    openExistingVehicle(existingId) {
      saveScannedSerials(registration, serials);
      navigation.navigate('VehicleDetail', { vehicleId: existingId });
    },
  };
}
