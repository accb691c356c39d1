import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createRef } from 'react';

import { installFakeAppState, setAppState } from '../../test/support/appState';
import { camera } from './camera';
import { fileContents } from '../../test/support/fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../../test/support/fakeFileSystem'));
jest.mock('expo-camera', () => {
  const { createPermissionHook } = jest.requireActual('expo-modules-core');
  const getMethod = jest.fn();
  const requestMethod = jest.fn();
  return {
    Camera: { getCameraPermissionsAsync: getMethod, requestCameraPermissionsAsync: requestMethod },
    CameraView: 'CameraView',
    useCameraPermissions: createPermissionHook({ getMethod, requestMethod }),
  };
});

const { BarcodeCamera, PhotoCamera, usePermission } = camera;

describe('usePermission', () => {
  const UNDETERMINED = { status: 'undetermined', canAskAgain: true };
  const GRANTED = { status: 'granted', canAskAgain: true };
  const DENIED = { status: 'denied', canAskAgain: true };
  const PERMANENTLY_DENIED = { status: 'denied', canAskAgain: false };

  async function renderPermission({ current, answer }) {
    Camera.getCameraPermissionsAsync.mockResolvedValue(current);
    Camera.requestCameraPermissionsAsync.mockResolvedValue(answer);
    const { result } = renderHook(usePermission);
    await act(async () => {});
    return result;
  }

  beforeEach(() => {
    jest.clearAllMocks();
    installFakeAppState();
  });

  test('requests an undetermined permission on mount', async () => {
    const result = await renderPermission({ current: UNDETERMINED, answer: GRANTED });

    expect(result.current.status).toBe('granted');
  });

  test('is pending while the prompt is open', async () => {
    const result = await renderPermission({ current: UNDETERMINED, answer: new Promise(() => {}) });

    expect(result.current.status).toBe('pending');
  });

  test.each([DENIED, PERMANENTLY_DENIED])('reports the denial %j', async (answer) => {
    const result = await renderPermission({ current: UNDETERMINED, answer });

    expect(result.current).toMatchObject(answer);
  });

  test('does not prompt on mount after an earlier denial', async () => {
    await renderPermission({ current: DENIED });

    expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test('prompts again on request', async () => {
    const result = await renderPermission({ current: DENIED, answer: GRANTED });
    await act(() => result.current.request());

    expect(result.current.status).toBe('granted');
  });

  test('detects a grant made in Settings on return to the foreground', async () => {
    const result = await renderPermission({ current: PERMANENTLY_DENIED });
    Camera.getCameraPermissionsAsync.mockResolvedValue(GRANTED);
    await act(async () => setAppState('active'));

    expect(result.current.status).toBe('granted');
  });
});

test.each([
  [{ raw: 'SN:356307042417529', data: '356307042417529' }, 'SN:356307042417529'],
  [{ data: '356307042417529' }, '356307042417529'],
])('BarcodeCamera reports the complete payload of %j', (scanResult, expectedPayload) => {
  const onScan = jest.fn();
  render(<BarcodeCamera barcodeTypes={['qr']} onScan={onScan} />);
  fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', scanResult);

  expect(onScan).toHaveBeenCalledWith(expectedPayload);
});

test('PhotoCamera returns the photo with its type and size', async () => {
  const uri = 'file:///cache/photo.jpg';
  fileContents.set(uri, 'photo');
  const ref = createRef();
  render(<PhotoCamera ref={ref} />, {
    createNodeMock: () => ({ takePictureAsync: async () => ({ uri }) }),
  });

  expect(await ref.current.takePhoto()).toEqual({ uri, mime: 'image/jpeg', size: 5 });
});
