import { showSavedToast } from '../../components/toasts';
import { useWorkspace } from '../../context/workspace';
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

  function continueWith({ id, name }) {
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
      onSaved={continueWith}
      onOpenExisting={(customerId) => api.getCustomer(customerId).then(continueWith)}
    />
  );
}
