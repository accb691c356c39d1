import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SHADOWS, SPACING } from '../constants/theme';
import { Button } from './Button';

export function FloatingButton(props) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.anchor, { bottom: insets.bottom + SPACING.lg }]}>
      <Button {...props} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    right: SPACING.lg,
    maxWidth: '90%',
    borderRadius: RADIUS.tile,
    boxShadow: SHADOWS.raised,
  },
  button: { minHeight: 56, paddingHorizontal: 20, borderRadius: RADIUS.tile },
});
