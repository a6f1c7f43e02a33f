export { defineDomainEvent, DomainEvents } from './domainEvents';
export { busGapEvent, defineBusEvent, EventBus } from './eventBus';
