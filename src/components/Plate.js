import { StyleSheet, View } from 'react-native';

import { FIXED_COLORS, FONTS } from '../constants/theme';
import { AppText } from './AppText';

export function Plate({ registration, large }) {
  return (
    <View style={styles.plate}>
      <AppText
        color={FIXED_COLORS.ink}
        maxFontSizeMultiplier={1.4}
        style={[styles.text, large && styles.large]}
      >
        {registration}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    paddingHorizontal: 7,
    borderWidth: 1.2,
    borderRadius: 5,
    borderColor: FIXED_COLORS.ink,
    backgroundColor: FIXED_COLORS.white,
  },
  text: { fontFamily: FONTS.monoBold, fontSize: 13, lineHeight: 19, letterSpacing: 0.4 },
  large: { fontSize: 19, lineHeight: 28 },
});
