import { showSavedToast } from '../../components/toasts';
import { useWorkspace } from '../../context/workspace';
import { AppError } from '../../utils/errors';
import { generateId } from '../../utils/records';
import { CustomerForm } from './CustomerForm';

/** `returnTo` names a screen that gets the customer as its `pickedCustomer` parameter. */
export function NewCustomerScreen({ navigation, route }) {
  const { returnTo } = route.params;
  const { api, queue } = useWorkspace();

  async function createCustomer(fields) {
    const id = generateId();
    showSavedToast(
      await queue.submit({
        type: 'createCustomer',
        recordId: id,
        payload: fields,
        display: { subject: fields.name },
      }),
      'Customer',
    );
    return { id, name: fields.name };
  }

  async function fetchExisting(customerId) {
    const customer = await api.getCustomer(customerId);
    if (returnTo && !customer.active) {
      throw new AppError('customer_inactive');
    }
    return customer;
  }

  function openNextScreen({ id, name }) {
    if (returnTo) {
      navigation.popTo(returnTo, { pickedCustomer: { id, name } }, { merge: true });
    } else {
      navigation.replace('CustomerDetail', { customerId: id });
    }
  }

  return (
    <CustomerForm
      title="New Customer"
      emailHint="The invitation to the fleet apps goes here."
      onSave={createCustomer}
      onSaved={openNextScreen}
      fetchExisting={fetchExisting}
    />
  );
}
