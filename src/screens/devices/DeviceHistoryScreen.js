import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FallbackScreen } from '../../components/FallbackScreen';
import { Package } from '../../components/icons';
import { OutdatedNotice } from '../../components/OutdatedNotice';
import { VehicleRow } from '../../components/recordRows';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { Serial } from '../../components/Serial';
import { FIXED_COLORS } from '../../constants/theme';
import { useWorkspace } from '../../context/workspace';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { describeMappingPeriod } from '../../utils/mappings';
import { TicketCard } from '../mappings/TicketCard';

export function DeviceHistoryScreen({ navigation, route }) {
  const { serial } = route.params;
  const { api } = useWorkspace();
  const query = useFocusedQuery({
    queryKey: ['deviceHistory', serial],
    queryFn: () => api.getDeviceHistory(serial),
  });
  const screenProps = {
    title: 'Device history',
    headerContent: <Serial serial={serial} large color={FIXED_COLORS.white} />,
  };
  if (!query.data) {
    return <FallbackScreen {...screenProps} query={query} />;
  }

  const { mappings, tickets } = query.data;
  return (
    <Screen {...screenProps}>
      <ScrollContent onRefresh={query.refetch}>
        <OutdatedNotice query={query} subject="history" />
        {mappings.length === 0 && (
          <EmptyState
            icon={Package}
            tone="info"
            title="Never fitted"
            message="The vehicles that this device goes into, and its repairs, appear here."
          />
        )}
        {mappings.length > 0 && <SectionHeader title="Vehicles" />}
        {mappings.map((mapping) => (
          <Card key={mapping.id}>
            <VehicleRow
              vehicle={mapping.vehicle}
              subtitle={describeMappingPeriod(mapping)}
              onPress={() => navigation.navigate('Installation', { mappingId: mapping.id })}
            />
          </Card>
        ))}
        {tickets.length > 0 && <SectionHeader title="Service tickets" />}
        {tickets.map((ticket) => (
          <TicketCard key={ticket.id} ticket={ticket} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
