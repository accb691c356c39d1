import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { sharing } from './sharing';

jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ contentUri: uri.replace('file://', 'content://provider') })),
}));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const URI = 'file:///cache/permit.pdf';
const MIME = 'application/pdf';

test('opens a file on Android through a readable content URI', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await sharing.openFile(URI, { mime: MIME });

  expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
    data: 'content://provider/cache/permit.pdf',
    type: MIME,
    flags: 1,
  });
});

test('opens a file on iOS in the share sheet', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await sharing.openFile(URI, { mime: MIME });

  expect(shareAsync).toHaveBeenCalledWith(URI, { mimeType: MIME });
});
