import { registerRootComponent } from 'expo';

import { App } from '../../src/App';
import { createAppServices } from '../../src/services/appServices';
import { createStandInAdapters } from './standIns';

// The end-to-end tests run their own server, and name it in the query string.
const apiUrl = new URLSearchParams(window.location.search).get('apiUrl') ?? 'http://localhost:8080';
const services = createAppServices({ apiUrl, adapters: createStandInAdapters({ apiUrl }) });
services.start();

registerRootComponent(() => <App services={services} />);
