/** @typedef {import('./schema').components['schemas']} Schemas */

export function createMappingsApi(client) {
  return {
    /** @returns {Promise<Schemas['Mapping']>} */
    createMapping: (mapping) => client.post('/mappings', mapping),
    /** @returns {Promise<Schemas['Mapping']>} */
    getMapping: (id) => client.get(`/mappings/${id}`),
    /** @returns {Promise<Schemas['Mapping']>} */
    endMapping: (id) => client.post(`/mappings/${id}/end`),
    /** @returns {Promise<Schemas['ServiceTicket']>} */
    createTicket: (ticket) => client.post('/tickets', ticket),
    /** @returns {Promise<Schemas['ServiceTicket']>} */
    getTicket: (id) => client.get(`/tickets/${id}`),
    /** @returns {Promise<Schemas['ServiceTicket']>} */
    closeTicket: (id) => client.post(`/tickets/${id}/close`),
  };
}
