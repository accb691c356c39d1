import { CameraView, useCameraPermissions } from 'expo-camera';
import { File } from 'expo-file-system';
import { useEffect, useImperativeHandle, useRef } from 'react';

import { subscribeToForeground } from '../utils/appState';

const PHOTO_QUALITY = 0.8;

/**
 * Requests the camera permission if it is undetermined, and re-reads it on each return to the
 * foreground. `status` is "pending" until the user has answered.
 *
 * @returns {{ status: 'pending' | 'granted' | 'denied', canAskAgain: boolean, request: Function }}
 */
function usePermission() {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const isUndetermined = permission?.status === 'undetermined';

  useEffect(() => {
    if (isUndetermined) requestPermission();
  }, [isUndetermined, requestPermission]);

  useEffect(() => subscribeToForeground(refreshPermission), [refreshPermission]);

  return {
    status: !permission || isUndetermined ? 'pending' : permission.status,
    canAskAgain: permission?.canAskAgain ?? true,
    request: requestPermission,
  };
}

/**
 * Calls `onScan(payload)` repeatedly while a barcode is in view, and `onError` if the camera
 * cannot start. Takes no children.
 */
function BarcodeCamera({ barcodeTypes, torch, onScan, onError, style }) {
  return (
    <CameraView
      barcodeScannerSettings={{ barcodeTypes }}
      enableTorch={torch}
      // On Android `data` is a display value that can omit parts of the payload. iOS has no `raw`.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
      onMountError={onError}
      style={style}
    />
  );
}

/**
 * After `onReady`, `ref.current.takePhoto()` resolves to `{ uri, mime, size }` of a JPEG in the
 * cache directory. Calls `onError` if the camera cannot start. Takes no children.
 */
function PhotoCamera({ ref, torch, onReady, onError, style }) {
  const cameraRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { uri } = await cameraRef.current.takePictureAsync({ quality: PHOTO_QUALITY });
      return { uri, mime: 'image/jpeg', size: new File(uri).size };
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      enableTorch={torch}
      onCameraReady={onReady}
      onMountError={onError}
      style={style}
    />
  );
}

export const camera = { usePermission, BarcodeCamera, PhotoCamera };
