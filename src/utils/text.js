import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Returns "1 vehicle" or "1,200 vehicles". */
export function formatCount(count, noun) {
  return `${count.toLocaleString()} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Returns "a", "a and b" or "a, b and c". */
export function joinWords(words) {
  return words.length > 1 ? `${words.slice(0, -1).join(', ')} and ${words.at(-1)}` : words.join('');
}

export function formatFileSize(bytes) {
  const kilobytes = Math.max(1, Math.round(bytes / 1024));
  return kilobytes < 1024 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}

export function formatMobile(e164) {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}

export function formatVehicleName({ make, model }) {
  return `${make} ${model}`;
}
