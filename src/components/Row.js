import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACING } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { AppText } from './AppText';
import { ChevronRight } from './icons';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

/**
 * An icon, a title with a subtitle, and something on the right. `title` and `subtitle` are text or
 * elements. `badge` is a Badge or a small button, which drops below the text rather than leave it
 * under `minTextWidth` dp. A spinner replaces `trailing` while an async `onPress` runs.
 */
export function Row({
  icon,
  tone,
  leading,
  title,
  subtitle,
  badge,
  minTextWidth = 148,
  trailing,
  onPress,
  ...props
}) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const hasChevron = onPress && trailing === undefined && !badge;
  const idleTrailing = hasChevron ? (
    <ChevronRight size={20} color={colors.secondaryText} />
  ) : (
    trailing
  );

  const renderRowParts = (isBusy) => (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.content}>
        <View style={[styles.text, { flexBasis: minTextWidth * fontScale }]}>
          {typeof title === 'string' ? <AppText variant="strong">{title}</AppText> : title}
          {typeof subtitle === 'string' ? (
            <AppText variant="caption">{subtitle}</AppText>
          ) : (
            subtitle
          )}
        </View>
        {badge}
      </View>
      {isBusy ? <ActivityIndicator aria-hidden color={colors.secondaryText} /> : idleTrailing}
    </>
  );

  return onPress ? (
    <Touchable {...props} onPress={onPress} style={styles.row}>
      {renderRowParts}
    </Touchable>
  ) : (
    <View {...props} style={styles.row}>
      {renderRowParts(false)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
