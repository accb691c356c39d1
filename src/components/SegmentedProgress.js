import { StyleSheet, View } from 'react-native';

import { FIXED_COLORS, RADIUS, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Inline } from './Inline';

/** A labelled bar of coloured segments, for a screen's header. */
export function SegmentedProgress({ label, value, segmentColors }) {
  return (
    <View accessible style={styles.container}>
      <Inline spread>
        <AppText variant="label" color={FIXED_COLORS.white}>
          {label}
        </AppText>
        <AppText variant="caption" color={FIXED_COLORS.white}>
          {value}
        </AppText>
      </Inline>
      <View style={styles.track}>
        {segmentColors.map((backgroundColor, index) => (
          <View key={index} style={[styles.segment, { backgroundColor }]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingVertical: SPACING.xs },
  track: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 5, borderRadius: RADIUS.pill },
});
