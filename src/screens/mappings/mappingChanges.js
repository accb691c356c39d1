// A change is `send`, which makes it, and `findResult`, which tells whether it was made when the
// response to `send` is lost. Both resolve to the record, or to null if nothing happened.
import { ignoreNotFound } from '../../utils/errors';

/** `confirmDisplacing` is asked when the vehicle has a device that the request does not name. */
export function buildMappingCreation(api, request, confirmDisplacing) {
  async function send(body) {
    try {
      return await api.createMapping(body);
    } catch (error) {
      if (error.code !== 'vehicle_has_device') {
        throw error;
      }
      const displaced = error.details.device;
      const isConfirmed = await confirmDisplacing(displaced);
      // A service reason described the device that the installer saw, not this one.
      return isConfirmed
        ? send({
            ...body,
            expectedVehicleMappingId: displaced.mapping.id,
            serviceReason: undefined,
          })
        : null;
    }
  }
  return {
    send: () => send(request),
    findResult: () => api.getMapping(request.id).catch(ignoreNotFound),
  };
}

export function buildMappingEnd(api, mappingId) {
  return {
    send: () => api.endMapping(mappingId),
    findResult: () => api.getMapping(mappingId).then((mapping) => mapping.endedAt && mapping),
  };
}

export function buildTicketCreation(api, request) {
  return {
    send: () => api.createTicket(request),
    findResult: () => api.getTicket(request.id).catch(ignoreNotFound),
  };
}

export function buildTicketClosure(api, ticketId) {
  return {
    send: () => api.closeTicket(ticketId),
    findResult: () => api.getTicket(ticketId).then((ticket) => ticket.closedAt && ticket),
  };
}
