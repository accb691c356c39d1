// Shows records as they will be once the pending actions have synced.

/** @returns {'failed' | 'waiting' | undefined} */
function getSyncState(actions, recordId) {
  const related = actions.filter((action) => action.recordId === recordId);
  if (related.length === 0) {
    return undefined;
  }
  return related.some((action) => action.failure) ? 'failed' : 'waiting';
}

function applyActions(records, actions, applyAction) {
  if (actions.length === 0) {
    return records;
  }
  return actions.reduce(applyAction, records).map((record) => {
    const syncState = getSyncState(actions, record.id);
    return syncState ? { ...record, syncState } : record;
  });
}

// The server may already have a record whose response was lost.
function addRecord(records, record) {
  return records.some(({ id }) => id === record.id)
    ? records
    : [{ ...record, isLocal: true }, ...records];
}

function changeRecord(records, id, changes) {
  return records.map((record) => (record.id === id ? { ...record, ...changes } : record));
}

export function applyCustomerActions(customers, actions) {
  return applyActions(customers, actions, (records, { type, recordId, payload }) => {
    switch (type) {
      case 'createCustomer':
        return addRecord(records, {
          id: recordId,
          ...payload,
          inviteState: 'pending',
          active: true,
          vehicleCount: 0,
        });
      case 'updateCustomer':
        return changeRecord(records, recordId, payload);
      default:
        return records;
    }
  });
}

export function applyVehicleActions(vehicles, actions) {
  return applyActions(vehicles, actions, (records, { type, recordId, payload, display }) => {
    const fields = payload.customerId
      ? { ...payload, customerName: display.customerName }
      : payload;
    switch (type) {
      case 'createVehicle':
        return addRecord(records, { id: recordId, ...fields, documents: [], mappings: [] });
      case 'updateVehicle':
        return changeRecord(records, recordId, fields);
      default:
        return records;
    }
  });
}

export function applyDocumentActions(documents, actions, vehicleId) {
  const ownActions = actions.filter((action) => action.payload.vehicleId === vehicleId);
  return applyActions(documents, ownActions, (records, { type, recordId, payload, file }) => {
    switch (type) {
      case 'createDocument':
        return addRecord(
          records.filter(({ id }) => id !== payload.replacesDocumentId),
          { id: recordId, ...payload, mime: file.mime, localFile: file },
        );
      case 'updateDocument':
        return changeRecord(records, recordId, payload);
      case 'deleteDocument':
        return records.filter(({ id }) => id !== recordId);
      default:
        return records;
    }
  });
}

export function applyPhotoActions(photos, actions, mappingId) {
  const ownActions = actions.filter((action) => action.payload.mappingId === mappingId);
  return applyActions(photos, ownActions, (records, { type, recordId, payload, file }) => {
    if (type === 'deleteInstallPhoto') {
      return records.filter(({ id }) => id !== recordId);
    }
    const others = records.filter(({ kind }) => kind !== payload.kind);
    return addRecord(others, { id: recordId, ...payload, mime: file.mime, localFile: file });
  });
}
