import AsyncStorage from '@react-native-async-storage/async-storage';

import { camera } from './camera';
import { compressImage } from './compressImage';
import { createCrashReporter } from './crashReporter';
import { DatePicker } from './DatePicker';
import { downloads } from './downloads';
import { haptics } from './haptics';
import { links } from './links';
import { locale } from './locale';
import { createNetwork } from './network';
import { pickDocument } from './pickDocument';
import { createReminders } from './reminders';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { createSplashScreen } from './splashScreen';
import { storedFiles } from './storedFiles';
import { useKeepAwake } from './useKeepAwake';

/**
 * Configures the native libraries and returns the app's interface to them. Call it once, before
 * the first render.
 *
 * @param {{ apiUrl: string, sentryDsn?: string }} settings
 */
export function createNativeAdapters({ apiUrl, sentryDsn }) {
  return {
    /** Error reports. Created first, so that it also reports a failure in another adapter. */
    crashReporter: createCrashReporter(sentryDsn),
    /** Key-value storage for secrets, in the keychain or keystore. */
    secureStorage,
    /** Unencrypted key-value storage. */
    storage: AsyncStorage,
    /** Whether the API is reachable. */
    network: createNetwork(apiUrl),
    /** The camera permission and the two viewfinders. */
    camera,
    /** Document selection and compression, files that await upload, and downloads. */
    files: { pickDocument, compressImage, ...storedFiles, ...downloads },
    /** Passes a local file to another app. */
    sharing,
    /** The platform's calendar. */
    DatePicker,
    /** Local notifications. */
    reminders: createReminders(),
    /** Vibration feedback. */
    haptics,
    /** Keeps the screen on while the calling component is mounted. */
    useKeepAwake,
    /** Opens the settings, maps, phone and mail apps. */
    links,
    /** The phone's region. */
    locale,
    /** The launch screen. */
    splashScreen: createSplashScreen(),
  };
}
