import { useState } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { showSavedToast } from '../../components/toasts';
import { VehicleCaption } from '../../components/VehicleCaption';
import { DOCUMENT_KIND_LABELS } from '../../constants/labels';
import { useWorkspace } from '../../context/workspace';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { validateExpiry } from '../../utils/validation';
import { buildDocumentUpload } from './buildDocumentUpload';
import { DocumentEditor } from './DocumentEditor';

export function DocumentFormScreen({ navigation, route }) {
  const { registration, kind, replacesDocumentId } = route.params;
  const { queue } = useWorkspace();
  const [document, setDocument] = useState(undefined);
  const [showsErrors, setShowsErrors] = useState(false);
  const allowLeaving = useLeaveGuard(Boolean(document));

  async function saveDocument() {
    setShowsErrors(true);
    if (!validateExpiry(kind, document.expiresOn)) {
      showSavedToast(await queue.submit(buildDocumentUpload(document, route.params)), 'Document');
      allowLeaving();
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={replacesDocumentId ? 'Replace document' : 'Add document'}
      headerContent={
        <VehicleCaption registration={registration} text={DOCUMENT_KIND_LABELS[kind]} />
      }
      footer={<Button label="Save document" disabled={!document} onPress={saveDocument} />}
    >
      <ScrollContent>
        <DocumentEditor
          large
          kind={kind}
          document={document}
          showsErrors={showsErrors}
          onChange={setDocument}
        />
        {replacesDocumentId && (
          <Notice tone="info" title="The old copy is deleted once this one is saved" />
        )}
      </ScrollContent>
    </Screen>
  );
}
