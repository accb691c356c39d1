import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { FIXED_COLORS, RADIUS, SPACING } from '../constants/theme';
import { useAdapters } from '../context/services';
import { AppText } from './AppText';
import { CameraFrame } from './CameraFrame';

const CORNERS =
  'M2 34V16A14 14 0 0 1 16 2h18M236 2h18a14 14 0 0 1 14 14v18M268 166v18a14 14 0 0 1-14 14h-18M34 198H16a14 14 0 0 1-14-14v-18';

/** A camera with a framing box. `onScan` repeats for as long as a code is in view. */
export function BarcodeViewfinder({
  barcodeTypes,
  instruction,
  alternative,
  isActive = true,
  onScan,
}) {
  const { BarcodeCamera } = useAdapters().camera;
  return (
    <CameraFrame
      alternative={alternative}
      renderCamera={(cameraProps) =>
        isActive && <BarcodeCamera {...cameraProps} barcodeTypes={barcodeTypes} onScan={onScan} />
      }
      renderOverlay={(torchButton) => (
        <View style={styles.overlay}>
          <View style={styles.box}>
            <Svg width="100%" height="100%" viewBox="0 0 270 200">
              <Path d={CORNERS} fill="none" stroke={FIXED_COLORS.white} strokeWidth={4} />
            </Svg>
            <View style={styles.beam} />
          </View>
          {instruction && (
            <AppText
              color={FIXED_COLORS.white}
              centered
              maxFontSizeMultiplier={1.3}
              style={styles.instruction}
            >
              {instruction}
            </AppText>
          )}
          {torchButton}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    paddingBottom: 40,
  },
  box: {
    flexShrink: 1,
    height: 200,
    aspectRatio: 270 / 200,
    alignItems: 'center',
    justifyContent: 'center',
  },
  beam: {
    position: 'absolute',
    width: '70%',
    height: 2,
    backgroundColor: FIXED_COLORS.failOnDark,
    boxShadow: `0 0 12px 3px ${FIXED_COLORS.brand}`,
  },
  instruction: {
    flexShrink: 0,
    overflow: 'hidden',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.control,
    fontSize: 14,
    backgroundColor: FIXED_COLORS.darkOverlay,
  },
});
