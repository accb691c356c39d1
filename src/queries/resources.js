// How each kind of record is fetched, and how it is filtered on the phone when it can't be.
import { applyCustomerActions, applyVehicleActions } from '../sync/pendingRecords';
import { normalizeCode } from '../utils/serials';

const SILENCE_THRESHOLD_MS = 24 * 60 * 60 * 1000;

function foldText(text) {
  return text
    .trim()
    .toLowerCase()
    .replaceAll('’', "'")
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

function matchesMobile(mobile, search) {
  const digits = search.replace(/[+() -]/g, '').replace(/^0+/, '');
  return /^\d+$/.test(digits) && mobile.includes(digits);
}

function needsAttention({ mapping, lastSeenAt }, attention) {
  if (attention === 'unchecked') {
    return mapping?.installCheckPassed === false;
  }
  return (
    Boolean(mapping) &&
    Date.now() - Date.parse(lastSeenAt ?? mapping.startedAt) > SILENCE_THRESHOLD_MS
  );
}

export const CUSTOMERS = {
  name: 'customers',
  fetchPage: (api, params) => api.listCustomers(params),
  fetchRecord: (api, id) => api.getCustomer(id),
  applyActions: applyCustomerActions,
  hasKey: (customer, id) => customer.id === id,
  getSortText: (customer) => foldText(customer.name),
  matches: (customer, { search = '' }) =>
    [customer.name, customer.company ?? '', customer.email].some((text) =>
      foldText(text).includes(foldText(search)),
    ) || matchesMobile(customer.mobile, search),
};

export const VEHICLES = {
  name: 'vehicles',
  fetchPage: (api, params) => api.listVehicles(params),
  fetchRecord: (api, id) => api.getVehicle(id),
  applyActions: applyVehicleActions,
  hasKey: (vehicle, id) => vehicle.id === id,
  getSortText: (vehicle) => vehicle.registration,
  matches: (vehicle, { search = '', customerId }) =>
    (!customerId || vehicle.customerId === customerId) &&
    vehicle.registration.includes(normalizeCode(search)),
};

export const DEVICES = {
  name: 'devices',
  fetchPage: (api, params) => api.listDevices(params),
  fetchRecord: (api, serial) => api.getDevice(serial),
  // Changes to devices need the server, and are never queued.
  applyActions: (devices) => devices,
  hasKey: (device, serial) => device.serial === serial || device.trackerId === serial,
  getSortText: (device) => device.serial,
  matches: (device, { search = '', status, attention }) =>
    (!status || device.status === status) &&
    (!attention || needsAttention(device, attention)) &&
    [device.serial, device.trackerId, device.mapping?.vehicle.registration].some((text) =>
      text?.includes(normalizeCode(search)),
    ),
};
