import { useState } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Inline } from '../../components/Inline';
import { Notice } from '../../components/Notice';
import { Plate } from '../../components/Plate';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { showSavedToast } from '../../components/toasts';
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
        <Inline>
          <Plate registration={registration} />
        </Inline>
      }
      footer={<Button label="Save document" disabled={!document} onPress={saveDocument} />}
    >
      <ScrollContent>
        <DocumentEditor
          kind={kind}
          document={document}
          showsErrors={showsErrors}
          onChange={setDocument}
        />
        <AppText variant="caption">A photo, or a JPEG, PNG or PDF file of up to 10 MB.</AppText>
        {replacesDocumentId && (
          <Notice tone="info" title="The old copy is deleted once this one is saved" />
        )}
      </ScrollContent>
    </Screen>
  );
}
