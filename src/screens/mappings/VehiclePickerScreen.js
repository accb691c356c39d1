import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { Plus, Truck } from '../../components/icons';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { showErrorToast } from '../../components/toasts';
import { VehicleListItem } from '../../components/VehicleListItem';
import { useRecordList } from '../../hooks/useRecords';
import { useSearchText } from '../../hooks/useSearchText';
import { replaceRoutes } from '../../navigation/stackActions';
import { VEHICLES } from '../../queries/resources';

export function VehiclePickerScreen({ navigation, route }) {
  const { device } = route.params;
  const { text, setText, search } = useSearchText();
  const list = useRecordList(VEHICLES, { search });
  const items = list.items?.filter(({ id }) => id !== device.mapping?.vehicleId);
  const hasNoVehicles = items?.length === 0 && !search && !text;
  const addAction = { label: 'Add a vehicle', icon: Plus, onPress: addVehicle };

  function pickVehicle({ id, registration, make, model, isLocal }) {
    if (isLocal) {
      showErrorToast(`${registration} can take a device once it has synced.`);
    } else {
      navigation.popTo(
        'ChangeVehicle',
        { pickedVehicle: { id, registration, make, model } },
        { merge: true },
      );
    }
  }

  function addVehicle() {
    // The wizard makes the move itself, so Change Vehicle closes with this screen.
    replaceRoutes(navigation, -2, { name: 'AddVehicle', params: { device } });
  }

  return (
    <Screen
      title="Pick a vehicle"
      headerContent={
        !hasNoVehicles && (
          <SearchField value={text} onChangeText={setText} placeholder="Search registration" />
        )
      }
    >
      <PagedList
        list={{ ...list, items }}
        search={search}
        renderItem={(vehicle) => (
          <VehicleListItem vehicle={vehicle} onPress={() => pickVehicle(vehicle)} />
        )}
        emptyState={
          <EmptyState
            icon={Truck}
            title="No vehicle to pick"
            message="Add the vehicle that this device is going into."
            action={addAction}
          />
        }
      />
      {!hasNoVehicles && <FloatingButton {...addAction} />}
    </Screen>
  );
}
