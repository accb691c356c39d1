import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card, RowGroup } from '../../components/Card';
import { DateDialog } from '../../components/DateDialog';
import { IconButton } from '../../components/IconButton';
import {
  CalendarClock,
  Camera,
  DOCUMENT_KIND_ICONS,
  Paperclip,
  Trash,
} from '../../components/icons';
import { PhotoCapture } from '../../components/PhotoCapture';
import { Row } from '../../components/Row';
import { Thumbnail } from '../../components/Thumbnail';
import { DOCUMENT_KIND_LABELS } from '../../constants/labels';
import { RADIUS, SPACING } from '../../constants/theme';
import { useAdapters } from '../../context/services';
import { useWorkspace } from '../../context/workspace';
import { useColors } from '../../hooks/useColors';
import { describeError } from '../../utils/errors';
import { generateId } from '../../utils/records';
import { formatFileSize } from '../../utils/text';
import { formatDate } from '../../utils/time';
import { requiresExpiry, validateExpiry } from '../../utils/validation';

/**
 * Takes one document's file, from the camera or the file picker, and then its expiry date.
 *
 * @param {object} props
 * @param {{ id: string, file: object, expiresOn: string | null } | undefined} props.document
 */
export function DocumentEditor({ kind, document, showsErrors, onChange }) {
  const colors = useColors();
  const { files } = useAdapters();
  const { attachments } = useWorkspace();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [fileError, setFileError] = useState(null);
  const label = DOCUMENT_KIND_LABELS[kind];

  async function importFile(source) {
    setFileError(null);
    await attachments
      .importFile(source)
      .then((file) => onChange({ id: generateId(), file, expiresOn: null }), setFileError);
  }

  async function pickFile() {
    const source = await files.pickDocument();
    if (source) {
      await importFile(source);
    }
  }

  if (document) {
    return (
      <RowGroup>
        <Row
          leading={
            <Thumbnail attachment={{ mime: document.file.mime, localFile: document.file }} />
          }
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
    );
  }

  const sourceButtonProps = {
    color: colors.text,
    style: [styles.source, { borderColor: colors.outline }],
  };
  return (
    <Card>
      <Row
        icon={DOCUMENT_KIND_ICONS[kind]}
        title={label}
        subtitle="Camera or file"
        trailing={
          <View style={styles.sources}>
            <IconButton
              {...sourceButtonProps}
              icon={Camera}
              label={`${label}: use camera`}
              onPress={() => setIsCameraOpen(true)}
            />
            <IconButton
              {...sourceButtonProps}
              icon={Paperclip}
              label={`${label}: choose file`}
              onPress={pickFile}
            />
          </View>
        }
      />
      {fileError && (
        <AppText variant="caption" role="alert" color={colors.error} style={styles.error}>
          {describeError(fileError)}
        </AppText>
      )}
      {isCameraOpen && (
        <PhotoCapture title={label} onCapture={importFile} onClose={() => setIsCameraOpen(false)} />
      )}
    </Card>
  );
}

function ExpiryRow({ kind, expiresOn, showsErrors, onChange }) {
  const colors = useColors();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const error = showsErrors && validateExpiry(kind, expiresOn);
  const hint = requiresExpiry(kind) ? 'Required' : 'Optional';

  return (
    <>
      <Row
        icon={CalendarClock}
        tone={error ? 'error' : 'neutral'}
        title={expiresOn ? `Expires ${formatDate(expiresOn)}` : 'Set expiry date'}
        subtitle={
          !expiresOn && (
            <AppText variant="caption" color={error ? colors.error : undefined}>
              {error || hint}
            </AppText>
          )
        }
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateDialog
          title="Expiry date"
          value={expiresOn}
          onPick={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', gap: SPACING.sm },
  source: { borderWidth: 1, borderRadius: RADIUS.control },
  error: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
