import { useStore } from 'zustand';

import { Badge } from '../../components/Badge';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { CircleCheck, Clock, CloudUpload } from '../../components/icons';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { useIsOnline } from '../../context/services';
import { usePendingActions, useWorkspace } from '../../context/workspace';
import { getBlockedActions } from '../../sync/actionOrder';
import { formatCount, formatFileSize, joinDetails } from '../../utils/text';
import { formatRecentTime } from '../../utils/time';
import { describeAction } from './describeAction';
import { FailedAction } from './FailedAction';

export function PendingSyncScreen() {
  const isOnline = useIsOnline();
  const actions = usePendingActions();
  const failed = actions.filter((action) => action.failure);
  const blocked = getBlockedActions(actions);
  const waiting = actions.filter((action) => !action.failure && !blocked.includes(action));

  return (
    <Screen title="Pending sync">
      <ScrollContent>
        {actions.length === 0 && (
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title="Everything is synced"
            message="Work that you save without a signal waits here, and sends by itself."
          />
        )}
        {failed.length > 0 && <SectionHeader title="Needs your decision" />}
        {failed.map((action) => (
          <FailedAction key={action.id} action={action} />
        ))}
        <WaitingActions title="Waits for that decision" actions={blocked} />
        <WaitingActions
          title={isOnline ? 'Sending' : "Sends when you're back online"}
          actions={waiting}
        />
      </ScrollContent>
    </Screen>
  );
}

function WaitingActions({ title, actions }) {
  if (actions.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {actions.map((action) => (
          <WaitingAction key={action.id} action={action} />
        ))}
      </RowGroup>
    </>
  );
}

function WaitingAction({ action }) {
  const { id, display, file, createdAt, attempts } = action;
  const progress = useStore(useWorkspace().queue.store, (state) => state.progressByActionId[id]);
  const { icon, title } = describeAction(action);
  const sendingLabel = file ? `${Math.round(progress * 100)}% sent` : 'Sending';

  return (
    <Row
      icon={icon}
      title={title}
      subtitle={joinDetails(
        display.subject,
        file ? formatFileSize(file.size) : formatRecentTime(createdAt),
        attempts > 0 && `tried ${formatCount(attempts, 'time')}`,
      )}
      minTextWidth={120}
      badge={
        progress === undefined ? (
          <Badge icon={Clock} label="Waiting" />
        ) : (
          <Badge tone="info" icon={CloudUpload} label={sendingLabel} />
        )
      }
    />
  );
}
