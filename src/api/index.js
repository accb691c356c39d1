import { createAuthApi } from './auth';
import { createChecksApi } from './checks';
import { createCustomersApi } from './customers';
import { createDevicesApi } from './devices';
import { createDocumentsApi } from './documents';
import { createMappingsApi } from './mappings';
import { createOverviewApi } from './overview';
import { createTeamApi } from './team';
import { createVehiclesApi } from './vehicles';

/** Returns one function for each operation of the API, named by its operation id. */
export function createApi(client) {
  return {
    ...createAuthApi(client),
    ...createChecksApi(client),
    ...createCustomersApi(client),
    ...createDevicesApi(client),
    ...createDocumentsApi(client),
    ...createMappingsApi(client),
    ...createOverviewApi(client),
    ...createTeamApi(client),
    ...createVehiclesApi(client),
  };
}
