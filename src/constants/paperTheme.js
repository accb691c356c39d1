import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { DARK_COLORS, FIXED_COLORS, FONTS, LIGHT_COLORS } from './theme';

function createPaperTheme(baseTheme, appColors) {
  return {
    ...baseTheme,
    appColors,
    fonts: configureFonts({
      config: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: FIXED_COLORS.brand,
      onPrimary: FIXED_COLORS.white,
      background: appColors.background,
      surface: appColors.card,
      surfaceVariant: appColors.neutralTint,
      onSurface: appColors.text,
      onSurfaceVariant: appColors.secondaryText,
      outline: appColors.outline,
      outlineVariant: appColors.border,
      error: appColors.error,
      backdrop: FIXED_COLORS.scrim,
    },
  };
}

export const LIGHT_THEME = createPaperTheme(MD3LightTheme, LIGHT_COLORS);
export const DARK_THEME = createPaperTheme(MD3DarkTheme, DARK_COLORS);
