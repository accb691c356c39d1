import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createNativeAdapters } from './src/adapters';
import { App } from './src/App';
import { resolveApiUrl } from './src/config/apiUrl';

const { extra, hostUri } = Constants.expoConfig;
const apiUrl = resolveApiUrl({
  configuredUrl: extra.apiUrl,
  metroHostUri: hostUri,
  isDevelopment: __DEV__,
});
const adapters = createNativeAdapters({ apiUrl, sentryDsn: extra.sentryDsn });

registerRootComponent(() => <App apiUrl={apiUrl} adapters={adapters} />);
