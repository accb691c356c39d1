import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { FallbackScreen } from '../../components/FallbackScreen';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { showSavedToast } from '../../components/toasts';
import { useWorkspace } from '../../context/workspace';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useRecord } from '../../hooks/useRecords';
import { VEHICLES } from '../../queries/resources';
import { getChangedFields } from '../../utils/records';
import { VehicleFields } from './VehicleFields';
import { parseVehicleFormValues, toVehicleFormValues } from './vehicleFormValues';
import { VehicleSaveError } from './VehicleSaveError';

const TITLE = 'Edit vehicle';

export function EditVehicleScreen({ navigation, route }) {
  const query = useRecord(VEHICLES, route.params.vehicleId);
  return query.data ? (
    <VehicleEditor vehicle={query.data} navigation={navigation} />
  ) : (
    <FallbackScreen title={TITLE} query={query} />
  );
}

function VehicleEditor({ vehicle, navigation }) {
  const { queue, draftsStore } = useWorkspace();
  // Changes are measured against what the form opened with, not against a later refetch.
  const [original] = useState(vehicle);
  const form = useForm({ defaultValues: toVehicleFormValues(original) });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const [error, setError] = useState(null);

  async function saveChanges(values) {
    setError(null);
    const fields = parseVehicleFormValues(values);
    const payload = getChangedFields(original, fields);
    if (Object.keys(payload).length > 0) {
      showSavedToast(
        await queue.submit({
          type: 'updateVehicle',
          recordId: original.id,
          payload,
          display: { subject: fields.registration },
        }),
        'Vehicle',
      );
      draftsStore.getState().moveScannedSerials(original.registration, fields.registration);
    }
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      title={TITLE}
      footer={
        <>
          {error && (
            <VehicleSaveError
              error={error}
              onOpenExisting={(vehicleId) => navigation.push('VehicleDetail', { vehicleId })}
            />
          )}
          <Button
            label="Save vehicle"
            onPress={form.handleSubmit((values) => saveChanges(values).catch(setError))}
          />
        </>
      }
    >
      <ScrollContent>
        <VehicleFields form={form} />
      </ScrollContent>
    </Screen>
  );
}
