import { showSavedToast } from '../../components/toasts';
import { VehicleCaption } from '../../components/VehicleCaption';
import { useConfirm } from '../../context/confirmation';
import { useWorkspace } from '../../context/workspace';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { CustomerListScreen } from '../accounts/CustomerListScreen';
import { usePickedCustomer } from '../accounts/usePickedCustomer';

export function TransferVehicleScreen({ navigation, route }) {
  const { vehicleId, registration, customerId } = route.params;
  const { queue } = useWorkspace();
  const confirm = useConfirm();

  const [transferVehicle] = useAsyncHandler(async ({ id, name }) => {
    const isConfirmed = await confirm({
      title: `Transfer ${registration} to ${name}?`,
      message: 'Its device and documents go with it, and the present customer stops seeing it.',
      confirmLabel: 'Transfer',
    });
    if (isConfirmed) {
      const vehicle = await queue.submit({
        type: 'updateVehicle',
        recordId: vehicleId,
        payload: { customerId: id },
        display: { subject: registration, customerName: name },
      });
      showSavedToast(vehicle, 'Transfer');
      navigation.goBack();
    }
  });
  const openNewCustomer = usePickedCustomer(transferVehicle);

  return (
    <CustomerListScreen
      title="Transfer vehicle"
      headerContent={<VehicleCaption registration={registration} text="Pick its new owner" />}
      requiresActive
      excludedId={customerId}
      onSelect={transferVehicle}
      onCreate={openNewCustomer}
    />
  );
}
