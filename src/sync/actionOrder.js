// Pure rules on a list of pending actions, oldest first.
const REFERENCE_FIELDS = ['customerId', 'vehicleId', 'replacesDocumentId'];

export function isCreate(action) {
  return action.type.startsWith('create');
}

function isUpdate(action) {
  return action.type.startsWith('update');
}

function needsRecordOf(action, earlier) {
  const referencedIds = [action.recordId, ...REFERENCE_FIELDS.map((name) => action.payload[name])];
  return isCreate(earlier) && referencedIds.includes(earlier.recordId);
}

// An install photo replaces the mapping's photo of its kind, whatever that one's id is.
function changesSamePhoto({ payload }, earlier) {
  return (
    Boolean(payload.mappingId) &&
    payload.mappingId === earlier.payload.mappingId &&
    payload.kind === earlier.payload.kind
  );
}

/** Returns the earlier actions that must succeed before this one is sent. */
function getPrerequisites(actions, action) {
  const changedIds = [action.recordId, action.payload.replacesDocumentId];
  return actions
    .slice(0, actions.indexOf(action))
    .filter(
      (earlier) =>
        changedIds.includes(earlier.recordId) ||
        needsRecordOf(action, earlier) ||
        changesSamePhoto(action, earlier),
    );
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

/** Sets an action's `attempts` and `failure`. A refusal takes any correction that is already queued. */
export function setAttemptState(actions, id, attemptState) {
  return actions
    .map((action) => (action.id === id ? { ...action, ...attemptState } : action))
    .reduce(appendAction, []);
}

/**
 * Appends an action. If it corrects an earlier action that the server refused, it replaces that
 * action, which would otherwise block it indefinitely.
 */
export function appendAction(actions, action) {
  const changedId = action.payload.replacesDocumentId ?? action.recordId;
  const related = actions.filter((other) => other.recordId === changedId);
  const refused = related.find((other) => other.failure?.isRefusal);
  if (!refused || editsOtherFields(action, refused)) {
    return [...actions, action];
  }
  // A correction may refer to a record queued later, so it moves to the end, ahead of blocked actions.
  const blocked = getBlockedActions(actions).filter((other) => !related.includes(other));
  const others = actions.filter((other) => !related.includes(other) && !blocked.includes(other));
  return [...others, ...supersedeActions(related, action), ...blocked];
}

function editsOtherFields(action, earlier) {
  return (
    isUpdate(action) &&
    isUpdate(earlier) &&
    Object.keys(action.payload).every((name) => !(name in earlier.payload))
  );
}

/** Returns the replacement for one record's actions, of which the first was refused. */
function supersedeActions(related, action) {
  const [refused] = related;
  if (isUpdate(action)) {
    const payload = Object.assign({}, ...[...related, action].map((other) => other.payload));
    const display = { ...refused.display, ...action.display };
    return [{ ...refused, payload, display, attempts: 0, failure: null }];
  }
  if (!isCreate(refused)) {
    return [action];
  }
  // The server never had the file, so there is nothing of it to delete or replace.
  const { replacesDocumentId } = refused.payload;
  return action.type.startsWith('delete')
    ? []
    : [{ ...action, payload: { ...action.payload, replacesDocumentId } }];
}
