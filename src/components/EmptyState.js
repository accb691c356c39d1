import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACING } from '../constants/theme';
import { useToneColors } from '../hooks/useColors';
import { AppText } from './AppText';
import { Button } from './Button';

const RINGS = [
  { scale: 1, opacity: 0.25 },
  { scale: 0.81, opacity: 0.5 },
  { scale: 0.62, opacity: 1 },
];
const SHORT_SCREEN_HEIGHT = 720;

export function EmptyState({ icon: Icon, tone = 'error', title, message, action }) {
  const { foreground, background } = useToneColors(tone);
  const size = useWindowDimensions().height < SHORT_SCREEN_HEIGHT ? 120 : 168;
  return (
    <View style={styles.container}>
      <View style={[styles.picture, { width: size, height: size }]}>
        {RINGS.map(({ scale, opacity }) => (
          <View
            key={scale}
            style={[styles.ring, { opacity, backgroundColor: background, transform: [{ scale }] }]}
          />
        ))}
        <View>
          <Icon size={size * 0.28} color={foreground} />
        </View>
      </View>
      <AppText variant="title" role="heading" centered>
        {title}
      </AppText>
      <AppText secondary centered style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingBottom: SPACING.xxl,
  },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
  },
  ring: { position: 'absolute', inset: 0, borderRadius: RADIUS.pill },
  message: { maxWidth: 300 },
  action: { marginTop: SPACING.md, paddingHorizontal: SPACING.xxl },
});
