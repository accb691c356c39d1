import { useIsFocused } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal } from 'react-native-paper';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { useMaxOverlayHeight } from '../hooks/useMaxOverlayHeight';
import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';

const SLIDE_DURATION_MS = 180;

/** A bottom sheet, open for as long as it is mounted and its screen has focus. */
export function Sheet({ title, onClose, footer, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const maxHeight = useMaxOverlayHeight();
  const isFocused = useIsFocused();

  if (!isFocused) {
    return null;
  }
  return (
    <Overlay>
      <Modal visible onDismiss={onClose} overlayAccessibilityLabel="Dismiss" style={styles.wrapper}>
        <Animated.View
          role="dialog"
          entering={SlideInDown.duration(SLIDE_DURATION_MS)}
          style={[
            styles.sheet,
            { maxHeight, backgroundColor: colors.card, paddingBottom: insets.bottom + SPACING.md },
          ]}
        >
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            {title && (
              <AppText variant="title" role="heading">
                {title}
              </AppText>
            )}
            {children}
          </ScrollView>
          <View style={styles.footer}>
            {footer ?? <Button label="Close" variant="secondary" onPress={onClose} />}
          </View>
        </Animated.View>
      </Modal>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    paddingTop: SPACING.sm,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  content: { gap: SPACING.md, padding: SPACING.lg },
  footer: { paddingHorizontal: SPACING.lg },
});
