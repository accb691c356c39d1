import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../constants/theme';
import { PullToRefresh } from './PullToRefresh';

// Room for the footer, which rides on the keyboard, and for a field's error text.
const FOCUSED_FIELD_CLEARANCE = 132;

export function ScrollContent({ onRefresh, children }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_CLEARANCE}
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
