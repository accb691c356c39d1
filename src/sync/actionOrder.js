// Pure rules on a list of pending actions, oldest first.
const REFERENCE_FIELDS = ['customerId', 'vehicleId', 'replacesDocumentId'];

export function isCreate(action) {
  return action.type.startsWith('create');
}

function needsRecordOf(action, earlier) {
  const referencedIds = [action.recordId, ...REFERENCE_FIELDS.map((name) => action.payload[name])];
  return isCreate(earlier) && referencedIds.includes(earlier.recordId);
}

/** Returns the earlier actions that must succeed before this one is sent. */
export function getPrerequisites(actions, action) {
  return actions
    .slice(0, actions.indexOf(action))
    .filter((earlier) => earlier.recordId === action.recordId || needsRecordOf(action, earlier));
}

export function isSendable(actions, action) {
  return !action.failure && getPrerequisites(actions, action).length === 0;
}

/** Returns the actions that wait, directly or not, for one that has failed. */
export function getBlockedActions(actions) {
  const blocked = [];
  for (const action of actions) {
    if (
      getPrerequisites(actions, action).some(
        (earlier) => earlier.failure || blocked.includes(earlier),
      )
    ) {
      blocked.push(action);
    }
  }
  return blocked;
}

/** Returns the actions that could never succeed without this one. */
export function getDependents(actions, action) {
  const required = [action];
  for (const other of actions) {
    if (other.id !== action.id && required.some((earlier) => needsRecordOf(other, earlier))) {
      required.push(other);
    }
  }
  return required.slice(1);
}

/** Drops a duplicate's create, and points what depended on it at the record that already exists. */
export function repointActions(actions, duplicate, existingId) {
  const repointPayload = (payload) =>
    Object.fromEntries(
      Object.entries(payload).map(([name, value]) => [
        name,
        REFERENCE_FIELDS.includes(name) && value === duplicate.recordId ? existingId : value,
      ]),
    );
  // Edits of the duplicate go with it: they corrected what was typed here, not the existing record.
  return actions
    .filter((action) => action.recordId !== duplicate.recordId)
    .map((action) => ({ ...action, payload: repointPayload(action.payload) }));
}

/**
 * Appends an action. An edit of a record whose earlier action the server refused is that action's
 * correction, so it is merged in: queued behind it, the edit would wait for ever.
 */
export function appendAction(actions, action) {
  const related = actions.filter((other) => other.recordId === action.recordId);
  const refused = related.find((other) => other.failure?.isRefusal);
  if (!refused || !action.type.startsWith('update')) {
    return [...actions, action];
  }
  const payload = Object.assign({}, ...[...related, action].map((other) => other.payload));
  const corrected = {
    ...refused,
    payload,
    display: { ...refused.display, ...action.display },
    attempts: 0,
    failure: null,
  };
  // It moves to the end with its dependents, since it may now refer to a record queued after it.
  const dependents = getDependents(actions, refused).filter((other) => !related.includes(other));
  const others = actions.filter((other) => !related.includes(other) && !dependents.includes(other));
  return [...others, corrected, ...dependents];
}
