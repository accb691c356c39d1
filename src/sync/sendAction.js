import { AppError } from '../utils/errors';

/** Makes a pending action's request, and resolves to the server's record. */
export async function sendAction({ api, files }, action, onProgress) {
  const { id, recordId, payload } = action;
  switch (action.type) {
    case 'createCustomer':
      return api.createCustomer({ id: recordId, ...payload });
    case 'updateCustomer':
      return api.updateCustomer(recordId, payload, id);
    case 'createVehicle':
      return api.createVehicle({ id: recordId, ...payload });
    case 'updateVehicle':
      return api.updateVehicle(recordId, payload, id);
    case 'createDocument':
      return api.createDocument(await buildUploadFields(files, action), onProgress);
    case 'updateDocument':
      return api.updateDocument(recordId, { expiresOn: payload.expiresOn }, id);
    case 'deleteDocument':
      return api.deleteDocument(recordId);
    case 'createInstallPhoto':
      return api.createInstallPhoto(await buildUploadFields(files, action), onProgress);
    case 'deleteInstallPhoto':
      return api.deleteInstallPhoto(recordId);
    default:
      throw new Error(`Unknown pending action type "${action.type}".`);
  }
}

async function buildUploadFields(files, { recordId, payload, file }) {
  const uploadPart = await files.createUploadPart(file.name, file.mime);
  if (!uploadPart) {
    throw new AppError('file_unreadable');
  }
  return { id: recordId, ...payload, file: uploadPart };
}
