import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { CloudUpload, Link } from '../../components/icons';
import { usePendingActions } from '../../context/workspace';
import { getBlockedActions } from '../../sync/actionOrder';

/** Starts the mapping, or says what a vehicle that the server lacks is waiting for. */
export function FitDeviceButton({ vehicle, scannedSerials }) {
  const navigation = useNavigation();
  const actions = usePendingActions();

  if (!vehicle.isLocal) {
    return (
      <Button
        label="Fit device"
        icon={Link}
        needsConnection
        onPress={() =>
          navigation.navigate('FitDevice', { vehicleId: vehicle.id, serials: scannedSerials })
        }
      />
    );
  }
  const isBlocked = getBlockedActions(actions).some(({ recordId }) => recordId === vehicle.id);
  return isBlocked || vehicle.syncState === 'failed' ? (
    <Button label="Fix the failed sync" onPress={() => navigation.navigate('PendingSync')} />
  ) : (
    <Button label="Fit device once synced" icon={CloudUpload} needsConnection disabled />
  );
}
