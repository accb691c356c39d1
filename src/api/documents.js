import { postForm, withIdempotencyKey } from './requestOptions';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function createDocumentsApi(client) {
  return {
    /** @returns {Promise<Schemas['VehicleDocument']>} */
    createDocument: (fields, onProgress) => postForm(client, '/documents', fields, onProgress),
    /** @returns {Promise<Schemas['VehicleDocument']>} */
    updateDocument: (id, changes, key) =>
      client.patch(`/documents/${id}`, changes, withIdempotencyKey(key)),
    deleteDocument: (id) => client.delete(`/documents/${id}`),
    /** @returns {Promise<Schemas['RenewalList']>} */
    listRenewals: (params) => client.get('/renewals', { params }),
    /** @returns {Promise<Schemas['RenewalCalendar']>} */
    getRenewalCalendar: (today) => client.get('/renewals/calendar', { params: { today } }),
  };
}
