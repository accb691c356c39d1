export function buildCustomerCreate(id, fields) {
  return {
    type: 'createCustomer',
    recordId: id,
    payload: { name: id, email: `${id}@fleet.example`, ...fields },
    display: { subject: id },
  };
}

export function buildCustomerUpdate(id, payload) {
  return { type: 'updateCustomer', recordId: id, payload, display: { subject: id } };
}

export function buildVehicleCreate(id, customerId) {
  return {
    type: 'createVehicle',
    recordId: id,
    payload: { customerId, registration: id },
    display: { subject: id, customerName: customerId },
  };
}

export function buildVehicleUpdate(id, payload) {
  return {
    type: 'updateVehicle',
    recordId: id,
    payload,
    display: { subject: id, customerName: payload.customerId },
  };
}

export function buildDocumentCreate(
  id,
  vehicleId,
  file = { name: `${id}.pdf`, mime: 'application/pdf' },
) {
  return {
    type: 'createDocument',
    recordId: id,
    payload: { vehicleId, kind: 'other' },
    file,
    display: { subject: vehicleId, kind: 'other' },
  };
}
