const SIGNATURES = {
  'image/jpeg': [0xff, 0xd8, 0xff],
  'image/png': [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a],
  'application/pdf': [0x25, 0x50, 0x44, 0x46, 0x2d],
};

export const DOCUMENT_MIMES = Object.keys(SIGNATURES);
export const SIGNATURE_BYTE_COUNT = 8;

/** Returns the MIME type of a file that starts with `bytes`, or "application/octet-stream". */
export function detectMime(bytes) {
  const hasSignature = (mime) => SIGNATURES[mime].every((byte, index) => bytes[index] === byte);
  return DOCUMENT_MIMES.find(hasSignature) ?? 'application/octet-stream';
}
