const DEV_SERVER_PORT = 8080;

/**
 * Returns the server's address, without a trailing slash.
 *
 * @param {object} build
 * @param {string} [build.configuredUrl] The `API_URL` setting.
 * @param {string} [build.metroHostUri] Metro's `host:port`, whose host also runs the dev server.
 * @param {boolean} build.isDevelopment
 */
export function resolveApiUrl({ configuredUrl, metroHostUri, isDevelopment }) {
  if (isDevelopment && !configuredUrl) {
    return `http://${metroHostUri.replace(/:\d+$/, '')}:${DEV_SERVER_PORT}`;
  }
  if (!isDevelopment && !configuredUrl?.startsWith('https://')) {
    throw new Error(`A release build needs an https API_URL, not "${configuredUrl}".`);
  }
  return configuredUrl.replace(/\/+$/, '');
}
