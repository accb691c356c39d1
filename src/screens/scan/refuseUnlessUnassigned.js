/** Returns the notice for a device that can't be fitted as it is. */
export function refuseUnlessUnassigned({ status, mapping }) {
  switch (status) {
    case 'installed':
      return {
        tone: 'error',
        title: `This device is fitted to ${mapping.vehicle.registration}`,
        message: 'Scan another, or move it with Change Vehicle.',
      };
    case 'in_service':
      return {
        tone: 'error',
        title: 'This device is in service',
        message: 'Scan another, or return it with Change Vehicle.',
      };
    case 'retired':
      return { tone: 'error', title: 'This device is retired', message: 'Scan another.' };
    default:
      return undefined;
  }
}
