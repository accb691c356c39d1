import { StyleSheet, TextInput, View } from 'react-native';

import { FONTS, MAX_BAR_FONT_SCALE, RADIUS, SPACING, TOUCH_TARGET } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { IconButton } from './IconButton';
import { Search, X } from './icons';

/** A search box for a screen's header. */
export function SearchField({ value, onChangeText, placeholder, trailing, autoFocus }) {
  const colors = useColors();
  return (
    <View style={[styles.field, { backgroundColor: colors.searchField }]}>
      <Search size={20} color={colors.secondaryText} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors.secondaryText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={[styles.input, { color: colors.text }]}
      />
      {value ? (
        <IconButton
          icon={X}
          label="Clear search"
          color={colors.secondaryText}
          onPress={() => onChangeText('')}
        />
      ) : (
        trailing
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontFamily: FONTS.regular,
    fontSize: 15,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
