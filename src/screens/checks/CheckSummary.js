import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { DetailList } from '../../components/DetailList';
import { Check, CircleCheck, CircleX, Clock, X } from '../../components/icons';
import { Inline } from '../../components/Inline';
import { FIXED_COLORS, RADIUS, SPACING } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { formatClock, formatDayAndClock } from '../../utils/time';
import { Finding } from '../devices/Finding';
import {
  AVAILABILITY_TEXTS,
  formatSignalValue,
  SIGNAL_STATUS_STYLES,
} from '../devices/signalStyles';

const STATUS_ICONS = { pass: CircleCheck, fail: CircleX, pending: Clock };

function describeCriterion(signal) {
  const missingText = AVAILABILITY_TEXTS[signal.availability];
  if (signal.note || missingText) {
    return signal.note ?? missingText;
  }
  if (signal.availability === 'waiting') {
    return 'No reading yet';
  }
  if (signal.kind === 'ignition') {
    return signal.changedAt ? `Changed ${formatClock(signal.changedAt)}` : 'No change seen';
  }
  return signal.kind === 'input' ? 'Reported' : formatSignalValue(signal);
}

/** A check's verdict, each of its criteria, and its findings. `subject` shows what was checked. */
export function CheckSummary({ name, result, subject }) {
  const colors = useColors();
  const { passed, checkedAt, criteria, findings } = result;
  const VerdictIcon = passed ? Check : X;

  return (
    <>
      <View style={styles.verdict}>
        <View
          style={[styles.halo, { backgroundColor: passed ? colors.successTint : colors.errorTint }]}
        >
          <View
            style={[
              styles.disc,
              { backgroundColor: passed ? FIXED_COLORS.pass : FIXED_COLORS.brand },
            ]}
          >
            <VerdictIcon size={42} color={FIXED_COLORS.white} />
          </View>
        </View>
        <AppText variant="headline" role="heading" centered>
          {name} {passed ? 'passed' : 'failed'}
        </AppText>
        <Inline style={styles.subject}>
          {subject}
          <AppText variant="caption">{formatDayAndClock(checkedAt)}</AppText>
        </Inline>
      </View>
      <DetailList
        entries={criteria.map((signal) => ({
          leading: <StatusIcon status={signal.status} />,
          label: signal.label,
          value: describeCriterion(signal),
          color: { fail: colors.error, pending: colors.warning }[signal.status],
        }))}
      />
      {findings.map((finding) => (
        <Finding key={finding.code} finding={finding} />
      ))}
    </>
  );
}

function StatusIcon({ status }) {
  const colors = useColors();
  const { tone, label } = SIGNAL_STATUS_STYLES[status];
  const Icon = STATUS_ICONS[status];
  return (
    <View accessible role="img" aria-label={label}>
      <Icon size={20} color={colors[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.xs },
  halo: { padding: 10, borderRadius: RADIUS.pill },
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  subject: { justifyContent: 'center' },
});
