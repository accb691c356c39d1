import { FIELD_LABELS } from '../../constants/labels';
import { joinWords } from '../../utils/text';
import { nameDocument } from '../documents/nameDocument';

const listFields = ({ changedFields }) =>
  joinWords(changedFields.map((name) => FIELD_LABELS[name]));
const nameRole = ({ memberRole }) => (memberRole === 'admin' ? 'an admin' : 'an installer');

const SENTENCES = {
  customer_created: (details) => `Added customer ${details.customerName}`,
  customer_updated: (details) => `Changed the ${listFields(details)} of ${details.customerName}`,
  customer_invited: (details) => `Sent ${details.customerName} a new invitation`,
  customer_deactivated: (details) => `Deactivated customer ${details.customerName}`,
  customer_reactivated: (details) => `Reactivated customer ${details.customerName}`,
  customer_deleted: (details) => `Deleted customer ${details.customerName}`,
  vehicle_created: (details) => `Added ${details.registration} for ${details.customerName}`,
  vehicle_updated: (details) => `Changed the ${listFields(details)} of ${details.registration}`,
  vehicle_transferred: (details) =>
    `Transferred ${details.registration} from ${details.previousCustomerName} to ${details.customerName}`,
  vehicle_deleted: (details) => `Deleted ${details.registration} of ${details.customerName}`,
  document_added: (details) =>
    `Added ${nameDocument(details.documentKind)} to ${details.registration}`,
  document_replaced: (details) =>
    `Replaced ${nameDocument(details.documentKind)} of ${details.registration}`,
  document_updated: (details) =>
    `Changed the expiry of ${nameDocument(details.documentKind)} of ${details.registration}`,
  document_deleted: (details) =>
    `Deleted ${nameDocument(details.documentKind)} of ${details.registration}`,
  device_added: (details) => `Added ${details.deviceSerial} to stock`,
  device_installed: (details) => `Fitted ${details.deviceSerial} to ${details.registration}`,
  device_moved: (details) =>
    `Moved ${details.deviceSerial} from ${details.previousRegistration} to ${details.registration}`,
  device_removed: (details) => `Removed ${details.deviceSerial} from ${details.registration}`,
  device_sent_for_service: (details) =>
    `Sent ${details.deviceSerial} for service from ${details.registration}: ${details.serviceReason}`,
  device_returned: (details) => `Returned ${details.deviceSerial} from service`,
  device_retired: (details) => `Retired ${details.deviceSerial}`,
  check_passed: (details) => `Install check passed on ${details.registration}`,
  check_failed: (details) => `Install check failed on ${details.registration}`,
  photo_added: (details) => `Added an install photo of ${details.registration}`,
  photo_deleted: (details) => `Deleted an install photo of ${details.registration}`,
  certificate_emailed: (details) =>
    `E-mailed the certificate for ${details.registration} to ${details.customerName}`,
  installer_added: (details) => `Added ${details.memberName} to the team as ${nameRole(details)}`,
  installer_role_changed: (details) => `Made ${details.memberName} ${nameRole(details)}`,
  installer_deactivated: (details) => `Deactivated installer ${details.memberName}`,
  installer_reactivated: (details) => `Reactivated installer ${details.memberName}`,
};

export function describeActivity({ action, details }) {
  // A newer server can log actions that this version of the app does not know.
  return SENTENCES[action]?.(details) ?? 'Made a change';
}

/** Returns the screen name and parameters of an entry's record, or null if it was deleted. */
export function getActivityRoute({ action, details }) {
  const { installCheckId, deviceSerial, vehicleId, customerId } = details;
  if (installCheckId) {
    return ['InstallCheck', { checkId: installCheckId }];
  }
  if (deviceSerial) {
    return ['DeviceHistory', { serial: deviceSerial }];
  }
  if (vehicleId) {
    return ['VehicleDetail', { vehicleId }];
  }
  if (customerId) {
    return action === 'customer_deleted' ? null : ['CustomerDetail', { customerId }];
  }
  return ['Team'];
}
