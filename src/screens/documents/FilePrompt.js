import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Camera, DOCUMENT_KIND_ICONS, Paperclip } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { Inline } from '../../components/Inline';
import { Notice } from '../../components/Notice';
import { PhotoCapture } from '../../components/PhotoCapture';
import { Row } from '../../components/Row';
import { DOCUMENT_KIND_LABELS } from '../../constants/labels';
import { RADIUS, SPACING } from '../../constants/theme';
import { useAdapters } from '../../context/services';
import { useWorkspace } from '../../context/workspace';
import { useColors } from '../../hooks/useColors';
import { describeError } from '../../utils/errors';

/**
 * Asks for a document's file, from the camera or the file picker, and imports it.
 *
 * @param {object} props
 * @param {boolean} [props.large] For a screen that holds only this document.
 */
export function FilePrompt({ kind, large, onFile }) {
  const { files } = useAdapters();
  const { attachments } = useWorkspace();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [error, setError] = useState(null);
  const label = DOCUMENT_KIND_LABELS[kind];
  const Sources = large ? SourcePanel : SourceRow;

  async function importFile(source) {
    setError(null);
    await attachments.importFile(source).then(onFile, setError);
  }

  async function pickFile() {
    const source = await files.pickDocument();
    if (source) {
      await importFile(source);
    }
  }

  return (
    <Card>
      <Sources
        icon={DOCUMENT_KIND_ICONS[kind]}
        label={label}
        onUseCamera={() => setIsCameraOpen(true)}
        onChooseFile={pickFile}
      />
      {error && (
        <View style={styles.error}>
          <Notice tone="error" title={describeError(error)} />
        </View>
      )}
      {isCameraOpen && (
        <PhotoCapture
          title={label}
          alternative="You can also go back and choose a file."
          onCapture={importFile}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </Card>
  );
}

function SourceRow({ icon, label, onUseCamera, onChooseFile }) {
  const colors = useColors();
  const buttonProps = {
    color: colors.text,
    style: [styles.iconButton, { borderColor: colors.outline }],
  };
  return (
    <Row
      icon={icon}
      title={label}
      subtitle="Camera or file"
      minTextWidth={90}
      badge={
        <Inline>
          <IconButton
            {...buttonProps}
            icon={Camera}
            label={`${label}: use camera`}
            onPress={onUseCamera}
          />
          <IconButton
            {...buttonProps}
            icon={Paperclip}
            label={`${label}: choose file`}
            onPress={onChooseFile}
          />
        </Inline>
      }
    />
  );
}

function SourcePanel({ icon, onUseCamera, onChooseFile }) {
  return (
    <View style={styles.panel}>
      <View style={styles.picture}>
        <IconTile icon={icon} tone="error" size={72} />
      </View>
      <AppText secondary centered>
        Photograph the whole page, or choose a JPEG, PNG or PDF file of up to 10 MB.
      </AppText>
      <Button label="Use camera" icon={Camera} onPress={onUseCamera} />
      <Button label="Choose file" icon={Paperclip} variant="secondary" onPress={onChooseFile} />
    </View>
  );
}

const styles = StyleSheet.create({
  iconButton: { borderWidth: 1, borderRadius: RADIUS.control },
  panel: { gap: SPACING.md, padding: SPACING.md },
  picture: { alignItems: 'center', marginTop: SPACING.sm },
  error: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
