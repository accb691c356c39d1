import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Notice } from '../../components/Notice';
import { Placeholder } from '../../components/Placeholder';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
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

export function SignalSheet({ serial, signal, findings, onClose }) {
  const { api } = useWorkspace();
  const history = useQuery({
    queryKey: ['signalHistory', serial],
    queryFn: () => api.getSignalHistory(serial),
    refetchInterval: HISTORY_REFRESH_MS,
    gcTime: 0,
  });
  const badge = getSignalBadge(signal);

  return (
    <Sheet onClose={onClose}>
      <View style={styles.header}>
        <Row
          icon={getSignalIcon(signal)}
          tone={badge.tone}
          title={
            <AppText variant="title" role="heading">
              {signal.label} {signal.value && formatSignalValue(signal)}
            </AppText>
          }
          subtitle={signal.requirement}
          minTextWidth={140}
          badge={<Badge {...badge} />}
        />
      </View>
      {history.data ? (
        <SignalChart history={history.data} signal={signal} />
      ) : (
        <Placeholder query={history} isSection pictureHeight={CHART_HEIGHT} />
      )}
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

const styles = StyleSheet.create({ header: { margin: -SPACING.md } });
