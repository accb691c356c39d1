import { useState } from 'react';

import { OverflowMenu } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DateDialog } from '../../components/DateDialog';
import { FallbackScreen } from '../../components/FallbackScreen';
import { CalendarX, Trash } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { DocumentBadge } from '../../components/statusBadges';
import { showSavedToast, showSuccessToast } from '../../components/toasts';
import { VehicleCaption } from '../../components/VehicleCaption';
import { DOCUMENT_KIND_LABELS } from '../../constants/labels';
import { useConfirm } from '../../context/confirmation';
import { usePendingActions, useWorkspace } from '../../context/workspace';
import { useRecord } from '../../hooks/useRecords';
import { VEHICLES } from '../../queries/resources';
import { applyDocumentActions } from '../../sync/pendingRecords';
import { formatCalendarDate } from '../../utils/time';
import { requiresExpiry } from '../../utils/validation';
import { DocumentViewer } from './DocumentViewer';
import { nameDocument } from './nameDocument';

export function DocumentScreen({ navigation, route }) {
  const { vehicleId, documentId } = route.params;
  const { queue } = useWorkspace();
  const confirm = useConfirm();
  const query = useRecord(VEHICLES, vehicleId);
  const documents = applyDocumentActions(
    query.data?.documents ?? [],
    usePendingActions(),
    vehicleId,
  );
  const document = documents.find(({ id }) => id === documentId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  if (!document) {
    return (
      <FallbackScreen
        title="Document"
        hasDarkHeader
        query={{ ...query, error: query.data ? { code: 'not_found' } : query.error }}
      />
    );
  }
  const { kind, expiresOn } = document;
  const { registration } = query.data;
  const label = DOCUMENT_KIND_LABELS[kind];
  const actionFields = { recordId: documentId, display: { subject: registration, kind } };

  async function changeExpiry(date) {
    showSavedToast(
      await queue.submit({
        ...actionFields,
        type: 'updateDocument',
        payload: { vehicleId, expiresOn: date },
      }),
      'Expiry date',
    );
  }

  async function deleteDocument() {
    if (
      await confirm({
        title: `Delete ${nameDocument(kind)} of ${registration}?`,
        message: "This can't be undone.",
        confirmLabel: 'Delete',
      })
    ) {
      navigation.goBack();
      await queue.enqueue({ ...actionFields, type: 'deleteDocument', payload: { vehicleId } });
      showSuccessToast('Document deleted');
    }
  }

  return (
    <Screen
      title={label}
      hasDarkHeader
      actions={
        <OverflowMenu
          actions={[
            expiresOn &&
              !requiresExpiry(kind) && {
                icon: CalendarX,
                title: 'Remove expiry date',
                onPress: () => changeExpiry(null),
              },
            { icon: Trash, tone: 'error', title: 'Delete document', onPress: deleteDocument },
          ]}
        />
      }
      headerContent={
        <VehicleCaption
          registration={registration}
          text={expiresOn ? `Until ${formatCalendarDate(expiresOn)}` : 'No expiry'}
          badge={<DocumentBadge document={document} />}
        />
      }
      footer={
        <ButtonRow
          even
          secondary={
            <Button
              label={expiresOn ? 'Change date' : 'Set expiry'}
              variant="secondary"
              onPress={() => setIsPickerOpen(true)}
            />
          }
          primary={
            <Button
              label="Replace"
              onPress={() =>
                navigation.replace('DocumentForm', {
                  vehicleId,
                  registration,
                  kind,
                  replacesDocumentId: documentId,
                })
              }
            />
          }
        />
      }
    >
      <DocumentViewer document={document} label={label} />
      {isPickerOpen && (
        <DateDialog
          title="Expiry date"
          value={expiresOn}
          onPick={changeExpiry}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
