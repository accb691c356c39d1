import { Text } from 'react-native';

import { TEXT_STYLES } from '../constants/theme';
import { useColors } from '../hooks/useColors';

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
  const textColor = color ?? (secondary ? colors.secondaryText : colors.text);
  return (
    <Text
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
