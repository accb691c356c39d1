import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../constants/theme';
import { useToneColors } from '../hooks/useColors';

export function IconTile({ icon: Icon, tone = 'neutral', size = 40 }) {
  const { foreground, background } = useToneColors(tone);
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: background }]}>
      <Icon size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
