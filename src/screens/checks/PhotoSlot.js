import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionSheet } from '../../components/ActionSheet';
import { AppText } from '../../components/AppText';
import { Camera, Trash } from '../../components/icons';
import { PhotoCapture } from '../../components/PhotoCapture';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { SYNC_STATE_LABELS } from '../../constants/labels';
import { FIXED_COLORS, RADIUS, SPACING } from '../../constants/theme';
import { useWorkspace } from '../../context/workspace';
import { useColors } from '../../hooks/useColors';
import { joinDetails } from '../../utils/text';

const SLOT_SIZE = 80;

export function PhotoSlot({ label, photo, onFile, onDelete }) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const { attachments } = useWorkspace();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const openCamera = () => setIsCameraOpen(true);

  return (
    <View style={[styles.slot, { flexBasis: SLOT_SIZE * fontScale }]}>
      {photo ? (
        <ActionSheet
          title={label}
          header={<Thumbnail attachment={photo} contentFit="contain" style={styles.preview} />}
          actions={[
            { icon: Camera, title: 'Retake', onPress: openCamera },
            {
              icon: Trash,
              tone: 'error',
              title: 'Delete photo',
              needsConnection: !photo.isLocal,
              onPress: onDelete,
            },
          ]}
          renderTrigger={(open) => (
            <Touchable
              aria-label={joinDetails(`${label} photo`, SYNC_STATE_LABELS[photo.syncState])}
              onPress={open}
              style={styles.filled}
            >
              <Thumbnail attachment={photo} style={styles.thumbnail} />
              <AppText variant="badge" color={FIXED_COLORS.white} centered style={styles.caption}>
                {SYNC_STATE_LABELS[photo.syncState] ?? label}
              </AppText>
            </Touchable>
          )}
        />
      ) : (
        <Touchable
          aria-label={`Add ${label.toLowerCase()} photo`}
          onPress={openCamera}
          style={[styles.empty, { borderColor: colors.outline }]}
        >
          <Camera size={22} color={colors.secondaryText} />
          <AppText variant="caption" centered style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      )}
      {isCameraOpen && (
        <PhotoCapture
          title={`${label} photo`}
          alternative="Install photos are optional."
          onCapture={(source) => attachments.importFile(source).then(onFile)}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flexGrow: 1, minHeight: SLOT_SIZE },
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.control,
  },
  label: { fontSize: 12 },
  filled: { flexGrow: 1, justifyContent: 'flex-end', borderRadius: RADIUS.control },
  thumbnail: { position: 'absolute', width: '100%', height: '100%' },
  caption: { padding: 2, backgroundColor: FIXED_COLORS.charcoal },
  preview: { width: '100%', height: 260 },
});
