import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Check, CircleAlert, CloudUpload } from '../../components/icons';
import { Touchable } from '../../components/Touchable';
import { FIXED_COLORS, LIGHT_COLORS, RADIUS, SPACING, TOUCH_TARGET } from '../../constants/theme';
import { usePendingActions } from '../../context/workspace';

function getAppearance(actions) {
  if (actions.length === 0) {
    return { Icon: Check, color: FIXED_COLORS.white, backgroundColor: FIXED_COLORS.darkOverlay };
  }
  return actions.some((action) => action.failure)
    ? { Icon: CircleAlert, color: LIGHT_COLORS.error, backgroundColor: FIXED_COLORS.white }
    : { Icon: CloudUpload, color: LIGHT_COLORS.warning, backgroundColor: FIXED_COLORS.white };
}

export function PendingCount({ onPress }) {
  const actions = usePendingActions();
  const { Icon, color, backgroundColor } = getAppearance(actions);
  return (
    <Touchable onPress={onPress} style={styles.target}>
      <View style={[styles.pill, { backgroundColor }]}>
        <Icon size={16} color={color} />
        <AppText variant="badge" color={color} maxFontSizeMultiplier={1.3}>
          {actions.length} to sync
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center', borderRadius: RADIUS.tile },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
});
