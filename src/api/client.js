import { create as createAxios } from 'axios';

import { AppError } from '../utils/errors';

const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Returns an axios instance whose requests resolve to the response's body and reject with AppError.
 *
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {() => string | null} [options.getToken]
 * @param {(token: string) => void} [options.onTokenRejected]
 * @param {(time: string) => void} [options.onServerTime]
 * @param {() => void} [options.onNoResponse] Called after a network error or a timeout.
 */
export function createClient({ apiUrl, getToken, onTokenRejected, onServerTime, onNoResponse }) {
  const client = createAxios({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });

  client.interceptors.request.use((request) => {
    request.token = getToken?.();
    if (request.token) {
      request.headers.Authorization = `Bearer ${request.token}`;
    }
    return request;
  });

  client.interceptors.response.use(
    (response) => {
      // A Wi-Fi sign-in page answers 200 to anything, and must not pass for a saved record.
      if (response.status !== 204 && typeof response.data !== 'object') {
        throw new AppError('offline');
      }
      if (response.headers.date) {
        onServerTime?.(response.headers.date);
      }
      return response.data;
    },
    ({ response, config }) => {
      if (!response) {
        onNoResponse?.();
      } else if (response.status === 401 && config.token) {
        onTokenRejected?.(config.token);
      }
      throw toAppError(response);
    },
  );
  return client;
}

// The axios error is discarded, since it holds the token and the request's body.
function toAppError(response) {
  if (!response) {
    return new AppError('offline');
  }
  const { code, field, customerId, vehicleId, device } = response.data ?? {};
  return new AppError(code ?? (response.status === 413 ? 'too_large' : 'unavailable'), {
    status: response.status,
    retryAfterMs: Number(response.headers['retry-after']) * 1000 || 0,
    details: { field, customerId, vehicleId, device },
  });
}
