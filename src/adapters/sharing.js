import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** Opens the share sheet and resolves when it closes. iOS takes the type from the extension. */
async function shareFile(uri, { mime, title }) {
  await shareAsync(uri, { mimeType: mime, dialogTitle: title });
}

/** Shows the file and resolves when the user returns. Rejects if no Android app handles `mime`. */
async function openFile(uri, { mime }) {
  if (Platform.OS === 'ios') {
    await shareFile(uri, { mime });
    return;
  }
  await startActivityAsync('android.intent.action.VIEW', {
    data: new File(uri).contentUri,
    type: mime,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}

export const sharing = { shareFile, openFile };
