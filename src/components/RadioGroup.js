import { StyleSheet, View } from 'react-native';

import { FIXED_COLORS, SPACING } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { Card } from './Card';
import { Circle, CircleDot } from './icons';
import { Row } from './Row';
import { SectionHeader } from './SectionHeader';

/** @param {{ options: { value: string, icon: Function, title: string, subtitle: string }[] }} props */
export function RadioGroup({ label, options, selectedValue, onChange }) {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <SectionHeader title={label} />
      {options.map(({ value, icon, title, subtitle }) => {
        const isSelected = value === selectedValue;
        return (
          <Card key={value} style={isSelected && styles.selected}>
            <Row
              role="radio"
              aria-checked={isSelected}
              icon={icon}
              tone={isSelected ? 'error' : 'neutral'}
              title={title}
              subtitle={subtitle}
              trailing={
                isSelected ? (
                  <CircleDot size={24} color={colors.error} />
                ) : (
                  <Circle size={24} color={colors.outline} />
                )
              }
              onPress={() => onChange(value)}
            />
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  selected: { borderColor: FIXED_COLORS.brand },
});
