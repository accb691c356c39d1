import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ScanLine, Search } from '../../components/icons';
import { Touchable } from '../../components/Touchable';
import {
  FIXED_COLORS,
  MAX_BAR_FONT_SCALE,
  NARROW_SCREEN_WIDTH,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
} from '../../constants/theme';
import { useProfile } from '../../context/workspace';
import { useColors } from '../../hooks/useColors';
import { useServerNow } from '../../hooks/useServerNow';
import { PendingCount } from './PendingCount';
import { UserMenu } from './UserMenu';
import { useSearchHint } from './useSearchHint';

function getGreeting(now) {
  const hour = new Date(now).getHours();
  if (hour < 12) {
    return 'Good morning';
  }
  return hour < 17 ? 'Good afternoon' : 'Good evening';
}

// The longest greeting must fit on one line, beside the sync count and the user menu.
function getGreetingFontSize(screenWidth) {
  if (screenWidth < NARROW_SCREEN_WIDTH) {
    return 16;
  }
  return screenWidth < 390 ? 21 : 24;
}

export function HomeHeader() {
  const navigation = useNavigation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { dealer } = useProfile();
  const searchHint = useSearchHint();
  const now = useServerNow(60_000);

  return (
    <View
      style={[
        styles.header,
        { backgroundColor: colors.header, paddingTop: insets.top + SPACING.md },
      ]}
    >
      <View style={styles.row}>
        <View style={styles.fill}>
          <AppText
            variant="caption"
            color={FIXED_COLORS.white}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {dealer.name}
          </AppText>
          <AppText
            variant="headline"
            role="heading"
            color={FIXED_COLORS.white}
            maxFontSizeMultiplier={1}
            style={{ fontSize: getGreetingFontSize(width) }}
          >
            {getGreeting(now)}
          </AppText>
        </View>
        <PendingCount onPress={() => navigation.navigate('PendingSync')} />
        <UserMenu />
      </View>
      <View style={[styles.search, { backgroundColor: colors.searchField }]}>
        <Touchable
          aria-label="Search"
          onPress={() => navigation.navigate('Search')}
          style={styles.searchButton}
        >
          <Search size={20} color={colors.secondaryText} />
          <AppText
            secondary
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.fill}
          >
            {searchHint}
          </AppText>
        </Touchable>
        <IconButton
          icon={ScanLine}
          label="Scan a device"
          color={colors.error}
          onPress={() => navigation.navigate('Scan')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, padding: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  search: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.control },
  searchButton: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.control,
  },
});
