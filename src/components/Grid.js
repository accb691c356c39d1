import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { useIsCompact } from '../hooks/useIsCompact';

/** Two equal columns, or one when the text is large. */
export function Grid({ children }) {
  const width = useIsCompact() ? '100%' : '50%';
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((cell) => (
        <View key={cell.key} style={[styles.cell, { width }]}>
          {cell}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.md / 2 },
  cell: { padding: SPACING.md / 2 },
});
