// The server sends at least every 15 s, and a phone's dead socket can stay open for an hour.
const SILENCE_TIMEOUT_MS = 40_000;
const CONNECT_TIMEOUT_MS = 10_000;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;
const SESSION_ENDED_CLOSE_CODE = 4401;

function disposeSocket(socket) {
  socket.onmessage = null;
  socket.onclose = null;
  // Android ignores `close` during the handshake, and then opens the socket.
  socket.onopen = () => socket.close();
  socket.close();
}

/** Keeps a device's telemetry stream open, reconnecting with backoff, until `close` is called. */
export function openTelemetrySocket({
  apiUrl,
  serial,
  getToken,
  onSnapshot,
  onDisconnect,
  onSessionEnded,
}) {
  let socket = null;
  let timer = null;
  let failureCount = 0;

  function restartTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function close() {
    clearTimeout(timer);
    if (socket) {
      disposeSocket(socket);
      socket = null;
    }
  }

  function scheduleReconnect() {
    close();
    onDisconnect();
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    failureCount += 1;
    // The jitter keeps every phone from returning at once after a server restart.
    restartTimer(reconnect, delayMs * (0.5 + Math.random() / 2));
  }

  function reconnect() {
    close();
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/telemetry/${serial}`, [
      'bearer',
      getToken(),
    ]);
    socket.onmessage = (event) => {
      failureCount = 0;
      restartTimer(scheduleReconnect, SILENCE_TIMEOUT_MS);
      onSnapshot(JSON.parse(event.data));
    };
    socket.onclose = (event) => {
      scheduleReconnect();
      if (event.code === SESSION_ENDED_CLOSE_CODE) {
        onSessionEnded();
      }
    };
    restartTimer(scheduleReconnect, CONNECT_TIMEOUT_MS);
  }

  reconnect();
  return { reconnect, close };
}
