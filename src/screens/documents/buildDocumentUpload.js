/** Returns the pending action that uploads a DocumentEditor's document. */
export function buildDocumentUpload(
  { id, file, expiresOn },
  { vehicleId, registration, kind, replacesDocumentId },
) {
  return {
    type: 'createDocument',
    recordId: id,
    payload: { vehicleId, kind, expiresOn, replacesDocumentId },
    file,
    display: { subject: registration, kind },
  };
}
