import { FIELD_LABELS } from '../constants/labels';

/** A failure that users can be told about. `code` is the API's, or one of the app's own. */
export class AppError extends Error {
  /** @param {{ status?: number, retryAfterMs?: number, details?: object }} [context] */
  constructor(code, { status, retryAfterMs, details = {} } = {}) {
    super(`Request failed with code ${code}.`);
    this.name = 'AppError';
    this.code = code;
    this.status = status;
    this.retryAfterMs = retryAfterMs;
    this.details = details;
  }

  /** Whether the server may have applied the request although no success came back. */
  get isOutcomeUnknown() {
    return this.code === 'offline' || this.status >= 500;
  }

  get isRetryable() {
    return this.isOutcomeUnknown || this.status === 408 || this.status === 429;
  }

  /** Whether the content was refused, which proves that no earlier attempt was applied. */
  get isRefusal() {
    // A 4xx from a proxy has no code of the API's, and proves nothing.
    return !this.isRetryable && this.code !== 'unavailable';
  }
}

const MESSAGES = {
  offline: "The server can't be reached. Check your signal.",
  unavailable: 'The server had a problem.',
  internal: 'The server had a problem.',
  request_timeout: 'The connection was too slow.',
  rate_limited: 'Too many tries. Wait a few minutes.',
  unauthenticated: 'Your session has ended. Sign in again.',
  forbidden: 'Only a dealer admin can do this.',
  not_found: 'This record no longer exists.',
  stock_adding_disabled: 'Your dealer is not allowed to add stock. Ask the operator.',
  serial_unavailable: "This serial can't be added. Ask the operator.",
  customer_exists: 'Customer already exists',
  customer_inactive: 'The customer is deactivated. An admin can reactivate them.',
  customer_has_vehicles: 'A customer with vehicles can only be deactivated.',
  vehicle_exists: 'A vehicle with this registration already exists',
  vehicle_has_device: 'The vehicle already has a device.',
  device_installed: 'The device is already fitted to a vehicle.',
  device_in_service: 'The device is in service.',
  device_retired: 'The device is retired.',
  device_unassigned: 'The device has already been taken off its vehicle.',
  mapping_ended: 'The device has already been taken off this vehicle.',
  check_not_passed: 'Only a passed check has a certificate.',
  installer_exists: 'An installer already has this e-mail',
  last_admin: 'Your dealer needs one active admin. Make someone else an admin first.',
  too_large: 'This file is too large. The limit is 10 MB.',
  unsupported_file_type: 'This file is not a JPEG, PNG or PDF.',
  download_failed: "The file couldn't be downloaded. Check your signal, or try again later.",
  file_unreadable: "This file can't be read. Choose it again.",
  storage_failed: "This can't be saved on the phone. Free some storage and try again.",
};

/** Words an error for users. It takes an AppError, or the `{ code, details }` that one left. */
export function describeError(error) {
  if (error.code === 'invalid_request') {
    return `The server did not accept the ${FIELD_LABELS[error.details.field] ?? 'details'}.`;
  }
  return MESSAGES[error.code] ?? 'Something went wrong. Try again.';
}

/** A promise's `catch` handler that turns a 404 into null. */
export function ignoreNotFound(error) {
  if (error.code !== 'not_found') {
    throw error;
  }
  return null;
}
