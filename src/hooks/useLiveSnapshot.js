import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { openTelemetrySocket } from '../api/telemetrySocket';
import { useIsOnline, useServices } from '../context/services';
import { useWorkspace } from '../context/workspace';
import { subscribeToForeground } from '../utils/subscribeToForeground';

/**
 * Streams a device's signals while the screen has focus.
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
        setStatus('connecting');
        socket.reconnect();
      }
      const subscriptions = [networkStore.subscribe(reconnect), subscribeToForeground(reconnect)];

      return () => {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        socket.close();
        setStatus('connecting');
      };
    }, [apiUrl, serial, getToken, networkStore, serverClockStore, liveSignalsStore, queryClient]),
  );

  return { snapshot, status: useIsOnline() ? status : 'disconnected' };
}
