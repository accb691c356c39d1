export const DEVICE_STATUS_LABELS = {
  unassigned: 'Unassigned',
  installed: 'Installed',
  in_service: 'In service',
  retired: 'Retired',
};

export const CONNECTION_LABELS = { connected: 'Connected', stale: 'Stale', offline: 'Offline' };

export const VEHICLE_TYPE_LABELS = {
  car: 'Car',
  truck: 'Truck',
  bus: 'Bus',
  two_wheeler: 'Two-wheeler',
  other: 'Other',
};

export const DOCUMENT_KIND_LABELS = {
  registration: 'Registration',
  insurance: 'Insurance',
  permit: 'Permit',
  fitness: 'Fitness',
  pollution: 'Pollution',
  other: 'Other document',
};

export const PHOTO_KIND_LABELS = {
  device: 'Device',
  wiring: 'Wiring',
  number_plate: 'Number plate',
};

export const SYNC_STATE_LABELS = { waiting: 'Waiting to sync', failed: 'Sync failed' };

export const ROLE_LABELS = { installer: 'Installer', admin: 'Admin' };

/** The API's field names, as they read inside a sentence. */
export const FIELD_LABELS = {
  name: 'name',
  mobile: 'mobile',
  email: 'e-mail',
  company: 'company',
  registration: 'registration',
  make: 'make',
  model: 'model',
  year: 'year',
  type: 'type',
  chassisNo: 'chassis number',
  engineNo: 'engine number',
  expiresOn: 'expiry date',
  currentPassword: 'current password',
  newPassword: 'new password',
};
