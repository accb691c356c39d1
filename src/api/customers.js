import { withIdempotencyKey } from './requestOptions';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function createCustomersApi(client) {
  return {
    /** @returns {Promise<Schemas['CustomerList']>} */
    listCustomers: (params) => client.get('/customers', { params }),
    /** @returns {Promise<Schemas['Customer']>} */
    getCustomer: (id) => client.get(`/customers/${id}`),
    /** @returns {Promise<Schemas['Customer']>} */
    createCustomer: (customer) => client.post('/customers', customer),
    /** @returns {Promise<Schemas['Customer']>} */
    updateCustomer: (id, changes, key) =>
      client.patch(`/customers/${id}`, changes, withIdempotencyKey(key)),
    deleteCustomer: (id) => client.delete(`/customers/${id}`),
    /** @returns {Promise<Schemas['Customer']>} */
    resendInvitation: (id) => client.post(`/customers/${id}/invitation`),
    /** @returns {Promise<Schemas['Customer']>} */
    deactivateCustomer: (id) => client.post(`/customers/${id}/deactivate`),
    /** @returns {Promise<Schemas['Customer']>} */
    reactivateCustomer: (id) => client.post(`/customers/${id}/reactivate`),
  };
}
