import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { advanceSeconds, CUSTOMER, DEVICE, pressText, renderApp } from './support/renderApp';

beforeEach(() => {
  jest.useFakeTimers();
});

async function fillNewCustomer() {
  await pressText('Accounts', 'New customer');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Hilltop Dairy');
  fireEvent.changeText(screen.getByLabelText('Mobile'), '90000 00104');
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'fleet@hilltop.example');
  await advanceSeconds(1);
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
    fireEvent(screen.getByTestId('barcode-camera'), 'scan', DEVICE.serial);
    await advanceSeconds(1);
    expect(screen.getByText('Step 3 of 4')).toBeOnTheScreen();

    await pressBack();

    expect(screen.getByText('Step 2 of 4')).toBeOnTheScreen();
  });

  test('asks before it discards typed text', async () => {
    await fillNewCustomer();

    await pressBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('a form says so and stays open when the queue cannot be written', async () => {
  const { phone } = await renderApp();
  await fillNewCustomer();
  phone.isStorageFull = true;

  await pressText('Save customer');

  expect(screen.getByText(/can't be saved on the phone/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Hilltop Dairy')).toBeOnTheScreen();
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
