import { StyleSheet, Text } from 'react-native';

import { FONTS } from '../constants/theme';
import { AppText } from './AppText';

const BOLD_LENGTH = 6;
// A longer serial needs a smaller font to stay on one line of a row at 320 dp.
const MAX_FULL_SIZE_LENGTH = 18;

/** Installers tell devices apart by a serial's last characters, so those are bold. */
export function Serial({ serial, large, color }) {
  return (
    <AppText
      color={color}
      maxFontSizeMultiplier={1.4}
      style={[
        styles.serial,
        serial.length > MAX_FULL_SIZE_LENGTH && styles.small,
        large && styles.large,
      ]}
    >
      {serial.slice(0, -BOLD_LENGTH)}
      <Text style={styles.ending}>{serial.slice(-BOLD_LENGTH)}</Text>
    </AppText>
  );
}

const styles = StyleSheet.create({
  serial: { fontFamily: FONTS.mono, fontSize: 16, letterSpacing: -0.2 },
  small: { fontSize: 14 },
  large: { fontSize: 19, lineHeight: 26 },
  ending: { fontFamily: FONTS.monoBold },
});
