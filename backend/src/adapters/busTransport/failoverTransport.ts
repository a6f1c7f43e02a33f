import type { Logger } from '../../logger';
import type { BusListener, BusTransport } from './busTransport';
import type { RedisTransport } from './redisTransport';

const FAILOVER_REQUEST = 'failover';
const FAILOVER_REQUEST_INTERVAL_MS = 250;
const FAILOVER_LEASE_MS = 5000;

/**
 * Sends through `primary`, and through `standby` while any process is disconnected from `primary`.
 * That process keeps requesting the failover through `standby`, on which every process listens.
 */
export class FailoverTransport implements BusTransport {
  private failoverEndsAtMs = 0;
  private hasRequestedFailover = false;
  private requestTimer?: NodeJS.Timeout;

  constructor(
    private readonly primary: RedisTransport,
    private readonly standby: BusTransport,
    private readonly logger: Logger,
  ) {}

  async listen(listener: BusListener): Promise<void> {
    await this.primary.listen(listener);
    await this.standby.listen({
      ...listener,
      onMessage: text => {
        if (text === FAILOVER_REQUEST)
          this.failoverEndsAtMs = performance.now() + FAILOVER_LEASE_MS;
        else listener.onMessage(text);
      },
    });
    this.requestTimer = setInterval(() => {
      if (this.primary.isConnected) this.hasRequestedFailover = false;
      else void this.requestFailover(listener);
    }, FAILOVER_REQUEST_INTERVAL_MS);
  }

  /** A failed send is not repeated on the other transport, because it may have been delivered. */
  send(text: string): Promise<void> {
    const isFailoverActive = !this.primary.isConnected || performance.now() < this.failoverEndsAtMs;
    return (isFailoverActive ? this.standby : this.primary).send(text);
  }

  async close(): Promise<void> {
    clearInterval(this.requestTimer);
    await Promise.all([this.primary.close(), this.standby.close()]);
  }

  private async requestFailover(listener: BusListener): Promise<void> {
    try {
      await this.standby.send(FAILOVER_REQUEST);
    } catch (error) {
      this.logger.warn('Event bus failover failed', { error });
      return;
    }
    // Messages sent between the disconnection and the first request were missed.
    if (!this.hasRequestedFailover) listener.onReconnect();
    this.hasRequestedFailover = true;
  }
}
