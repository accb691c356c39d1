import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SHADOWS, SPACING } from '../constants/theme';
import { useColors } from '../hooks/useColors';

export function Card({ padded, style, ...props }) {
  const colors = useColors();
  return (
    <View
      {...props}
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: colors.border },
        padded && styles.padded,
        style,
      ]}
    />
  );
}

/** A card of rows with a line between each two. */
export function RowGroup({ children }) {
  const colors = useColors();
  return (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, boxShadow: SHADOWS.card },
  padded: { gap: SPACING.md, padding: SPACING.lg },
  divider: { height: 1, marginHorizontal: SPACING.md },
});
