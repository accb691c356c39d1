import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { RADIUS, SPACING } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { useMaxOverlayHeight } from '../hooks/useMaxOverlayHeight';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Overlay } from './Overlay';

export function ConfirmDialog({ title, message, confirmLabel, cancelLabel = 'Cancel', onAnswer }) {
  const colors = useColors();
  const maxHeight = useMaxOverlayHeight();
  return (
    <Overlay>
      <Dialog
        visible
        onDismiss={() => onAnswer(false)}
        style={[styles.dialog, { maxHeight, backgroundColor: colors.card }]}
      >
        <View role="alertdialog" style={styles.content}>
          <ScrollView bounces={false} style={styles.scroll} contentContainerStyle={styles.text}>
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            <AppText secondary>{message}</AppText>
          </ScrollView>
          <ButtonRow
            even
            secondary={
              <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
            }
            primary={<Button label={confirmLabel} onPress={() => onAnswer(true)} />}
          />
        </View>
      </Dialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { marginHorizontal: SPACING.lg, borderRadius: RADIUS.tile },
  content: { flexShrink: 1, gap: 20, paddingHorizontal: 20, paddingBottom: 20 },
  scroll: { flexGrow: 0 },
  text: { gap: SPACING.sm },
});
