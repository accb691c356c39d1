import { useNavigation } from '@react-navigation/native';

import { OverflowMenu } from '../../components/ActionSheet';
import { Trash, UserCheck, UserX } from '../../components/icons';
import { showSuccessToast } from '../../components/toasts';
import { useConfirm } from '../../context/confirmation';
import { useProfile, useWorkspace } from '../../context/workspace';
import { cacheCustomer, removeCachedRecord } from '../../queries/cachedRecords';
import { CUSTOMERS } from '../../queries/resources';

export function CustomerMenu({ customer, hasVehicles }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { api, queryClient } = useWorkspace();
  const { isAdmin } = useProfile();
  const { id, name, active } = customer;
  const serverAction = {
    needsConnection: true,
    disabledReason: customer.syncState && 'Available once the customer has synced',
  };

  function finishChange(message) {
    queryClient.invalidateQueries();
    showSuccessToast(message);
  }

  async function deactivateCustomer() {
    const message =
      "They are signed out of the fleet apps at once, and can't get new vehicles. You can reactivate them later.";
    if (await confirm({ title: `Deactivate ${name}?`, message, confirmLabel: 'Deactivate' })) {
      cacheCustomer(queryClient, await api.deactivateCustomer(id));
      finishChange('Customer deactivated');
    }
  }

  async function reactivateCustomer() {
    cacheCustomer(queryClient, await api.reactivateCustomer(id));
    finishChange('Customer reactivated');
  }

  async function deleteCustomer() {
    if (
      await confirm({
        title: `Delete ${name}?`,
        message: "Their account and their invitation end. This can't be undone.",
        confirmLabel: 'Delete',
      })
    ) {
      await api.deleteCustomer(id);
      navigation.goBack();
      removeCachedRecord(queryClient, CUSTOMERS, id);
      finishChange('Customer deleted');
    }
  }

  return (
    <OverflowMenu
      actions={[
        isAdmin &&
          active && {
            ...serverAction,
            icon: UserX,
            title: 'Deactivate',
            subtitle: 'End their access to the fleet apps',
            onPress: deactivateCustomer,
          },
        isAdmin &&
          !active && {
            ...serverAction,
            icon: UserCheck,
            title: 'Reactivate',
            subtitle: 'Restore their access',
            onPress: reactivateCustomer,
          },
        {
          ...serverAction,
          icon: Trash,
          tone: 'error',
          title: 'Delete customer',
          disabledReason: hasVehicles
            ? 'A customer with vehicles can only be deactivated'
            : serverAction.disabledReason,
          onPress: deleteCustomer,
        },
      ]}
    />
  );
}
