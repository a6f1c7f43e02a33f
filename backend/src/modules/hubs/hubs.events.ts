import { defineBusEvent, defineDomainEvent } from '../../events';

/** Staff closed the hub, or its row is about to be deleted. */
export const hubClosingEvent = defineDomainEvent<{ hubId: string }>('hub.closing');

export const hubEditedEvent = defineBusEvent<{ hubId: string }>('hub.edited');
