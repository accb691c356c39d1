import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Path, Svg } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FIXED_COLORS, RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';

const RING_SIZES = [180, 320, 460];
const CARD_OVERLAP = 72;
// Keeps the submit button in view above the keyboard.
const FOCUSED_FIELD_CLEARANCE = 150;

export function AuthLayout({ title, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <View style={{ height: insets.top, backgroundColor: FIXED_COLORS.brand }} />
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <LinearGradient
          colors={[FIXED_COLORS.brand, FIXED_COLORS.brandDeep]}
          style={[styles.hero, { minHeight: height * 0.43 }]}
        >
          <BrandMark />
          <AppText variant="display" color={FIXED_COLORS.white} maxFontSizeMultiplier={1.3}>
            Trackwright
          </AppText>
          <AppText color={FIXED_COLORS.white} centered>
            Fit it, check it, hand it over
          </AppText>
        </LinearGradient>
        <Card style={styles.card}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          {children}
        </Card>
        <AppText
          variant="caption"
          centered
          style={[styles.footnote, { marginBottom: insets.bottom }]}
        >
          No account? Ask your dealer admin.
        </AppText>
      </KeyboardAwareScrollView>
    </View>
  );
}

function BrandMark() {
  return (
    <View style={styles.mark}>
      {RING_SIZES.map((size) => (
        <View key={size} style={[styles.ring, { width: size, height: size }]} />
      ))}
      <Svg width={44} height={44} viewBox="0 0 96 96">
        <Path
          d="M48 91C33 79 14 61 14 39a34 34 0 0 1 68 0C82 61 63 79 48 91ZM34 41l10 10 19-20"
          fill="none"
          stroke={FIXED_COLORS.brand}
          strokeWidth={8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  hero: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    padding: SPACING.lg,
    paddingBottom: CARD_OVERLAP + SPACING.lg,
  },
  mark: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.lg,
    borderRadius: 20,
    backgroundColor: FIXED_COLORS.white,
  },
  ring: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: FIXED_COLORS.lightOverlay,
    borderRadius: RADIUS.pill,
  },
  card: {
    gap: SPACING.lg,
    marginTop: -CARD_OVERLAP,
    marginHorizontal: SPACING.lg,
    padding: 20,
    boxShadow: SHADOWS.raised,
  },
  footnote: { marginTop: 'auto', padding: SPACING.xl },
});
