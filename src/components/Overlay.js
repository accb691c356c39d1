import { createContext, useContext, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const SetOverlayCountContext = createContext(null);

/** Renders each Overlay above `children`, and hides those from screen readers meanwhile. */
export function OverlayHost({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        {/* A view that changes between flattened and native would re-parent the whole navigator. */}
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </SetOverlayCountContext>
  );
}

/** The base of a sheet, a dialog or a full-screen camera. It dismisses the keyboard. */
export function Overlay({ children }) {
  const setOverlayCount = useContext(SetOverlayCountContext);

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);

  return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
