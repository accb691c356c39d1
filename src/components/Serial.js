import { StyleSheet, Text } from 'react-native';

import { FONTS } from '../constants/theme';
import { AppText } from './AppText';

const BOLD_LENGTH = 6;

/** Installers tell devices apart by a serial's last characters, so those are bold. */
export function Serial({ serial, large, color }) {
  return (
    <AppText
      color={color}
      maxFontSizeMultiplier={1.4}
      style={[styles.serial, large && styles.large]}
    >
      {serial.slice(0, -BOLD_LENGTH)}
      <Text style={styles.ending}>{serial.slice(-BOLD_LENGTH)}</Text>
    </AppText>
  );
}

const styles = StyleSheet.create({
  serial: { fontFamily: FONTS.mono, fontSize: 16, letterSpacing: -0.2 },
  large: { fontSize: 19, lineHeight: 26 },
  ending: { fontFamily: FONTS.monoBold },
});
