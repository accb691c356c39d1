/** @typedef {import('./schema').components['schemas']} Schemas */

export function createTeamApi(client) {
  return {
    /** @returns {Promise<Schemas['InstallerList']>} */
    listInstallers: (params) => client.get('/installers', { params }),
    /** @returns {Promise<Schemas['Installer']>} */
    createInstaller: (installer) => client.post('/installers', installer),
    /** @returns {Promise<Schemas['Installer']>} */
    updateInstaller: (id, changes) => client.patch(`/installers/${id}`, changes),
  };
}
