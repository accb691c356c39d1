import { ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { RADIUS, SPACING } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';

export function ConfirmDialog({ title, message, confirmLabel, cancelLabel = 'Cancel', onAnswer }) {
  const colors = useColors();
  return (
    <Portal>
      <Dialog
        visible
        onDismiss={() => onAnswer(false)}
        style={[styles.dialog, { backgroundColor: colors.card }]}
      >
        <ScrollView role="alertdialog" bounces={false} contentContainerStyle={styles.content}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <AppText secondary style={styles.message}>
            {message}
          </AppText>
          <ButtonRow
            even
            secondary={
              <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
            }
            primary={<Button label={confirmLabel} onPress={() => onAnswer(true)} />}
          />
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%', marginHorizontal: SPACING.lg, borderRadius: RADIUS.tile },
  content: { gap: SPACING.sm, paddingHorizontal: 20, paddingBottom: 20 },
  message: { marginBottom: SPACING.md },
});
