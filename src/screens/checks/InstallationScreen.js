import { Badge } from '../../components/Badge';
import { Card, RowGroup } from '../../components/Card';
import { FallbackScreen } from '../../components/FallbackScreen';
import { CircleCheck, CircleX, Trash, User } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { DeviceRow, VehicleRow } from '../../components/recordRows';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useWorkspace } from '../../context/workspace';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { usePagedList } from '../../hooks/usePagedList';
import { describeMappingPeriod } from '../../utils/mappings';
import { joinDetails } from '../../utils/text';
import { formatDayAndClock } from '../../utils/time';
import { InstallPhotos } from './InstallPhotos';

const TITLE = 'Installation';
const REASON_LABELS = {
  install: 'New install',
  move: 'Moved from another vehicle',
  service_return: 'Back from service',
};

/** One mapping, with its photos and every check that was run on it. */
export function InstallationScreen({ navigation, route }) {
  const { mappingId } = route.params;
  const { api } = useWorkspace();
  const query = useFocusedQuery({
    queryKey: ['mapping', mappingId],
    queryFn: () => api.getMapping(mappingId),
  });
  const checks = usePagedList(['installChecks', mappingId], api.listInstallChecks, { mappingId });
  const mapping = query.data;

  if (!mapping) {
    return <FallbackScreen title={TITLE} query={query} />;
  }
  const openVehicle = () => navigation.navigate('VehicleDetail', { vehicleId: mapping.vehicleId });
  const header = (
    <>
      <RowGroup>
        <VehicleRow
          vehicle={mapping.vehicle}
          badge={mapping.vehicle.deleted && <Badge icon={Trash} label="Deleted" />}
          onPress={mapping.vehicle.deleted ? undefined : openVehicle}
        />
        <DeviceRow
          device={{ serial: mapping.deviceSerial }}
          subtitle={describeMappingPeriod(mapping)}
          onPress={() => navigation.navigate('DeviceLive', { serial: mapping.deviceSerial })}
        />
        <Row icon={User} title={mapping.installerName} subtitle={REASON_LABELS[mapping.reason]} />
      </RowGroup>
      <InstallPhotos mappingId={mappingId} registration={mapping.vehicle.registration} />
      <SectionHeader title="Install checks" />
    </>
  );

  return (
    <Screen title={TITLE}>
      <PagedList
        list={checks}
        header={header}
        renderItem={(check) => (
          <CheckCard
            check={check}
            onPress={() => navigation.navigate('InstallCheck', { checkId: check.id })}
          />
        )}
        emptyState={
          <Notice
            tone="warning"
            title="No check has been run"
            message={mapping.endedAt ? undefined : 'Open the device to run one.'}
          />
        }
      />
    </Screen>
  );
}

function CheckCard({ check, onPress }) {
  const verdict = check.passed
    ? { icon: CircleCheck, tone: 'success', title: 'Passed, with certificate' }
    : { icon: CircleX, tone: 'error', title: 'Failed' };
  return (
    <Card>
      <Row
        {...verdict}
        subtitle={joinDetails(formatDayAndClock(check.checkedAt), check.facts.installerName)}
        onPress={onPress}
      />
    </Card>
  );
}
