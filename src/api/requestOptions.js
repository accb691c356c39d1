// A 10 MB file takes minutes on a weak mobile connection.
const UPLOAD_TIMEOUT_MS = 5 * 60_000;

export function withIdempotencyKey(key) {
  return { headers: { 'Idempotency-Key': key } };
}

/** Posts the fields that have a value as a multipart form. `onProgress` gets a fraction of 1. */
export function postForm(client, path, fields, onProgress) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value) {
      form.append(name, value);
    }
  }
  return client.post(path, form, {
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: (event) => onProgress(event.progress ?? 0),
  });
}
