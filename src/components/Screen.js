import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FIXED_COLORS, MAX_BAR_FONT_SCALE, SPACING } from '../constants/theme';
import { FooterHeightContext } from '../context/footerHeight';
import { useIsOnline } from '../context/services';
import { useColors } from '../hooks/useColors';
import { MaxFontScaleContext } from './AppText';
import { ConnectivityBanner } from './ConnectivityBanner';
import { TitleBar } from './TitleBar';

/**
 * A screen's frame: the header, the offline banner, and a footer that stays above the keyboard.
 *
 * @param {object} props
 * @param {boolean} [props.hasDarkHeader] For signals and cameras, with which a red header would compete.
 * @param {React.ReactNode} [props.banner] Replaces the usual offline banner.
 */
export function Screen({
  title,
  hasDarkHeader,
  onBack,
  actions,
  headerContent,
  banner,
  footer,
  children,
}) {
  const navigation = useNavigation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <View style={{ backgroundColor: hasDarkHeader ? FIXED_COLORS.charcoal : colors.header }}>
        <TitleBar title={title} onBack={onBack ?? navigation.goBack} actions={actions} />
        {headerContent && (
          <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
            <View style={styles.headerContent}>{headerContent}</View>
          </MaxFontScaleContext>
        )}
      </View>
      {banner || (!isOnline && <ConnectivityBanner />)}
      <FooterHeightContext value={footerHeight}>
        <View style={styles.fill}>{children}</View>
      </FooterHeightContext>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - insets.bottom)}
            style={[
              styles.footer,
              {
                backgroundColor: colors.card,
                borderColor: colors.border,
                paddingBottom: insets.bottom + SPACING.md,
              },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  headerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  footer: {
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
  },
});
