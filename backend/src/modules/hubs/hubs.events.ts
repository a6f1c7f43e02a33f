import { defineBusEvent, defineDomainEvent } from '../../events';

/** Staff closed the hub, or its row is about to be deleted. */
export const hubClosingEvent = defineDomainEvent<{ hubId: string }>('hub.closing');

/** The member left the hub, or a moderator removed them. */
export const hubMemberRemovedEvent = defineDomainEvent<{ hubId: string; userId: string }>(
  'hub.memberRemoved',
);

export const hubEditedEvent = defineBusEvent<{ hubId: string }>('hub.edited');
