import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { createAppServices } from '../../src/services/appServices';
import { createSessionStore } from '../../src/stores/session';
import { installFakeAppState, setAppState } from './appState';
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
export const VEHICLE = {
  id: 'vehicle',
  customerId: CUSTOMER.id,
  customerName: CUSTOMER.name,
  registration: 'KA03HT9052',
  make: 'Tata',
  model: 'Ace',
  year: 2024,
  type: 'truck',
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

async function launchApp(phone) {
  const services = createAppServices({
    apiUrl: 'https://api.example',
    adapters: phone.launchApp(),
  });
  services.start();
  render(<App services={services} />);
  await advanceSeconds(1);
  return services;
}

/** Kills the rendered app and launches it again. */
export function restartApp(phone) {
  screen.unmount();
  return launchApp(phone);
}

export async function setOnline(phone, isOnline) {
  act(() => phone.setNetwork({ isOnline }));
  await advanceSeconds(1);
}

/** Sends the app to the background for `seconds`, and then back to the foreground. */
export async function suspendApp(seconds) {
  act(() => setAppState('background'));
  await advanceSeconds(seconds);
  act(() => setAppState('active'));
  await advanceSeconds(0.1);
}

export async function scanCode(payload) {
  fireEvent(screen.getByTestId('barcode-camera'), 'scan', payload);
  await advanceSeconds(1);
}

export async function pressLabel(label) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceSeconds(0.1);
}

export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await advanceSeconds(1);
}

/** Renders the whole app, signed in, with the platform's own components. It needs fake timers. */
export async function renderApp(reads) {
  const phone = new FakePhone();
  const server = new FakeServer(phone);
  Object.assign(server.reads, {
    '/devices': { items: [DEVICE], nextCursor: null },
    [`/devices/${DEVICE.serial}`]: DEVICE,
    '/customers': { items: [CUSTOMER], nextCursor: null },
    '/vehicles': { items: [VEHICLE], nextCursor: null },
    ...reads,
  });
  FakeSocket.install();
  installFakeAppState();
  const { secureStorage } = phone.launchApp();
  await createSessionStore(secureStorage).getState().saveSession(buildSession('first'));

  return { phone, server, services: await launchApp(phone) };
}
