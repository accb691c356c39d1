import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';

export function SectionHeader({ title, action }) {
  return (
    <View style={[styles.header, action && styles.withAction]}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action && <Button {...action} variant="link" />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginTop: SPACING.xs },
  // The button's touch target is taller than the title, and must not push the sections apart.
  withAction: { marginTop: -SPACING.sm, marginBottom: -SPACING.md, marginRight: -SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
