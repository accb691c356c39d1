import * as Linking from 'expo-linking';

import { buildDialerUrl, buildMailUrl, buildMapUrl } from './linkUrls';

/** Each method returns a promise that rejects if no app handles the link. */
export const links = {
  openSettings: () => Linking.openSettings(),
  openMap: ({ lat, lon, label }) => Linking.openURL(buildMapUrl({ lat, lon, label })),
  openDialer: (number) => Linking.openURL(buildDialerUrl(number)),
  openMail: (address) => Linking.openURL(buildMailUrl(address)),
};
