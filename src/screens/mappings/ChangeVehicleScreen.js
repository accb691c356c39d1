import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FallbackScreen } from '../../components/FallbackScreen';
import { Archive, ScanLine } from '../../components/icons';
import { DeviceRow } from '../../components/recordRows';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useRecord } from '../../hooks/useRecords';
import { DEVICES } from '../../queries/resources';
import { ChangeVehicleForm } from './ChangeVehicleForm';

const TITLE = 'Change Vehicle';

/** The vehicle picker returns its choice as the `pickedVehicle` parameter. */
export function ChangeVehicleScreen({ navigation, route }) {
  const query = useRecord(DEVICES, route.params.serial);
  const device = query.data;

  if (!device) {
    return <FallbackScreen title={TITLE} query={query} />;
  }
  if (device.status !== 'retired') {
    return <ChangeVehicleForm title={TITLE} device={device} target={route.params.pickedVehicle} />;
  }
  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label="Scan another device"
          icon={ScanLine}
          onPress={() => navigation.replace('Scan', { nextScreen: 'ChangeVehicle' })}
        />
      }
    >
      <ScrollContent>
        <Card>
          <DeviceRow device={device} />
        </Card>
        <EmptyState
          icon={Archive}
          tone="neutral"
          title="This device is retired"
          message="It can't be fitted to a vehicle again."
          action={{
            label: 'See its history',
            variant: 'secondary',
            onPress: () => navigation.navigate('DeviceHistory', { serial: device.serial }),
          }}
        />
      </ScrollContent>
    </Screen>
  );
}
