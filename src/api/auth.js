/** @typedef {import('./schema').components['schemas']} Schemas */

export function createAuthApi(client) {
  return {
    /** @returns {Promise<Schemas['Session']>} */
    signIn: (credentials) => client.post('/auth/login', credentials),
    requestCode: (email) => client.post('/auth/code/request', { email }),
    /** @returns {Promise<Schemas['Session']>} */
    verifyCode: (credentials) => client.post('/auth/code/verify', credentials),
    /** @returns {Promise<Schemas['Profile']>} */
    getProfile: () => client.get('/auth/profile'),
    /** @returns {Promise<Schemas['Session']>} */
    changePassword: (change) => client.post('/auth/password', change),
    signOut: () => client.post('/auth/logout'),
  };
}
