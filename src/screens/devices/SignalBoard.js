import { useState } from 'react';

import { Grid } from '../../components/Grid';
import { Notice } from '../../components/Notice';
import { PositionCard } from './PositionCard';
import { SignalSheet } from './SignalSheet';
import { getSignalIcon, SIGNAL_STATUS_STYLES } from './signalStyles';
import { SignalTile } from './SignalTile';

// What an installer works on comes first. The connection has the header's badge, not a tile.
const LEADING_KINDS = ['ignition', 'main_power', 'gps', 'gsm'];

function getTileSignals(signals) {
  const leading = LEADING_KINDS.flatMap((kind) => signals.filter((signal) => signal.kind === kind));
  return [
    ...leading,
    ...signals.filter((signal) => signal.kind !== 'connection' && !leading.includes(signal)),
  ];
}

export function SignalBoard({ device, snapshot, isLive }) {
  const [openSignalKey, setOpenSignalKey] = useState(null);
  const { nextStep, signals, position } = snapshot;
  const findSignal = (key) => signals.find((signal) => signal.key === key);
  const nextStepSignal = findSignal(nextStep.signalKey);
  const openSignal = findSignal(openSignalKey);
  const isFinished = nextStep.status === 'pass' && device.mapping?.installCheckPassed;
  // The advice for a silent device assumes that it is wired into a vehicle.
  const isSilenceExpected =
    ['in_service', 'retired'].includes(device.status) && findSignal('connection').status !== 'pass';

  return (
    <>
      {isLive && isSilenceExpected && (
        <Notice
          tone="neutral"
          title="Not reporting"
          message="It isn't in a vehicle. Power it up to see live signals."
        />
      )}
      {isLive && !isSilenceExpected && (
        <Notice
          tone={SIGNAL_STATUS_STYLES[nextStep.status].tone}
          icon={nextStepSignal && getSignalIcon(nextStepSignal)}
          title={nextStep.title}
          message={isFinished ? 'This install has passed its check.' : nextStep.detail}
          onPress={nextStepSignal && (() => setOpenSignalKey(nextStep.signalKey))}
        />
      )}
      <Grid>
        {getTileSignals(signals).map((signal) => (
          <SignalTile key={signal.key} signal={signal} isLive={isLive} onOpen={setOpenSignalKey} />
        ))}
      </Grid>
      {position && (
        <PositionCard
          position={position}
          isLive={isLive}
          label={device.mapping?.vehicle.registration ?? device.serial}
        />
      )}
      {openSignal && (
        <SignalSheet
          serial={device.serial}
          signal={openSignal}
          isLive={isLive}
          findings={snapshot.findings.filter((finding) => finding.signalKey === openSignalKey)}
          onClose={() => setOpenSignalKey(null)}
        />
      )}
    </>
  );
}
