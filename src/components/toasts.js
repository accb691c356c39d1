import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { FIXED_COLORS, RADIUS, SHADOWS, SPACING } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { AppText } from './AppText';
import { CircleAlert, CircleCheck } from './icons';

const FOOTER_CLEARANCE = 88;

const RENDERERS = {
  success: ({ text1 }) => (
    <ToastView icon={CircleCheck} color={FIXED_COLORS.passOnDark} message={text1} />
  ),
  error: ({ text1 }) => (
    <ToastView icon={CircleAlert} color={FIXED_COLORS.failOnDark} message={text1} />
  ),
};

function showToast(type, message, visibilityTime) {
  Toast.show({ type, text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message) {
  showToast('success', message, 2500);
}

export function showErrorToast(message) {
  showToast('error', message, 5000);
}

/** Confirms a save, and says so when it has only reached the phone. `record` is null until it syncs. */
export function showSavedToast(record, subject) {
  showSuccessToast(record ? `${subject} saved` : `${subject} saved on this phone, to sync later`);
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS, but an edge-to-edge Android window does not resize.
  const keyboardHeight = useKeyboardState((state) => state.height);
  return (
    <View style={styles.host}>
      <Toast
        config={RENDERERS}
        position="bottom"
        avoidKeyboard={false}
        bottomOffset={Math.max(keyboardHeight, insets.bottom) + FOOTER_CLEARANCE}
      />
    </View>
  );
}

function ToastView({ icon: Icon, color, message }) {
  const colors = useColors();
  return (
    <View style={[styles.toast, { backgroundColor: colors.toast }]}>
      <Icon size={20} color={color} />
      <AppText variant="strong" color={FIXED_COLORS.white} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // A hidden toast waits below the screen, where it must not add to the layout's height.
  host: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  toast: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: FIXED_COLORS.trackOnDark,
    borderRadius: RADIUS.card,
    boxShadow: SHADOWS.raised,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
});
