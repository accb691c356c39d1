import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FIXED_COLORS, MAX_BAR_FONT_SCALE, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ArrowLeft } from './icons';

/** A back button, a white title and actions, below the status bar, on the parent's background. */
export function TitleBar({ title, onBack, actions }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { marginTop: insets.top }]}>
      <IconButton icon={ArrowLeft} label="Go back" onPress={onBack} />
      <AppText
        variant="title"
        role="heading"
        color={FIXED_COLORS.white}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  title: { flex: 1 },
});
