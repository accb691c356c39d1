const SERIAL_PATTERN = /^[A-Z0-9]{10,20}$/;
const IMEI_PATTERN = /^\d{15}$/;

const SYMBOLOGY_PREFIX = /^\][A-Za-z]\d/;
const LABELLED_IMEI = /\bIMEI(?:\s?\d\s?[:=]|_?NO)?\W*((?:\d[ -]?){14}\d)(?!\d)/gi;
const LABELLED_SERIAL =
  /\b(?:S\/?N|SERIAL[ _]?(?:NUMBER|NO)?|(?:DEVICE[ _]?)?ID)[."\s]*[:=#\s]\W*([\w-]+)/gi;
const GS1_READABLE_SERIAL = /\(21\)([\w-]+)/g;
// A product number, then dates or a batch, then application identifier 21. U+001D ends a batch.
const GS1_RAW_SERIAL = /^\u001d?01\d{14}(?:1[1357]\d{6}|10[^\u001d]*\u001d)*\u001d?21([\w-]+)/g;

/** Returns text as serials and registrations are stored: upper case, without spaces or dashes. */
export function normalizeCode(text) {
  // Only ASCII is raised, since toUpperCase turns "ß" into the valid "SS".
  return text
    .replace(/[\s\u2010-\u2015-]/g, '')
    .replace(/[a-z]/g, (letter) => letter.toUpperCase());
}

export function isValidSerial(serial) {
  return SERIAL_PATTERN.test(serial);
}

/** Returns the serials that a label's barcode may hold, IMEIs first. */
export function extractSerialCandidates(payload) {
  const text = payload.trim().replace(SYMBOLOGY_PREFIX, '');
  const labelled = keepValidSerials(findLabelledValues(text));
  const serials = labelled.length > 0 ? labelled : keepValidSerials(findBareValues(text));
  const imeis = serials.filter((serial) => IMEI_PATTERN.test(serial));
  return [...new Set([...imeis, ...serials])];
}

function keepValidSerials(values) {
  return values.map(normalizeCode).filter(isValidSerial);
}

function findLabelledValues(text) {
  return [LABELLED_IMEI, LABELLED_SERIAL, GS1_READABLE_SERIAL, GS1_RAW_SERIAL].flatMap((pattern) =>
    [...text.matchAll(pattern)].map((match) => match[1]),
  );
}

function findBareValues(text) {
  if (/^https?:\/\//i.test(text)) {
    return text.split(/[/?&=#]/).filter((part) => /\d/.test(part));
  }
  return text
    .split(/[,;|\t\r\n]/)
    .filter((field) => !/[:=]/.test(field))
    .flatMap((field) => (isValidSerial(normalizeCode(field)) ? [field] : field.split(' ')));
}

/** Returns the 17-character VIN in a barcode, or null. An imported vehicle's has a leading I. */
export function extractVin(payload) {
  return payload.toUpperCase().match(/\bI?([A-HJ-NPR-Z0-9]{17})\b/)?.[1] ?? null;
}
