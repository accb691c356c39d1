import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SHADOWS, SPACING } from '../constants/theme';
import { Button } from './Button';

/** A list's primary action. It stays above the keyboard, for a search that finds nothing. */
export function FloatingButton(props) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.anchor, { bottom: insets.bottom + SPACING.lg }]}
    >
      <Button {...props} style={styles.button} />
    </KeyboardStickyView>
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
