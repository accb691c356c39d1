import { useNavigation } from '@react-navigation/native';

import { showSuccessToast } from '../../components/toasts';
import { useConfirm } from '../../context/confirmation';
import { useWorkspace } from '../../context/workspace';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { cacheDevice } from '../../queries/cachedRecords';
import { generateId } from '../../utils/records';
import {
  buildMappingCreation,
  buildMappingEnd,
  buildTicketClosure,
  buildTicketCreation,
} from './mappingChanges';
import { useMappingChange } from './useMappingChange';

/** The things that an installer can do with a device. Each ends on the screen that comes next. */
export function useDeviceActions(device, hasUnsavedInput) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const allowLeaving = useLeaveGuard(hasUnsavedInput);
  const { api, queryClient, draftsStore } = useWorkspace();
  const { runChange, ...mappingChange } = useMappingChange();
  const deviceFields = { deviceId: device.id, expectedDeviceMappingId: device.mapping?.id };

  function confirmDisplacing({ serial, mapping }) {
    return confirm({
      title: `${mapping.vehicle.registration} already has a device`,
      message: `${serial} will be taken off it and put back in stock.`,
      confirmLabel: 'Replace it',
    });
  }

  function finishChange(changes, message) {
    cacheDevice(queryClient, { ...device, mapping: undefined, ticket: undefined, ...changes });
    showSuccessToast(message);
  }

  function finishAndGoBack(changes, message) {
    allowLeaving();
    navigation.goBack();
    finishChange(changes, message);
  }

  return {
    mappingChange,

    /** `replacement` has the `expectedVehicleMappingId` and `serviceReason` of a faulty device. */
    fitDevice(vehicle, replacement) {
      const request = { id: generateId(), ...deviceFields, vehicleId: vehicle.id, ...replacement };
      return runChange(buildMappingCreation(api, request, confirmDisplacing), (mapping) => {
        allowLeaving();
        navigation.popTo('DeviceLive', { serial: device.serial });
        draftsStore.getState().saveScannedSerials(vehicle.registration, undefined);
        finishChange({ status: 'installed', mapping }, `Fitted to ${vehicle.registration}`);
      });
    },

    sendForService: (reason) =>
      runChange(buildTicketCreation(api, { id: generateId(), ...deviceFields, reason }), (ticket) =>
        finishAndGoBack({ status: 'in_service', ticket }, 'Sent for service'),
      ),

    removeFromVehicle: () =>
      runChange(buildMappingEnd(api, device.mapping.id), () =>
        finishAndGoBack({ status: 'unassigned' }, 'Back in stock'),
      ),

    returnFromService: () =>
      runChange(buildTicketClosure(api, device.ticket.id), () =>
        finishChange({ status: 'unassigned' }, 'Back in stock'),
      ),
  };
}
