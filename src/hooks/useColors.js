import { useTheme } from 'react-native-paper';

/** @returns {typeof import('../constants/theme').LIGHT_COLORS} */
export function useColors() {
  return useTheme().appColors;
}

/** @param {'success' | 'warning' | 'error' | 'info' | 'neutral'} tone */
export function useToneColors(tone) {
  const colors = useColors();
  return { foreground: colors[tone], background: colors[`${tone}Tint`] };
}
