import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { openTelemetrySocket } from '../api/telemetrySocket';
import { useIsOnline, useServices } from '../context/services';
import { useWorkspace } from '../context/workspace';
import { isInBackground, subscribeToBackground, subscribeToForeground } from '../utils/appState';

/**
 * Streams a device's signals while the screen has focus and the app is in the foreground.
 *
 * @returns {{ snapshot: object | undefined, status: 'connecting' | 'live' | 'disconnected' }}
 *   Unless the status is live, the snapshot is the last one that the phone saw.
 */
export function useLiveSnapshot(serial) {
  const { apiUrl, networkStore, serverClockStore } = useServices();
  const { getToken, liveSignalsStore, queryClient } = useWorkspace();
  const [status, setStatus] = useState('connecting');
  const snapshot = useStore(liveSignalsStore, (state) =>
    state.snapshots.find(({ deviceSerial }) => deviceSerial === serial),
  );

  useFocusEffect(
    useCallback(() => {
      const socket = openTelemetrySocket({
        apiUrl,
        serial,
        getToken,
        onSnapshot(received) {
          serverClockStore.getState().observeServerTime(received.serverTime);
          liveSignalsStore.getState().saveSnapshot(received);
          setStatus('live');
        },
        onDisconnect: () => setStatus('disconnected'),
        // The refetches get a 401, which signs the installer out.
        onSessionEnded: () => queryClient.invalidateQueries(),
      });
      function reconnect() {
        if (!isInBackground()) {
          setStatus('connecting');
          socket.reconnect();
        }
      }
      const subscriptions = [
        networkStore.subscribe(reconnect),
        subscribeToForeground(reconnect),
        // Android keeps delivering messages in the background, which uses data and battery.
        subscribeToBackground(socket.close),
      ];

      return () => {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        socket.close();
        setStatus('connecting');
      };
    }, [apiUrl, serial, getToken, networkStore, serverClockStore, liveSignalsStore, queryClient]),
  );

  return { snapshot, status: useIsOnline() ? status : 'disconnected' };
}
