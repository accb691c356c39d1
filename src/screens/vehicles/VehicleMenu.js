import { useNavigation } from '@react-navigation/native';

import { OverflowMenu } from '../../components/ActionSheet';
import { ArrowLeftRight, Replace, Trash, User, Users } from '../../components/icons';
import { showSuccessToast } from '../../components/toasts';
import { useConfirm } from '../../context/confirmation';
import { usePendingActions, useWorkspace } from '../../context/workspace';
import { removeCachedRecord } from '../../queries/cachedRecords';
import { VEHICLES } from '../../queries/resources';

export function VehicleMenu({ vehicle }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { api, queryClient, draftsStore } = useWorkspace();
  const { id: vehicleId, registration, customerId, fittedDevice } = vehicle;
  const hasPendingActions = usePendingActions().some(
    ({ recordId, payload }) => recordId === vehicleId || payload.vehicleId === vehicleId,
  );

  async function deleteVehicle() {
    if (
      await confirm({
        title: `Delete ${registration}?`,
        message: "Its documents are deleted too. This can't be undone.",
        confirmLabel: 'Delete',
      })
    ) {
      await api.deleteVehicle(vehicleId);
      navigation.goBack();
      removeCachedRecord(queryClient, VEHICLES, vehicleId);
      draftsStore.getState().saveScannedSerials(registration, undefined);
      queryClient.invalidateQueries();
      showSuccessToast('Vehicle deleted');
    }
  }

  return (
    <OverflowMenu
      actions={[
        {
          icon: User,
          title: 'Open customer',
          subtitle: vehicle.customerName,
          onPress: () => navigation.navigate('CustomerDetail', { customerId }),
        },
        fittedDevice && {
          icon: Replace,
          title: 'Replace device',
          subtitle: 'Fit another, and send this one for service',
          needsConnection: true,
          onPress: () => navigation.navigate('FitDevice', { vehicleId }),
        },
        fittedDevice && {
          icon: ArrowLeftRight,
          title: 'Move or remove device',
          onPress: () => navigation.navigate('ChangeVehicle', { serial: fittedDevice.serial }),
        },
        {
          icon: Users,
          title: 'Transfer to another customer',
          onPress: () =>
            navigation.navigate('TransferVehicle', { vehicleId, registration, customerId }),
        },
        {
          icon: Trash,
          tone: 'error',
          title: 'Delete vehicle',
          needsConnection: true,
          disabledReason: fittedDevice
            ? 'Remove its device first'
            : hasPendingActions && 'Available once the vehicle has synced',
          onPress: deleteVehicle,
        },
      ]}
    />
  );
}
