import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Inline } from '../../components/Inline';
import { Plate } from '../../components/Plate';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { showErrorToast, showSavedToast } from '../../components/toasts';
import { DOCUMENT_KIND_LABELS } from '../../constants/labels';
import { useWorkspace } from '../../context/workspace';
import { validateExpiry } from '../../utils/validation';
import { buildDocumentUpload } from '../documents/buildDocumentUpload';
import { DocumentEditor } from '../documents/DocumentEditor';
import { parseVehicleFormValues } from '../vehicles/vehicleFormValues';
import { VehicleSaveError } from '../vehicles/VehicleSaveError';
import { STEPS } from './useVehicleDraft';

export function DocumentsStep({ screenProps, draft, updateDraft, onLeave }) {
  const navigation = useNavigation();
  const { queue, draftsStore } = useWorkspace();
  const [showsErrors, setShowsErrors] = useState(false);
  const [error, setError] = useState(null);
  const { vehicleId, customer, device } = draft;
  const fields = parseVehicleFormValues(draft.details);
  const { registration } = fields;
  const documentEntries = Object.entries(draft.documents);

  function changeDocument(kind, document) {
    const others = documentEntries.filter(([otherKind]) => otherKind !== kind);
    updateDraft({
      documents: Object.fromEntries(document ? [...others, [kind, document]] : others),
    });
  }

  async function submitVehicle() {
    const vehicle = await queue.submit({
      type: 'createVehicle',
      recordId: vehicleId,
      payload: { customerId: customer.id, ...fields },
      display: { subject: registration, customerName: customer.name },
    });
    await queue.enqueue(
      ...documentEntries.map(([kind, document]) =>
        buildDocumentUpload(document, { vehicleId, registration, kind }),
      ),
    );
    draftsStore.getState().saveScannedSerial(registration, device.serial);

    if (vehicle) {
      onLeave('FitDevice', {
        vehicleId,
        serial: device.serial,
        confirmedDevice: { mappingId: device.mapping?.id },
      });
    } else {
      showSavedToast(null, 'Vehicle');
      onLeave('VehicleDetail', { vehicleId });
    }
  }

  async function saveVehicle() {
    setShowsErrors(true);
    setError(null);
    const [undatedKind] =
      documentEntries.find(([kind, { expiresOn }]) => validateExpiry(kind, expiresOn)) ?? [];
    if (undatedKind) {
      showErrorToast(`${DOCUMENT_KIND_LABELS[undatedKind]} needs an expiry date`);
    } else {
      await submitVehicle().catch(setError);
    }
  }

  function openExistingVehicle(existingId) {
    draftsStore.getState().saveScannedSerial(registration, device.serial);
    navigation.navigate('VehicleDetail', { vehicleId: existingId });
  }

  return (
    <Screen
      {...screenProps}
      footer={
        <>
          {error && <VehicleSaveError error={error} onOpenExisting={openExistingVehicle} />}
          <ButtonRow
            secondary={
              <Button
                label="Back"
                variant="secondary"
                onPress={() => updateDraft({ step: STEPS.details })}
              />
            }
            primary={<Button label="Save" onPress={saveVehicle} />}
          />
        </>
      }
    >
      <ScrollContent>
        <Inline>
          <Plate registration={registration} />
          <AppText variant="caption">You can also add these later.</AppText>
        </Inline>
        {Object.keys(DOCUMENT_KIND_LABELS).map((kind) => (
          <DocumentEditor
            key={kind}
            kind={kind}
            document={draft.documents[kind]}
            showsErrors={showsErrors}
            onChange={(document) => changeDocument(kind, document)}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}
