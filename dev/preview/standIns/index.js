import AsyncStorage from '@react-native-async-storage/async-storage';

import { createNetwork } from '../../../src/adapters/network';
import { useKeepAwake } from '../../../src/adapters/useKeepAwake';
import { camera } from './camera';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { links } from './links';
import { reminders } from './reminders';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

/** Returns browser implementations of the object that `createNativeAdapters` returns. */
export function createStandInAdapters({ apiUrl }) {
  return {
    // Playwright receives a reported error as a `pageerror` event.
    crashReporter: { captureException: (error) => window.reportError(error) },
    secureStorage,
    storage: AsyncStorage,
    network: createNetwork(apiUrl),
    camera,
    files,
    sharing,
    DatePicker,
    reminders,
    haptics: { notifySuccess() {}, notifyError() {} },
    useKeepAwake,
    links,
    locale: { getRegionCode: () => navigator.language.match(/-([A-Z]{2})\b/)?.[1] ?? null },
    splashScreen: { hide() {} },
  };
}
