import { ActivityIndicator, StyleSheet } from 'react-native';

import { FIXED_COLORS, RADIUS, TOUCH_TARGET } from '../constants/theme';
import { Touchable } from './Touchable';

/** Without a `color` it is white, for a header or a camera. */
export function IconButton({ icon: Icon, label, color, style, ...props }) {
  const iconColor = color ?? FIXED_COLORS.white;
  return (
    <Touchable
      {...props}
      aria-label={label}
      // The light theme's ripple is dark, and does not show on charcoal.
      rippleColor={color ? undefined : FIXED_COLORS.trackOnDark}
      style={[styles.button, style]}
    >
      {(isBusy) =>
        isBusy ? (
          <ActivityIndicator aria-hidden color={iconColor} />
        ) : (
          <Icon size={22} color={iconColor} />
        )
      }
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
