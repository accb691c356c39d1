import { useState } from 'react';

import { FallbackScreen } from '../../components/FallbackScreen';
import { showSavedToast } from '../../components/toasts';
import { useWorkspace } from '../../context/workspace';
import { useRecord } from '../../hooks/useRecords';
import { CUSTOMERS } from '../../queries/resources';
import { getChangedFields } from '../../utils/records';
import { CustomerForm } from './CustomerForm';

const TITLE = 'Edit customer';

export function EditCustomerScreen({ navigation, route }) {
  const query = useRecord(CUSTOMERS, route.params.customerId);
  return query.data ? (
    <CustomerEditor customer={query.data} onSaved={navigation.goBack} />
  ) : (
    <FallbackScreen title={TITLE} query={query} />
  );
}

function CustomerEditor({ customer, onSaved }) {
  const { queue } = useWorkspace();
  // Changes are measured against what the form opened with, not against a later refetch.
  const [original] = useState(customer);

  async function updateCustomer(fields) {
    const payload = getChangedFields(original, fields);
    if (Object.keys(payload).length > 0) {
      showSavedToast(
        await queue.submit({
          type: 'updateCustomer',
          recordId: original.id,
          payload,
          display: { subject: fields.name },
        }),
        'Customer',
      );
    }
  }

  return (
    <CustomerForm
      title={TITLE}
      customer={original}
      emailHint="A new address gets a new invitation, and the old one loses its access."
      onSave={updateCustomer}
      onSaved={onSaved}
    />
  );
}
