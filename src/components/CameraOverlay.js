import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FIXED_COLORS } from '../constants/theme';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { TitleBar } from './TitleBar';

/** Covers the whole screen, so that the form beneath it keeps its state. */
export function CameraOverlay({ title, onClose, children }) {
  const insets = useSafeAreaInsets();
  useHardwareBack(onClose);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <View role="dialog" aria-modal style={[styles.overlay, { paddingBottom: insets.bottom }]}>
        <TitleBar title={title} onBack={onClose} />
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({ overlay: { flex: 1, backgroundColor: FIXED_COLORS.night } });
