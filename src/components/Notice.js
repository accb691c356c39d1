import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useToneColors } from '../hooks/useColors';
import { useIsCompact } from '../hooks/useIsCompact';
import { AppText } from './AppText';
import { ChevronRight, CircleAlert, CircleCheck, Info, TriangleAlert } from './icons';
import { Touchable } from './Touchable';

const DEFAULT_ICONS = {
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
  info: Info,
  neutral: Info,
};

/** A tinted message. It has an `action` of its own, or is pressable as a whole, or neither. */
export function Notice({
  tone,
  icon: Icon = DEFAULT_ICONS[tone],
  title,
  message,
  action,
  onPress,
}) {
  const { foreground, background } = useToneColors(tone);
  const Container = onPress ? Touchable : View;
  const isCompact = useIsCompact();
  useAnnouncement(title);

  const actionButton = action && (
    <Touchable
      onPress={action.onPress}
      style={[styles.action, isCompact && styles.stackedAction, { borderColor: foreground }]}
    >
      <AppText variant="label" color={foreground} centered>
        {action.label}
      </AppText>
    </Touchable>
  );

  return (
    <Container
      {...(onPress ? { onPress } : { role: 'alert' })}
      style={[styles.notice, { backgroundColor: background }]}
    >
      <Icon size={24} color={foreground} />
      <View style={styles.text}>
        <AppText variant="strong" color={foreground}>
          {title}
        </AppText>
        {message && (
          <AppText variant="caption" color={foreground}>
            {message}
          </AppText>
        )}
        {isCompact && actionButton}
      </View>
      {onPress && <ChevronRight size={20} color={foreground} />}
      {!isCompact && actionButton}
    </Container>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, gap: 2 },
  action: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  stackedAction: { marginTop: SPACING.sm },
});
