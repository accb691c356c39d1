import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FIXED_COLORS } from '../constants/theme';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { Overlay } from './Overlay';
import { TitleBar } from './TitleBar';

/** Covers the whole screen, so that the form beneath it keeps its state. */
export function CameraOverlay({ title, onClose, children }) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  useHardwareBack(onClose);

  if (!isFocused) {
    return null;
  }
  return (
    <Overlay>
      <View
        role="dialog"
        onAccessibilityEscape={onClose}
        style={[styles.overlay, { paddingBottom: insets.bottom }]}
      >
        <TitleBar title={title} onBack={onClose} />
        {children}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({ overlay: { flex: 1, backgroundColor: FIXED_COLORS.night } });
