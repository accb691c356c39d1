import { Screen } from '../../components/Screen';
import { DeviceScanner } from './DeviceScanner';

/** Opens `nextScreen` on the scanned device. */
export function ScanScreen({ navigation, route }) {
  const { nextScreen = 'DeviceLive' } = route.params;
  return (
    <Screen title="Scan device" hasDarkHeader>
      <DeviceScanner onDevice={({ serial }) => navigation.replace(nextScreen, { serial })} />
    </Screen>
  );
}
