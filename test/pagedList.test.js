import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { advanceSeconds, DEVICE, pressLabel, pressText, renderApp } from './support/renderApp';

let phone;
let server;

function buildPage({ cursor }) {
  const index = Number(cursor);
  return {
    items: [{ ...DEVICE, id: `device-${index}`, model: `Model ${index}` }],
    nextCursor: index < 2 ? String(index + 1) : null,
  };
}

// The background prefetch asks for one status, and the screen's list for none.
function countPageRequests() {
  return server.readRequests.filter(({ path, params }) => path === '/devices' && !params.status)
    .length;
}

describe('a list with three loaded pages', () => {
  beforeEach(async () => {
    jest.useFakeTimers();
    ({ phone, server } = await renderApp({ '/devices': buildPage }));
    await pressText('Devices');
    for (const lastModel of ['Model 0', 'Model 1']) {
      await screen.findByText(lastModel);
      fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
    }
    await screen.findByText('Model 2');
    server.readRequests = [];
  });

  test('requests one page when it is opened again', async () => {
    await pressLabel('Go back');

    await pressText('Devices');

    expect(countPageRequests()).toBe(1);
  });

  test('requests nothing on a return from one of its records', async () => {
    await pressText('Model 2');

    await pressLabel('Go back');

    expect(countPageRequests()).toBe(0);
  });

  test('keeps every page when it is opened again offline', async () => {
    await pressLabel('Go back');
    act(() => phone.setNetwork({ isOnline: false }));

    await pressText('Devices');

    expect(screen.getByText('Model 2')).toBeOnTheScreen();
  });

  describe('that is invalidated beneath another screen', () => {
    beforeEach(async () => {
      await pressText('Model 2');
      act(() => phone.setNetwork({ type: 'wifi' }));
      await advanceSeconds(1);
    });

    test('requests nothing while it is hidden', () => {
      expect(countPageRequests()).toBe(0);
    });

    test('refetches on the return', async () => {
      await pressLabel('Go back');

      expect(countPageRequests()).toBe(3);
    });
  });
});
