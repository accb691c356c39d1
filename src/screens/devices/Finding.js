import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { RADIUS, SPACING } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { formatRecentTime } from '../../utils/time';

/** A fault's likely cause, its evidence, and the steps that clear it. */
export function Finding({ finding }) {
  const { cause, evidence, observedAt, steps } = finding;
  return (
    <>
      <Notice
        tone="error"
        title={cause}
        message={observedAt ? `${evidence} Seen at ${formatRecentTime(observedAt)}.` : evidence}
      />
      <StepList steps={steps} />
    </>
  );
}

export function StepList({ steps }) {
  const colors = useColors();
  return steps.map((step, index) => (
    <View key={step} style={styles.step}>
      <View style={[styles.number, { backgroundColor: colors.neutralTint }]}>
        <AppText variant="label" color={colors.neutral} maxFontSizeMultiplier={1.3}>
          {index + 1}
        </AppText>
      </View>
      <AppText style={styles.text}>{step}</AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.md },
  number: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  text: { flex: 1, paddingTop: 2 },
});
