import { useState } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Inline } from '../../components/Inline';
import { Plate } from '../../components/Plate';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { showErrorToast } from '../../components/toasts';
import { DOCUMENT_KIND_LABELS } from '../../constants/labels';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { normalizeCode } from '../../utils/serials';
import { validateExpiry } from '../../utils/validation';
import { DocumentEditor } from '../documents/DocumentEditor';
import { VehicleSaveError } from '../vehicles/VehicleSaveError';
import { STEPS } from './useVehicleDraft';
import { useVehicleSubmission } from './useVehicleSubmission';

export function DocumentsStep({ screenProps, vehicleDraft, onLeave }) {
  const { draft, updateDraft } = vehicleDraft;
  const { error, submitVehicle, openExistingVehicle } = useVehicleSubmission(vehicleDraft, onLeave);
  const [showsErrors, setShowsErrors] = useState(false);

  const [saveVehicle, isSaving] = useAsyncHandler(() => {
    setShowsErrors(true);
    const undatedKind = Object.keys(draft.documents).find((kind) =>
      validateExpiry(kind, draft.documents[kind].expiresOn),
    );
    return undatedKind
      ? showErrorToast(`${DOCUMENT_KIND_LABELS[undatedKind]} needs an expiry date`)
      : submitVehicle();
  });

  // Imports overlap, so each one changes the latest documents, not those of the render that began it.
  function changeDocument(kind, document) {
    updateDraft(({ documents }) => {
      const others = Object.entries(documents).filter(([otherKind]) => otherKind !== kind);
      return { documents: Object.fromEntries(document ? [...others, [kind, document]] : others) };
    });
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
                disabled={isSaving}
                onPress={() => updateDraft({ step: STEPS.details })}
              />
            }
            primary={<Button label="Save" loading={isSaving} onPress={saveVehicle} />}
          />
        </>
      }
    >
      <ScrollContent>
        <Inline>
          <Plate registration={normalizeCode(draft.details.registration)} />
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
