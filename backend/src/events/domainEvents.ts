import type { Transaction } from '../db';

interface DomainEvent<Payload> {
  domainEventName: string;
  /** Never set; it only carries the payload type. */
  payloadType?: Payload;
}

export function defineDomainEvent<Payload>(domainEventName: string): DomainEvent<Payload> {
  return { domainEventName };
}

type DomainEventHandler<Payload> = (transaction: Transaction, payload: Payload) => Promise<unknown>;

/**
 * Lets a module react to a write in a module that cannot import it. Handlers run in the writer's
 * transaction, so the write and its consequences commit together.
 */
export class DomainEvents {
  private readonly handlersByName = new Map<string, DomainEventHandler<never>[]>();

  subscribe<Payload>(event: DomainEvent<Payload>, handler: DomainEventHandler<Payload>): void {
    const handlers = this.handlersByName.get(event.domainEventName) ?? [];
    this.handlersByName.set(event.domainEventName, [...handlers, handler]);
  }

  async emit<Payload>(
    transaction: Transaction,
    event: DomainEvent<Payload>,
    payload: NoInfer<Payload>,
  ): Promise<void> {
    for (const handler of this.handlersByName.get(event.domainEventName) ?? []) {
      await handler(transaction, payload as never);
    }
  }
}
