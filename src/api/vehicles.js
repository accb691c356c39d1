import { withIdempotencyKey } from './requestOptions';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function createVehiclesApi(client) {
  return {
    /** @returns {Promise<Schemas['VehicleList']>} */
    listVehicles: (params) => client.get('/vehicles', { params }),
    /** @returns {Promise<Schemas['Vehicle']>} */
    getVehicle: (id) => client.get(`/vehicles/${id}`),
    /** @returns {Promise<Schemas['Vehicle']>} */
    createVehicle: (vehicle) => client.post('/vehicles', vehicle),
    /** @returns {Promise<Schemas['Vehicle']>} */
    updateVehicle: (id, changes, key) =>
      client.patch(`/vehicles/${id}`, changes, withIdempotencyKey(key)),
    deleteVehicle: (id) => client.delete(`/vehicles/${id}`),
  };
}
