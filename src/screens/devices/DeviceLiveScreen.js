import { useIsFocused } from '@react-navigation/native';

import { ConnectivityBanner } from '../../components/ConnectivityBanner';
import { EmptyState } from '../../components/EmptyState';
import { FallbackScreen } from '../../components/FallbackScreen';
import { CloudOff } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Skeleton } from '../../components/Skeleton';
import { useAdapters } from '../../context/services';
import { useLiveSnapshot } from '../../hooks/useLiveSnapshot';
import { useRecord } from '../../hooks/useRecords';
import { DEVICES } from '../../queries/resources';
import { formatRecentTime } from '../../utils/time';
import { TicketCard } from '../mappings/TicketCard';
import { CheckButtons } from './CheckButtons';
import { DeviceMenu } from './DeviceMenu';
import { InstallationCard } from './InstallationCard';
import { LiveHeader } from './LiveHeader';
import { SignalBoard } from './SignalBoard';

const TITLE = 'Device Live';

export function DeviceLiveScreen({ route }) {
  const deviceQuery = useRecord(DEVICES, route.params.serial);
  const { snapshot, status } = useLiveSnapshot(route.params.serial);
  const isFocused = useIsFocused();
  const device = deviceQuery.data;
  const isLive = status === 'live';

  if (!device) {
    return <FallbackScreen title={TITLE} hasDarkHeader query={deviceQuery} />;
  }
  return (
    <Screen
      title={TITLE}
      hasDarkHeader
      actions={<DeviceMenu device={device} />}
      headerContent={<LiveHeader device={device} snapshot={snapshot} isLive={isLive} />}
      banner={
        snapshot &&
        status === 'disconnected' && (
          <ConnectivityBanner
            message={`Offline — values as of ${formatRecentTime(snapshot.serverTime)}`}
          />
        )
      }
      footer={<CheckButtons device={device} />}
    >
      {isFocused && <KeepAwake />}
      <ScrollContent>
        {device.ticket && <TicketCard ticket={device.ticket} />}
        {snapshot && <SignalBoard device={device} snapshot={snapshot} isLive={isLive} />}
        {!snapshot && status === 'connecting' && <Skeleton rowCount={4} />}
        {!snapshot && status === 'disconnected' && (
          <EmptyState
            icon={CloudOff}
            tone="warning"
            title="No values on this phone"
            message="The signals appear by themselves once there is a connection."
          />
        )}
        {device.mapping && <InstallationCard mapping={device.mapping} />}
      </ScrollContent>
    </Screen>
  );
}

function KeepAwake() {
  const { useKeepAwake } = useAdapters();
  useKeepAwake();
  return null;
}
