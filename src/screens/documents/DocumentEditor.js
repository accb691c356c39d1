import { StyleSheet } from 'react-native';

import { RowGroup } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Trash } from '../../components/icons';
import { Row } from '../../components/Row';
import { Thumbnail } from '../../components/Thumbnail';
import { DOCUMENT_KIND_LABELS } from '../../constants/labels';
import { useColors } from '../../hooks/useColors';
import { PDF_MIME } from '../../services/attachments';
import { generateId } from '../../utils/records';
import { formatFileSize } from '../../utils/text';
import { ExpiryRow } from './ExpiryRow';
import { FilePrompt } from './FilePrompt';

/**
 * Takes one document's file, and then its expiry date.
 *
 * @param {object} props
 * @param {{ id: string, file: object, expiresOn: string | null } | undefined} props.document
 * @param {boolean} [props.large] For a screen that holds only this document.
 */
export function DocumentEditor({ kind, document, large, showsErrors, onChange }) {
  const colors = useColors();
  const label = DOCUMENT_KIND_LABELS[kind];

  if (!document) {
    return (
      <FilePrompt
        kind={kind}
        large={large}
        onFile={(file) => onChange({ id: generateId(), file, expiresOn: null })}
      />
    );
  }
  const attachment = { mime: document.file.mime, localFile: document.file };
  return (
    <>
      <RowGroup>
        <Row
          leading={<Thumbnail attachment={attachment} />}
          title={label}
          subtitle={formatFileSize(document.file.size)}
          trailing={
            <IconButton
              icon={Trash}
              label={`Remove ${label}`}
              color={colors.error}
              onPress={() => onChange(undefined)}
            />
          }
        />
        <ExpiryRow
          kind={kind}
          expiresOn={document.expiresOn}
          showsErrors={showsErrors}
          onChange={(expiresOn) => onChange({ ...document, expiresOn })}
        />
      </RowGroup>
      {large && attachment.mime !== PDF_MIME && (
        <Thumbnail attachment={attachment} contentFit="contain" style={styles.preview} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ preview: { width: '100%', height: 360 } });
