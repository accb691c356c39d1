import { postForm } from './requestOptions';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function createChecksApi(client) {
  return {
    /** @returns {Promise<Schemas['InstallCheck']>} */
    runInstallCheck: (mappingId) => client.post(`/mappings/${mappingId}/install-checks`),
    /** @returns {Promise<Schemas['CheckResult']>} */
    runBenchTest: (serial) => client.post(`/devices/${serial}/bench-test`),
    restartCheck: (serial) => client.post(`/devices/${serial}/restart-check`),
    /** @returns {Promise<Schemas['InstallCheckList']>} */
    listInstallChecks: ({ mappingId, ...params }) =>
      client.get(`/mappings/${mappingId}/install-checks`, { params }),
    /** @returns {Promise<Schemas['InstallCheck']>} */
    getInstallCheck: (id) => client.get(`/install-checks/${id}`),
    /** @returns {Promise<Schemas['CertificateDelivery']>} */
    emailCertificate: (checkId, timeZone) =>
      client.post(`/install-checks/${checkId}/certificate/email`, undefined, {
        params: { timeZone },
      }),
    /** @returns {Promise<Schemas['InstallPhotoList']>} */
    listInstallPhotos: (mappingId) => client.get(`/mappings/${mappingId}/photos`),
    /** @returns {Promise<Schemas['InstallPhoto']>} */
    createInstallPhoto: ({ mappingId, ...fields }, onProgress) =>
      postForm(client, `/mappings/${mappingId}/photos`, fields, onProgress),
    deleteInstallPhoto: (id) => client.delete(`/photos/${id}`),
  };
}

export function getCertificatePath(checkId, timeZone) {
  return `/install-checks/${checkId}/certificate?timeZone=${encodeURIComponent(timeZone)}`;
}
