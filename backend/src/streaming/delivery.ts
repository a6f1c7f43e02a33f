import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from '../logger';
import { RelayUnreachableError } from './relayClient';

const RETRY_DELAY_MS = 2000;
const MAX_RETRY_COUNT = 30;

/** Delivers commands that cut media. They must outlast a short outage of a relay or an edge. */
export class CommandDelivery {
  private isClosed = false;

  constructor(private readonly logger: Logger) {}

  /** Resolves after the first attempt and never rejects. Retries continue in the background. */
  async deliver(sendCommand: () => Promise<unknown>, retryCount = 0): Promise<void> {
    if (this.isClosed) return;
    try {
      await sendCommand();
    } catch (error) {
      if (error instanceof RelayUnreachableError && error.isStopped) return;
      if (retryCount === MAX_RETRY_COUNT) {
        this.logger.error('Media command was not delivered', { error });
        return;
      }
      void sleep(RETRY_DELAY_MS, undefined, { ref: false }).then(() =>
        this.deliver(sendCommand, retryCount + 1),
      );
    }
  }

  close(): void {
    this.isClosed = true;
  }
}
