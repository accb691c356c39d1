import { useState } from 'react';

import { useWorkspace } from '../../context/workspace';
import { describeError } from '../../utils/errors';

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
  const { queryClient } = useWorkspace();
  const [state, setState] = useState({ notice: null, checkOutcome: null });

  function showOutcome(notice) {
    setState({ notice, checkOutcome: null });
    queryClient.invalidateQueries();
  }

  async function checkOutcome(change, onApplied) {
    let record;
    try {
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

  async function runChange(change, onApplied) {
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

  return { ...state, runChange };
}
