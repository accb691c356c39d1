/** A WebSocket whose server side a test plays. */
export class FakeSocket {
  static instances = [];

  static install() {
    FakeSocket.instances = [];
    globalThis.WebSocket = FakeSocket;
  }

  static getLatest() {
    return FakeSocket.instances.at(-1);
  }

  isClosed = false;

  constructor(url, protocols) {
    Object.assign(this, { url, protocols });
    FakeSocket.instances.push(this);
  }

  close() {
    this.isClosed = true;
  }

  /** Like Android's socket, it opens even if `close` was called during the handshake. */
  completeHandshake() {
    this.isClosed = false;
    this.onopen?.();
  }

  receiveMessage(message) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  receiveClose(code) {
    this.onclose?.({ code });
  }
}
