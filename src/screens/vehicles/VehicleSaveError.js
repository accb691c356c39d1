import { Notice } from '../../components/Notice';
import { describeError } from '../../utils/errors';

export function VehicleSaveError({ error, onOpenExisting }) {
  const action = error.code === 'vehicle_exists' && {
    label: 'Open',
    onPress: () => onOpenExisting(error.details.vehicleId),
  };
  return <Notice tone="error" title={describeError(error)} action={action} />;
}
