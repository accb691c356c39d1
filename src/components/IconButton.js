import { StyleSheet } from 'react-native';

import { FIXED_COLORS, RADIUS, TOUCH_TARGET } from '../constants/theme';
import { Touchable } from './Touchable';

export function IconButton({ icon: Icon, label, color = FIXED_COLORS.white, style, ...props }) {
  return (
    <Touchable {...props} aria-label={label} style={[styles.button, style]}>
      <Icon size={22} color={color} />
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
