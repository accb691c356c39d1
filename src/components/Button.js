import { ActivityIndicator, StyleSheet } from 'react-native';

import { FIXED_COLORS, RADIUS, SPACING, TOUCH_TARGET } from '../constants/theme';
import { useIsOnline } from '../context/services';
import { useColors } from '../hooks/useColors';
import { useIsCompact } from '../hooks/useIsCompact';
import { AppText } from './AppText';
import { CloudOff } from './icons';
import { Touchable } from './Touchable';

/**
 * While an async `onPress` runs, the button shows a spinner and ignores taps.
 *
 * @param {object} props
 * @param {'primary' | 'secondary' | 'secondaryOnDark' | 'link'} [props.variant]
 * @param {boolean} [props.needsConnection] For an action that is never queued.
 */
export function Button({ needsConnection, ...props }) {
  const isOnline = useIsOnline();
  if (needsConnection && !isOnline) {
    return <ButtonView {...props} disabled icon={CloudOff} label="Needs connection" />;
  }
  return <ButtonView {...props} />;
}

function ButtonView({
  label,
  icon: Icon,
  variant = 'primary',
  loading,
  disabled,
  style,
  ...props
}) {
  const colors = useColors();
  // With large text, the label needs the icon's width.
  const showsIcon = !useIsCompact();
  const { color, ...surface } = {
    primary: { color: FIXED_COLORS.white, backgroundColor: FIXED_COLORS.brand },
    secondary: { color: colors.text, borderColor: colors.outline, borderWidth: 1 },
    secondaryOnDark: { color: FIXED_COLORS.white, backgroundColor: FIXED_COLORS.lightOverlay },
    link: { color: disabled ? colors.secondaryText : colors.error },
    disabled: { color: colors.neutral, backgroundColor: colors.neutralTint },
  }[disabled && variant !== 'link' ? 'disabled' : variant];
  const isLink = variant === 'link';

  return (
    <Touchable
      {...props}
      disabled={disabled || loading}
      style={[styles.button, isLink && styles.link, surface, style]}
    >
      {(isBusy) => (
        <>
          {isBusy || loading ? (
            <ActivityIndicator aria-hidden color={color} />
          ) : (
            Icon && showsIcon && <Icon size={20} color={color} />
          )}
          <AppText
            variant={isLink ? 'strong' : 'heading'}
            color={color}
            centered
            style={styles.label}
          >
            {label}
          </AppText>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 72,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  link: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
});
