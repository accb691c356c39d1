import { useNavigation } from '@react-navigation/native';

import { OverflowMenu } from '../../components/ActionSheet';
import { Archive, ArrowLeftRight, ListChecks, RotateCcw, Truck } from '../../components/icons';
import { showSuccessToast } from '../../components/toasts';
import { useConfirm } from '../../context/confirmation';
import { useProfile, useWorkspace } from '../../context/workspace';
import { cacheDevice } from '../../queries/cachedRecords';

export function DeviceMenu({ device }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { api, queryClient } = useWorkspace();
  const { isAdmin } = useProfile();
  const { serial, mapping } = device;
  const isRetired = device.status === 'retired';

  async function restartCheck() {
    await api.restartCheck(serial);
    showSuccessToast('Check restarted');
  }

  async function retireDevice() {
    const ticketNote = device.ticket ? ' Its service ticket will be closed.' : '';
    if (
      await confirm({
        title: `Retire ${serial}?`,
        message: `It can never be fitted again.${ticketNote}`,
        confirmLabel: 'Retire',
      })
    ) {
      cacheDevice(queryClient, await api.retireDevice(serial));
      queryClient.invalidateQueries();
      showSuccessToast('Device retired');
    }
  }

  return (
    <OverflowMenu
      actions={[
        mapping && {
          icon: Truck,
          title: 'Open vehicle',
          onPress: () => navigation.navigate('VehicleDetail', { vehicleId: mapping.vehicleId }),
        },
        !isRetired && {
          icon: ArrowLeftRight,
          title: 'Change Vehicle',
          subtitle: mapping ? 'Move, service or remove' : 'Fit it, or return it from service',
          onPress: () => navigation.navigate('ChangeVehicle', { serial }),
        },
        {
          icon: ListChecks,
          title: 'History',
          subtitle: 'Vehicles, checks and service tickets',
          onPress: () => navigation.navigate('DeviceHistory', { serial }),
        },
        {
          icon: RotateCcw,
          title: 'Restart check',
          subtitle: 'Ignore the readings so far',
          needsConnection: true,
          onPress: restartCheck,
        },
        isAdmin &&
          !isRetired && {
            icon: Archive,
            tone: 'error',
            title: 'Retire device',
            disabledReason: mapping && 'Remove it from its vehicle first',
            needsConnection: true,
            onPress: retireDevice,
          },
      ]}
    />
  );
}
