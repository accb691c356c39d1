import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, SPACING } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { Card } from './Card';

const PULSE_DURATION_MS = 800;

/** Pulsing cards that stand in for rows, or one block of `pictureHeight` dp for a picture. */
export function Skeleton({ rowCount = 6, pictureHeight }) {
  const { neutralTint: backgroundColor } = useColors();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, pulseStyle]}
    >
      {pictureHeight ? (
        <View style={[styles.picture, { height: pictureHeight, backgroundColor }]} />
      ) : (
        Array.from({ length: rowCount }, (_, index) => (
          <SkeletonRow key={index} backgroundColor={backgroundColor} />
        ))
      )}
    </Animated.View>
  );
}

function SkeletonRow({ backgroundColor }) {
  return (
    <Card style={styles.row}>
      <View style={[styles.icon, { backgroundColor }]} />
      <View style={styles.lines}>
        <View style={[styles.line, { width: '70%', backgroundColor }]} />
        <View style={[styles.line, { width: '40%', backgroundColor }]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  picture: { borderRadius: RADIUS.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  icon: { width: 40, height: 40, borderRadius: RADIUS.control },
  lines: { flex: 1, gap: SPACING.sm },
  line: { height: 12, borderRadius: RADIUS.pill },
});
