import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';

/** Items on one line, which wrap when they do not fit. `spread` pushes them to both ends. */
export function Inline({ spread, style, children }) {
  return <View style={[styles.inline, spread && styles.spread, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  spread: { justifyContent: 'space-between' },
});
