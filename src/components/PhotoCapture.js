import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { FIXED_COLORS, RADIUS, SPACING } from '../constants/theme';
import { useAdapters } from '../context/services';
import { CameraFrame } from './CameraFrame';
import { CameraOverlay } from './CameraOverlay';
import { Camera } from './icons';
import { Touchable } from './Touchable';

/** A full-screen camera. It closes once `onCapture` has dealt with the photo. */
export function PhotoCapture({ title, alternative, onCapture, onClose }) {
  const { PhotoCamera } = useAdapters().camera;
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);

  async function takePhoto() {
    await onCapture(await cameraRef.current.takePhoto());
    onClose();
  }

  return (
    <CameraOverlay title={title} onClose={onClose}>
      <CameraFrame
        alternative={alternative}
        renderCamera={(cameraProps) => (
          <PhotoCamera {...cameraProps} ref={cameraRef} onReady={() => setIsReady(true)} />
        )}
        renderOverlay={(torchButton) => (
          <View style={styles.controls}>
            <Touchable
              aria-label="Take photo"
              disabled={!isReady}
              onPress={takePhoto}
              style={styles.shutter}
            >
              {(isBusy) =>
                isBusy ? (
                  <ActivityIndicator color={FIXED_COLORS.brand} />
                ) : (
                  <Camera size={28} color={FIXED_COLORS.ink} />
                )
              }
            </Touchable>
            <View style={styles.torch}>{torchButton}</View>
          </View>
        )}
      />
    </CameraOverlay>
  );
}

const styles = StyleSheet.create({
  controls: {
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: 'auto',
    marginBottom: SPACING.xl,
  },
  shutter: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.white,
  },
  torch: { position: 'absolute', right: SPACING.xl },
});
