import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { createSessionStore } from '../../src/stores/session';
import { FakePhone } from './FakePhone';
import { buildSession, FakeServer } from './FakeServer';
import { FakeSocket } from './FakeSocket';

export const DEVICE = {
  id: 'device',
  serial: '356307042417529',
  model: 'FMB920',
  status: 'unassigned',
  lastSeenAt: null,
};
export const CUSTOMER = {
  id: 'customer',
  name: 'Lakeside Logistics',
  mobile: '+919000000101',
  email: 'fleet@lakeside.example',
  inviteState: 'sent',
  active: true,
  vehicleCount: 0,
};

export function advanceSeconds(seconds) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

export async function pressText(...texts) {
  for (const text of texts) {
    fireEvent.press(await screen.findByText(text));
    await advanceSeconds(0.1);
  }
}

/** Renders the whole app, signed in, with the platform's own components. It needs fake timers. */
export async function renderApp(reads) {
  const phone = new FakePhone();
  const server = new FakeServer(phone);
  Object.assign(server.reads, {
    '/devices': { items: [DEVICE], nextCursor: null },
    [`/devices/${DEVICE.serial}`]: DEVICE,
    '/customers': { items: [CUSTOMER], nextCursor: null },
    ...reads,
  });
  FakeSocket.install();
  const adapters = phone.launchApp();
  await createSessionStore(adapters.secureStorage).getState().saveSession(buildSession('first'));

  render(<App apiUrl="https://api.example" adapters={adapters} />);
  await advanceSeconds(1);
  return { phone, server };
}
