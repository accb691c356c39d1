import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { FIXED_COLORS } from '../../constants/theme';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Keeps a zoomed image from being dragged out of view. */
function limitOffset(offset, length, scale) {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

export function ZoomableImage({ uri, label }) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange((event) => {
    scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan().onChange((event) => {
    offsetX.set(limitOffset(offsetX.get() + event.changeX, width, scale.get()));
    offsetY.set(limitOffset(offsetY.get() + event.changeY, height, scale.get()));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: limitOffset(offsetX.get(), width, scale.get()) },
      { translateY: limitOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.image, zoomStyle]}>
          <Image
            source={uri}
            alt={label}
            contentFit="contain"
            cachePolicy="memory"
            allowDownscaling={false}
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: FIXED_COLORS.night },
  image: { flex: 1 },
});
