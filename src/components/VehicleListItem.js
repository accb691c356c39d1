import { Card } from './Card';
import { VehicleRow } from './recordRows';
import { VehicleBadge } from './statusBadges';

export function VehicleListItem({ vehicle, detail, onPress }) {
  return (
    <Card>
      <VehicleRow
        vehicle={vehicle}
        detail={detail}
        badge={<VehicleBadge vehicle={vehicle} />}
        onPress={onPress}
      />
    </Card>
  );
}
