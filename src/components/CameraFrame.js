import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FIXED_COLORS, SPACING } from '../constants/theme';
import { useAdapters } from '../context/services';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { CameraOff, Flashlight, FlashlightOff } from './icons';

/**
 * Fills its space with a camera, or explains why there is none.
 *
 * @param {object} props
 * @param {(cameraProps: object) => React.ReactNode} props.renderCamera
 * @param {(torchButton: React.ReactNode) => React.ReactNode} props.renderOverlay
 * @param {string} props.alternative What to do without a camera.
 */
export function CameraFrame({ renderCamera, renderOverlay, alternative }) {
  const { camera, links } = useAdapters();
  const permission = camera.usePermission();
  const [torch, setTorch] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  if (permission.status === 'denied') {
    return (
      <CameraUnavailable
        title="Camera access is off"
        message={`Allow Trackwright to use the camera. ${alternative}`}
      >
        {permission.canAskAgain && <Button label="Allow camera" onPress={permission.request} />}
        <Button
          label="Open settings"
          variant={permission.canAskAgain ? 'secondaryOnDark' : 'primary'}
          onPress={links.openSettings}
        />
      </CameraUnavailable>
    );
  }
  if (hasFailed) {
    return <CameraUnavailable title="The camera didn't start" message={alternative} />;
  }
  return (
    <View style={[styles.backdrop, styles.frame]}>
      {permission.status === 'granted' &&
        renderCamera({ torch, onError: () => setHasFailed(true), style: StyleSheet.absoluteFill })}
      {renderOverlay(
        <IconButton
          icon={torch ? FlashlightOff : Flashlight}
          label={torch ? 'Turn torch off' : 'Turn torch on'}
          color={torch ? FIXED_COLORS.ink : undefined}
          onPress={() => setTorch(!torch)}
          style={[styles.torch, torch && styles.litTorch]}
        />,
      )}
    </View>
  );
}

function CameraUnavailable({ title, message, children }) {
  return (
    <ScrollView style={styles.backdrop} contentContainerStyle={styles.unavailable}>
      <CameraOff size={40} color={FIXED_COLORS.mutedOnDark} />
      <AppText variant="title" color={FIXED_COLORS.white} centered>
        {title}
      </AppText>
      <AppText color={FIXED_COLORS.mutedOnDark} centered>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: FIXED_COLORS.night },
  frame: { overflow: 'hidden' },
  unavailable: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
  },
  actions: { minWidth: 200, gap: SPACING.md, marginTop: SPACING.sm },
  torch: {
    width: 56,
    height: 56,
    borderWidth: 1,
    borderColor: FIXED_COLORS.trackOnDark,
    backgroundColor: FIXED_COLORS.darkOverlay,
  },
  litTorch: { backgroundColor: FIXED_COLORS.white },
});
