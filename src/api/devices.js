/** @typedef {import('./schema').components['schemas']} Schemas */

export function createDevicesApi(client) {
  return {
    /** @returns {Promise<Schemas['DeviceList']>} */
    listDevices: (params) => client.get('/devices', { params }),
    /** @returns {Promise<Schemas['Device']>} */
    getDevice: (serial, options) => client.get(`/devices/${serial}`, options),
    /** @returns {Promise<Schemas['Device']>} */
    createDevice: (device) => client.post('/devices', device),
    /** @returns {Promise<Schemas['Device']>} */
    retireDevice: (serial) => client.post(`/devices/${serial}/retire`),
    /** @returns {Promise<Schemas['DeviceHistory']>} */
    getDeviceHistory: (serial) => client.get(`/devices/${serial}/history`),
    /** @returns {Promise<Schemas['SignalHistory']>} */
    getSignalHistory: (serial) => client.get(`/devices/${serial}/signal-history`),
  };
}
