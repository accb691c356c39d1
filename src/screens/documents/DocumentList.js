import { useNavigation } from '@react-navigation/native';

import { ActionSheet } from '../../components/ActionSheet';
import { RowGroup } from '../../components/Card';
import { DOCUMENT_KIND_ICONS, FileText } from '../../components/icons';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { DocumentBadge } from '../../components/statusBadges';
import { Thumbnail } from '../../components/Thumbnail';
import { DOCUMENT_KIND_LABELS } from '../../constants/labels';
import { usePendingActions } from '../../context/workspace';
import { applyDocumentActions } from '../../sync/pendingRecords';
import { formatCalendarDate } from '../../utils/time';

export function DocumentList({ vehicle }) {
  const navigation = useNavigation();
  const { id: vehicleId, registration } = vehicle;
  const documents = applyDocumentActions(vehicle.documents, usePendingActions(), vehicleId);

  return (
    <>
      <ActionSheet
        title="Add a document"
        renderTrigger={(open) => (
          <SectionHeader
            title="Documents"
            action={{ label: 'Add', 'aria-label': 'Add a document', onPress: open }}
          />
        )}
        actions={Object.entries(DOCUMENT_KIND_LABELS).map(([kind, title]) => ({
          icon: DOCUMENT_KIND_ICONS[kind],
          title,
          onPress: () => navigation.navigate('DocumentForm', { vehicleId, registration, kind }),
        }))}
      />
      <RowGroup>
        {documents.map((document) => (
          <Row
            key={document.id}
            leading={<Thumbnail attachment={document} />}
            title={DOCUMENT_KIND_LABELS[document.kind]}
            subtitle={document.expiresOn ? formatCalendarDate(document.expiresOn) : 'No expiry'}
            badge={<DocumentBadge document={document} />}
            minTextWidth={90}
            onPress={() => navigation.navigate('Document', { vehicleId, documentId: document.id })}
          />
        ))}
        {documents.length === 0 && (
          <Row
            icon={FileText}
            title="No documents"
            subtitle="Add the insurance or permit to be reminded before it expires."
          />
        )}
      </RowGroup>
    </>
  );
}
