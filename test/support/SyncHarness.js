import { createAppServices } from '../../src/services/appServices';
import { FakePhone } from './FakePhone';
import { buildSession, FakeServer } from './FakeServer';

/** The app's services, without screens, on a fake phone and server. It needs fake timers. */
export class SyncHarness {
  phone = new FakePhone();
  server = new FakeServer(this.phone);

  static async start() {
    const harness = new SyncHarness();
    await harness.restartApp();
    await harness.signIn(buildSession('first'));
    return harness;
  }

  get workspace() {
    return this.services.workspaceStore.getState().workspace;
  }

  get queue() {
    return this.workspace.queue;
  }

  get actions() {
    return this.queue.store.getState().actions;
  }

  get appliedIds() {
    return this.server.appliedWrites.map((write) => write.id);
  }

  async restartApp() {
    this.services = createAppServices({
      apiUrl: 'https://api.example',
      adapters: this.phone.launchApp(),
    });
    await this.services.start();
  }

  async signIn(session) {
    await this.services.sessionStore.getState().saveSession(session);
    await this.advanceSeconds(0);
  }

  async signOut() {
    await this.services.signOut();
    await this.advanceSeconds(5);
  }

  async setOnline(isOnline) {
    this.phone.setNetwork({ isOnline });
    await this.advanceSeconds(0);
  }

  advanceSeconds(seconds) {
    return jest.advanceTimersByTimeAsync(seconds * 1000);
  }

  importPdf() {
    return this.workspace.attachments.importFile({
      uri: 'file:///cache/scan.pdf',
      mime: 'application/pdf',
      size: 1000,
    });
  }
}
