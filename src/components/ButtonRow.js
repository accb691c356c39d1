import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { useIsCompact } from '../hooks/useIsCompact';

/** A secondary button beside a primary one, which takes the remaining width unless `even`. */
export function ButtonRow({ secondary, primary, even }) {
  const isCompact = useIsCompact();
  return (
    <View style={isCompact ? styles.column : styles.row}>
      <View style={even && !isCompact && styles.fill}>{secondary}</View>
      <View style={!isCompact && styles.fill}>{primary}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  column: { flexDirection: 'column-reverse', gap: SPACING.sm },
  fill: { flex: 1 },
});
