import { useState } from 'react';

import { useWorkspace } from '../../context/workspace';
import { describeError } from '../../utils/errors';

const REACHABILITY_TIMEOUT_MS = 6000;

const UNREACHABLE_NOTICE = {
  tone: 'warning',
  title: 'Needs connection',
  message: "The server can't be reached, so nothing was changed.",
};
const NOT_APPLIED_NOTICE = {
  tone: 'warning',
  title: 'Nothing was changed',
  message: "The request didn't get through. You can try again.",
};
const UNCONFIRMED_NOTICE = {
  tone: 'warning',
  title: 'This may or may not have been saved',
  message: 'The connection dropped before the server answered.',
};

/** Runs changes that are never queued. After a lost response it allows no retry until it knows the outcome. */
export function useMappingChange() {
  const { api, queryClient } = useWorkspace();
  const [state, setState] = useState({ notice: null, checkOutcome: null });

  const requireConnection = () => api.getHealth({ timeout: REACHABILITY_TIMEOUT_MS });

  function showOutcome(notice) {
    setState({ notice, checkOutcome: null });
    queryClient.invalidateQueries();
  }

  async function checkOutcome(change, onApplied) {
    let record;
    try {
      await requireConnection();
      record = await change.findResult();
    } catch {
      setState({ notice: UNCONFIRMED_NOTICE, checkOutcome: () => checkOutcome(change, onApplied) });
      return;
    }
    if (record) {
      onApplied(record);
    }
    showOutcome(record ? null : NOT_APPLIED_NOTICE);
  }

  async function sendChange(change, onApplied) {
    let record;
    try {
      record = await change.send();
    } catch (error) {
      await (error.isOutcomeUnknown
        ? checkOutcome(change, onApplied)
        : showOutcome({ tone: 'error', title: describeError(error) }));
      return;
    }
    if (record) {
      onApplied(record);
    }
    showOutcome(null);
  }

  // On an unresponsive link, the change itself would take longer to fail, with an unknown outcome.
  function runChange(change, onApplied) {
    return requireConnection().then(
      () => sendChange(change, onApplied),
      () => setState({ notice: UNREACHABLE_NOTICE, checkOutcome: null }),
    );
  }

  return { ...state, runChange };
}
