import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../constants/theme';
import { FooterHeightContext } from '../context/footerHeight';
import { PullToRefresh } from './PullToRefresh';

// Keeps the focused field's error text visible below it.
const FIELD_MESSAGE_CLEARANCE = 56;

export function ScrollContent({ onRefresh, children }) {
  const insets = useSafeAreaInsets();
  const footerHeight = useContext(FooterHeightContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + FIELD_MESSAGE_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
});
