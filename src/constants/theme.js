export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { control: 10, card: 12, tile: 16, sheet: 24, pill: 999 };

export const TOUCH_TARGET = 48;

export const NARROW_SCREEN_WIDTH = 360;

/** The largest text scale in a header or on the scanner, neither of which scrolls. */
export const MAX_BAR_FONT_SCALE = 1.4;

export const FONTS = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'JetBrainsMono_400Regular',
  monoBold: 'JetBrainsMono_700Bold',
};

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  headline: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  title: { fontFamily: FONTS.bold, fontSize: 19, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
};

export const SHADOWS = {
  card: '0 1px 3px rgba(17, 24, 39, 0.06)',
  raised: '0 6px 16px rgba(17, 24, 39, 0.16)',
};

/** Colours that are the same in both themes: the brand, and whatever is drawn on it. */
export const FIXED_COLORS = {
  brand: '#DC2626',
  brandDark: '#B91C1C',
  brandDeep: '#7F1D1D',
  charcoal: '#1F2937',
  night: '#0F172A',
  ink: '#111827',
  white: '#FFFFFF',
  mutedOnDark: '#D1D5DB',
  lightOverlay: 'rgba(255, 255, 255, 0.16)',
  trackOnDark: 'rgba(255, 255, 255, 0.3)',
  darkOverlay: 'rgba(0, 0, 0, 0.35)',
  scrim: 'rgba(0, 0, 0, 0.55)',
  passOnDark: '#34D399',
  failOnDark: '#F87171',
  pass: '#059669',
  connectedDot: '#10B981',
  staleDot: '#F59E0B',
  offlineDot: '#9CA3AF',
};

export const LIGHT_COLORS = {
  header: FIXED_COLORS.brand,
  background: '#F3F4F6',
  card: '#FFFFFF',
  searchField: '#FFFFFF',
  toast: FIXED_COLORS.ink,
  border: '#E5E7EB',
  outline: '#8B93A1',
  text: '#111827',
  secondaryText: '#4B5563',
  staleText: '#6B7280',
  success: '#047857',
  successTint: '#D1FAE5',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  error: '#B91C1C',
  errorTint: '#FEE2E2',
  info: '#1E40AF',
  infoTint: '#DBEAFE',
  neutral: '#4B5563',
  neutralTint: '#E5E7EB',
};

export const DARK_COLORS = {
  header: FIXED_COLORS.charcoal,
  background: '#0F172A',
  card: '#1F2937',
  searchField: '#0F172A',
  toast: '#374151',
  border: '#374151',
  outline: '#6B7280',
  text: '#F9FAFB',
  secondaryText: '#B6BDC9',
  staleText: '#9CA3AF',
  success: '#6EE7B7',
  successTint: '#064E3B',
  warning: '#FCD34D',
  warningTint: '#5B3410',
  error: '#FCA5A5',
  errorTint: '#641B1B',
  info: '#93C5FD',
  infoTint: '#1E3A8A',
  neutral: '#D1D5DB',
  neutralTint: '#374151',
};
