import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { RowGroup } from './Card';
import { Inline } from './Inline';

/** A card of labels and values. An entry without a value is left out. */
export function DetailList({ entries }) {
  return (
    <RowGroup>
      {entries
        .filter(({ value }) => value)
        .map(({ leading, label, value, color }) => (
          <Inline key={label} style={styles.row}>
            {leading}
            <AppText>{label}</AppText>
            <AppText variant="strong" color={color} selectable style={styles.value}>
              {value}
            </AppText>
          </Inline>
        ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingVertical: 9 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
