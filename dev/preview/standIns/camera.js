import { useEffect, useEffectEvent, useImperativeHandle, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { subscribeToForeground } from '../../../src/utils/appState';
import { drawDocumentPhoto } from './drawDocumentPhoto';
import { createFileInfo } from './files';
import { subscribeToEvent } from './subscribeToEvent';

const getPermissionStatus = () =>
  localStorage.getItem('preview.cameraPermission') === 'denied' ? 'denied' : 'granted';

function usePermission() {
  const status = useSyncExternalStore(subscribeToForeground, getPermissionStatus);
  return { status, canAskAgain: status !== 'denied', request: async () => {} };
}

/** Calls `onScan` with the `detail` of each `preview:scan` event. */
function BarcodeCamera({ torch, onScan, style }) {
  useEffect(() => subscribeToEvent('preview:scan', onScan), [onScan]);

  return <View testID="barcode-camera" style={[torch ? styles.lit : styles.unlit, style]} />;
}

function PhotoCamera({ ref, torch, onReady, style }) {
  const handleReady = useEffectEvent(() => onReady?.());
  useEffect(() => {
    handleReady();
  }, []);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => createFileInfo(await drawDocumentPhoto()),
  }));

  return <View testID="photo-camera" style={[torch ? styles.lit : styles.unlit, style]} />;
}

export const camera = { usePermission, BarcodeCamera, PhotoCamera };

const styles = StyleSheet.create({
  unlit: { backgroundImage: 'radial-gradient(ellipse at 50% 42%, #475569, #0F172A 70%)' },
  lit: { backgroundImage: 'radial-gradient(ellipse at 50% 42%, #64748B, #0F172A 85%)' },
});
