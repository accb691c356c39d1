// Each pattern matches text that has one character per byte.
const SIGNATURES = {
  'image/jpeg': /^\xff\xd8\xff/,
  'image/png': /^\x89PNG\r\n/,
  // Web portals often put a byte-order mark or blank lines before a PDF's header.
  'application/pdf': /^(\xef\xbb\xbf|[ \t\r\n])*%PDF-/,
};

export const DOCUMENT_MIMES = Object.keys(SIGNATURES);
export const SIGNATURE_BYTE_COUNT = 512;

/** Returns the MIME type of a file that starts with `bytes`, or "application/octet-stream". */
export function detectMime(bytes) {
  const text = String.fromCharCode(...bytes);
  return DOCUMENT_MIMES.find((mime) => SIGNATURES[mime].test(text)) ?? 'application/octet-stream';
}
