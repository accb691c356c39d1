import { registerRootComponent } from 'expo';

import { App } from '../../src/App';
import { createStandInAdapters } from './standIns';

// The end-to-end tests run their own server, and name it in the query string.
const apiUrl = new URLSearchParams(window.location.search).get('apiUrl') ?? 'http://localhost:8080';
const adapters = createStandInAdapters({ apiUrl });

registerRootComponent(() => <App apiUrl={apiUrl} adapters={adapters} />);
