import { EmptyState } from '../../components/EmptyState';
import { ExternalLink, FileText } from '../../components/icons';
import { Placeholder } from '../../components/Placeholder';
import { ScrollContent } from '../../components/ScrollContent';
import { useAdapters } from '../../context/services';
import { useAttachmentUri } from '../../hooks/useAttachmentUri';
import { PDF_MIME } from '../../services/attachments';
import { ZoomableImage } from './ZoomableImage';

export function DocumentViewer({ document, label }) {
  const { sharing } = useAdapters();
  const query = useAttachmentUri(document);
  const uri = query.data;

  if (!uri) {
    return (
      <ScrollContent>
        <Placeholder query={query} pictureHeight={400} />
      </ScrollContent>
    );
  }
  if (document.mime !== PDF_MIME) {
    return <ZoomableImage uri={uri} label={label} />;
  }
  // A phone without a PDF viewer can still send the file elsewhere.
  const openPdf = () =>
    sharing
      .openFile(uri, { mime: PDF_MIME })
      .catch(() => sharing.shareFile(uri, { mime: PDF_MIME, title: label }));
  return (
    <ScrollContent>
      <EmptyState
        icon={FileText}
        title="PDF document"
        message="It opens in your phone's viewer."
        action={{ label: 'Open PDF', icon: ExternalLink, variant: 'secondary', onPress: openPdf }}
      />
    </ScrollContent>
  );
}
