import { createElement, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Inline } from '../../components/Inline';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { useServerNow } from '../../hooks/useServerNow';
import { formatAge, formatRecentTime } from '../../utils/time';
import { AVAILABILITY_TEXTS, getSignalBadge, getSignalIcon } from './signalStyles';

export const SignalTile = memo(function SignalTileView({ signal, isLive, onOpen }) {
  const colors = useColors();
  const badge = getSignalBadge(signal);
  const hasFailed = isLive && badge.tone === 'error';
  const note = signal.note ?? AVAILABILITY_TEXTS[signal.availability];
  const isCurrent = isLive && signal.availability === 'reported';

  return (
    <Card style={[styles.card, hasFailed && { borderColor: colors.error }]}>
      <Touchable onPress={() => onOpen(signal.key)} style={styles.content}>
        <View style={styles.label}>
          {createElement(getSignalIcon(signal), { size: 15, color: colors.secondaryText })}
          <AppText variant="label" secondary style={styles.labelText}>
            {signal.label}
          </AppText>
        </View>
        <AppText variant="headline" color={isCurrent ? colors.text : colors.staleText}>
          {signal.value ?? '—'}
          {signal.unit && (
            <AppText variant="caption" style={styles.unit}>
              {' '}
              {signal.unit}
            </AppText>
          )}
        </AppText>
        {note && (
          <AppText variant="caption" color={hasFailed ? colors.error : undefined}>
            {note}
          </AppText>
        )}
        <Inline spread style={styles.footer}>
          <UpdateTime updatedAt={signal.updatedAt} isLive={isLive} />
          <Badge {...badge} tone={isLive ? badge.tone : 'neutral'} />
        </Inline>
      </Touchable>
    </Card>
  );
});

// Its own component, so that the passing seconds do not render the tile again.
function UpdateTime({ updatedAt, isLive }) {
  const now = useServerNow(1000);
  const formatTime = isLive ? formatAge : formatRecentTime;
  return (
    <AppText variant="caption" style={styles.time}>
      {updatedAt ? formatTime(updatedAt, now) : 'Never'}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  content: { flexGrow: 1, gap: 2, padding: SPACING.md, borderRadius: RADIUS.card },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  // The margin keeps "Backup battery" on one line at 320 dp.
  labelText: { flex: 1, marginRight: -SPACING.sm },
  unit: { letterSpacing: 0 },
  footer: { marginTop: 'auto', columnGap: SPACING.xs },
  // A fixed minimum keeps the badge from jumping between lines as the text changes.
  time: { minWidth: 56, fontSize: 12 },
});
