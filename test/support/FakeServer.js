import axios from 'axios';

const PARENT_FIELDS = ['customerId', 'vehicleId'];
const SERVER_FIELDS = { inviteState: 'sent', active: true, vehicleCount: 0, documents: [] };

export function buildSession(name, token = `${name}-token`) {
  return {
    token,
    installer: { id: name, name, email: `${name}@dealer.example`, role: 'installer' },
    dealer: { id: 'dealer', name: 'Southern Telematics', canAddStock: false },
    requiresCurrentPassword: true,
  };
}

/**
 * Answers axios in memory, with the server's rules for repeated writes, so that tests can script
 * failures under fake timers. The end-to-end tests run the same flows against the real server.
 */
export class FakeServer {
  records = new Map();
  /** Each write that changed a record, as `{ path, id, fields, token }`. */
  appliedWrites = [];
  writeRequestCount = 0;
  /** Each GET, as `{ path, params }`. */
  readRequests = [];
  expiredTokens = new Set();
  /** Taken one per write: an HTTP status, a response, 'lostRequest' or 'lostResponse'. */
  faults = [];
  /** By path, a response body or a function of the query parameters that returns one. */
  reads = { '/healthz': { status: 'ok' }, '/renewals/calendar': { days: [] } };
  latencyMs = 0;
  /** Whether requests are dropped silently, so that each fails only at its timeout. */
  isUnresponsive = false;

  #idempotencyKeys = new Set();

  constructor(phone) {
    axios.defaults.adapter = async (config) => {
      const isReachable =
        phone.networkState.isOnline && !phone.isSignalLost && !this.isUnresponsive;
      const response = isReachable ? this.#respond(config) : undefined;
      const delayMs = this.isUnresponsive ? config.timeout : this.latencyMs;
      if (delayMs > 0) {
        await new Promise((resolve) => setTimeout(resolve, delayMs));
      }
      if (!response || !phone.networkState.isOnline) {
        throw Object.assign(new Error('Network Error'), { config });
      }
      if (response.status >= 400) {
        throw Object.assign(new Error('Request failed'), {
          config,
          response: { headers: {}, ...response },
        });
      }
      return { headers: {}, ...response };
    };
  }

  #respond(config) {
    if (this.expiredTokens.has(config.token)) {
      return { status: 401, data: { code: 'unauthenticated' } };
    }
    if (config.method === 'get' || config.url === '/auth/logout') {
      this.readRequests.push({ path: config.url, params: config.params });
      const record = this.records.get(config.url.split('/').at(-1));
      const read = this.reads[config.url] ?? (record && { ...SERVER_FIELDS, ...record });
      const data = typeof read === 'function' ? read(config.params) : read;
      return data ? { status: 200, data } : { status: 404, data: { code: 'not_found' } };
    }
    if (config.url === '/auth/password') {
      this.expiredTokens.add(config.token);
      return { status: 200, data: { token: 'new-token' } };
    }
    this.writeRequestCount += 1;
    const fault = this.faults.shift();
    switch (fault) {
      case undefined:
        return this.#applyWrite(config);
      case 'lostResponse':
        this.#applyWrite(config);
        return undefined;
      case 'lostRequest':
        return undefined;
      default:
        return fault.status ? fault : { status: fault, data: { code: 'unavailable' } };
    }
  }

  #applyWrite({ method, url, data = '{}', headers, token }) {
    const fields = typeof data === 'string' ? JSON.parse(data) : Object.fromEntries(data);
    const id = fields.id ?? url.split('/').at(-1);
    const key = headers['Idempotency-Key'] ?? id;
    const duplicate = [...this.records.values()].find(
      (record) => fields.email && record.email === fields.email && record.id !== id,
    );
    const requiredIds = [
      method === 'patch' && id,
      ...PARENT_FIELDS.map((name) => fields[name]),
    ].filter(Boolean);

    if (!this.#idempotencyKeys.has(key)) {
      if (duplicate) {
        return { status: 409, data: { code: 'customer_exists', customerId: duplicate.id } };
      }
      if (requiredIds.some((requiredId) => !this.records.has(requiredId))) {
        return { status: 404, data: { code: 'not_found' } };
      }
      this.#idempotencyKeys.add(key);
      this.records.set(id, { ...this.records.get(id), ...fields });
      this.appliedWrites.push({ path: url, id, fields, token });
    }
    return { status: 200, data: { ...SERVER_FIELDS, ...this.records.get(id) } };
  }
}
