import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';

import {
  advanceSeconds,
  CUSTOMER,
  DEVICE,
  fillFields,
  pressLabel,
  pressText,
  renderApp,
  scanCode,
} from './support/renderApp';

beforeEach(() => {
  jest.useFakeTimers();
});

async function fillNewCustomer() {
  await pressText('Accounts', 'New customer');
  await fillFields({
    Name: 'Hilltop Dairy',
    Mobile: '90000 00104',
    'E-mail': 'fleet@hilltop.example',
  });
}

describe("Android's back button", () => {
  let listeners;

  async function pressBack() {
    act(() => {
      listeners.findLast((listener) => listener());
    });
    await advanceSeconds(1);
  }

  beforeEach(async () => {
    listeners = [];
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
      listeners.push(listener);
      return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
    });
    await renderApp();
  });

  test('steps back through Add Vehicle', async () => {
    await pressText('Add Vehicle', CUSTOMER.name);
    await scanCode(DEVICE.serial);
    expect(screen.getByText('Step 3 of 4')).toBeOnTheScreen();

    await pressBack();

    expect(screen.getByText('Step 2 of 4')).toBeOnTheScreen();
  });

  test('closes the VIN scanner before it steps back', async () => {
    await pressText('Add Vehicle', CUSTOMER.name);
    await scanCode(DEVICE.serial);
    await pressLabel('Scan the VIN');

    await pressBack();

    expect(screen.getByText('Step 3 of 4')).toBeOnTheScreen();
  });

  test('asks before it discards typed text', async () => {
    await fillNewCustomer();

    await pressBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('a dealer without devices sees the empty state', async () => {
  await renderApp({ '/devices': { items: [], nextCursor: null } });

  await pressText('Devices');

  expect(await screen.findByText('No devices yet — scan one')).toBeOnTheScreen();
});

test('a sheet hides the screen beneath it from screen readers', async () => {
  await renderApp();

  await pressLabel('User menu');

  expect(screen.queryByText('Add Vehicle')).toBeNull();
});

test('a form says so and stays open when the queue cannot be written', async () => {
  const { phone } = await renderApp();
  await fillNewCustomer();
  phone.isStorageFull = true;

  await pressText('Save customer');

  expect(screen.getByText(/can't be saved on the phone/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Hilltop Dairy')).toBeOnTheScreen();
});

test("a field's error is spoken by the screen reader", async () => {
  await renderApp();
  await fillNewCustomer();
  fireEvent.changeText(screen.getByLabelText('Name'), '');

  await pressText('Save customer');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "Name: Enter the customer's name",
  );
});

test('a double tap saves once', async () => {
  const { server } = await renderApp();
  await fillNewCustomer();

  fireEvent.press(screen.getByText('Save customer'));
  fireEvent.press(screen.getByText('Save customer'));
  await advanceSeconds(1);

  expect(server.writeRequestCount).toBe(1);
});

test('a list of 10,000 devices renders only a screenful', async () => {
  const items = Array.from({ length: 10_000 }, (_, index) => ({
    ...DEVICE,
    id: `device-${index}`,
  }));
  await renderApp({ '/devices': { items, nextCursor: null } });

  await pressText('Devices');
  await advanceSeconds(5);

  expect(screen.getAllByText(DEVICE.model).length).toBeLessThan(100);
});

test('a screen that throws is reported, and replaced by a way to try again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { phone } = await renderApp({
    '/devices': { items: [{ id: 'device-without-serial' }], nextCursor: null },
  });

  await pressText('Devices');

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(phone.reportedErrors).toEqual([expect.any(TypeError)]);
});
