import { createContext, useContext } from 'react';
import { Text } from 'react-native';

import { TEXT_STYLES } from '../constants/theme';
import { useColors } from '../hooks/useColors';

/** The default `maxFontSizeMultiplier` of each AppText below its provider. */
export const MaxFontScaleContext = createContext(undefined);

/** Text in one of the theme's styles. A caption is secondary unless `color` says otherwise. */
export function AppText({
  variant = 'body',
  secondary = variant === 'caption',
  color,
  centered,
  style,
  ...props
}) {
  const colors = useColors();
  const maxFontScale = useContext(MaxFontScaleContext);
  const textColor = color ?? (secondary ? colors.secondaryText : colors.text);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...props}
      style={[
        TEXT_STYLES[variant],
        { color: textColor },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
