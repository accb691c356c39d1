/** @typedef {import('./schema').components['schemas']} Schemas */

export function createOverviewApi(client) {
  return {
    getHealth: (options) => client.get('/healthz', options),
    /** @returns {Promise<Schemas['Summary']>} */
    getSummary: (today) => client.get('/summary', { params: { today } }),
    /** @returns {Promise<Schemas['SearchResults']>} */
    searchRecords: (query) => client.get('/search', { params: { query } }),
    /** @returns {Promise<Schemas['ActivityList']>} */
    listActivity: (params) => client.get('/activity', { params }),
  };
}
