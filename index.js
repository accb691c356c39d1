import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createNativeAdapters } from './src/adapters';
import { App } from './src/App';
import { resolveApiUrl } from './src/config/apiUrl';
import { createAppServices } from './src/services/appServices';

const { extra, hostUri } = Constants.expoConfig;
const apiUrl = resolveApiUrl({
  configuredUrl: extra.apiUrl,
  metroHostUri: hostUri,
  isDevelopment: __DEV__,
});
const adapters = createNativeAdapters({ apiUrl, sentryDsn: extra.sentryDsn });
const services = createAppServices({ apiUrl, adapters });
services.start();

registerRootComponent(() => <App services={services} />);
