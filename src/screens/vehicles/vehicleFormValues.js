import { normalizeCode } from '../../utils/serials';

/** Converts a vehicle, or any part of one, to the text that its form holds. */
export function toVehicleFormValues(vehicle = {}) {
  return {
    registration: vehicle.registration ?? '',
    type: vehicle.type ?? 'car',
    make: vehicle.make ?? '',
    model: vehicle.model ?? '',
    year: String(vehicle.year ?? ''),
    engineNo: vehicle.engineNo ?? '',
    chassisNo: vehicle.chassisNo ?? '',
  };
}

/** Converts a valid form's text to the API's fields. */
export function parseVehicleFormValues(values) {
  return {
    registration: normalizeCode(values.registration),
    type: values.type,
    make: values.make.trim(),
    model: values.model.trim(),
    year: Number(values.year),
    engineNo: values.engineNo.trim() || null,
    chassisNo: values.chassisNo.trim() || null,
  };
}
