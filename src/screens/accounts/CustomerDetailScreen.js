import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FallbackScreen } from '../../components/FallbackScreen';
import { IconButton } from '../../components/IconButton';
import { Pencil, Plus, Truck } from '../../components/icons';
import { PagedList } from '../../components/PagedList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { VehicleListItem } from '../../components/VehicleListItem';
import { useRecord, useRecordList } from '../../hooks/useRecords';
import { CUSTOMERS, VEHICLES } from '../../queries/resources';
import { CustomerMenu } from './CustomerMenu';
import { CustomerSummary } from './CustomerSummary';

const TITLE = 'Customer';

export function CustomerDetailScreen({ navigation, route }) {
  const { customerId } = route.params;
  const query = useRecord(CUSTOMERS, customerId);
  const vehicles = useRecordList(VEHICLES, { customerId });
  const customer = query.data;

  if (!customer) {
    return <FallbackScreen title={TITLE} query={query} />;
  }
  const items = vehicles.items ?? (customer.vehicleCount === 0 ? [] : undefined);
  const addVehicle = () =>
    navigation.navigate('AddVehicle', { customer: { id: customerId, name: customer.name } });

  return (
    <Screen
      title={TITLE}
      actions={
        <>
          <IconButton
            icon={Pencil}
            label="Edit customer"
            onPress={() => navigation.navigate('EditCustomer', { customerId })}
          />
          <CustomerMenu customer={customer} hasVehicles={items?.length !== 0} />
        </>
      }
      footer={customer.active && <Button label="Add Vehicle" icon={Plus} onPress={addVehicle} />}
    >
      <PagedList
        list={{
          ...vehicles,
          items,
          refetch: () => Promise.all([query.refetch(), vehicles.refetch()]),
        }}
        header={
          <>
            <CustomerSummary customer={customer} />
            <SectionHeader title="Vehicles" />
          </>
        }
        renderItem={(vehicle) => (
          <VehicleListItem
            vehicle={vehicle}
            detail={vehicle.year}
            onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
          />
        )}
        emptyState={
          <Card>
            <Row
              icon={Truck}
              title="No vehicles yet"
              subtitle="This customer's vehicles appear here."
            />
          </Card>
        }
      />
    </Screen>
  );
}
