import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { CloudOff } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Skeleton } from '../../components/Skeleton';
import { SPACING } from '../../constants/theme';
import { useWorkspace } from '../../context/workspace';
import { Finding, StepList } from './Finding';
import { CHART_HEIGHT, SignalChart } from './SignalChart';
import {
  AVAILABILITY_TEXTS,
  formatSignalValue,
  getSignalBadge,
  getSignalIcon,
} from './signalStyles';

const HISTORY_REFRESH_MS = 5000;

export function SignalSheet({ serial, signal, findings, isLive, onClose }) {
  const badge = getSignalBadge(signal);
  const tone = isLive ? badge.tone : 'neutral';

  return (
    <Sheet onClose={onClose}>
      <View style={styles.header}>
        <Row
          icon={getSignalIcon(signal)}
          tone={tone}
          title={
            <AppText variant="title" role="heading">
              {signal.label} {signal.value && formatSignalValue(signal)}
            </AppText>
          }
          subtitle={signal.requirement}
          minTextWidth={140}
          badge={<Badge {...badge} tone={tone} />}
        />
      </View>
      <SignalHistory serial={serial} signal={signal} />
      {findings.map((finding) => (
        <Finding key={finding.code} finding={finding} />
      ))}
      {signal.availability === 'not_sent' && (
        <>
          <Notice
            tone="warning"
            title={AVAILABILITY_TEXTS.not_sent}
            message="This comes from the tracker's settings, not its wiring."
          />
          <StepList
            steps={[
              "Turn this signal on in the tracker's configuration.",
              "If the model can't send it, have the operator mark it.",
            ]}
          />
        </>
      )}
      {signal.availability === 'unsupported' && (
        <Notice tone="neutral" title={AVAILABILITY_TEXTS.unsupported} message={signal.note} />
      )}
    </Sheet>
  );
}

function SignalHistory({ serial, signal }) {
  const { api } = useWorkspace();
  const history = useQuery({
    queryKey: ['signalHistory', serial],
    queryFn: () => api.getSignalHistory(serial),
    refetchInterval: HISTORY_REFRESH_MS,
    gcTime: 0,
  });

  if (history.data) {
    return <SignalChart history={history.data} signal={signal} />;
  }
  // Each refetch clears `error`, which would bring the skeleton back every few seconds.
  return history.errorUpdateCount > 0 ? (
    <Notice
      tone="neutral"
      icon={CloudOff}
      title="No chart for now"
      message="It appears by itself once the server answers."
    />
  ) : (
    <Skeleton pictureHeight={CHART_HEIGHT} />
  );
}

const styles = StyleSheet.create({ header: { margin: -SPACING.md } });
