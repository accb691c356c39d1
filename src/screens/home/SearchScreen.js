import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { CustomerListItem } from '../../components/CustomerListItem';
import { DeviceListItem } from '../../components/DeviceListItem';
import { IconButton } from '../../components/IconButton';
import { Cpu, ScanLine, Truck, Users } from '../../components/icons';
import { NoMatchState } from '../../components/NoMatchState';
import { Placeholder } from '../../components/Placeholder';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SearchField } from '../../components/SearchField';
import { SectionHeader } from '../../components/SectionHeader';
import { VehicleListItem } from '../../components/VehicleListItem';
import { useColors } from '../../hooks/useColors';
import { useSearchText } from '../../hooks/useSearchText';
import { useSearchHint } from './useSearchHint';
import { MAX_MATCH_COUNT, useSearchResults } from './useSearchResults';

export function SearchScreen({ navigation }) {
  const colors = useColors();
  const searchHint = useSearchHint();
  const { text, setText, search } = useSearchText();
  return (
    <Screen
      title="Search"
      headerContent={
        <SearchField
          autoFocus
          value={text}
          onChangeText={setText}
          placeholder={searchHint}
          trailing={
            <IconButton
              icon={ScanLine}
              label="Scan a device"
              color={colors.error}
              onPress={() => navigation.navigate('Scan')}
            />
          }
        />
      }
    >
      <ScrollContent>
        {search ? (
          <SearchResults search={search} navigate={navigation.navigate} />
        ) : (
          <>
            <SectionHeader title="What you can search for" />
            <RowGroup>
              <Row icon={Cpu} title="Devices" subtitle="The last digits of a serial" />
              <Row icon={Truck} title="Vehicles" subtitle="Any part of a registration" />
              <Row icon={Users} title="Customers" subtitle="A name, company or mobile" />
            </RowGroup>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

function SearchResults({ search, navigate }) {
  const results = useSearchResults(search);
  if (!results.data) {
    return <Placeholder query={results} rowCount={3} />;
  }
  const { devices, vehicles, customers } = results.data;
  if (devices.length + vehicles.length + customers.length === 0) {
    return (
      <NoMatchState
        search={search}
        message={results.isFromCache ? 'Only the records on this phone were searched.' : undefined}
      />
    );
  }
  return (
    <>
      {vehicles.length > 0 && <SectionHeader title="Vehicles" />}
      {vehicles.map((vehicle) => (
        <VehicleListItem
          key={vehicle.id}
          vehicle={vehicle}
          onPress={() => navigate('VehicleDetail', { vehicleId: vehicle.id })}
        />
      ))}
      {devices.length > 0 && <SectionHeader title="Devices" />}
      {devices.map((device) => (
        <DeviceListItem key={device.id} device={device} />
      ))}
      {customers.length > 0 && <SectionHeader title="Customers" />}
      {customers.map((customer) => (
        <CustomerListItem
          key={customer.id}
          customer={customer}
          onPress={() => navigate('CustomerDetail', { customerId: customer.id })}
        />
      ))}
      {Math.max(devices.length, vehicles.length, customers.length) === MAX_MATCH_COUNT && (
        <AppText variant="caption" centered>
          Only the first {MAX_MATCH_COUNT} of each kind are shown. Type more to narrow the search.
        </AppText>
      )}
    </>
  );
}
