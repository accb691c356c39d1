import { showSavedToast } from '../../components/toasts';
import { useConfirm } from '../../context/confirmation';
import { useWorkspace } from '../../context/workspace';
import { CustomerListScreen } from '../accounts/CustomerListScreen';

export function TransferVehicleScreen({ navigation, route }) {
  const { vehicleId, registration } = route.params;
  const { queue } = useWorkspace();
  const confirm = useConfirm();

  async function transferTo({ id, name }) {
    const message =
      'Its device and documents go with it, and the present customer stops seeing it.';
    if (
      await confirm({
        title: `Transfer ${registration} to ${name}?`,
        message,
        confirmLabel: 'Transfer',
      })
    ) {
      const display = { subject: registration, customerName: name };
      showSavedToast(
        await queue.submit({
          type: 'updateVehicle',
          recordId: vehicleId,
          payload: { customerId: id },
          display,
        }),
        'Transfer',
      );
      navigation.goBack();
    }
  }

  return (
    <CustomerListScreen title={`Transfer ${registration}`} requiresActive onSelect={transferTo} />
  );
}
