import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { FIXED_COLORS, NARROW_SCREEN_WIDTH, RADIUS, SHADOWS, SPACING } from '../../constants/theme';

const PRIMARY_GRADIENT = [FIXED_COLORS.brand, FIXED_COLORS.brandDark];
const PLAIN_GRADIENT = [FIXED_COLORS.charcoal, FIXED_COLORS.charcoal];

export function HomeTile({ icon: Icon, title, subtitle, isPrimary, onPress }) {
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  return (
    <View style={styles.shadow}>
      <LinearGradient colors={isPrimary ? PRIMARY_GRADIENT : PLAIN_GRADIENT} style={styles.surface}>
        <Touchable
          onPress={onPress}
          rippleColor={FIXED_COLORS.lightOverlay}
          style={[styles.content, isNarrow && styles.narrowContent]}
        >
          <View style={styles.icon}>
            <Icon size={22} color={FIXED_COLORS.white} />
          </View>
          <AppText
            variant="heading"
            color={FIXED_COLORS.white}
            style={[styles.title, isNarrow && styles.narrowTitle]}
          >
            {title}
          </AppText>
          <AppText variant="caption" color={FIXED_COLORS.white}>
            {subtitle}
          </AppText>
        </Touchable>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { flexGrow: 1, borderRadius: RADIUS.tile, boxShadow: SHADOWS.raised },
  surface: { flexGrow: 1, borderRadius: RADIUS.tile },
  // The right padding is small so that "Change Vehicle" stays on one line.
  content: {
    flexGrow: 1,
    padding: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.tile,
  },
  narrowContent: { paddingLeft: SPACING.md },
  icon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: FIXED_COLORS.lightOverlay,
  },
  title: { marginTop: SPACING.xl, fontSize: 17 },
  narrowTitle: { marginTop: SPACING.lg, fontSize: 15 },
});
